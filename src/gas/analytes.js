export const ANALYTE_GROUPS = {
  acidBase: ['pH', 'pCO2', 'HCO3'],
  anionGap: ['Na', 'Cl', 'albumin'],
  other: ['pO2', 'BE', 'K', 'lactate', 'glucose'],
};

/** Every analyte, in the order of the Review form. */
export const ANALYTES = Object.values(ANALYTE_GROUPS).flat();

/** How a measurement or a case entered the app. */
export const ORIGINS = ['type', 'paste', 'scan', 'qr'];

export const SAMPLE_TYPES = ['arterial', 'venous', 'capillary'];

/** An unstated `sample` (null or undefined) is not known to be non-arterial. */
export function isNonArterial(sample) {
  return sample === 'venous' || sample === 'capillary';
}
