export default {
  title: 'Try it first',
  values: 'The gas',
  check: 'Check my answer',
  next: 'Next step',
  finish: 'See the full analysis',
  nothingToAsk: 'None of the steps can be assessed from these values. The analysis shows what is missing.',
  yourAnswer: 'Your answer',
  appAnswer: 'Trinn’s answer',
  possibleAnswer: '{{answer}} (possible)',
  grade: { same: 'You agree', fair: 'Either answer is fair here', different: 'Not the same; see why below' },
  questions: {
    ph: {
      prompt: 'What does the pH show?',
      options: { low: 'Acidaemia', normal: 'In range', high: 'Alkalaemia' },
    },
    primary: {
      prompt: 'From pH, pCO₂ and HCO₃⁻, what is the primary disturbance?',
      process: '{{process}}',
      options: { mixed: 'Both a metabolic and a respiratory one', none: 'None can be named' },
    },
    compensation: {
      prompt: 'Take {{process}} as the lead. Is the compensation as expected?',
      process: 'No, there is a {{process}} as well',
      options: { asExpected: 'Yes, no second process' },
    },
    anionGap: {
      prompt: 'What does the anion gap show? Correct for albumin if it is given.',
      options: {
        high: 'A high gap: acid has been added',
        normal: 'A normal or borderline gap',
        low: 'A low gap',
      },
    },
    delta: {
      prompt: 'Compare the rise in the gap with the fall in HCO₃⁻. What does that show?',
      options: {
        highGapAlone: 'A high-gap acidosis and no other metabolic process',
        normalGapToo: 'Both a high-gap and a normal-gap acidosis',
        alkalosisToo: 'A high-gap acidosis and a metabolic alkalosis',
        addsNothing: 'The comparison adds nothing here',
      },
    },
  },
};
