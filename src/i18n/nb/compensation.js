export default {
  title: 'Kompensasjon',
  question: 'Har det andre systemet svart så mye som forventet?',
  skipped:
    'Dette trinnet trenger {{absent}}. Det sammenligner målt og forventet kompensasjon, og det er slik en tilleggsforstyrrelse viser seg.',
  notApplicable:
    'Kompensasjon er svaret på en forstyrrelse. Trinn 1 fant ingen, så det finnes ingen forventet verdi å sammenligne med.',
  verdict: {
    asExpected: 'Kompensasjon som forventet',
    firm: 'Tilleggsforstyrrelse: {{secondProcess}}',
    alreadyFound: 'Tilleggsforstyrrelse: {{secondProcess}}',
    withinMargin: 'Mulig tilleggsforstyrrelse: {{secondProcess}}',
    leadPossible: 'Mulig tilleggsforstyrrelse: {{secondProcess}}',
    noteOnly: 'Utenfor forventet område, men ikke noe nytt funn',
    mixedFits: 'Passer med kompensert {{process}}',
    mixedIncomplete: 'Ligger nærmest {{process}}',
    mixedBorderline: 'For nær det normale til å velge',
  },
  boundVerdict: {
    low: 'Mer enn kompensasjon: metabolsk acidose',
    high: 'Mer enn vanlig kompensasjon: mulig metabolsk alkalose',
  },
  timeCourseVerdict: {
    acute: 'Passer med akutt {{process}}',
    chronic: 'Passer med kronisk {{process}}',
    between: 'Mellom akutt og kronisk',
    either: 'Passer med både akutt og kronisk',
  },
  timeCourseName: { acute: 'akutt', chronic: 'kronisk' },
  leadReason: {
    acidSide:
      'Begge prosessene testes, og når begge verdiene er lave og pH er under {{limits.mixedLead.pHAcidSide}}, regnes metabolsk acidose som hovedprosessen.',
    closerFit:
      'Begge prosessene testes, og regelen for {{process}} passer best, så den regnes som hovedprosessen.',
    phSide:
      'Begge prosessene testes og passer like godt, så siden av {{limits.mixedLead.pHMidpoint}} som pH ligger på, gjør {{process}} til hovedprosessen.',
    tie: 'Begge prosessene testes og passer like godt, så etter konvensjon regnes den metabolske som hovedprosessen.',
  },
  mechanism: {
    'metabolic acidosis':
      'En metabolsk acidose stimulerer ventilasjonen, slik at pCO₂ faller på en forutsigbar måte.',
    'metabolic alkalosis': 'En metabolsk alkalose demper ventilasjonen, slik at pCO₂ stiger.',
    'respiratory acidosis':
      'Når pCO₂ stiger, hever bufferne HCO₃⁻ litt med en gang, og nyrene hever den videre over flere døgn.',
    'respiratory alkalosis':
      'Når pCO₂ faller, senker bufferne HCO₃⁻ litt med en gang, og nyrene senker den videre over flere døgn.',
  },
  comparison: {
    'metabolic acidosis': {
      normal:
        'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, og målt verdi er {{workingPco2}}.',
      high: 'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, men målt verdi er {{workingPco2}}: det luftes ut mindre CO₂ enn acidosen tilsier.',
      low: 'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, men målt verdi er {{workingPco2}}: det luftes ut mer CO₂ enn acidosen tilsier.',
    },
    'metabolic alkalosis': {
      normal:
        'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, og målt verdi er {{workingPco2}}.',
      high: 'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, men målt verdi er {{workingPco2}}: det holdes tilbake mer CO₂ enn alkalosen tilsier.',
      low: 'Ved denne HCO₃⁻-verdien er forventet pCO₂ {{expectedRange}}, men målt verdi er {{workingPco2}}: det holdes tilbake mindre CO₂ enn alkalosen tilsier.',
    },
    'respiratory acidosis': {
      high: 'Her er forventet HCO₃⁻ {{expectedRange}}, men målt verdi er {{HCO3}}, høyere enn selv den kroniske regelen gir.',
      low: 'Her er forventet HCO₃⁻ {{expectedRange}}, men målt verdi er {{HCO3}}, lavere enn selv den akutte regelen gir.',
    },
    'respiratory alkalosis': {
      high: 'Her er forventet HCO₃⁻ {{expectedRange}}, men målt verdi er {{HCO3}}, høyere enn selv den akutte regelen gir.',
      low: 'Her er forventet HCO₃⁻ {{expectedRange}}, men målt verdi er {{HCO3}}, lavere enn selv den kroniske regelen gir.',
    },
  },
  movedTarget: {
    high: 'Her gjelder forventet område, ikke referanseområdet, så selv en lav eller normal {{symbol}} kan være for høy.',
    low: 'Her gjelder forventet område, ikke referanseområdet, så selv en høy eller normal {{symbol}} kan være for lav.',
  },
  timeCourse: {
    acute:
      'En HCO₃⁻ på {{HCO3}} passer med den akutte verdien, som om nyrene ennå ikke har rukket å kompensere.',
    chronic:
      'En HCO₃⁻ på {{HCO3}} passer med den kroniske verdien, som om nyrene har hatt flere døgn på å kompensere.',
    between:
      'En HCO₃⁻ på {{HCO3}} ligger mellom akutt og kronisk verdi, som når den renale kompensasjonen er underveis, eller en akutt endring kommer oppå en kronisk.',
    either:
      'Ved denne pCO₂-verdien ligger akutt og kronisk verdi så tett at en HCO₃⁻ på {{HCO3}} passer med begge.',
  },
  conclusion: {
    firmUnlessRetention:
      'Etter denne regelen regnes det som en metabolsk alkalose i tillegg, men regelen kan være for streng ved langvarig retensjon.',
    asExpected: 'Lungene gjør det som er forventet, så dette trinnet finner ingen tilleggsforstyrrelse.',
    fitsRespiratory:
      'Én prosess kan gi disse verdiene for pCO₂ og HCO₃⁻, så dette trinnet finner ingen tilleggsforstyrrelse.',
    firm: 'Avviket er for stort til å være variasjon i kompensasjonen, så det foreligger også en {{secondProcess}}.',
    alreadyFound: 'Det stemmer med at trinn 1 også fant {{secondProcess}}.',
    withinMargin:
      'Avviket er innenfor marginen på {{margin}}, så en {{secondProcess}} i tillegg er mulig, men ikke sikker.',
    leadPossible:
      'Siden {{process}} selv bare er mulig, er en {{secondProcess}} i tillegg heller ikke mer enn mulig.',
    beyondBound:
      'Regelen er imidlertid en rett linje, mens virkelig kompensasjon har grenser, og denne HCO₃⁻-verdien ligger utenfor dem.',
    noteOnly: 'Når pH er normal og bare én verdi avviker, sier regelen for lite til å gi et nytt funn.',
    mixedFits:
      'Én prosess kan forklare tallene, men når pH er normal, er en {{otherProcess}} i tillegg fortsatt mulig.',
    mixedIncomplete:
      'Kompensasjonen er mindre enn regelen gir, men når pH er normal, legges ingen tredje prosess til, og en {{otherProcess}} er fortsatt mulig.',
    mixedBorderline: 'Begge verdiene ligger så nær referanseområdet at hver av prosessene bare er mulig.',
  },
  notes: {
    timeCourse:
      'Én blodgass kan ikke skille akutt fra kronisk: det krever sykehistorie eller en tidligere blodgass.',
    secondProcess: {
      high: '{{symbol}} ligger {{distance}} over forventet område, i retning av en tilleggsforstyrrelse: {{secondProcess}}.',
      low: '{{symbol}} ligger {{distance}} under forventet område, i retning av en tilleggsforstyrrelse: {{secondProcess}}.',
    },
    retention:
      'Langvarig CO₂-retensjon kan alene heve HCO₃⁻ så mye: opptil {{limits.longStandingRetention.chronic}} {{ionUnit}} per {{limits.longStandingRetention.perMmHg}} mmHg.',
    bound: {
      low: 'Kompensasjon alene bringer ikke HCO₃⁻ under {{limits.compensationBounds.minWithUnit}}, så {{HCO3}} betyr metabolsk acidose uansett hva de andre verdiene er.',
      high: 'Kompensasjon alene bringer sjelden HCO₃⁻ over {{limits.compensationBounds.maxWithUnit}}, så {{HCO3}} gjør metabolsk alkalose i det minste mulig.',
    },
  },
  calculation: {
    relativeDistance: {
      label: 'Relativ avstand med {{process}} som hovedprosess',
      formula: 'Avstand / margin',
    },
    metabolicAcidosis: {
      label: 'Forventet pCO₂ ved metabolsk acidose (Winters’ formel)',
      formula:
        'pCO₂ = {{limits.metabolicAcidosis.slope}} × HCO₃⁻ + {{limits.metabolicAcidosis.intercept}} ± {{limits.metabolicAcidosis.tolerance}}',
    },
    metabolicAlkalosis: {
      label: 'Forventet pCO₂ ved metabolsk alkalose',
      formula:
        'pCO₂ = {{limits.metabolicAlkalosis.slope}} × HCO₃⁻ + {{limits.metabolicAlkalosis.intercept}} ± {{limits.metabolicAlkalosis.tolerance}}',
    },
    respiratoryAcidosis: {
      label: 'Forventet HCO₃⁻ ved {{timeCourse}} respiratorisk acidose',
      formula:
        'HCO₃⁻ = {{limits.baseline.HCO3}} + {{slope}} × (pCO₂ − {{limits.baseline.pCO2}}) / {{limits.respiratoryAcidosis.perMmHg}}',
    },
    respiratoryAlkalosis: {
      label: 'Forventet HCO₃⁻ ved {{timeCourse}} respiratorisk alkalose',
      formula:
        'HCO₃⁻ = {{limits.baseline.HCO3}} − {{slope}} × ({{limits.baseline.pCO2}} − pCO₂) / {{limits.respiratoryAlkalosis.perMmHg}}',
    },
    distance: {
      high: { label: 'Avstand over forventet {{symbol}}', formula: '{{symbol}} − øvre grense' },
      low: { label: 'Avstand under forventet {{symbol}}', formula: 'Nedre grense − {{symbol}}' },
    },
  },
  kpaForm: {
    metabolic:
      '≈ {{centre}} ± {{tolerance}} kPa\nRegelen i kPa: {{slope}} × HCO₃⁻ + {{intercept}} ± {{tolerance}}',
    respiratoryAcidosis: 'Regelen i kPa: {{limits.baseline.HCO3}} + {{slope}} × (pCO₂ − {{baseline}})',
    respiratoryAlkalosis: 'Regelen i kPa: {{limits.baseline.HCO3}} − {{slope}} × ({{baseline}} − pCO₂)',
  },
  map: {
    inside:
      'Hvert bånd viser hvor én prosess med forventet kompensasjon havner. Denne blodgassen (pCO₂ {{pCO2}}, HCO₃⁻ {{HCO3}}) ligger innenfor båndet for {{process}}.',
    outside:
      'Hvert bånd viser hvor én prosess med forventet kompensasjon havner. Denne blodgassen (pCO₂ {{pCO2}}, HCO₃⁻ {{HCO3}}) ligger utenfor båndet for {{process}}.',
    thisGas: 'Denne blodgassen',
    referenceArea: 'Referanseområdene',
  },
  cautions: {
    steadyState:
      'Reglene forutsetter likevekt (steady state) og spontan ventilasjon. Tidlig i forløpet kan kompensasjonen være ufullstendig, og på respirator er det innstillingene som bestemmer pCO₂.',
    partlyCompensated:
      'Mange lærer å kalle en blodgass «delvis kompensert» når den andre verdien har endret seg, men pH fortsatt avviker, og «fullt kompensert» når pH er normal igjen. Reglene spør om noe annet: om kompensasjonen har forventet størrelse. En «fullt kompensert» blodgass er en grunn til å lete etter en tilleggsforstyrrelse, selv om pH kan være normal ved kronisk respiratorisk acidose.',
    alkalosisVaries:
      'Kompensasjonen ved metabolsk alkalose er vanskelig å forutsi, og noen publiserte områder er videre enn det som brukes her.',
  },
};
