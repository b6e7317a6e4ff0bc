export default {
  languageAndUnits: 'Språk og enheter',
  language: {
    label: 'Språk',
    options: {
      nb: 'Norsk',
      en: 'English',
    },
  },
  gasUnit: {
    label: 'Enhet for gasser',
    options: {
      kPa: 'kPa',
      mmHg: 'mmHg',
    },
  },
  chemUnit: {
    label: 'Enhet for kjemi',
    options: {
      'mmol/L': 'mmol/L',
      'mg/dL': 'mg/dL',
    },
  },
  unitsHint:
    'Velg enhetene som blodgassapparatet ditt bruker. Med mg/dL oppgis albumin i g/dL og ioner i mEq/L.',
  display: 'Utseende og kilder',
  appearance: {
    label: 'Utseende',
    options: {
      system: 'Følg enheten',
      light: 'Lyst',
      dark: 'Mørkt',
    },
  },
  sourceDisplay: {
    label: 'Visning av kilder',
    options: {
      short: 'Korte henvisninger',
      full: 'Fulle henvisninger',
    },
  },
  privacy: {
    title: 'Personvern',
    onDevice:
      'Verdier, merkelapper og bilder blir på denne enheten, med mindre du selv deler en QR-kode eller lysbilder.',
    switch: 'Del bruksdata',
    collected:
      'Hvilke sider du åpner, om en skanning lyktes, at du har laget lysbilder eller vist en QR-kode, og hvor lang tid det tok. Med følger en tilfeldig installasjons-ID, plattform, OS-versjon, enhetsmodell og appversjon.',
    noCollector: 'Denne utgaven har ingen adresse å sende til, så Trinn sender ingenting.',
    mlKit:
      'På Android bruker skanningen Googles ML Kit, som sender egne brukstall til Google, men ingen bilder eller tekst. Bryteren styrer ikke dette.',
  },
  sentEvents: {
    title: 'Sist sendte bruksdata',
    introduction: 'De siste sendingene siden appen ble startet, nyeste først, nøyaktig slik de ble sendt.',
    empty: 'Ingenting er sendt siden appen ble startet.',
  },
  data: {
    title: 'Dine data',
    text: 'Alt lagres bare på denne enheten. Det finnes ingen konto og ingen sikkerhetskopi.',
    clear: 'Slett alle data',
    confirmTitle: 'Slette alle data?',
    confirmMessage:
      'Dette sletter alle blodgasser, serier, innstillinger, usendte meldinger og mellomlagrede filer, og fornyer installasjons-ID-en. Det kan ikke angres.',
    confirm: 'Slett alt',
    failed: 'Dataene kunne ikke slettes. Prøv igjen.',
  },
  about: 'Om Trinn',
  version: 'Versjon {{version}}',
};
