import { isMetabolic, METABOLIC_ALKALOSIS } from '../../analysis';
import { createLimitRemark } from '../citations';
import { describeInputs } from '../inputs';
import { createAcidBaseMap } from '../pictures/acidBaseMap';
import { createRangeBar } from '../pictures/rangeBar';
import { formatCanonicalRange, formatCanonicalValue } from '../quantities';
import { joinSentences } from '../wording';
import { describeCompensationCalculations } from './compensationCalculations';
import { createRemark, createSkippedStep, createStep } from './step';

function getTextParameters({ test, alternativeTest }, { t, preferences, entered }) {
  const { analyte } = test.expected;
  const nameProcess = (process) => (process ? t(`findings.process.${process}`) : null);
  return {
    symbol: t(`analytes.symbol.${analyte}`),
    process: nameProcess(test.process),
    secondProcess: nameProcess(test.secondProcess),
    otherProcess: nameProcess(alternativeTest?.process),
    expectedRange: formatCanonicalRange(test.expected, preferences),
    // The verdict is reached in mmHg, and at the edge of the range the rounded kPa figures can seem to disagree.
    workingPco2: [entered.pCO2.text, entered.pCO2.equivalent].filter(Boolean).join(' '),
    distance: formatCanonicalValue(analyte, test.distance, preferences),
    margin: formatCanonicalValue(analyte, test.margin, preferences),
  };
}

function describeVerdict({ outcome, test, exceededBound, isBoundDecisive }, parameters, { t }) {
  if (isBoundDecisive) return t(`compensation.boundVerdict.${exceededBound}`);
  if (outcome === 'asExpected' && test.timeCourse)
    return t(`compensation.timeCourseVerdict.${test.timeCourse}`, parameters);
  return t(`compensation.verdict.${outcome}`, parameters);
}

function getConclusionKey({ outcome, test, isBoundDecisive }) {
  if (isBoundDecisive) return 'beyondBound';
  if (outcome === 'firm' && test.fitsLongStandingRetention) return 'firmUnlessRetention';
  return outcome === 'asExpected' && test.timeCourse ? 'fitsRespiratory' : outcome;
}

function describeReasoning({ primary, compensation }, parameters, { t }) {
  const { test, leadReason } = compensation;
  const differsFromReferenceLevel =
    test.level !== 'normal' && test.level !== primary.levels[test.expected.analyte];
  const translateKey = (key) => t(`compensation.${key}`, parameters);
  const comparisonKey = test.timeCourse
    ? `timeCourse.${test.timeCourse}`
    : `comparison.${test.process}.${test.level}`;
  return joinSentences([
    leadReason && translateKey(`leadReason.${leadReason}`),
    translateKey(`mechanism.${test.process}`),
    translateKey(comparisonKey),
    !leadReason && differsFromReferenceLevel && translateKey(`movedTarget.${test.level}`),
    translateKey(`conclusion.${getConclusionKey(compensation)}`),
  ]);
}

function listBoundNotes({ exceededBound }, context) {
  if (!exceededBound) return [];
  return [createLimitRemark(`compensation.notes.bound.${exceededBound}`, 'compensationBounds', context)];
}

function listTestNotes({ test }, parameters, context) {
  const notes = [];
  if (test.secondProcess) {
    notes.push(createRemark(context.t(`compensation.notes.secondProcess.${test.level}`, parameters)));
  }
  if (test.timeCourse) notes.push(createRemark(context.t('compensation.notes.timeCourse')));
  if (test.fitsLongStandingRetention) {
    notes.push(createLimitRemark('compensation.notes.retention', 'longStandingRetention', context));
  }
  return notes;
}

function listLimitIds({ outcome, test, alternativeTest }) {
  return [
    test.limitId,
    (alternativeTest || !isMetabolic(test.process)) && 'respiratoryTolerance',
    (alternativeTest || test.secondProcess) && 'secondProcessMargin',
    alternativeTest && 'mixedLead',
    outcome === 'mixedBorderline' && 'mixedBorderline',
  ].filter(Boolean);
}

function listCautions({ test }, { t }) {
  return [
    createRemark(t('compensation.cautions.steadyState')),
    createRemark(t('compensation.cautions.partlyCompensated'), ['adrogue2010', 'rcem-mixed', 'berend2014']),
    test.process === METABOLIC_ALKALOSIS &&
      createRemark(t('compensation.cautions.alkalosisVaries'), ['berend2014', 'yee2022']),
  ].filter(Boolean);
}

function createExpectedBar({ expected, measured, level }, parameters, context) {
  return createRangeBar(
    {
      name: parameters.symbol,
      value: measured,
      valueText: context.entered[expected.analyte].text,
      level,
      range: expected,
      rangeName: 'expected',
      rangeText: parameters.expectedRange,
    },
    context,
  );
}

export function explainCompensation({ values, steps }, context) {
  const { compensation } = steps;
  const { outcome, test } = compensation;
  const inputs = describeInputs(['pH', 'pCO2', 'HCO3'], context);
  const boundNotes = listBoundNotes(compensation, context);
  if (outcome === 'skipped')
    return createSkippedStep('compensation', { values, inputs, notes: boundNotes }, context);
  if (outcome === 'notApplicable') {
    const verdict = context.t('analysis.notApplicable');
    const text = context.t('compensation.notApplicable');
    return createStep(
      'compensation',
      { status: 'notApplicable', inputs, verdict, text, notes: boundNotes },
      context,
    );
  }

  const parameters = getTextParameters(compensation, context);
  return createStep(
    'compensation',
    {
      inputs,
      verdict: describeVerdict(compensation, parameters, context),
      text: describeReasoning(steps, parameters, context),
      result: test.expected.centre ?? null,
      notes: [...listTestNotes(compensation, parameters, context), ...boundNotes],
      calculations: describeCompensationCalculations(compensation, values, context),
      bar: createExpectedBar(test, parameters, context),
      map: createAcidBaseMap(values, test, context),
      limitIds: listLimitIds(compensation),
      cautions: listCautions(compensation, context),
    },
    context,
  );
}
