export default {
  pH: 'pH {{limits.pH.range}}.',
  pCO2: 'pCO₂ {{limits.pCO2.range}}.',
  HCO3: 'HCO₃⁻ {{limits.HCO3.range}}.',
  stepwiseMethod: 'En blodgass tolkes trinn for trinn, med primærforstyrrelsen først.',
  baseline:
    'Endringer regnes fra pCO₂ {{limits.baseline.pCO2}} mmHg og HCO₃⁻ {{limits.baseline.HCO3}} {{ionUnit}}.',
  largerShift:
    'Når begge verdiene forklarer pH, eller ingen gjør det, avgjør den største forskyvningen. Ved lik forskyvning velges den metabolske.',
  metabolicAcidosis:
    'Metabolsk acidose: pCO₂ høyst {{limits.metabolicAcidosis.tolerance}} mmHg fra {{limits.metabolicAcidosis.slope}} × HCO₃⁻ + {{limits.metabolicAcidosis.intercept}}.',
  metabolicAlkalosis:
    'Metabolsk alkalose: pCO₂ høyst {{limits.metabolicAlkalosis.tolerance}} mmHg fra {{limits.metabolicAlkalosis.slope}} × HCO₃⁻ + {{limits.metabolicAlkalosis.intercept}}.',
  respiratoryAcidosis:
    'Respiratorisk acidose: HCO₃⁻ stiger {{limits.respiratoryAcidosis.acute}} (akutt) eller {{limits.respiratoryAcidosis.chronic}} (kronisk) {{ionUnit}} per {{limits.respiratoryAcidosis.perMmHg}} mmHg.',
  respiratoryAlkalosis:
    'Respiratorisk alkalose: HCO₃⁻ faller {{limits.respiratoryAlkalosis.acute}} (akutt) eller {{limits.respiratoryAlkalosis.chronic}} (kronisk) {{ionUnit}} per {{limits.respiratoryAlkalosis.perMmHg}} mmHg.',
  respiratoryTolerance:
    'Forventet HCO₃⁻ er alt mellom akutt og kronisk verdi, ± {{limits.respiratoryTolerance.HCO3}} {{ionUnit}}.',
  secondProcessMargin:
    'Like utenfor forventet område er en tilleggsforstyrrelse bare mulig: inntil {{limits.secondProcessMargin.pCO2InAcidosis}} mmHg ved metabolsk acidose, {{limits.secondProcessMargin.pCO2InAlkalosis}} mmHg ved metabolsk alkalose og {{limits.secondProcessMargin.HCO3}} {{ionUnit}} ved respiratoriske forstyrrelser.',
  longStandingRetention:
    'Langvarig CO₂-retensjon kan heve HCO₃⁻ med opptil {{limits.longStandingRetention.chronic}} {{ionUnit}} per {{limits.longStandingRetention.perMmHg}} mmHg.',
  mixedLead:
    'Ved normal pH er hovedprosessen den med minst avstand delt på margin; står det likt, den på samme side av {{limits.mixedLead.pHMidpoint}} som pH. Når begge verdiene er lave og pH er under {{limits.mixedLead.pHAcidSide}}, er det metabolsk acidose.',
  mixedBorderline:
    'Ved normal pH, pCO₂ {{limits.mixedBorderline.pCO2Min}}–{{limits.mixedBorderline.pCO2Max}} mmHg og HCO₃⁻ {{limits.mixedBorderline.HCO3Min}}–{{limits.mixedBorderline.HCO3Max}} {{ionUnit}} er begge prosessene bare mulige.',
  compensationBounds:
    'Kompensasjon alene holder vanligvis HCO₃⁻ innenfor {{limits.compensationBounds.range}}.',
  anionGapFormula: 'Aniongap = Na⁺ − (Cl⁻ + HCO₃⁻).',
  anionGap:
    'Normalt aniongap {{limits.anionGap.normal}} ± {{limits.anionGap.tolerance}}, altså {{limits.anionGap.range}}.',
  albuminCorrection:
    'Gapet justeres med {{limits.albuminCorrection.factor}} for hver g/L albumin avviker fra {{limits.albuminCorrection.albumin}} g/L.',
  gapMargin:
    'Et gap på {{limits.gapMargin.upperNormalFrom}}–{{limits.anionGap.max}} utelukker ikke en årsak med økt gap. Et økt gap under {{limits.gapMargin.firmFrom}} er et sikkert funn bare med støtte fra et tidligere trinn eller fra laktat.',
  gapWithPotassium:
    'Kalium er ikke tatt med i gapet. Lokale referanseområder varierer, og mange norske utskrifter tar det med, noe som gir omtrent {{limits.gapWithPotassium.increase}} mer.',
  deltaFormula: 'Delta-ratio er økningen i gapet delt på fallet i HCO₃⁻.',
  deltaBaselines:
    'Det forutsettes at gapet startet på {{limits.anionGap.normal}} og HCO₃⁻ på {{limits.baseline.HCO3}}. Den enkeltes vanlige verdier kan være annerledes.',
  deltaBands:
    'Delta-ratio under {{limits.deltaBands.bothKindsFrom}}: mest acidose med normalt gap. {{limits.deltaBands.bothKindsFrom}} til under {{limits.deltaBands.highGapFrom}}: begge typer. {{limits.deltaBands.highGapFrom}} til {{limits.deltaBands.highGapTo}}: bare økt gap. Over {{limits.deltaBands.highGapTo}}: metabolsk alkalose i tillegg.',
  deltaGap:
    'Et delta-gap over {{limits.deltaGap.threshold}} {{ionUnit}} taler for metabolsk alkalose i tillegg.',
  urineChloride:
    'U-klorid under {{limits.urineChloride.threshold}} {{ionUnit}} kjennetegner en alkalose som responderer på klorid.',
  Cl: 'Cl⁻ {{limits.Cl.range}}.',
  pO2: 'pO₂ {{limits.pO2.range}}.',
  oxygenRatio:
    'De publiserte områdene for P/F-ratio ligger på {{limits.oxygenRatio.threshold}} mmHg og lavere.',
  BE: 'BE {{limits.BE.range}}.',
  K: 'K⁺ {{limits.K.range}}.',
  lactate: 'Laktat over {{limits.lactate.maxWithUnit}} er forhøyet.',
  lacticAcidosis: 'Laktat på {{limits.lacticAcidosis.minWithUnit}} eller mer gir mulig metabolsk acidose.',
  glucose: 'Glukose {{limits.glucose.range}}.',
  hendersonHasselbalch:
    'HCO₃⁻ = {{limits.hendersonHasselbalch.solubility}} × pCO₂ i mmHg × 10^(pH − {{limits.hendersonHasselbalch.pK}}).',
  consistency:
    'Et avvik på mer enn {{limits.consistency.HCO3}} {{ionUnit}} fra beregnet HCO₃⁻ gir en advarsel.',
};
