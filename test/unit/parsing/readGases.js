import { parseReport } from '../../../src/parsing';

/** Parses `text` into the notation of the report fixtures. */
export function readGases(text, options) {
  return parseReport(text, options).map(({ values, fio2, sample }) => ({
    ...Object.fromEntries(
      values.map(({ analyte, value, unit }) => [analyte, unit ? `${value} ${unit}` : value]),
    ),
    ...(fio2 !== null && { fio2 }),
    ...(sample !== null && { sample }),
  }));
}
