import { isActualBicarbonate, isPlausibleBaseExcess } from './plausibility';
import { getCommonValue, groupBy, preferItems } from './collections';
import { isAnalyteReading } from './grouping';
import { TEMPERATURE_DEPENDENT_ANALYTES } from './labels';

// The first variant that a gas mentions is the only one used, even if its result is unreadable.
const VARIANT_PRECEDENCE = [
  'extracellular',
  'plain',
  'blood',
  'corrected',
  'possiblyStandard',
  'standard',
  'totalCo2',
  'unspecifiedCo2',
];
const SAMPLE_DEPENDENT_ANALYTES = ['pH', 'pCO2', 'pO2', 'HCO3', 'BE'];
const AMBIGUOUS_SELECTION = { value: null, reason: 'ambiguous' };
const CLOCK_TIME = /\d:\d|\s\d{4}$/;
const WHITESPACE = /\s+/g;

const hasValue = (reading) => reading.value !== null;
const isCo2Reading = (reading) => reading.variant === 'totalCo2' || reading.variant === 'unspecifiedCo2';
const getPrecedence = (reading) => VARIANT_PRECEDENCE.indexOf(reading.variant);

// An analyser that prints extracellular base excess also prints bicarbonate, even if that row is unreadable.
function impliesBicarbonateRow(reading) {
  const isBicarbonate = reading.quantity === 'HCO3' && !isCo2Reading(reading);
  return reading.isResultRow && (isBicarbonate || reading.variant === 'extracellular');
}

/** Returns the facts about the whole text that `buildGas` needs. */
export function summariseReadings(readings) {
  const samples = readings.filter((reading) => reading.quantity === 'sample');
  const firstResult = readings.find((reading) => isAnalyteReading(reading) && hasValue(reading));
  const hasSampleTitle = samples.length > 0 && samples[0].position < firstResult?.position;
  return {
    hasBicarbonate: readings.some(impliesBicarbonateRow),
    defaultSample: hasSampleTitle ? getCommonValue(samples.map((reading) => reading.value)) : null,
  };
}

// In "pH 7.25, CO2 58", CO2 is probably the partial pressure. It is read only if a bicarbonate confirms that.
function resolveUnspecifiedCo2(reading, anchor, bicarbonate) {
  if (reading.variant !== 'unspecifiedCo2' || reading.unit !== null) return reading;
  const isConfirmed =
    bicarbonate !== undefined &&
    [reading, anchor, bicarbonate].every(hasValue) &&
    reading.sentenceId === anchor.sentenceId &&
    isActualBicarbonate(bicarbonate.value, anchor.value, reading);
  return { ...reading, quantity: 'pCO2', variant: 'plain', ...(!isConfirmed && AMBIGUOUS_SELECTION) };
}

function isFromOtherSample({ quantity, sample }, anchor) {
  if (!sample || !anchor?.sample) return false;
  return sample !== anchor.sample && SAMPLE_DEPENDENT_ANALYTES.includes(quantity);
}

function listUsableReadings({ anchor, readings }, { hasBicarbonate }) {
  const results = readings.filter((reading) => isAnalyteReading(reading) && reading.isResultRow);
  const hasMeasuredRow = results.some(
    ({ quantity, variant }) => variant === 'plain' && TEMPERATURE_DEPENDENT_ANALYTES.includes(quantity),
  );
  const lacksPco2 = anchor !== null && !results.some((reading) => reading.quantity === 'pCO2');
  const bicarbonate = results.find(({ quantity, variant }) => quantity === 'HCO3' && variant === 'plain');

  const hasChemistryPanel =
    anchor === null || results.some(({ quantity }) => quantity === 'Na' || quantity === 'Cl');
  const isUsableVariant = ({ variant }) => {
    if (variant === 'corrected') return !hasMeasuredRow;
    if (variant === 'totalCo2') return hasChemistryPanel && !hasBicarbonate;
    return variant !== 'unspecifiedCo2' || !hasBicarbonate;
  };

  return results
    .map((reading) => (lacksPco2 ? resolveUnspecifiedCo2(reading, anchor, bicarbonate) : reading))
    .filter((reading) => !isFromOtherSample(reading, anchor) && isUsableVariant(reading));
}

