import { readGases } from './readGases';

describe('a remark about something else', () => {
  test.each([
    ['lactate 5.2, CRP now 40', { lactate: 5.2 }],
    ['pO2 8.0, now 4 L O2', { pO2: 8 }],
    ['pO2 62 > 80', { pO2: 62 }],
    ['K 3.1 given 40 mmol', { K: 3.1 }],
    ['Na 140 (132 yesterday)', { Na: 140 }],
    ['Vomiting since yesterday, K 2.9', { K: 2.9 }],
    ['Previous stroke, Na 128', { Na: 128 }],
    ['Baseline pCO2 55, today pCO2 78', { pCO2: 78 }],
    ['21:15 URINE Glucose-300\n21:40 Lactate-3.1', { lactate: 3.1 }],
  ])('keeps the result in %p', (text, expectedGas) => {
    expect(readGases(text)).toEqual([expectedGas]);
  });
});

describe('an earlier gas', () => {
  test('is a gas of its own', () => {
    expect(readGases('Yesterday pH 7.21, pCO2 80. Today pH 7.33, pCO2 60')).toEqual([
      { pH: 7.21, pCO2: 80 },
      { pH: 7.33, pCO2: 60 },
    ]);
  });

  test.each(['pH 7.21 yesterday, pCO2 80.', 'Previous pH 7.21, pCO2 80.'])(
    'in %p adds nothing to the next gas',
    (earlierText) => {
      expect(readGases(`${earlierText} Today pH 7.33`).at(-1)).toEqual({ pH: 7.33 });
    },
  );
});

describe('CO2 without a unit in a gas without pCO2', () => {
  test('is pCO2 when pH and bicarbonate confirm it', () => {
    expect(readGases('pH 7.29, CO2 8.2, bicarb 29')).toEqual([{ pH: 7.29, pCO2: 8.2, HCO3: 29 }]);
  });

  test('is blank when they contradict it', () => {
    expect(readGases('pH 7.29, CO2 19, bicarb 18')).toEqual([{ pH: 7.29, HCO3: 18 }]);
  });
});

describe('the third number of slash shorthand', () => {
  test('is pO2 when it is far above the bicarbonate that pH and pCO2 give', () => {
    expect(readGases('7.27/64/56')).toEqual([{ pH: 7.27, pCO2: 64, pO2: 56 }]);
  });

  test.each(['7.32/58/30/4', '7.32/58/31/55'])(
    'is blank in %p, where only it fits as bicarbonate',
    (text) => {
      expect(readGases(text)).toEqual([{ pH: 7.32, pCO2: 58 }]);
    },
  );
});

test.each([
  ['BGL 21 mmol/L', { glucose: '21 mmol/L' }],
  ['BXS -6', { BE: -6 }],
  ['K remains 5.5', { K: 5.5 }],
  ['lactate came back at 3.4', { lactate: 3.4 }],
  ['Lactate, mmol·L−1 3.4', { lactate: '3.4 mmol/L' }],
  ['a PaO2\n63 mmHg and a pH of 7.34', { pO2: '63 mmHg', pH: 7.34 }],
])('reads %p', (text, expectedGas) => {
  expect(readGases(text)).toEqual([expectedGas]);
});

test.each([
  'Bloods in March: Na 139, K 4.2.',
  'Prøver i oktober: Na 139.',
  'On Plasma-Lyte (Na 140, Cl 98).',
  'Normal pH is 7.40 and pCO2 40.',
  'BE 8 negative.',
])('%p adds no value to the gas after it', (sentence) => {
  expect(readGases(`${sentence} Today pH 7.33`).at(-1)).toEqual({ pH: 7.33 });
});
