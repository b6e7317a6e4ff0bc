export default {
  title: 'Anion gap',
  question: 'Are there unmeasured anions, the trace of an added acid?',
  skipped:
    'This step needs {{absent}}. The gap separates added acid from lost bicarbonate, and can reveal an acidosis even when the pH is normal.',
  measured: { label: 'Anion gap', formula: 'AG = Na⁺ − (Cl⁻ + HCO₃⁻)' },
  corrected: {
    label: 'Corrected anion gap',
    formula:
      'AG + {{limits.albuminCorrection.factor}} × ({{limits.albuminCorrection.albumin}} − albumin in g/L)',
  },
  verdict: {
    high: '{{name}} {{gap}}: high',
    weak: '{{name}} {{gap}}: slightly high',
    normal: '{{name}} {{gap}}: normal',
    low: '{{name}} {{gap}}: low',
  },
  principle:
    'Plasma is electrically neutral, so the sodium that chloride and bicarbonate do not balance is matched by anions outside the sum, normally mostly albumin.',
  correction: {
    reveals:
      'The measured gap of {{measuredGap}} does not look high, but an albumin of {{albumin}} has shrunk it, and the correction reveals what was hidden.',
    raises:
      'An albumin of {{albumin}} contributes less than the formula assumes, so the measured gap of {{measuredGap}} is corrected upwards.',
    lowers:
      'An albumin of {{albumin}} contributes more than the formula assumes, so the measured gap of {{measuredGap}} is corrected downwards.',
  },
  conclusion: {
    high: {
      earlierStep:
        'A gap of {{gap}} means that an acid has been added: its hydrogen ions used up bicarbonate and its anions stayed behind. The metabolic acidosis therefore has a high anion gap.',
      size: 'A gap of {{gap}} means that an acid has been added and left its anions behind. That establishes a high-gap metabolic acidosis, although the first two steps did not.',
      lactate:
        'A gap of {{gap}} is only slightly high, but the lactate ({{lactate}}) shows that there is an acid behind it. That makes it a high-gap metabolic acidosis.',
      hidden:
        'A gap of {{gap}} means that an acid has been added, so there is a metabolic acidosis although pH, pCO₂ and HCO₃⁻ are all in range. Those three show only the net effect of every process, while the acid’s anions stay visible in the gap.',
      weak: 'A gap of {{gap}} is only slightly high, and no earlier step firmly found a metabolic acidosis. Alkalosis or ordinary variation can give this much, so a high-gap metabolic acidosis is only possible.',
    },
    normal: {
      withPossibleAcidosis:
        'A gap of {{gap}} shows no surplus of such anions. If there is a metabolic acidosis it is normal-gap, but the gap does not confirm one.',
      withAcidosis:
        'A gap of {{gap}} shows no surplus of such anions, so chloride has taken the place of any missing bicarbonate. That is the pattern of a normal-gap (hyperchloraemic) metabolic acidosis.',
      withoutAcidosis:
        'A gap of {{gap}} shows no surplus of such anions, so this step finds no hidden acidosis.',
      withLactate:
        'A gap of {{gap}} is in range, yet the lactate is {{lactate}}. The gap often misses a raised lactate, so an acidosis here is not called normal-gap.',
    },
    low: {
      withAcidosis:
        'A gap of {{gap}} is low, which points to a measurement error, too few unmeasured anions or extra unmeasured cations. A metabolic acidosis here counts as normal-gap, and step 5 lists the causes of a low gap.',
      withoutAcidosis:
        'A gap of {{gap}} is low, which points to a measurement error, too few unmeasured anions or extra unmeasured cations. It is not an acid-base disturbance in itself; step 5 lists its causes.',
      withLactate:
        'A gap of {{gap}} is low, which points to a measurement error, too few unmeasured anions or extra unmeasured cations. It hides a lactate of {{lactate}}, so an acidosis here is not called normal-gap.',
    },
  },
  notes: {
    upperNormal:
      'The gap is in the upper part of the range. Someone whose usual gap is low may already have gained acid, so a high-gap cause is not excluded.',
    noAlbumin: 'Albumin was not entered. Low albumin shrinks the gap, so a high-gap cause is not excluded.',
  },
  columns: {
    cations: 'Cations',
    anions: 'Anions',
    gap: 'Gap',
    description:
      'Sodium ({{Na}}) stands against chloride ({{Cl}}) and bicarbonate ({{HCO3}}). What is left over is the measured gap, {{gap}} {{ionUnit}}.',
    descriptionWithoutGap:
      'Chloride ({{Cl}}) and bicarbonate ({{HCO3}}) reach at least as high as sodium ({{Na}}), so the measured gap is {{gap}} {{ionUnit}}.',
  },
  cautions: {
    lactate: 'A normal gap does not exclude a raised lactate.',
    otherCauses:
      'The gap can be high without an acidosis: through measurement error, metabolic alkalosis, high phosphate or a paraprotein.',
  },
};
