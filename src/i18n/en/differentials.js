export default {
  title: 'Differentials',
  question: 'Which causes give this pattern?',
  verdict: 'Causes consistent with the pattern',
  reasoning:
    'A gas shows processes, not their cause, so each finding has its own list. An entered value that bears on a cause is shown beside it, and moves it up when it points that way. No value removes a cause.',
  skipped:
    'The lists are chosen by the findings, and these values give none. With pH, pCO₂ and HCO₃⁻ there is a pattern to look up.',
  noFindings:
    'The lists are chosen by the findings. The earlier steps gave none, so there is no pattern to look up.',
  possibleTable: '{{title}} (possible)',
  tables: {
    highGap: 'High anion gap metabolic acidosis',
    normalGap: 'Normal anion gap metabolic acidosis',
    alkalosisLowUrineChloride: 'Metabolic alkalosis with low urine chloride',
    alkalosisHighUrineChloride: 'Metabolic alkalosis with high urine chloride',
    respiratoryAcidosis: 'Respiratory acidosis',
    respiratoryAlkalosis: 'Respiratory alkalosis',
    lowGap: 'Low anion gap',
    acidosisWithHyperventilation: 'Metabolic acidosis with respiratory alkalosis',
    bothAcidoses: 'Metabolic and respiratory acidosis together',
    alkalosisWithRetention: 'Metabolic alkalosis with respiratory acidosis',
    bothAlkaloses: 'Metabolic and respiratory alkalosis together',
    bothMetabolic: 'Metabolic acidosis with metabolic alkalosis',
  },
  notes: {
    noGap:
      'Both lists for metabolic acidosis are shown. The anion gap, from Na⁺, Cl⁻ and HCO₃⁻, would separate them.',
    urineChloride:
      'Urine chloride, which is not entered here, separates the two alkalosis lists: under {{limits.urineChloride.threshold}} {{ionUnit}} is low (chloride-responsive). Recent diuretics make the test unreliable.',
    serumChloride: {
      low: 'Serum chloride ({{Cl}}) is below its range of {{limits.Cl.range}}. It does not choose between the lists.',
      normal:
        'Serum chloride ({{Cl}}) is within its range of {{limits.Cl.range}}. It does not choose between the lists.',
      high: 'Serum chloride ({{Cl}}) is above its range of {{limits.Cl.range}}. It does not choose between the lists.',
    },
  },
  cautions: {
    incomplete:
      'The lists are not complete, and their order is not a probability. Each source lists the cause under this pattern; the one-line mechanisms are Trinn’s own summaries.',
    normalGap:
      'The causes of a normal-gap acidosis are told apart by the history and serum potassium, and then by urine ammonium and pH.',
  },
};
