export default {
  title: 'Primærforstyrrelse',
  question: 'Hvilken vei har pH gått, og hvilken verdi forklarer det?',
  skipped:
    'Dette trinnet trenger {{absent}}. pH viser hvilken vei balansen er forskjøvet, og pCO₂ viser om ventilasjonen forklarer det.',
  state: { low: 'acidemi', normal: 'normal', high: 'alkalemi' },
  verdict: { unexplained: 'Kan ikke fastslås', noneAbnormal: 'Ingen forstyrrelse på dette trinnet' },
  rule: {
    label: 'Sammenlign med referanseområdene',
    low: 'Acidemi forklares av pCO₂ > {{limits.pCO2.max}} mmHg eller HCO₃⁻ < {{limits.HCO3.min}}',
    high: 'Alkalemi forklares av pCO₂ < {{limits.pCO2.min}} mmHg eller HCO₃⁻ > {{limits.HCO3.max}}',
    normal: 'Acidemi er pH < {{limits.pH.min}}, og alkalemi er pH > {{limits.pH.max}}',
  },
  shiftUp: { label: 'Forskyvning i {{symbol}}', formula: '({{symbol}} − {{baseline}}) / {{baseline}} × 100' },
  shiftDown: {
    label: 'Forskyvning i {{symbol}}',
    formula: '({{baseline}} − {{symbol}}) / {{baseline}} × 100',
  },
  partial: {
    firm: '{{symbol}} forklarer pH, så det foreligger en {{process}}. Om den er den primære, kan ikke avgjøres.',
    possible:
      '{{symbol}} er utenfor referanseområdet. Det er en mulig {{process}}, men kan også være kompensasjon.',
  },
  reasoning: {
    oneExplains: {
      'metabolic acidosis':
        'En pH på {{pH}} er acidemi, og lav HCO₃⁻ ({{HCO3}}) forklarer den. Bikarbonat faller når det forbrukes til å bufre et overskudd av syre, eller tapes via tarm eller nyrer.',
      'metabolic alkalosis':
        'En pH på {{pH}} er alkalemi, og høy HCO₃⁻ ({{HCO3}}) forklarer den. Bikarbonat stiger ved tap av syre eller tilførsel av base, og holder seg høyt når nyrene ikke får skilt ut overskuddet.',
      'respiratory acidosis':
        'En pH på {{pH}} er acidemi, og høy pCO₂ ({{pCO2}}) forklarer den. CO₂ danner syre i vann og hoper seg opp når ventilasjonen ikke holder tritt med produksjonen.',
      'respiratory alkalosis':
        'En pH på {{pH}} er alkalemi, og lav pCO₂ ({{pCO2}}) forklarer den. CO₂ danner syre i vann, så pH stiger når CO₂ luftes ut raskere enn det dannes.',
    },
    otherValue: {
      low: 'Lav {{otherSymbol}} trekker pH motsatt vei og kan derfor ikke være årsaken; trinn 2 tester om dette er forventet kompensasjon.',
      high: 'Høy {{otherSymbol}} trekker pH motsatt vei og kan derfor ikke være årsaken; trinn 2 tester om dette er forventet kompensasjon.',
      normal: '{{otherSymbol}} er innenfor referanseområdet; trinn 2 tester om den burde ha endret seg.',
      absent: 'Uten {{otherSymbol}} kan ikke dette trinnet si om det også foreligger en metabolsk prosess.',
    },
    bothExplain: {
      low: 'En pH på {{pH}} er acidemi, og både høy pCO₂ ({{pCO2}}) og lav HCO₃⁻ ({{HCO3}}) trekker den ned. Kompensasjon ville trukket pH tilbake, så ingen av dem kan være et svar på den andre: dette er to prosesser.',
      high: 'En pH på {{pH}} er alkalemi, og både lav pCO₂ ({{pCO2}}) og høy HCO₃⁻ ({{HCO3}}) trekker den opp. Kompensasjon ville trukket pH tilbake, så ingen av dem kan være et svar på den andre: dette er to prosesser.',
    },
    leadByShift: 'Ut fra hvor mye hver av dem er forskjøvet, tar trinn 2 utgangspunkt i {{process}}.',
    neitherExplains:
      'En pH på {{pH}} er {{state}}, men verken pCO₂ eller HCO₃⁻ er utenfor referanseområdet i den retningen som ville forklart det. pH følger forholdet mellom de to, så små forskyvninger innenfor områdene kan være nok. Forskyvningene peker på {{symbol}}, og en {{process}} er derfor mulig.',
    unexplained:
      'En pH på {{pH}} er {{state}}, men verken pCO₂ eller HCO₃⁻ er forskjøvet i den retningen som ville forklart det. pH følger forholdet mellom de to, så disse verdiene hører ikke sammen. Kontroller dem mot utskriften.',
    byElimination: {
      firm: 'En pH på {{pH}} er {{state}}, og en pCO₂ på {{pCO2}} trekker ikke i den retningen. pH avhenger bare av forholdet mellom HCO₃⁻ og pCO₂, så ved utelukkelse er dette en {{process}}. HCO₃⁻ er ikke oppgitt, og ingen verdi beregnes i stedet.',
      possible:
        'En pH på {{pH}} er {{state}}, og pCO₂ ({{pCO2}}) er innenfor referanseområdet, så ved utelukkelse peker dette mot en {{process}}. Den er bare mulig, fordi pCO₂ trekker samme vei som pH har gått, og kan forklare noe av endringen. HCO₃⁻ er ikke oppgitt, og ingen verdi beregnes i stedet.',
    },
    bothAbnormal: {
      sameDirection:
        'pH ({{pH}}) er normal selv om både pCO₂ ({{pCO2}}) og HCO₃⁻ ({{HCO3}}) avviker. De har gått samme vei, så forholdet mellom dem, som bestemmer pH, er nesten uendret. En kronisk respiratorisk forstyrrelse kan gi dette alene, men det kan også to motsatte prosesser; trinn 2 tester begge.',
      oppositeDirections:
        'pH ({{pH}}) er normal selv om både pCO₂ ({{pCO2}}) og HCO₃⁻ ({{HCO3}}) avviker. De har gått hver sin vei, noe som burde gitt unormal pH, så kontroller verdiene mot utskriften. Trinn 2 tester begge prosessene slik de er oppgitt.',
    },
    oneAbnormal: {
      complete:
        'pH ({{pH}}) er normal, men {{symbol}} avviker. En liten forskyvning i én verdi trenger ikke å bringe pH ut av referanseområdet. En {{process}} er derfor mulig, men disse verdiene fastslår den ikke.',
      withoutHco3:
        'pH ({{pH}}) er normal, men pCO₂ ({{pCO2}}) avviker. Det er en mulig {{process}}. pCO₂ kan også være et svar på en metabolsk prosess, og HCO₃⁻ trengs for å skille dem.',
    },
    noneAbnormal: {
      complete:
        'pH, pCO₂ og HCO₃⁻ er alle innenfor referanseområdet, så dette trinnet gir ingen funn. Tolkningen stopper ikke her: prosesser som trekker hver sin vei, kan oppheve hverandre i alle tre verdiene. Aniongapet i trinn 3 kan likevel avsløre dem.',
      withoutHco3:
        'pH og pCO₂ er innenfor referanseområdet, så dette trinnet gir ingen funn. Uten HCO₃⁻ kalles ikke blodgassen normal, for den metabolske siden er ikke vurdert.',
    },
  },
  cautions: {
    ratio:
      'Etter Henderson–Hasselbalchs ligning avhenger pH av forholdet mellom HCO₃⁻ og pCO₂, ikke av én av dem alene.',
    terms:
      'Acidemi og alkalemi beskriver pH. Acidose og alkalose er prosessene som flytter den, og flere kan virke samtidig. I klinikken brukes acidose og alkalose ofte om begge deler.',
  },
};
