import type { FieldErrors, FieldPath } from "react-hook-form";
import { z } from "zod";

import type { DriverSummary, JourneyDraftRequest, VehicleSummary } from "@/api/generated";
import { formatList } from "@/utils/format-list";

import { ASSIGNMENT_FIELD_BY_API_FIELD } from "../form-schemas";
import type { SegmentPlan } from "./segment-form";

export const MAX_SEGMENT_COUNT = 50;

/** What a draft needs. Sending also needs assignmentSchema. */
export const draftSchema = z.object({
  segments: z.array(z.custom<SegmentPlan>()).min(1, "Add at least one segment."),
  vehicle: z.custom<VehicleSummary | null>(),
  driver: z.custom<DriverSummary | null>(),
});

export type JourneyPlan = z.infer<typeof draftSchema>;

export function buildDraftRequest({ vehicle, driver, segments }: JourneyPlan): JourneyDraftRequest {
  return {
    vehicle_id: vehicle?.id ?? null,
    driver_id: driver?.id ?? null,
    segments: segments.map((segment) => ({
      origin_id: segment.origin.id,
      destination_id: segment.destination.id,
      cargo: segment.cargo,
      planned_quantity: segment.planned_quantity,
      quantity_unit: segment.quantity_unit,
      weight_kg: segment.weight_kg,
      planned_start_at: new Date(segment.planned_start_at).toISOString(),
      planned_end_at: new Date(segment.planned_end_at).toISOString(),
    })),
  };
}

export function arePlansEqual(plan: JourneyPlan, otherPlan: JourneyPlan): boolean {
  return JSON.stringify(buildDraftRequest(plan)) === JSON.stringify(buildDraftRequest(otherPlan));
}

/** Maps each of a segment's API fields, such as "segments.1.origin_id", to the segment as a whole. */
export function mapApiFields(plan: JourneyPlan): Record<string, FieldPath<JourneyPlan>> {
  const segmentEntries = buildDraftRequest(plan).segments.flatMap((segment, index) =>
    Object.keys(segment).map((name) => [`segments.${index}.${name}`, `segments.${index}`] as const),
  );
  return { ...ASSIGNMENT_FIELD_BY_API_FIELD, ...Object.fromEntries(segmentEntries) };
}

/** Names what has errors, because those fields may be scrolled out of view: "Check the vehicle and the driver." */
export function summarizeErrors({ segments, vehicle, driver }: FieldErrors<JourneyPlan>): string | undefined {
  const subjects = [segments && "the segments", vehicle && "the vehicle", driver && "the driver"].filter(
    (subject) => subject !== undefined,
  );
  return subjects.length > 0 ? `Check ${formatList(subjects)}.` : undefined;
}
