export default {
  title: 'Review the values',
  typeTitle: 'Type a gas',
  introduction: 'Leave out what you don’t have. Nothing is assumed.',
  scanIntroduction: 'Check each scanned value against the original, then confirm or correct it.',
  groups: {
    acidBase: 'Acid-base',
    anionGap: 'For the anion gap',
    other: 'Other values',
    details: 'About this gas',
  },
  origin: {
    type: 'typed',
    paste: 'pasted',
    scan: 'scanned',
    qr: 'from QR',
  },
  sample: {
    arterial: 'Arterial sample',
    venous: 'Venous sample',
    capillary: 'Capillary sample',
  },
  analyse: 'Analyse',
  next: 'Next',
  done: 'Done',
  confirm: 'Confirm',
  toggleSign: 'Change the sign of BE',
  changeUnit: '{{unit}}. Change the unit of {{symbol}} to {{otherUnit}}',
  readFrom: 'Read from “{{label}}”.',
  unitFromSettings: 'No unit was stated; {{unit}} comes from Settings.',
  inYourUnit: 'Equals {{value}}.',
  useCalculated: 'Enter the calculated {{value}}',
  skipped: {
    standardBicarbonateOnly:
      'The text has only standard bicarbonate, which leaves out the effect of pCO₂. The method needs actual bicarbonate, so this is left empty.',
    bound: 'Left empty: the text gives only “less than” or “more than”, not a value.',
    outsideLimits: 'Left empty: the number that was read is outside the allowed range. Check the original.',
    ambiguous: 'Left empty: the text can be read in more than one way here. Check the original.',
  },
  problem: {
    notANumber: 'This is not a plain number. Use digits and at most one decimal point or comma.',
    outOfRange: 'Allowed range: {{min}} to {{max}}.',
    unconfirmed: 'Confirm or correct this scanned value first.',
    noValues: 'Enter at least one value.',
  },
  fio2Hint: 'Enter {{fractions}} or {{percentages}} %, or leave it empty.',
  sampleTime: {
    label: 'Sample time',
    set: 'Set date and time',
    clear: 'Remove the sample time',
  },
  leave: {
    title: 'Discard unsaved values?',
    message: 'What you have entered here is not saved.',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  full: {
    title: 'No room for another gas',
    message:
      'Trinn stores at most {{maxCount, number}} gases, so this one was not saved. Delete one from the case list to make room.',
  },
};
