import { useState, type ReactElement } from "react";

import {
  api,
  useListVehicleOptionsQuery,
  type ListVehicleOptionsApiArg,
  type VehicleOption,
  type VehicleSummary,
} from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Badge } from "@/components/badge";
import { PickerSheet } from "@/components/picker-sheet";
import type { QueryState } from "@/components/query-state";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";

import { VEHICLE_TYPES } from "../vehicle-types";
import { AssignmentCard } from "./assignment-card";
import { describeAvailability, describeAvailableCount } from "./describe-availability";

/** The planned period, with `passengerCount` for a trip or `weightKg` for a journey. */
type VehicleRequirements = Pick<
  ListVehicleOptionsApiArg,
  "startsAt" | "endsAt" | "excludedId" | "passengerCount" | "weightKg"
>;

interface VehicleFieldProps {
  requirements: VehicleRequirements;
  value: VehicleSummary | null;
  onChange: (vehicle: VehicleSummary) => void;
  errorMessage?: string;
}

function describeCapacity(vehicle: VehicleSummary, { passengerCount, weightKg }: VehicleRequirements): string {
  const { label } = VEHICLE_TYPES[vehicle.type];
  if (passengerCount !== undefined) return joinDetails(label, formatCount(vehicle.seat_count, "seat"));
  const payloadText = `${formatNumber(vehicle.payload_kg)} kg`;
  return joinDetails(label, weightKg ? `${formatNumber(weightKg)} of ${payloadText}` : payloadText);
}

function getLoadFraction(
  vehicle: VehicleSummary,
  { passengerCount, weightKg }: VehicleRequirements,
): number | undefined {
  if (passengerCount) return passengerCount / vehicle.seat_count;
  return weightKg ? weightKg / vehicle.payload_kg : undefined;
}

function useVehicleOptions(requirements: VehicleRequirements, search = ""): QueryState<VehicleOption[]> {
  return usePagedQuery(api.endpoints.listVehicleOptions, { ...requirements, search }, { topics: ["availability"] });
}

function VehiclePicker({
  requirements,
  value,
  onChange,
  onClose,
}: VehicleFieldProps & { onClose: () => void }): ReactElement {
  const [searchText, setSearchText] = useState("");
  const query = useVehicleOptions(requirements, useDebouncedValue(searchText));
  return (
    <PickerSheet
      title="Vehicle"
      subject="the vehicles"
      query={query}
      selectedIds={value ? [value.id] : []}
      search={{ placeholder: "Search by plate", value: searchText, onChange: setSearchText }}
      emptyState={{ icon: "bus-outline", title: "No vehicles yet", message: "An administrator adds the fleet." }}
      onSelect={onChange}
      onClose={onClose}
      describeOption={(option) => ({
        title: option.plate,
        subtitle: `${joinDetails(describeCapacity(option, requirements), option.hub_name)}\n${describeAvailability(option)}`,
        leading: (
          <Badge icon={VEHICLE_TYPES[option.type].icon} tone={option.unavailable_reason ? "danger" : "violet"} />
        ),
        // A vehicle that is too small can be chosen, because the planner may reduce the load next.
        isDisabled: option.unavailable_reason === "busy" || option.unavailable_reason === "out_of_service",
      })}
    />
  );
}

export function VehicleField({ requirements, value, onChange, errorMessage }: VehicleFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useVehicleOptions(requirements);
  const selectedOption = useListVehicleOptionsQuery({ ...requirements, optionId: value?.id }, { skip: !value })
    .currentData?.results[0];

  return (
    <>
      <AssignmentCard
        label="Vehicle"
        hint={describeAvailableCount(query.currentData, Boolean(query.fetchNextPage))}
        leading={
          <Badge
            icon={value ? VEHICLE_TYPES[value.type].icon : "bus-outline"}
            tone={selectedOption?.unavailable_reason ? "danger" : "violet"}
          />
        }
        title={value?.plate ?? "Choose a vehicle"}
        subtitle={
          value &&
          joinDetails(describeCapacity(value, requirements), selectedOption && describeAvailability(selectedOption))
        }
        loadFraction={value ? getLoadFraction(value, requirements) : undefined}
        isUnavailable={Boolean(selectedOption?.unavailable_reason)}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <VehiclePicker
          requirements={requirements}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
