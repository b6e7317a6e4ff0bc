// Everything that a format report may contain. No entry may be a name, or spell one together with
// other entries.

const TEST_NAME_STEMS = [
  'natr(?:i[ou]m?)?|s[oó]d(?:i[ou]m?|yum)?',
  'kalium|kalij|potas{1,2}(?:i[ou]m?|yum)?|potássio',
  '(?:ch?|k)lor(?:id[ei]?|ures?|uro|o|eto)?',
  '[ck]al[cs][iy][ou]m?|magnesi[ou]m?|lith?ium|phosph?ate?|fosfat|phos',
  'gl[uiy][ck](?:o[sz][aei]?|oosi|osio|[eé]mi[ae])?|glu|sugar|blodsukker|blutzucker',
  'la[ckt]t(?:at[eo]?s?|aat|aatti|ic)?',
  'alb[uü]mii?n[aei]?|protein',
  'bi[ck]arb|[ck]arb(?:on(?:aa?t[eoi]?s?|aatti)?)?|bi[ck]arbon(?:aa?t[eoi]?s?|aatti)|hydrogen',
  'dio(?:x|ks)(?:ide?)?|kohlendioxid|o(?:x|ks)ygen|oxy|sauerstoff',
  'base(?:n(?=[aüe][bx]))?|excess?o?|deficit|[oöü][vb]ers(?:kudd?|kott|chuss)|underskudd?|abweichung|basöverskott',
  'acid(?:ity|ité|ez)?|alkalinity|surhet(?:sgrad)?',
  'an[ij]on|a?n?gap|osm(?:o|olality|olalitet)?',
  'h[aä]?e?moglobine?|h[aä]?e?mato[ck]ritt?|bilirubin|[ck]reat(?:inine?)?|urea|ketones?',
  'saturation|metning|tension|pressure|partial|trykk|baro',
  'standard|std|a[ck]t(?:ual|uell)?|total|ioni[sz]ed|ionisert|fritt|ec[fv]|calc',
  'arteri(?:al|ell)|venous|venøs|capillary|kapillær|blood|blodgass|serum|plasma',
];

const TEST_SYMBOLS = [
  'ph(?:art|ven|cap|v|c|t|st)?',
  '[cm]?(?:na|k|cl)|[cmn]?ca|i?mg',
  's?be(?:ecf|b|c|v)?|abec|sbc|bb|xs',
  'lac|alb|pot|chl|hct|hgb|t?hb|f?(?:co|met|h)hb|t?bil|p50',
];

/**
 * A test name in one of several languages, or a compound of such names, with an analyser's prefix and suffix.
 */
export const TEST_NAME = new RegExp(
  `^(?:(?:ct?|m)?(?:${TEST_NAME_STEMS.join('|')}){1,3}c?|c?(?:${TEST_SYMBOLS.join('|')})2?c?)$`,
  'i',
);

/** A gas formula with the short affixes that analysers add: "PaCO2", "cHCO3act", "FO2Hb". */
export const GAS_FORMULA =
  /^(?:[pscft][aviptc]?|et|aad)?(?:c?[o0]2|hc[o0]3)(?:[a-z]|a[ck]t|art|ven|std?|sat|hb|ct)?$/i;

/** A word that qualifies a test name and is kept only as part of one: "cHCO3-(P,st)c", "aB-pH". */
export const QUALIFIER = /^(?:[abcepstuvi]|[avk]b|st|ox|vt|vv|sp)$/i;

/**
 * An unknown label that cannot be a name or a set of initials: an analyser symbol such as "iZn", or an
 * abbreviation without vowels in mixed case such as "Sdm".
 */
export const SYMBOL_SHAPE =
  /^(?:(?:ct|[cipmnst])[A-Z][a-z]?|[cipmnst]?[B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]{2,3})$/;

const AMOUNT = '(?:[mµμunp]?(?:mo[l1i]|eq|val|g|osm)|i?u)';
const VOLUME = '(?:[dm]?[l1i]|kg)';

/** A unit of pressure or concentration, or a percentage, at the start of a text. */
export const LEADING_UNIT = new RegExp(
  `^(?:${AMOUNT}/${VOLUME}|mm ?hg|[kh]pa|torr|mbar|mmol|(?:vol|mg|g)? ?%)(?![a-zà-ÿ])`,
  'i',
);

/** A word that marks its line as being about a person, a place, a time or a device. */
export const HEADER_WORD = new RegExp(
  '(?:^|[^a-zà-ÿ])(?:' +
    'name|navn|pa[st]ient|pt|id|mrn|nhs|dob|birth|born|født|fødsels[a-z]{0,6}|fnr|age|alder|år|years?|sex|kjønn|' +
    'ward|bed|room|avd|avdeling|post|seng|rom|operat[oø]r|user|bruker|dr|doctor|lege|hospital|sykehus|serial' +
    ')(?![a-zà-ÿ])',
  'i',
);
