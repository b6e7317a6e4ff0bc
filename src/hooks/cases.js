import { useMemo } from 'react';
import { explainCase } from '../explanation';
import { groupCases } from '../store';
import { useCases, usePreferences, useSeries } from './appContext';

/** Returns the case with `caseId`, or undefined. */
export function useCase(caseId) {
  return useCases(({ cases }) => cases.find((gasCase) => gasCase.id === caseId));
}

export function useAnalysisResult(gasCase) {
  const preferences = usePreferences();
  return useMemo(() => explainCase(gasCase, preferences), [gasCase, preferences]);
}

export function useCaseGroups() {
  const cases = useCases((state) => state.cases);
  const seriesRecords = useSeries((state) => state.series);
  return useMemo(() => groupCases(cases, seriesRecords), [cases, seriesRecords]);
}
