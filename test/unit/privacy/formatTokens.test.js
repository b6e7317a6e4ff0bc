import * as fc from 'fast-check';
import {
  MAX_FORMAT_TOKEN_COUNT,
  MAX_FORMAT_TOKEN_LENGTH,
  extractFormatTokens,
} from '../../../src/privacy/formatTokens';

const NAMES = [
  'Hansen',
  'NORDMANN',
  'ola',
  'Li',
  'Ng',
  'Abe',
  'Nat',
  'Alba',
  'Natalie',
  'Carbone',
  'Ødegård',
  "O'Neil",
  'McKay',
  'JKH',
];

test('returns the labels and units of result rows, once each', () => {
  const text =
    '↓ pH 7.21 [ 7.35 - 7.45 ]\npCO₂ 3,1 kPa\npO2 13.8 kPa\ncHCO3-(P,st)c 11.0 L mmol/L\ncBase(Ecf) -17.2';
  expect(extractFormatTokens(text)).toEqual([
    'pH',
    'pCO2',
    'kPa',
    'pO2',
    'cHCO3-(P,st)c',
    'mmol/L',
    'cBase(Ecf)',
  ]);
});

test.each([
  ['Acidity 7.21', ['Acidity']],
  ['CarbDiox 41 hPa', ['CarbDiox', 'hPa']],
  ['Basenüberschuss -4 mval/l', ['Basenüberschuss', 'mval/l']],
  ['Sodio: 140 mEq/L', ['Sodio', 'mEq/L']],
  ['PcO2 8.1 kPa', ['PcO2', 'kPa']],
  ['Lct 2.0 mmol/L', ['Lct', 'mmol/L']],
  ['cCa2+ 1.20 mmol/L', ['cCa2+', 'mmol/L']],
])('keeps the unsupported label in %p', (text, expectedTokens) => {
  expect(extractFormatTokens(text)).toEqual(expectedTokens);
});

test('separates a value that is joined to its label', () => {
  expect(extractFormatTokens('pCO23.12kPa\nNa138\nBE-4')).toEqual(['pCO2', 'kPa', 'Na', 'BE']);
});

test.each([
  'Hansen 54 år',
  'Ward 7',
  'Seng K 4',
  'Operator: NA 12',
  'Patient name Carbon 54',
  'Ola Nordmann 01.02.1960',
  'K 01026012345',
  'PH 2025-03-04 08:15',
  'Blood gas values',
])('returns nothing from %p', (text) => {
  expect(extractFormatTokens(text)).toEqual([]);
});

test('drops a name before a label', () => {
  expect(extractFormatTokens('Ola Nordmann pH 7.21')).toEqual(['pH']);
});

test('drops a name in the position of a label', () => {
  expect(extractFormatTokens(NAMES.map((name) => `${name} 5.4 mmol/L`).join('\n'))).toEqual(['mmol/L']);
});

test('a name adds no token, wherever it stands', () => {
  const words = ['pH', '7.21', '\n', 'pCO2', '3.1', 'kPa', '\n', 'Na+', '138', 'mmol/L'];
  fc.assert(
    fc.property(fc.constantFrom(...NAMES), fc.nat(words.length), (name, index) => {
      const tokens = extractFormatTokens(words.toSpliced(index, 0, name).join(' '));
      expect(['pH', 'pCO2', 'kPa', 'Na+', 'mmol/L']).toEqual(expect.arrayContaining(tokens));
    }),
  );
});

test('limits the number of tokens', () => {
  const rows = [...'abcdefghijklmnopqrstuvwxyz'].map(
    (suffix) => `pO2${suffix} 1 pCO2${suffix} 1 sO2${suffix} 1`,
  );
  expect(extractFormatTokens(rows.join('\n'))).toHaveLength(MAX_FORMAT_TOKEN_COUNT);
});

test('limits the length of a token', () => {
  const [token] = extractFormatTokens(`${'sodium '.repeat(20)}140`);
  expect(token.length).toBeLessThanOrEqual(MAX_FORMAT_TOKEN_LENGTH);
});
