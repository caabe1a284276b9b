import type { PlannedPeriod } from "../format-period";
import { getDefaultPeriod, moveSegment, scheduleNextOccurrence } from "./schedule";

function buildPeriods(...timeRanges: string[]) {
  return timeRanges.map((timeRange) => ({
    planned_start_at: `2027-01-08T${timeRange.slice(0, 5)}:00.000Z`,
    planned_end_at: `2027-01-08T${timeRange.slice(6)}:00.000Z`,
  }));
}

function listStartTimestamps(periods: PlannedPeriod[]) {
  return periods.map((period) => period.planned_start_at);
}

test("the first segment starts on a quarter hour, at least an hour ahead", () => {
  const period = getDefaultPeriod(undefined, new Date("2027-01-08T07:42:00Z"));

  expect([period]).toEqual(buildPeriods("08:45-10:15"));
});

test("a moved segment keeps its duration, and the journey keeps its start and gaps", () => {
  const segments = buildPeriods("06:00-07:00", "07:30-10:30", "11:00-12:00");

  const movedSegments = moveSegment(segments, 1, 0);

  expect(movedSegments).toEqual(buildPeriods("06:00-09:00", "09:30-10:30", "11:00-12:00"));
});

test("a move that makes the order chronological changes no time", () => {
  const movedSegments = moveSegment(buildPeriods("09:00-10:00", "06:00-07:00"), 1, 0);

  expect(movedSegments).toEqual(buildPeriods("06:00-07:00", "09:00-10:00"));
});

test("overlapping segments still start in order after a move", () => {
  const movedSegments = moveSegment(buildPeriods("06:00-12:00", "06:30-07:00"), 0, 1);

  const timestamps = listStartTimestamps(movedSegments);
  expect(timestamps).toEqual([...timestamps].sort());
});

test.each([
  ["2027-01-07T12:00:00Z", "2027-01-09T06:00:00.000Z"],
  ["2027-01-20T05:00:00Z", "2027-01-20T06:00:00.000Z"],
  ["2027-01-20T06:30:00Z", "2027-01-21T06:00:00.000Z"],
])("at %s, a copy of a journey on 8 January at 06:00 starts at %s", (now, expected) => {
  const copiedSegments = scheduleNextOccurrence(buildPeriods("06:00-07:00"), new Date(now));

  expect(listStartTimestamps(copiedSegments)).toEqual([expected]);
});
