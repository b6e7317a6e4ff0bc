import { SAMPLE_TYPES } from '../gas';
import { areAdjacent, createTypeTest, isLabel, isReference } from './tokens';

export const TEMPERATURE_DEPENDENT_ANALYTES = ['pH', 'pCO2', 'pO2'];

const MAX_PREFIX_TOKENS = 8;
const MAX_SOURCE_LABEL_LENGTH = 40;
const ALVEOLAR_PO2 = /^[Pp]A[Oo0]/;
const MEASURING_TEMPERATURE = /^(?:37(?:[.,]0+)?|98[.,]6)(?![.,]?\d)/;
const SAMPLE_CODE = /^[avk]b$/i;
const WHITESPACE = /\s+/g;
// Denmark uses this name for standard bicarbonate; Norway uses it for actual bicarbonate.
const DANISH_STANDARD_BICARBONATE = /^[avk]b ?- ?hco3-?$/i;
const DANISH_NOTATION = /(?:ecv|p)\([avk]b\)|chlorid\b|hydrogencarbonat\b|lactat\b|overskud\b/i;

const isSuffixWord = createTypeTest('qualifier', 'panelName', 'temperature');
const isSuffixSeparator = createTypeTest('punctuation', 'minus', 'open', 'close');

export function hasDanishNotation(text) {
  return DANISH_NOTATION.test(text);
}

/** Returns the qualifier that `token` adds to a label, or undefined. */
export function getQualifier(token) {
  if (token.type !== 'temperature') return token.entry.qualifier;
  return MEASURING_TEMPERATURE.test(token.text) ? 'neutral' : 'corrected';
}

function isPrefixToken(tokens, index) {
  const { type, entry } = tokens[index];
  // A free-standing "t" before a label is a misread arrow.
  if (entry.qualifier === 'letterT') return areAdjacent(tokens[index], tokens[index + 1]);
  if (type === 'close') return SAMPLE_CODE.test(tokens[index - 1]?.text ?? '');
  if (type === 'open') return SAMPLE_CODE.test(tokens[index + 1].text);
  return type === 'qualifier' || type === 'minus';
}

function findFirstIndex(tokens, nameIndex) {
  const minIndex = Math.max(0, nameIndex - MAX_PREFIX_TOKENS);
  let index = nameIndex;
  while (index > minIndex && isPrefixToken(tokens, index - 1)) index -= 1;
  while (tokens[index].type === 'minus') index += 1;
  return index;
}

// A second name of the same quantity belongs to the label: "SBE (Base excess)".
function findLastIndex(tokens, nameIndex) {
  const { quantity } = tokens[nameIndex].entry;
  let lastIndex = nameIndex;
  let openIndex = Infinity;
  for (let index = nameIndex + 1; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (isSuffixWord(token) || token.entry.quantity === quantity) lastIndex = index;
    else if (!isSuffixSeparator(token)) break;
    else if (token.type === 'open') openIndex = index;
    else if (token.type === 'close' && openIndex < lastIndex) lastIndex = index;
  }
  return lastIndex;
}

function namesAnotherQuantity(tokens, { firstIndex, lastIndex, nameToken }) {
  const { quantity } = nameToken.entry;
  const adjacentToken = tokens[firstIndex - 1];
  const hasSeparator = ['-', '(', '['].includes(adjacentToken?.text);
  const previousToken = hasSeparator ? tokens[firstIndex - 2] : adjacentToken;
  if (quantity === 'pO2' && ALVEOLAR_PO2.test(nameToken.text)) return true;
  if (!previousToken) return false;

  const isVerb = nameToken.text === 'be' && adjacentToken.text.endsWith('ly');
  const isHeading = lastIndex === tokens.length - 1 || isLabel(tokens[lastIndex + 1]);
  // "Sodium bicarbonate 50" is a dose, but "Na K Cl" is a table header.
  const isSalt =
    !isHeading &&
    ['Na', 'K'].includes(previousToken.entry.quantity) &&
    ['HCO3', 'Cl', 'lactate'].includes(quantity);
  return isVerb || isSalt || previousToken.type === 'modifier' || isReference(adjacentToken);
}

function readLabel(tokens, nameIndex, report) {
  const nameToken = tokens[nameIndex];
  const firstIndex = findFirstIndex(tokens, nameIndex);
  const lastIndex = findLastIndex(tokens, nameIndex);
  const printedText = report.text.slice(tokens[firstIndex].start, tokens[lastIndex].end);
  const text = printedText.replace(WHITESPACE, ' ').slice(0, MAX_SOURCE_LABEL_LENGTH);
  const qualifiers = tokens.slice(firstIndex, lastIndex + 1).map(getQualifier);
  if (DANISH_STANDARD_BICARBONATE.test(text)) {
    qualifiers.push(report.isDanish ? 'standard' : 'possiblyStandard');
  }
  if (namesAnotherQuantity(tokens, { firstIndex, lastIndex, nameToken })) qualifiers.push('otherQuantity');
  return { quantity: nameToken.entry.quantity, qualifiers, text, nameToken, firstIndex, lastIndex };
}

/**
 * Returns the labels in `tokens`. A label is a name with the qualifiers around it, such as "P(aB)-pCO2
 * (37°C)", and covers the tokens from `firstIndex` to `lastIndex`.
 */
export function findLabels(tokens, report) {
  const labels = [];
  for (let index = 0; index < tokens.length; index += 1) {
    if (!isLabel(tokens[index])) continue;
    const label = readLabel(tokens, index, report);
    labels.push(label);
    index = label.lastIndex;
  }
  return labels;
}

function resolveBicarbonateVariant(qualifiers) {
  // "(P,t)" is "(P,st)" with a letter lost.
  if (qualifiers.includes('standard') || qualifiers.includes('letterT')) return 'standard';
  return (
    ['possiblyStandard', 'totalCo2', 'unspecifiedCo2'].find((variant) => qualifiers.includes(variant)) ??
    'plain'
  );
}

function resolveBaseExcessVariant(qualifiers) {
  if (qualifiers.includes('extracellular') || qualifiers.includes('standard')) return 'extracellular';
  return qualifiers.includes('blood') || qualifiers.includes('actual') ? 'blood' : 'plain';
}

/**
 * Returns the form of the quantity that a label names: 'plain', 'corrected' (to the patient's temperature),
 * 'standard', 'possiblyStandard', 'totalCo2', 'unspecifiedCo2', 'extracellular' or 'blood'. Returns null for
 * a label of another quantity, such as "corrected sodium" or "standard pH".
 */
export function resolveVariant({ quantity, qualifiers }) {
  if (qualifiers.includes('otherQuantity')) return null;
  if (TEMPERATURE_DEPENDENT_ANALYTES.includes(quantity)) {
    if (qualifiers.includes('standard')) return null;
    return qualifiers.includes('corrected') || qualifiers.includes('letterT') ? 'corrected' : 'plain';
  }
  if (qualifiers.includes('corrected')) return null;
  if (quantity === 'HCO3') return resolveBicarbonateVariant(qualifiers);
  return quantity === 'BE' ? resolveBaseExcessVariant(qualifiers) : 'plain';
}

/** Returns the sample type that a label names, or null. A suffix wins over a prefix. */
export function resolveSample({ qualifiers }) {
  return qualifiers.findLast((qualifier) => SAMPLE_TYPES.includes(qualifier)) ?? null;
}
