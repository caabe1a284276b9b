import type { CampaignSummary } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDate, formatDateRange } from "@/utils/format-time";
import { LABEL_BY_DEPARTMENT } from "@/widgets/departments";

export function getStatusPill({ status, has_started }: CampaignSummary): PillProps {
  if (status === "draft") return { label: "Draft", tone: "info" };
  if (status === "ended") return { label: "Ended", tone: "neutral" };
  return has_started ? { label: "Active", tone: "accent" } : { label: "Scheduled", tone: "violet" };
}

/** "HSE · 4–15 Jan" */
export function formatCampaignSubtitle(campaign: CampaignSummary): string {
  return joinDetails(LABEL_BY_DEPARTMENT[campaign.owner_department], formatDateRange(campaign));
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
