const COMBINING_OR_INVISIBLE = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const DASH_VARIANT = /[\u2010-\u2015\u2212]/g;
const APOSTROPHE_VARIANT = /[‘’ʼ`´]/g;

// Letters that Unicode decomposition leaves unchanged.
const TRANSLITERATIONS = { æ: 'ae', ø: 'o', ß: 'ss', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };
const UNDECOMPOSED_LETTER = /[æÆøØßłŁđĐðÐþÞı]/g;

function transliterateLetter(letter) {
  return TRANSLITERATIONS[letter] ?? TRANSLITERATIONS[letter.toLowerCase()].toUpperCase();
}

/** Maps Latin letters, digits, dashes, apostrophes and whitespace in `text` to ASCII. Keeps the letter case. */
export function normaliseText(text) {
  return text
    .replace(APOSTROPHE_VARIANT, "'")
    .normalize('NFKD')
    .replace(COMBINING_OR_INVISIBLE, '')
    .replace(UNDECOMPOSED_LETTER, transliterateLetter)
    .replace(DASH_VARIANT, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the normalised words of the whitespace-separated `wordLists` as one set. */
export function createWordSet(...wordLists) {
  return new Set(normaliseText(wordLists.join(' ')).split(' '));
}

/** Returns every `[head, tail]` split of `word` in which both parts have at least `minLength` letters. */
export function listSplits(word, minLength) {
  const splits = [];
  for (let index = minLength; index <= word.length - minLength; index += 1) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}
