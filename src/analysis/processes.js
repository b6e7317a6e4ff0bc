export const METABOLIC_ACIDOSIS = 'metabolic acidosis';
export const METABOLIC_ALKALOSIS = 'metabolic alkalosis';
export const RESPIRATORY_ACIDOSIS = 'respiratory acidosis';
export const RESPIRATORY_ALKALOSIS = 'respiratory alkalosis';

export const PROCESSES = [
  METABOLIC_ACIDOSIS,
  METABOLIC_ALKALOSIS,
  RESPIRATORY_ACIDOSIS,
  RESPIRATORY_ALKALOSIS,
];

const PROCESS_BY_LEVEL = {
  HCO3: { low: METABOLIC_ACIDOSIS, high: METABOLIC_ALKALOSIS },
  pCO2: { low: RESPIRATORY_ALKALOSIS, high: RESPIRATORY_ACIDOSIS },
};

/** Returns the process that a 'low' or 'high' `level` of pCO2 or HCO3 points to, or null for any other level. */
export function getProcess(analyte, level) {
  return PROCESS_BY_LEVEL[analyte][level] ?? null;
}

export function isMetabolic(process) {
  return process === METABOLIC_ACIDOSIS || process === METABOLIC_ALKALOSIS;
}

/** Returns the analyte that `process` changes first; the other one responds. */
export function getDrivingAnalyte(process) {
  return isMetabolic(process) ? 'HCO3' : 'pCO2';
}

export function isAcidosis(process) {
  return process === METABOLIC_ACIDOSIS || process === RESPIRATORY_ACIDOSIS;
}
