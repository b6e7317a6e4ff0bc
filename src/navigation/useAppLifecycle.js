import { useEffect, useState } from 'react';
import { useAppStateChange, useSettings, useStores } from '../hooks';

/** Loads the stores, and keeps them current as the app enters and leaves the foreground. Returns whether they are loaded. */
export function useAppLifecycle() {
  const stores = useStores();
  const [isHydrated, setIsHydrated] = useState(false);
  const disclaimerAcceptedAt = useSettings((settings) => settings.disclaimerAcceptedAt);

  useEffect(() => {
    stores.hydrateAll().then(() => setIsHydrated(true));
  }, [stores]);

  useEffect(() => {
    if (disclaimerAcceptedAt) stores.flags.getState().refreshFlags();
  }, [stores, disclaimerAcceptedAt]);

  useAppStateChange((isActive) =>
    isActive ? stores.synchroniseAll() : stores.activity.getState().flushEvents(),
  );

  return isHydrated;
}
