import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";

import type { Segment, SegmentEventType } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ChipOptions } from "@/components/chip";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { getToday } from "@/utils/company-time";
import { playSuccessHaptic } from "@/utils/haptics";
import { MAX_NOTE_LENGTH } from "@/utils/limits";
import { FormSheet } from "@/widgets/form-sheet";

import { EVENT_TYPES, isEndEventType } from "../../event-types";
import { EVENT_TYPE_LABELS } from "../../labels";
import { formatQuantity } from "../../quantity";
import { TimestampField } from "../timestamp-field";
import {
  buildCorrectionRequest,
  buildCorrectionValues,
  correctionSchema,
  getDefaultCorrectionType,
} from "./correction-form";
import { describeAuthor, describeEventValues, findKeptEvent } from "./event-descriptions";
import { useSaveCorrection } from "./use-save-correction";

const TYPE_OPTIONS = EVENT_TYPES.map((type) => ({ value: type, label: EVENT_TYPE_LABELS[type] }));

export function CorrectionSheet({ segment, onClose }: { segment: Segment; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const saveCorrection = useSaveCorrection(segment.id);
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: buildCorrectionValues(segment, getDefaultCorrectionType(segment)),
  });
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const occurredAt = useController({ control, name: "occurred_at" });
  const keptEvent = findKeptEvent(segment, type);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await saveCorrection(buildCorrectionRequest(values));
    playSuccessHaptic();
    showToast({ title: "Correction saved" });
    onClose();
  });

  function selectType(selectedType: SegmentEventType): void {
    const reason = form.getValues("reason");
    form.reset(buildCorrectionValues(segment, selectedType));
    form.setValue("reason", reason, { shouldDirty: true });
  }

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label="Save correction" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormSheet
      title={`${keptEvent ? "Correct" : "Add to"} segment ${segment.sequence}`}
      hasUnsavedChanges={form.formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <Row gap="sm" isWrapping role="radiogroup" aria-label="Record">
        <ChipOptions options={TYPE_OPTIONS} value={type} onChange={selectType} />
      </Row>
      <Banner
        tone="info"
        icon="information-circle"
        title={keptEvent ? describeEventValues(keptEvent, segment.quantity_unit) : "Nothing recorded yet"}
        message={
          keptEvent
            ? `${describeAuthor(keptEvent)}. This record stays in the log.`
            : "Yours counts even if a phone sends one later."
        }
      />
      {isEndEventType(type) && (
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          hint={`Planned ${formatQuantity(segment.planned_quantity, segment.quantity_unit)}`}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <TimestampField
        label={isEndEventType(type) ? "End" : "Start"}
        value={occurredAt.field.value}
        maximumDate={getToday()}
        onChange={occurredAt.field.onChange}
        errorMessage={occurredAt.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="For example, counted again at the yard"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
