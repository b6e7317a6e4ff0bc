export default {
  title: 'Other values',
  pO2: {
    low: 'The pO₂ is below the arterial range. Oxygenation is a separate question from acid-base balance.',
    high: 'The pO₂ is above the range, as with added oxygen or hyperventilation.',
  },
  BE: {
    low: 'BE is below the range, as in metabolic acidosis or a lasting respiratory alkalosis. The steps do not use BE.',
    high: 'BE is above the range, as in metabolic alkalosis or a lasting respiratory acidosis. The steps do not use BE.',
  },
  K: {
    low: 'Potassium is below the range. Losses through the gut or kidneys lower it, and alkalaemia moves it into cells.',
    high: 'Potassium is above the range. Reduced excretion, a shift out of cells and haemolysis in the sample all raise it.',
  },
  lactate: {
    high: 'Lactate is raised, but not enough to count as a metabolic acidosis by itself.',
    acidotic:
      'Lactate is raised enough to make a metabolic acidosis at least possible, whatever the anion gap shows.',
  },
  glucose: {
    low: 'Glucose is below the range.',
    high: 'Glucose is above the range. Meals, stress and diabetes all raise it.',
  },
  ratio: {
    label: 'P/F ratio',
    formula: 'pO₂ / FiO₂',
    text: 'The P/F ratio relates pO₂ to the oxygen given: the lower it is, the poorer the uptake. The published bands begin at {{limits.oxygenRatio.threshold}} mmHg and go down, but the ratio alone names no condition.',
    noFio2: 'FiO₂ was not entered, so the P/F ratio is not calculated. Room air is not assumed.',
    noPo2: 'pO₂ was not entered, so the P/F ratio is not calculated.',
  },
};
