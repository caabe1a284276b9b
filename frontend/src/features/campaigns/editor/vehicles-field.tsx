import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { api, type Vehicle, type VehicleType } from "@/api/generated";
import { fetchAllPages, usePagedQuery } from "@/api/paging";
import { Button } from "@/components/button";
import { ChipRow } from "@/components/chip";
import { Field } from "@/components/field";
import { Column, Row } from "@/components/layout";
import { PickerSheet } from "@/components/picker-sheet";
import { SegmentedControl } from "@/components/segmented-control";
import { SelectField } from "@/components/select-field";
import { Text } from "@/components/text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useAppDispatch } from "@/hooks/use-store";
import { formatCount } from "@/utils/format-text";

import type { CampaignValues } from "../campaign-values";
import { describeVehicle } from "../describe-rows";

const SCOPE_OPTIONS = [
  { value: true, label: "All vehicles" },
  { value: false, label: "Chosen vehicles" },
];

const TYPE_SHORTCUTS: { type: VehicleType; label: string }[] = [
  { type: "bus", label: "Buses" },
  { type: "van", label: "Vans" },
  { type: "truck", label: "Trucks" },
  { type: "car", label: "Cars" },
];

interface VehicleSelectionProps {
  vehicleIds: string[];
  onChange: (vehicleIds: string[]) => void;
}

function VehiclePicker({
  vehicleIds,
  onChange,
  onClose,
}: VehicleSelectionProps & { onClose: () => void }): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listVehicles, { search, isActive: true }, { topics: ["vehicles"] });
  return (
    <PickerSheet<Vehicle>
      isMultiple
      title="Vehicles"
      subject="the vehicles"
      query={query}
      selectedIds={vehicleIds}
      search={{ placeholder: "Search by plate", value: searchText, onChange: setSearchText }}
      emptyState={{ icon: "bus-outline", title: "No vehicles yet", message: "An administrator adds the fleet." }}
      describeOption={describeVehicle}
      onSelect={({ id }) =>
        onChange(vehicleIds.includes(id) ? vehicleIds.filter((vehicleId) => vehicleId !== id) : [...vehicleIds, id])
      }
      onClose={onClose}
    />
  );
}

function VehicleSelection({ vehicleIds, onChange }: VehicleSelectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [requestedType, setRequestedType] = useState<VehicleType>();
  const {
    runAction: addVehiclesOfType,
    isRunning,
    errorMessage,
  } = useAsyncAction(async (type: VehicleType) => {
    setRequestedType(type);
    const vehicles = await fetchAllPages(dispatch, api.endpoints.listVehicles, { type, isActive: true });
    onChange([...new Set([...vehicleIds, ...vehicles.map((vehicle) => vehicle.id)])]);
  });

  return (
    <Field label="Chosen vehicles" isLabelHidden errorMessage={errorMessage}>
      <Row gap="sm">
        <Column isFlexible>
          <SelectField
            label="Vehicles"
            isLabelHidden
            icon="bus-outline"
            valueText={vehicleIds.length > 0 ? formatCount(vehicleIds.length, "vehicle") : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        {vehicleIds.length > 0 && (
          <Button label="Clear" variant="secondary" isDisabled={isRunning} onPress={() => onChange([])} />
        )}
      </Row>
      <ChipRow>
        {TYPE_SHORTCUTS.map(({ type, label }) => (
          <Button
            key={type}
            label={label}
            accessibilityLabel={`Add all ${label.toLowerCase()}`}
            icon="add"
            variant="secondary"
            isCompact
            isLoading={isRunning && type === requestedType}
            onPress={() => addVehiclesOfType(type)}
          />
        ))}
      </ChipRow>
      {/* The picker waits for a running shortcut, whose result would overwrite the choices made meanwhile. */}
      {isPickerOpen && !isRunning && (
        <VehiclePicker vehicleIds={vehicleIds} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}

export function VehiclesField({ control }: { control: Control<CampaignValues> }): ReactElement {
  const { field: scopeField } = useController({ control, name: "is_for_all_vehicles", rules: { deps: "vehicle_ids" } });
  const { field: idsField, fieldState } = useController({ control, name: "vehicle_ids" });
  return (
    <Field label="Vehicles" errorMessage={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel="Vehicles to inspect"
        options={SCOPE_OPTIONS}
        value={scopeField.value}
        onChange={scopeField.onChange}
      />
      {scopeField.value ? (
        <Text variant="caption">Every vehicle that is in the fleet when you publish.</Text>
      ) : (
        <VehicleSelection vehicleIds={idsField.value} onChange={idsField.onChange} />
      )}
    </Field>
  );
}
