import { z } from "zod";

import type { Segment, SegmentCorrectionCreateRequest, SegmentEventType } from "@/api/generated";
import { getNow } from "@/utils/clock";

import { EVENT_TYPES, isEndEventType } from "../../event-types";
import { parseQuantity } from "../../quantity";
import { findKeptEvent } from "./event-descriptions";

// The server may have stamped a stored event slightly after the time that getNow estimates.
const CLOCK_TOLERANCE_MS = 60_000;

export const correctionSchema = z
  .object({
    type: z.enum(EVENT_TYPES),
    occurred_at: z.string(),
    quantity: z.string(),
    reason: z.string().trim().min(1, "Give a reason."),
  })
  .superRefine(({ type, occurred_at, quantity }, context) => {
    const { errorMessage } = parseQuantity(quantity);
    if (isEndEventType(type) && errorMessage) {
      context.addIssue({ code: "custom", path: ["quantity"], message: errorMessage });
    }
    if (Date.parse(occurred_at) > getNow().getTime() + CLOCK_TOLERANCE_MS) {
      context.addIssue({ code: "custom", path: ["occurred_at"], message: "Choose a time that is not in the future." });
    }
  });

type CorrectionValues = z.infer<typeof correctionSchema>;

/** Returns the likeliest type to correct: the disputed unloading, the last conflict or the last step. */
export function getDefaultCorrectionType(segment: Segment): SegmentEventType {
  if (segment.flags.includes("quantity_difference")) return "unload_end";
  return segment.conflicts.at(-1)?.type ?? segment.events.at(-1)?.type ?? "load_start";
}

/** Returns the kept event's values. A missing event gets the time of the next recorded step, or the current time. */
export function buildCorrectionValues(segment: Segment, type: SegmentEventType): CorrectionValues {
  const timeSource = segment.events.find((event) => EVENT_TYPES.indexOf(event.type) >= EVENT_TYPES.indexOf(type));
  return {
    type,
    occurred_at: timeSource?.occurred_at ?? getNow().toISOString(),
    quantity: findKeptEvent(segment, type)?.quantity ?? segment.loaded_quantity ?? segment.planned_quantity,
    reason: "",
  };
}

export function buildCorrectionRequest(values: CorrectionValues): SegmentCorrectionCreateRequest {
  return { ...values, quantity: isEndEventType(values.type) ? parseQuantity(values.quantity).quantity : null };
}
