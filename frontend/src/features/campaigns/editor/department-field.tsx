import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { Field } from "@/components/field";
import { SegmentedControl } from "@/components/segmented-control";
import { LABEL_BY_DEPARTMENT } from "@/widgets/departments";

import type { CampaignValues } from "../campaign-values";

const OPTIONS = Object.entries(LABEL_BY_DEPARTMENT).map(([value, label]) => ({ value, label }));

export function DepartmentField({ control }: { control: Control<CampaignValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: "owner_department" });
  return (
    <Field label="Department" errorMessage={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel="Department"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
