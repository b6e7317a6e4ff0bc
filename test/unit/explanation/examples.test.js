import { createExampleMeasurements, EXAMPLE_GASES } from '../../../src/analysis';
import { explainCase } from '../../../src/explanation';

const EXPECTED_HEADLINES = {
  acuteRespiratoryAcidosis: 'Respiratory acidosis',
  highGapAcidosis: 'High anion gap metabolic acidosis',
  metabolicAlkalosis: 'Metabolic alkalosis',
  respiratoryAlkalosis: 'Respiratory alkalosis',
  normalGapAcidosis: 'Normal anion gap metabolic acidosis',
  noDisturbance: 'No acid-base disturbance found in these values',
  chronicRespiratoryAcidosis: 'Respiratory acidosis',
  gapHiddenByAlbumin: 'High anion gap metabolic acidosis',
  combinedAcidosis: 'Combined metabolic and respiratory acidosis with a high anion gap',
  acidosisWithHyperventilation: 'High anion gap metabolic acidosis and respiratory alkalosis',
  gapHiddenAtNormalPh: 'High anion gap metabolic acidosis and metabolic alkalosis',
  tripleDisorder: 'Respiratory alkalosis, high anion gap metabolic acidosis and metabolic alkalosis',
};

describe.each(EXAMPLE_GASES)('$id', (example) => {
  test('satisfies Henderson–Hasselbalch within 0.01 pH units', () => {
    const { pH, pCO2, HCO3 } = example.values;
    expect(Math.abs(6.1 + Math.log10(HCO3 / (0.0307 * pCO2)) - pH)).toBeLessThan(0.01);
  });

  test.each([
    { language: 'en', gasUnit: 'mmHg', chemUnit: 'mmol/L' },
    { language: 'en', gasUnit: 'kPa', chemUnit: 'mg/dL' },
  ])('has its intended headline in $gasUnit and $chemUnit', (preferences) => {
    const result = explainCase({ values: createExampleMeasurements(example, preferences) }, preferences);
    expect(result).toMatchObject({ headline: EXPECTED_HEADLINES[example.id], possibleLine: null });
  });
});
