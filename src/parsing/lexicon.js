import { PARSER_FORMATS } from './formats';
import { KEYWORDS } from './keywords';
import { createEntry, matchesAt } from './tokens';

export const LETTERS = 'A-Za-zµÀ-ÖØ-öø-ɏ\\u0370-\\u1fff\\u3040-\\ud7ff';

// A match may not end between two letters.
const WORD_END = '(?:(?![a-zà-öø-ɏ])|(?<![a-zà-öø-ɏ]))';
// Bounded, so that a long run of tabs cannot cause backtracking.
const OPTIONAL_WHITESPACE = '[ \\t]{0,2}';
const LOOKAHEAD = '(?=';
const REGEX_SYNTAX_CHARACTER = /[.*+?^${}()|[\]\\]/g;

function listUnitEntries(formats) {
  return formats
    .flatMap((format) => Object.entries(format.unitHints))
    .sort(([first], [second]) => second.length - first.length)
    .map(([spelling, unit]) => ({
      type: 'unit',
      unit,
      pattern: new RegExp(spelling.replace(REGEX_SYNTAX_CHARACTER, '\\$&')),
    }));
}

/** Returns the labels of the enabled formats, the units and the keywords, in order of precedence. */
export function listLexiconEntries(formatSwitches) {
  const formats = PARSER_FORMATS.filter((format) => formatSwitches?.[format.id] !== false);
  return [
    ...formats.flatMap((format) => format.labelPatterns).map((entry) => ({ type: 'label', ...entry })),
    // Units ignore `formatSwitches`: a value without its printed unit would be shown in the unit
    // from Settings.
    ...listUnitEntries(PARSER_FORMATS),
    ...KEYWORDS,
  ].map(createEntry);
}

function compileAlternatives(entries, groupStart) {
  const groups = entries.map(
    ({ pattern }) => `${groupStart}${pattern.source.replace(/ /g, OPTIONAL_WHITESPACE)})`,
  );
  return new RegExp(`(?:${groups.join('|')})${WORD_END}`, 'iy');
}

/** Returns a function that gives `{ entry, text }` for the lexicon entry at an index of a line, or null. */
export function createLexiconMatcher(formatSwitches) {
  const entries = listLexiconEntries(formatSwitches);
  const anyEntry = compileAlternatives(entries, '(?:');
  const capturedEntry = compileAlternatives(entries, '(');
  const contextualEntry = compileAlternatives(
    entries.filter(({ pattern }) => pattern.source.includes(LOOKAHEAD)),
    '(?:',
  );
  // One capture group per entry is slow, so it is used once for each spelling whose entry needs no lookahead.
  const matchesByText = new Map();

  return function matchLexicon(line, index) {
    if (!matchesAt(anyEntry, line, index)) return null;
    const text = line.slice(index, anyEntry.lastIndex);
    const isCacheable = !matchesAt(contextualEntry, line, index);
    const cachedMatch = isCacheable && matchesByText.get(text);
    if (cachedMatch) return cachedMatch;

    capturedEntry.lastIndex = index;
    const match = { entry: entries[capturedEntry.exec(line).indexOf(text, 1) - 1], text };
    if (isCacheable) matchesByText.set(text, match);
    return match;
  };
}
