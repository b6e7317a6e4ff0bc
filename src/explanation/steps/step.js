import { findAbsentInputs } from '../../analysis';
import { citeSources, describeLimit, summariseCitations } from '../citations';
import { joinList } from '../wording';

const STEP_KEYS = ['primary', 'compensation', 'anionGap', 'delta', 'differentials'];

const STEP_DEFAULTS = {
  status: 'assessed',
  inputs: {},
  result: null,
  notes: [],
  cautions: [],
  bar: null,
  map: null,
  ionColumns: null,
  tables: [],
};

/** Completes the `fields` of step `key`. `formula`, `limit` and `sourceRef` summarise it as plain strings. */
export function createStep(key, { limitIds = [], calculations = [], ...fields }, context) {
  const step = {
    ...STEP_DEFAULTS,
    ...fields,
    calculations,
    limits: limitIds.map((limitId) => describeLimit(limitId, context)),
  };
  const causes = step.tables.flatMap((table) => table.causes);
  const citedNotes = step.notes.filter((note) => note.citation);
  const citedItems = causes.length > 0 ? causes : [...calculations, ...step.limits, ...citedNotes];
  return {
    ...step,
    key,
    number: STEP_KEYS.indexOf(key) + 1,
    title: context.t(`${key}.title`),
    question: context.t(`${key}.question`),
    formula: calculations[0]?.formula ?? '',
    limit: step.limits.map((limit) => limit.text).join(' '),
    sourceRef: summariseCitations(
      citedItems.map((item) => item.citation),
      context,
    ),
  };
}

/** Returns the muted card of a step whose inputs are incomplete. */
export function createSkippedStep(key, { values, ...fields }, context) {
  const { t } = context;
  const names = findAbsentInputs(key, values).map((analyte) => t(`missing.analyteName.${analyte}`));
  const text = t(`${key}.skipped`, { absent: joinList(names, t) });
  return createStep(
    key,
    { ...fields, status: 'skipped', verdict: t('analysis.cannotBeAssessed'), text },
    context,
  );
}

/** Returns a note or a caution, cited when `sourceIds` are given. */
export function createRemark(text, sourceIds) {
  return { text, citation: sourceIds ? citeSources(sourceIds) : null };
}
