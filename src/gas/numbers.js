const MINUS_SIGN = '−';
const LEADING_MINUS_VARIANT = /^[−–—‐‑]/;
const DECIMAL_NUMBER = /^([+-]?)\s*(\d+[.,]?\d*|[.,]\d+)$/;
const MAX_PRINTED_DECIMALS = 9;

/**
 * Parses a typed decimal number with a point or a comma, an optional sign and surrounding whitespace.
 * Returns null for any other `text`, including empty text and exponent notation.
 */
export function parseNumber(text) {
  const match = DECIMAL_NUMBER.exec(text.trim().replace(LEADING_MINUS_VARIANT, '-'));
  if (!match) return null;
  const [, sign, digits] = match;
  // Adding 0 turns -0 into 0.
  return Number(sign + digits.replace(',', '.')) + 0;
}

/** Prints `value` unrounded, padded to `minDecimals`, with the decimal mark of `language` and a true minus sign. */
export function formatNumber(value, language, minDecimals = 0) {
  const [integerDigits, allDecimals] = Math.abs(value).toFixed(MAX_PRINTED_DECIMALS).split('.');
  const decimals = allDecimals.replace(/0+$/, '').padEnd(minDecimals, '0');
  const decimalMark = language === 'nb' ? ',' : '.';
  return (value < 0 ? MINUS_SIGN : '') + integerDigits + (decimals ? decimalMark + decimals : '');
}

/** As formatNumber, with a pH padded to two decimals. */
export function formatAnalyteValue(analyte, value, language) {
  return formatNumber(value, language, analyte === 'pH' ? 2 : 0);
}

export function countDecimals(value) {
  return formatNumber(value, 'en').split('.')[1]?.length ?? 0;
}

/** Negates a typed number as text, so that a half-typed number keeps its form. */
export function toggleSign(text) {
  const normalisedText = text.trim().replace(LEADING_MINUS_VARIANT, '-');
  return normalisedText.startsWith('-')
    ? normalisedText.slice(1)
    : MINUS_SIGN + normalisedText.replace(/^\+/, '');
}
