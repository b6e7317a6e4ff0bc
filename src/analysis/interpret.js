import { classifyAcidosisKind } from './acidosisKind';
import { assessAnionGap } from './anionGap';
import { assessCompensation } from './compensation';
import { checkConsistency } from './consistency';
import { assessDelta } from './delta';
import { listDifferentials } from './differentials';
import { mergeFindings } from './findings';
import { listLactateFindings } from './lactate';
import { listBlockedSteps, listMissingItems } from './missing';
import { assessOtherValues } from './otherValues';
import { assessPrimary } from './primary';
import { getWorkingValues } from './values';

function getPrimaryName({ branch, levels, lead }, findings) {
  if (branch === 'noneAbnormal' && levels.HCO3 !== null && findings.length === 0) return 'normal';
  return lead !== null && levels.pH !== 'normal' ? lead : 'indeterminate';
}

/**
 * Runs the five steps on `measurements` (`{ analyte, value, unit }`, any subset of the analytes).
 * Returns the verdict with every intermediate number, in canonical units; an absent number is null.
 */
export function interpret(measurements, { fio2 = null } = {}) {
  const values = getWorkingValues(measurements);
  const primary = assessPrimary(values);
  const compensation = assessCompensation(values, primary);
  const gasFindings = [...primary.findings, ...compensation.findings];
  const anionGap = assessAnionGap(values, gasFindings);
  const delta = assessDelta(values, anionGap, gasFindings);
  const findings = mergeFindings([
    ...gasFindings,
    ...anionGap.findings,
    ...delta.findings,
    ...listLactateFindings(values),
  ]);
  const acidosisKind = classifyAcidosisKind(values, anionGap, delta);
  const differentials = listDifferentials(values, {
    findings,
    acidosisKind,
    gapStep: anionGap,
    deltaStep: delta,
  });

  return {
    primary: getPrimaryName(primary, findings),
    findings,
    acidosisKind,
    anionGap: anionGap.measuredGap,
    correctedAnionGap: anionGap.correctedGap,
    deltaRatio: delta.ratio,
    measurements,
    values,
    steps: { primary, compensation, anionGap, delta, differentials },
    otherValues: assessOtherValues(values, fio2),
    consistency: checkConsistency(measurements),
    missing: listMissingItems(values),
    blockedSteps: listBlockedSteps(values),
  };
}
