import { classifyLevel, hasFinding, LIMITS, METABOLIC_ACIDOSIS, METABOLIC_ALKALOSIS } from '../../analysis';
import { citeSources, createLimitRemark } from '../citations';
import { describeInput } from '../inputs';
import { createRemark, createStep } from './step';

function describeCause({ id, sourceIds, evidence }, context) {
  return {
    id,
    name: context.t(`causes.${id}.name`),
    mechanism: context.t(`causes.${id}.mechanism`),
    evidence: evidence.map(({ analyte, level }) => describeInput(analyte, context, level)),
    citation: citeSources(sourceIds),
  };
}

function describeTable({ id, possible, causes }, context) {
  const title = context.t(`differentials.tables.${id}`);
  return {
    id,
    title: possible ? context.t('differentials.possibleTable', { title }) : title,
    causes: causes.map((cause) => describeCause(cause, context)),
  };
}

function listNotes({ values, findings, steps }, context) {
  const notes = [];
  if (hasFinding(findings, METABOLIC_ACIDOSIS) && steps.anionGap.level === null) {
    notes.push(createRemark(context.t('differentials.notes.noGap')));
  }
  if (hasFinding(findings, METABOLIC_ALKALOSIS)) {
    notes.push(createLimitRemark('differentials.notes.urineChloride', 'urineChloride', context));
    const chlorideLevel = classifyLevel(values.Cl, LIMITS.Cl);
    if (chlorideLevel)
      notes.push(createLimitRemark(`differentials.notes.serumChloride.${chlorideLevel}`, 'Cl', context));
  }
  return notes;
}

export function explainDifferentials(interpretation, context) {
  const { t } = context;
  const tables = interpretation.steps.differentials;
  if (tables.length === 0) {
    const isSkipped = interpretation.blockedSteps.includes('compensation');
    const fields = isSkipped
      ? { status: 'skipped', verdict: t('analysis.cannotBeAssessed'), text: t('differentials.skipped') }
      : {
          status: 'notApplicable',
          verdict: t('analysis.notApplicable'),
          text: t('differentials.noFindings'),
        };
    return createStep('differentials', fields, context);
  }
  return createStep(
    'differentials',
    {
      verdict: t('differentials.verdict'),
      text: t('differentials.reasoning'),
      notes: listNotes(interpretation, context),
      tables: tables.map((table) => describeTable(table, context)),
      cautions: [
        createRemark(t('differentials.cautions.incomplete')),
        tables.some((table) => table.id === 'normalGap') &&
          createRemark(t('differentials.cautions.normalGap'), ['kraut2012']),
      ].filter(Boolean),
    },
    context,
  );
}
