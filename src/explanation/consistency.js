import { LIMITS } from '../analysis';
import { createExpressionTag, describeCalculation } from './calculations';
import { describeLimit } from './citations';
import { createContext } from './context';
import { joinSentences } from './wording';

function describeEquation({ values, consistency }, context) {
  const { solubility, pK } = LIMITS.hendersonHasselbalch;
  const printExpression = createExpressionTag(context);
  return describeCalculation(
    {
      key: 'analysis.consistency.calculation',
      limitId: 'hendersonHasselbalch',
      expression: printExpression`${solubility} × ${values.pCO2} × 10^(${values.pH} − ${pK})`,
      result: consistency.calculatedHco3,
      suffix: context.ionUnit,
    },
    context,
  );
}

/** Returns the Henderson–Hasselbalch calculation of HCO3, or null without pH and pCO2. */
export function describeCalculatedHco3(interpretation, preferences) {
  if (!interpretation.consistency) return null;
  return describeEquation(interpretation, createContext(preferences, interpretation.measurements));
}

/** Returns the warning for a pH, pCO2 and HCO3 that disagree, or null. */
export function describeConsistencyWarning(interpretation, preferences) {
  const { consistency, measurements } = interpretation;
  if (!consistency?.isMismatch) return null;
  const context = createContext(preferences, measurements);
  const { t, formatDecimal } = context;
  return {
    title: t('analysis.consistency.title'),
    text: joinSentences([
      t('analysis.consistency.text', { difference: formatDecimal(consistency.difference) }),
      consistency.agreeingUnit && t('analysis.consistency.otherUnit', { unit: consistency.agreeingUnit }),
    ]),
    calculation: describeEquation(interpretation, context),
    limit: describeLimit('consistency', context),
  };
}
