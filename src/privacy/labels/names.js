import { computeNameScore } from './nameShape';
import { createWordSet } from './text';
import { tokeniseLabel } from './tokens';
import { LISTED_WORDS } from './vocabulary';
import { AMBIGUOUS_TITLES, PERSON_NOUNS, TITLES } from './wordLists/contextWords';

// The name score above which an unknown word is refused. Context that suggests a name lowers the threshold.
const NAME_SCORE_THRESHOLDS = { alone: -0.05, inContext: -0.3, capitalisedInContext: -0.5 };

const titles = createWordSet(TITLES);
const ambiguousTitles = createWordSet(AMBIGUOUS_TITLES);
const personNouns = createWordSet(PERSON_NOUNS);

const NAME_PART_KINDS = ['unknown', 'ambiguousGivenName', 'ambiguousSurname', 'particle'];
const NAME_SEPARATOR = /^[ .,:_'-]+$/;
const TITLE_CASE_WORD = /^[A-Z]+[a-z]/;
const LEADING_CAPITAL = /^[A-Z]/;
const TWO_CAPITALS = /^[A-Z]{2}$/;
const DOTTED_ABBREVIATION = /\b[a-z](?:\.[a-z]\b){2,}/gi;
// Cyrillic to Ethiopic, then the East Asian scripts. Greek is left out because it supplies clinical symbols.
const NON_LATIN_LETTER = /[\u0400-\u139f\u3040-\u9fff]/;

// Wording that contains a listed name or resembles initials.
const CLINICAL_PHRASES = [
  /\b(?:i\.[vmoe]|I\.[vV]|p\.o|s\.c|e\.g|f\.eks)\b/g,
  /\bper[ -](?:os|oral|rectum|min|minutt?e?|hour|time|day|dag|dogn|week|uke|kg)\b/gi,
  /\bper[ -](?:l|liter|litre|cent|proto[ck]oll?)\b/gi,
  /\b(?:stevens?[ -]johnsons?|siggaard[ -]andersens?|miller[ -]fisher)\b/gi,
  /\b(?:adams[ -]stokes|creutzfeldt[ -]jakobs?)\b/gi,
  /\b(?:morbus|mb\.?) wilson\b|\bfrank[ -]starling\b|\bvon willebrands?\b|\bst\.? olavs\b/gi,
  /\bjan\.? 20\d\d\b|\b\d\d?\.? jan$/gi,
];

function removeClinicalPhrases(text) {
  return CLINICAL_PHRASES.reduce((remainder, phrase) => remainder.replace(phrase, '/'), text);
}

/** Rewrites listed abbreviations such as "D.K.A." without points, so that they are not read as initials. */
function joinAbbreviations(text) {
  return text.replace(DOTTED_ABBREVIATION, (abbreviation) => {
    const letters = abbreviation.replace(/\./g, '');
    return LISTED_WORDS.has(letters.toLowerCase()) ? letters : abbreviation;
  });
}

const isNamePart = (token) => NAME_PART_KINDS.includes(token.kind);
const isVocabulary = (token) => token.kind === 'vocabulary' || token.kind === 'derived';
const isInitialPair = (token) => TWO_CAPITALS.test(token.text) && !LISTED_WORDS.has(token.word);
const isTitleCase = (token) => TITLE_CASE_WORD.test(token.text);
const isDottedInitial = (token) => token.kind === 'initial' && token.separator.startsWith('.');
const isSpelledLikeName = (token, threshold) =>
  token.kind === 'unknown' && computeNameScore(token.word) > threshold;

function isNameAlone(token) {
  return token.kind === 'name' || isSpelledLikeName(token, NAME_SCORE_THRESHOLDS.alone);
}

function isNameInContext(token) {
  const { inContext, capitalisedInContext } = NAME_SCORE_THRESHOLDS;
  return isSpelledLikeName(token, LEADING_CAPITAL.test(token.text) ? capitalisedInContext : inContext);
}

/** A name can be an inflection or a compound of listed words by chance, as "Chester" is of "chest". */
function isDerivedNamePart(token) {
  return token.kind === 'derived' && computeNameScore(token.word) > NAME_SCORE_THRESHOLDS.inContext;
}

/** "fru Lang", "dr cushing", "Mr Bone", "patient Trestle", "pt JS" */
function isTitledName(first, second) {
  if (titles.has(first.word)) return true;
  if (personNouns.has(first.word)) return isNameInContext(second) || isInitialPair(second);
  if (!ambiguousTitles.has(first.word)) return false;
  return !isVocabulary(second) || (isTitleCase(first) && isTitleCase(second));
}

/** "J. Ward", "Trestle K", "O.N." */
function isInitialledName(first, second) {
  if (isDottedInitial(first))
    return isNamePart(second) || isDerivedNamePart(second) || second.kind === 'initial';
  if (isDottedInitial(second)) return isNamePart(first);
  const hasInitial = first.kind === 'initial' || second.kind === 'initial';
  return hasInitial && [first, second].some(isNameInContext);
}

/** "Dag Winters", "White, May", "Sterling Trestle" */
function isFullName(first, second) {
  if (!isNamePart(first) || !isNamePart(second)) return false;
  const [givenName, surname] = first.separator.includes(',') ? [second, first] : [first, second];
  if (givenName.kind === 'ambiguousGivenName' && surname.kind === 'ambiguousSurname') return true;
  return [first, second].some(isNameInContext);
}

/** "Máret Gaup" */
function isFullNameWithDerivedPart(first, second) {
  const tokens = [first, second];
  return (
    tokens.some(isDerivedNamePart) &&
    tokens.some((token) => isSpelledLikeName(token, NAME_SCORE_THRESHOLDS.inContext))
  );
}

const NAME_PAIR_RULES = [isTitledName, isInitialledName, isFullName, isFullNameWithDerivedPart];

function isNamePair(first, second) {
  return NAME_SEPARATOR.test(first.separator) && NAME_PAIR_RULES.some((rule) => rule(first, second));
}

/** Tests normalised `text` for a personal name. Text in a script that the word lists lack counts as a name. */
export function containsName(text) {
  if (NON_LATIN_LETTER.test(text)) return true;
  const tokens = tokeniseLabel(joinAbbreviations(removeClinicalPhrases(text)));
  return tokens.some(isNameAlone) || tokens.slice(1).some((token, index) => isNamePair(tokens[index], token));
}
