import { z } from "zod";

import type { BucketSize } from "@/api/generated";
import type { ChartPoint } from "@/components/charts/chart-geometry";
import { addDays, countDaysBetween, getToday, type DateRange } from "@/utils/company-time";
import { formatDate, formatDateRange } from "@/utils/format-time";

const MAX_DAY_COUNT = 731;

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

export function buildBucketLabels(bucket: DateRange, bucketSize: BucketSize): Omit<ChartPoint, "value"> {
  return {
    label: bucketSize === "day" ? formatDate(bucket.start_date) : formatDateRange(bucket),
    axisLabel: formatDate(bucket.start_date, bucketSize === "month" ? "MMM YYYY" : "D MMM"),
  };
}
