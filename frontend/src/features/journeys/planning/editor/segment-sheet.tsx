import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { FormTextField } from "@/components/text-field";
import { formatCount } from "@/utils/format-text";
import { FooterConfirmation, FormSheet } from "@/widgets/form-sheet";

import { CargoFields, LocationField, PeriodFields } from "./segment-fields";
import { segmentSchema, type SegmentFormValues, type SegmentPlan } from "./segment-form";

interface SegmentSheetProps {
  sequence: number;
  initialValues: SegmentFormValues;
  onSave: (segment: SegmentPlan) => void;
  /** Omitted for a new segment. */
  onRemove?: () => void;
  onClose: () => void;
}

export function SegmentSheet({ sequence, initialValues, onSave, onRemove, onClose }: SegmentSheetProps): ReactElement {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(segmentSchema),
    defaultValues: initialValues,
  });
  const errorCount = Object.keys(formState.errors).length;

  const footer =
    onRemove && isConfirmingRemoval ? (
      <FooterConfirmation
        question={`Remove segment ${sequence}?`}
        confirmLabel="Remove"
        onConfirm={onRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    ) : (
      <>
        {errorCount > 0 && <ErrorMessage message={`Check ${formatCount(errorCount, "field")} above.`} />}
        <Row gap="sm">
          {onRemove && <Button label="Remove" variant="danger" onPress={() => setIsConfirmingRemoval(true)} />}
          <Button label={onRemove ? "Save segment" : "Add to journey"} isFlexible onPress={handleSubmit(onSave)} />
        </Row>
      </>
    );

  return (
    <FormSheet title={`Segment ${sequence}`} hasUnsavedChanges={formState.isDirty} footer={footer} onClose={onClose}>
      <LocationField control={control} name="origin" label="From" placeholder="Loading site" />
      <LocationField control={control} name="destination" label="To" placeholder="Unloading site" />
      <CargoFields control={control} />
      <PeriodFields control={control} />
      <FormTextField
        control={control}
        name="weight_kg"
        label="Weight in kg"
        hint="Optional"
        placeholder="To check the vehicle’s payload"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
