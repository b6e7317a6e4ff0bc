/** Every analyte, in the order of the Review form. */
export const ANALYTES = ['pH', 'pCO2', 'HCO3', 'Na', 'Cl', 'albumin', 'pO2', 'BE', 'K', 'lactate', 'glucose'];

/** How a measurement or a case entered the app. */
export const ORIGINS = ['type', 'paste', 'scan', 'qr'];

export const SAMPLE_TYPES = ['arterial', 'venous', 'capillary'];
