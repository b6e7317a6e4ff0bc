import { interpret } from '../analysis';
import { ANALYTES } from '../gas';
import { describeConsistencyWarning } from './consistency';
import { createContext } from './context';
import { describeHeadline } from './headline';
import { describeInput } from './inputs';
import { describeBlockedSteps, describeMissingItems } from './missing';
import { describeOtherValues } from './otherValues';
import { convertToDisplayUnit } from './quantities';
import { describeSampleWarning } from './sampleWarning';
import { explainAnionGap } from './steps/anionGap';
import { explainCompensation } from './steps/compensation';
import { explainDelta } from './steps/delta';
import { explainDifferentials } from './steps/differentials';
import { explainPrimary } from './steps/primary';
import { summariseValues } from './valueSummary';

const STEP_EXPLAINERS = [
  explainPrimary,
  explainCompensation,
  explainAnionGap,
  explainDelta,
  explainDifferentials,
];

function listHeadlineNotes({ steps, otherValues, blockedSteps }, { t }) {
  const isLactateRaised = otherValues.levels.some(
    ({ analyte, level }) => analyte === 'lactate' && level === 'high',
  );
  const isIncomplete = blockedSteps.includes('compensation') || blockedSteps.includes('anionGap');
  return [
    isLactateRaised && t('findings.notes.raisedLactate'),
    steps.anionGap.level === 'low' && t('findings.notes.lowGap'),
    isIncomplete && t('findings.notes.incomplete'),
  ].filter(Boolean);
}

function listEnteredValues({ values, otherValues: { fio2 } }, context) {
  const inputs = ANALYTES.filter((analyte) => values[analyte] !== null).map((analyte) =>
    describeInput(analyte, context),
  );
  if (fio2 === null) return inputs;
  return [...inputs, { symbol: context.t('analytes.symbol.fio2'), text: context.formatDecimal(fio2, 2) }];
}

/**
 * Interprets a case and returns its AnalysisResult in the user's `preferences` (language, gasUnit, chemUnit).
 * Cards, self-checks and slides render this result and compute nothing.
 */
export function explainCase({ values, fio2 = null, sample = null }, preferences) {
  const interpretation = interpret(values, { fio2 });
  const context = createContext(preferences, values);
  const { title, possibleLine } = describeHeadline(interpretation, preferences.language);
  return {
    headline: title,
    possibleLine,
    headlineNotes: listHeadlineNotes(interpretation, context),
    primary: interpretation.primary,
    valueSummary: summariseValues(
      values.map((measurement) => ({ ...measurement, ...convertToDisplayUnit(measurement, preferences) })),
      preferences.language,
    ),
    enteredValues: listEnteredValues(interpretation, context),
    sampleWarning: describeSampleWarning(sample, preferences.language),
    consistencyWarning: describeConsistencyWarning(interpretation, preferences),
    missingTitle: describeBlockedSteps(interpretation, context),
    missing: describeMissingItems(interpretation, context),
    steps: STEP_EXPLAINERS.map((explainStep) => explainStep(interpretation, context)),
    otherValues: describeOtherValues(interpretation, context),
  };
}
