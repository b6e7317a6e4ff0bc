import { createStore } from 'zustand';
import { createEvent, createEventBatch } from '../privacy';
import { allowsBackgroundRequests } from './settings';

const BATCH_DELAY_MS = 10_000;
const MAX_QUEUE_LENGTH = 100;
const MAX_SENT_BATCH_COUNT = 5;

const INITIAL_STATE = { queue: [], sentBatches: [], analysisStartTime: null };

export function createActivityStore({ collector, connectivity, device }, settingsStore) {
  const isEnabled = () => collector.isConfigured && allowsBackgroundRequests(settingsStore.getState());
  let flushTimer;

  return createStore((set, get) => ({
    ...INITIAL_STATE,

    track(name, props) {
      const event = createEvent(name, props);
      const { queue, flushEvents } = get();
      if (!event || !isEnabled() || queue.length >= MAX_QUEUE_LENGTH) return;
      if (queue.length === 0) flushTimer = setTimeout(flushEvents, BATCH_DELAY_MS);
      set({ queue: [...queue, event] });
    },

    /** Starts the duration that the next screen_opened event carries as `analysisMs`. */
    startAnalysisTimer: () => set({ analysisStartTime: Date.now() }),

    trackScreen(screen, durations) {
      const { analysisStartTime, track } = get();
      set({ analysisStartTime: null });
      track('screen_opened', {
        screen,
        ...durations,
        ...(analysisStartTime && { analysisMs: Date.now() - analysisStartTime }),
      });
    },

    /** Sends the queue once. Events are dropped when the device is offline or the request fails. */
    async flushEvents() {
      const { queue } = get();
      clearTimeout(flushTimer);
      set({ queue: [] });
      if (queue.length === 0) return;
      try {
        const [isConnected, deviceInfo] = await Promise.all([connectivity.isConnected(), device.getInfo()]);
        if (!isConnected || !isEnabled()) return;
        const batch = createEventBatch(
          { ...deviceInfo, installId: settingsStore.getState().installId },
          queue,
        );
        set({ sentBatches: [batch, ...get().sentBatches].slice(0, MAX_SENT_BATCH_COUNT) });
        await collector.sendEvents(batch);
      } catch {
        // Activity is never retried and never shown as an error.
      }
    },

    clearEvents() {
      clearTimeout(flushTimer);
      set(INITIAL_STATE);
    },
  }));
}
