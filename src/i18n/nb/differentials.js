export default {
  title: 'Differensialdiagnoser',
  question: 'Hvilke årsaker gir dette mønsteret?',
  verdict: 'Årsaker som er forenlige med mønsteret',
  reasoning:
    'En blodgass viser prosesser, ikke årsaken til dem, så hvert funn har sin egen liste. En oppgitt verdi som har betydning for en årsak, vises ved siden av den og flytter den opp når verdien peker den veien. Ingen verdi fjerner en årsak.',
  skipped:
    'Listene velges ut fra funnene, og disse verdiene gir ingen. Med pH, pCO₂ og HCO₃⁻ finnes det et mønster å slå opp.',
  noFindings:
    'Listene velges ut fra funnene. De tidligere trinnene ga ingen, så det finnes ikke noe mønster å slå opp.',
  possibleTable: '{{title}} (mulig)',
  tables: {
    highGap: 'Metabolsk acidose med økt aniongap',
    normalGap: 'Metabolsk acidose med normalt aniongap',
    alkalosisLowUrineChloride: 'Metabolsk alkalose med lav u-klorid',
    alkalosisHighUrineChloride: 'Metabolsk alkalose med høy u-klorid',
    respiratoryAcidosis: 'Respiratorisk acidose',
    respiratoryAlkalosis: 'Respiratorisk alkalose',
    lowGap: 'Lavt aniongap',
    acidosisWithHyperventilation: 'Metabolsk acidose med respiratorisk alkalose',
    bothAcidoses: 'Metabolsk og respiratorisk acidose samtidig',
    alkalosisWithRetention: 'Metabolsk alkalose med respiratorisk acidose',
    bothAlkaloses: 'Metabolsk og respiratorisk alkalose samtidig',
    bothMetabolic: 'Metabolsk acidose med metabolsk alkalose',
  },
  notes: {
    noGap: 'Begge listene for metabolsk acidose vises. Aniongapet, fra Na⁺, Cl⁻ og HCO₃⁻, ville skilt dem.',
    urineChloride:
      'Klorid i urin (u-klorid), som ikke oppgis her, skiller de to listene for alkalose: under {{limits.urineChloride.threshold}} {{ionUnit}} er lavt (alkalose som responderer på klorid). Nylig bruk av diuretika gjør prøven upålitelig.',
    serumChloride: {
      low: 'S-klorid ({{Cl}}) er under referanseområdet på {{limits.Cl.range}}. Det avgjør ikke hvilken liste som gjelder.',
      normal:
        'S-klorid ({{Cl}}) er innenfor referanseområdet på {{limits.Cl.range}}. Det avgjør ikke hvilken liste som gjelder.',
      high: 'S-klorid ({{Cl}}) er over referanseområdet på {{limits.Cl.range}}. Det avgjør ikke hvilken liste som gjelder.',
    },
  },
  cautions: {
    incomplete:
      'Listene er ikke fullstendige, og rekkefølgen angir ikke sannsynlighet. Hver kilde fører opp årsaken under dette mønsteret; de korte forklaringene er Trinns egne sammendrag.',
    normalGap:
      'Årsakene til acidose med normalt aniongap skilles ved sykehistorie og s-kalium, og deretter ved ammonium og pH i urin.',
  },
};
