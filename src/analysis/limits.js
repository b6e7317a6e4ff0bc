/**
 * Every limit and formula constant, in canonical units, with the sources that support it.
 *
 * `analyte` gives the unit of `min` and `max`. With `isConvention`, no published source was seen for the
 * numbers, and `sourceIds` name the nearest published rule instead.
 */
export const LIMITS_BY_STEP = {
  primary: {
    pH: { analyte: 'pH', min: 7.35, max: 7.45, sourceIds: ['labce-ranges', 'no-hmr-molde'] },
    pCO2: { analyte: 'pCO2', min: 35, max: 45, sourceIds: ['labce-ranges', 'cicm-ranges'] },
    HCO3: { analyte: 'HCO3', min: 22, max: 26, sourceIds: ['labce-ranges', 'no-hmr-molde'] },
    stepwiseMethod: { sourceIds: ['berend2014'] },
    baseline: { pCO2: 40, HCO3: 24, sourceIds: ['hkcfp-table'] },
    largerShift: { isConvention: true, sourceIds: ['rcem-mixed'] },
  },

  compensation: {
    metabolicAcidosis: { slope: 1.5, intercept: 8, tolerance: 2, sourceIds: ['albert1967'] },
    metabolicAlkalosis: {
      slope: 0.7,
      intercept: 21,
      tolerance: 2,
      isConvention: true,
      sourceIds: ['yee2022'],
    },
    respiratoryAcidosis: { acute: 1, chronic: 3.5, perMmHg: 10, sourceIds: ['narins1980', 'yee2022'] },
    respiratoryAlkalosis: { acute: 2, chronic: 5, perMmHg: 10, sourceIds: ['narins1980', 'hkcfp-table'] },
    respiratoryTolerance: { HCO3: 2, isConvention: true, sourceIds: ['yee2022'] },
    secondProcessMargin: {
      pCO2InAcidosis: 2,
      pCO2InAlkalosis: 3,
      HCO3: 2,
      isConvention: true,
      sourceIds: ['yee2022'],
    },
    longStandingRetention: { chronic: 5, perMmHg: 10, isConvention: true, sourceIds: ['martinu2003'] },
    mixedLead: { pHAcidSide: 7.38, pHMidpoint: 7.4, isConvention: true, sourceIds: ['berend2014'] },
    mixedBorderline: {
      pCO2Min: 32,
      pCO2Max: 48,
      HCO3Min: 20,
      HCO3Max: 28,
      isConvention: true,
      sourceIds: ['rcem-mixed'],
    },
    compensationBounds: {
      analyte: 'HCO3',
      min: 12,
      max: 45,
      isConvention: true,
      sourceIds: ['no-metodebok-resp-alkalose'],
    },
  },

  anionGap: {
    anionGapFormula: { sourceIds: ['kraut2007'] },
    anionGap: {
      analyte: 'Na',
      normal: 12,
      tolerance: 4,
      min: 8,
      max: 16,
      isConvention: true,
      sourceIds: ['medicalexamprep', 'no-aniongap'],
    },
    albuminCorrection: { factor: 0.25, albumin: 40, sourceIds: ['figge1998', 'ficm2023'] },
    gapMargin: { upperNormalFrom: 13, firmFrom: 20, isConvention: true, sourceIds: ['kraut2007'] },
    gapWithPotassium: { increase: 4, isConvention: true, sourceIds: ['no-aniongap', 'no-hnt-aniongap'] },
  },

  delta: {
    deltaFormula: { sourceIds: ['rastegar2007'] },
    deltaBaselines: { isConvention: true, sourceIds: ['wrenn1990'] },
    deltaBands: {
      bothKindsFrom: 0.4,
      highGapFrom: 0.8,
      highGapTo: 2,
      edge: 0.05,
      isConvention: true,
      sourceIds: ['wrenn1990'],
    },
    deltaGap: { threshold: 6, isConvention: true, sourceIds: ['wrenn1990'] },
  },

  differentials: {
    urineChloride: { threshold: 20, sourceIds: ['cmdt-alkalosis'] },
    Cl: { analyte: 'Cl', min: 95, max: 105, sourceIds: ['cicm-ranges'] },
  },

  otherValues: {
    pO2: { analyte: 'pO2', min: 80, max: 100, sourceIds: ['acutecaretesting2013'] },
    oxygenRatio: { threshold: 300, sourceIds: ['berlin2012'] },
    BE: { analyte: 'BE', min: -3, max: 3, sourceIds: ['no-legemiddelhandbok'] },
    K: { analyte: 'K', min: 3.5, max: 5, sourceIds: ['cicm-ranges'] },
    lactate: { analyte: 'lactate', min: 0, max: 2, sourceIds: ['emmett-lactate'] },
    lacticAcidosis: { analyte: 'lactate', min: 4, isConvention: true, sourceIds: ['emmett-lactate'] },
    glucose: { analyte: 'glucose', min: 3.5, max: 6, sourceIds: ['cicm-ranges'] },
    hendersonHasselbalch: { solubility: 0.0307, pK: 6.1, sourceIds: ['siggaard1988'] },
    consistency: { HCO3: 4, isConvention: true, sourceIds: ['siggaard1988'] },
  },
};

export const LIMITS = Object.assign({}, ...Object.values(LIMITS_BY_STEP));
