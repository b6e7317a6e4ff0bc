const defineQualifier = (qualifier, pattern) => ({ type: 'qualifier', qualifier, pattern });
const defineOtherTime = (pattern) => ({ type: 'modifier', qualifier: 'otherTime', pattern });
const defineChange = (pattern) => ({ type: 'connector', isChange: true, pattern });

/**
 * The words that give a label or a number its meaning, in English and the Nordic languages. Patterns follow
 * the rules of formats.js, and the first match wins. Any other word between a label and a number blocks the
 * number.
 */
export const KEYWORDS = [
  // Phrases that contain a label or a keyword without meaning it.
  { type: 'word', pattern: /(?:may|might|will|would|should|could|can|must|shall|to|not) be/ },
  { type: 'word', pattern: /since yesterday|siden i går|urine output|urinary (?:tract|retention|catheter)/ },
  { type: 'word', pattern: /(?:at|ved|vid) ph =? 7[.,]40?(?!\d)/ },
  // A pressure difference: "P(A-a)O2", "P(v-a)CO2".
  { type: 'word', pattern: /p \((?:a|c?v)-(?:a|c?v|et)\) c?o2/ },

  // Phrases that open a passage without results, and begin with a word that is another keyword by itself.
  { type: 'dose', pattern: /(?:plasma-?lyte|hartmann'?s|ringer-?acetat|saline)(?= \()/ },
  { type: 'target', pattern: /normal(?= ph (?:is|er) \d)/ },

  { type: 'time', pattern: /kl\.? \d\d?(?:[.,:]?\d\d)?|(?:day|dag) \d\d?(?![.,]?\d)/ },
  { type: 'pastTime', pattern: /yesterday|ago|previously|last (?:week|month|year|admission|visit)/ },
  { type: 'pastTime', pattern: /i (?:går|fjor)|forrige|(?:dager|uker?|måned(?:er)?|år) siden/ },
  {
    type: 'pastTime',
    pattern: /in? (?:januar|februar)y?|in? (?:mar(?:ch|s)|april|ma[iy]|ju[ln][eiy]|august)/,
  },
  { type: 'pastTime', pattern: /in? (?:septem|o[ck]to|novem|de[cs]em)ber/ },
  { type: 'route', pattern: /(?:i\.v\.?|iv|p\.o\.?|po)(?!\d)/ },
  { type: 'roomAir', pattern: /(?:room|ambient|on|breathing) air|(?:on )?ra|romluft|rumsluft|på luft/ },
  { type: 'oxygen', pattern: /o2(?! -? (?:sat|met))|oxygen(?! sat)|oksygen|venturi/ },
  { type: 'birthDate', pattern: /dob|d\.o\.b|birth(?: date)?|born|født|fødselsdato|f\.dato/ },

  // Units that no analyte is reported in: flows, other concentrations, doses and durations.
  {
    type: 'foreignUnit',
    isFlow: true,
    pattern: /l \/ min|lpm|lit(?:er|re)s?|l(?= (?:o2|nc|o[xk]|via|nas|på))/,
  },
  {
    type: 'foreignUnit',
    pattern: /(?:[mnuµμp]?(?:mol|g|eq)|mcg|i?u|ml) \/ (?:[dm]?l|kg|hr?|t|min|day|d|24 h)/,
  },
  {
    type: 'foreignUnit',
    pattern: /mmol|meq|mg|mcg|g|grams?|ml|amps?|ampoules?|tabs?|vol %|percent|prosent|x/,
  },
  {
    type: 'foreignUnit',
    pattern: /(?:hour|hr|minute|min|day|week|year|time)s?|timer|minutter|dager|døgn|år/,
  },
  { type: 'foreignUnit', pattern: /\/(?:hr?|hour|min|day|døgn|kg)/ },
  // A sign written after its number, as in "BE 8 negative", must not give the unsigned number.
  { type: 'foreignUnit', pattern: /neg(?:ativ[et]?)?(?= (?:[.,;)]|$))/ },

  {
    type: 'referenceHeading',
    pattern: /(?:reference|ref\.?|normal|standard|patient|critical|reportable) (?:range|interval|limit)s?/,
  },
  {
    type: 'referenceHeading',
    pattern: /(?:reference|normal) values?|normal (?:[av]bg|blood gas)(?: values|(?= :))/,
  },
  { type: 'referenceHeading', pattern: /(?:referanse|ref\.?|normal) (?:områder?|verdi(?:er)?|intervall)/ },
  { type: 'reference', pattern: /normalt?|reference|referanse|ref\.?|range|n(?= [=:])|nl|nv/ },

  defineQualifier('standard', /standard(?:ised|ized|isert)?|(?:stand|stdn?|p?st)\.?/),
  defineQualifier('actual', /actual|aktuell?t?|a[ck]t\.?/),
  defineQualifier('extracellular', /ec[ftv]|vv|extracellular(?: fluid)?|ekstracellulær/),
  defineQualifier('blood', /b|vt|(?:whole )?blood(?! gas)|blod|fullblod|wb|bld/),
  defineQualifier('corrected', /(?:temp(?:erature?)?\.?-? )?(?:corrected|korrigerte?|[ck]orr\.?)/),
  defineQualifier('corrected', /at (?:patient|pt)(?:'s)? temp(?:erature)?|tc/),
  defineQualifier('letterT', /t/),
  defineQualifier('arterial', /arterial|arteriell?[te]?|arterieblod|art\.?|ab/),
  defineQualifier(
    'venous',
    /(?:mixed |central )?venous|(?:sentral)?ven[øö]s[te]?|venos[ao]|veneblod|ven\.?|vb/,
  ),
  defineQualifier('capillary', /capillary|kapill[æä]r(?:t|blod)?|capilar|cap|kap|kb/),
  defineQualifier('plasma', /serum|plasma|f?[ps](?=-)|p/),
  defineQualifier('totalCo2', /total|totalt|content/),
  defineQualifier('neutral', /c|e|calc(?:ulated)?\.?|beregnet|measured|målt|poct?|i-?stat|ion|units?/),
  defineQualifier('neutral', /levels?|lvl|concentration|random|fasting|fastende/),

  // Words that announce blood results.
  { type: 'panelName', qualifier: 'arterial', pattern: /abgs?|a-gass?|arteriegass/ },
  { type: 'panelName', qualifier: 'venous', pattern: /vbgs?|v-gass?|venegass/ },
  { type: 'panelName', pattern: /(?:blood )?gas(?:es)?|(?:blod)?gass?(?:en|er|verdier)?|bg|syre-?base/ },
  { type: 'panelName', pattern: /labs|laboratory|results|resultater|blodprøver|bmp|cmp|chemistry/ },
  { type: 'panelName', pattern: /electrolytes|elektrolytter|(?:acid|alkal)os(?:is|e)/ },
  {
    type: 'sampleWord',
    pattern: /(?:sample )?type|sample|specimen|source|(?:blod)?prøve(?:type|materiale)?/,
  },

  // Words that make the label directly after them another quantity.
  { type: 'modifier', pattern: /(?:[dt]?u|sp|csv|plv?|asc?|dv|f|ag)(?= -)|delta|Δ|vit(?:amin)?\.?/ },
  { type: 'modifier', pattern: /alveol[aæ]r|a-a d?|end-? tidal|et|transcutaneous|transkutan|ringer'?s?/ },
  { type: 'modifier', pattern: /adjusted|exp\.?/ },
  { type: 'modifier', pattern: /bed|room|seng|rom|stue|operat[oø]r|dr\.?/ },
  {
    type: 'modifier',
    pattern: /(?:change|rise|fall|drop|increase|decrease) in|(?:endring|stigning|fall|økning) i/,
  },
  { type: 'modifier', pattern: /(?:or|eller) (?:less|more|lower|higher|below|above|lavere|høyere)/ },

  // Modifiers that refer to another moment, and so also apply to the labels listed after the first.
  defineOtherTime(/(?:at )?baseline|previous|prior|usual|tidligere|habituell/),
  defineOtherTime(/peak|nadir|max(?:imum)?|minimum|highest|lowest|høyeste|laveste/),
  defineOtherTime(/once|when|unless|når/),

  // Tests whose names contain the labels in `containedAnalytes`.
  { type: 'otherTest', containedAnalytes: ['pH'], pattern: /[ck]al[cs]ium(?:ion|jon)?|[cin]?ca(?:2\+)?/ },
  {
    type: 'otherTest',
    containedAnalytes: ['Na', 'K', 'Cl', 'HCO3'],
    pattern: /(?:a[a-z]{0,4})?gapc?|ag/,
  },

  // Words that open a passage without blood results.
  {
    type: 'specimen',
    pattern: /urin[a-zø]{0,9}|ua|dipstick|csf|cerebrospinal|spinal(?:væske)?|pleura(?:l fluid|l|væske)?/,
  },
  {
    type: 'specimen',
    pattern: /ascitic|(?:peritoneal|synovial|drain) fluid|gastric|stool|dialysate?|dialysis bath/,
  },
  { type: 'target', pattern: /aim(?:s|ing)?|target(?:s|ing)?|goals?|keep|maintain|if|until|plan|titrate/ },
  { type: 'target', pattern: /(?:behandlings)?mål|tilstreb(?:e|es)?|sikt(?:e|er)?|hvis|dersom|inntil/ },
  { type: 'target', pattern: /expect(?:ed|s)?|predicted|forventet|winter'?s?/ },
  { type: 'dose', pattern: /given?|gave|received|administered|started|infus(?:ed?|ion|jon)|bolus|replaced?/ },
  { type: 'dose', pattern: /hold|medications?|gitt|gis?|fikk|fått|startet|tilsatt/ },

  // Words that announce a later value, but may not stand between a label and its number.
  { type: 'word', isChange: true, pattern: /then|later|repeat|recheck(?:ed)?|deretter|senere|kontroll/ },

  // Words that may stand between a label and its number.
  defineChange(/(?:rose|risen|fell|fallen|dropped|increased|decreased|improved|worsened|cleared) to/),
  defineChange(/(?:now )?(?:up|down|rising|falling|improving) to|now|nå/),
  defineChange(/(?:steg|steget|stigende|falt|fallende|sank|økte|økt|opp|ned) til/),
  { type: 'connector', pattern: /(?:low|high|elevated|raised|normal|stable|came back) (?:at|to)/ },
  { type: 'connector', pattern: /of|is|was|still|only|remain(?:s|ed)|på|er|var|fortsatt/ },
  { type: 'connector', pattern: /(?:your )?values?|latest|result(?:at)?|verdi|svar/ },
  { type: 'connector', pattern: /view trends|pluss?|(?:at|ved)(?= \d\d(?:[.,]\d)? (?:°|c\b))/ },
  { type: 'listConnector', pattern: /were|are|respectively|henholdsvis|hhv\.?/ },
  { type: 'conjunction', pattern: /and|og|och/ },
  { type: 'minus', pattern: /minus|neg(?:ative?)?(?= \d)/ },
  { type: 'comparison', pattern: /below|above|under|over|(?:less|greater|more) than/ },
  { type: 'flag', pattern: /hh?|ll?|n|high|low|høy|lav|crit(?:ical)?|abnormal|panic|final/ },
  { type: 'placeholder', pattern: /incalculable|komm|pending|n\/a|cnc|mangler|ikke utført/ },
];
