export default {
  mainFinding: 'Hovedfunn',
  scope:
    'Grensene gjelder arterielle prøver fra voksne som ikke er gravide, ved havnivå. Hver utregning avrundes, og den neste bruker det avrundede tallet.',
  stepTitle: 'Trinn {{number}}: {{title}}',
  cannotBeAssessed: 'Kan ikke vurderes',
  notApplicable: 'Ikke aktuelt',
  notEntered: 'ikke oppgitt',
  level: { low: 'Lav', normal: 'Innenfor', high: 'Høy' },
  sections: { inputs: 'Verdier', calculations: 'Utregning', limits: 'Grenser' },
  goToStep: 'Gå til trinn {{number}}',
  actions: {
    edit: 'Endre verdier',
    addToSeries: 'Legg i serie',
    openSeries: 'Åpne serie',
    slides: 'Lag lysbilder',
    qr: 'Vis QR',
  },
  deleted: 'Denne blodgassen er slettet.',
  bar: {
    reference: 'Referanse {{range}}',
    expected: 'Forventet {{range}}',
    highGapAlone: 'Bare acidose med økt gap: {{range}}',
    description: {
      low: '{{valueLabel}} ligger under området. {{rangeLabel}}.',
      normal: '{{valueLabel}} ligger innenfor området. {{rangeLabel}}.',
      high: '{{valueLabel}} ligger over området. {{rangeLabel}}.',
    },
  },
  consistency: {
    title: 'pH, pCO₂ og HCO₃⁻ stemmer ikke overens',
    text: 'Oppgitt HCO₃⁻ ({{HCO3}}) ligger {{difference}} {{ionUnit}} fra verdien som pH og pCO₂ gir. Blodgassapparatet bruker samme ligning, så se etter taste-, skanne- eller enhetsfeil, eller om standard bikarbonat er oppgitt i stedet for aktuell.',
    otherUnit: 'Verdiene ville stemt hvis pCO₂ var i {{unit}}.',
    calculation: {
      label: 'Henderson–Hasselbalch, med pCO₂ i mmHg',
      formula:
        'HCO₃⁻ = {{limits.hendersonHasselbalch.solubility}} × pCO₂ × 10^(pH − {{limits.hendersonHasselbalch.pK}})',
    },
  },
  sampleWarning: {
    venous:
      'Dette er en venøs prøve, og grensene som brukes her, er arterielle. Venøs pH ligger litt lavere, pCO₂ avviker uforutsigbart, og pO₂ kan ikke sammenlignes.',
    capillary: 'Dette er en kapillær prøve, og grensene som brukes her, er arterielle.',
  },
};
