import type { Segment, SegmentEventType } from "@/api/generated";

import { buildJourney, buildSegment, buildSegmentEvent } from "../../../../../dev/in-memory-api/journey-samples";
import { applyOutbox } from "./apply-outbox";
import { canRecordEvent, findCurrentSegment, findNextEventType, getEventTimestamp } from "./segment-rules";

const ACCESS_BY_USER = {
  driver: {},
  "origin clerk": { can_record_unloading: false },
  "destination clerk": { can_record_loading: false },
};

function buildLocalJourney(...segments: Partial<Segment>[]) {
  return applyOutbox([buildJourney({ segments: segments.map(buildSegment) })], [], "")[0]!;
}

function buildLocalSegment(types: SegmentEventType[], overrides: Partial<Segment> = {}) {
  return buildLocalJourney({ events: types.map((type) => buildSegmentEvent({ type })), ...overrides }).segments[0]!;
}

test.each<[keyof typeof ACCESS_BY_USER, SegmentEventType[], SegmentEventType | undefined]>([
  ["driver", [], "load_start"],
  ["driver", ["load_start"], "load_end"],
  ["driver", ["load_start", "load_end"], "unload_start"],
  ["driver", ["unload_start"], "unload_end"],
  ["driver", ["unload_start", "unload_end"], undefined],
  ["origin clerk", ["load_start", "load_end"], undefined],
  ["origin clerk", ["load_start", "unload_start"], "load_end"],
  ["destination clerk", [], "unload_start"],
])("the %s with %j recorded is offered %s", (user, recordedTypes, expectedType) => {
  const segment = buildLocalSegment(recordedTypes, ACCESS_BY_USER[user]);

  expect(findNextEventType(segment)).toBe(expectedType);
});

test.each(["load_end", "unload_end"] as const)("%s cannot be recorded without its start", (type) => {
  expect(canRecordEvent(buildLocalSegment([]), type)).toBe(false);
});

test("a step that the planner corrected cannot be recorded again", () => {
  const segment = buildLocalSegment([], { events: [buildSegmentEvent({ author_role: "planner" })] });

  expect(canRecordEvent(segment, "load_start")).toBe(false);
});

test("a segment being loaded is current although an earlier one is in transit", () => {
  const journey = buildLocalJourney(
    { id: "first", events: [buildSegmentEvent({ type: "load_end" })] },
    { id: "second", events: [buildSegmentEvent({ type: "load_start" })] },
  );

  expect(findCurrentSegment(journey)?.id).toBe("second");
});

test.each([
  ["the current time", "load_end", "2027-01-08T10:05:00.000Z", "2027-01-08T10:05:00.000Z"],
  ["1 ms after a later preceding event", "load_end", "2027-01-08T09:59:00.000Z", "2027-01-08T10:00:00.124Z"],
  ["1 ms after a later event that it replaces", "load_start", "2027-01-08T09:59:00.000Z", "2027-01-08T10:00:00.124Z"],
] as const)("an event is stamped with %s", (_title, type, now, expectedTimestamp) => {
  const segment = buildLocalSegment([], {
    events: [buildSegmentEvent({ occurred_at: "2027-01-08T10:00:00.123999Z" })],
  });

  expect(getEventTimestamp(segment, type, new Date(now))).toBe(expectedTimestamp);
});
