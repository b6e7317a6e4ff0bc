import { ANALYTES } from '../gas';
import { getI18n } from '../i18n';
import { formatQuantity } from './quantities';

const SUMMARY_VALUE_COUNT = 3;

/** Returns the first values of a gas on one line. A null `unit` is left unstated. */
export function summariseValues(values, language) {
  const { t } = getI18n(language);
  return ANALYTES.flatMap((analyte) => values.filter((entry) => entry.analyte === analyte))
    .slice(0, SUMMARY_VALUE_COUNT)
    .map(
      ({ analyte, value, unit }) =>
        `${t(`analytes.symbol.${analyte}`)} ${formatQuantity(value, unit, language)}`,
    )
    .join(' · ');
}
