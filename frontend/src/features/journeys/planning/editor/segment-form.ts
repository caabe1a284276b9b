import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { LocationSummary } from "@/api/generated";
import { getNow } from "@/utils/clock";
import { formatNumber } from "@/utils/format-text";

import { quantitySchema } from "../../quantity";
import { buildSelectionSchema } from "../form-schemas";
import { getDefaultPeriod, getDurationMinutes } from "../schedule";

export const MAX_CARGO_LENGTH = 200;
export const MAX_QUANTITY_UNIT_LENGTH = 20;
const MAX_WEIGHT_KG = 1_000_000;

export const segmentSchema = z
  .object({
    /** Identifies the row in the editor. The server assigns its own ids. */
    id: z.string(),
    origin: buildSelectionSchema<LocationSummary>("Choose where it is loaded."),
    destination: buildSelectionSchema<LocationSummary>("Choose where it is unloaded."),
    cargo: z.string().trim().min(1, "Say what is carried."),
    planned_quantity: quantitySchema.refine((quantity) => Number(quantity) > 0, "Enter a quantity above zero."),
    quantity_unit: z.string().trim().min(1, "Choose or type a unit."),
    weight_kg: z
      .string()
      .trim()
      .regex(/^\d*$/, "Enter whole kilograms, such as 6000.")
      .refine((text) => Number(text) <= MAX_WEIGHT_KG, `Enter at most ${formatNumber(MAX_WEIGHT_KG)} kg.`)
      .transform((text) => (text === "" ? null : Number(text))),
    planned_start_at: z.string(),
    planned_end_at: z.string(),
  })
  .refine(({ origin, destination }) => origin.id !== destination.id, {
    path: ["destination"],
    message: "Choose a destination that is not the origin.",
  })
  .refine((segment) => getDurationMinutes(segment) > 0, {
    path: ["planned_end_at"],
    message: "Choose an end time after the start time.",
  });

export type SegmentFormValues = z.input<typeof segmentSchema>;
export type SegmentPlan = z.output<typeof segmentSchema>;

/** A new segment starts where and when `previous` ends. */
export function buildNewSegmentValues(previous: SegmentPlan | undefined): SegmentFormValues {
  return {
    id: randomUUID(),
    origin: previous?.destination ?? null,
    destination: null,
    cargo: "",
    planned_quantity: "",
    quantity_unit: "",
    weight_kg: "",
    ...getDefaultPeriod(previous, getNow()),
  };
}

export function buildSegmentValues(segment: SegmentPlan): SegmentFormValues {
  return { ...segment, weight_kg: segment.weight_kg === null ? "" : String(segment.weight_kg) };
}
