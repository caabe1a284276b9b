import { z } from "zod";

import type { CommuteRequest } from "@/api/generated";
import { getNow } from "@/utils/clock";

import type { PrefillMode } from "./navigation";
import { findPickupTimeError, suggestPickupAt, suggestRepeatPickupAt, suggestReturnPickupAt } from "./pickup-time";

const locationShape = { id: z.string(), name: z.string() };
const locationInputSchema = z.object(locationShape).nullable();

export const requestSchema = z
  .object({
    pickup: locationInputSchema.pipe(z.object(locationShape, "Choose where to be picked up.")),
    dropoff: locationInputSchema.pipe(z.object(locationShape, "Choose where you are going.")),
    pickup_at: z.string().superRefine((pickupAt, context) => {
      const message = findPickupTimeError(pickupAt, getNow());
      if (message) context.addIssue({ code: "custom", message });
    }),
    passenger_count: z.number(),
    note: z.string().trim(),
  })
  .refine(({ pickup, dropoff }) => pickup.id !== dropoff.id, {
    path: ["dropoff"],
    message: "Pickup and drop-off must be different locations.",
  });

export type RequestFormValues = z.input<typeof requestSchema>;
export type ValidRequestValues = z.output<typeof requestSchema>;

export function buildBlankValues(): RequestFormValues {
  const pickupAt = suggestPickupAt(getNow());
  return { pickup: null, dropoff: null, pickup_at: pickupAt.toISOString(), passenger_count: 1, note: "" };
}

export function buildPrefilledValues(source: CommuteRequest, mode: PrefillMode): RequestFormValues {
  const { pickup_location, dropoff_location, passenger_count, note } = source;
  if (mode === "return") {
    const pickup_at = suggestReturnPickupAt(source.pickup_at, getNow()).toISOString();
    // The outbound note usually describes the other pickup location.
    return { pickup: dropoff_location, dropoff: pickup_location, pickup_at, passenger_count, note: "" };
  }
  const pickup_at = suggestRepeatPickupAt(source.pickup_at, getNow()).toISOString();
  return { pickup: pickup_location, dropoff: dropoff_location, pickup_at, passenger_count, note };
}
