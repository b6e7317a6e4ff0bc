import { FIO2_LIMITS, SAMPLE_TYPES, normaliseFio2, parseNumber } from '../gas';
import { groupBy } from './collections';
import { createReading } from './readings';
import { createTypeTest, isNumber, isTime } from './tokens';

const FLOW_PREPOSITION = /^(?:on|på|med|with)$/i;

const isGasContext = createTypeTest('panelName', 'sampleWord');
// A bare "L" is tokenised as the flag for "low".
const canBeOxygenUnit = createTypeTest('percent', 'foreignUnit', 'flag');

function listTimeTokens(tokens) {
  const birthDateIndex = tokens.findIndex((token) => token.type === 'birthDate');
  if (birthDateIndex < 0) return tokens.filter(isTime);
  const birthDateToken = tokens.slice(birthDateIndex).find(isTime);
  return tokens.filter((token) => isTime(token) && token !== birthDateToken);
}

// A time applies to the rows after it in its sentence, or to the only row before it.
function assignRowTimes(rows, timeTokens) {
  if (rows.length === 0 || timeTokens.length === 0) return;
  if (timeTokens[0].start > rows[0].token.start && rows.length > 1) return;
  let timeIndex = 0;
  for (const row of rows) {
    while (timeTokens[timeIndex + 1]?.start < row.token.start) timeIndex += 1;
    row.timeText ??= timeTokens[timeIndex].text;
  }
}

// "Capillary refill" and "venous lactate" do not describe the gas.
function namesSample(tokens, index, labelTokens) {
  const token = tokens[index];
  if (!SAMPLE_TYPES.includes(token.entry.qualifier) || labelTokens.has(token)) return false;
  const nounToken = tokens[index + (tokens[index + 1]?.entry.qualifier === 'blood' ? 2 : 1)];
  return token.type === 'panelName' || nounToken?.type !== 'word' || followsSampleWord(tokens, index);
}

function followsSampleWord(tokens, index) {
  return tokens[index - 1]?.type === 'sampleWord' || tokens[index - 2]?.type === 'sampleWord';
}

/**
 * Returns the FiO2 that the phrase at `index` states, null for a flow in litres, or undefined for other text.
 */
function readOxygenPhrase(tokens, index) {
  const token = tokens[index];
  if (token.type === 'roomAir')
    return token.text.length > 2 || isNumber(tokens[index - 1]) ? FIO2_LIMITS.min : undefined;
  if (!isNumber(token) || !canBeOxygenUnit(tokens[index + 1])) return undefined;

  const unitToken = tokens[index + 1];
  const nounToken = tokens[index + 2];
  const followsPreposition = FLOW_PREPOSITION.test(tokens[index - 1]?.text ?? '');
  if (unitToken.entry.isFlow || (followsPreposition && unitToken.text.toLowerCase() === 'l')) return null;
  const namesOxygen = nounToken?.type === 'oxygen' || nounToken?.entry.quantity === 'fio2';
  const isPercentage = unitToken.type === 'percent' && followsPreposition && namesOxygen;
  return isPercentage ? normaliseFio2(parseNumber(token.text)) : undefined;
}

function splitIntoSentences(tokens) {
  const sentences = [];
  let startIndex = 0;
  for (let index = 1; index <= tokens.length; index += 1) {
    if (index < tokens.length && tokens[index].sentenceId === tokens[startIndex].sentenceId) continue;
    sentences.push(tokens.slice(startIndex, index));
    startIndex = index;
  }
  return sentences;
}

function readSentence(tokens, rows, labelTokens, readings) {
  const timeTokens = listTimeTokens(tokens);
  assignRowTimes(rows, timeTokens);
  if (rows.every((row) => row.timeText === null || row.label.quantity === 'fio2')) {
    for (const token of timeTokens) readings.push(createReading('time', token, { value: token.text }));
  }
  if (!tokens.some(isPhraseToken)) return;

  // "Saturation 85 % on room air" may describe another moment than the gas.
  const describesGas = rows.length > 0 || tokens.some(isGasContext) || !tokens.some(isNumber);
  const variant = tokens.some((token) => token.type === 'sampleWord') ? 'plain' : 'phrase';
  tokens.forEach((token, index) => {
    if (namesSample(tokens, index, labelTokens)) {
      readings.push(createReading('sample', token, { value: token.entry.qualifier, variant }));
    }
    const fio2 = readOxygenPhrase(tokens, index);
    if (fio2 === null || (fio2 !== undefined && describesGas)) {
      readings.push(createReading('fio2', token, { value: fio2, variant: 'phrase' }));
    }
  });
}

/**
 * Returns the readings of time, sample type and FiO2 phrases in `lines`, and sets `timeText` on the timed
 * rows.
 */
export function readAnnotations(lines) {
  const readings = [];
  const labelTokens = new Set();
  for (const { tokens, rows, labels } of lines) {
    if (!tokens.some(isAnnotationToken)) continue;
    for (const { firstIndex, lastIndex } of labels) {
      for (let index = firstIndex; index <= lastIndex; index += 1) labelTokens.add(tokens[index]);
    }
    const rowsBySentence = groupBy(rows, (row) => row.token.sentenceId);
    for (const sentenceTokens of splitIntoSentences(tokens)) {
      if (!sentenceTokens.some(isAnnotationToken)) continue;
      const sentenceRows = rowsBySentence.get(sentenceTokens[0].sentenceId) ?? [];
      readSentence(sentenceTokens, sentenceRows, labelTokens, readings);
    }
  }
  return readings;
}

function isPhraseToken(token, index, tokens) {
  if (token.entry.qualifier !== undefined) return SAMPLE_TYPES.includes(token.entry.qualifier);
  return readOxygenPhrase(tokens, index) !== undefined;
}

function isAnnotationToken(token, index, tokens) {
  return isTime(token) || isPhraseToken(token, index, tokens);
}
