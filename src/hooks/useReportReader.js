import { ROUTE_NAMES } from '../constants';
import { MAX_REPORT_LENGTH, parseReport } from '../parsing';
import { useStores } from './appContext';

/**
 * Returns `readReport(text, source)`, which gives either the `route` that continues with the gases in `text`,
 * or a `problem`: 'empty', 'tooLong' or 'noValues'.
 */
export function useReportReader() {
  const { flags } = useStores();

  return function readReport(text, source) {
    if (text.length > MAX_REPORT_LENGTH) return { problem: 'tooLong' };
    if (text.trim() === '') return { problem: 'empty' };
    const drafts = parseReport(text, {
      formatSwitches: flags.getState().formatSwitches,
      isRecognised: source === 'scan',
    }).map((gas) => ({ ...gas, source }));
    if (drafts.length === 0) return { problem: 'noValues' };
    if (drafts.length > 1) return { route: { name: ROUTE_NAMES.gasChoice, params: { drafts } } };
    return { route: { name: ROUTE_NAMES.review, params: { draft: drafts[0] } } };
  };
}
