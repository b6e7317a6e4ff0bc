import { ANALYTE_GROUPS, roundToDecimals } from '../gas';
import { LIMITS } from './limits';
import { classifyLevel } from './values';

/** Classifies the entered values that no step uses. `oxygenRatio` is pO2 / FiO2 in mmHg, or null without both. */
export function assessOtherValues(values, fio2) {
  return {
    levels: ANALYTE_GROUPS.other
      .filter((analyte) => values[analyte] !== null)
      .map((analyte) => ({
        analyte,
        level: classifyLevel(values[analyte], LIMITS[analyte]),
      })),
    fio2,
    oxygenRatio: values.pO2 === null || fio2 === null ? null : roundToDecimals(values.pO2 / fio2, 0),
  };
}
