import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { FORMAT_VERSION } from './storedFormat';
import { createSynchroniser } from './synchroniser';

/** Returns a zustand store persisted under `key`, with `synchroniseState()` and `resetState()` added to it. */
export function createPersistedStore({ key, layout, createActions }, { services, storageStatus }) {
  const synchroniser = createSynchroniser({
    key,
    layout,
    storage: services.storage,
    storageStatus,
    onMerge: (state) => store.setState(state),
  });

  const store = createStore(
    persist((set, get) => ({ ...synchroniser.getState(), ...createActions(set, get) }), {
      name: key,
      version: FORMAT_VERSION,
      skipHydration: true,
      partialize: (state) => layout.fromEntries(layout.toEntries(state)),
      storage: {
        async getItem() {
          await synchroniser.synchroniseState();
          return { version: FORMAT_VERSION, state: synchroniser.getState() };
        },
        setItem: (_name, { state }) => synchroniser.saveState(state),
      },
    }),
  );

  return {
    ...store,
    synchroniseState: synchroniser.synchroniseState,
    resetState: () => store.setState(synchroniser.resetState()),
  };
}
