import { convertFromCanonical, getDisplayUnit, roundToDecimals } from '../gas';

/** Teaching gases in canonical units. The order is mixed so that a position gives nothing away. */
export const EXAMPLE_GASES = [
  {
    id: 'acuteRespiratoryAcidosis',
    values: { pH: 7.24, pCO2: 63, HCO3: 26.4, Na: 140, Cl: 103, albumin: 41, pO2: 66 },
  },
  {
    id: 'highGapAcidosis',
    values: {
      pH: 7.22,
      pCO2: 22.5,
      HCO3: 9,
      Na: 134,
      Cl: 97,
      albumin: 42,
      K: 5.4,
      lactate: 1.6,
      glucose: 28,
    },
  },
  {
    id: 'metabolicAlkalosis',
    values: { pH: 7.51, pCO2: 46.5, HCO3: 36.5, Na: 139, Cl: 91, albumin: 42, K: 2.9 },
  },
  {
    id: 'respiratoryAlkalosis',
    values: { pH: 7.53, pCO2: 25.5, HCO3: 21, Na: 139, Cl: 106, albumin: 42, pO2: 63 },
  },
  {
    id: 'normalGapAcidosis',
    values: { pH: 7.29, pCO2: 31.5, HCO3: 15, Na: 138, Cl: 113, albumin: 40, K: 3.1, lactate: 1.1 },
  },
  {
    id: 'noDisturbance',
    values: { pH: 7.41, pCO2: 39, HCO3: 24.5, Na: 140, Cl: 104, albumin: 42, pO2: 93, lactate: 0.9 },
  },
  {
    id: 'chronicRespiratoryAcidosis',
    values: { pH: 7.33, pCO2: 60, HCO3: 31, Na: 140, Cl: 98, albumin: 38, pO2: 60 },
  },
  {
    id: 'gapHiddenByAlbumin',
    values: { pH: 7.32, pCO2: 33, HCO3: 17, Na: 137, Cl: 105, albumin: 16, lactate: 3.6 },
  },
  {
    id: 'combinedAcidosis',
    values: { pH: 7.03, pCO2: 54, HCO3: 14, Na: 140, Cl: 101, albumin: 38, pO2: 57, lactate: 11 },
  },
  {
    id: 'acidosisWithHyperventilation',
    values: { pH: 7.37, pCO2: 21, HCO3: 12, Na: 141, Cl: 104, albumin: 42, lactate: 1.8 },
  },
  {
    id: 'gapHiddenAtNormalPh',
    values: { pH: 7.4, pCO2: 39, HCO3: 24, Na: 143, Cl: 93, albumin: 40, K: 3.3 },
  },
  {
    id: 'tripleDisorder',
    values: { pH: 7.52, pCO2: 22.5, HCO3: 18, Na: 138, Cl: 88, albumin: 36, K: 3.2, lactate: 5.2 },
  },
];

/** Returns the measurements of `example` as an analyser set to `unitSettings` would print them. */
export function createExampleMeasurements(example, unitSettings) {
  return Object.entries(example.values).map(([analyte, canonicalValue]) => {
    const unit = getDisplayUnit(analyte, unitSettings);
    const value = roundToDecimals(
      convertFromCanonical(analyte, canonicalValue, unit),
      unit === 'mg/dL' ? 0 : 2,
    );
    return { analyte, value, unit };
  });
}
