import { isNonArterial } from '../gas';
import { getI18n } from '../i18n';
import { citeSources } from './citations';

/** Returns the warning that the limits are arterial for a venous or capillary `sample`, otherwise null. */
export function describeSampleWarning(sample, language) {
  if (!isNonArterial(sample)) return null;
  return {
    text: getI18n(language).t(`analysis.sampleWarning.${sample}`),
    citation: sample === 'venous' ? citeSources(['byrne2014']) : null,
  };
}
