import type { CommuteRequest, RequestStatus } from "@/api/generated";
import type { IconName } from "@/components/icon";
import type { PillProps } from "@/components/pill";

export const REQUEST_STATUSES: Record<RequestStatus, PillProps & { icon: IconName }> = {
  submitted: { label: "Submitted", tone: "warning", icon: "time" },
  assigned: { label: "Assigned", tone: "info", icon: "bus" },
  in_progress: { label: "On the way", tone: "accent", icon: "navigate" },
  completed: { label: "Completed", tone: "accent", icon: "checkmark-circle" },
  cancelled: { label: "Cancelled", tone: "danger", icon: "close-circle" },
  no_show: { label: "No-show", tone: "danger", icon: "person-remove" },
};

export function isRequestOpen({ status }: CommuteRequest): boolean {
  return status === "submitted" || status === "assigned" || status === "in_progress";
}
