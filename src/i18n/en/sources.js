export default {
  title: 'Limits and sources',
  introduction:
    'Every limit and formula that Trinn uses. Tap a source to see what it supports. No clinician has reviewed the content, and your laboratory’s ranges may differ.',
  dialogTitle: 'Sources',
  supportsHeading: 'What it supports',
  secondHand: 'Seen partly through other works that cite it; not yet checked in full against the original.',
  convention: 'teaching convention',
  conventionCitation: 'Teaching convention. Nearest published: {{nearestRule}} ({{sources}})',
  conventionExplanation:
    'This is a teaching convention: no journal or textbook was seen to give exactly this rule, and some of these cut-offs are Trinn’s own. The works below hold the nearest published one.',
  nearestRule: {
    largerShift: 'pCO₂ and HCO₃⁻ moving in opposite directions suggest a mixed disorder',
    metabolicAlkalosis: '0.7 × HCO₃⁻ + 20 ± 5',
    respiratoryTolerance: 'the slopes, given with no ±',
    secondProcessMargin: 'ranges of ± 2.2 mmHg in acidosis and ± 5 mmHg in alkalosis',
    longStandingRetention: '5.1 per 10 mmHg',
    mixedLead: 'a normal pH of 7.40 ± 0.02',
    mixedBorderline: 'a normal pH with abnormal pCO₂ or HCO₃⁻ suggests a mixed disorder',
    compensationBounds: 'a lower limit of about 12 mmol/L',
    anionGap: '8–16 on a revision site, and 3–11 in a Norwegian laboratory guide',
    gapMargin: 'the normal gap depends on the method and the person',
    gapWithPotassium: '6–17 or 10–16 with potassium',
    deltaBaselines: 'baselines of 15 and 25',
    deltaBands: 'a delta gap beyond ± 6 suggests a second metabolic process',
    deltaGap: 'a delta gap over 6, counted from baselines of 15 and 25',
    lacticAcidosis: 'lactic acidosis is a lactate above 4 mmol/L',
    consistency: 'analysers calculate HCO₃⁻ from pH and pCO₂',
  },
  supports: {
    acutecaretesting2013: 'Arterial pO₂ 80–100 mmHg, printed there as 10.6–13.3 kPa.',
    adrogue2010:
      'A missing or wrong-sized response means a further disturbance. It advises against speaking of partial and complete compensation.',
    albert1967: 'Winters’ formula: in metabolic acidosis the expected pCO₂ is 1.5 × HCO₃⁻ + 8 ± 2 mmHg.',
    berend2014:
      'The stepwise method, a normal pH of 7.40 ± 0.02, that the pH can be normal in chronic respiratory acidosis, and that the response to metabolic alkalosis is hard to predict.',
    berlin2012:
      'P/F bands at 300, 200 and 100 mmHg. The syndrome it defines needs several criteria that a gas cannot show.',
    byrne2014:
      'Venous pH is about 0.03 lower than arterial, the pCO₂ difference varies widely, and pO₂ compares poorly.',
    'cicm-ranges':
      'pH 7.35–7.45; pCO₂ 35–45 mmHg (printed there as 4.6–6.0 kPa); HCO₃⁻ 22–26, K⁺ 3.5–5.0, Cl⁻ 95–105 and glucose 3.5–6.0 mmol/L.',
    'cmdt-alkalosis':
      'Metabolic alkalosis is split by urine chloride at 20 mmol/L. Recent diuretics make the value unreliable.',
    'emmett-lactate':
      'Lactate above 2 mmol/L is raised, and lactic acidosis is generally defined as above 4 mmol/L.',
    ficm2023: 'The correction as used here: AG + 0.25 × (40 − albumin in g/L).',
    figge1998: 'Add 0.25 to the gap for each g/L that albumin lies below normal.',
    'fpnotebook-urine-cl': 'The causes of metabolic alkalosis with low and with high urine chloride.',
    'harrison-resp-alkalosis': 'The causes of respiratory alkalosis.',
    'hkcfp-table': 'pCO₂ 40 mmHg and HCO₃⁻ 24 mmol/L as normal values, and the four respiratory rules.',
    iberti1990: 'Half of the patients with a lactate of 5.0–9.9 mmol/L had a gap under 16.',
    kellum2000:
      'Normal-gap acidosis from tubular acidosis types 1, 2 and 4, diarrhoea, small-bowel or pancreatic drainage, and saline.',
    kraut2007:
      'The gap formula, that its normal value varies, the causes of a low gap and of a high gap without acidosis, and that the delta ratio is too variable to use alone.',
    kraut2012: 'Normal-gap acidosis is worked up by history and serum potassium, then urine ammonium and pH.',
    'labce-ranges': 'pH 7.35–7.45, pCO₂ 35–45 mmHg and HCO₃⁻ 22–26 mmol/L.',
    'litfl-resp-acidosis': 'The causes of respiratory acidosis.',
    medicalexamprep:
      'A gap of 8–16 mmol/L without potassium. It is a revision site, and the range is a traditional teaching one.',
    mehta2008:
      'The causes of high-gap acidosis (GOLD MARK): glycols, oxoproline, L-lactate, D-lactate, methanol, aspirin, renal failure and ketoacidosis.',
    martinu2003: 'In stable chronic CO₂ retention, HCO₃⁻ rose 5.1 mmol/L per 10 mmHg.',
    narins1980: 'The four respiratory rules: HCO₃⁻ changes by +1, +3.5, −2 and −5 mmol/L per 10 mmHg.',
    'no-aniongap':
      'A guide range of 3–11 mmol/L without potassium and 6–17 with it, depending on the instrument. That is lower than the range used here.',
    'no-hmr-molde': 'pH 7.35–7.45 and actual HCO₃⁻ 22–26 mmol/L.',
    'no-hnt-aniongap': 'The gap is reported with potassium, with an arterial range of 10–16 mmol/L.',
    'no-legemiddelhandbok': 'Base excess from −3 to +3 mmol/L.',
    'no-metodebok-acidose':
      'Methanol and ethylene glycol as causes of unexplained acidosis, and a falsely high lactate in ethylene glycol poisoning.',
    'no-metodebok-alkalose': 'The causes of metabolic alkalosis.',
    'no-metodebok-resp-alkalose':
      'Pulmonary embolism as a cause of respiratory alkalosis, the two disorders of salicylate poisoning, and about 12 mmol/L as the lowest HCO₃⁻ that compensation gives.',
    rastegar2007: 'The use of the delta ratio and how much it varies. It is not the source of the bands.',
    'rcem-mixed': 'When to suspect a mixed disorder, and the typical causes of five pairs of processes.',
    siggaard1988:
      'Analysers calculate actual bicarbonate from pH and pCO₂, with a CO₂ solubility of 0.230 mmol/L per kPa (0.0307 per mmHg) and a pK of about 6.10.',
    vanderbilt:
      'Normal-gap acidosis from acetazolamide, topiramate, adrenal insufficiency and ureterosigmoidostomy.',
    wrenn1990:
      'A rise in the gap minus the fall in HCO₃⁻ above +6 suggests an added metabolic alkalosis, and below −6 an added normal-gap acidosis. Its baselines are reported as 15 and 25.',
    yee2022:
      'Metabolic alkalosis: 0.7 × HCO₃⁻ + 20 ± 5. Metabolic acidosis: 1.54 × HCO₃⁻ + 8.36 ± 2.2. Respiratory slopes of 0.1, 0.35, 0.2 and 0.41 per mmHg, with no ±.',
  },
};
