export default {
  add: {
    scan: 'Skann',
    paste: 'Lim inn',
    type: 'Tast inn',
  },
  empty: {
    title: 'Ingen blodgasser ennå',
    text: 'Skann en utskrift, lim inn verdiene eller tast dem inn, og følg tolkningen trinn for trinn.',
  },
  delete: {
    button: 'Slett {{label}}',
    title: 'Slette «{{label}}»?',
    case: 'Blodgassen slettes fra denne enheten. Det kan ikke angres.',
    series: 'Bare serien slettes. De {{size}} blodgassene beholdes som enkeltkasus.',
  },
};
