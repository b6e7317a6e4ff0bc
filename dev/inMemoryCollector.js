/** A fake of the collector client that records requests instead of sending them. */
export function createInMemoryCollector() {
  const recordedBatches = [];
  const recordedReports = [];
  return {
    isConfigured: true,
    recordedBatches,
    recordedReports,
    sendEvents: async (batch) => recordedBatches.push(batch),
    reportFormat: async (tokens) => recordedReports.push(tokens),
    getFlags: async () => ({ parserFormats: {} }),
  };
}
