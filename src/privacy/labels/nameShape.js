import { createWordSet, listSplits } from './text';
import { LISTED_NAME_SUFFIXES, LISTED_WORDS } from './vocabulary';
import { GIVEN_NAMES } from './wordLists/givenNames';
import { SURNAMES } from './wordLists/surnames';

const MIN_NAME_PART_LENGTH = 3;
const SURNAME_PREFIX = /^(?:mc|o')[a-z]{3}/;
const NGRAM_LENGTHS = [2, 3];
// Added to both frequencies, so that an n-gram missing from one list has a bounded weight.
const SMOOTHING_FREQUENCY = 0.0001;

export const LISTED_NAMES = createWordSet(GIVEN_NAMES, SURNAMES);

/** Tests lower-case `word` for a name affix ("mcbride", "tollefsen") or two joined names ("annemarie"). */
export function hasNameStructure(word) {
  return (
    SURNAME_PREFIX.test(word) ||
    listSplits(word, MIN_NAME_PART_LENGTH).some(
      ([head, tail]) => LISTED_NAME_SUFFIXES.has(tail) || (LISTED_NAMES.has(head) && LISTED_NAMES.has(tail)),
    )
  );
}

function listNgrams(word) {
  const paddedWord = `^${word}$`;
  return NGRAM_LENGTHS.flatMap((length) =>
    Array.from({ length: paddedWord.length - length + 1 }, (_, index) =>
      paddedWord.slice(index, index + length),
    ),
  );
}

function computeNgramFrequencies(words) {
  const ngrams = [...words].flatMap(listNgrams);
  const frequencies = new Map();
  for (const ngram of ngrams) frequencies.set(ngram, (frequencies.get(ngram) ?? 0) + 1 / ngrams.length);
  return frequencies;
}

// Computed on first use, to keep the work out of start-up.
let nameFrequencies;
let wordFrequencies;

/**
 * Returns the mean log-likelihood ratio of the letter n-grams in lower-case `word`: positive if it is spelled
 * like the listed names, negative if it is spelled like the listed words.
 */
export function computeNameScore(word) {
  nameFrequencies ??= computeNgramFrequencies(LISTED_NAMES);
  wordFrequencies ??= computeNgramFrequencies(LISTED_WORDS);
  const logRatios = listNgrams(word).map((ngram) => {
    const nameFrequency = (nameFrequencies.get(ngram) ?? 0) + SMOOTHING_FREQUENCY;
    const wordFrequency = (wordFrequencies.get(ngram) ?? 0) + SMOOTHING_FREQUENCY;
    return Math.log(nameFrequency / wordFrequency);
  });
  return logRatios.reduce((sum, logRatio) => sum + logRatio, 0) / logRatios.length;
}
