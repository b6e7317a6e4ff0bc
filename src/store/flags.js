import { z } from 'zod/v3';
import { createStore } from 'zustand';
import { allowsBackgroundRequests } from './settings';

// Booleans by format id: no pattern can arrive from the network.
const flagsSchema = z.object({ parserFormats: z.record(z.boolean()) });

export function createFlagsStore({ collector, connectivity }, settingsStore) {
  return createStore((set) => ({
    formatSwitches: {},

    async refreshFlags() {
      if (!collector.isConfigured || !allowsBackgroundRequests(settingsStore.getState())) return;
      if (!(await connectivity.isConnected())) return;
      const response = await collector.getFlags().catch(() => null);
      set({ formatSwitches: flagsSchema.safeParse(response).data?.parserFormats ?? {} });
    },
  }));
}
