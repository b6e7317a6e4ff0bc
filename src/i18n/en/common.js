export default {
  appName: 'Trinn',
  tagline: 'Blood gases, step by step',
  teachingOnly: 'For teaching only. Not a medical device.',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Try again',
  loading: 'Loading…',
  more: 'More',
  less: 'Less',
  destinations: {
    caseList: 'Cases',
    qrScan: 'Scan a QR code',
    settings: 'Settings',
  },
  renderError: {
    title: 'This screen could not be shown',
    message: 'Your saved gases are unchanged.',
    action: 'Back to the case list',
  },
};
