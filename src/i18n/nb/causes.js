export default {
  lacticAcidosis: {
    name: 'Laktacidose',
    mechanism:
      'Laktat dannes raskere enn det fjernes, som ved sjokk, sepsis eller kramper, og tar plassen til bikarbonat.',
  },
  ketoacidosis: {
    name: 'Ketoacidose',
    mechanism: 'Insulinmangel, alkohol eller sult gjør fett om til ketosyrer; glukose trenger ikke være høy.',
  },
  kidneyFailure: {
    name: 'Nyresvikt',
    mechanism:
      'Den daglige syremengden skilles ikke ut, og sulfat, fosfat og organiske anioner hoper seg opp.',
  },
  methanol: {
    name: 'Metanol',
    mechanism: 'Omdannes til maursyre.',
  },
  glycols: {
    name: 'Etylenglykol og andre glykoler',
    mechanism: 'Omdannes til syrer; glykolat kan måles som laktat på blodgassapparatet.',
  },
  salicylateAcidosis: {
    name: 'Salisylat',
    mechanism: 'Frikobler den oksidative metabolismen, slik at laktat og ketosyrer hoper seg opp.',
  },
  oxoproline: {
    name: '5-oksoprolin',
    mechanism: 'Langvarig bruk av paracetamol tømmer glutationlagrene, og pyroglutaminsyre hoper seg opp.',
  },
  dLactate: {
    name: 'D-laktat',
    mechanism:
      'Tarmbakterier danner det fra karbohydrat ved korttarm; vanlig laktatmåling fanger det ikke opp.',
  },
  diarrhoea: {
    name: 'Diaré',
    mechanism: 'Bikarbonat tapes i avføringen sammen med kalium, mens klorid holdes tilbake.',
  },
  saline: {
    name: 'Store volumer isotont saltvann',
    mechanism: 'Væsken har mer klorid enn plasma og ikke noe bikarbonat.',
  },
  tubularAcidosis: {
    name: 'Renal tubulær acidose type 1 eller 2',
    mechanism: 'Tubuli klarer ikke å skille ut syre eller reabsorbere bikarbonat; kalium er oftest lavt.',
  },
  lowAldosterone: {
    name: 'Tubulær acidose type 4 eller binyrebarksvikt',
    mechanism: 'Ved for lite aldosteroneffekt holdes både syre og kalium tilbake.',
  },
  intestinalDrainage: {
    name: 'Tap fra tynntarm eller pankreas',
    mechanism: 'Væsken som tapes, er rik på bikarbonat.',
  },
  carbonicAnhydraseInhibitors: {
    name: 'Acetazolamid eller topiramat',
    mechanism: 'Hemmer karboanhydrase, slik at bikarbonat tapes i urinen.',
  },
  urinaryDiversion: {
    name: 'Ureterosigmoidostomi',
    mechanism: 'Tarm i kontakt med urin tar opp klorid og ammonium og skiller ut bikarbonat.',
  },
  vomiting: {
    name: 'Brekninger eller ventrikkelaspirat',
    mechanism: 'Saltsyre tapes, og mangel på klorid og volum hindrer nyrene i å skille ut bikarbonat.',
  },
  diuretics: {
    name: 'Slyngediuretika eller tiazider',
    mechanism: 'Klorid, volum og syre tapes i urinen; u-klorid er høy mens middelet virker, og lav etterpå.',
  },
  afterHypercapnia: {
    name: 'Posthyperkapni',
    mechanism: 'pCO₂ faller raskt, mens bikarbonatet som nyrene har holdt tilbake, blir igjen.',
  },
  mineralocorticoidExcess: {
    name: 'Hyperaldosteronisme, Cushings syndrom eller lakris',
    mechanism: 'For stor mineralkortikoid effekt får nyrene til å bytte syre og kalium mot natrium.',
  },
  alkaliLoad: {
    name: 'Basetilførsel, som ved melk-alkali-syndrom',
    mechanism: 'Base tilføres raskere enn nyrene kan skille den ut.',
  },
  potassiumDepletion: {
    name: 'Kaliummangel',
    mechanism: 'Hydrogenioner går inn i cellene, og nyrene skiller ut mer syre.',
  },
  saltWastingTubulopathy: {
    name: 'Bartters eller Gitelmans syndrom',
    mechanism: 'En arvelig transportdefekt virker som et vedvarende diuretikum.',
  },
  obstructiveLungDisease: {
    name: 'Kols, alvorlig astma eller pneumoni',
    mechanism: 'Dødromsventilasjon og pustearbeid overstiger det muskulaturen klarer.',
  },
  sedatives: {
    name: 'Opioider eller sedativer',
    mechanism: 'Demper respirasjonssenteret i hjernestammen.',
  },
  brainLesionHypoventilation: {
    name: 'Skade eller sykdom i hjernen',
    mechanism: 'Skade på eller trykk mot respirasjonssenteret reduserer ventilasjonen.',
  },
  neuromuscularWeakness: {
    name: 'Nevromuskulær svakhet',
    mechanism:
      'Ved Guillain–Barrés syndrom, myasteni eller etter muskelrelaksantia er respirasjonsmuskulaturen for svak.',
  },
  chestWall: {
    name: 'Toraksskade, deformitet eller pneumotoraks',
    mechanism: 'Lungene får ikke utvidet seg nok ved hvert åndedrag.',
  },
  upperAirway: {
    name: 'Øvre luftveisobstruksjon',
    mechanism: 'For lite luft passerer hinderet.',
  },
  equipmentDeadSpace: {
    name: 'Dødrom i pusteutstyr',
    mechanism: 'Utåndet CO₂ pustes inn igjen.',
  },
  lungDisease: {
    name: 'Pneumoni, lungeødem eller astma',
    mechanism: 'Reseptorer i den syke lungen stimulerer ventilasjonen.',
  },
  hypoxaemia: {
    name: 'Hypoksemi',
    mechanism: 'Lav pO₂ stimulerer karotislegemene, og CO₂ luftes ut.',
  },
  pulmonaryEmbolism: {
    name: 'Lungeemboli',
    mechanism: 'Både lungereflekser og hypoksemi stimulerer ventilasjonen.',
  },
  sepsisOrFever: {
    name: 'Sepsis eller feber',
    mechanism: 'Inflammasjonsmediatorer og høy temperatur stimulerer respirasjonssenteret.',
  },
  painOrAnxiety: {
    name: 'Smerter eller angst',
    mechanism: 'Høyere hjernesentre driver ventilasjonen utover det stoffskiftet krever.',
  },
  salicylateAlkalosis: {
    name: 'Salisylat',
    mechanism: 'Stimulerer respirasjonssenteret direkte.',
  },
  liverFailureOrPregnancy: {
    name: 'Leversvikt eller graviditet',
    mechanism: 'Progesteron, og stoffer som leveren ikke får fjernet, stimulerer ventilasjonen.',
  },
  brainLesionHyperventilation: {
    name: 'Skade eller sykdom i hjernen',
    mechanism: 'Irritasjon av respirasjonssenteret, eller bortfall av hemming, øker ventilasjonen.',
  },
  overVentilation: {
    name: 'Overventilering på respirator',
    mechanism: 'Innstilt minuttvolum fjerner CO₂ raskere enn det dannes.',
  },
  measurementError: {
    name: 'Målefeil',
    mechanism: 'Gapet er en liten differanse mellom store tall, så feil i ett av dem slår ut.',
  },
  lowAlbumin: {
    name: 'Hypoalbuminemi',
    mechanism: 'Albumin er det viktigste umålte anionet; et justert gap har allerede tatt hensyn til det.',
  },
  paraprotein: {
    name: 'Paraprotein',
    mechanism: 'IgG er positivt ladet og balanseres av klorid.',
  },
  lithium: {
    name: 'Litium',
    mechanism: 'Er et kation som ikke er med i regnestykket.',
  },
  halides: {
    name: 'Bromid eller jodid',
    mechanism: 'Apparatet måler dem som klorid.',
  },
  salicylateMixed: {
    name: 'Salisylatforgiftning',
    mechanism: 'Stimulerer ventilasjonen og gir samtidig opphopning av syrer.',
  },
  septicShock: {
    name: 'Sepsis med sjokk',
    mechanism: 'Inflammasjonen driver ventilasjonen mens laktat hoper seg opp.',
  },
  heartAndKidneyFailure: {
    name: 'Hjertesvikt med nyresvikt',
    mechanism: 'Lungestuvning driver ventilasjonen mens nyrene holder tilbake syre.',
  },
  respiratoryFailureWithLactate: {
    name: 'Respirasjonssvikt med vevshypoksi',
    mechanism: 'CO₂ hoper seg opp mens vev med oksygenmangel danner laktat.',
  },
  copdWithChlorideLoss: {
    name: 'Kols med diuretika eller brekninger',
    mechanism: 'CO₂ hoper seg opp mens syre og klorid tapes.',
  },
  diureticsWithPneumonia: {
    name: 'Diuretika og pneumoni',
    mechanism: 'Diuretika hever bikarbonat mens lungesykdommen driver ventilasjonen.',
  },
  vomitingWithHeartFailure: {
    name: 'Brekninger og hjertesvikt',
    mechanism: 'Magesyre tapes mens lungestuvning driver ventilasjonen.',
  },
  acidosisWithAlkaliGain: {
    name: 'Acidose med økt gap og samtidig brekninger, diuretika eller tilført bikarbonat',
    mechanism: 'Den ene prosessen forbruker bikarbonat mens den andre fyller på.',
  },
};
