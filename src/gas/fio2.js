import { removeFloatError } from './rounding';

export const FIO2_LIMITS = { min: 0.21, max: 1 };

const ROOM_AIR_EXACT_FRACTION = 0.209;

/** Converts a fraction (0.21–1) or a percentage (21–100) to a fraction. Returns null for any other `value`. */
export function normaliseFio2(value) {
  const fraction = value > FIO2_LIMITS.max ? removeFloatError(value / 100) : value;
  if (fraction === ROOM_AIR_EXACT_FRACTION) return FIO2_LIMITS.min;
  return fraction >= FIO2_LIMITS.min && fraction <= FIO2_LIMITS.max ? fraction : null;
}
