import { z } from "zod";

import type { AnalyticsFigures, BucketSize } from "@/api/generated";
import type { ChartPoint } from "@/components/charts/chart-geometry";
import { addDays, countDaysBetween, getToday } from "@/utils/company-time";
import { formatDate } from "@/utils/format-time";

/** `end_date` is inclusive. */
export type DateRange = Pick<AnalyticsFigures, "start_date" | "end_date">;

const MAX_DAY_COUNT = 731;
const MAX_DAY_OFFSET_WITHOUT_YEAR = 183;

function countDays({ start_date, end_date }: DateRange): number {
  return countDaysBetween(start_date, end_date) + 1;
}

export const dateRangeSchema = z
  .object({ start_date: z.string(), end_date: z.string() })
  .refine((range) => countDays(range) > 0, { path: ["end_date"], message: "The end date is before the start date." })
  .refine((range) => countDays(range) <= MAX_DAY_COUNT, {
    path: ["start_date"],
    message: "Choose a range of two years or less.",
  });

/** Returns the `dayCount` days that end today. */
export function getRecentRange(dayCount: number): DateRange {
  return { start_date: addDays(getToday(), 1 - dayCount), end_date: getToday() };
}

/** "26 Dec – 8 Jan" or "4–10 Jan". Years are added once a date is more than half a year away. */
export function formatDateRange({ start_date, end_date }: DateRange): string {
  const isYearShown = [start_date, end_date].some(
    (date) => Math.abs(countDaysBetween(getToday(), date)) > MAX_DAY_OFFSET_WITHOUT_YEAR,
  );
  const template = isYearShown ? "D MMM YYYY" : "D MMM";
  const endText = formatDate(end_date, template);
  if (start_date === end_date) return endText;
  const isOneMonth = formatDate(start_date, "YYYY-MM") === formatDate(end_date, "YYYY-MM");
  return isOneMonth ? `${formatDate(start_date, "D")}–${endText}` : `${formatDate(start_date, template)} – ${endText}`;
}

export function buildBucketLabels(bucket: DateRange, bucketSize: BucketSize): Omit<ChartPoint, "value"> {
  return {
    label: bucketSize === "day" ? formatDate(bucket.start_date) : formatDateRange(bucket),
    axisLabel: formatDate(bucket.start_date, bucketSize === "month" ? "MMM YYYY" : "D MMM"),
  };
}
