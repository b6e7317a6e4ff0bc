export default {
  displayTitle: 'QR-kode',
  description: 'QR-kode med verdiene i denne blodgassen',
  instructions: 'Trykk på QR-ikonet i kasuslisten i Trinn for å åpne blodgassen.',
  valuesOnly: 'Koden inneholder bare verdiene, med enheter: ingen merkelapp, tid, prøvetype eller FiO₂.',
  notArterial: 'Prøven er ikke arteriell, og det står ikke i koden. Si fra til dem som skanner den.',
  scanHint: 'Rett kameraet mot en QR-kode fra Trinn.',
  cameraReason:
    'Trinn trenger kameraet for å lese QR-koden. Ingen bilder lagres. Du kan også taste inn verdiene.',
  invalid: {
    title: 'Ikke en gyldig blodgasskode',
    text: 'Skanningen fortsetter. Prøv en kode fra Trinn.',
  },
};
