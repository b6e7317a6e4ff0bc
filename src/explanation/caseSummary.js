import { interpret } from '../analysis';
import { formatAnalyteValue, getCaseTime } from '../gas';
import { formatDateTime } from '../i18n';
import { describeHeadline } from './headline';

/** Returns what a list row shows of a case. `phText` and `phLevel` are null without a pH. */
export function summariseCase(gasCase, language) {
  const interpretation = interpret(gasCase.values);
  const { pH } = interpretation.values;
  return {
    headline: describeHeadline(interpretation, language).title,
    phText: pH === null ? null : formatAnalyteValue('pH', pH, language),
    phLevel: interpretation.steps.primary.levels.pH,
    timeText: formatDateTime(getCaseTime(gasCase), language),
  };
}
