import { getDrivingAnalyte, isAcidosis, isMetabolic, LIMITS } from '../../analysis';
import { formatAnalyteValue, roundToDecimals } from '../../gas';
import { createExpressionTag, describeCalculation } from '../calculations';
import { citeLimit, createLimitRemark, describeLimit } from '../citations';
import { describeInputs } from '../inputs';
import { createReferenceBar } from '../pictures/rangeBar';
import { capitaliseFirst, joinSentences } from '../wording';
import { createRemark, createSkippedStep, createStep } from './step';

const INPUT_ANALYTES = ['pH', 'pCO2', 'HCO3'];
const SHIFT_DECIMAL_OPTIONS = [1, 2, 3, 4];

function describeComparison(analyte, value, level, { t, preferences, limits, ionUnit }) {
  const { min, max } = limits[analyte];
  const number = formatAnalyteValue(analyte, value, preferences.language);
  const comparison = {
    low: `${number} < ${min}`,
    normal: `${min} ≤ ${number} ≤ ${max}`,
    high: `${number} > ${max}`,
  }[level];
  const unit = { pH: '', pCO2: 'mmHg', HCO3: ionUnit }[analyte];
  return `${t(`analytes.symbol.${analyte}`)}: ${comparison} ${unit}`.trim();
}

function describeRule(values, levels, context) {
  const comparisons = INPUT_ANALYTES.filter((analyte) => levels[analyte] !== null).map((analyte) =>
    describeComparison(analyte, values[analyte], levels[analyte], context),
  );
  return {
    label: context.t('primary.rule.label'),
    formula: context.t(`primary.rule.${levels.pH}`),
    working: comparisons.join('\n'),
    converted: null,
    citation: citeLimit('pCO2', context),
  };
}

function describeShifts(values, { shifts, levels }, context) {
  const printExpression = createExpressionTag(context);
  const toPercent = (analyte, decimals) => roundToDecimals(shifts[analyte] * 100, decimals);
  // Unequal shifts must not print as equal, because the larger one decides the lead.
  const decimals =
    SHIFT_DECIMAL_OPTIONS.find((count) => toPercent('HCO3', count) !== toPercent('pCO2', count)) ?? 1;
  const risingAnalyte = levels.pH === 'low' ? 'pCO2' : 'HCO3';

  return ['HCO3', 'pCO2'].map((analyte) => {
    const baseline = LIMITS.baseline[analyte];
    const isRising = analyte === risingAnalyte;
    const [minuend, subtrahend] = isRising ? [values[analyte], baseline] : [baseline, values[analyte]];
    return describeCalculation(
      {
        key: isRising ? 'primary.shiftUp' : 'primary.shiftDown',
        parameters: { symbol: context.t(`analytes.symbol.${analyte}`), baseline },
        limitId: 'largerShift',
        expression: printExpression`(${minuend} − ${subtrahend}) / ${baseline} × 100`,
        result: toPercent(analyte, decimals),
        suffix: '%',
      },
      context,
    );
  });
}

function describeVerdict({ branch, lead, findings }, { t }) {
  if (branch === 'bothExplain')
    return isAcidosis(lead) ? t('findings.combinedAcidosis.unclassified') : t('findings.combinedAlkalosis');
  if (branch === 'bothAbnormal') return t('findings.possibleMixed');
  if (lead === null) return t(`primary.verdict.${branch}`);
  const finding = t(`findings.process.${lead}`);
  return findings[0].possible ? t('findings.possible', { finding }) : capitaliseFirst(finding);
}

function describeReasoning({ branch, lead, levels, findings }, { t }) {
  const otherAnalyte = lead && (isMetabolic(lead) ? 'pCO2' : 'HCO3');
  const parameters = {
    state: t(`primary.state.${levels.pH}`),
    process: lead && t(`findings.process.${lead}`),
    symbol: lead && t(`analytes.symbol.${getDrivingAnalyte(lead)}`),
    otherSymbol: lead && t(`analytes.symbol.${otherAnalyte}`),
  };
  const translateKey = (key) => t(`primary.reasoning.${key}`, parameters);

  switch (branch) {
    case 'oneExplains':
      return joinSentences([
        translateKey(`oneExplains.${lead}`),
        translateKey(`otherValue.${levels[otherAnalyte] ?? 'absent'}`),
      ]);
    case 'bothExplain':
      return joinSentences([translateKey(`bothExplain.${levels.pH}`), translateKey('leadByShift')]);
    case 'byElimination':
      return translateKey(findings[0].possible ? 'byElimination.possible' : 'byElimination.firm');
    case 'bothAbnormal':
      return translateKey(
        levels.pCO2 === levels.HCO3 ? 'bothAbnormal.sameDirection' : 'bothAbnormal.oppositeDirections',
      );
    case 'oneAbnormal':
    case 'noneAbnormal':
      return translateKey(levels.HCO3 === null ? `${branch}.withoutHco3` : `${branch}.complete`);
    default:
      return translateKey(branch);
  }
}

function describePartialFinding({ process, possible }, { t }) {
  return createRemark(
    t(possible ? 'primary.partial.possible' : 'primary.partial.firm', {
      symbol: t(`analytes.symbol.${getDrivingAnalyte(process)}`),
      process: t(`findings.process.${process}`),
    }),
  );
}

export function explainPrimary({ values, steps: { primary } }, context) {
  const inputs = describeInputs(INPUT_ANALYTES, context, primary.levels);
  if (primary.branch === 'skipped') {
    const notes = primary.findings.map((finding) => describePartialFinding(finding, context));
    const limitIds = INPUT_ANALYTES.filter((analyte) => values[analyte] !== null);
    return createSkippedStep('primary', { values, inputs, notes, limitIds }, context);
  }
  return createStep(
    'primary',
    {
      inputs,
      verdict: describeVerdict(primary, context),
      text: describeReasoning(primary, context),
      calculations: [
        describeRule(values, primary.levels, context),
        ...(primary.shifts ? describeShifts(values, primary, context) : []),
      ],
      bar: createReferenceBar('pH', values.pH, context),
      limitIds: primary.shifts ? [...INPUT_ANALYTES, 'baseline', 'largerShift'] : INPUT_ANALYTES,
      cautions: [
        createLimitRemark('primary.cautions.ratio', 'hendersonHasselbalch', context),
        createRemark(context.t('primary.cautions.terms')),
        describeLimit('stepwiseMethod', context),
      ],
    },
    context,
  );
}
