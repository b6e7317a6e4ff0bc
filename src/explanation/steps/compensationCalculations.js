import { isMetabolic, LIMITS, RESPIRATORY_ACIDOSIS } from '../../analysis';
import { MMHG_PER_KPA, roundToDecimals } from '../../gas';
import { createExpressionTag, describeCalculation } from '../calculations';

function formatInKpa(mmHg, decimals, { formatDecimal }) {
  return formatDecimal(roundToDecimals(mmHg / MMHG_PER_KPA, decimals));
}

function describeExpectedPco2({ limitId, expected }, { HCO3 }, context) {
  const { slope, intercept, tolerance } = LIMITS[limitId];
  const printExpression = createExpressionTag(context);
  const kpaForm = context.t('compensation.kpaForm.metabolic', {
    slope: formatInKpa(slope, 4, context),
    intercept: formatInKpa(intercept, 2, context),
    tolerance: formatInKpa(tolerance, 2, context),
    centre: formatInKpa(expected.centre, 2, context),
  });
  return describeCalculation(
    {
      key: `compensation.calculation.${limitId}`,
      limitId,
      expression: printExpression`${slope} × ${HCO3} + ${intercept}`,
      result: expected.centre,
      suffix: printExpression`± ${tolerance} mmHg`,
      converted: context.preferences.gasUnit === 'kPa' ? kpaForm : null,
    },
    context,
  );
}

function describeExpectedHco3({ process, limitId, expected }, timeCourse, { pCO2 }, context) {
  const { [timeCourse]: slope, perMmHg } = LIMITS[limitId];
  const { baseline } = LIMITS;
  const printExpression = createExpressionTag(context);
  const kpaForm = context.t(`compensation.kpaForm.${limitId}`, {
    slope: context.formatDecimal(roundToDecimals((slope * MMHG_PER_KPA) / perMmHg, 2)),
    baseline: formatInKpa(baseline.pCO2, 2, context),
  });
  return describeCalculation(
    {
      key: `compensation.calculation.${limitId}`,
      parameters: {
        slope: context.formatDecimal(slope),
        timeCourse: context.t(`compensation.timeCourseName.${timeCourse}`),
      },
      limitId,
      expression:
        process === RESPIRATORY_ACIDOSIS
          ? printExpression`${baseline.HCO3} + ${slope} × (${pCO2} − ${baseline.pCO2}) / ${perMmHg}`
          : printExpression`${baseline.HCO3} − ${slope} × (${baseline.pCO2} − ${pCO2}) / ${perMmHg}`,
      result: expected[timeCourse],
      suffix: context.ionUnit,
      converted: context.preferences.gasUnit === 'kPa' ? kpaForm : null,
    },
    context,
  );
}

function describeDistance({ process, limitId, expected, measured, distance, level }, context) {
  const printExpression = createExpressionTag(context);
  return describeCalculation(
    {
      key: `compensation.calculation.distance.${level}`,
      parameters: { symbol: context.t(`analytes.symbol.${expected.analyte}`) },
      limitId: isMetabolic(process) ? limitId : 'respiratoryTolerance',
      expression:
        level === 'high'
          ? printExpression`${measured} − ${expected.max}`
          : printExpression`${expected.min} − ${measured}`,
      result: distance,
      suffix: isMetabolic(process) ? 'mmHg' : context.ionUnit,
    },
    context,
  );
}

function describeTestCalculations(test, values, context) {
  const expectedValues = isMetabolic(test.process)
    ? [describeExpectedPco2(test, values, context)]
    : ['acute', 'chronic'].map((timeCourse) => describeExpectedHco3(test, timeCourse, values, context));
  return test.level === 'normal' ? expectedValues : [...expectedValues, describeDistance(test, context)];
}

function describeRelativeDistance({ process, distance, margin }, context) {
  const printExpression = createExpressionTag(context);
  return describeCalculation(
    {
      key: 'compensation.calculation.relativeDistance',
      parameters: { process: context.t(`findings.process.${process}`) },
      limitId: 'secondProcessMargin',
      expression: printExpression`${distance} / ${margin}`,
      result: roundToDecimals(distance / margin, 2),
    },
    context,
  );
}

/** Returns the sums of each test, and the comparison of the two when neither fits and that chose the lead. */
export function describeCompensationCalculations({ test, alternativeTest, leadReason }, values, context) {
  const tests = [test, alternativeTest].filter(Boolean);
  const calculations = tests.flatMap((item) => describeTestCalculations(item, values, context));
  if (!leadReason || leadReason === 'acidSide' || test.distance === 0) return calculations;
  return [...calculations, ...tests.map((item) => describeRelativeDistance(item, context))];
}
