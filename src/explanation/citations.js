import { LIMITS, LIMITS_BY_STEP, SOURCES } from '../analysis';
import { getI18n } from '../i18n';
import { createContext } from './context';

function joinSourceField(sourceIds, field, separator) {
  return sourceIds.map((id) => SOURCES[id][field]).join(separator);
}

/** Returns a citation: its `short` and `full` text, and the ids that its detail view resolves. */
export function citeSources(sourceIds) {
  return {
    sourceIds,
    isConvention: false,
    short: joinSourceField(sourceIds, 'shortName', '; '),
    full: joinSourceField(sourceIds, 'reference', ' '),
  };
}

export function citeLimit(limitId, { t }) {
  const { sourceIds, isConvention } = LIMITS[limitId];
  const citation = citeSources(sourceIds);
  if (!isConvention) return citation;
  const nearestRule = t(`sources.nearestRule.${limitId}`);
  return {
    sourceIds,
    isConvention,
    short: t('sources.conventionCitation', { nearestRule, sources: citation.short }),
    full: t('sources.conventionCitation', { nearestRule, sources: citation.full }),
  };
}

/** Returns the text `textKey` with the citation of `limitId`. */
export function createLimitRemark(textKey, limitId, context) {
  return { text: context.t(textKey), citation: citeLimit(limitId, context) };
}

export function describeLimit(limitId, context) {
  return createLimitRemark(`limits.${limitId}`, limitId, context);
}

/** Names each source of `citations` once. The sources beside a convention do not support it and are left out. */
export function summariseCitations(citations, { t }) {
  const names = citations.flatMap(({ isConvention, sourceIds }) =>
    isConvention ? [t('sources.convention')] : sourceIds.map((id) => SOURCES[id].shortName),
  );
  return [...new Set(names)].join('; ');
}

export function describeAllLimits(preferences) {
  const context = createContext(preferences);
  return Object.entries(LIMITS_BY_STEP).map(([stepKey, limits]) => ({
    title: context.t(`${stepKey}.title`),
    limits: Object.keys(limits).map((limitId) => describeLimit(limitId, context)),
  }));
}

export function describeSource(sourceId, language) {
  return { ...SOURCES[sourceId], supports: getI18n(language).t(`sources.supports.${sourceId}`) };
}
