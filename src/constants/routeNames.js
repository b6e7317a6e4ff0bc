export const ROUTE_NAMES = {
  firstLaunch: 'FirstLaunch',
  caseList: 'CaseList',
  examples: 'Examples',
  review: 'Review',
  selfCheck: 'SelfCheck',
  analysis: 'Analysis',
  paste: 'Paste',
  scan: 'Scan',
  gasChoice: 'GasChoice',
  formatReport: 'FormatReport',
  series: 'Series',
  addToSeries: 'AddToSeries',
  addGas: 'AddGas',
  qrDisplay: 'QrDisplay',
  qrScan: 'QrScan',
  slides: 'Slides',
  settings: 'Settings',
  limits: 'Limits',
  sentEvents: 'SentEvents',
};

/** Shown in the navigation rail, or in the case list's header on a phone. `key` is a key of ROUTE_NAMES. */
export const SECONDARY_DESTINATIONS = [
  { key: 'qrScan', icon: 'qr-code-outline' },
  { key: 'settings', icon: 'settings-outline' },
];
