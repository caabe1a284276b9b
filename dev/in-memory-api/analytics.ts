import { http, HttpResponse } from "msw";

import type { AnalyticsFigures, AnalyticsReport } from "@/api/generated";

import { buildCampaign } from "./campaigns";
import { buildApiUrl, replyWithRow } from "./replies";

const SAMPLE_TOTALS: AnalyticsFigures = {
  start_date: "2026-12-26",
  end_date: "2027-01-08",
  request_count: 1491,
  requests_per_day: 106.5,
  pickup_count: 1400,
  on_time_pickup_count: 1316,
  on_time_pickup_percent: 94,
  unserved_request_count: 12,
  scored_trip_count: 412,
  average_trip_score: 91,
  open_defect_count: 7,
  critical_defect_count: 1,
  active_campaign_count: 2,
  campaign_target_count: 25,
  campaign_inspected_count: 17,
  campaign_completion_percent: 68,
};

export function buildAnalyticsReport(overrides: Partial<AnalyticsFigures> = {}): AnalyticsReport {
  const totals = { ...SAMPLE_TOTALS, ...overrides };
  return {
    hub_name: null,
    totals,
    previous_totals: { ...SAMPLE_TOTALS, start_date: "2026-12-12", end_date: "2026-12-25" },
    changes: { requests_per_day: 4.5, on_time_pickup_percent: 3, average_trip_score: 0, open_defect_count: -2 },
    bucket_size: "day",
    series: [totals],
    campaigns: [{ ...buildCampaign(), is_active: true, completion_percent: 75 }],
  };
}

export const analyticsHandlers = [
  http.get(buildApiUrl("/analytics"), () => replyWithRow(buildAnalyticsReport())),
  http.get(buildApiUrl("/analytics/export"), () => HttpResponse.text("Row,Requests\r\nTotal,1491\r\n")),
];
