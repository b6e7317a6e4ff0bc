export default {
  title: 'Prøv selv først',
  values: 'Blodgassen',
  check: 'Sjekk svaret mitt',
  next: 'Neste trinn',
  finish: 'Se hele tolkningen',
  nothingToAsk: 'Ingen av trinnene kan vurderes ut fra disse verdiene. Tolkningen viser hva som mangler.',
  yourAnswer: 'Ditt svar',
  appAnswer: 'Trinns svar',
  possibleAnswer: '{{answer}} (mulig)',
  grade: {
    same: 'Dere er enige',
    fair: 'Begge svar kan forsvares her',
    different: 'Ikke samme svar; se hvorfor nedenfor',
  },
  questions: {
    ph: { prompt: 'Hva viser pH?', options: { low: 'Acidemi', normal: 'Normal pH', high: 'Alkalemi' } },
    primary: {
      prompt: 'Hva er primærforstyrrelsen, ut fra pH, pCO₂ og HCO₃⁻?',
      process: '{{process}}',
      options: { mixed: 'Både en metabolsk og en respiratorisk', none: 'Ingen kan pekes ut' },
    },
    compensation: {
      prompt: 'Ta utgangspunkt i {{process}}. Er kompensasjonen som forventet?',
      process: 'Nei, det er også en {{process}}',
      options: { asExpected: 'Ja, ingen tilleggsforstyrrelse' },
    },
    anionGap: {
      prompt: 'Hva viser aniongapet? Juster for albumin hvis det er oppgitt.',
      options: {
        high: 'Økt gap: syre har hopet seg opp',
        normal: 'Normalt gap eller grenseverdi',
        low: 'Lavt gap',
      },
    },
    delta: {
      prompt: 'Sammenlign økningen i gapet med fallet i HCO₃⁻. Hva viser det?',
      options: {
        highGapAlone: 'Acidose med økt gap og ingen annen metabolsk prosess',
        normalGapToo: 'Både acidose med økt gap og acidose med normalt gap',
        alkalosisToo: 'Acidose med økt gap og metabolsk alkalose',
        addsNothing: 'Sammenligningen tilfører ingenting her',
      },
    },
  },
};
