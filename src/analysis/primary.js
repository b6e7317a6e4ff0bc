import { removeFloatError } from '../gas';
import { LIMITS } from './limits';
import { canAssess } from './missing';
import { getProcess } from './processes';
import { classifyLevel } from './values';

// For each abnormal pH level, the levels of HCO3 and pCO2 that explain it.
const EXPLAINING_LEVELS = {
  low: { HCO3: 'low', pCO2: 'high' },
  high: { HCO3: 'high', pCO2: 'low' },
};

/** Returns the distance from the baseline as a fraction of it, positive in the direction of `explainingLevel`. */
function computeShift(analyte, value, explainingLevel) {
  const baseline = LIMITS.baseline[analyte];
  const change = explainingLevel === 'high' ? value - baseline : baseline - value;
  return removeFloatError(change / baseline);
}

function createLeadResult(branch, lead, possible) {
  return { branch, lead, findings: [{ process: lead, possible }] };
}

function assessAbnormalPh(values, levels) {
  const explaining = EXPLAINING_LEVELS[levels.pH];
  const metabolic = getProcess('HCO3', explaining.HCO3);
  const respiratory = getProcess('pCO2', explaining.pCO2);
  const isExplainedByHco3 = levels.HCO3 === explaining.HCO3;
  const isExplainedByPco2 = levels.pCO2 === explaining.pCO2;

  if (isExplainedByHco3 !== isExplainedByPco2) {
    return createLeadResult('oneExplains', isExplainedByHco3 ? metabolic : respiratory, false);
  }

  const pco2Shift = computeShift('pCO2', values.pCO2, explaining.pCO2);
  if (values.HCO3 === null) return createLeadResult('byElimination', metabolic, pco2Shift > 0);

  const shifts = { HCO3: computeShift('HCO3', values.HCO3, explaining.HCO3), pCO2: pco2Shift };
  const [lead, other] = shifts.HCO3 >= shifts.pCO2 ? [metabolic, respiratory] : [respiratory, metabolic];
  if (isExplainedByHco3) {
    const findings = [lead, other].map((process) => ({ process, possible: false }));
    return { branch: 'bothExplain', lead, findings, shifts };
  }
  if (shifts.HCO3 > 0 || shifts.pCO2 > 0)
    return { ...createLeadResult('neitherExplains', lead, true), shifts };
  return { branch: 'unexplained', lead: null, findings: [], shifts };
}

function listAbnormalAnalytes(levels) {
  return ['HCO3', 'pCO2'].filter((analyte) => getProcess(analyte, levels[analyte]) !== null);
}

function assessNormalPh(levels) {
  const processes = listAbnormalAnalytes(levels).map((analyte) => getProcess(analyte, levels[analyte]));
  if (processes.length === 1) return createLeadResult('oneAbnormal', processes[0], true);
  // With both abnormal, the compensation step chooses the lead and supplies the findings.
  return { branch: processes.length === 2 ? 'bothAbnormal' : 'noneAbnormal', lead: null, findings: [] };
}

function assessIncompleteInputs(levels) {
  const findings = listAbnormalAnalytes(levels).map((analyte) => ({
    process: getProcess(analyte, levels[analyte]),
    possible: levels[analyte] !== EXPLAINING_LEVELS[levels.pH]?.[analyte],
  }));
  return { branch: 'skipped', lead: null, findings };
}

/** Step 1. Returns `{ branch, levels, lead, findings, shifts }`; `lead` is the process that step 2 tests. */
export function assessPrimary(values) {
  const levels = {
    pH: classifyLevel(values.pH, LIMITS.pH),
    pCO2: classifyLevel(values.pCO2, LIMITS.pCO2),
    HCO3: classifyLevel(values.HCO3, LIMITS.HCO3),
  };
  const defaults = { levels, shifts: null };
  if (!canAssess('primary', values)) return { ...defaults, ...assessIncompleteInputs(levels) };
  if (levels.pH === 'normal') return { ...defaults, ...assessNormalPh(levels) };
  return { ...defaults, ...assessAbnormalPh(values, levels) };
}
