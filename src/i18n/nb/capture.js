export default {
  noValues: {
    title: 'Fant ingen verdier',
    scan: 'Legg utskriften flatt i godt lys, og la den fylle bildet.',
    paste:
      'Ingen blodgassvar ble gjenkjent i teksten. Kopier svarene sammen med analysenavnene, eller rediger teksten nedenfor.',
  },
  camera: {
    preview: 'Kamerabilde',
    denied: 'Ingen tilgang til kameraet',
    failed: 'Kameraet kunne ikke startes',
    openSettings: 'Åpne Innstillinger',
    browserInstructions:
      'I en nettleser gir du kameratilgang i nettstedsinnstillingene ved adressefeltet. Åpne deretter denne siden på nytt.',
  },
  scan: {
    title: 'Skann en utskrift',
    hint: 'Hold utskriften flatt og fyll bildet. Bildet forlater aldri enheten.',
    cameraReason:
      'Trinn trenger kameraet for å lese utskriften. Bildet leses på enheten og slettes deretter. Du kan fortsatt velge et skjermbilde eller taste inn verdiene.',
    capture: 'Ta bilde',
    chooseScreenshot: 'Velg skjermbilde',
    reading: 'Leser bildet …',
    onDevice: 'Teksten leses på enheten, og bildet lagres ikke.',
    failed: {
      title: 'Bildet kunne ikke leses',
      text: 'Prøv igjen, eller bruk et annet bilde.',
    },
    unavailable: {
      title: 'Skanning er ikke tilgjengelig her',
      text: 'Denne utgaven av appen, for eksempel Expo Go, har ingen tekstgjenkjenning. Lim inn eller tast inn verdiene i stedet.',
    },
  },
  paste: {
    field: 'Prøvesvar som tekst',
    read: 'Les verdiene',
    empty: 'Det var ingen tekst å lese. Lim inn prøvesvaret i feltet nedenfor.',
    tooLong: 'Teksten er lengre enn {{maxLength, number}} tegn. Kopier bare blodgassen.',
    hint: 'En utskrift, en tabell fra journalen eller en linje fra et notat. Teksten lagres ikke.',
  },
  choice: {
    title: 'Hvilken blodgass?',
    text: 'Teksten inneholder {{gasCount}} blodgasser. Velg den du vil se på.',
    gas: 'Blodgass {{number}}',
  },
};
