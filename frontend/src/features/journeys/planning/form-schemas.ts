import { z } from "zod";

import type { DriverSummary, VehicleSummary } from "@/api/generated";

/** A record chosen in a picker. It is null until then, which fails with `message`. */
export function buildSelectionSchema<Value>(message: string): z.ZodType<Value, Value | null> {
  return z.custom<Value | null>().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

export const MISSING_ASSIGNMENT_MESSAGES = {
  vehicle: "The journey needs a vehicle.",
  driver: "The journey needs a driver.",
};

export const assignmentSchema = z.object({
  vehicle: buildSelectionSchema<VehicleSummary>(MISSING_ASSIGNMENT_MESSAGES.vehicle),
  driver: buildSelectionSchema<DriverSummary>(MISSING_ASSIGNMENT_MESSAGES.driver),
});

export const ASSIGNMENT_FIELD_BY_API_FIELD = { vehicle_id: "vehicle", driver_id: "driver" } as const;
