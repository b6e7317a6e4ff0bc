import { PARSER_FORMATS } from './formats';
import { KEYWORDS } from './keywords';

export const LETTERS = 'A-Za-zµÀ-ÖØ-öø-ɏ\\u0370-\\u1fff\\u3040-\\ud7ff';

// A match may not end between two letters.
const WORD_END = '(?:(?![a-zà-öø-ɏ])|(?<![a-zà-öø-ɏ]))';
// Bounded, so that a long run of tabs cannot cause backtracking.
const OPTIONAL_WHITESPACE = '[ \\t]{0,2}';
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

/**
 * Compiles the enabled formats and the keywords into one sticky regex.
 * Returns `{ regex, entries }`, where capture group n + 1 belongs to `entries[n]`.
 */
export function compileLexicon(formatSwitches) {
  const formats = PARSER_FORMATS.filter((format) => formatSwitches?.[format.id] !== false);
  const entries = [
    ...formats.flatMap((format) => format.labelPatterns).map((entry) => ({ type: 'label', ...entry })),
    // Units ignore `formatSwitches`: a value without its printed unit would be shown in the unit from Settings.
    ...listUnitEntries(PARSER_FORMATS),
    ...KEYWORDS,
  ];
  const groups = entries.map(({ pattern }) => `(${pattern.source.replace(/ /g, OPTIONAL_WHITESPACE)})`);
  return { regex: new RegExp(`(?:${groups.join('|')})${WORD_END}`, 'iy'), entries };
}
