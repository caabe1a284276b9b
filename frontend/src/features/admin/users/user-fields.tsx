import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import type { Role } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { Field } from "@/components/field";
import { ListRow, SelectionMark } from "@/components/list-row";
import { SegmentedControl } from "@/components/segmented-control";
import { SelectField } from "@/components/select-field";
import { Sheet } from "@/components/sheet";
import { SwitchRow } from "@/components/switch-row";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { LocationPicker } from "@/widgets/location-picker";
import { ROLES } from "@/widgets/roles";

import type { Choice } from "../records/field-schemas";
import { ALL_ROLES, PASSWORD_FIELD_PROPS, type UserFormControl } from "./user-form";

interface UserFieldProps {
  control: UserFormControl;
}

export function RolesField({ control }: UserFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "roles" });
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = (): void => setIsPicking(false);
  const roles = field.value;

  function renderRole(role: Role): ReactElement {
    const { label, description, icon } = ROLES[role];
    const isSelected = roles.includes(role);
    return (
      <ListRow
        key={role}
        leading={<Badge icon={icon} tone={isSelected ? "accent" : "info"} size={40} />}
        title={label}
        subtitle={role === "requestor" ? "Requests and follows rides" : description}
        trailing={<SelectionMark isSelected={isSelected} />}
        selection={{ role: "checkbox", isSelected }}
        onPress={() => field.onChange(isSelected ? roles.filter((other) => other !== role) : [...roles, role])}
      />
    );
  }

  return (
    <>
      <SelectField
        label="Roles"
        icon="briefcase-outline"
        valueText={roles.map((role) => ROLES[role].label).join(", ")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title="Roles" onClose={closePicker} footer={<Button label="Done" onPress={closePicker} />}>
          <RowGroup>{ALL_ROLES.map(renderRole)}</RowGroup>
        </Sheet>
      )}
    </>
  );
}

export function SitesField({ control }: UserFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "locations" });
  const [isPicking, setIsPicking] = useState(false);
  const sites = field.value;
  const siteIds = sites.map((site) => site.id);

  function toggleSite({ id, name }: Choice): void {
    field.onChange(siteIds.includes(id) ? sites.filter((site) => site.id !== id) : [...sites, { id, name }]);
  }

  return (
    <>
      <SelectField
        label="Sites"
        hint="Where they record loads"
        icon="location-outline"
        valueText={sites.map((site) => site.name).join(", ")}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LocationPicker
          title="Sites"
          isMultiple
          selectedIds={siteIds}
          onSelect={toggleSite}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function EntitlementField({ control }: UserFieldProps): ReactElement {
  const { field } = useController({ control, name: "is_commute_entitled" });
  return (
    <RowGroup>
      <SwitchRow
        title="Free commuting"
        subtitle="Needed to request rides"
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

const FIRST_SIGN_IN_OPTIONS = [
  { value: "invitation", label: "Invite by email" },
  { value: "password", label: "Set a password" },
];

export function FirstSignInField({ control }: UserFieldProps): ReactElement {
  const { field } = useController({ control, name: "password" });
  const isInvited = field.value === null;
  return (
    <>
      <Field label="First sign-in">
        <SegmentedControl
          accessibilityLabel="First sign-in"
          options={FIRST_SIGN_IN_OPTIONS}
          value={isInvited ? "invitation" : "password"}
          onChange={(method) => field.onChange(method === "invitation" ? null : (field.value ?? ""))}
        />
        <Text variant="caption">
          {isInvited
            ? "They get a code by email and choose their own password."
            : "For staff with no mailbox. The email address is only their sign-in name."}
        </Text>
      </Field>
      {!isInvited && <FormTextField {...PASSWORD_FIELD_PROPS} control={control} name="password" />}
    </>
  );
}
