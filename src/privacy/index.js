export { createEvent, createEventBatch } from './events';
export { extractFormatTokens } from './formatTokens';
export { labelProblem, MAX_LABEL_LENGTH } from './labels';
export { decodeQrPayload, encodeQrPayload } from './qrPayload';
export * from './storedRecords';
