import { z } from 'zod/v3';
import {
  ANALYTES,
  CHEM_UNITS,
  convertToCanonical,
  GAS_UNITS,
  getDisplayUnit,
  isWithinHardLimits,
  removeFloatError,
} from '../gas';

const PAYLOAD_VERSION = 1;
const CONVERTED_VALUE_SCALE = 1000;

const payloadSchema = z
  .object({
    v: z.literal(PAYLOAD_VERSION),
    u: z.object({ gas: z.enum(GAS_UNITS), chem: z.enum(CHEM_UNITS) }).strict(),
    m: z.record(z.enum(ANALYTES), z.number().finite()),
  })
  .strict();

const ALTERNATIVE_UNIT_SETTINGS = { gasUnit: 'kPa', chemUnit: 'mg/dL' };

function areAllInAlternativeUnits(measurements) {
  return (
    measurements.length > 0 &&
    measurements.every(({ analyte, unit }) => unit === getDisplayUnit(analyte, ALTERNATIVE_UNIT_SETTINGS))
  );
}

// The payload has one unit for gases and one for chemistry. Rows that mix units are sent in canonical units.
function chooseUnitSettings(measurements) {
  const gases = measurements.filter(({ unit }) => GAS_UNITS.includes(unit));
  // An ion has the same number in mmol/L and mEq/L, so only these analytes decide the chemistry unit.
  const chemistry = measurements.filter(({ analyte }) => ['albumin', 'lactate', 'glucose'].includes(analyte));
  return {
    gasUnit: areAllInAlternativeUnits(gases) ? 'kPa' : 'mmHg',
    chemUnit: areAllInAlternativeUnits(chemistry) ? 'mg/dL' : 'mmol/L',
  };
}

function getPayloadValue(measurement, unitSettings) {
  const canonicalValue = convertToCanonical(measurement);
  const isInPayloadUnit = measurement.unit === getDisplayUnit(measurement.analyte, unitSettings);
  if (isInPayloadUnit || canonicalValue === measurement.value) return measurement.value;
  // Truncating cannot cross a rounding boundary, so the receiver rounds to the same tenth as the sender.
  return Math.trunc(removeFloatError(canonicalValue * CONVERTED_VALUE_SCALE)) / CONVERTED_VALUE_SCALE;
}

/** Returns the QR text for `measurements`: version, units and values, and nothing else. */
export function encodeQrPayload(measurements) {
  const unitSettings = chooseUnitSettings(measurements);
  return JSON.stringify({
    v: PAYLOAD_VERSION,
    u: { gas: unitSettings.gasUnit, chem: unitSettings.chemUnit },
    m: Object.fromEntries(
      measurements.map((measurement) => [measurement.analyte, getPayloadValue(measurement, unitSettings)]),
    ),
  });
}

/** Returns the measurements in QR `text`, or null when it is not a valid payload. */
export function decodeQrPayload(text) {
  let payload;
  try {
    payload = payloadSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
  const unitSettings = { gasUnit: payload.u.gas, chemUnit: payload.u.chem };
  const measurements = Object.entries(payload.m).map(([analyte, value]) => ({
    analyte,
    value,
    unit: getDisplayUnit(analyte, unitSettings),
  }));
  return measurements.length > 0 && measurements.every(isWithinHardLimits) ? measurements : null;
}
