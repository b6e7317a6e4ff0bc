import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTE_NAMES } from '../constants';

/** Returns `openAnalysis(caseId)`, which closes the current screen and shows that case's Analysis exactly once. */
export function useOpenAnalysis() {
  const navigation = useNavigation();
  return useCallback(
    (caseId) => {
      const previousRoute = navigation.getState().routes.at(-2);
      if (previousRoute?.name === ROUTE_NAMES.analysis && previousRoute.params.caseId === caseId)
        navigation.goBack();
      else navigation.replace(ROUTE_NAMES.analysis, { caseId });
    },
    [navigation],
  );
}
