export default {
  size: 'Serie med {{size}} blodgasser',
  charts: 'Forløp',
  chartHint:
    'Blodgassene er nummerert i tidsrekkefølge, med lik avstand. Trykk på et punkt for å åpne tolkningen.',
  measuredGap: 'Målt aniongap',
  noPoints: 'Ingen av blodgassene har denne verdien.',
  point: 'Blodgass {{number}}: {{name}} {{value}}',
  timeline: 'Slik endrer hovedfunnet seg',
  unchanged: 'Hovedfunnet er det samme hele veien.',
  members: 'Blodgasser i tidsrekkefølge',
  addGas: 'Legg til en blodgass',
  typeNewGas: 'Tast inn en ny blodgass',
  noSingleGases:
    'Alle lagrede blodgasser ligger allerede i en serie. Tast inn en ny, eller skann eller lim den inn fra kasuslisten.',
  full: 'Serien er full: den kan ha høyst {{max}} blodgasser.',
  ended: 'Serien er avsluttet. Blodgassene ligger i kasuslisten.',
  saveLabel: 'Lagre merkelappen',
  choose: {
    existing: 'Legg i en serie',
    new: 'Start en serie med en annen blodgass',
    empty: 'En serie trenger minst to blodgasser. Legg inn en til fra kasuslisten, og kom tilbake hit.',
  },
  remove: {
    button: 'Fjern {{label}} fra serien',
    title: 'Fjerne «{{label}}» fra serien?',
    keepsGas: 'Blodgassen beholdes i kasuslisten.',
    endsSeries: 'Med én blodgass igjen avsluttes serien. Begge beholdes i kasuslisten.',
    action: 'Fjern',
  },
};
