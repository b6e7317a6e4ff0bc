import { maskClinicalNumbers } from './clinicalNumbers';
import { containsBirthDate } from './dates';

const PHONE_NUMBER_DIGIT_COUNT = 8;
const NHS_NUMBER_DIGIT_COUNT = 10;
const NATIONAL_ID_DIGIT_COUNT = 11;

const EMAIL_ADDRESS = /\w@[a-z][\w-]+|@ ?[\w-]+\.[a-z]{2}/;
const ID_WORDS = [
  'mrn|nhs|chi|ssn|npr|id|pid',
  '[fpd][.-]?nr|(?:fodsels|person|journal|d-?)(?:nummer|nr)',
  '(?:hospital|hosp|journal|record) (?:no|nr|number)',
  'tlf|tel|telefon|phone|mobile?',
].join('|');
// MRN 4471
const MARKED_ID = new RegExp(String.raw`\b(?:${ID_WORDS})\W*(?:(?:no|nr|number)\W*)?[a-z]{0,3}(?:\d\W?){3}`);
const NATIONAL_INSURANCE_NUMBER = /\b[a-z]{2} ?\d\d ?\d\d ?\d\d ?[a-d]\b/;
const ID_PATTERNS = [EMAIL_ADDRESS, MARKED_ID, NATIONAL_INSURANCE_NUMBER];

const DIGIT_SEQUENCE = /\d(?:[^a-z\d]*\d)*/g;
const FIVE_CONSECUTIVE_DIGITS = /\d{5}/;
// 140/100/14
const VALUE_LIST = /^\d{1,3}(?:(?:\/|, )\d{1,3}(?:[.,]\d)?)+$/;
// 14:30 7.25/30/13
const PH_BEFORE_VALUE = /(?:^| )(?:6[.,][5-9]|7[.,]\d)\d(?:,? |\/)\d/;

const listDigitSequences = (text) => text.match(DIGIT_SEQUENCE) ?? [];
const countDigits = (text) => text.replace(/\D/g, '').length;

function isNationalId(digitSequence) {
  return countDigits(digitSequence) === NATIONAL_ID_DIGIT_COUNT && !PH_BEFORE_VALUE.test(digitSequence);
}

function isIdNumber(digitSequence) {
  const digitCount = countDigits(digitSequence);
  if (digitCount >= NHS_NUMBER_DIGIT_COUNT) return true;
  if (containsBirthDate(digitSequence) || VALUE_LIST.test(digitSequence)) return false;
  return digitCount >= PHONE_NUMBER_DIGIT_COUNT || FIVE_CONSECUTIVE_DIGITS.test(digitSequence);
}

/** Tests lower-case, normalised `text` for a national, hospital or phone number, or an e-mail address. */
export function containsIdNumber(text) {
  return (
    // Checked before masking, because part of a national id can be punctuated like a time.
    listDigitSequences(text).some(isNationalId) ||
    listDigitSequences(maskClinicalNumbers(text)).some(isIdNumber) ||
    ID_PATTERNS.some((pattern) => pattern.test(text))
  );
}
