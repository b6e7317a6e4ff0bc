import { hasAcidoticLactate } from '../analysis';
import { MMHG_PER_KPA } from '../gas';
import { createExpressionTag, describeCalculation } from './calculations';
import { describeLimit } from './citations';
import { describeInput } from './inputs';
import { createReferenceBar } from './pictures/rangeBar';

function describeValue({ analyte, level }, values, context) {
  const isAcidotic = analyte === 'lactate' && hasAcidoticLactate(values);
  const limitIds = isAcidotic ? ['lactate', 'lacticAcidosis'] : [analyte];
  return {
    analyte,
    input: describeInput(analyte, context, level),
    text: level === 'normal' ? null : context.t(`otherValues.${analyte}.${isAcidotic ? 'acidotic' : level}`),
    bar: createReferenceBar(analyte, values[analyte], context),
    limits: limitIds.map((limitId) => describeLimit(limitId, context)),
  };
}

function describeOxygenRatio({ values, otherValues }, context) {
  const { fio2, oxygenRatio } = otherValues;
  if (values.pO2 === null && fio2 === null) return null;
  if (oxygenRatio === null) {
    return {
      text: context.t(fio2 === null ? 'otherValues.ratio.noFio2' : 'otherValues.ratio.noPo2'),
      calculation: null,
    };
  }
  const printExpression = createExpressionTag(context);
  const calculation = describeCalculation(
    {
      key: 'otherValues.ratio',
      limitId: 'oxygenRatio',
      expression: printExpression`${values.pO2} / ${fio2}`,
      result: oxygenRatio,
      suffix: 'mmHg',
      converted:
        context.preferences.gasUnit === 'kPa' ? `≈ ${Math.round(oxygenRatio / MMHG_PER_KPA)} kPa` : null,
    },
    context,
  );
  return { text: context.t('otherValues.ratio.text'), calculation };
}

/** Returns the "Other values" card, or null when none of its values was entered. */
export function describeOtherValues(interpretation, context) {
  const items = interpretation.otherValues.levels.map((item) =>
    describeValue(item, interpretation.values, context),
  );
  const oxygenRatio = describeOxygenRatio(interpretation, context);
  return items.length > 0 || oxygenRatio ? { items, oxygenRatio } : null;
}
