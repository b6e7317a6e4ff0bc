import { convertFormulaToSpeech, createSelfCheck, explainCase } from '../../../src/explanation';
import { describeSeries } from '../../../src/explanation/series';
import { createSlides } from '../../../src/explanation/slides';
import { createMeasurements, createStoredCase, createStoredSeries, HIGH_GAP_GAS } from '../../support/gases';

const PREFERENCES = { language: 'en', gasUnit: 'mmHg', chemUnit: 'mmol/L' };
const KPA_PREFERENCES = { ...PREFERENCES, gasUnit: 'kPa' };

const explainGas = (gas) => explainCase({ values: createMeasurements(gas) }, PREFERENCES);
const explainKpaGas = (gas) =>
  explainCase({ values: createMeasurements(gas, { pCO2: 'kPa' }) }, KPA_PREFERENCES);
const findStep = (result, key) => result.steps.find((step) => step.key === key);

test.each([
  [{ pH: 7.25, pCO2: 30, HCO3: 13 }, 'Metabolic acidosis', 'Possible: respiratory acidosis'],
  [{ pH: 7.13, pCO2: 55, HCO3: 18 }, 'Combined metabolic and respiratory acidosis', null],
  [
    { pH: 7.37, pCO2: 57, HCO3: 32 },
    'Respiratory acidosis, possible mixed disorder',
    'Possible: metabolic alkalosis',
  ],
  [{ pH: 7.36, pCO2: 47, HCO3: 26 }, 'Possible respiratory acidosis', null],
  [{ Na: 140, Cl: 100, HCO3: 14, albumin: 20 }, 'High anion gap metabolic acidosis', null],
  [{ pH: 7.29, pCO2: 30, HCO3: 14, Na: 140, Cl: 114, lactate: 6 }, 'Metabolic acidosis', null],
  [{ pH: 7.2, pCO2: 23, HCO3: 9, Na: 140, Cl: 114, lactate: 12 }, 'High anion gap metabolic acidosis', null],
  [{ K: 4 }, 'The primary disturbance is indeterminate', null],
])('the headline of %j is "%s"', (gas, headline, possibleLine) => {
  expect(explainGas(gas)).toMatchObject({ headline, possibleLine });
});

test.each([
  ['compensation', { pH: 7.25, pCO2: 30, HCO3: 13 }, 'even a low or normal pCO₂ can be too high'],
  ['compensation', { pH: 7.37, pCO2: 57, HCO3: 32 }, 'One gas cannot tell acute from chronic'],
  ['compensation', { pH: 7.34, pCO2: 80, HCO3: 42.5 }, 'Long-standing CO₂ retention alone'],
  ['compensation', { pH: 7.47, pCO2: 15, HCO3: 10.8 }, 'Beyond compensation: metabolic acidosis'],
  ['compensation', { pH: 7.45, pCO2: 66, HCO3: 45 }, '11.5 / 3 = 3.83'],
  [
    'anionGap',
    { pH: 7.4, pCO2: 40, HCO3: 24, Na: 145, Cl: 95 },
    'although pH, pCO₂ and HCO₃⁻ are all in range',
  ],
  ['anionGap', { HCO3: 24, Na: 140, Cl: 106 }, 'a high-gap cause is not excluded'],
  ['anionGap', { pH: 7.42, pCO2: 28, HCO3: 18, Na: 138, Cl: 109 }, 'the gap does not confirm one'],
  ['delta', { HCO3: 14, Na: 140, Cl: 106.5 }, 'within 0.05 of the edge at 0.8'],
  ['delta', { pH: 7.52, pCO2: 48, HCO3: 38.5, Na: 140, Cl: 80 }, 'the metabolic alkalosis already found'],
  ['differentials', { pH: 7.52, pCO2: 47, HCO3: 38 }, 'Urine chloride'],
])('the %s card of %j says "%s"', (stepKey, gas, expected) => {
  expect(JSON.stringify(findStep(explainGas(gas), stepKey))).toContain(expected);
});

test.each([
  ['primary', { pH: 7.13, pCO2: 55, HCO3: 18 }, 'Shift in pCO₂'],
  ['compensation', { pH: 7.52, pCO2: 47, HCO3: 38 }, 'Expected pCO₂ in metabolic alkalosis'],
  ['delta', { pH: 7.35, pCO2: 40, HCO3: 22, Na: 140, Cl: 97 }, 'Delta gap'],
])('on the %s card of %j, "%s" is cited as a convention', (stepKey, gas, label) => {
  const calculation = findStep(explainGas(gas), stepKey).calculations.find((item) => item.label === label);
  expect(calculation.citation.short).toMatch(/^Teaching convention/);
});

