export default {
  title: 'Andre verdier',
  pO2: {
    low: 'pO₂ er under det arterielle referanseområdet. Oksygenering er et eget spørsmål ved siden av syre-basestatus.',
    high: 'pO₂ er over referanseområdet, som ved oksygentilførsel eller hyperventilasjon.',
  },
  BE: {
    low: 'BE er under referanseområdet, som ved metabolsk acidose eller vedvarende respiratorisk alkalose. Trinnene bruker ikke BE.',
    high: 'BE er over referanseområdet, som ved metabolsk alkalose eller vedvarende respiratorisk acidose. Trinnene bruker ikke BE.',
  },
  K: {
    low: 'Kalium er under referanseområdet. Tap via tarm eller nyrer senker det, og alkalemi flytter det inn i cellene.',
    high: 'Kalium er over referanseområdet. Nedsatt utskillelse, skift ut av cellene og hemolyse i prøven kan alle heve det.',
  },
  lactate: {
    high: 'Laktat er forhøyet, men ikke nok til alene å regnes som metabolsk acidose.',
    acidotic: 'Laktat er så høyt at metabolsk acidose i det minste er mulig, uansett hva aniongapet viser.',
  },
  glucose: {
    low: 'Glukose er under referanseområdet.',
    high: 'Glukose er over referanseområdet. Måltider, stress og diabetes kan alle heve det.',
  },
  ratio: {
    label: 'P/F-ratio',
    formula: 'pO₂ / FiO₂',
    text: 'P/F-ratio setter pO₂ i forhold til oksygenet som gis: jo lavere ratio, desto dårligere opptak. De publiserte områdene går fra {{limits.oxygenRatio.threshold}} mmHg og nedover, men ratioen alene gir ingen diagnose.',
    noFio2: 'FiO₂ er ikke oppgitt, så P/F-ratio beregnes ikke. Romluft forutsettes ikke.',
    noPo2: 'pO₂ er ikke oppgitt, så P/F-ratio beregnes ikke.',
  },
};
