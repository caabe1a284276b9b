import type { DriverOption, UnavailableReason } from "@/api/generated";
import { formatShortDateTime } from "@/utils/format-time";

type Availability = Pick<DriverOption, "unavailable_reason" | "busy_until_at" | "free_until_at">;

const LABEL_BY_REASON: Record<UnavailableReason, string> = {
  out_of_service: "Out of service",
  busy: "Busy",
  too_few_seats: "Too few seats",
  payload_too_low: "Load too heavy",
};

export function describeAvailability({ unavailable_reason, busy_until_at, free_until_at }: Availability): string {
  if (unavailable_reason === "busy" && busy_until_at) return `Busy until ${formatShortDateTime(busy_until_at)}`;
  if (unavailable_reason) return LABEL_BY_REASON[unavailable_reason];
  return free_until_at ? `Free until ${formatShortDateTime(free_until_at)}` : "Free";
}

/** Available options are listed first, so the count is exact once an unavailable one is loaded. */
export function describeAvailableCount(options: Availability[] | undefined, hasNextPage: boolean): string | undefined {
  if (!options) return undefined;
  const availableCount = options.filter((option) => !option.unavailable_reason).length;
  return `${availableCount}${hasNextPage && availableCount === options.length ? "+" : ""} available`;
}
