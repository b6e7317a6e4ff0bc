import * as fc from 'fast-check';
import { interpret } from '../../../src/analysis';
import { gasArbitrary } from '../../support/arbitraries';
import { createMeasurements } from '../../support/gases';

// Every expected value is worked out from docs/method.md. A question mark denotes a possible finding.
const interpretGas = (values, units) => interpret(createMeasurements(values, units));
const listFindings = (values, units) =>
  interpretGas(values, units).findings.map(({ process, possible }) => process + (possible ? '?' : ''));

describe('primary disturbance', () => {
  test.each([
    [{ pH: 7.25, pCO2: 30, HCO3: 13 }, 'metabolic acidosis'],
    [{ pH: 7.52, pCO2: 47, HCO3: 38 }, 'metabolic alkalosis'],
    [{ pH: 7.26, pCO2: 60, HCO3: 26 }, 'respiratory acidosis'],
    [{ pH: 7.55, pCO2: 25, HCO3: 21 }, 'respiratory alkalosis'],
    [{ pH: 7.35, pCO2: 45, HCO3: 26 }, 'normal'],
    [{ pH: 7.4, pCO2: 40 }, 'indeterminate'],
    [{ pH: 7.1, HCO3: 8 }, 'indeterminate'],
    [{ pH: 7.37, pCO2: 57, HCO3: 32 }, 'indeterminate'],
    [{ pH: 7.3, pCO2: 38, HCO3: 25 }, 'indeterminate'],
    [{ pH: 7.4, pCO2: 40, HCO3: 24, Na: 145, Cl: 95 }, 'indeterminate'],
  ])('%j is %s', (values, expected) => {
    expect(interpretGas(values).primary).toBe(expected);
  });

  test('the larger shift leads a combined acidosis', () => {
    expect(interpretGas({ pH: 7.13, pCO2: 55, HCO3: 18 }).primary).toBe('respiratory acidosis');
  });

  test('equal shifts count as metabolic', () => {
    expect(interpretGas({ pH: 7.22, pCO2: 48, HCO3: 19.2 }).primary).toBe('metabolic acidosis');
  });

  test('6.0 kPa rounds to 45.0 mmHg and is in range', () => {
    expect(interpretGas({ pH: 7.37, pCO2: 6, HCO3: 25 }, { pCO2: 'kPa' }).primary).toBe('normal');
  });
});

