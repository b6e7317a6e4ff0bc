// A letter, so that the digits on either side of a masked number do not join into one sequence.
const MASK = ' x ';

const VALUE = String.raw`[+-]?\d{1,3}(?:[.,]\d{1,2})?`;
const HOUR = String.raw`(?:[01]?\d|2[0-3])`;
const MINUTE = String.raw`[0-5]\d`;
const UNIT =
  '(?:%|mg|ml|mmol|mmhg|kpa|iu|ie|units|enheter|ft|feet|moh|min|h|hours|timer|weeks|uker)(?![a-z])';
const NUMBER_START = String.raw`(?<!\d[ .,:/-]?)`;
const NUMBER_END = String.raw`(?![ .,:/-]?\d)`;

const CLINICAL_NUMBER_PATTERNS = [
  // A pH and the values after it: 7.25/30/13
  String.raw`(?<!\d[.,/-]?)[67][.,]\d{1,3}(?:(?: ?[/|;-] ?|,? )${VALUE})*${NUMBER_END}`,
  // 14:30
  String.raw`(?<![\d:])${HOUR}:${MINUTE}(?!:?\d)`,
  // kl. 0800-1200
  String.raw`\bkl\.? ?${HOUR}\.?${MINUTE}(?: ?- ?${HOUR}\.?${MINUTE})?${NUMBER_END}`,
  // A list or a range of decimals: 4.2/10.5/24.1, 14.30-15.30
  String.raw`${NUMBER_START}\d{1,3}[.,]\d{1,2}(?:,?[ />-]+\d{1,3}[.,]\d{1,2})+${NUMBER_END}`,
  // An academic year: 2025/2026
  String.raw`${NUMBER_START}20\d\d ?[/-] ?20\d\d${NUMBER_END}`,
  // A quantity or a list of quantities: 10000 IU, 0-6-12 h
  String.raw`${NUMBER_START}(?:\d{1,2}000|0(?:,?[ /-]\d{1,3})+|\d{1,3}) ?${UNIT}`,
  // A numbered label: Case 1500
  String.raw`\b(?:case|kasus|series?|example|eksempel) \d{1,5}${NUMBER_END}`,
].map((source) => new RegExp(source, 'g'));

/** Masks the gas values, times and quantities in lower-case `text` that would resemble a date or an id. */
export function maskClinicalNumbers(text) {
  return CLINICAL_NUMBER_PATTERNS.reduce((maskedText, pattern) => maskedText.replace(pattern, MASK), text);
}
