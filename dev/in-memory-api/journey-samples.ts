import type { Journey, Segment, SegmentEvent, SegmentEventType } from "@/api/generated";

import { createCollection } from "./collection";
import { DRIVER, MAIN_STORE, PIPE_YARD, TRUCK } from "./company";

export const journeys = createCollection<Journey>();

const OCCURRED_AT_BY_TYPE: Record<SegmentEventType, string> = {
  load_start: "2027-01-08T06:05:00+05:30",
  load_end: "2027-01-08T06:30:00+05:30",
  unload_start: "2027-01-08T07:10:00+05:30",
  unload_end: "2027-01-08T07:35:00+05:30",
};

export function buildSegmentEvent(overrides: Partial<SegmentEvent> = {}): SegmentEvent {
  const type = overrides.type ?? "load_start";
  return {
    id: `event-${type}`,
    type,
    occurred_at: OCCURRED_AT_BY_TYPE[type],
    quantity: type.endsWith("_end") ? "40" : null,
    remark: "",
    author_name: DRIVER.name,
    author_role: "driver",
    photo_url: null,
    is_kept: true,
    flags: [],
    ...overrides,
  };
}

/** The derived fields, such as `status` and `loaded_quantity`, do not follow `overrides.events`. */
export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  return {
    id: "segment-1",
    sequence: 1,
    origin: PIPE_YARD,
    destination: MAIN_STORE,
    cargo: "Drill pipe",
    planned_quantity: "40",
    quantity_unit: "pieces",
    weight_kg: null,
    planned_start_at: "2027-01-08T06:00:00+05:30",
    planned_end_at: "2027-01-08T10:15:00+05:30",
    status: "planned",
    load_start_at: null,
    load_end_at: null,
    unload_start_at: null,
    unload_end_at: null,
    loaded_quantity: null,
    unloaded_quantity: null,
    quantity_difference: null,
    flags: [],
    events: [],
    conflicts: [],
    can_record_loading: true,
    can_record_unloading: true,
    is_clerk_at_origin: false,
    is_clerk_at_destination: false,
    ...overrides,
  };
}

export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  const segments = overrides.segments ?? [buildSegment()];
  return {
    id: "journey-1",
    reference: "J-1042",
    status: "dispatched",
    vehicle: TRUCK,
    driver: DRIVER,
    planned_start_at: "2027-01-08T06:00:00+05:30",
    planned_end_at: "2027-01-08T10:15:00+05:30",
    route_names: [PIPE_YARD.name, MAIN_STORE.name],
    cargo_names: segments.map((segment) => segment.cargo),
    segment_count: segments.length,
    completed_segment_count: 0,
    flags: [],
    is_review_required: false,
    is_reassignment_required: false,
    is_attention_required: false,
    planner_name: "Kemi Adebayo",
    sent_at: "2027-01-07T16:00:00+05:30",
    closed_at: null,
    updated_at: "2027-01-07T16:00:00+05:30",
    cancellation_reason: "",
    reassignment_reason: null,
    segments,
    ...overrides,
  };
}
