import type { TripStatus } from "@/api/generated";
import type { StateMessageProps } from "@/components/state-message";
import { navigateToTab } from "@/utils/navigation";

export type TripScope = "today" | TripStatus;

export const TRIP_SCOPE_OPTIONS: { value: TripScope; label: string }[] = [
  { value: "today", label: "Today" },
  { value: "in_progress", label: "Running" },
  { value: "assigned", label: "Upcoming" },
  { value: "closed", label: "Closed" },
  { value: "cancelled", label: "Cancelled" },
];

const QUEUE_PROMPT = {
  message: "Pool waiting requests into a trip.",
  action: { label: "Open the queue", onPress: () => navigateToTab("/queue") },
};

export const EMPTY_STATE_BY_SCOPE: Record<TripScope, StateMessageProps> = {
  today: { icon: "bus-outline", title: "No trips today", ...QUEUE_PROMPT },
  in_progress: {
    icon: "navigate-outline",
    title: "No trips running",
    message: "A vehicle appears on the map when its driver starts a trip.",
  },
  assigned: { icon: "calendar-outline", title: "No upcoming trips", ...QUEUE_PROMPT },
  closed: {
    icon: "flag-outline",
    title: "No closed trips yet",
    message: "Finished trips appear here with their score.",
  },
  cancelled: { icon: "close-circle-outline", title: "No cancelled trips", message: "Cancelled trips are kept here." },
};
