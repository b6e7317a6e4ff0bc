import { hasNameStructure, LISTED_NAMES } from './nameShape';
import { createWordSet } from './text';
import { hasClinicalAffix, isDerivedWord, LISTED_WORDS } from './vocabulary';
import { AMBIGUOUS_GIVEN_NAMES, AMBIGUOUS_SURNAMES } from './wordLists/ambiguousNames';
import { LETTERED_NOUNS, NAME_PARTICLES } from './wordLists/contextWords';
import { COMMON_SURNAME_EPONYMS, EPONYM_NOUNS, EPONYMS } from './wordLists/eponyms';

const ambiguousGivenNames = createWordSet(AMBIGUOUS_GIVEN_NAMES);
const ambiguousSurnames = createWordSet(AMBIGUOUS_SURNAMES, EPONYMS);
const commonSurnameEponyms = createWordSet(COMMON_SURNAME_EPONYMS);
const eponymSuccessors = createWordSet(EPONYM_NOUNS, EPONYMS);
const letteredNouns = createWordSet(LETTERED_NOUNS);
const nameParticles = createWordSet(NAME_PARTICLES);

// Captures a word without its "'s" or "'t", and the separator that follows it.
const WORD_AND_SEPARATOR = /((?:o')?[a-z]+)(?:'[st]\b)?([^a-z]*)/gi;
const CAMEL_CASE_BOUNDARY = /([a-z]{2})([A-Z])/g;
const ONE_LETTER_WORDS = ['a', 'i'];
const VOWEL = /[aeiouy]/;
const SHORT_ACRONYM = /^[A-Z]{2,3}$/;
const SYMBOL_SUFFIX = /^(?:[\d+/=-]| \d)/;
const UNIT_PREFIX = /(?:\d|\/)$/;

function removePossessive(word) {
  return word.replace(/(...)s$/, '$1');
}

function isEponymUse(token, next) {
  const isEponym =
    commonSurnameEponyms.has(token.word) || commonSurnameEponyms.has(removePossessive(token.word));
  return isEponym && eponymSuccessors.has(next?.word);
}

/** A letter is an initial unless it is a symbol ("K 5.9"), a unit ("2L"), an index ("bay A") or a word. */
function isInitial(token, previous) {
  if (SYMBOL_SUFFIX.test(token.separator) || UNIT_PREFIX.test(previous?.separator ?? '')) return false;
  if (token.separator.startsWith('.')) return true;
  return !ONE_LETTER_WORDS.includes(token.text) && !letteredNouns.has(previous?.word);
}

function classifyToken(token, previous, next) {
  const { word } = token;
  if (word.length === 1) return isInitial(token, previous) ? 'initial' : 'vocabulary';
  if (isEponymUse(token, next) || ambiguousSurnames.has(word)) return 'ambiguousSurname';
  if (ambiguousGivenNames.has(word)) return 'ambiguousGivenName';
  if (nameParticles.has(word)) return 'particle';
  if (LISTED_NAMES.has(word)) return 'name';
  if (LISTED_WORDS.has(word) || !VOWEL.test(word)) return 'vocabulary';

  const stem = removePossessive(word);
  if (ambiguousSurnames.has(stem)) return 'ambiguousSurname';
  if (LISTED_NAMES.has(stem)) return 'name';
  if (hasClinicalAffix(word)) return 'vocabulary';
  if (isDerivedWord(word)) return 'derived';
  if (hasNameStructure(word) || hasNameStructure(stem)) return 'name';
  return SHORT_ACRONYM.test(token.text) ? 'acronym' : 'unknown';
}

/**
 * Splits normalised `label` into `{ text, word, separator, kind }`. `word` is `text` in lower case and
 * `separator` is everything up to the next token. `kind` is 'name', 'ambiguousGivenName', 'ambiguousSurname',
 * 'initial', 'particle', 'vocabulary', 'derived' (from the vocabulary), 'acronym' or 'unknown'.
 */
export function tokeniseLabel(label) {
  const matches = label.replace(CAMEL_CASE_BOUNDARY, '$1 $2').matchAll(WORD_AND_SEPARATOR);
  const tokens = Array.from(matches, ([, text, separator]) => ({
    text,
    word: text.toLowerCase(),
    separator,
  }));
  return tokens.map((token, index) => ({
    ...token,
    kind: classifyToken(token, tokens[index - 1], tokens[index + 1]),
  }));
}
