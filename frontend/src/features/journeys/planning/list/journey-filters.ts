import type { JourneyCounts, ListJourneysApiArg } from "@/api/generated";
import type { StateMessageProps } from "@/components/state-message";

export interface JourneyFilter {
  label: string;
  query: ListJourneysApiArg;
  getCount?(counts: JourneyCounts): number;
  emptyState: StateMessageProps;
}

export const ACTIVE_FILTER: JourneyFilter = {
  label: "Active",
  query: { isOpen: true },
  getCount: (counts) => counts.dispatched_count + counts.in_progress_count,
  emptyState: { icon: "cube-outline", title: "No active journeys", message: "Plan a journey and send it to a driver." },
};

export const ATTENTION_FILTER: JourneyFilter = {
  label: "Needs attention",
  query: { isAttentionRequired: true },
  getCount: (counts) => counts.attention_required_count,
  emptyState: {
    icon: "checkmark-done-outline",
    title: "Nothing needs your attention",
    message: "Shortages, conflicting records and journeys that lose their vehicle appear here.",
  },
};

export const ALL_FILTER: JourneyFilter = {
  label: "All",
  query: {},
  emptyState: {
    icon: "cube-outline",
    title: "No journeys yet",
    message: "Plan the first one and send it to a driver.",
  },
};

export const JOURNEY_FILTERS: JourneyFilter[] = [
  ACTIVE_FILTER,
  {
    label: "Drafts",
    query: { status: "draft" },
    getCount: (counts) => counts.draft_count,
    emptyState: {
      icon: "document-text-outline",
      title: "No drafts",
      message: "Save a journey as a draft to finish it later.",
    },
  },
  ATTENTION_FILTER,
  {
    label: "Completed",
    query: { status: "completed" },
    emptyState: {
      icon: "checkmark-circle-outline",
      title: "No completed journeys",
      message: "A journey appears here once every segment is unloaded.",
    },
  },
  {
    label: "Flagged",
    query: { isFlagged: true },
    emptyState: {
      icon: "flag-outline",
      title: "No flagged journeys",
      message: "Journeys with irregular records stay here, also after you review them.",
    },
  },
  {
    label: "Cancelled",
    query: { status: "cancelled" },
    emptyState: {
      icon: "close-circle-outline",
      title: "No cancelled journeys",
      message: "A journey that you cancel appears here with its reason.",
    },
  },
  ALL_FILTER,
];
