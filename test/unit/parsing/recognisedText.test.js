import { ANALYSER_REPORTS } from '../../fixtures/reports/analysers';
import { readGases } from './readGases';

const SODIUM_CARD_HEADER = 'Sodium\nNormal range: 135 - 145 mmol/L';
const CHLORIDE_RANGE = 'Normal range: 98 - 107 mmol/L';

const readRecognisedGases = (text) => readGases(text, { isRecognised: true });

test.each(ANALYSER_REPORTS)('reads $name as recognised text', ({ text, gases }) => {
  expect(readRecognisedGases(text)).toEqual(gases);
});

test('pairs a label with the number under it in pasted text', () => {
  expect(readGases('Na\n104 mmol/L')).toEqual([{ Na: '104 mmol/L' }]);
});

test.each([
  'Na\n104 mmol/L',
  'Na:\n104',
  'Na (mmol/L)\n104',
  'Na 135 - 145\n104',
  'Na result\n104 mmol/L',
  'Na\n104, K',
  'Na of\n104 mmol/L',
  'Na K\n104 5.2',
  `${SODIUM_CARD_HEADER}\n${CHLORIDE_RANGE}\n104`,
  `${SODIUM_CARD_HEADER}\n104\n${CHLORIDE_RANGE}`,
  `${SODIUM_CARD_HEADER}\n104 98 - 107`,
])('does not pair a label with the result of a lost label in %p', (text) => {
  expect(readRecognisedGases(text)).toEqual([]);
});

test('does not take the unit of the next row', () => {
  expect(readRecognisedGases('Lac 2.1\nmg/dL')).toEqual([{ lactate: 2.1 }]);
});

test.each(['129', 'Value\n129 Low', '129\n135 145', '135 145\n129'])(
  'reads a result card that ends with %p',
  (cardEnd) => {
    expect(readRecognisedGases(`${SODIUM_CARD_HEADER}\n${cardEnd}`)).toEqual([{ Na: '129 mmol/L' }]);
  },
);

test('does not read a lone gauge tick as the result', () => {
  expect(readRecognisedGases(`${SODIUM_CARD_HEADER}\n145`)).toEqual([]);
});

test('reads a sentence that wraps before its number', () => {
  expect(readRecognisedGases('She had a pH of\n7.28 and a pCO2 of\n68 mmHg.')).toEqual([
    { pH: 7.28, pCO2: '68 mmHg' },
  ]);
});

test('reads a table with pH in its header', () => {
  expect(readRecognisedGases('pH pCO2\n7.28 68')).toEqual([{ pH: 7.28, pCO2: 68 }]);
});
