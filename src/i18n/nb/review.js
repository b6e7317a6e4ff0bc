export default {
  title: 'Se over verdiene',
  typeTitle: 'Tast inn en blodgass',
  introduction: 'Hopp over det du ikke har. Ingenting antas.',
  scanIntroduction: 'Kontroller hver skannet verdi mot originalen, og bekreft eller rett den.',
  groups: {
    acidBase: 'Syre-base',
    anionGap: 'Til aniongapet',
    other: 'Andre verdier',
    details: 'Om blodgassen',
  },
  origin: {
    type: 'tastet',
    paste: 'limt inn',
    scan: 'skannet',
    qr: 'fra QR',
  },
  sample: {
    arterial: 'Arteriell prøve',
    venous: 'Venøs prøve',
    capillary: 'Kapillær prøve',
  },
  analyse: 'Analyser',
  next: 'Neste',
  done: 'Ferdig',
  confirm: 'Bekreft',
  toggleSign: 'Bytt fortegn på BE',
  changeUnit: '{{unit}}. Bytt enhet for {{symbol}} til {{otherUnit}}',
  readFrom: 'Lest fra «{{label}}».',
  unitFromSettings: 'Ingen enhet var oppgitt; {{unit}} er hentet fra Innstillinger.',
  inYourUnit: 'Tilsvarer {{value}}.',
  useCalculated: 'Bruk beregnet verdi, {{value}}',
  skipped: {
    standardBicarbonateOnly:
      'Teksten har bare standard bikarbonat, der virkningen av pCO₂ er fjernet. Metoden trenger aktuell bikarbonat, så feltet står tomt.',
    bound: 'Står tomt: teksten oppgir bare «mindre enn» eller «større enn», ingen verdi.',
    outsideLimits: 'Står tomt: tallet som ble lest, er utenfor tillatt område. Se på originalen.',
    ambiguous: 'Står tomt: teksten kan leses på flere måter her. Se på originalen.',
  },
  problem: {
    notANumber: 'Dette er ikke et vanlig tall. Bruk sifre og høyst ett desimalkomma.',
    outOfRange: 'Tillatt område: {{min}} til {{max}}.',
    unconfirmed: 'Bekreft eller rett denne skannede verdien først.',
    noValues: 'Oppgi minst én verdi.',
  },
  fio2Hint: 'Oppgi {{fractions}} eller {{percentages}} %, eller la feltet stå tomt.',
  sampleTime: {
    label: 'Prøvetidspunkt',
    set: 'Velg dato og klokkeslett',
    clear: 'Fjern prøvetidspunktet',
  },
  leave: {
    title: 'Forkaste ulagrede verdier?',
    message: 'Det du har lagt inn her, er ikke lagret.',
    discard: 'Forkast',
    stay: 'Fortsett å redigere',
  },
  full: {
    title: 'Ikke plass til flere blodgasser',
    message:
      'Trinn lagrer høyst {{maxCount, number}} blodgasser, så denne ble ikke lagret. Slett en fra kasuslisten for å få plass.',
  },
};
