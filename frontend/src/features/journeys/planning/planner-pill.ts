import type { JourneySummary } from "@/api/generated";
import type { PillProps } from "@/components/pill";

import { JOURNEY_STATUS_PILLS } from "../labels";

export function getPlannerPill({ status, is_reassignment_required }: JourneySummary): PillProps {
  return is_reassignment_required ? { label: "Reassign", tone: "danger" } : JOURNEY_STATUS_PILLS[status];
}
