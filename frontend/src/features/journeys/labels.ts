import type { JourneyStatus, SegmentEventType, SegmentStatus } from "@/api/generated";
import type { PillProps } from "@/components/pill";

export const EVENT_TYPE_LABELS: Record<SegmentEventType, string> = {
  load_start: "Loading start",
  load_end: "Loading end",
  unload_start: "Unloading start",
  unload_end: "Unloading end",
};

export const JOURNEY_STATUS_PILLS: Record<JourneyStatus, PillProps> = {
  draft: { label: "Draft", tone: "neutral" },
  dispatched: { label: "Dispatched", tone: "info" },
  in_progress: { label: "In progress", tone: "accent" },
  completed: { label: "Completed", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export const SEGMENT_STATUS_PILLS: Record<SegmentStatus, PillProps> = {
  planned: { label: "Not started", tone: "neutral" },
  loading: { label: "Loading", tone: "accent" },
  in_transit: { label: "In transit", tone: "info" },
  unloading: { label: "Unloading", tone: "accent" },
  completed: { label: "Delivered", tone: "neutral" },
};
