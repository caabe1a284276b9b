import { useState, type ReactElement } from "react";

import {
  api,
  useListDriverOptionsQuery,
  type DriverOption,
  type DriverSummary,
  type ListDriverOptionsApiArg,
} from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Avatar, Badge } from "@/components/badge";
import { PickerSheet } from "@/components/picker-sheet";
import type { QueryState } from "@/components/query-state";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { joinDetails } from "@/utils/format-text";

import { AssignmentCard } from "./assignment-card";
import { describeAvailability, describeAvailableCount } from "./describe-availability";

type Period = Pick<ListDriverOptionsApiArg, "startsAt" | "endsAt" | "excludedId">;

interface DriverFieldProps {
  period: Period;
  value: DriverSummary | null;
  onChange: (driver: DriverSummary) => void;
  /** Follows the availability, such as "score 97". */
  note?: string;
  errorMessage?: string;
}

function useDriverOptions(period: Period, search = ""): QueryState<DriverOption[]> {
  return usePagedQuery(api.endpoints.listDriverOptions, { ...period, search }, { topics: ["availability"] });
}

function DriverPicker({ period, value, onChange, onClose }: DriverFieldProps & { onClose: () => void }): ReactElement {
  const [searchText, setSearchText] = useState("");
  const query = useDriverOptions(period, useDebouncedValue(searchText));
  return (
    <PickerSheet
      title="Driver"
      subject="the drivers"
      query={query}
      selectedIds={value ? [value.id] : []}
      search={{ placeholder: "Search drivers", value: searchText, onChange: setSearchText }}
      emptyState={{
        icon: "people-outline",
        title: "No drivers yet",
        message: "An administrator gives users the driver role.",
      }}
      onSelect={onChange}
      onClose={onClose}
      describeOption={(option) => ({
        title: option.name,
        subtitle: joinDetails(describeAvailability(option), option.hub_name),
        leading: <Avatar name={option.name} tone={option.unavailable_reason ? "neutral" : undefined} />,
        isDisabled: option.unavailable_reason !== null,
      })}
    />
  );
}

export function DriverField({ period, value, onChange, note, errorMessage }: DriverFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useDriverOptions(period);
  const selectedOption = useListDriverOptionsQuery({ ...period, optionId: value?.id }, { skip: !value }).currentData
    ?.results[0];

  return (
    <>
      <AssignmentCard
        label="Driver"
        hint={describeAvailableCount(query.currentData, Boolean(query.fetchNextPage))}
        leading={value ? <Avatar name={value.name} /> : <Badge icon="person-outline" tone="info" />}
        title={value?.name ?? "Choose a driver"}
        subtitle={selectedOption && joinDetails(describeAvailability(selectedOption), note ?? selectedOption.hub_name)}
        isUnavailable={Boolean(selectedOption?.unavailable_reason)}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DriverPicker period={period} value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
