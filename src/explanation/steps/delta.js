import { classifyLevel, hasAcidoticLactate, LIMITS } from '../../analysis';
import { createExpressionTag, describeCalculation } from '../calculations';
import { describeInputs } from '../inputs';
import { createRangeBar } from '../pictures/rangeBar';
import { joinSentences } from '../wording';
import { describeGapInUse } from './anionGap';
import { createRemark, createSkippedStep, createStep } from './step';

const HIGH_GAP_BAND = { min: LIMITS.deltaBands.highGapFrom, max: LIMITS.deltaBands.highGapTo };

function describeCalculations({ HCO3 }, { gapInUse, measuredGap, correctedGap }, delta, context) {
  const printExpression = createExpressionTag(context);
  const printChanges = (gap, operator) =>
    [
      printExpression`(${gap} − ${LIMITS.anionGap.normal})`,
      printExpression`(${LIMITS.baseline.HCO3} − ${HCO3})`,
    ].join(` ${operator} `);
  const parameters = {
    gapName: context.t(correctedGap === null ? 'delta.gapName.measured' : 'delta.gapName.corrected'),
  };
  return [
    {
      key: 'delta.ratio',
      limitId: 'deltaFormula',
      expression: printChanges(gapInUse, '/'),
      result: delta.ratio,
    },
    {
      key: 'delta.uncorrectedRatio',
      limitId: 'deltaFormula',
      expression: printChanges(measuredGap, '/'),
      result: measuredGap === gapInUse ? null : delta.uncorrectedRatio,
    },
    {
      key: 'delta.deltaGap',
      limitId: 'deltaGap',
      expression: printChanges(gapInUse, '−'),
      result: delta.deltaGap,
      suffix: context.ionUnit,
    },
  ]
    .filter((calculation) => calculation.result !== null)
    .map((calculation) => describeCalculation({ ...calculation, parameters }, context));
}

function createRatioBar(ratio, context) {
  const { highGapFrom, highGapTo } = context.limits.deltaBands;
  return createRangeBar(
    {
      name: context.t('delta.ratio.label'),
      value: ratio,
      valueText: context.formatDecimal(ratio),
      level: classifyLevel(ratio, HIGH_GAP_BAND),
      range: HIGH_GAP_BAND,
      rangeName: 'highGapAlone',
      rangeText: `${highGapFrom}–${highGapTo}`,
    },
    context,
  );
}

function listNotes(values, { nearEdge, deltaGap, hasNormalGapPart }, { support }, { t, formatDecimal }) {
  return [
    nearEdge && createRemark(t('delta.notes.nearEdge', { edge: formatDecimal(nearEdge.ratio) })),
    hasNormalGapPart && hasAcidoticLactate(values) && createRemark(t('delta.notes.lactate'), ['iberti1990']),
    support === 'weak' && deltaGap === null && createRemark(t('delta.notes.weakGap')),
  ].filter(Boolean);
}

export function explainDelta({ values, steps: { anionGap, delta } }, context) {
  const { t } = context;
  const { outcome, ratio, deltaGap, uncertaintyReason, isAlreadyFound } = delta;
  if (outcome === 'skipped') {
    return createSkippedStep(
      'delta',
      { values, inputs: describeInputs(['Na', 'Cl', 'HCO3'], context) },
      context,
    );
  }

  const addsAlkalosis = deltaGap !== null;
  const firmKey = isAlreadyFound ? 'alreadyFound' : 'firm';
  const usesBands = anionGap.level === 'high' && ratio !== null;
  const parameters = {
    ratio: ratio === null ? null : context.formatDecimal(ratio),
    alkalosis: t(`delta.addedAlkalosis.${uncertaintyReason ? 'possible' : firmKey}`),
  };
  return createStep(
    'delta',
    {
      status: outcome === 'notApplicable' ? 'notApplicable' : 'assessed',
      inputs: { gap: describeGapInUse(anionGap, context), ...describeInputs(['HCO3'], context) },
      verdict: t(`delta.verdict.${outcome}`, parameters),
      text: joinSentences([
        t('delta.principle'),
        t(`delta.reasoning.${outcome}`, parameters),
        addsAlkalosis && t(`delta.certainty.${uncertaintyReason ?? firmKey}`),
      ]),
      result: ratio,
      notes: listNotes(values, delta, anionGap, context),
      calculations: describeCalculations(values, anionGap, delta, context),
      bar: usesBands ? createRatioBar(ratio, context) : null,
      limitIds: [
        usesBands ? 'deltaBands' : 'deltaFormula',
        addsAlkalosis && 'deltaGap',
        'deltaBaselines',
      ].filter(Boolean),
      cautions: [createRemark(t('delta.cautions.variable'), ['kraut2007'])],
    },
    context,
  );
}
