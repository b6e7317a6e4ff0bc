export default {
  title: 'Delta assessment',
  question: 'Has HCO₃⁻ fallen as much as the gap has risen?',
  skipped:
    'This step needs {{absent}}. It compares the rise in the anion gap with the fall in HCO₃⁻, which is how a second metabolic process shows itself.',
  gapName: { measured: 'AG', corrected: 'corrected AG' },
  ratio: {
    label: 'Delta ratio',
    formula: '({{gapName}} − {{limits.anionGap.normal}}) / ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  uncorrectedRatio: {
    label: 'For comparison: the uncorrected ratio',
    formula: '(AG − {{limits.anionGap.normal}}) / ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  deltaGap: {
    label: 'Delta gap',
    formula: '({{gapName}} − {{limits.anionGap.normal}}) − ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  addedAlkalosis: {
    alreadyFound: 'agrees with the metabolic alkalosis already found',
    firm: 'metabolic alkalosis as well',
    possible: 'possible metabolic alkalosis as well',
  },
  verdict: {
    notApplicable: 'Delta ratio not applicable',
    gapNotHigh: 'Delta ratio {{ratio}}: adds nothing here',
    mainlyNormalGap: 'Delta ratio {{ratio}}: mainly a normal-gap acidosis',
    bothKinds: 'Delta ratio {{ratio}}: both high-gap and normal-gap acidosis',
    highGapAlone: 'Delta ratio {{ratio}}: no second metabolic process seen',
    alkalosis: 'Delta ratio {{ratio}}: {{alkalosis}}',
    alkalosisWithoutRatio: 'Delta ratio not applicable; {{alkalosis}}',
  },
  principle: 'An added acid raises the gap and lowers HCO₃⁻ by roughly the same amount.',
  reasoning: {
    notApplicable:
      'Here HCO₃⁻ ({{HCO3}}) is not below {{limits.baseline.HCO3}}, so there is no fall to divide by. The gap is not high either, so there is nothing to account for.',
    gapNotHigh:
      'Here the gap is not above its range, so the ratio’s bands do not apply. The sum is shown, but it reflects ordinary variation in the gap and no conclusion is drawn from it.',
    mainlyNormalGap:
      'Here HCO₃⁻ has fallen far more than the gap has risen. The rise in the gap explains only a small part of the fall, and the rest is a normal-gap acidosis.',
    bothKinds:
      'Here HCO₃⁻ has fallen more than the gap has risen. The rise in the gap explains part of the fall, and the rest points to a normal-gap acidosis beside it.',
    highGapAlone:
      'Cells and bone buffer some of the acid, so the gap may rise up to about twice as much as HCO₃⁻ falls. A ratio of {{ratio}} is what a high-gap acidosis gives by itself.',
    alkalosis:
      'Here HCO₃⁻ has fallen much less than the gap has risen, so something else is holding it up: a metabolic alkalosis, or earlier CO₂ retention.',
    alkalosisWithoutRatio:
      'Here the gap is high, yet HCO₃⁻ ({{HCO3}}) has not fallen below {{limits.baseline.HCO3}}, so there is no ratio. An acid behind the gap would have lowered it, so something else must be cancelling that fall: a metabolic alkalosis, or present or earlier CO₂ retention.',
  },
  certainty: {
    alreadyFound: 'An earlier step has already found the metabolic alkalosis.',
    firm: 'The pCO₂ is not raised and the mismatch is large, so this counts as a metabolic alkalosis.',
    weakGap: 'The gap is only slightly high, so this step finds the alkalosis only possible.',
    pco2Absent:
      'Without pCO₂, CO₂ retention is not excluded, so this step finds the alkalosis only possible.',
    pco2High: 'The raised pCO₂ could account for it, so this step finds the alkalosis only possible.',
    smallDeltaGap:
      'The mismatch is no more than {{limits.deltaGap.threshold}} {{ionUnit}}, so this step finds the alkalosis only possible.',
  },
  notes: {
    lactate:
      'The gap can understate a raised lactate ({{lactate}}), so the normal-gap part may be smaller than the ratio suggests.',
    nearEdge:
      'The ratio is within {{limits.deltaBands.edge}} of the edge at {{edge}}, so the neighbouring band fits nearly as well.',
    weakGap: 'The gap is only slightly high, so this ratio rests on small differences.',
  },
  cautions: {
    variable: 'The ratio varies too much to be used alone.',
  },
};
