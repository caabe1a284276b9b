import type { Journey, SegmentEvent } from "@/api/generated";
import type { OutboxEntry } from "@/offline/outbox-types";

import { buildJourney, buildSegment, buildSegmentEvent } from "../../../../../dev/in-memory-api/journey-samples";
import { applyOutbox } from "./apply-outbox";

function buildEntry(overrides: Partial<SegmentEvent>, status: OutboxEntry["status"] = "pending"): OutboxEntry {
  const event = buildSegmentEvent({ id: "local", ...overrides });
  return {
    id: event.id,
    kind: "segment_event",
    orderingKey: "segment:segment-1",
    payload: { segmentId: "segment-1", event },
    userId: "clerk",
    sequence: 1,
    createdAt: event.occurred_at,
    status,
  };
}

function applyEntry(entry: OutboxEntry, events: SegmentEvent[] = [], overrides: Partial<Journey> = {}) {
  const snapshot = [buildJourney({ segments: [buildSegment({ events })], ...overrides })];
  const journey = applyOutbox(snapshot, [entry], "Ines Duarte")[0]!;
  return { journey, segment: journey.segments[0]! };
}

test("a pending entry appears as an unsent event of the signed-in user", () => {
  const { segment } = applyEntry(buildEntry({ type: "load_start" }));

  expect(segment.keptEventByType.load_start).toMatchObject({ author_name: "Ines Duarte", isSent: false });
});

test("a sent entry stays visible while the snapshot lacks it", () => {
  const { segment } = applyEntry(buildEntry({ type: "load_start" }, "sent"));

  expect(segment.keptEventByType.load_start).toMatchObject({ id: "local", isSent: true });
});

test("an entry whose reply was lost counts as sent once the snapshot has it", () => {
  const { segment } = applyEntry(buildEntry({ id: "stored" }), [buildSegmentEvent({ id: "stored" })]);

  expect(segment.keptEventByType.load_start?.isSent).toBe(true);
});

test("a refused entry is reported and makes no progress", () => {
  const { segment } = applyEntry(buildEntry({ type: "load_start" }, "refused"));

  expect(segment).toMatchObject({ status: "planned", refusedEntry: { id: "local" } });
});

test.each([
  ["a later entry", "a", "2027-01-08T04:40:00Z", "a"],
  ["an earlier entry", "z", "2027-01-08T04:20:00Z", "m"],
  ["a simultaneous entry with a greater id", "z", "2027-01-08T04:30:00Z", "z"],
  ["a simultaneous entry with a lesser id", "a", "2027-01-08T04:30:00Z", "m"],
])("a conflict with %s resolves as on the server", (_title, id, occurredAt, expectedId) => {
  const serverEvent = buildSegmentEvent({ id: "m", occurred_at: "2027-01-08T10:00:00+05:30" });

  const { segment } = applyEntry(buildEntry({ id, occurred_at: occurredAt }), [serverEvent]);

  expect(segment.keptEventByType.load_start?.id).toBe(expectedId);
});

test("a planner's correction outranks a later entry", () => {
  const correction = buildSegmentEvent({ id: "correction", author_role: "planner" });

  const { segment } = applyEntry(buildEntry({ occurred_at: "2027-01-08T12:00:00Z" }), [correction]);

  expect(segment.keptEventByType.load_start?.id).toBe("correction");
});

test.each([
  ["load_start", "dispatched", "in_progress"],
  ["unload_end", "in_progress", "completed"],
  ["unload_end", "cancelled", "cancelled"],
] as const)("a pending %s leaves a %s journey %s", (type, status, expectedStatus) => {
  const { journey } = applyEntry(buildEntry({ type }), [], { status });

  expect(journey.status).toBe(expectedStatus);
});