describe('findings', () => {
  test.each([
    ['pCO2 on the edge of Winters’ range', { pH: 7.26, pCO2: 29.5, HCO3: 13 }, ['metabolic acidosis']],
    [
      'pCO2 on the edge of the margin',
      { pH: 7.23, pCO2: 31.5, HCO3: 13 },
      ['metabolic acidosis', 'respiratory acidosis?'],
    ],
    [
      'pCO2 past the margin',
      { pH: 7.23, pCO2: 31.6, HCO3: 13 },
      ['metabolic acidosis', 'respiratory acidosis'],
    ],
    [
      'the wider margin in alkalosis',
      { pH: 7.57, pCO2: 44, HCO3: 40 },
      ['metabolic alkalosis', 'respiratory alkalosis?'],
    ],
    ['HCO3 between acute and chronic', { pH: 7.25, pCO2: 80, HCO3: 33 }, ['respiratory acidosis']],
    [
      'HCO3 far below the acute value',
      { pH: 7.08, pCO2: 80, HCO3: 23 },
      ['respiratory acidosis', 'metabolic acidosis'],
    ],
    ['neither value explaining the pH', { pH: 7.33, pCO2: 44, HCO3: 22.5 }, ['respiratory acidosis?']],
    ['elimination without HCO3', { pH: 7.2, pCO2: 25 }, ['metabolic acidosis']],
    ['elimination with a positive pCO2 shift', { pH: 7.3, pCO2: 43 }, ['metabolic acidosis?']],
    ['a normal pH with one value abnormal', { pH: 7.4, pCO2: 44, HCO3: 27 }, ['metabolic alkalosis?']],
    [
      'a normal pH with both values high',
      { pH: 7.37, pCO2: 57, HCO3: 32 },
      ['respiratory acidosis', 'metabolic alkalosis?'],
    ],
    [
      'both values low with pH under 7.38',
      { pH: 7.37, pCO2: 21, HCO3: 12 },
      ['metabolic acidosis', 'respiratory alkalosis'],
    ],
    [
      'both values low with pH 7.42',
      { pH: 7.42, pCO2: 28, HCO3: 18 },
      ['respiratory alkalosis', 'metabolic acidosis?'],
    ],
    [
      'both values barely high',
      { pH: 7.38, pCO2: 47, HCO3: 27 },
      ['respiratory acidosis?', 'metabolic alkalosis?'],
    ],
    ['HCO3 under 12 by itself', { HCO3: 11.9 }, ['metabolic acidosis']],
    ['HCO3 of 12 by itself', { HCO3: 12 }, ['metabolic acidosis?']],
    ['a gap of 16', { Na: 140, Cl: 100, HCO3: 24 }, []],
    [
      'a weak gap',
      { pH: 7.4, pCO2: 40, HCO3: 24, Na: 140, Cl: 97 },
      ['metabolic acidosis?', 'metabolic alkalosis?'],
    ],
    [
      'a gap of 26 with three normal values',
      { pH: 7.4, pCO2: 40, HCO3: 24, Na: 145, Cl: 95 },
      ['metabolic acidosis', 'metabolic alkalosis'],
    ],
    [
      'a delta gap of exactly 6',
      { pH: 7.38, pCO2: 38, HCO3: 22, Na: 140, Cl: 98 },
      ['metabolic acidosis', 'metabolic alkalosis?'],
    ],
    [
      'a high gap without pCO2',
      { HCO3: 24, Na: 145, Cl: 95 },
      ['metabolic acidosis', 'metabolic alkalosis?'],
    ],
    ['a lactate of 4', { lactate: 4 }, ['metabolic acidosis?']],
    ['a lactate of 3.9', { lactate: 3.9 }, []],
  ])('%s', (_description, values, expected) => {
    expect(listFindings(values)).toEqual(expected);
  });

  test('the entered units never change a finding', () => {
    const FACTORS = { pCO2: 1 / 7.5006, albumin: 0.1, lactate: 9.008 };
    const UNITS = { pCO2: 'kPa', albumin: 'g/dL', lactate: 'mg/dL', HCO3: 'mEq/L' };
    fc.assert(
      fc.property(gasArbitrary, (gas) => {
        const converted = Object.entries(gas).map(([analyte, value]) => [
          analyte,
          value * (FACTORS[analyte] ?? 1),
        ]);
        expect(listFindings(Object.fromEntries(converted), UNITS)).toEqual(listFindings(gas));
      }),
    );
  });
});

describe('gap and delta ratio', () => {
  test.each([
    [
      { Na: 140, Cl: 100, HCO3: 14, albumin: 20 },
      { anionGap: 26, correctedAnionGap: 31, deltaRatio: 1.9 },
    ],
    [
      { Na: 140, Cl: 100, HCO3: 14 },
      { anionGap: 26, correctedAnionGap: null, deltaRatio: 1.4 },
    ],
    [
      { Na: 140, Cl: 100, HCO3: 24, albumin: 39 },
      { anionGap: 16, correctedAnionGap: 16.3, deltaRatio: null },
    ],
    [
      { pH: 7.2, pCO2: 25, Na: 140, Cl: 100 },
      { anionGap: null, correctedAnionGap: null, deltaRatio: null },
    ],
  ])('%j gives %j', (values, expected) => {
    expect(interpretGas(values)).toMatchObject(expected);
  });

  // With Na 140 and HCO3 4, the ratio is (124 − Cl) / 20.
  test.each([
    [116.2, 'mainlyNormalGap'],
    [116, 'bothKinds'],
    [108, 'highGapAlone'],
    [84, 'highGapAlone'],
    [83.8, 'alkalosis'],
  ])('Cl %d is in the band %s', (Cl, expected) => {
    expect(interpretGas({ Na: 140, HCO3: 4, Cl }).steps.delta.outcome).toBe(expected);
  });
});

