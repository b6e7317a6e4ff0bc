import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back navigation away from unsaved values until `confirmLeave()` or `cancelLeave()`. `isSavedRef.current` lets it pass. */
export function useLeaveGuard(hasUnsavedValues, isSavedRef) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(hasUnsavedValues, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== null,
    confirmLeave: () => navigation.dispatch(pendingAction),
    cancelLeave: () => setPendingAction(null),
  };
}
