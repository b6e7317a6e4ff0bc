import * as fc from 'fast-check';
import { interpret } from '../../../src/analysis';
import { decodeQrPayload, encodeQrPayload } from '../../../src/privacy';
import { gasArbitrary } from '../../support/arbitraries';
import { createMeasurements } from '../../support/gases';

// Every later release must decode this text.
const VERSION_1_PAYLOAD = '{"v":1,"u":{"gas":"kPa","chem":"mmol/L"},"m":{"pH":7.21,"pCO2":3.1}}';

test('a payload holds the version, units and values only', () => {
  expect(encodeQrPayload(createMeasurements({ pH: 7.21, pCO2: 3.1 }, { pCO2: 'kPa' }))).toBe(
    VERSION_1_PAYLOAD,
  );
});

test('a version 1 payload decodes', () => {
  expect(decodeQrPayload(VERSION_1_PAYLOAD)).toEqual([
    { analyte: 'pH', value: 7.21, unit: '' },
    { analyte: 'pCO2', value: 3.1, unit: 'kPa' },
  ]);
});

test.each([
  ['an unknown version', '"v":1', '"v":2'],
  ['an unknown unit', 'kPa', 'bar'],
  ['an unknown analyte', 'pCO2', 'Ca'],
  ['a value out of range', '7.21', '9.1'],
  ['a value that is text', '7.21', '"7.21"'],
  ['no values', '"pH":7.21,"pCO2":3.1', ''],
  ['an extra field', '"v":1', '"v":1,"label":"x"'],
  ['invalid JSON', '}}', ''],
])('a payload with %s is rejected', (_description, original, replacement) => {
  expect(decodeQrPayload(VERSION_1_PAYLOAD.replace(original, replacement))).toBeNull();
});

test('the receiver works with the sender’s numbers, however the sender’s rows mix units', () => {
  const ALTERNATIVE_UNITS = {
    pCO2: ['kPa', 0.1333],
    pO2: ['kPa', 0.1333],
    albumin: ['g/dL', 0.1],
    lactate: ['mg/dL', 9.3],
    glucose: ['mg/dL', 18.4],
    Na: ['mEq/L', 1],
  };
  fc.assert(
    fc.property(gasArbitrary, fc.subarray(Object.keys(ALTERNATIVE_UNITS)), (gas, convertedAnalytes) => {
      const measurements = createMeasurements(gas).map((measurement) => {
        if (!convertedAnalytes.includes(measurement.analyte)) return measurement;
        const [unit, factor] = ALTERNATIVE_UNITS[measurement.analyte];
        return { ...measurement, unit, value: Number((measurement.value * factor).toFixed(2)) };
      });
      expect(interpret(decodeQrPayload(encodeQrPayload(measurements))).values).toEqual(
        interpret(measurements).values,
      );
    }),
  );
});
