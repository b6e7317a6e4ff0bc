import { readGases } from './readGases';

const NON_RESULTS = {
  'reference range': [
    'pH [ 7.350 - 7.450 ]',
    'pH [ 7.350 7.450 ]',
    'pH 7.350 7.450',
    'pH 7.350 -',
    'pCO2 mmHg 35.0 -45.0',
    'pCO2 mmHg - 45.0 ]',
    'pCO2 35 mmHg - 45 mmHg',
    'HCO3 22 to 26',
    'BE (-2) – (+3)',
    'BE 0 ± 3',
    'Reference Ranges\nGases+\npO2 83.0',
    'pCO2 (N = 40 mm Hg)',
    'Sodium\nNormal range: 135 - 146 mmol/L\n135 146',
    'Normal values: pH 7.40, pCO2 40, HCO3 24',
    'Normal ABG: pH 7.40, pCO2 40',
    'Referanseområder\npH 7,40\npCO2 5,3',
  ],
  'dose or target': [
    'sodium bicarbonate 50',
    'potassium chloride 80 mmol/L',
    "Ringer's lactate 30",
    'albumin 25 g',
    'vitamin K 10',
    'keep K 4.0',
    'Mål: pH 7,30 og pCO2 6,0',
    'Ma\u030al: pH 7,30',
    'Targets\npH 7.30\npO2 8.0',
    'Target ABG 7.35/45/80/24',
    'expected pCO2 27.5',
    'Predicted pCO2 26 ± 2',
    'We expect a pCO2 of 26',
    'pCO2 26 expected',
    'Stop once bicarb 18 and glucose 200',
    'Skift væske når blodsukker 14',
    'Hold insulin for K 3.3',
    'K 3.3 or less',
    'bicarb 50 IV',
    'albumin 25 given',
    '5% glucose 125/h',
    'Ringer’s lactate 30',
    'Aim SpO2 88-92,\npH 7.30',
  ],
  'earlier result': [
    'Na was 128 last week',
    'Two days ago her K was 3.0',
    'Kalium 3,0 i går',
    'Peak lactate 9.1',
    'pCO2 55 at baseline',
    'Baseline pCO2 55, HCO3 31',
  ],
  trend: [
    'lactate 5.2 down to 1.9',
    'lactate 5.2 mmol/L, which improved to 1.9',
    'lactate 5.2 (now 1.9)',
    'laktat 5,2, falt til 1,9',
    'K 6.8 on arrival, repeat was 4.2',
    'lactate 4.1 > 2.2',
    'lactate 4.1 >> 2.2',
  ],
  'other specimen': [
    'Urine pH 7.0, sodium 110',
    'pH 7.10 (pleural)',
    'Glucose, CSF 3.1',
    '21:15 URINE Protein-30\nGlucose-300 pH-7.0',
    'Urine studies on admission showed:\npH 7.0\nNa 110',
    'Urinalysis showed protein and\npH 7.0',
    'Urinalysis\nBlood negative\npH 7.0',
  ],
  'other quantity': [
    'PAO2 101 mmHg',
    'pAO2 101 mmHg',
    'end-tidal CO2 35 mmHg',
    'corrected sodium 138',
    'Na 138 corrected',
    'Na 138 (corrected for glucose)',
    'HCO3 18 standard',
    'a rise in lactate of 3',
    'P(A-a)O2 28 mmHg',
    'P(v-a)CO2 8 mmHg',
    'Calcium-ion (pH 7,4) 1,20',
    'Ca2+ 1.12 at pH 7.40',
    'Ca++ 1.20 (pH 7.4)',
    'CO2 30 mmHg (end-tidal)',
    'Anion gap incl. K 14',
    'AG = Na - (Cl + HCO3) = 26',
    'CK 12',
    'It may be 2',
    'Bed K4',
    'Glucose 1.2 g/L',
    'WBC 7.5/12/36/250',
    'pH 7.21/7.33/7.38',
    'K 6.8/5.9/5.1/4.5',
  ],
  'label apart from its number': [
    'pH\npCO2\npO2\n7.25\n30\n90',
    'pCO2\npO2\n30',
    'PaO2 and PaCO2 were 60 mmHg on air and 50 mmHg respectively',
    'Low sodium and chloride\nBP 120/80',
    'Urea and glucose were 8 and 12 mmol/L, respectively',
    'pO2, SaO2 and lactate were 8.1, 90% and 4',
    'pCO2 mmHg [ 35 - 45 ]\n78.3 mmHg',
  ],
  'unclear number': ['glucose 1,200 mg/dL', 'glucose 3+', 'base deficit -9', 'BE (-) 3.2', 'Base XS-4'],
};

describe.each(Object.entries(NON_RESULTS))('%s', (category, texts) => {
  test.each(texts)('reads no value from %p', (text) => {
    expect(readGases(text)).toEqual([]);
  });
});

test('reads arterial PaO2 beside alveolar PAO2', () => {
  expect(readGases('PAO2 101 mmHg\nPaO2 64 mmHg')).toEqual([{ pO2: '64 mmHg' }]);
});

test('does not read CO2 as bicarbonate in a gas without pCO2', () => {
  expect(readGases('pH 7.25, CO2 58')).toEqual([{ pH: 7.25 }]);
});

test('does not take the unit of a converted value in brackets', () => {
  expect(readGases('pCO2 22 (2.9 kPa)')).toEqual([{ pCO2: 22 }]);
});

test('leaves base excess blank where a hyphen also separates labels from values', () => {
  expect(readGases('pH - 7.50, BE - 6')).toEqual([{ pH: 7.5 }]);
});

test('resumes reading after a target in brackets', () => {
  expect(readGases('pH 7.25 (aim pH 7.35), pCO2 60')).toEqual([{ pH: 7.25, pCO2: 60 }]);
});
