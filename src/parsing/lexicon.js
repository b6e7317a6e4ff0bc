import { splitIntoChunks } from './collections';
import { PARSER_FORMATS } from './formats';
import { KEYWORDS } from './keywords';
import { createEntry } from './tokens';

export const LETTERS = 'A-Za-zµÀ-ÖØ-öø-ɏ\\u0370-\\u1fff\\u3040-\\ud7ff';

// A match may not end between two letters.
const WORD_END = '(?:(?![a-zà-öø-ɏ])|(?<![a-zà-öø-ɏ]))';
// Bounded, so that a long run of tabs cannot cause backtracking.
const OPTIONAL_WHITESPACE = '[ \\t]{0,2}';
const REGEX_SYNTAX_CHARACTER = /[.*+?^${}()|[\]\\]/g;
// A regex is compiled on first use, and each match costs time for every capture group. With several small
// regexes, a short text compiles only those that it reaches.
const ENTRIES_PER_REGEX = 32;

const matchersByFormatIds = new Map();

function listEnabledFormats(formatSwitches) {
  return PARSER_FORMATS.filter((format) => formatSwitches?.[format.id] !== false);
}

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
  const formats = listEnabledFormats(formatSwitches);
  return [
    ...formats.flatMap((format) => format.labelPatterns).map((entry) => ({ type: 'label', ...entry })),
    // Units ignore `formatSwitches`: a value without its printed unit would be shown in the unit
    // from Settings.
    ...listUnitEntries(PARSER_FORMATS),
    ...KEYWORDS,
  ].map(createEntry);
}

/** Returns a sticky regex that has one capture group for each of `entries`. */
function compileAlternatives(entries) {
  const groups = entries.map(({ pattern }) => `(${pattern.source.replace(/ /g, OPTIONAL_WHITESPACE)})`);
  return new RegExp(`(?:${groups.join('|')})${WORD_END}`, 'iy');
}

function createLexiconMatcher(allEntries) {
  const chunks = splitIntoChunks(allEntries, ENTRIES_PER_REGEX).map((entries) => ({
    entries,
    regex: compileAlternatives(entries),
  }));

  return function matchLexicon(line, index) {
    for (const { entries, regex } of chunks) {
      regex.lastIndex = index;
      const match = regex.exec(line);
      if (match) return { entry: entries[match.indexOf(match[0], 1) - 1], text: match[0] };
    }
    return null;
  };
}

/** Returns a function that gives `{ entry, text }` for the lexicon entry at an index of a line, or null. */
export function getLexiconMatcher(formatSwitches) {
  const formatIds = listEnabledFormats(formatSwitches)
    .map((format) => format.id)
    .join();
  if (!matchersByFormatIds.has(formatIds)) {
    matchersByFormatIds.set(formatIds, createLexiconMatcher(listLexiconEntries(formatSwitches)));
  }
  return matchersByFormatIds.get(formatIds);
}
