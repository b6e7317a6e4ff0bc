import { LIMITS } from '../analysis';
import { formatNumber, getDisplayUnit } from '../gas';
import { getI18n } from '../i18n';
import { describeMeasurement, formatCanonicalRange, formatCanonicalValue } from './quantities';

const REFERENCE_RANGE_DECIMALS = 1;

function formatLimit(limit, preferences) {
  const formatted = {};
  for (const [name, value] of Object.entries(limit)) {
    if (typeof value === 'number')
      formatted[name] = formatNumber(value, preferences.language, name.startsWith('pH') ? 2 : 0);
  }
  if ('min' in limit) formatted.minWithUnit = formatCanonicalValue(limit.analyte, limit.min, preferences);
  if ('max' in limit) {
    formatted.maxWithUnit = formatCanonicalValue(limit.analyte, limit.max, preferences);
    formatted.range = formatCanonicalRange(limit, preferences, REFERENCE_RANGE_DECIMALS);
  }
  return formatted;
}

const formattedLimitsByPreferences = new WeakMap();

function getFormattedLimits(preferences) {
  if (!formattedLimitsByPreferences.has(preferences)) {
    const entries = Object.entries(LIMITS).map(([id, limit]) => [id, formatLimit(limit, preferences)]);
    formattedLimitsByPreferences.set(preferences, Object.fromEntries(entries));
  }
  return formattedLimitsByPreferences.get(preferences);
}

/**
 * Binds the user's `preferences` (language, gasUnit, chemUnit) and a gas to a translator.
 * Every text can interpolate a limit, as {{limits.pH.range}}, or an entered value, as {{pCO2}}.
 */
export function createContext(preferences, measurements = []) {
  const i18n = getI18n(preferences.language);
  const ionUnit = getDisplayUnit('HCO3', preferences);
  const limits = getFormattedLimits(preferences);
  const entered = {};
  const sharedParameters = { limits, ionUnit };
  for (const measurement of measurements) {
    entered[measurement.analyte] = describeMeasurement(measurement, preferences);
    sharedParameters[measurement.analyte] = entered[measurement.analyte].text;
  }
  return {
    preferences,
    ionUnit,
    limits,
    entered,
    t: (key, parameters) => i18n.t(key, { replace: { ...sharedParameters, ...parameters } }),
    formatDecimal: (value, minDecimals) => formatNumber(value, preferences.language, minDecimals),
  };
}
