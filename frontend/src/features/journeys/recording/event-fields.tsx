import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { SegmentEventType } from "@/api/generated";
import { FormTextField } from "@/components/text-field";
import { sizes } from "@/theme";
import { joinDetails } from "@/utils/format-text";
import { MAX_NOTE_LENGTH } from "@/utils/limits";

import { isEndEventType, isLoadingEventType } from "../event-types";
import { formatQuantity, isOffPlan, parseQuantity, PLAN_TOLERANCE_PERCENT } from "../quantity";
import type { EventFormOutput, EventFormValues } from "./event-form-schema";
import { QuantityStepper } from "./quantity-stepper";

interface EventFieldsProps {
  control: Control<EventFormValues, unknown, EventFormOutput>;
  type: SegmentEventType;
  plannedQuantity: string;
  loadedQuantity?: string;
  unit: string;
}

/** The quantity of an end event, and the remark. */
export function EventFields({
  control,
  type,
  plannedQuantity,
  loadedQuantity = plannedQuantity,
  unit,
}: EventFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "quantity", rules: { deps: "remark" } });
  const { quantity } = parseQuantity(value);
  const isRemarkRequired = quantity !== undefined && isOffPlan(quantity, plannedQuantity);

  return (
    <>
      {isEndEventType(type) && (
        <QuantityStepper
          ref={ref}
          label={isLoadingEventType(type) ? "Quantity loaded" : "Quantity unloaded"}
          hint={joinDetails(
            `Planned ${formatQuantity(plannedQuantity, unit)}`,
            loadedQuantity !== plannedQuantity && `loaded ${loadedQuantity}`,
          )}
          value={value}
          onChange={onChange}
          plannedQuantity={plannedQuantity}
          unit={unit}
          errorMessage={fieldState.error?.message}
        />
      )}
      <FormTextField
        control={control}
        name="remark"
        label="Remark"
        hint={isRemarkRequired ? `Required above ${PLAN_TOLERANCE_PERCENT}%` : "Optional"}
        placeholder={isRemarkRequired ? "Why is it different?" : "A note for the planner"}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        style={styles.remark}
      />
    </>
  );
}

const styles = StyleSheet.create({ remark: { minHeight: sizes.field } });
