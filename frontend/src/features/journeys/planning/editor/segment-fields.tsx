import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { ChipOptions, ChipRow } from "@/components/chip";
import { Column, Row } from "@/components/layout";
import { SelectField } from "@/components/select-field";
import { FormTextField } from "@/components/text-field";
import { formatDuration } from "@/utils/format-time";
import { LocationPicker } from "@/widgets/location-picker";

import { getDurationMinutes, shiftPeriod } from "../schedule";
import { TimestampField } from "../timestamp-field";
import { MAX_CARGO_LENGTH, MAX_QUANTITY_UNIT_LENGTH, type SegmentFormValues, type SegmentPlan } from "./segment-form";

const UNIT_OPTIONS = ["pieces", "bags", "pallets", "drums", "crates", "t", "m³", "litres"].map((unit) => ({
  value: unit,
  label: unit,
}));

interface ControlProps {
  control: Control<SegmentFormValues, unknown, SegmentPlan>;
}

interface LocationFieldProps extends ControlProps {
  name: "origin" | "destination";
  label: string;
  placeholder: string;
}

export function LocationField({ control, name, label, placeholder }: LocationFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SelectField
        label={label}
        icon="location-outline"
        placeholder={placeholder}
        valueText={field.value?.name}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LocationPicker
          title={placeholder}
          selectedIds={field.value ? [field.value.id] : []}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function CargoFields({ control }: ControlProps): ReactElement {
  const unit = useController({ control, name: "quantity_unit" }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="cargo"
        label="Cargo"
        placeholder="For example, cement"
        maxLength={MAX_CARGO_LENGTH}
      />
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <FormTextField control={control} name="planned_quantity" label="Quantity" inputMode="decimal" />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="quantity_unit"
            label="Unit"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_QUANTITY_UNIT_LENGTH}
          />
        </Column>
      </Row>
      <ChipRow>
        <ChipOptions options={UNIT_OPTIONS} value={unit.value} onChange={unit.onChange} />
      </ChipRow>
    </>
  );
}

/** Changing the start moves the end with it. */
export function PeriodFields({ control }: ControlProps): ReactElement {
  const start = useController({ control, name: "planned_start_at" });
  const end = useController({ control, name: "planned_end_at" });
  const period = { planned_start_at: start.field.value, planned_end_at: end.field.value };
  const durationMinutes = getDurationMinutes(period);

  function changeStart(startAt: string): void {
    start.field.onChange(startAt);
    // An end that precedes the start stays, so that moving the start back can make the period valid.
    end.field.onChange((durationMinutes > 0 ? shiftPeriod(period, Date.parse(startAt)) : period).planned_end_at);
  }

  return (
    <>
      <TimestampField label="Start" value={period.planned_start_at} onChange={changeStart} />
      <TimestampField
        label="End"
        hint={durationMinutes > 0 ? `After ${formatDuration(durationMinutes)}` : undefined}
        value={period.planned_end_at}
        onChange={end.field.onChange}
        errorMessage={end.fieldState.error?.message}
      />
    </>
  );
}
