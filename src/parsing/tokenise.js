import { LETTERS } from './lexicon';
import { DIGIT_PATTERNS, SYMBOL_PATTERNS } from './numericPatterns';
import { createEntry, matchesAt } from './tokens';

const WORD_PATTERNS = [
  createEntry({ type: 'word', pattern: new RegExp(`[${LETTERS}][${LETTERS}\\d]*`, 'y') }),
];
// A clipped label has a symbol or a digit as its first character: ">H", "3Eecf".
const LEXICON_ENTRY_START = /\S?[a-zΔø]|>0/iy;
const CELL_DELIMITERS = ['\t', '|', ';'];
const HORIZONTAL_RULE = /^(?:[-=_+:*|\s]{4,}|[|\s]+)$/;

function matchPatterns(line, index, entries) {
  for (const entry of entries) {
    if (matchesAt(entry.pattern, line, index))
      return { entry, text: line.slice(index, entry.pattern.lastIndex) };
  }
  return null;
}

function matchToken(line, index, matchLexicon) {
  const isDigit = line[index] >= '0' && line[index] <= '9';
  return (
    (matchesAt(LEXICON_ENTRY_START, line, index) ? matchLexicon(line, index) : null) ??
    matchPatterns(line, index, isDigit ? DIGIT_PATTERNS : WORD_PATTERNS) ??
    matchPatterns(line, index, SYMBOL_PATTERNS)
  );
}

function tokeniseLine(text, offset, matchLexicon) {
  const tokens = [];
  let cellIndex = 0;
  let sentenceId = offset;
  let index = 0;
  while (index < text.length) {
    const character = text[index];
    if (CELL_DELIMITERS.includes(character)) cellIndex += 1;
    if (character === ' ' || character === '\t') {
      index += 1;
      continue;
    }
    const { entry, text: tokenText } = matchToken(text, index, matchLexicon);
    const end = index + tokenText.length;
    tokens.push({
      type: entry.type,
      text: tokenText,
      start: offset + index,
      end: offset + end,
      cellIndex,
      sentenceId,
      entry,
    });
    if (entry.type === 'sentenceEnd') sentenceId = offset + end;
    index = end;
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
    if (lineText && !HORIZONTAL_RULE.test(lineText)) lines.push(tokeniseLine(lineText, offset, matchLexicon));
    offset += lineText.length + 1;
  }
  return lines;
}
