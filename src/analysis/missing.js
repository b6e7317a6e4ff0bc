import { ANALYTES } from '../gas';

const REQUIRED_ANALYTES = {
  primary: ['pH', 'pCO2'],
  compensation: ['pH', 'pCO2', 'HCO3'],
  anionGap: ['HCO3', 'Na', 'Cl'],
  correctedAnionGap: ['HCO3', 'Na', 'Cl', 'albumin'],
  delta: ['HCO3', 'Na', 'Cl'],
};

export function findAbsentInputs(stepKey, values) {
  return REQUIRED_ANALYTES[stepKey].filter((analyte) => values[analyte] === null);
}

export function canAssess(stepKey, values) {
  return findAbsentInputs(stepKey, values).length === 0;
}

export function listBlockedSteps(values) {
  return Object.keys(REQUIRED_ANALYTES).filter((stepKey) => !canAssess(stepKey, values));
}

/** Returns `{ analyte, blocks }` for each absent analyte that at least one step requires. */
export function listMissingItems(values) {
  return ANALYTES.map((analyte) => ({
    analyte,
    blocks: Object.keys(REQUIRED_ANALYTES).filter((stepKey) =>
      findAbsentInputs(stepKey, values).includes(analyte),
    ),
  })).filter((item) => item.blocks.length > 0);
}
