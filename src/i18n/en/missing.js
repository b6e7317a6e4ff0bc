export default {
  title: 'Cannot be assessed: {{steps}}',
  item: 'No {{name}}: {{steps}} cannot be calculated.',
  action: 'Enter {{name}}',
  analyteName: { pH: 'pH', pCO2: 'pCO₂', HCO3: 'HCO₃⁻', Na: 'sodium', Cl: 'chloride', albumin: 'albumin' },
  stepName: {
    primary: 'primary disturbance',
    compensation: 'compensation',
    anionGap: 'anion gap',
    correctedAnionGap: 'corrected anion gap',
    delta: 'delta ratio',
  },
  blockedName: {
    primary: 'the primary disturbance',
    compensation: 'the compensation',
    anionGap: 'the anion gap',
    correctedAnionGap: 'the corrected anion gap',
    delta: 'the delta ratio',
  },
  risk: {
    pH: 'An abnormal pCO₂ or HCO₃⁻ could be either the disturbance or the response to one.',
    pCO2: 'A respiratory acidosis or alkalosis could be hiding.',
    HCO3: 'A second process could be hiding. No value is calculated from pH and pCO₂ in its place.',
    Na: 'A high-gap acidosis could be hiding, even at a normal pH.',
    Cl: 'Added acid cannot be told from lost bicarbonate, and a second metabolic process could be hiding.',
    albumin: 'Low albumin shrinks the gap, so added acid could be missed or underestimated.',
  },
};