/** Returns the reading that supplies an analyte's value, or `{ value: null, reason }`. */
function selectReading(readings) {
  const precedence = readings.reduce((lowest, reading) => Math.min(lowest, getPrecedence(reading)), Infinity);
  if (VARIANT_PRECEDENCE[precedence] === 'standard')
    return { value: null, reason: 'standardBicarbonateOnly' };
  if (readings.length === 1) return readings[0];

  const candidates = readings.filter((reading) => getPrecedence(reading) === precedence);
  // A result labelled with the sample type comes from the gas, and wins over one from a chemistry panel.
  const results = preferItems(
    candidates.filter((reading) => hasValue(reading) || reading.reason === 'bound'),
    (reading) => reading.sample !== null && SAMPLE_DEPENDENT_ANALYTES.includes(reading.quantity),
  );
  if (!results.some(hasValue)) return candidates.find((reading) => reading.reason !== null) ?? candidates[0];
  if (getCommonValue(results.map((reading) => reading.value)) === null) return AMBIGUOUS_SELECTION;
  return results.find((reading) => reading.unit !== null) ?? results[0];
}

function hasUnconfirmedBicarbonate(selections) {
  const bicarbonate = selections.get('HCO3');
  const pH = selections.get('pH');
  const pco2 = selections.get('pCO2');
  if (bicarbonate?.variant !== 'possiblyStandard' || !bicarbonate.value || !pH?.value || !pco2?.value) {
    return false;
  }
  return !isActualBicarbonate(bicarbonate.value, pH.value, pco2);
}

// Recognition can lose a minus sign.
function hasReversedBaseExcess(selections) {
  const baseExcess = selections.get('BE')?.value;
  const pH = selections.get('pH')?.value;
  const bicarbonate = selections.get('HCO3')?.value;
  if (!baseExcess || !pH || !bicarbonate) return false;
  return (
    !isPlausibleBaseExcess(baseExcess, pH, bicarbonate) && isPlausibleBaseExcess(-baseExcess, pH, bicarbonate)
  );
}

// A labelled field wins over a phrase, and a phrase in the sentence of the pH wins over other phrases.
function selectAnnotation(candidates, anchor) {
  const fields = preferItems(candidates, (reading) => reading.variant === 'plain');
  const nearest = preferItems(fields, (reading) => reading.sentenceId === anchor?.sentenceId);
  return getCommonValue(nearest.map((reading) => reading.value));
}

function selectFio2({ anchor, readings }) {
  const candidates = readings.filter(
    (reading) => reading.quantity === 'fio2' && (reading.hasCell || reading.variant === 'phrase'),
  );
  return selectAnnotation(candidates, anchor);
}

function selectSample({ anchor, readings }, selections, { defaultSample }) {
  const labelSamples = SAMPLE_DEPENDENT_ANALYTES.map((analyte) => selections.get(analyte)?.sample).filter(
    Boolean,
  );
  if (labelSamples.length > 0) return getCommonValue(labelSamples);
  const candidates = readings.filter((reading) => reading.quantity === 'sample');
  return candidates.length > 0 ? selectAnnotation(candidates, anchor) : defaultSample;
}

function selectTimeText({ anchor, readings }) {
  const firstResult = anchor ?? readings.find(isAnalyteReading);
  const times = preferItems(
    readings.filter((reading) => reading.quantity === 'time'),
    (reading) => CLOCK_TIME.test(reading.value),
  );
  const nearestTime = times.findLast((reading) => reading.position < firstResult.position) ?? times[0];
  return (firstResult.timeText ?? nearestTime?.value)?.replace(WHITESPACE, ' ') ?? null;
}

/** Returns the `parseReport` entry for one group of readings, or null if the group has no value. */
export function buildGas(group, summary) {
  const selections = new Map();
  const readingsByAnalyte = groupBy(listUsableReadings(group, summary), ({ quantity }) => quantity);
  readingsByAnalyte.forEach((readings, analyte) => selections.set(analyte, selectReading(readings)));
  if (hasUnconfirmedBicarbonate(selections)) selections.set('HCO3', AMBIGUOUS_SELECTION);
  if (hasReversedBaseExcess(selections)) selections.set('BE', AMBIGUOUS_SELECTION);

  const values = [];
  const skipped = [];
  selections.forEach(({ value, unit, sourceLabel, reason }, analyte) => {
    if (value !== null) values.push({ analyte, value, unit, sourceLabel });
    else if (reason !== null) skipped.push({ analyte, reason });
  });
  if (values.length === 0) return null;
  return {
    values,
    fio2: selectFio2(group),
    sample: selectSample(group, selections, summary),
    timeText: selectTimeText(group),
    skipped,
  };
}
