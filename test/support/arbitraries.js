import * as fc from 'fast-check';

const createDecimalArbitrary = (min, max, scale) =>
  fc
    .noBias(fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) }))
    .map((value) => value / scale);

/** A gas in canonical units, with any of its values absent. */
export const gasArbitrary = fc
  .record({
    pH: createDecimalArbitrary(7.2, 7.6, 100),
    pCO2: createDecimalArbitrary(10, 90, 10),
    HCO3: createDecimalArbitrary(4, 50, 10),
    Na: fc.integer({ min: 125, max: 150 }),
    Cl: fc.integer({ min: 85, max: 115 }),
    albumin: fc.option(fc.integer({ min: 10, max: 55 }), { freq: 2 }),
    pO2: createDecimalArbitrary(30, 300, 10),
    BE: createDecimalArbitrary(-20, 20, 10),
    K: createDecimalArbitrary(2, 8, 10),
    lactate: createDecimalArbitrary(0, 6, 10),
    glucose: createDecimalArbitrary(1, 12, 10),
  })
  .chain((gas) =>
    fc
      .subarray(Object.keys(gas), { maxLength: 2 })
      .map((absentAnalytes) =>
        Object.fromEntries(
          Object.entries(gas).filter(
            ([analyte, value]) => value !== null && !absentAnalytes.includes(analyte),
          ),
        ),
      ),
  );

export const preferencesArbitrary = fc.record({
  language: fc.constantFrom('en', 'nb'),
  gasUnit: fc.constantFrom('kPa', 'mmHg'),
  chemUnit: fc.constantFrom('mmol/L', 'mg/dL'),
});
