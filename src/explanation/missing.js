import { joinList } from './wording';

/** Returns the heading of the "Cannot be assessed" list, or null when no step is blocked. */
export function describeBlockedSteps({ blockedSteps }, { t }) {
  if (blockedSteps.length === 0) return null;
  const stepNames = blockedSteps.map((stepKey) => t(`missing.stepName.${stepKey}`));
  return t('missing.title', { steps: joinList(stepNames, t) });
}

export function describeMissingItems({ missing }, { t }) {
  return missing.map(({ analyte, blocks }) => {
    const name = t(`missing.analyteName.${analyte}`);
    const stepNames = blocks.map((stepKey) => t(`missing.blockedName.${stepKey}`));
    return {
      analyte,
      blocks,
      text: t('missing.item', { name, steps: joinList(stepNames, t) }),
      risk: t(`missing.risk.${analyte}`),
      action: t('missing.action', { name }),
    };
  });
}