test('a kPa user gets the kPa form of Winters’ formula', () => {
  const [calculation] = findStep(explainKpaGas({ pH: 7.25, pCO2: 4, HCO3: 13 }), 'compensation').calculations;
  expect(calculation.converted).toBe('≈ 3.67 ± 0.27 kPa\nThe rule in kPa: 0.2 × HCO₃⁻ + 1.07 ± 0.27');
});

test('both ends of a range have the same number of decimals', () => {
  const { bar } = findStep(explainKpaGas({ pH: 7.25, pCO2: 4, HCO3: 13 }), 'compensation');
  expect(bar.rangeLabel).toBe('Expected 3.40–3.93 kPa (25.5–29.5 mmHg)');
});

test('a kPa value on the edge of its range is compared in mmHg', () => {
  const { text } = findStep(explainKpaGas({ pH: 7.31, pCO2: 3.1, HCO3: 11.5 }), 'compensation');
  expect(text).toContain('(23.3–27.3 mmHg), and it is 3.1 kPa = 23.3 mmHg');
});

test('the map’s band for metabolic acidosis ends on Winters’ range at HCO3 24', () => {
  const { map } = findStep(explainGas(HIGH_GAP_GAS), 'compensation');
  expect(map.bands[0].corners.slice(2).map(({ x }) => Math.round(x * 80))).toEqual([46, 42]);
});

test('a formula is spoken in words', () => {
  expect(convertFormulaToSpeech('pCO₂ = 1.5 × HCO₃⁻ + 8 ± 2', 'en')).toBe(
    'P C O 2 equals 1.5 times bicarbonate plus 8 plus or minus 2',
  );
});

describe('self-check', () => {
  test('a step that cannot be assessed is not asked', () => {
    const stages = createSelfCheck(createMeasurements({ Na: 140, Cl: 100, HCO3: 14 }), 'en');
    expect(stages.map((stage) => stage.stepKey)).toEqual(['anionGap', 'delta']);
  });

  test.each([
    [{ pH: 7.25, pCO2: 30, HCO3: 13 }, 'compensation', 'respiratory acidosis', 'same'],
    [{ pH: 7.25, pCO2: 30, HCO3: 13 }, 'compensation', 'asExpected', 'fair'],
    [{ pH: 7.25, pCO2: 30, HCO3: 13 }, 'compensation', 'respiratory alkalosis', 'different'],
    [{ pH: 7.28, pCO2: 40, HCO3: 18.5 }, 'compensation', 'asExpected', 'different'],
    [{ pH: 7.28, pCO2: 40, HCO3: 18.5 }, 'primary', 'mixed', 'fair'],
    [{ pH: 7.13, pCO2: 55, HCO3: 18 }, 'primary', 'metabolic acidosis', 'fair'],
    [{ pH: 7.36, pCO2: 47, HCO3: 26 }, 'primary', 'none', 'fair'],
    [{ HCO3: 24, Na: 140, Cl: 99 }, 'anionGap', 'normal', 'fair'],
    [{ pH: 7.52, pCO2: 48, HCO3: 38.5, Na: 140, Cl: 80 }, 'delta', 'highGapAlone', 'different'],
  ])('for %j, the %s answer "%s" is graded %s', (gas, questionKey, answer, expected) => {
    const questions = createSelfCheck(createMeasurements(gas), 'en').flatMap((stage) => stage.questions);
    const { options } = questions.find((question) => question.key === questionKey);
    expect(options.find((option) => option.value === answer).grade).toBe(expected);
  });
});

describe('series', () => {
  const { cases } = createStoredSeries([
    { pH: 7.2, pCO2: 75 },
    { pH: 7.3, pCO2: 60 },
    { pH: 7.5, pCO2: 30 },
  ]);

  test('points are in the user’s unit', () => {
    const { points } = describeSeries(cases, KPA_PREFERENCES).charts.find((chart) => chart.key === 'pCO2');
    expect(points.map((point) => point.text)).toEqual(['10', '8', '4']);
  });

  test('the timeline has an entry only where the headline changes', () => {
    expect(describeSeries(cases, PREFERENCES).timeline.map((entry) => entry.caseIndex)).toEqual([0, 2]);
  });
});

test('slides carry neither the label nor the sample time', () => {
  const gasCase = createStoredCase(1, HIGH_GAP_GAS, {
    label: 'Lecture gas',
    sampleTime: '2031-05-06T10:00:00.000Z',
  });
  expect(JSON.stringify(createSlides(explainCase(gasCase, PREFERENCES), 'en'))).not.toMatch(/Lecture|2031/);
});
