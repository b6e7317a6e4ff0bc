import { LIMITS } from '../../../src/analysis';
import { explainCase } from '../../../src/explanation';
import { createMeasurements } from '../../support/gases';
import { collectTexts, findBrokenTexts } from '../../support/resultTexts';

const GAS = {
  pH: 7.23,
  pCO2: 33.1,
  HCO3: 13.4,
  Na: 141,
  Cl: 102,
  albumin: 23,
  pO2: 71,
  BE: -12.9,
  K: 5.7,
  lactate: 6.3,
  glucose: 17.2,
};
const DERIVED_NUMBERS = [
  { inputs: ['pH', 'pCO2', 'HCO3'], numbers: [28.1, 26.1, 30.1, 3] },
  { inputs: ['Na', 'Cl', 'HCO3'], numbers: [25.6, 1.28] },
  { inputs: ['Na', 'Cl', 'HCO3', 'albumin'], numbers: [29.9, 1.69] },
];
const MAP_TICKS = [0, 10, 20, 30, 40, 60, 80];
const LIMIT_NUMBERS = Object.values(LIMITS).flatMap(Object.values).filter(Number.isFinite);

function listSubsets(gas) {
  const entries = Object.entries(gas);
  return Array.from({ length: 2 ** entries.length }, (_, bitMask) =>
    Object.fromEntries(entries.filter((_entry, index) => bitMask & (1 << index))),
  );
}

function findUnexpectedNumbers({ gas, texts }) {
  const derivable = DERIVED_NUMBERS.filter(({ inputs }) => inputs.every((analyte) => analyte in gas));
  const allowedNumbers = [
    ...Object.values(gas),
    ...derivable.flatMap(({ numbers }) => numbers),
    ...LIMIT_NUMBERS,
    ...MAP_TICKS,
  ].map(Math.abs);
  const printedNumbers = [...new Set(texts.join(' ').match(/\b\d+([.,]\d+)?/g))];
  return printedNumbers
    .filter((text) => !allowedNumbers.includes(Number(text.replace(',', '.'))))
    .map((text) => `${text} with ${Object.keys(gas)}`);
}

describe.each(['en', 'nb'])('every subset of the eleven analytes, in %s', (language) => {
  const preferences = { language, gasUnit: 'mmHg', chemUnit: 'mmol/L' };
  const explainedSubsets = listSubsets(GAS).map((gas) => ({
    gas,
    texts: collectTexts(explainCase({ values: createMeasurements(gas) }, preferences)),
  }));

  test('has no broken text', () => {
    expect(findBrokenTexts(explainedSubsets)).toEqual([]);
  });

  test('shows only numbers that were entered, derived from entered ones, or are limits', () => {
    expect(explainedSubsets.flatMap(findUnexpectedNumbers)).toEqual([]);
  });
});
