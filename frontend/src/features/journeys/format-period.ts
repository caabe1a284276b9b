import type { Segment } from "@/api/generated";
import { toCalendarDate } from "@/utils/company-time";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatDateTime, formatShortDateTime, formatTime, formatTimeRange } from "@/utils/format-time";

export type PlannedPeriod = Pick<Segment, "planned_start_at" | "planned_end_at">;

/** "Today 06:00–10:15", or "Today 22:00 – Tomorrow 02:00" across midnight. */
export function formatPlannedPeriod({ planned_start_at: startAt, planned_end_at: endAt }: PlannedPeriod): string {
  return toCalendarDate(startAt) === toCalendarDate(endAt)
    ? `${formatDateTime(startAt)}–${formatTime(endAt)}`
    : `${formatDateTime(startAt)} – ${formatDateTime(endAt)}`;
}

/** "Today 06:00–07:30 · 6,000 kg" */
export function formatPeriodAndWeight(segment: PlannedPeriod & Pick<Segment, "weight_kg">): string {
  return joinDetails(
    formatPlannedPeriod(segment),
    segment.weight_kg !== null && `${formatNumber(segment.weight_kg)} kg`,
  );
}

/** Describes a loading or an unloading that is finished, running or not recorded. */
export function formatRecordedPeriod(startAt: string | null, endAt: string | null): string {
  if (startAt && endAt) return formatTimeRange(startAt, endAt);
  if (startAt) return `Since ${formatShortDateTime(startAt)}`;
  return "Not recorded";
}
