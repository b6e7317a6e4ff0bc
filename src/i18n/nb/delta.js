export default {
  title: 'Deltavurdering',
  question: 'Har HCO₃⁻ falt like mye som gapet har steget?',
  skipped:
    'Dette trinnet trenger {{absent}}. Det sammenligner økningen i aniongapet med fallet i HCO₃⁻, og det er slik en metabolsk tilleggsforstyrrelse viser seg.',
  gapName: { measured: 'AG', corrected: 'justert AG' },
  ratio: {
    label: 'Delta-ratio',
    formula: '({{gapName}} − {{limits.anionGap.normal}}) / ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  uncorrectedRatio: {
    label: 'Til sammenligning: ujustert ratio',
    formula: '(AG − {{limits.anionGap.normal}}) / ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  deltaGap: {
    label: 'Delta-gap',
    formula: '({{gapName}} − {{limits.anionGap.normal}}) − ({{limits.baseline.HCO3}} − HCO₃⁻)',
  },
  addedAlkalosis: {
    alreadyFound: 'stemmer med den metabolske alkalosen som allerede er funnet',
    firm: 'metabolsk alkalose i tillegg',
    possible: 'mulig metabolsk alkalose i tillegg',
  },
  verdict: {
    notApplicable: 'Delta-ratio er ikke aktuell',
    gapNotHigh: 'Delta-ratio {{ratio}}: tilfører ingenting her',
    mainlyNormalGap: 'Delta-ratio {{ratio}}: mest acidose med normalt gap',
    bothKinds: 'Delta-ratio {{ratio}}: både acidose med økt gap og acidose med normalt gap',
    highGapAlone: 'Delta-ratio {{ratio}}: ingen metabolsk tilleggsforstyrrelse påvist',
    alkalosis: 'Delta-ratio {{ratio}}: {{alkalosis}}',
    alkalosisWithoutRatio: 'Delta-ratio er ikke aktuell; {{alkalosis}}',
  },
  principle: 'En syre som hoper seg opp, øker gapet og senker HCO₃⁻ omtrent like mye.',
  reasoning: {
    notApplicable:
      'Her er ikke HCO₃⁻ ({{HCO3}}) under {{limits.baseline.HCO3}}, så det finnes ikke noe fall å dele på. Gapet er heller ikke økt, så det er ingenting å gjøre rede for.',
    gapNotHigh:
      'Her er ikke gapet over referanseområdet, så grensene for ratioen gjelder ikke. Regnestykket vises, men det gjenspeiler vanlig variasjon i gapet, og det trekkes ingen konklusjon av det.',
    mainlyNormalGap:
      'Her har HCO₃⁻ falt langt mer enn gapet har steget. Økningen i gapet forklarer bare en liten del av fallet, og resten er en acidose med normalt aniongap (hyperkloremisk acidose).',
    bothKinds:
      'Her har HCO₃⁻ falt mer enn gapet har steget. Økningen i gapet forklarer en del av fallet, og resten peker mot en samtidig acidose med normalt aniongap (hyperkloremisk acidose).',
    highGapAlone:
      'Celler og knokler bufrer noe av syren, så gapet kan stige opptil omtrent dobbelt så mye som HCO₃⁻ faller. En ratio på {{ratio}} er det en acidose med økt aniongap gir i seg selv.',
    alkalosis:
      'Her har HCO₃⁻ falt mye mindre enn gapet har steget, så noe annet holder den oppe: en metabolsk alkalose eller tidligere CO₂-retensjon.',
    alkalosisWithoutRatio:
      'Her er gapet økt, men HCO₃⁻ ({{HCO3}}) har ikke falt under {{limits.baseline.HCO3}}, så det finnes ingen ratio. En syre bak gapet ville ha senket den, så noe annet må i så fall oppheve fallet: en metabolsk alkalose, eller pågående eller tidligere CO₂-retensjon.',
  },
  certainty: {
    alreadyFound: 'Et tidligere trinn har allerede påvist den metabolske alkalosen.',
    firm: 'pCO₂ er ikke forhøyet, og misforholdet er stort, så dette regnes som en metabolsk alkalose.',
    weakGap: 'Gapet er bare lett økt, så dette trinnet regner alkalosen bare som mulig.',
    pco2Absent:
      'Uten pCO₂ er ikke CO₂-retensjon utelukket, så dette trinnet regner alkalosen bare som mulig.',
    pco2High: 'Forhøyet pCO₂ kan forklare det, så dette trinnet regner alkalosen bare som mulig.',
    smallDeltaGap:
      'Misforholdet er ikke over {{limits.deltaGap.threshold}} {{ionUnit}}, så dette trinnet regner alkalosen bare som mulig.',
  },
  notes: {
    lactate:
      'Gapet kan undervurdere forhøyet laktat ({{lactate}}), så komponenten med normalt gap kan være mindre enn ratioen tyder på.',
    nearEdge:
      'Ratioen ligger høyst {{limits.deltaBands.edge}} fra grensen ved {{edge}}, så naboområdet passer nesten like godt.',
    weakGap: 'Gapet er bare lett økt, så ratioen bygger på små forskjeller.',
  },
  cautions: {
    variable: 'Ratioen varierer for mye til å brukes alene.',
  },
};
