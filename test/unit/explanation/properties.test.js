import { runInThisContext } from 'node:vm';
import * as fc from 'fast-check';
import { CAUSE_TABLES, LIMITS, SOURCES } from '../../../src/analysis';
import { createSelfCheck, describeAllLimits, explainCase } from '../../../src/explanation';
import { createSlides } from '../../../src/explanation/slides';
import { gasArbitrary, preferencesArbitrary } from '../../support/arbitraries';
import { createMeasurements } from '../../support/gases';
import { collectProperty, findBrokenTexts } from '../../support/resultTexts';

const CANONICAL_PREFERENCES = { language: 'en', gasUnit: 'mmHg', chemUnit: 'mmol/L' };

// One seeded sample serves every property, because explaining is the slow part.
const SAMPLES = fc.sample(fc.tuple(gasArbitrary, preferencesArbitrary), 800).map(([gas, preferences]) => {
  const values = createMeasurements(gas);
  return { values, language: preferences.language, result: explainCase({ values, fio2: 0.35 }, preferences) };
});
const RESULTS = SAMPLES.map((sample) => sample.result);

function getPrecision(sum) {
  const isOxygenRatio = /^[\d.]+ \/ [\d.]+ = \d+ mmHg$/.test(sum);
  if (isOxygenRatio) return 1;
  const hasUnit = /\D$/.test(sum);
  return hasUnit ? 0.1 : 0.01;
}

function isCorrectSum(printedSum) {
  const sum = printedSum.replaceAll('−', '-').replaceAll('×', '*').replaceAll('^', '**').replaceAll(',', '.');
  const [expression, result] = sum.split(' = ');
  return Math.abs(runInThisContext(expression) - parseFloat(result)) <= getPrecision(sum) / 2 + 1e-9;
}

test('each printed sum recomputes from its printed inputs', () => {
  const sums = collectProperty(RESULTS, 'working').filter((text) => text.includes(' = '));
  expect(sums.length).toBeGreaterThan(SAMPLES.length);
  expect(sums.filter((sum) => !isCorrectSum(sum))).toEqual([]);
});

test('no card, slide or question has a broken text', () => {
  const outputs = SAMPLES.map(({ values, language, result }) => [
    result,
    createSelfCheck(values, language),
    createSlides(result, language),
  ]);
  expect(findBrokenTexts(outputs)).toEqual([]);
});

test('language and display units change no result', () => {
  const summariseResult = ({ primary, steps }) => [
    primary,
    ...steps.map(({ status, result, tables }) => `${status} ${result} ${tables.map((table) => table.id)}`),
  ];
  const canonicalResults = SAMPLES.map(({ values }) => explainCase({ values }, CANONICAL_PREFERENCES));
  expect(RESULTS.map(summariseResult)).toEqual(canonicalResults.map(summariseResult));
});

test('the reasoning of every step is two to four sentences', () => {
  const texts = RESULTS.flatMap((result) => result.steps).map((step) => step.text);
  expect(texts.filter((text) => ![2, 3, 4].includes(text.split('. ').length))).toEqual([]);
});

test('every source id on a card resolves', () => {
  expect(collectProperty(RESULTS, 'sourceIds').filter((id) => !SOURCES[id])).toEqual([]);
});

test('every limit and cause has sources that resolve', () => {
  const citedRecords = [...Object.values(LIMITS), ...Object.values(CAUSE_TABLES).flat()];
  expect(
    citedRecords.filter(({ sourceIds }) => sourceIds.length === 0 || !sourceIds.every((id) => SOURCES[id])),
  ).toEqual([]);
});

describe.each(['en', 'nb'])('the page of limits in %s', (language) => {
  const groups = describeAllLimits({ ...CANONICAL_PREFERENCES, language });

  test('has no broken text', () => {
    expect(findBrokenTexts(groups)).toEqual([]);
  });

  test('names the nearest published rule of every convention', () => {
    expect(collectProperty(groups, 'short').join()).not.toContain('nearestRule');
  });
});
