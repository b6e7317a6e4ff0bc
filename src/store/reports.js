import { reportSchema } from '../privacy';
import { createListLayout } from './persistence/layouts';
import { createPersistedStore } from './persistence/persistedStore';
import { deleteRecord } from './records';

/** Holds the format reports that could not be sent. They are only ever sent again by the user. */
export function createReportsStore(dependencies) {
  const { collector, connectivity } = dependencies.services;

  async function deliverTokens(tokens) {
    if (!(await connectivity.isConnected())) return false;
    try {
      await collector.reportFormat(tokens);
      return true;
    } catch {
      return false;
    }
  }

  const createActions = (set, get) => ({
    /** Resolves to whether `report` (`{ id, tokens }`) was delivered. It stays stored until it is. */
    async sendReport(report) {
      set({ reports: [...deleteRecord(get().reports, report.id), report] });
      const isDelivered = await deliverTokens(report.tokens);
      if (isDelivered) get().discardReport(report.id);
      return isDelivered;
    },
    discardReport: (id) => set({ reports: deleteRecord(get().reports, id) }),
  });
  return createPersistedStore(
    { key: 'reports', layout: createListLayout('reports', reportSchema), createActions },
    dependencies,
  );
}
