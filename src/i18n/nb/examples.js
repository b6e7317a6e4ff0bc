export default {
  title: 'Eksempler',
  introduction: 'Oppdiktede blodgasser å øve på. Åpne en og velg «Prøv selv først».',
  label: 'Eksempel {{number}}',
};
