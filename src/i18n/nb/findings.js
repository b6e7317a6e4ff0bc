export default {
  process: {
    'metabolic acidosis': 'metabolsk acidose',
    'metabolic alkalosis': 'metabolsk alkalose',
    'respiratory acidosis': 'respiratorisk acidose',
    'respiratory alkalosis': 'respiratorisk alkalose',
  },
  acidosisKind: {
    unclassified: 'metabolsk acidose',
    highGap: 'metabolsk acidose med økt aniongap',
    normalGap: 'metabolsk acidose med normalt aniongap',
    bothKinds: 'metabolsk acidose med økt aniongap og en komponent med normalt gap',
  },
  combinedAcidosis: {
    unclassified: 'Kombinert metabolsk og respiratorisk acidose',
    highGap: 'Kombinert metabolsk og respiratorisk acidose med økt aniongap',
    normalGap: 'Kombinert metabolsk og respiratorisk acidose med normalt aniongap',
    bothKinds:
      'Kombinert metabolsk og respiratorisk acidose med økt aniongap og en komponent med normalt gap',
  },
  combinedAlkalosis: 'Kombinert metabolsk og respiratorisk alkalose',
  list: '{{items}} og {{lastItem}}',
  possible: 'Mulig {{finding}}',
  possibleLine: 'Mulig: {{findings}}',
  possibleMixed: 'Mulig blandet forstyrrelse',
  withPossibleMixed: '{{finding}}, mulig blandet forstyrrelse',
  none: 'Ingen syre-base-forstyrrelse funnet i disse verdiene',
  indeterminate: {
    low: 'Acidemi; primærforstyrrelsen kan ikke fastslås',
    high: 'Alkalemi; primærforstyrrelsen kan ikke fastslås',
    normal: 'Normal pH; primærforstyrrelsen kan ikke fastslås',
    absent: 'Primærforstyrrelsen kan ikke fastslås',
  },
  notes: {
    raisedLactate: 'Laktat er forhøyet ({{lactate}}).',
    lowGap: 'Aniongapet er lavt.',
    incomplete: 'Noen trinn mangler verdier, så flere prosesser er ikke utelukket.',
  },
};
