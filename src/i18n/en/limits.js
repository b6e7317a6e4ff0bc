export default {
  pH: 'pH {{limits.pH.range}}.',
  pCO2: 'pCO₂ {{limits.pCO2.range}}.',
  HCO3: 'HCO₃⁻ {{limits.HCO3.range}}.',
  stepwiseMethod: 'A gas is read step by step, beginning with the primary disturbance.',
  baseline:
    'Changes are measured from pCO₂ {{limits.baseline.pCO2}} mmHg and HCO₃⁻ {{limits.baseline.HCO3}} {{ionUnit}}.',
  largerShift:
    'When both values explain the pH, or neither does, the larger shift leads. Equal shifts count as metabolic.',
  metabolicAcidosis:
    'Metabolic acidosis: pCO₂ within {{limits.metabolicAcidosis.tolerance}} mmHg of {{limits.metabolicAcidosis.slope}} × HCO₃⁻ + {{limits.metabolicAcidosis.intercept}}.',
  metabolicAlkalosis:
    'Metabolic alkalosis: pCO₂ within {{limits.metabolicAlkalosis.tolerance}} mmHg of {{limits.metabolicAlkalosis.slope}} × HCO₃⁻ + {{limits.metabolicAlkalosis.intercept}}.',
  respiratoryAcidosis:
    'Respiratory acidosis: HCO₃⁻ rises {{limits.respiratoryAcidosis.acute}} (acute) or {{limits.respiratoryAcidosis.chronic}} (chronic) {{ionUnit}} per {{limits.respiratoryAcidosis.perMmHg}} mmHg.',
  respiratoryAlkalosis:
    'Respiratory alkalosis: HCO₃⁻ falls {{limits.respiratoryAlkalosis.acute}} (acute) or {{limits.respiratoryAlkalosis.chronic}} (chronic) {{ionUnit}} per {{limits.respiratoryAlkalosis.perMmHg}} mmHg.',
  respiratoryTolerance:
    'The expected HCO₃⁻ is everything between the acute and chronic values, ± {{limits.respiratoryTolerance.HCO3}} {{ionUnit}}.',
  secondProcessMargin:
    'Just outside the expected range a second process is only possible: up to {{limits.secondProcessMargin.pCO2InAcidosis}} mmHg in metabolic acidosis, {{limits.secondProcessMargin.pCO2InAlkalosis}} mmHg in metabolic alkalosis and {{limits.secondProcessMargin.HCO3}} {{ionUnit}} in respiratory disorders.',
  longStandingRetention:
    'Long-standing CO₂ retention can raise HCO₃⁻ by up to {{limits.longStandingRetention.chronic}} {{ionUnit}} per {{limits.longStandingRetention.perMmHg}} mmHg.',
  mixedLead:
    'With the pH in range, the lead is the process with the smaller distance / margin; on a tie, the one on the pH’s side of {{limits.mixedLead.pHMidpoint}}. With both values low and pH under {{limits.mixedLead.pHAcidSide}} it is the metabolic acidosis.',
  mixedBorderline:
    'With the pH in range, pCO₂ {{limits.mixedBorderline.pCO2Min}}–{{limits.mixedBorderline.pCO2Max}} mmHg and HCO₃⁻ {{limits.mixedBorderline.HCO3Min}}–{{limits.mixedBorderline.HCO3Max}} {{ionUnit}}, both processes are only possible.',
  compensationBounds: 'Compensation alone usually keeps HCO₃⁻ within {{limits.compensationBounds.range}}.',
  anionGapFormula: 'Anion gap = Na⁺ − (Cl⁻ + HCO₃⁻).',
  anionGap:
    'Normal anion gap {{limits.anionGap.normal}} ± {{limits.anionGap.tolerance}}, that is {{limits.anionGap.range}}.',
  albuminCorrection:
    'The gap is corrected by {{limits.albuminCorrection.factor}} for each g/L that albumin differs from {{limits.albuminCorrection.albumin}} g/L.',
  gapMargin:
    'A gap of {{limits.gapMargin.upperNormalFrom}}–{{limits.anionGap.max}} does not exclude a high-gap cause. A high gap under {{limits.gapMargin.firmFrom}} is a firm finding only with support from an earlier step or from lactate.',
  gapWithPotassium:
    'Potassium is left out of the gap. Local ranges differ, and many Norwegian printouts include it, which gives about {{limits.gapWithPotassium.increase}} more.',
  deltaFormula: 'The delta ratio is the rise in the gap divided by the fall in HCO₃⁻.',
  deltaBaselines:
    'The gap is taken to have started at {{limits.anionGap.normal}} and HCO₃⁻ at {{limits.baseline.HCO3}}. A person’s own usual values may differ.',
  deltaBands:
    'Delta ratio under {{limits.deltaBands.bothKindsFrom}}: mainly normal-gap acidosis. {{limits.deltaBands.bothKindsFrom}} to under {{limits.deltaBands.highGapFrom}}: both kinds. {{limits.deltaBands.highGapFrom}} to {{limits.deltaBands.highGapTo}}: high-gap alone. Over {{limits.deltaBands.highGapTo}}: metabolic alkalosis as well.',
  deltaGap:
    'A delta gap over {{limits.deltaGap.threshold}} {{ionUnit}} suggests an added metabolic alkalosis.',
  urineChloride:
    'Urine chloride under {{limits.urineChloride.threshold}} {{ionUnit}} marks a chloride-responsive alkalosis.',
  Cl: 'Cl⁻ {{limits.Cl.range}}.',
  pO2: 'pO₂ {{limits.pO2.range}}.',
  oxygenRatio: 'The published bands of the P/F ratio lie at {{limits.oxygenRatio.threshold}} mmHg and below.',
  BE: 'BE {{limits.BE.range}}.',
  K: 'K⁺ {{limits.K.range}}.',
  lactate: 'Lactate above {{limits.lactate.maxWithUnit}} is raised.',
  lacticAcidosis:
    'Lactate of {{limits.lacticAcidosis.minWithUnit}} or more adds a possible metabolic acidosis.',
  glucose: 'Glucose {{limits.glucose.range}}.',
  hendersonHasselbalch:
    'HCO₃⁻ = {{limits.hendersonHasselbalch.solubility}} × pCO₂ in mmHg × 10^(pH − {{limits.hendersonHasselbalch.pK}}).',
  consistency:
    'A difference of more than {{limits.consistency.HCO3}} {{ionUnit}} from the calculated HCO₃⁻ gives a warning.',
};
