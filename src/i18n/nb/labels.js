export default {
  field: 'Merkelapp',
  hint: 'Ingen navn, fødselsdatoer eller ID-numre.',
  useSuggested: 'Bruk «{{label}}»',
  suggested: {
    case: 'Kasus {{number}}',
    series: 'Serie {{number}}',
  },
  problem: {
    tooLong: 'En merkelapp kan ha høyst {{maxLength}} tegn.',
    name: 'Dette ser ut som et navn. En merkelapp skal ikke identifisere en pasient.',
    date: 'Dette ser ut som en fødselsdato. En merkelapp skal ikke identifisere en pasient.',
    idNumber: 'Dette ser ut som et ID-nummer. En merkelapp skal ikke identifisere en pasient.',
  },
};
