import { useState, type ReactElement } from "react";

import { api, useListDriverOptionsQuery, type DriverSummary, type ListDriverOptionsApiArg } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Avatar, Badge } from "@/components/badge";
import { PickerSheet } from "@/components/picker-sheet";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { joinDetails } from "@/utils/format-text";

import { AssignmentCard } from "./assignment-card";
import { describeAvailability, describeAvailableCount } from "./describe-availability";

interface DriverFieldProps {
  period: Pick<ListDriverOptionsApiArg, "startsAt" | "endsAt" | "excludedId">;
  value: DriverSummary | null;
  onChange: (driver: DriverSummary) => void;
  /** Follows the availability, such as "score 97". */
  note?: string;
  errorMessage?: string;
}

export function DriverField({ period, value, onChange, note, errorMessage }: DriverFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(isPickerOpen ? searchText : "");
  const query = usePagedQuery(api.endpoints.listDriverOptions, { ...period, search }, { topics: ["availability"] });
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
          onClose={() => setIsPickerOpen(false)}
          describeOption={(option) => ({
            title: option.name,
            subtitle: joinDetails(describeAvailability(option), option.hub_name),
            leading: <Avatar name={option.name} tone={option.unavailable_reason ? "neutral" : undefined} />,
            isDisabled: option.unavailable_reason !== null,
          })}
        />
      )}
    </>
  );
}