describe('differentials', () => {
  const ACIDOSIS = { pH: 7.29, pCO2: 30, HCO3: 14 };

  test.each([
    ['an acidosis without a gap', ACIDOSIS, ['highGap', 'normalGap']],
    ['a high gap', { ...ACIDOSIS, Na: 140, Cl: 100 }, ['highGap']],
    ['a delta ratio of 0.6', { ...ACIDOSIS, Na: 140, Cl: 108 }, ['highGap', 'normalGap']],
    ['a low gap', { ...ACIDOSIS, Na: 140, Cl: 120 }, ['normalGap', 'lowGap']],
    ['a normal gap with lactate 6', { ...ACIDOSIS, Na: 140, Cl: 114, lactate: 6 }, ['highGap', 'normalGap']],
    [
      'a respiratory acidosis with lactate 6',
      { pH: 7.26, pCO2: 60, HCO3: 26, Na: 140, Cl: 102, lactate: 6 },
      ['highGap', 'respiratoryAcidosis'],
    ],
    [
      'an alkalosis with low serum chloride',
      { pH: 7.52, pCO2: 47, HCO3: 38, Cl: 85 },
      ['alkalosisLowUrineChloride', 'alkalosisHighUrineChloride'],
    ],
    [
      'the salicylate pattern',
      { pH: 7.37, pCO2: 21, HCO3: 12, Na: 140, Cl: 104 },
      ['acidosisWithHyperventilation', 'highGap', 'respiratoryAlkalosis'],
    ],
    [
      'chronic hyperventilation with a normal gap',
      { pH: 7.42, pCO2: 28, HCO3: 18, Na: 138, Cl: 109 },
      ['respiratoryAlkalosis', 'normalGap'],
    ],
  ])('the tables for %s', (_description, values, expected) => {
    expect(interpretGas(values).steps.differentials.map((table) => table.id)).toEqual(expected);
  });

  test('a high glucose moves ketoacidosis up, and a normal lactate removes nothing', () => {
    const [{ causes }] = interpretGas({ ...ACIDOSIS, glucose: 28, lactate: 1 }).steps.differentials;
    expect(causes.slice(0, 2).map((cause) => cause.id)).toEqual(['ketoacidosis', 'lacticAcidosis']);
  });
});

describe('consistency', () => {
  // 0.0307 × 40 × 10^1.3 = 24.5
  test.each([
    [28.5, false],
    [28.6, true],
  ])('HCO3 %d with 7.40 / 40 is a mismatch: %s', (HCO3, expected) => {
    expect(interpretGas({ pH: 7.4, pCO2: 40, HCO3 }).consistency.isMismatch).toBe(expected);
  });

  test('5.3 entered as mmHg is recognised as kPa', () => {
    expect(interpretGas({ pH: 7.4, pCO2: 5.3, HCO3: 24 }).consistency.agreeingUnit).toBe('kPa');
  });
});

test('each missing value names the steps that it blocks', () => {
  expect(interpretGas({ pCO2: 40, HCO3: 24, Na: 140, Cl: 100 }).missing).toEqual([
    { analyte: 'pH', blocks: ['primary', 'compensation'] },
    { analyte: 'albumin', blocks: ['correctedAnionGap'] },
  ]);
});

test.each([
  [0.4, 200],
  [null, null],
])('pO2 80 mmHg with FiO2 %s has the P/F ratio %s', (fio2, expected) => {
  expect(interpret(createMeasurements({ pO2: 80 }), { fio2 }).otherValues.oxygenRatio).toBe(expected);
});
