import { hasAcidoticLactate, LIMITS } from '../../analysis';
import { createExpressionTag, describeCalculation } from '../calculations';
import { createLimitRemark } from '../citations';
import { describeInputs } from '../inputs';
import { createIonColumns } from '../pictures/ionColumns';
import { createRangeBar } from '../pictures/rangeBar';
import { joinSentences } from '../wording';
import { createRemark, createSkippedStep, createStep } from './step';

/** Returns the gap in use in the shape of a card input. */
export function describeGapInUse({ correctedGap, gapInUse }, { t, formatDecimal, ionUnit }) {
  return {
    symbol: t(correctedGap === null ? 'anionGap.measured.label' : 'anionGap.corrected.label'),
    text: `${formatDecimal(gapInUse)} ${ionUnit}`,
    equivalent: null,
    level: null,
    isAbsent: false,
  };
}

function describeCalculations({ Na, Cl, HCO3, albumin }, { measuredGap, correctedGap }, context) {
  const printExpression = createExpressionTag(context);
  const calculations = [
    {
      key: 'anionGap.measured',
      limitId: 'anionGapFormula',
      expression: printExpression`${Na} − (${Cl} + ${HCO3})`,
      result: measuredGap,
    },
  ];
  if (correctedGap !== null) {
    const correction = LIMITS.albuminCorrection;
    calculations.push({
      key: 'anionGap.corrected',
      limitId: 'albuminCorrection',
      expression: printExpression`${measuredGap} + ${correction.factor} × (${correction.albumin} − ${albumin})`,
      result: correctedGap,
    });
  }
  return calculations.map((calculation) =>
    describeCalculation({ ...calculation, suffix: context.ionUnit }, context),
  );
}

function getCorrectionKey({ measuredGap, correctedGap, measuredLevel, level }) {
  if (correctedGap === null || correctedGap === measuredGap) return null;
  if (level === 'high' && measuredLevel !== 'high') return 'reveals';
  return correctedGap > measuredGap ? 'raises' : 'lowers';
}

function getConclusionKey({ values, steps: { primary, anionGap } }) {
  const { level, support, hasEarlierAcidosis, hasEarlierFirmAcidosis } = anionGap;
  if (level === 'high')
    return support !== 'weak' && primary.branch === 'noneAbnormal' ? 'high.hidden' : `high.${support}`;
  if (hasAcidoticLactate(values)) return `${level}.withLactate`;
  if (!hasEarlierAcidosis) return `${level}.withoutAcidosis`;
  return level === 'normal' && !hasEarlierFirmAcidosis
    ? 'normal.withPossibleAcidosis'
    : `${level}.withAcidosis`;
}

function listNotes(values, { level, isUpperNormal }, context) {
  return [
    isUpperNormal && createLimitRemark('anionGap.notes.upperNormal', 'gapMargin', context),
    level !== 'high' && values.albumin === null && createRemark(context.t('anionGap.notes.noAlbumin')),
  ].filter(Boolean);
}

export function explainAnionGap(interpretation, context) {
  const {
    values,
    steps: { anionGap },
  } = interpretation;
  const { t } = context;
  const inputs = describeInputs(['Na', 'Cl', 'HCO3', 'albumin'], context);
  if (anionGap.level === null) return createSkippedStep('anionGap', { values, inputs }, context);

  const { level, support, gapInUse, measuredGap } = anionGap;
  const gap = describeGapInUse(anionGap, context);
  const parameters = { gap: gap.text, measuredGap: context.formatDecimal(measuredGap) };
  const correctionKey = getCorrectionKey(anionGap);
  return createStep(
    'anionGap',
    {
      inputs,
      verdict: t(`anionGap.verdict.${support === 'weak' ? 'weak' : level}`, {
        name: gap.symbol,
        gap: gap.text,
      }),
      text: joinSentences([
        t('anionGap.principle'),
        correctionKey && t(`anionGap.correction.${correctionKey}`, parameters),
        t(`anionGap.conclusion.${getConclusionKey(interpretation)}`, parameters),
      ]),
      result: gapInUse,
      notes: listNotes(values, anionGap, context),
      calculations: describeCalculations(values, anionGap, context),
      bar: createRangeBar(
        {
          name: gap.symbol,
          value: gapInUse,
          valueText: gap.text,
          level,
          range: LIMITS.anionGap,
          rangeName: 'reference',
          rangeText: context.limits.anionGap.range,
        },
        context,
      ),
      ionColumns: createIonColumns(values, measuredGap, context),
      limitIds: ['anionGap', support && support !== 'earlierStep' && 'gapMargin', 'gapWithPotassium'].filter(
        Boolean,
      ),
      cautions: [
        createRemark(t('anionGap.cautions.lactate'), ['iberti1990']),
        createRemark(t('anionGap.cautions.otherCauses'), ['kraut2007']),
      ],
    },
    context,
  );
}
