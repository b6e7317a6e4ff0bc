import { MAX_REPORT_LENGTH, normaliseText } from '../parsing/normaliseText';
import {
  GAS_FORMULA,
  HEADER_WORD,
  LEADING_UNIT,
  QUALIFIER,
  SYMBOL_SHAPE,
  TEST_NAME,
} from './formatVocabulary';

export const MAX_FORMAT_TOKEN_COUNT = 60;
export const MAX_FORMAT_TOKEN_LENGTH = 32;

// The digit of a formula or a charge ("pCO2", "HCO3", "Ca2+") belongs to the label, not to the result.
const RESULT_NUMBER = /(?:[pc]0|o)[23]|2\+|p50|(\d+(?:[.,:/-]\d+)*)/gi;
const PLAIN_NUMBER = /^\d{1,4}(?:[.,]\d{1,4})?$/;
const LABEL_CHUNK = /^[a-zà-ÿ(][a-zà-ÿ\d()+,./-]*$/i;
const WORD = /[a-zà-ÿ\d]+/gi;
const FLAGS_AND_SEPARATORS = /[\s:=;|*?<>↑↓]+/;
const TRAILING_PUNCTUATION = /[,.(]$/;
const TRAILING_SIGN = /(?:\+|--?)$/;
const SIGN = /^[+-]*$/;
const LEADING_FLAG = /^[\s*↑↓]{0,4}(?:[HL]{1,2}\s)?/;

function isLabelChunk(chunk, hasUnit) {
  if (chunk.length > MAX_FORMAT_TOKEN_LENGTH || !LABEL_CHUNK.test(chunk)) return false;
  const words = chunk.match(WORD) ?? [];
  const isName = (word) =>
    TEST_NAME.test(word) || GAS_FORMULA.test(word) || (hasUnit && SYMBOL_SHAPE.test(word));
  return words.some(isName) && words.every((word) => isName(word) || QUALIFIER.test(word));
}

/** Returns the vocabulary at the end of `textBeforeNumber`: "pH" from "Ola Nordmann pH". */
function extractLabel(textBeforeNumber, hasUnit) {
  const chunks = textBeforeNumber
    .replace(TRAILING_SIGN, '')
    .split(FLAGS_AND_SEPARATORS)
    .filter((chunk) => !SIGN.test(chunk));
  let label = '';
  for (const chunk of chunks.reverse()) {
    const longerLabel = `${chunk} ${label}`.trim();
    if (longerLabel.length > MAX_FORMAT_TOKEN_LENGTH || !isLabelChunk(chunk, hasUnit)) break;
    label = longerLabel;
  }
  return label.replace(TRAILING_PUNCTUATION, '');
}

function extractUnit(line, numberEnd) {
  const textAfterNumber = line.slice(numberEnd, numberEnd + MAX_FORMAT_TOKEN_LENGTH);
  return LEADING_UNIT.exec(textAfterNumber.replace(LEADING_FLAG, ''))?.[0] ?? '';
}

function extractLineTokens(line) {
  const tokens = [];
  let labelStart = 0;
  for (const { 1: number, index } of line.matchAll(RESULT_NUMBER)) {
    if (number === undefined) continue;
    const numberEnd = index + number.length;
    if (PLAIN_NUMBER.test(number)) {
      const unit = extractUnit(line, numberEnd);
      tokens.push(extractLabel(line.slice(labelStart, index), unit !== ''), unit);
    }
    labelStart = numberEnd;
  }
  return tokens.filter((token) => token !== '');
}

/**
 * Returns the unique labels and units of the result rows in `text`, as printed. A label is kept only if each
 * of its words is laboratory vocabulary or has the shape of a symbol, because any other word could be a name.
 */
export function extractFormatTokens(text) {
  const tokens = normaliseText(text.slice(0, MAX_REPORT_LENGTH))
    .split('\n')
    .filter((line) => !HEADER_WORD.test(line))
    .flatMap(extractLineTokens);
  return [...new Set(tokens)].slice(0, MAX_FORMAT_TOKEN_COUNT);
}
