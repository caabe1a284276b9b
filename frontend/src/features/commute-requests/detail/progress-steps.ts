import type { CommuteRequestDetail, RequestStatus, RequestStatusChange } from "@/api/generated";
import type { TimelineStep } from "@/components/timeline";
import { formatShortDateTime } from "@/utils/format-time";
import { isRequestOpen } from "@/widgets/request-status";

import { STOP_KINDS, type StopKind } from "../route-stops";

export interface ProgressStep extends TimelineStep {
  /** Set on the steps whose time follows the live estimate. */
  stopKind?: StopKind;
}

const TITLE_BY_STATUS: Record<RequestStatus, string> = {
  submitted: "Back in the queue",
  assigned: "Vehicle assigned",
  in_progress: "On the way",
  completed: "Completed",
  cancelled: "Cancelled",
  no_show: "No-show",
};

function isFailure(status: RequestStatus): boolean {
  return status === "cancelled" || status === "no_show";
}

function buildChangeStep(change: RequestStatusChange, index: number): ProgressStep {
  return {
    state: isFailure(change.status) ? "failed" : "done",
    title: index === 0 ? "Requested" : TITLE_BY_STATUS[change.status],
    trailing: formatShortDateTime(change.occurred_at),
  };
}

function buildStopStep(commuteRequest: CommuteRequestDetail, stopKind: StopKind, isDone: boolean): ProgressStep {
  const title = `${STOP_KINDS[stopKind].label} at ${commuteRequest[`${stopKind}_location`].name}`;
  return { state: isDone ? "done" : "upcoming", title, stopKind };
}

/** Returns the request's history, followed by the steps that remain. */
export function listProgressSteps(commuteRequest: CommuteRequestDetail): ProgressStep[] {
  const { status, ride } = commuteRequest;
  // The drop-off step represents the change to "completed".
  const steps = commuteRequest.status_changes.filter((change) => change.status !== "completed").map(buildChangeStep);
  if (isFailure(status)) return steps;

  const isCompleted = status === "completed";
  if (status === "submitted") steps.push({ state: "upcoming", title: TITLE_BY_STATUS.assigned });
  steps.push(buildStopStep(commuteRequest, "pickup", isCompleted || ride?.outcome === "picked_up"));
  steps.push(buildStopStep(commuteRequest, "dropoff", isCompleted));
  if (!isRequestOpen(commuteRequest)) return steps;

  const currentIndex = steps.findIndex((step) => step.state === "upcoming") - 1;
  return steps.map((step, index) => (index === currentIndex ? { ...step, state: "current" } : step));
}
