export default {
  process: {
    'metabolic acidosis': 'metabolic acidosis',
    'metabolic alkalosis': 'metabolic alkalosis',
    'respiratory acidosis': 'respiratory acidosis',
    'respiratory alkalosis': 'respiratory alkalosis',
  },
  acidosisKind: {
    unclassified: 'metabolic acidosis',
    highGap: 'high anion gap metabolic acidosis',
    normalGap: 'normal anion gap metabolic acidosis',
    bothKinds: 'high anion gap metabolic acidosis with a normal-gap part',
  },
  combinedAcidosis: {
    unclassified: 'Combined metabolic and respiratory acidosis',
    highGap: 'Combined metabolic and respiratory acidosis with a high anion gap',
    normalGap: 'Combined metabolic and respiratory acidosis with a normal anion gap',
    bothKinds: 'Combined metabolic and respiratory acidosis with a high anion gap and a normal-gap part',
  },
  combinedAlkalosis: 'Combined metabolic and respiratory alkalosis',
  list: '{{items}} and {{lastItem}}',
  possible: 'Possible {{finding}}',
  possibleLine: 'Possible: {{findings}}',
  possibleMixed: 'Possible mixed disorder',
  withPossibleMixed: '{{finding}}, possible mixed disorder',
  none: 'No acid-base disturbance found in these values',
  indeterminate: {
    low: 'Acidaemia; the primary disturbance is indeterminate',
    high: 'Alkalaemia; the primary disturbance is indeterminate',
    normal: 'pH in range; the primary disturbance is indeterminate',
    absent: 'The primary disturbance is indeterminate',
  },
  notes: {
    raisedLactate: 'Lactate is raised ({{lactate}}).',
    lowGap: 'The anion gap is low.',
    incomplete: 'Some steps lack values, so further processes are not excluded.',
  },
};
