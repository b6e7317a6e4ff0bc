import { maskClinicalNumbers } from './clinicalNumbers';

const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH = '(?:0?[1-9]|1[0-2])';
const PADDED_DAY = String.raw`(?:0[1-9]|[12]\d|3[01])`;
const PADDED_MONTH = '(?:0[1-9]|1[0-2])';
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`(?:${FULL_YEAR}|'?\d\d)`;
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?(?: of)?`;
const MONTH_NAME =
  '(?<![a-z])(?:jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch|s)?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|' +
  'sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cs](?:ember)?)(?![a-z])';
const SEPARATOR = String.raw`[ .,/\\_-]`;
const BIRTH_WORD = String.raw`\b(?:born|birth ?(?:date|day|year)|date of birth|[dy]\.?o\.?b|fodt|foedt|f\.?dato|fodsels(?:dato|dag|ar))`;
const PERSON_WORD = String.raw`\b(?:mann?|woman|male|female|kvinne|dame|boy|girl|gutt|jente|patient|pasient|[mkf])`;

const BIRTH_DATE_PATTERNS = [
  // 12.03.54, 3/12/54
  String.raw`${DAY}( ?[./_-] ?| )${MONTH}\1${YEAR}`,
  String.raw`${MONTH}([./-])${DAY}\1${YEAR}`,
  // 12/3-54
  `${DAY}/${MONTH}[ -]+${YEAR}`,
  // 12.03 1954, 03 25 1954, 1954-03-12
  `${DAY}${SEPARATOR}+${DAY}${SEPARATOR}+${FULL_YEAR}`,
  `${FULL_YEAR}${SEPARATOR}+${MONTH}${SEPARATOR}+${DAY}`,
  // 120354, 19540312
  `${PADDED_DAY}${PADDED_MONTH}${YEAR}`,
  `${FULL_YEAR}${PADDED_MONTH}${PADDED_DAY}`,
  // 12. mars 1954, March 12th, 1954, 1954 Mar 12
  `${ORDINAL_DAY}${SEPARATOR}*${MONTH_NAME}${SEPARATOR}*${YEAR}`,
  `${MONTH_NAME}${SEPARATOR}*${ORDINAL_DAY}${SEPARATOR}+${YEAR}`,
  `${FULL_YEAR}${SEPARATOR}*${MONTH_NAME}${SEPARATOR}*${DAY}`,
  // March 1954, 03/1954. A month of this century is more often a teaching date.
  String.raw`(?:${MONTH_NAME}${SEPARATOR}*|${MONTH}[./-])19\d\d`,
  // born 1954, født 3. mai, DOB 3/5
  String.raw`${BIRTH_WORD}\W*(?:(?:in|on|i|den) )?(?:${YEAR}|${DAY}[./-]${MONTH}|(?:${ORDINAL_DAY}\W*)?${MONTH_NAME})`,
  // f. 54, b. 1954, *1954
  String.raw`\b[fb]\. ?${YEAR}`,
  String.raw`\* ?${FULL_YEAR}`,
  // Mann 1954
  String.raw`(?:^|${PERSON_WORD}\W*)19\d\d`,
].map((source) => new RegExp(String.raw`(?<!\d)${source}(?!\d)`));

/** Tests lower-case, normalised `text` for a complete date, or a partial date that is marked as a birth. */
export function containsBirthDate(text) {
  const maskedText = maskClinicalNumbers(text);
  return BIRTH_DATE_PATTERNS.some((pattern) => pattern.test(maskedText));
}
