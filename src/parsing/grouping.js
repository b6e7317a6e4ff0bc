import { ANALYTES } from '../gas';
import { groupBy, preferItems } from './collections';

export const isAnalyteReading = (reading) => ANALYTES.includes(reading.quantity);

const getKindKey = (reading) => `${reading.quantity} ${reading.variant}`;

/** Returns the readings that each start a gas: the pH results, or the pCO2 results of a text without pH. */
function findAnchors(readings) {
  const candidates = readings.filter(
    ({ quantity, hasCell }) => hasCell && (quantity === 'pH' || quantity === 'pCO2'),
  );
  const measuredCandidates = preferItems(candidates, (reading) => reading.variant === 'plain');
  return preferItems(measuredCandidates, (reading) => reading.quantity === 'pH');
}

/**
 * Returns a function that gives the gas of a reading between two anchors: 'previous', 'next' or null if
 * unknown. A reading belongs to the anchor in its sentence. Otherwise the layout decides: a kind of reading
 * that occurs before the first anchor and not after the last is printed above its pH, and the reverse.
 */
function createSideFinder(readings, anchors) {
  const listKinds = (outerReadings) =>
    new Set(outerReadings.filter((reading) => reading.hasCell || !isAnalyteReading(reading)).map(getKindKey));
  const firstPosition = anchors[0].position;
  const lastPosition = anchors.at(-1).position;
  const leadingKinds = listKinds(readings.filter(({ position }) => position < firstPosition));
  const trailingKinds = listKinds(readings.filter(({ position }) => position >= lastPosition));

  return function findSide(reading, previousAnchor, nextAnchor) {
    const isWithPrevious = reading.sentenceId === previousAnchor.sentenceId;
    const isWithNext = reading.sentenceId === nextAnchor.sentenceId;
    if (isWithPrevious !== isWithNext) return isWithNext ? 'next' : 'previous';
    const isLeading = leadingKinds.has(getKindKey(reading));
    const isTrailing = trailingKinds.has(getKindKey(reading));
    if (isLeading !== isTrailing) return isLeading ? 'next' : 'previous';
    return null;
  };
}

function divideReadings(readings, previousGas, nextGas, findSide) {
  const sides = readings.map((reading) => findSide(reading, previousGas.anchor, nextGas.anchor));
  const lastResultIndex = readings.findLastIndex(isAnalyteReading);
  const lastTimeIndex = readings.findLastIndex(
    (reading) => reading.quantity === 'time' && reading.sentenceId !== previousGas.anchor.sentenceId,
  );
  let currentGas = previousGas;
  readings.forEach((reading, index) => {
    const side = sides[index];
    const isResult = isAnalyteReading(reading);
    if (index === lastTimeIndex || (isResult && side === 'next')) currentGas = nextGas;

    if (!isResult && side !== null) (side === 'next' ? nextGas : previousGas).readings.push(reading);
    else if (index <= lastResultIndex || currentGas === nextGas) currentGas.readings.push(reading);
    // Between two gases, a sample type is a heading, but an FiO2 can belong to either.
    else if (reading.quantity !== 'fio2') nextGas.readings.push(reading);
  });
}

function splitByOrder(readings, anchors) {
  const findSide = createSideFinder(readings, anchors);
  const gases = anchors.map((anchor) => ({ anchor, readings: [] }));
  let pendingReadings = [];
  let gasIndex = 0;
  for (const reading of readings) {
    if (reading !== anchors[gasIndex]) {
      pendingReadings.push(reading);
      continue;
    }
    if (gasIndex === 0) gases[0].readings = pendingReadings;
    else divideReadings(pendingReadings, gases[gasIndex - 1], gases[gasIndex], findSide);
    gases[gasIndex].readings.push(reading);
    pendingReadings = [];
    gasIndex += 1;
  }
  gases.at(-1).readings = gases.at(-1).readings.concat(pendingReadings);
  return gases;
}

/**
 * Moves each reading whose own `field` (time or sample type) differs from that of its anchor to the one gas
 * that matches it. Without exactly one such gas, the reading is dropped.
 */
function regroupByField(gases, field) {
  if (gases.every(({ anchor }) => anchor[field] === null)) return gases;
  const regroupedGases = gases.map(({ anchor }) => ({ anchor, readings: [] }));
  const gasesByField = groupBy(regroupedGases, ({ anchor }) => anchor[field]);
  gases.forEach(({ anchor, readings }, index) => {
    for (const reading of readings) {
      const isMismatch =
        reading[field] !== null && anchor[field] !== null && reading[field] !== anchor[field];
      const matches = isMismatch ? gasesByField.get(reading[field]) : [regroupedGases[index]];
      if (matches?.length === 1) matches[0].readings.push(reading);
    }
  });
  return regroupedGases;
}

function splitIntoGases(readings) {
  const anchors = findAnchors(readings);
  if (anchors.length < 2) return [{ anchor: anchors[0] ?? null, readings }];
  return regroupByField(regroupByField(splitByOrder(readings, anchors), 'timeText'), 'sample');
}

function getGasPosition({ anchor, readings }) {
  const reading = anchor ?? readings[0];
  return reading.tableSlot?.position ?? reading.position;
}

/** Groups `readings` into gases of `{ anchor, readings }`, in text order. */
export function groupIntoGases(readings) {
  const sortedReadings = [...readings].sort((first, second) => first.position - second.position);
  const groups = groupBy(sortedReadings, (reading) => reading.tableSlot?.key);
  // Beside a table, results without a pH belong to no known gas.
  const isAssigned = (gas) => groups.size === 1 || gas.anchor !== null || gas.readings[0].tableSlot !== null;
  return [...groups.values()]
    .flatMap(splitIntoGases)
    .filter(isAssigned)
    .sort((first, second) => getGasPosition(first) - getGasPosition(second));
}
