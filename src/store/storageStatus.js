import { createStore } from 'zustand';

/** `failures` maps a storage key to 'read', 'write' or null. */
export function createStorageStatusStore() {
  return createStore((set) => ({
    failures: {},
    hasCorruptData: false,
    setFailure: (key, failure) => set(({ failures }) => ({ failures: { ...failures, [key]: failure } })),
    reportCorruption: () => set({ hasCorruptData: true }),
    dismissCorruption: () => set({ hasCorruptData: false }),
  }));
}
