import {
  ANALYTES,
  convertToCanonical,
  getAllowedUnits,
  getDisplayUnit,
  getHardLimits,
  isWithinHardLimits,
  normaliseFio2,
} from '../../../src/gas';

test.each([
  ['pCO2', 8, 'kPa', 60.0048],
  ['glucose', 180.16, 'mg/dL', 10],
  ['lactate', 36.032, 'mg/dL', 4],
  ['albumin', 2.3, 'g/dL', 23],
  ['Na', 140, 'mEq/L', 140],
])('%s %d %s converts to %d', (analyte, value, unit, expected) => {
  expect(convertToCanonical({ analyte, value, unit })).toBe(expected);
});

test('a unit of another analyte throws', () => {
  expect(() => convertToCanonical({ analyte: 'Na', value: 140, unit: 'kPa' })).toThrow('unit "kPa"');
});

test.each([
  ['pH', ''],
  ['pO2', 'kPa'],
  ['BE', 'mEq/L'],
  ['albumin', 'g/dL'],
  ['lactate', 'mg/dL'],
])('with kPa and mg/dL settings, %s is displayed in %j', (analyte, expected) => {
  expect(getDisplayUnit(analyte, { gasUnit: 'kPa', chemUnit: 'mg/dL' })).toBe(expected);
});

test('the pCO2 hard limits in kPa are rounded inward', () => {
  expect(getHardLimits('pCO2', 'kPa')).toEqual({ min: 0.7, max: 26.6 });
});

test.each(ANALYTES.flatMap((analyte) => getAllowedUnits(analyte).map((unit) => [analyte, unit])))(
  'both displayed hard limits of %s in %j are accepted',
  (analyte, unit) => {
    const limits = Object.values(getHardLimits(analyte, unit));
    expect(limits.map((value) => isWithinHardLimits({ analyte, value, unit }))).toEqual([true, true]);
  },
);

test.each([
  [0.4, 0.4],
  [1, 1],
  [28, 0.28],
  [20.9, 0.21],
  [100, 1],
  [0.2, null],
  [4, null],
  [101, null],
])('FiO2 %d is normalised to %s', (value, expected) => {
  expect(normaliseFio2(value)).toBe(expected);
});
