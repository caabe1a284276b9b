import { setCompanyTimeZone } from "@/utils/company-time";

import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";
import { describePickupDeviation, moveStop, removeRequestStops, setStopTime } from "./draft-stops";

function buildStop(locationId: string, time: string, pickupRequestIds: string[] = []) {
  return {
    location: { id: locationId, name: locationId, latitude: 0, longitude: 0 },
    planned_at: buildTimestamp(time),
    pickup_count: pickupRequestIds.length,
    dropoff_count: 0,
    pickups: pickupRequestIds.map((id) => ({
      request_id: id,
      name: id,
      passenger_count: 1,
      requested_pickup_at: buildTimestamp("09:00"),
    })),
    dropoffs: [],
  };
}

const STOPS = [buildStop("camp", "09:00"), buildStop("office", "09:15"), buildStop("jetty", "09:38")];

beforeEach(() => setCompanyTimeZone("Asia/Kolkata"));

test("moving a stop clears the times from the first changed index", () => {
  expect(moveStop(STOPS, 2, 1)).toEqual([
    { location_id: "camp", planned_at: buildTimestamp("09:00") },
    { location_id: "jetty" },
    { location_id: "office" },
  ]);
});

test("setting a stop's time keeps the earlier times and clears the later ones", () => {
  const times = setStopTime(STOPS, 1, buildTimestamp("09:25")).map((stop) => stop.planned_at);

  expect(times).toEqual([buildTimestamp("09:00"), buildTimestamp("09:25"), undefined]);
});

test.each([
  ["23:55", "00:05", "2027-01-09T00:05:00+05:30"],
  ["00:05", "23:55", "2027-01-07T23:55:00+05:30"],
  ["07:00", "20:00", "2027-01-08T20:00:00+05:30"],
])("changing a stop from %s to %s gives %s", (previousTime, pickedTime, expectedAt) => {
  const [stop] = setStopTime([buildStop("camp", previousTime)], 0, buildTimestamp(pickedTime));

  expect(Date.parse(stop?.planned_at ?? "")).toBe(Date.parse(expectedAt));
});

test("removing a request drops only the stops that no other request uses", () => {
  const stops = [buildStop("camp", "09:00", ["removed"]), buildStop("office", "09:15", ["removed", "kept"])];

  expect(removeRequestStops(stops, "removed")).toEqual([
    { location_id: "office", planned_at: buildTimestamp("09:15") },
  ]);
});

test.each([
  ["08:50", "10 min earlier than asked"],
  ["09:15", null],
  ["09:40", "40 min later than asked"],
])("a pickup requested for 09:00 and planned for %s has the warning %j", (time, expectedWarning) => {
  expect(describePickupDeviation(buildStop("camp", time, ["request"]))).toBe(expectedWarning);
});
