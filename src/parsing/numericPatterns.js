import { createEntry } from './tokens';

const SPACE = '[ \\t]';
const NUMBER = '\\d{1,4}(?:[.,]\\d{1,4})?';
const NUMBER_END = '(?![.,]?\\d)';
const MONTH = '(?:jan|feb|mar|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cs])';
const CLOCK_TIME = `\\d\\d?:\\d\\d(?::\\d\\d)?(?:${SPACE}?[ap]m\\b)?${NUMBER_END}`;
const COMPACT_TIME = `[0-2]\\d[0-5]\\d${NUMBER_END}`;
const DATE = [
  '(?<!/[ \\t]?)\\d\\d?/\\d\\d?/(?:\\d\\d){1,2}(?!/)',
  '\\d\\d?-\\d\\d?-(?:\\d\\d){1,2}',
  '\\d\\d?\\.[01]?\\d\\.(?:\\d\\d){1,2}',
  '\\d\\d,[01]\\d[.,](?:\\d\\d){1,2}',
  '\\d{4}[-/.]\\d\\d[-/.]\\d\\d',
  `\\d\\d?[- ]?${MONTH}[- ]?(?:\\d\\d){1,2}`,
].join('|');
// "2 -3" is two numbers, because base excess columns look like that.
const RANGE_SEPARATOR = `(?:-{1,2}${SPACE}?|${SPACE}-${SPACE}|${SPACE}?(?:~|to|til)${SPACE}?)`;

const definePattern = (type, source) => createEntry({ type, pattern: new RegExp(source, 'iy') });

/** Tokens that start with a digit, in order of precedence. The last pattern always matches. */
export const DIGIT_PATTERNS = [
  definePattern(
    'time',
    `(?:${DATE})(?:,?[ \\tT]?(?:kl\\.?${SPACE}?)?${CLOCK_TIME}|${SPACE}${COMPACT_TIME}|${NUMBER_END})`,
  ),
  definePattern(
    'time',
    `(?:[0-3]\\d\\.[01]\\d\\.?${SPACE}|\\d\\d?/\\d\\d?${SPACE})?${CLOCK_TIME}(?:${SPACE}(?:${DATE}))?`,
  ),
  definePattern(
    'temperature',
    `${NUMBER}${SPACE}?(?:°(?:${SPACE}?[cf]\\b)?|℃)|[34]\\d(?:[.,]\\d)?${SPACE}?c\\b`,
  ),
  definePattern(
    'range',
    `(?:${NUMBER}${RANGE_SEPARATOR}[+-]?|0${SPACE}?(?:±|\\+/?-)${SPACE}?)${NUMBER}${NUMBER_END}`,
  ),
  // An analyser's message number, as in "cGlu 0210: calibration error".
  definePattern('word', '\\d{4}:'),
  definePattern('number', `(?!0\\d)${NUMBER}(?![.,]{0,2}\\d)`),
  definePattern('malformedNumber', '\\d(?:[\\d.,]{0,40}\\d)?'),
];

/**
 * Tokens that start with neither a letter nor a digit, in order of precedence. The last pattern always
 * matches.
 */
export const SYMBOL_PATTERNS = [
  definePattern('punctuation', '[:;|+]|,(?!\\d)'),
  definePattern('sentenceEnd', `\\.(?!\\S)(?!${SPACE}\\d)`),
  definePattern('slash', '/'),
  definePattern(
    'range',
    `\\([+-]?${NUMBER}\\)${SPACE}?(?:-|to)${SPACE}?(?:\\([+-]?${NUMBER}\\)|\\+?${NUMBER})`,
  ),
  definePattern('range', `(?:±|\\+/-)${SPACE}?${NUMBER}`),
  definePattern('open', '[([{]'),
  definePattern('close', '[)\\]}]'),
  definePattern('punctuation', '-{1,2}>|=>|>{2,3}'),
  definePattern('placeholder', `-{3,}|--(?!\\d)|\\.{3,}|\\*{3,}|_{2,}|…|<${SPACE}?>`),
  definePattern('minus', '-'),
  definePattern('bound', `[<>≤≥]=?${SPACE}?[+-]?${NUMBER}`),
  definePattern('malformedNumber', `(?:\\.|(?<=[ \\t-]),)\\d{1,4}${NUMBER_END}`),
  definePattern('percent', '%'),
  definePattern('punctuation', '[=,.]|[*?!#^\'"“”←-⇿▲▼⬆⬇]+'),
  definePattern('symbol', '[^]'),
];
