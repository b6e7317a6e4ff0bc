export default {
  title: 'Primary disturbance',
  question: 'Which way has the pH moved, and which value explains it?',
  skipped:
    'This step needs {{absent}}. The pH shows which way the balance has tipped, and pCO₂ shows whether breathing explains it.',
  state: { low: 'acidaemia', normal: 'in range', high: 'alkalaemia' },
  verdict: { unexplained: 'Indeterminate', noneAbnormal: 'No disturbance seen at this step' },
  rule: {
    label: 'Compare with the reference ranges',
    low: 'Acidaemia is explained by pCO₂ > {{limits.pCO2.max}} mmHg or HCO₃⁻ < {{limits.HCO3.min}}',
    high: 'Alkalaemia is explained by pCO₂ < {{limits.pCO2.min}} mmHg or HCO₃⁻ > {{limits.HCO3.max}}',
    normal: 'Acidaemia is pH < {{limits.pH.min}} and alkalaemia is pH > {{limits.pH.max}}',
  },
  shiftUp: { label: 'Shift in {{symbol}}', formula: '({{symbol}} − {{baseline}}) / {{baseline}} × 100' },
  shiftDown: { label: 'Shift in {{symbol}}', formula: '({{baseline}} − {{symbol}}) / {{baseline}} × 100' },
  partial: {
    firm: 'The {{symbol}} explains the pH, so a {{process}} is present. Whether it is the primary one cannot be said.',
    possible:
      'The {{symbol}} is out of range. That is a possible {{process}}, but it could also be compensation.',
  },
  reasoning: {
    oneExplains: {
      'metabolic acidosis':
        'A pH of {{pH}} is acidaemia, and the low HCO₃⁻ ({{HCO3}}) explains it. Bicarbonate falls when it is used up buffering added acid, or is lost through the gut or kidneys.',
      'metabolic alkalosis':
        'A pH of {{pH}} is alkalaemia, and the high HCO₃⁻ ({{HCO3}}) explains it. Bicarbonate rises when acid is lost or alkali is gained, and stays high when the kidneys cannot excrete the surplus.',
      'respiratory acidosis':
        'A pH of {{pH}} is acidaemia, and the high pCO₂ ({{pCO2}}) explains it. CO₂ forms acid in water, and it builds up when ventilation does not keep pace with its production.',
      'respiratory alkalosis':
        'A pH of {{pH}} is alkalaemia, and the low pCO₂ ({{pCO2}}) explains it. CO₂ forms acid in water, so breathing it off faster than it is produced raises the pH.',
    },
    otherValue: {
      low: 'The low {{otherSymbol}} pulls the pH the other way, so it cannot be the cause; step 2 tests whether it is the expected response.',
      high: 'The high {{otherSymbol}} pulls the pH the other way, so it cannot be the cause; step 2 tests whether it is the expected response.',
      normal: 'The {{otherSymbol}} is in its reference range; step 2 tests whether it ought to have moved.',
      absent: 'Without {{otherSymbol}}, this step cannot say whether a metabolic process acts beside it.',
    },
    bothExplain: {
      low: 'A pH of {{pH}} is acidaemia, and both the high pCO₂ ({{pCO2}}) and the low HCO₃⁻ ({{HCO3}}) push it down. Compensation would pull the pH back, so neither can be a response to the other: these are two processes.',
      high: 'A pH of {{pH}} is alkalaemia, and both the low pCO₂ ({{pCO2}}) and the high HCO₃⁻ ({{HCO3}}) push it up. Compensation would pull the pH back, so neither can be a response to the other: these are two processes.',
    },
    leadByShift: 'Comparing how far each has shifted makes the {{process}} the one that step 2 tests.',
    neitherExplains:
      'A pH of {{pH}} is {{state}}, yet neither pCO₂ nor HCO₃⁻ has left its range in the direction that would explain it. The pH follows the ratio of the two, so small shifts inside the ranges can be enough. Comparing the shifts points to {{symbol}}, which makes a {{process}} possible.',
    unexplained:
      'A pH of {{pH}} is {{state}}, yet neither pCO₂ nor HCO₃⁻ has shifted in the direction that would explain it. The pH follows the ratio of the two, so these values do not belong together. Check them against the printout.',
    byElimination: {
      firm: 'A pH of {{pH}} is {{state}}, and a pCO₂ of {{pCO2}} does not push it that way. The pH depends only on the ratio of HCO₃⁻ to pCO₂, so by elimination this is a {{process}}. HCO₃⁻ was not entered, and no value is calculated in its place.',
      possible:
        'A pH of {{pH}} is {{state}}, and the pCO₂ ({{pCO2}}) is in range, so by elimination this points to a {{process}}. It is only possible, because the pCO₂ leans the same way as the pH and may account for part of the change. HCO₃⁻ was not entered, and no value is calculated in its place.',
    },
    bothAbnormal: {
      sameDirection:
        'The pH ({{pH}}) is in range although both pCO₂ ({{pCO2}}) and HCO₃⁻ ({{HCO3}}) are not. They have moved in the same direction, so their ratio, which sets the pH, has hardly changed. A chronic respiratory disorder can do this by itself, but so can two opposing processes; step 2 tests each of them.',
      oppositeDirections:
        'The pH ({{pH}}) is in range although both pCO₂ ({{pCO2}}) and HCO₃⁻ ({{HCO3}}) are not. They have moved in opposite directions, which should push the pH out of range, so check the values against the printout. Step 2 tests each process as entered.',
    },
    oneAbnormal: {
      complete:
        'The pH ({{pH}}) is in range, but {{symbol}} is not. A small shift in one value need not take the pH out of its range. A {{process}} is therefore possible, but these values do not establish it.',
      withoutHco3:
        'The pH ({{pH}}) is in range, but pCO₂ ({{pCO2}}) is not. That is a possible {{process}}. The pCO₂ could also be responding to a metabolic process, and HCO₃⁻ is needed to tell them apart.',
    },
    noneAbnormal: {
      complete:
        'The pH, pCO₂ and HCO₃⁻ are all in range, so this step finds nothing. That is not the end of the reading: processes that pull in opposite directions can cancel out in all three values. The anion gap in step 3 can still reveal them.',
      withoutHco3:
        'The pH and pCO₂ are in range, so this step finds nothing. Without HCO₃⁻ the gas is not called normal, because the metabolic side has not been seen.',
    },
  },
  cautions: {
    ratio:
      'By the Henderson–Hasselbalch equation, pH depends on the ratio of HCO₃⁻ to pCO₂, not on either alone.',
    terms:
      'Acidaemia and alkalaemia describe the pH. Acidosis and alkalosis are the processes that move it, and several can act at once.',
  },
};
