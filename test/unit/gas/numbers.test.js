import * as fc from 'fast-check';
import { formatNumber, parseNumber, roundToDecimals, toggleSign } from '../../../src/gas';

test.each([
  ['7,25', 7.25],
  ['7.499', 7.499],
  [' 29.81 ', 29.81],
  ['+3', 3],
  ['−8,5', -8.5],
  ['- 4', -4],
  [',5', 0.5],
  ['7.', 7],
  ['-0.0', 0],
  ['\u00a014\n', 14],
])('parseNumber reads %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '7.2.5', '1e2', '7 25', '0x10', '-', '.', 'Infinity', '1,000.5', '--3'])(
  'parseNumber rejects %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test.each([
  [7.4, 'en', 2, '7.40'],
  [7.499, 'nb', 2, '7,499'],
  [-8.5, 'nb', 0, '−8,5'],
  [140, 'en', 0, '140'],
  [0.0000001, 'en', 0, '0.0000001'],
])(
  'formatNumber prints %d in %s with at least %d decimals as %s',
  (value, language, minDecimals, expected) => {
    expect(formatNumber(value, language, minDecimals)).toBe(expected);
  },
);

test('a formatted number parses back to the same number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -999_999, max: 999_999 }),
      fc.constantFrom('en', 'nb'),
      (thousandths, language) => {
        expect(parseNumber(formatNumber(thousandths / 1000, language))).toBe(thousandths / 1000);
      },
    ),
  );
});

test.each([
  [1.005, 2, 1.01],
  [-2.25, 1, -2.3],
  [0.7 * 35.5 + 21, 1, 45.9],
  [-0.04, 1, 0],
])('roundToDecimals rounds %d to %d decimals as %d', (value, decimals, expected) => {
  expect(roundToDecimals(value, decimals)).toBe(expected);
});

test.each([
  ['8,5', '−8,5'],
  ['−8,5', '8,5'],
  ['-3', '3'],
  ['+3', '−3'],
  ['', '−'],
])('toggleSign turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
