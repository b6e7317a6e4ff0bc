import { caseSchema } from '../privacy';
import { createListLayout } from './persistence/layouts';
import { createPersistedStore } from './persistence/persistedStore';
import { createRecord, deleteRecord, updateRecords } from './records';

// Android's storage reads about 2 MB per key, which this many full cases fit in.
export const MAX_CASE_COUNT = 1500;

export function createCasesStore(dependencies) {
  const createActions = (set, get) => ({
    /** Returns the id of the new case, or null when MAX_CASE_COUNT cases are stored. */
    createCase(fields) {
      if (get().cases.length >= MAX_CASE_COUNT) return null;
      const gasCase = caseSchema.parse(createRecord({ seriesId: null, ...fields }, dependencies.services));
      set({ cases: [...get().cases, gasCase] });
      return gasCase.id;
    },
    updateCases: (ids, changes) => set({ cases: updateRecords(get().cases, ids, changes) }),
    deleteCase: (id) => set({ cases: deleteRecord(get().cases, id) }),
  });
  return createPersistedStore(
    { key: 'cases', layout: createListLayout('cases', caseSchema), createActions },
    dependencies,
  );
}
