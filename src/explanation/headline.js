import { isAcidosis, METABOLIC_ACIDOSIS } from '../analysis';
import { getI18n } from '../i18n';
import { capitaliseFirst, joinList } from './wording';

function nameFinding({ process }, { acidosisKind }, t) {
  return process === METABOLIC_ACIDOSIS
    ? t(`findings.acidosisKind.${acidosisKind}`)
    : t(`findings.process.${process}`);
}

function nameFirmFindings(interpretation, t) {
  const { findings, acidosisKind, steps } = interpretation;
  const names = findings
    .filter((finding) => !finding.possible)
    .map((finding) => nameFinding(finding, interpretation, t));
  if (steps.primary.branch !== 'bothExplain') return names;
  const combination = isAcidosis(steps.primary.lead)
    ? t(`findings.combinedAcidosis.${acidosisKind}`)
    : t('findings.combinedAlkalosis');
  return [combination, ...names.slice(steps.primary.findings.length)];
}

function getEmptyTitle({ primary, steps }, t) {
  if (primary === 'normal') return t('findings.none');
  return t(`findings.indeterminate.${steps.primary.levels.pH ?? 'absent'}`);
}

function composeTitle(interpretation, possibleNames, t) {
  const firmTitle = capitaliseFirst(joinList(nameFirmFindings(interpretation, t), t));
  const isPossiblyMixed =
    interpretation.steps.primary.branch === 'bothAbnormal' &&
    interpretation.findings.filter((finding) => !finding.possible).length < 2;

  if (isPossiblyMixed) {
    const title = firmTitle
      ? t('findings.withPossibleMixed', { finding: firmTitle })
      : t('findings.possibleMixed');
    return { title, remainingNames: possibleNames };
  }
  if (firmTitle) return { title: firmTitle, remainingNames: possibleNames };
  if (possibleNames.length === 0) return { title: getEmptyTitle(interpretation, t), remainingNames: [] };
  return {
    title: t('findings.possible', { finding: possibleNames[0] }),
    remainingNames: possibleNames.slice(1),
  };
}

/** Returns the `title` with the firm findings, and a secondary `possibleLine`, or null, with the possible ones. */
export function describeHeadline(interpretation, language) {
  const { t } = getI18n(language);
  const possibleNames = interpretation.findings
    .filter((finding) => finding.possible)
    .map((finding) => nameFinding(finding, interpretation, t));
  const { title, remainingNames } = composeTitle(interpretation, possibleNames, t);
  return {
    title,
    possibleLine:
      remainingNames.length > 0
        ? t('findings.possibleLine', { findings: joinList(remainingNames, t) })
        : null,
  };
}
