import { SAMPLE_TYPES } from '../gas';
import {
  createTypeTest,
  isCell,
  isLabel,
  isPunctuation,
  isRange,
  isReference,
  isTime,
  isWord,
} from './tokens';

const MAX_HEADING_WORDS = 3;
const BLOOD_QUALIFIERS = [...SAMPLE_TYPES, 'plasma'];
const GAS_ONLY_QUANTITIES = ['pCO2', 'pO2', 'BE', 'fio2'];
const RESULTS_WORD = /^result/i;
const CALCIUM_REFERENCE_PH = /^7[.,]40?$/;

const refersToOtherTime = (token) => token.entry.qualifier === 'otherTime';
const isPassageKeyword = createTypeTest('specimen', 'target', 'dose', 'reference', 'referenceHeading');
const isData = (token) => isCell(token) || isRange(token);

/**
 * Returns the keyword that makes a line the heading of a passage ("Urine", "Reference Ranges"), or undefined.
 */
function findHeadingToken(words) {
  if (words.length === 1 && words[0].type === 'referenceHeading') return words[0];
  if (words.length > MAX_HEADING_WORDS || words.some(isData) || words.some(isLabel)) return undefined;
  return words.find((token) => isPassageKeyword(token) && !isReference(token));
}

function opensPassage(tokens, index, nextRow) {
  const token = tokens[index];
  // "Baseline pCO2 55, HCO3 30", but not "previous stroke, Na 128".
  if (refersToOtherTime(token)) return isLabel(tokens[index + 1]);
  if (!isPassageKeyword(token)) return false;
  const hasColon = tokens[index + 1]?.text === ':';
  const nextToken = tokens[index + (hasColon ? 2 : 1)];
  const introducesRow = nextRow !== undefined && [token, nextToken].includes(nextRow.token);
  // In "target 88-92" and "normal: 35-45", the keyword applies to that number only.
  if (isData(nextToken)) return introducesRow;
  if (!isReference(token)) return true;
  return isLabel(nextToken) && (hasColon || token.type === 'referenceHeading');
}

// A list of ranges has subheadings such as "Gases", so a panel name alone does not end it.
function startsNextReport(token) {
  if (token.type !== 'panelName') return isTime(token) || token.type === 'sampleWord';
  return token.entry.qualifier !== undefined || RESULTS_WORD.test(token.text);
}

// "Ca++ 1.20 (pH 7.4)": ionised calcium is reported as it would be at this pH.
function isCalciumReferencePh(tokens, rows) {
  if (rows.length !== 1 || rows[0].label.quantity !== 'pH') return false;
  const namesCalcium = (token) => token.entry.containedAnalytes?.includes('pH');
  return CALCIUM_REFERENCE_PH.test(rows[0].cells[0]?.text ?? '') && tokens.some(namesCalcium);
}

// In "Na 140 (132 yesterday)", the time applies inside the brackets only.
function isPastTime(token, index, tokens) {
  if (token.type !== 'pastTime') return false;
  return tokens[index + 1]?.type !== 'close' || tokens[index - 1]?.type === 'open';
}

// "Na was 128 last week" is not part of the gas. A sentence with its own pH is a gas of its own.
function removePastRows(tokens, rows) {
  if (!tokens.some(isPastTime)) return rows;
  const pastSentenceIds = new Set(tokens.filter(isPastTime).map((token) => token.sentenceId));
  for (const { label, token } of rows) {
    if (label.quantity === 'pH') pastSentenceIds.delete(token.sentenceId);
  }
  return rows.filter((row) => !pastSentenceIds.has(row.token.sentenceId));
}

function createPassage(token, fields) {
  return {
    token,
    hasHeading: false,
    isLogEntry: false,
    isInBrackets: false,
    precedesWord: false,
    labelTexts: new Set(),
    ...fields,
  };
}

function spansLineBreak(passage, lastToken) {
  return (
    passage.hasHeading || passage.isLogEntry || lastToken.text === ',' || lastToken.type === 'conjunction'
  );
}

