import dayjs from "dayjs";

import type { WorklistVehicle } from "@/api/generated";
import { formatNumber } from "@/utils/format-text";

const MAX_DAILY_DISTANCE_KM = 2000;
const THOUSANDS_SEPARATOR = /[ ,.](?=\d{3}\b)/g;

/** Returns null unless `text` is a whole number of at most 7 digits. */
export function parseOdometerKm(text: string): number | null {
  const digits = text.trim().replace(THOUSANDS_SEPARATOR, "");
  return /^\d{1,7}$/.test(digits) ? Number(digits) : null;
}

/** Returns why `odometerKm` needs confirmation, or null if it is plausible. Less than a day counts as one day. */
export function getOdometerWarning(
  odometerKm: number,
  readAt: string,
  { odometer_km: lastKm, odometer_read_at: lastReadAt }: Pick<WorklistVehicle, "odometer_km" | "odometer_read_at">,
): string | null {
  if (lastKm === null) return null;
  const distanceKm = odometerKm - lastKm;
  const dayCount = Math.max(1, dayjs(readAt).diff(lastReadAt ?? readAt, "day", true));
  if (distanceKm >= 0 && distanceKm <= MAX_DAILY_DISTANCE_KM * dayCount) return null;

  const difference = `${formatNumber(Math.abs(distanceKm))} km ${distanceKm < 0 ? "below" : "above"}`;
  return `${formatNumber(odometerKm)} km is ${difference} the last reading of ${formatNumber(lastKm)} km.`;
}
