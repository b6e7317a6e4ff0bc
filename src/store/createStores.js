import { createActivityStore } from './activity';
import { createCasesStore } from './cases';
import { createFlagsStore } from './flags';
import { createReportsStore } from './reports';
import { createSeriesStore } from './series';
import { createSettingsStore } from './settings';
import { createStorageStatusStore } from './storageStatus';

/** Creates every store from `services`. Nothing is read until `hydrateAll()` is called. */
export function createStores(services) {
  const storageStatus = createStorageStatusStore();
  const dependencies = { services, storageStatus };
  const settings = createSettingsStore(dependencies);
  const cases = createCasesStore(dependencies);
  const series = createSeriesStore(dependencies, cases);
  const reports = createReportsStore(dependencies);
  const activity = createActivityStore(services, settings);
  const flags = createFlagsStore(services, settings);

  const persistedStores = [settings, cases, series, reports];
  const hydrateAll = () => Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
  const synchroniseAll = () => Promise.all(persistedStores.map((store) => store.synchroniseState()));

  async function clearAllData() {
    // A write that is still pending would otherwise restore data after it was cleared.
    await synchroniseAll();
    services.cache.clearAll();
    await services.storage.clearAll();
    activity.getState().clearEvents();
    for (const store of [flags, storageStatus]) store.setState(store.getInitialState());
    for (const store of persistedStores) store.resetState();
  }

  return {
    storageStatus,
    settings,
    cases,
    series,
    reports,
    activity,
    flags,
    hydrateAll,
    synchroniseAll,
    clearAllData,
  };
}
