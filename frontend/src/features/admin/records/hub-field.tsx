import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { SelectField } from "@/components/select-field";
import { HubPicker, type HubChoice } from "@/widgets/hub-picker";

interface HubFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
  isOptional?: boolean;
}

export function HubField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  isOptional,
}: HubFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const hub: HubChoice | null = field.value;
  return (
    <>
      <SelectField
        label="Hub"
        hint={isOptional ? "Optional" : hint}
        icon="business-outline"
        valueText={hub?.name}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <HubPicker
          selectedId={hub?.id ?? null}
          noHubLabel={isOptional ? "No hub" : undefined}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
