export default {
  title: 'Aniongap',
  question: 'Finnes det umålte anioner, sporet etter en opphopet syre?',
  skipped:
    'Dette trinnet trenger {{absent}}. Gapet skiller opphopet syre fra tapt bikarbonat og kan avsløre en acidose selv når pH er normal.',
  measured: { label: 'Aniongap', formula: 'AG = Na⁺ − (Cl⁻ + HCO₃⁻)' },
  corrected: {
    label: 'Justert aniongap',
    formula:
      'AG + {{limits.albuminCorrection.factor}} × ({{limits.albuminCorrection.albumin}} − albumin i g/L)',
  },
  verdict: {
    high: '{{name}} {{gap}}: økt',
    weak: '{{name}} {{gap}}: lett økt',
    normal: '{{name}} {{gap}}: normalt',
    low: '{{name}} {{gap}}: lavt',
  },
  principle:
    'Plasma er elektrisk nøytralt, så natrium som ikke balanseres av klorid og bikarbonat, motsvares av anioner utenfor regnestykket, normalt mest albumin.',
  correction: {
    reveals:
      'Det målte gapet på {{measuredGap}} ser ikke økt ut, men albumin på {{albumin}} har krympet det, og justeringen avslører det som var skjult.',
    raises:
      'Albumin på {{albumin}} bidrar mindre enn formelen forutsetter, så det målte gapet på {{measuredGap}} justeres opp.',
    lowers:
      'Albumin på {{albumin}} bidrar mer enn formelen forutsetter, så det målte gapet på {{measuredGap}} justeres ned.',
  },
  conclusion: {
    high: {
      earlierStep:
        'Et gap på {{gap}} betyr at en syre har hopet seg opp: hydrogenionene har forbrukt bikarbonat, og anionene er blitt igjen. Dette er derfor en metabolsk acidose med økt aniongap.',
      size: 'Et gap på {{gap}} betyr at en syre har hopet seg opp og etterlatt anionene sine. Det fastslår en metabolsk acidose med økt aniongap, selv om de to første trinnene ikke gjorde det.',
      lactate:
        'Et gap på {{gap}} er bare lett økt, men laktat ({{lactate}}) viser at det ligger en syre bak. Dermed er dette en metabolsk acidose med økt aniongap.',
      hidden:
        'Et gap på {{gap}} betyr at en syre har hopet seg opp, så det foreligger en metabolsk acidose selv om pH, pCO₂ og HCO₃⁻ er normale. De tre viser bare nettoeffekten av alle prosessene, mens syrens anioner fortsatt synes i gapet.',
      weak: 'Et gap på {{gap}} er bare lett økt, og ingen tidligere trinn fant en sikker metabolsk acidose. Alkalose eller vanlig variasjon kan gi så mye, så metabolsk acidose med økt aniongap er bare mulig.',
    },
    normal: {
      withPossibleAcidosis:
        'Et gap på {{gap}} viser ikke noe overskudd av slike anioner. En eventuell metabolsk acidose har normalt aniongap, men gapet bekrefter den ikke.',
      withAcidosis:
        'Et gap på {{gap}} viser ikke noe overskudd av slike anioner, så klorid har tatt plassen til bikarbonatet som mangler. Det er mønsteret ved metabolsk acidose med normalt aniongap (hyperkloremisk acidose).',
      withoutAcidosis:
        'Et gap på {{gap}} viser ikke noe overskudd av slike anioner, så dette trinnet finner ingen skjult acidose.',
      withLactate:
        'Et gap på {{gap}} er normalt, men laktat er {{lactate}}. Gapet fanger ofte ikke opp forhøyet laktat, så en acidose her omtales ikke som acidose med normalt aniongap.',
    },
    low: {
      withAcidosis:
        'Et gap på {{gap}} er lavt, noe som peker mot målefeil, for få umålte anioner eller ekstra umålte kationer. En metabolsk acidose her regnes som en med normalt aniongap, og trinn 5 viser årsakene til lavt gap.',
      withoutAcidosis:
        'Et gap på {{gap}} er lavt, noe som peker mot målefeil, for få umålte anioner eller ekstra umålte kationer. Det er ingen syre-base-forstyrrelse i seg selv; trinn 5 viser årsakene.',
      withLactate:
        'Et gap på {{gap}} er lavt, noe som peker mot målefeil, for få umålte anioner eller ekstra umålte kationer. Det skjuler laktat på {{lactate}}, så en acidose her omtales ikke som acidose med normalt aniongap.',
    },
  },
  notes: {
    upperNormal:
      'Gapet ligger i øvre del av området. Den som vanligvis har et lavt gap, kan allerede ha en opphopning av syre, så en årsak med økt gap er ikke utelukket.',
    noAlbumin:
      'Albumin er ikke oppgitt. Hypoalbuminemi krymper gapet, så en årsak med økt gap er ikke utelukket.',
  },
  columns: {
    cations: 'Kationer',
    anions: 'Anioner',
    gap: 'Gap',
    description:
      'Natrium ({{Na}}) står mot klorid ({{Cl}}) og bikarbonat ({{HCO3}}). Det som blir til overs, er det målte gapet, {{gap}} {{ionUnit}}.',
    descriptionWithoutGap:
      'Klorid ({{Cl}}) og bikarbonat ({{HCO3}}) når minst like høyt som natrium ({{Na}}), så det målte gapet er {{gap}} {{ionUnit}}.',
  },
  cautions: {
    lactate: 'Et normalt gap utelukker ikke forhøyet laktat.',
    otherCauses:
      'Gapet kan være økt uten acidose: ved målefeil, metabolsk alkalose, høyt fosfat eller paraprotein.',
  },
};
