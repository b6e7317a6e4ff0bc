export default {
  disclaimerTitle: 'Kun til undervisning',
  disclaimer:
    'Trinn lærer helsepersonell og studenter å tolke blodgasser. Appen er ikke medisinsk utstyr: den vurderer ingen pasient og tar ingen kliniske beslutninger. Innholdet er ikke gjennomgått av klinikere.',
  accept: 'Jeg forstår at Trinn kun er til undervisning',
};
