export default {
  title: 'Kan ikke vurderes: {{steps}}',
  item: 'Mangler {{name}}: {{steps}} kan ikke beregnes.',
  action: 'Oppgi {{name}}',
  analyteName: { pH: 'pH', pCO2: 'pCO₂', HCO3: 'HCO₃⁻', Na: 'natrium', Cl: 'klorid', albumin: 'albumin' },
  stepName: {
    primary: 'primærforstyrrelse',
    compensation: 'kompensasjon',
    anionGap: 'aniongap',
    correctedAnionGap: 'justert aniongap',
    delta: 'delta-ratio',
  },
  blockedName: {
    primary: 'primærforstyrrelsen',
    compensation: 'kompensasjonen',
    anionGap: 'aniongapet',
    correctedAnionGap: 'justert aniongap',
    delta: 'delta-ratio',
  },
  risk: {
    pH: 'En avvikende pCO₂ eller HCO₃⁻ kan være enten forstyrrelsen eller kompensasjonen for den.',
    pCO2: 'En respiratorisk acidose eller alkalose kan ligge skjult.',
    HCO3: 'En tilleggsforstyrrelse kan ligge skjult. Ingen verdi beregnes fra pH og pCO₂ i stedet.',
    Na: 'En acidose med økt aniongap kan ligge skjult, også ved normal pH.',
    Cl: 'Opphopet syre kan ikke skilles fra tapt bikarbonat, og en metabolsk tilleggsforstyrrelse kan ligge skjult.',
    albumin: 'Hypoalbuminemi krymper gapet, så opphopet syre kan bli oversett eller undervurdert.',
  },
};
