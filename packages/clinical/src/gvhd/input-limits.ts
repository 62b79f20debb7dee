import { isWithinBounds, type NumberLimits } from '../values';

export const GVHD_INPUT_LIMITS = {
  skinBsaPct: { minimum: 0, maximum: 100, decimalPlaces: 0 },
  bilirubinMgDl: { minimum: 0, maximum: 50, decimalPlaces: 2 },
  stoolMlDay: { minimum: 0, maximum: 10_000, decimalPlaces: 0 },
  pediatricWeightKg: { minimum: 1, maximum: 150, decimalPlaces: 2 },
  fev1Pct: { minimum: 5, maximum: 200, decimalPlaces: 0 },
} satisfies Record<string, NumberLimits>;

/** NaN fails every threshold comparison, so without this check it would be staged as normal. */
export function assertWithinBounds(inputName: keyof typeof GVHD_INPUT_LIMITS, value: number | null): void {
  const limits = GVHD_INPUT_LIMITS[inputName];
  if (value !== null && !isWithinBounds(value, limits)) {
    throw new RangeError(`${inputName} must be from ${limits.minimum} to ${limits.maximum}, or null`);
  }
}
