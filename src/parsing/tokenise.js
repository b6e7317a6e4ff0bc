import { LETTERS } from './lexicon';
import { DIGIT_PATTERNS, SYMBOL_PATTERNS } from './numericPatterns';

const WORD_PATTERNS = [{ type: 'word', regex: new RegExp(`[${LETTERS}][${LETTERS}\\d]*`, 'y') }];
// A clipped label has a symbol or a digit as its first character: ">H", "3Eecf".
const LEXICON_ENTRY_START = /[^\s]?[a-zΔø]|>0/iy;
const CELL_DELIMITERS = '\t|;';
const HORIZONTAL_RULE = /^(?:[-=_+:*|\s]{4,}|[|\s]+)$/;

function matchLexicon(text, index, { regex, entries }) {
  LEXICON_ENTRY_START.lastIndex = index;
  if (!LEXICON_ENTRY_START.test(text)) return null;
  regex.lastIndex = index;
  const match = regex.exec(text);
  return match && { entry: entries[match.indexOf(match[0], 1) - 1], end: regex.lastIndex };
}

function matchPatterns(text, index, patterns) {
  for (const entry of patterns) {
    entry.regex.lastIndex = index;
    if (entry.regex.test(text)) return { entry, end: entry.regex.lastIndex };
  }
  return null;
}

function matchToken(text, index, lexicon) {
  const isDigit = text[index] >= '0' && text[index] <= '9';
  return (
    matchLexicon(text, index, lexicon) ??
    matchPatterns(text, index, isDigit ? DIGIT_PATTERNS : WORD_PATTERNS) ??
    matchPatterns(text, index, SYMBOL_PATTERNS)
  );
}

function tokeniseLine(text, offset, lexicon) {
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
    const { entry, end } = matchToken(text, index, lexicon);
    tokens.push({
      type: entry.type,
      text: text.slice(index, end),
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
 * Splits normalised `text` into lines of `{ tokens, delimiterCount }`, without empty lines and horizontal rules.
 * A token's `start` and `end` are offsets in `text`, `cellIndex` counts the cell delimiters before it on its line, and
 * `entry` is the lexicon entry or pattern that it matched.
 */
export function tokeniseText(text, lexicon) {
  const lines = [];
  let offset = 0;
  for (const lineText of text.split('\n')) {
    if (lineText && !HORIZONTAL_RULE.test(lineText)) lines.push(tokeniseLine(lineText, offset, lexicon));
    offset += lineText.length + 1;
  }
  return lines;
}
