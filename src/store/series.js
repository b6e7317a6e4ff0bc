import { seriesSchema } from '../privacy';
import { createListLayout } from './persistence/layouts';
import { createPersistedStore } from './persistence/persistedStore';
import { createRecord, deleteRecord, updateRecords } from './records';

export const SERIES_SIZE = { min: 2, max: 20 };

/** Membership is stored once, as each case's `seriesId`. */
export function createSeriesStore(dependencies, casesStore) {
  const listMemberIds = (seriesId) =>
    casesStore
      .getState()
      .cases.filter((gasCase) => gasCase.seriesId === seriesId)
      .map((gasCase) => gasCase.id);
  const setMembership = (caseIds, seriesId) => casesStore.getState().updateCases(caseIds, { seriesId });

  const createActions = (set, get) => ({
    createSeries(label, caseIds) {
      const record = createRecord({ label }, dependencies.services);
      set({ series: [...get().series, record] });
      setMembership(caseIds, record.id);
      return record.id;
    },
    /** Changes nothing when the series is full. */
    addToSeries(seriesId, caseId) {
      if (listMemberIds(seriesId).length < SERIES_SIZE.max) setMembership([caseId], seriesId);
    },
    removeFromSeries(seriesId, caseId) {
      if (listMemberIds(seriesId).length <= SERIES_SIZE.min) get().deleteSeries(seriesId);
      else setMembership([caseId], null);
    },
    renameSeries: (seriesId, label) => set({ series: updateRecords(get().series, [seriesId], { label }) }),
    /** Deletes the series and keeps its cases. */
    deleteSeries(seriesId) {
      setMembership(listMemberIds(seriesId), null);
      set({ series: deleteRecord(get().series, seriesId) });
    },
  });
  return createPersistedStore(
    { key: 'series', layout: createListLayout('series', seriesSchema), createActions },
    dependencies,
  );
}
