import type { CampaignSummary } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { getToday, parseCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { LABEL_BY_DEPARTMENT } from "@/widgets/departments";

export function getStatusPill({ status, has_started }: CampaignSummary): PillProps {
  if (status === "draft") return { label: "Draft", tone: "info" };
  if (status === "ended") return { label: "Ended", tone: "neutral" };
  return has_started ? { label: "Active", tone: "accent" } : { label: "Scheduled", tone: "violet" };
}

/** "4–15 January" or "28 Jan – 3 Feb", with the year unless both dates are in the current one. */
export function formatWindow({ start_date, end_date }: Pick<CampaignSummary, "start_date" | "end_date">): string {
  const start = parseCalendarDate(start_date);
  const end = parseCalendarDate(end_date);
  if (start.year() !== end.year()) return `${start.format("D MMM YYYY")} – ${end.format("D MMM YYYY")}`;
  const yearSuffix = end.year() === parseCalendarDate(getToday()).year() ? "" : ` ${end.year()}`;
  if (start.month() !== end.month()) return `${start.format("D MMM")} – ${end.format("D MMM")}${yearSuffix}`;
  const startPrefix = start_date === end_date ? "" : `${start.date()}–`;
  return `${startPrefix}${end.format("D MMMM")}${yearSuffix}`;
}

/** "HSE · 4–15 January" */
export function formatCampaignSubtitle(campaign: CampaignSummary): string {
  return joinDetails(LABEL_BY_DEPARTMENT[campaign.owner_department], formatWindow(campaign));
}

/** Describes today's position in a published campaign's window. The two parts also read as one phrase. */
export function describeTiming(campaign: CampaignSummary): { value: string; caption: string } {
  if (campaign.status === "ended") return { value: "Ended", caption: `on ${formatDate(campaign.end_date)}` };
  if (!campaign.has_started) return { value: "Starts", caption: `on ${formatDate(campaign.start_date)}` };
  if (campaign.remaining_day_count === 0) return { value: "Last day", caption: "of the window" };
  return { value: formatCount(campaign.remaining_day_count, "day"), caption: "left in the window" };
}

/** Rounds to 0 or 100 only when no vehicle or every vehicle is inspected. */
export function getCoveragePercent({ inspected_count, target_count }: CampaignSummary): number {
  if (inspected_count === 0) return 0;
  if (inspected_count === target_count) return 100;
  return Math.min(Math.max(Math.round((100 * inspected_count) / target_count), 1), 99);
}
