export default {
  title: 'Compensation',
  question: 'Has the other system responded as much as expected?',
  skipped:
    'This step needs {{absent}}. It compares the measured response with the expected one, which is how a second process shows itself.',
  notApplicable:
    'Compensation is the response to a disturbance. Step 1 named none, so there is no expected value to compare with.',
  verdict: {
    asExpected: 'Compensation as expected',
    firm: 'Second process: {{secondProcess}}',
    alreadyFound: 'Second process: {{secondProcess}}',
    withinMargin: 'Possible second process: {{secondProcess}}',
    leadPossible: 'Possible second process: {{secondProcess}}',
    noteOnly: 'Outside the expected range, but no added finding',
    mixedFits: 'Fits a compensated {{process}}',
    mixedIncomplete: 'Closest to a {{process}}',
    mixedBorderline: 'Too near normal to choose',
  },
  boundVerdict: {
    low: 'Beyond compensation: metabolic acidosis',
    high: 'Beyond usual compensation: possible metabolic alkalosis',
  },
  timeCourseVerdict: {
    acute: 'Fits an acute {{process}}',
    chronic: 'Fits a chronic {{process}}',
    between: 'Between acute and chronic',
    either: 'Fits both acute and chronic',
  },
  timeCourseName: { acute: 'acute', chronic: 'chronic' },
  leadReason: {
    acidSide:
      'Both processes are tested, and with both values low and the pH under {{limits.mixedLead.pHAcidSide}} the metabolic acidosis is taken as the lead.',
    closerFit:
      'Both processes are tested, and the rule for {{process}} fits better, so that is taken as the lead.',
    phSide:
      'Both processes are tested and fit equally well, so the side of {{limits.mixedLead.pHMidpoint}} on which the pH lies makes the {{process}} the lead.',
    tie: 'Both processes are tested and fit equally well, so by convention the metabolic one is the lead.',
  },
  mechanism: {
    'metabolic acidosis':
      'A metabolic acidosis stimulates breathing, which lowers pCO₂ by a predictable amount.',
    'metabolic alkalosis': 'A metabolic alkalosis damps breathing, which lets pCO₂ rise.',
    'respiratory acidosis':
      'When pCO₂ rises, buffers raise HCO₃⁻ a little at once, and the kidneys raise it further over several days.',
    'respiratory alkalosis':
      'When pCO₂ falls, buffers lower HCO₃⁻ a little at once, and the kidneys lower it further over several days.',
  },
  comparison: {
    'metabolic acidosis': {
      normal: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, and it is {{workingPco2}}.',
      high: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, but it is {{workingPco2}}: less CO₂ is being breathed off than the acidosis calls for.',
      low: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, but it is {{workingPco2}}: more CO₂ is being breathed off than the acidosis calls for.',
    },
    'metabolic alkalosis': {
      normal: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, and it is {{workingPco2}}.',
      high: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, but it is {{workingPco2}}: more CO₂ is retained than the alkalosis calls for.',
      low: 'At this HCO₃⁻ the pCO₂ should be {{expectedRange}}, but it is {{workingPco2}}: less CO₂ is retained than the alkalosis calls for.',
    },
    'respiratory acidosis': {
      high: 'Here HCO₃⁻ should be {{expectedRange}}, but it is {{HCO3}}, higher than even the chronic rule gives.',
      low: 'Here HCO₃⁻ should be {{expectedRange}}, but it is {{HCO3}}, lower than even the acute rule gives.',
    },
    'respiratory alkalosis': {
      high: 'Here HCO₃⁻ should be {{expectedRange}}, but it is {{HCO3}}, higher than even the acute rule gives.',
      low: 'Here HCO₃⁻ should be {{expectedRange}}, but it is {{HCO3}}, lower than even the chronic rule gives.',
    },
  },
  movedTarget: {
    high: 'The expected range applies here, not the reference range, so even a low or normal {{symbol}} can be too high.',
    low: 'The expected range applies here, not the reference range, so even a high or normal {{symbol}} can be too low.',
  },
  timeCourse: {
    acute: 'An HCO₃⁻ of {{HCO3}} fits the acute value, as if the kidneys have not yet had time to respond.',
    chronic: 'An HCO₃⁻ of {{HCO3}} fits the chronic value, as if the kidneys have had days to respond.',
    between:
      'An HCO₃⁻ of {{HCO3}} lies between the acute and chronic values, as when the kidneys are part-way or an acute change comes on top of a chronic one.',
    either: 'At this pCO₂ the acute and chronic values lie so close that an HCO₃⁻ of {{HCO3}} fits both.',
  },
  conclusion: {
    firmUnlessRetention:
      'By this rule that counts as a metabolic alkalosis as well, but the rule may be too strict for long-standing retention.',
    asExpected: 'The lungs are doing what is expected, so this step finds no second process.',
    fitsRespiratory: 'One process could give this pCO₂ and HCO₃⁻, so this step finds no second one.',
    firm: 'That is too far off to be variation in the response, so a {{secondProcess}} is present as well.',
    alreadyFound: 'This agrees with the {{secondProcess}} that step 1 found.',
    withinMargin:
      'The difference is within the margin of {{margin}}, so an added {{secondProcess}} is possible but not certain.',
    leadPossible:
      'The {{process}} is itself only possible, so an added {{secondProcess}} is no more than possible either.',
    beyondBound:
      'The rule is a straight line, however, while real compensation has limits, and this HCO₃⁻ is past them.',
    noteOnly: 'With the pH in range and only one value abnormal, the rule says too little to add a finding.',
    mixedFits:
      'One process can account for the numbers, but with the pH in range an added {{otherProcess}} remains possible.',
    mixedIncomplete:
      'The response is smaller than the rule gives, but with the pH in range no third process is added, and a {{otherProcess}} remains possible.',
    mixedBorderline: 'Both values are so near their reference ranges that each process is only possible.',
  },
  notes: {
    timeCourse: 'One gas cannot tell acute from chronic: that takes the history or an earlier gas.',
    secondProcess: {
      high: '{{symbol}} is {{distance}} above the expected range, in the direction of a second process: {{secondProcess}}.',
      low: '{{symbol}} is {{distance}} below the expected range, in the direction of a second process: {{secondProcess}}.',
    },
    retention:
      'Long-standing CO₂ retention alone can raise HCO₃⁻ this far: up to {{limits.longStandingRetention.chronic}} {{ionUnit}} per {{limits.longStandingRetention.perMmHg}} mmHg.',
    bound: {
      low: 'Compensation alone does not take HCO₃⁻ under {{limits.compensationBounds.minWithUnit}}, so {{HCO3}} means a metabolic acidosis whatever the other values are.',
      high: 'Compensation alone seldom takes HCO₃⁻ over {{limits.compensationBounds.maxWithUnit}}, so {{HCO3}} makes a metabolic alkalosis at least possible.',
    },
  },
  calculation: {
    relativeDistance: {
      label: 'Relative distance with {{process}} as the lead',
      formula: 'Distance / margin',
    },
    metabolicAcidosis: {
      label: 'Expected pCO₂ in metabolic acidosis (Winters’ formula)',
      formula:
        'pCO₂ = {{limits.metabolicAcidosis.slope}} × HCO₃⁻ + {{limits.metabolicAcidosis.intercept}} ± {{limits.metabolicAcidosis.tolerance}}',
    },
    metabolicAlkalosis: {
      label: 'Expected pCO₂ in metabolic alkalosis',
      formula:
        'pCO₂ = {{limits.metabolicAlkalosis.slope}} × HCO₃⁻ + {{limits.metabolicAlkalosis.intercept}} ± {{limits.metabolicAlkalosis.tolerance}}',
    },
    respiratoryAcidosis: {
      label: 'Expected HCO₃⁻ in {{timeCourse}} respiratory acidosis',
      formula:
        'HCO₃⁻ = {{limits.baseline.HCO3}} + {{slope}} × (pCO₂ − {{limits.baseline.pCO2}}) / {{limits.respiratoryAcidosis.perMmHg}}',
    },
    respiratoryAlkalosis: {
      label: 'Expected HCO₃⁻ in {{timeCourse}} respiratory alkalosis',
      formula:
        'HCO₃⁻ = {{limits.baseline.HCO3}} − {{slope}} × ({{limits.baseline.pCO2}} − pCO₂) / {{limits.respiratoryAlkalosis.perMmHg}}',
    },
    distance: {
      high: { label: 'Distance above the expected {{symbol}}', formula: '{{symbol}} − upper limit' },
      low: { label: 'Distance below the expected {{symbol}}', formula: 'Lower limit − {{symbol}}' },
    },
  },
  kpaForm: {
    metabolic:
      '≈ {{centre}} ± {{tolerance}} kPa\nThe rule in kPa: {{slope}} × HCO₃⁻ + {{intercept}} ± {{tolerance}}',
    respiratoryAcidosis: 'The rule in kPa: {{limits.baseline.HCO3}} + {{slope}} × (pCO₂ − {{baseline}})',
    respiratoryAlkalosis: 'The rule in kPa: {{limits.baseline.HCO3}} − {{slope}} × ({{baseline}} − pCO₂)',
  },
  map: {
    inside:
      'Each band shows where one process with its expected compensation falls. This gas (pCO₂ {{pCO2}}, HCO₃⁻ {{HCO3}}) lies inside the band for {{process}}.',
    outside:
      'Each band shows where one process with its expected compensation falls. This gas (pCO₂ {{pCO2}}, HCO₃⁻ {{HCO3}}) lies outside the band for {{process}}.',
    thisGas: 'This gas',
    referenceArea: 'Reference ranges',
  },
  cautions: {
    steadyState:
      'The rules assume a steady state and spontaneous breathing. Early in a disturbance the response may be incomplete, and on a ventilator the settings decide the pCO₂.',
    partlyCompensated:
      'Many learn to call a gas “partly compensated” when the other value has moved but the pH is still abnormal, and “fully compensated” when the pH is back in range. The rules ask something else: whether the response has the expected size. A “fully compensated” gas is a reason to look for a second process, although the pH can be normal in chronic respiratory acidosis.',
    alkalosisVaries:
      'The response to a metabolic alkalosis is hard to predict, and some published ranges are wider than the one used here.',
  },
};
