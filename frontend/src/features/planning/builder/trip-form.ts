import { z } from "zod";

import type { DraftStopRequest, DriverSummary, VehicleSummary } from "@/api/generated";

export const tripFormSchema = z.object({
  request_ids: z.array(z.string()),
  /** Empty while the server proposes the order. */
  stops: z.array(z.custom<DraftStopRequest>()),
  vehicle: z.custom<VehicleSummary | null>().pipe(z.custom<VehicleSummary>(Boolean, "The trip needs a vehicle.")),
  driver: z.custom<DriverSummary | null>().pipe(z.custom<DriverSummary>(Boolean, "The trip needs a driver.")),
});

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripAssignment = Pick<TripFormValues, "vehicle" | "driver">;
