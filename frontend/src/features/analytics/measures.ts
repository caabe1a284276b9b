import type { AnalyticsChanges, AnalyticsFigures } from "@/api/generated";
import type { Tone } from "@/theme";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";

export interface Measure {
  field: keyof AnalyticsChanges | "campaign_completion_percent";
  title: string;
  /** The label of the tile. Defaults to `title`. */
  shortTitle?: string;
  tone: Tone;
  unit?: string;
  /** Set for a rate or a score, which is drawn as a line and changes by points. A count is drawn as bars. */
  maxValue?: number;
  /** The direction of a change that is an improvement, if either is. */
  preferredDirection?: "up" | "down";
  /** Returns the counts behind the figure. */
  describeTotals(totals: AnalyticsFigures): string;
}

export const REQUESTS_MEASURE: Measure = {
  field: "requests_per_day",
  title: "Requests per day",
  tone: "info",
  describeTotals: (totals) => `${formatNumber(totals.request_count)} in total`,
};

/** The measures whose figure is a tile. */
export const TILE_MEASURES: Measure[] = [
  {
    field: "on_time_pickup_percent",
    title: "On-time pickup rate, %",
    shortTitle: "On-time rate",
    preferredDirection: "up",
    tone: "accent",
    unit: "%",
    maxValue: 100,
    describeTotals: (totals) =>
      joinDetails(
        totals.pickup_count === 0
          ? "No pickups"
          : `${formatNumber(totals.on_time_pickup_count)} of ${formatNumber(totals.pickup_count)} on time`,
        `${formatCount(totals.unserved_request_count, "request")} never served`,
      ),
  },
  {
    field: "average_trip_score",
    title: "Average trip score",
    shortTitle: "Trip score",
    preferredDirection: "up",
    tone: "info",
    maxValue: 100,
    describeTotals: ({ scored_trip_count: tripCount }) =>
      tripCount === 0 ? "No closed trips" : `Out of 100, from ${formatCount(tripCount, "closed trip")}`,
  },
  {
    field: "open_defect_count",
    title: "Open defects",
    preferredDirection: "down",
    tone: "warning",
    describeTotals: ({ critical_defect_count: criticalCount }) =>
      criticalCount === null
        ? "This period has not started"
        : `${criticalCount === 0 ? "None" : formatNumber(criticalCount)} critical at the end of the period`,
  },
  {
    field: "campaign_completion_percent",
    title: "Campaign completion, %",
    shortTitle: "Campaigns",
    tone: "violet",
    unit: "%",
    maxValue: 100,
    describeTotals: ({ campaign_inspected_count: inspectedCount, campaign_target_count: targetCount }) =>
      targetCount === 0
        ? "No campaigns"
        : `${formatNumber(inspectedCount)} of ${formatCount(targetCount, "inspection")} done`,
  },
];
