import type { CommuteRequestDetail } from "@/api/generated";

import {
  applyStatusChange,
  RIDE,
  RUNNING_REQUEST,
  SUBMITTED_REQUEST,
} from "../../../../../dev/in-memory-api/commute-requests";
import { listProgressSteps } from "./progress-steps";

function describeSteps(commuteRequest: CommuteRequestDetail) {
  return listProgressSteps(commuteRequest).map(({ title, state }) => `${title}: ${state}`);
}

test("a submitted request lists the steps that remain", () => {
  expect(describeSteps(SUBMITTED_REQUEST)).toEqual([
    "Requested: current",
    "Vehicle assigned: upcoming",
    "Pickup at North Camp: upcoming",
    "Drop-off at Head Office: upcoming",
  ]);
});

test("the pickup is the current step of a passenger on board", () => {
  const steps = describeSteps({ ...RUNNING_REQUEST, ride: { ...RIDE, outcome: "picked_up" } });

  expect(steps.slice(2)).toEqual([
    "On the way: done",
    "Pickup at North Camp: current",
    "Drop-off at Head Office: upcoming",
  ]);
});

test("a completed request ends with its drop-off", () => {
  const steps = describeSteps(applyStatusChange(RUNNING_REQUEST, "completed"));

  expect(steps.slice(2)).toEqual(["On the way: done", "Pickup at North Camp: done", "Drop-off at Head Office: done"]);
});

test("a cancelled request has no remaining steps", () => {
  const steps = describeSteps(applyStatusChange(SUBMITTED_REQUEST, "cancelled"));

  expect(steps).toEqual(["Requested: done", "Cancelled: failed"]);
});
