import { createWordSet, listSplits } from './text';
import {
  CLINICAL_ROOTS,
  CLINICAL_SUFFIXES,
  INFLECTION_SUFFIXES,
  NAME_SUFFIXES,
  WORD_PREFIXES,
} from './wordLists/affixes';
import { ABBREVIATIONS, CLINICAL_TERMS } from './wordLists/clinicalWords';
import { ENGLISH_WORDS } from './wordLists/englishWords';
import { NORWEGIAN_WORDS } from './wordLists/norwegianWords';

const MIN_STEM_LENGTH = 3;
// Shorter names split into two words by chance.
const MIN_COMPOUND_LENGTH = 7;

export const LISTED_WORDS = createWordSet(ABBREVIATIONS, CLINICAL_TERMS, ENGLISH_WORDS, NORWEGIAN_WORDS);

const clinicalRoots = [...createWordSet(CLINICAL_ROOTS)];
const clinicalSuffixes = [...createWordSet(CLINICAL_SUFFIXES)];
const inflectionSuffixes = [...createWordSet(INFLECTION_SUFFIXES)];
const wordPrefixes = [...createWordSet(WORD_PREFIXES)];
export const LISTED_NAME_SUFFIXES = createWordSet(NAME_SUFFIXES);

function hasSuffix(word, suffix) {
  return word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH;
}

/** Returns `word` and its possible stems, such as "rise" for "rising" and "admit" for "admitted". */
function listStems(word) {
  const stems = inflectionSuffixes
    .filter((suffix) => hasSuffix(word, suffix))
    .map((suffix) => word.slice(0, -suffix.length));
  return [word, ...stems, word.replace(/(...)ing$/, '$1e'), word.replace(/(.)\1(?:ed|ing)$/, '$1')];
}

function isListedWordForm(word) {
  return listStems(word).some((stem) => LISTED_WORDS.has(stem));
}

/** Tests lower-case `word` for a clinical root or ending, as in "pneumophila" and "tuberculosis". */
export function hasClinicalAffix(word) {
  return (
    clinicalRoots.some((root) => word.includes(root)) ||
    listStems(word).some((stem) => clinicalSuffixes.some((suffix) => hasSuffix(stem, suffix)))
  );
}

/** Excludes name endings, so that "goodman" and "longwell" are not compounds. */
function isCompoundTail(tail) {
  return !LISTED_NAME_SUFFIXES.has(tail) && (isListedWordForm(tail) || isCompound(tail));
}

function isCompound(word) {
  if (word.length < MIN_COMPOUND_LENGTH) return false;
  return (
    wordPrefixes.some((prefix) => word.startsWith(prefix) && isListedWordForm(word.slice(prefix.length))) ||
    listSplits(word, MIN_STEM_LENGTH).some(([head, tail]) => isListedWordForm(head) && isCompoundTail(tail))
  );
}

/** Tests whether lower-case `word` is a form or a compound of listed words. */
export function isDerivedWord(word) {
  return isListedWordForm(word) || isCompound(word);
}
