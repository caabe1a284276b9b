import { setCompanyTimeZone } from "@/utils/company-time";

import {
  applyStatusChange,
  ASSIGNED_REQUEST,
  buildLiveState,
  RIDE,
  RUNNING_REQUEST,
} from "../../../../dev/in-memory-api/commute-requests";
import { buildTimestamp } from "../../../../dev/in-memory-api/timestamps";
import { buildHeadline } from "./headline";

const NOW = new Date(buildTimestamp("07:42"));

beforeAll(() => setCompanyTimeZone("Asia/Kolkata"));

test("an assigned ride gives the planned time, and the requested one if it differs", () => {
  const headline = buildHeadline(ASSIGNED_REQUEST, undefined, NOW);

  expect(headline).toMatchObject({ value: "07:50", detail: expect.stringMatching(/^You asked for .*07:45$/) });
});

test("an assigned ride past its pickup time says that the trip has not started", () => {
  const headline = buildHeadline(ASSIGNED_REQUEST, undefined, new Date(buildTimestamp("07:51")));

  expect(headline.detail).toBe("Your driver has not started the trip yet");
});

test("the ETA runs to the pickup first", () => {
  const headline = buildHeadline(RUNNING_REQUEST, buildLiveState(), NOW);

  expect(headline).toEqual({ caption: "Arrives at North Camp in", value: "6 min" });
});

test("the ETA runs to the drop-off once the passenger is on board", () => {
  const headline = buildHeadline(
    { ...RUNNING_REQUEST, ride: { ...RIDE, outcome: "picked_up" } },
    buildLiveState(),
    NOW,
  );

  expect(headline).toEqual({ caption: "You reach Head Office in", value: "30 min" });
});

test("an estimate in the past gives 1 min", () => {
  expect(buildHeadline(RUNNING_REQUEST, buildLiveState({}, "07:41"), NOW).value).toBe("1 min");
});

test.each([
  ["07:44", "It is early. Your pickup stays at 07:50."],
  ["07:55", undefined],
  ["08:02", "12 min later than planned"],
])("an estimate of %s for a pickup at 07:50 gives the detail %s", (pickupTime, expectedDetail) => {
  expect(buildHeadline(RUNNING_REQUEST, buildLiveState({}, pickupTime), NOW).detail).toBe(expectedDetail);
});

test.each([
  ["07:40:00", "6 min"],
  ["07:39:59", "07:48"],
])("at 07:42 a position recorded at %s gives %s", (recordedTime, expectedValue) => {
  const liveState = buildLiveState({ recorded_at: buildTimestamp(recordedTime) });

  expect(buildHeadline(RUNNING_REQUEST, liveState, NOW).value).toBe(expectedValue);
});

test("an arrival is shown even without a position", () => {
  const ride = { ...RIDE, pickup_stop: { ...RIDE.pickup_stop, arrived_at: buildTimestamp("07:42") } };

  const headline = buildHeadline({ ...RUNNING_REQUEST, ride }, undefined, NOW);

  expect(headline).toMatchObject({ caption: "Your van is at North Camp", value: "Arrived" });
});

test("a completed ride gives its drop-off time and duration", () => {
  const ride = { ...RIDE, picked_up_at: buildTimestamp("07:10"), outcome_at: buildTimestamp("07:34") };

  const headline = buildHeadline({ ...applyStatusChange(RUNNING_REQUEST, "completed"), ride }, undefined, NOW);

  expect(headline).toMatchObject({ value: "07:34", detail: "The ride took 24 min" });
});
