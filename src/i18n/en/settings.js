export default {
  languageAndUnits: 'Language and units',
  language: {
    label: 'Language',
    options: {
      nb: 'Norsk',
      en: 'English',
    },
  },
  gasUnit: {
    label: 'Gas unit',
    options: {
      kPa: 'kPa',
      mmHg: 'mmHg',
    },
  },
  chemUnit: {
    label: 'Chemistry unit',
    options: {
      'mmol/L': 'mmol/L',
      'mg/dL': 'mg/dL',
    },
  },
  unitsHint:
    'Choose the units that your analyser prints. With mg/dL, albumin is in g/dL and ions are in mEq/L.',
  display: 'Appearance and sources',
  appearance: {
    label: 'Appearance',
    options: {
      system: 'Follow the device',
      light: 'Light',
      dark: 'Dark',
    },
  },
  sourceDisplay: {
    label: 'Source display',
    options: {
      short: 'Short citations',
      full: 'Full citations',
    },
  },
  privacy: {
    title: 'Privacy',
    onDevice: 'Values, labels and images stay on this device, unless you share a QR code or slides yourself.',
    switch: 'Share app activity',
    collected:
      'Which screens you open, whether a scan worked, that you exported slides or showed a QR code, and how long these took. With them go a random install id, platform, OS version, device model and app version.',
    noCollector: 'This build has no address to send to, so Trinn sends nothing.',
    mlKit:
      'On Android, scanning uses Google’s ML Kit, which sends Google its own usage figures, but no images or text. The switch does not control that.',
  },
  sentEvents: {
    title: 'Last events sent',
    introduction: 'The latest batches since the app was started, newest first, exactly as sent.',
    empty: 'Nothing has been sent since the app was started.',
  },
  data: {
    title: 'Your data',
    text: 'Everything is stored on this device only. There is no account and no backup.',
    clear: 'Clear all data',
    confirmTitle: 'Clear all data?',
    confirmMessage:
      'This deletes every gas, series, setting, unsent report and cached file, and renews the install id. It cannot be undone.',
    confirm: 'Delete everything',
    failed: 'The data could not be cleared. Try again.',
  },
  about: 'About Trinn',
  version: 'Version {{version}}',
};
