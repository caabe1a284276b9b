import type { ScoreBreakdown } from "@/api/generated";
import type { IconName } from "@/components/icon";
import type { PillProps } from "@/components/pill";
import type { Tone } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";

export const MAX_SCORE = 100;
/** The server's allowance. The app uses it only for wording. */
export const LATENESS_TOLERANCE_MINUTES = 5;

interface ScoreComponent {
  icon: IconName;
  title: string;
  detail: string;
  penalty: number;
}

export function getScoreTone(score: number): Tone {
  if (score >= 90) return "accent";
  return score >= 70 ? "warning" : "danger";
}

export function getPenaltyTone(penalty: number): Tone {
  if (penalty === 0) return "accent";
  return penalty < 10 ? "warning" : "danger";
}

/** A whole number would show a penalised 100.4 km/h or 5.4 minutes as being within the limit. */
function formatTenths(value: number): string {
  return formatNumber(Math.round(value * 10) / 10);
}

function describeLateness({ mean_lateness_minutes }: ScoreBreakdown): string {
  if (mean_lateness_minutes === 0) return "No late stops";
  if (mean_lateness_minutes < 1) return "Under a minute late on average";
  return `${formatTenths(mean_lateness_minutes)} min late on average, ${LATENESS_TOLERANCE_MINUTES} allowed`;
}

function describeSpeed({ max_speed_kmh, max_speed_at, overspeed_sample_count }: ScoreBreakdown): string {
  if (max_speed_kmh === null || max_speed_at === null) return "No speed was recorded";
  if (overspeed_sample_count === 0) return `Top speed ${Math.round(max_speed_kmh)} km/h`;
  return joinDetails(
    `${formatTenths(max_speed_kmh)} km/h at ${formatTime(max_speed_at)}`,
    overspeed_sample_count > 1 && `${overspeed_sample_count} times over the limit`,
  );
}

export function listScoreComponents(
  score: number,
  breakdown: ScoreBreakdown,
  passengerCount: number,
): ScoreComponent[] {
  const { overspeed_penalty, unmarked_penalty, unmarked_passenger_count } = breakdown;
  const unmarkedDetail = `${unmarked_passenger_count} of ${passengerCount} not marked`;
  return [
    {
      icon: "time",
      title: "Punctuality",
      detail: describeLateness(breakdown),
      // lateness_penalty is fractional. Deriving it from the rounded score makes the rows add up.
      penalty: MAX_SCORE - score - overspeed_penalty - unmarked_penalty,
    },
    { icon: "speedometer", title: "Speed", detail: describeSpeed(breakdown), penalty: overspeed_penalty },
    {
      icon: "people",
      title: "Passengers",
      detail: unmarked_passenger_count > 0 ? unmarkedDetail : "Everyone was marked",
      penalty: unmarked_penalty,
    },
  ];
}

/** "late, speed", or "" for a trip without penalties. */
export function summarizePenalties(breakdown: ScoreBreakdown): string {
  return [
    breakdown.lateness_penalty > 0 && "late",
    breakdown.overspeed_penalty > 0 && "speed",
    breakdown.unmarked_penalty > 0 && "unmarked",
  ]
    .filter(Boolean)
    .join(", ");
}

export function describeScoreChange(change: number): PillProps {
  if (change === 0) return { label: "Steady", tone: "neutral" };
  return change > 0 ? { label: `Up ${change}`, tone: "accent" } : { label: `Down ${-change}`, tone: "warning" };
}
