import { z } from 'zod/v3';
import { ROUTE_NAMES } from '../constants';

const MAX_DURATION_MS = 600_000;

const durationSchema = z.number().int().min(0).max(MAX_DURATION_MS);
const deviceTextSchema = z
  .string()
  .regex(/^[\w .,()+-]{1,40}$/)
  .nullable()
  .catch(null);

function defineEvent(name, properties) {
  return z.object({ name: z.literal(name), props: z.object(properties).strict() });
}

// No property is free text, so a value, label or error message cannot pass.
const eventSchema = z.discriminatedUnion('name', [
  defineEvent('screen_opened', {
    screen: z.enum(Object.values(ROUTE_NAMES)),
    startupMs: durationSchema.optional(),
    analysisMs: durationSchema.optional(),
  }),
  defineEvent('scan_result', { outcome: z.enum(['success', 'failure']), recognitionMs: durationSchema }),
  defineEvent('export_done', { format: z.enum(['images', 'pdf']), exportMs: durationSchema }),
  defineEvent('qr_shown', {}),
]);

const deviceSchema = z.object({
  installId: z.string().uuid(),
  platform: z.enum(['ios', 'android', 'web']),
  osVersion: deviceTextSchema,
  model: deviceTextSchema,
  appVersion: deviceTextSchema,
});

/** Returns `{ name, props }`, or null when `name` or any of `props` is not in the schema. */
export function createEvent(name, props = {}) {
  return eventSchema.safeParse({ name, props }).data ?? null;
}

/** Returns the request body for `events`. Unlisted fields of `device` are removed. */
export function createEventBatch(device, events) {
  return { device: deviceSchema.parse(device), events };
}
