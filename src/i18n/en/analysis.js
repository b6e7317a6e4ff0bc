export default {
  mainFinding: 'Main finding',
  scope:
    'The limits apply to arterial samples from adults at sea level who are not pregnant. Each sum is rounded, and the next one starts from the rounded number.',
  stepTitle: 'Step {{number}}: {{title}}',
  cannotBeAssessed: 'Cannot be assessed',
  notApplicable: 'Not applicable',
  notEntered: 'not entered',
  level: { low: 'Low', normal: 'In range', high: 'High' },
  sections: { inputs: 'Values', calculations: 'Working', limits: 'Limits' },
  goToStep: 'Go to step {{number}}',
  actions: {
    edit: 'Edit values',
    addToSeries: 'Add to series',
    openSeries: 'Open series',
    slides: 'Export slides',
    qr: 'Show QR',
  },
  deleted: 'This gas has been deleted.',
  bar: {
    reference: 'Reference {{range}}',
    expected: 'Expected {{range}}',
    highGapAlone: 'High-gap acidosis alone: {{range}}',
    description: {
      low: '{{valueLabel}} is below the range. {{rangeLabel}}.',
      normal: '{{valueLabel}} is inside the range. {{rangeLabel}}.',
      high: '{{valueLabel}} is above the range. {{rangeLabel}}.',
    },
  },
  consistency: {
    title: 'pH, pCO₂ and HCO₃⁻ do not agree',
    text: 'The entered HCO₃⁻ ({{HCO3}}) is {{difference}} {{ionUnit}} away from the value that pH and pCO₂ give. The analyser uses the same equation, so look for a typing, scanning or unit error, or for standard bicarbonate entered in place of actual.',
    otherUnit: 'The values would agree if pCO₂ were in {{unit}}.',
    calculation: {
      label: 'Henderson–Hasselbalch, with pCO₂ in mmHg',
      formula:
        'HCO₃⁻ = {{limits.hendersonHasselbalch.solubility}} × pCO₂ × 10^(pH − {{limits.hendersonHasselbalch.pK}})',
    },
  },
  sampleWarning: {
    venous:
      'This is a venous sample, and the limits used here are arterial. Venous pH runs slightly lower, pCO₂ differs by an unpredictable amount, and pO₂ cannot be compared.',
    capillary: 'This is a capillary sample, and the limits used here are arterial.',
  },
};
