export default {
  appName: 'Trinn',
  tagline: 'Blodgass, trinn for trinn',
  teachingOnly: 'Kun til undervisning. Ikke medisinsk utstyr.',
  back: 'Tilbake',
  cancel: 'Avbryt',
  close: 'Lukk',
  delete: 'Slett',
  retry: 'Prøv igjen',
  loading: 'Laster …',
  more: 'Mer',
  less: 'Mindre',
  destinations: {
    caseList: 'Kasus',
    qrScan: 'Skann en QR-kode',
    settings: 'Innstillinger',
  },
  renderError: {
    title: 'Denne siden kunne ikke vises',
    message: 'De lagrede blodgassene dine er uendret.',
    action: 'Tilbake til kasuslisten',
  },
};
