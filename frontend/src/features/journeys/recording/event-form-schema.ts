import { z } from "zod";

import type { SegmentEventType } from "@/api/generated";
import type { PhotoValue } from "@/widgets/photos/photo-input";

import { isEndEventType } from "../event-types";
import { isOffPlan, PLAN_TOLERANCE_PERCENT, quantitySchema } from "../quantity";

export interface EventFormValues {
  /** As typed. */
  quantity: string;
  remark: string;
  photo: PhotoValue;
}

export interface EventFormOutput extends Omit<EventFormValues, "quantity"> {
  /** Null for a start event. */
  quantity: string | null;
}

export function buildEventFormSchema(
  type: SegmentEventType,
  plannedQuantity: string,
): z.ZodType<EventFormOutput, EventFormValues> {
  return z
    .object({
      quantity: isEndEventType(type) ? quantitySchema : z.string().transform(() => null),
      remark: z.string().trim(),
      photo: z.custom<PhotoValue>(),
    })
    .refine(({ quantity, remark }) => remark !== "" || quantity === null || !isOffPlan(quantity, plannedQuantity), {
      path: ["remark"],
      message: `Say why the quantity differs from the plan by more than ${PLAN_TOLERANCE_PERCENT}%.`,
    });
}
