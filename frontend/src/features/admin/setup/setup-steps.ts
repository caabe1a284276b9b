import type { SetupSummary } from "@/api/generated";

import type { RecordKind } from "../records/record-kinds";

export interface SetupStep {
  kind: RecordKind;
  title: string;
  description: string;
  isDone(setup: SetupSummary): boolean;
}

/** What a company needs before its first ride, in the order in which the records depend on each other. */
export const SETUP_STEPS: SetupStep[] = [
  {
    kind: "hub",
    title: "Add a hub",
    description: "The office that plans rides and loads",
    isDone: (setup) => setup.hub_count > 0,
  },
  {
    kind: "location",
    title: "Add locations",
    description: "At least two sites to travel between",
    isDone: (setup) => setup.location_count >= 2,
  },
  {
    kind: "vehicle",
    title: "Add vehicles",
    description: "Buses, vans, cars and trucks",
    isDone: (setup) => setup.vehicle_count > 0,
  },
  {
    kind: "user",
    title: "Invite your people",
    description: "At least a planner and a driver",
    isDone: (setup) => setup.planner_count > 0 && setup.driver_count > 0,
  },
];

export function findNextSetupStep(setup: SetupSummary): SetupStep | undefined {
  return SETUP_STEPS.find((step) => !step.isDone(setup));
}
