import { readGases } from './readGases';

test.each([
  ['pco, 5.1 kPa', { pCO2: '5.1 kPa' }],
  ['pC02 5.1 kPa', { pCO2: '5.1 kPa' }],
  ['pCO02 38 mmHg', { pCO2: '38 mmHg' }],
  ['PGO2 38 mmHg', { pCO2: '38 mmHg' }],
  ['pCO25.10kPa', { pCO2: '5.1 kPa' }],
  ['pCO2 6.9 t kPa', { pCO2: '6.9 kPa' }],
  ['pO, 11.2 kPa', { pO2: '11.2 kPa' }],
  ['p02 11.2kPa', { pO2: '11.2 kPa' }],
  ['cHCO,(P)c 19.4 mmo1/L', { HCO3: '19.4 mmol/L' }],
  ['CHCO(P) 19.4 mmol/L', { HCO3: '19.4 mmol/L' }],
  ['cHCO3-（P）c19.4mmol/L', { HCO3: '19.4 mmol/L' }],
  ['HCO03 19.4', { HCO3: 19.4 }],
  ['CNat 137', { Na: 137 }],
  ['cK* 4.4', { K: 4.4 }],
  ['cC1- 104', { Cl: 104 }],
  ['cCF 104', { Cl: 104 }],
  ['cCI104mmol/L', { Cl: '104 mmol/L' }],
  ['CG1u 6.2', { glucose: 6.2 }],
  ['t clLac 3.3', { lactate: 3.3 }],
  ['4 pH7.281', { pH: 7.281 }],
  ['| pH 7.281t', { pH: 7.281 }],
  ['cBase(Ecf)-6.1mmol/L', { BE: '-6.1 mmol/L' }],
  ['cBase(Ecf)c - 6.1', { BE: -6.1 }],
])('reads the damaged row %p', (text, expectedGas) => {
  expect(readGases(text)).toEqual([expectedGas]);
});

test.each([
  'pO2 69 8 mmHg',
  'HCO3 8 ,6 mmol/L',
  'HCO3 8, 6 mmol/L',
  'pH 7. 25',
  'pH 7',
  'Lac > 17 0 mmol/L',
  'BE-0,5-3-3mmol/L',
  'pH 7.5004',
  'cLac 09 mmol/L',
  'cLac .9 mmol/L',
  'cK+ 248 mmol/L',
  'HCO3 2l mmol/L',
  'pO2 9O mmHg',
  'pCO2 4 52.1 mmHg',
  'cHCO3-(P,sl)c 21.0 mmol/L',
])('does not repair %p', (text) => {
  expect(readGases(text)).toEqual([]);
});

test('does not replace an unreadable row with its temperature-corrected row', () => {
  expect(readGases('pH ~~\npCO2 me kPa\nNa 140\npH(T) 7.31\npCO2(T) 6.2 kPa')).toEqual([{ Na: 140 }]);
});

test('does not mix temperature-corrected and measured rows', () => {
  expect(readGases('pCO2 5.8 kPa\npH(T) 7.31')).toEqual([{ pCO2: '5.8 kPa' }]);
});

test('leaves base excess blank when pH and bicarbonate show that its minus is lost', () => {
  expect(readGases('pH 7.20\nHCO3 9.5\nBE 17.0')).toEqual([{ pH: 7.2, HCO3: 9.5 }]);
});

test('skips the repeated rows under a lost patient-temperature heading', () => {
  expect(readGases('37.0°C\npH 7.31\nPCO2 52\npH 7.28\nPCO2 57')).toEqual([{ pH: 7.31, pCO2: 52 }]);
});

test("does not replace an analyser's unreadable bicarbonate row with TCO2", () => {
  expect(readGases('Na 140\nBEecf -2\nXX03 24.0\nTCO2 26')).toEqual([{ Na: 140, BE: -2 }]);
});

test('does not read a misread arrow before a label as a temperature correction', () => {
  expect(readGases('pH 7.30\nt pCO2 52.4')).toEqual([{ pH: 7.3, pCO2: 52.4 }]);
});
