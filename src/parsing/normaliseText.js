export const MAX_REPORT_LENGTH = 100_000;

const FULL_WIDTH_OFFSET = 0xfee0;
const SUBSCRIPT_ZERO = 0x2080;

const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACE_VARIANT = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const SUBSCRIPT_DIGIT = /[₀-₉]/g;
// After a digit, a superscript is a footnote mark and must not become a decimal.
const SUPERSCRIPT_IN_FORMULA = /([a-z])([²³])/gi;
// Norwegian print uses ÷ as a minus sign.
const MINUS_VARIANT = /[\u2010-\u2015−⁻₋﹣¯÷]/g;
const PLUS_VARIANT = /[⁺₊]/g;
const APOSTROPHE_VARIANT = /[‘’]/g;
const DEGREE_VARIANT = /[º˚]/g;
const RAISED_DECIMAL_POINT = /(\d)·(?=\d)/g;
const REPEATED_SPACES = / {2,}/g;
const PADDED_SEPARATOR = / ([\t\n]) ?|([\t\n]) /g;
const REPEATED_LINE_BREAKS = /\n{2,}/g;
// Epic breaks a column header between its date and its four-digit time.
const WRAPPED_HEADER_TIME = /(\d\/\d\d?\/\d{2,4})\t?\n\t?(?=[0-2]\d[0-5]\d(?!\S))/g;
// Text copied from a web page can have each subscript on its own line.
const WRAPPED_SUBSCRIPT = /\b(pa?c?o|hco|fio)\n(?=[23](?![\d.,]))/gi;
// Recognition drops the spaces in headings: "SampletypeVenous", "VENOUSSAMPLE".
const JOINED_SAMPLE_WORD = /type(?=arteri|ven|[ck]ap)|(?:arterial|venous|capillary)(?=sample|blood)/gi;

/**
 * Returns `text` with one spelling of each line break, space, accented letter, sign and digit. Letter case and tabs are kept.
 */
export function normaliseText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_VARIANT, ' ')
    .replace(FULL_WIDTH_CHARACTER, (match) => String.fromCharCode(match.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(SUBSCRIPT_DIGIT, (match) => String(match.charCodeAt(0) - SUBSCRIPT_ZERO))
    .replace(SUPERSCRIPT_IN_FORMULA, (match, letter, digit) => letter + (digit === '²' ? '2' : '3'))
    .replace(MINUS_VARIANT, '-')
    .replace(PLUS_VARIANT, '+')
    .replace(APOSTROPHE_VARIANT, "'")
    .replace(DEGREE_VARIANT, '°')
    .replace(RAISED_DECIMAL_POINT, '$1.')
    .replace(REPEATED_SPACES, ' ')
    .replace(PADDED_SEPARATOR, '$1$2')
    .replace(REPEATED_LINE_BREAKS, '\n')
    .replace(WRAPPED_HEADER_TIME, '$1 ')
    .replace(WRAPPED_SUBSCRIPT, '$1')
    .replace(JOINED_SAMPLE_WORD, '$& ');
}
