import type { LocationSample } from "@/device/device-services";

const POSITION_INTERVAL_MS = 15_000;

/**
 * Returns a predicate that accepts one sample in each POSITION_INTERVAL_MS, because iOS has no such option.
 * The intervals count from the first sample, so a sample that comes slightly late does not delay the next.
 */
export function createSampleThrottle(): (sample: LocationSample) => boolean {
  let firstTimeMs: number | undefined;
  let lastIntervalIndex: number | undefined;
  return ({ deviceTimeMs }) => {
    firstTimeMs ??= deviceTimeMs;
    const intervalIndex = Math.floor((deviceTimeMs - firstTimeMs) / POSITION_INTERVAL_MS);
    if (intervalIndex === lastIntervalIndex) return false;
    lastIntervalIndex = intervalIndex;
    return true;
  };
}