function isEndedByToken(passage, token, previousToken) {
  if (token.type === 'close') return passage.isInBrackets;
  if (token.type === 'sentenceEnd') return !passage.hasHeading;
  if (passage.isLogEntry && isTime(token)) return true;
  if (previousToken === passage.token) return false;
  if (isReference(passage.token)) return startsNextReport(token);
  if (token.type === 'panelName') return true;
  return passage.token.type === 'specimen' && BLOOD_QUALIFIERS.includes(token.entry.qualifier);
}

function isEndedByRow(passage, row, nextRow) {
  const { quantity } = row.label;
  switch (passage.token.type) {
    case 'modifier':
      return passage.labelTexts.size > 0 && (quantity === 'pH' || passage.labelTexts.has(row.label.text));
    case 'dose':
      return quantity === 'pH' || GAS_ONLY_QUANTITIES.includes(quantity);
    case 'specimen':
      if (passage.hasHeading) return GAS_ONLY_QUANTITIES.includes(quantity);
      // "Urine ketones positive, pH 7.10, pCO2 2.5"
      return (
        passage.precedesWord && quantity === 'pH' && GAS_ONLY_QUANTITIES.includes(nextRow?.label.quantity)
      );
    default:
      // A list of limits names each label once. If its first row has a result, the heading was a column's.
      if (passage.labelTexts.size > 0) return passage.labelTexts.has(row.label.text);
      return (
        (passage.hasHeading || isReference(passage.token)) && row.rangeToken !== null && row.cells.length > 0
      );
  }
}

/**
 * Returns a function that takes each line in turn and returns its rows that are blood results. It leaves out
 * targets, doses, earlier results, other specimens, lists of reference ranges, and labels inside the name of
 * another test ("Anion gap (K+)"). Such a passage ends with its sentence or, under a heading, when blood
 * results resume.
 */
export function createResultFilter() {
  let passage = null;

  function isResult(row, nextRow, containedAnalytes) {
    if (containedAnalytes?.includes(row.label.quantity) && !row.isPaired) return false;
    if (passage && isEndedByRow(passage, row, nextRow)) passage = null;
    if (!passage) return true;
    passage.labelTexts.add(row.label.text);
    return row.label.quantity === 'fio2' && isReference(passage.token);
  }

  return function filterResults(tokens, rows) {
    const words = tokens.filter((token) => !isPunctuation(token));
    const headingToken = findHeadingToken(words);
    const isBloodHeading = words.length === 1 && words[0].entry.qualifier === 'blood';
    if (isBloodHeading) passage = null;
    if (headingToken) {
      passage = createPassage(headingToken, { hasHeading: true });
      return [];
    }

    const results = [];
    let rowIndex = 0;
    let isInBrackets = false;
    let containedAnalytes = null;
    tokens.forEach((token, index) => {
      if (passage && isEndedByToken(passage, token, tokens[index - 1])) passage = null;
      if (!passage && opensPassage(tokens, index, rows[rowIndex])) {
        passage = createPassage(token, {
          isInBrackets,
          precedesWord: isWord(tokens[index + 1]),
          // "10:50 URINE …" can wrap, and lasts until the next time.
          isLogEntry: token.type === 'specimen' && isTime(tokens[index - 1]),
        });
      }
      if (token.type === 'open' || token.type === 'close') isInBrackets = token.type === 'open';
      if (token.type === 'otherTest') containedAnalytes = token.entry.containedAnalytes;
      if (isData(token) || (token.type === 'panelName' && !isInBrackets)) containedAnalytes = null;

      for (; rows[rowIndex]?.token === token; rowIndex += 1) {
        if (isResult(rows[rowIndex], rows[rowIndex + 1], containedAnalytes)) results.push(rows[rowIndex]);
      }
    });
    // "Urine studies on admission showed:" is a heading.
    if (passage?.token.type === 'specimen' && tokens.at(-1).text === ':') passage.hasHeading = true;
    if (passage && !spansLineBreak(passage, tokens.at(-1))) passage = null;
    return isCalciumReferencePh(tokens, results) ? [] : removePastRows(tokens, results);
  };
}
