import { LETTERS } from './lexicon';
import { DIGIT_PATTERNS, SYMBOL_PATTERNS } from './numericPatterns';
import { createEntry, matchesAt } from './tokens';

const WORD_PATTERNS = [
  createEntry({ type: 'word', pattern: new RegExp(`[${LETTERS}][${LETTERS}\\d]*`, 'y') }),
];
// A clipped label has a symbol or a digit as its first character: ">H", "3Eecf".
const LEXICON_ENTRY_START = /\S?[a-zΔø]|>0/iy;
const HORIZONTAL_RULE = /^(?:[-=_+:*|\s]{4,}|[|\s]+)$/;

const isCellDelimiter = (character) => character === '\t' || character === '|' || character === ';';

function matchPatterns(text, index, entries) {
  for (const entry of entries) {
    if (matchesAt(entry.pattern, text, index))
      return { entry, text: text.slice(index, entry.pattern.lastIndex) };
  }
  return null;
}

function matchToken(text, index, matchLexicon) {
  const character = text[index];
  const isDigit = character >= '0' && character <= '9';
  return (
    (matchesAt(LEXICON_ENTRY_START, text, index) ? matchLexicon(text, index) : null) ??
    matchPatterns(text, index, isDigit ? DIGIT_PATTERNS : WORD_PATTERNS) ??
    matchPatterns(text, index, SYMBOL_PATTERNS)
  );
}

function tokeniseLine(text, lineStart, lineEnd, matchLexicon) {
  const tokens = [];
  let cellIndex = 0;
  let sentenceId = lineStart;
  let start = lineStart;
  while (start < lineEnd) {
    const character = text[start];
    if (isCellDelimiter(character)) cellIndex += 1;
    if (character === ' ' || character === '\t') {
      start += 1;
      continue;
    }
    const { entry, text: tokenText } = matchToken(text, start, matchLexicon);
    const end = start + tokenText.length;
    tokens.push({ type: entry.type, text: tokenText, start, end, cellIndex, sentenceId, entry });
    if (entry.type === 'sentenceEnd') sentenceId = end;
    start = end;
  }
  return { tokens, delimiterCount: cellIndex };
}

/**
 * Splits normalised `text` into lines of `{ tokens, delimiterCount }`, without empty lines and horizontal
 * rules. A token's `start` and `end` are offsets in `text`, `cellIndex` counts the cell delimiters before it
 * on its line, and `entry` is the lexicon entry or pattern that it matched.
 */
export function tokeniseText(text, matchLexicon) {
  const lines = [];
  let offset = 0;
  for (const lineText of text.split('\n')) {
    if (lineText && !HORIZONTAL_RULE.test(lineText))
      lines.push(tokeniseLine(text, offset, offset + lineText.length, matchLexicon));
    offset += lineText.length + 1;
  }
  return lines;
}
