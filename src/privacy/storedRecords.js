import { z } from 'zod/v3';
import {
  ANALYTES,
  CHEM_UNITS,
  FIO2_LIMITS,
  GAS_UNITS,
  getAllowedUnits,
  isWithinHardLimits,
  ORIGINS,
  SAMPLE_TYPES,
} from '../gas';
import { LANGUAGES } from '../i18n';
import { MAX_LABEL_LENGTH } from './labels';

export const SOURCE_DISPLAYS = ['short', 'full'];
export const APPEARANCES = ['system', 'light', 'dark'];

const idSchema = z.string().min(1);
const timeSchema = z.string().datetime({ offset: true });
const labelSchema = z.string().max(MAX_LABEL_LENGTH);

function isValidMeasurement(measurement) {
  return (
    ANALYTES.includes(measurement?.analyte) &&
    getAllowedUnits(measurement.analyte).includes(measurement.unit) &&
    Number.isFinite(measurement.value) &&
    isWithinHardLimits(measurement) &&
    ORIGINS.includes(measurement.origin) &&
    typeof measurement.confirmed === 'boolean'
  );
}

// A predicate instead of a nested schema, because start-up validates every stored measurement.
function isValidMeasurementList(values) {
  return (
    Array.isArray(values) &&
    values.length > 0 &&
    values.every(isValidMeasurement) &&
    new Set(values.map((measurement) => measurement.analyte)).size === values.length
  );
}

export const caseSchema = z.object({
  id: idSchema,
  label: labelSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  seriesId: idSchema.nullable(),
  sampleTime: timeSchema.nullable(),
  fio2: z.number().min(FIO2_LIMITS.min).max(FIO2_LIMITS.max).nullable(),
  sample: z.enum(SAMPLE_TYPES).nullable(),
  values: z.custom(isValidMeasurementList),
  source: z.enum(ORIGINS),
});

export const seriesSchema = z.object({
  id: idSchema,
  label: labelSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export const reportSchema = z.object({ id: idSchema, tokens: z.array(z.string()).min(1) });

export const SETTINGS_FIELD_SCHEMAS = {
  language: z.enum(LANGUAGES),
  gasUnit: z.enum(GAS_UNITS),
  chemUnit: z.enum(CHEM_UNITS),
  disclaimerAcceptedAt: timeSchema.nullable(),
  sourceDisplay: z.enum(SOURCE_DISPLAYS),
  appearance: z.enum(APPEARANCES),
  isActivityShared: z.boolean(),
  installId: z.string().uuid(),
};
