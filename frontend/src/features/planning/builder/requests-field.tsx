import { useState, type ReactElement } from "react";

import { api, type CommuteRequest } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Avatar } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { ListRow, type ListRowProps } from "@/components/list-row";
import { PickerSheet, type PickerProps } from "@/components/picker-sheet";
import { Section } from "@/components/section";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

function describeRequest(commuteRequest: CommuteRequest): Pick<ListRowProps, "title" | "subtitle" | "leading"> {
  const details = joinDetails(
    formatShortDateTime(commuteRequest.pickup_at),
    formatCount(commuteRequest.passenger_count, "passenger"),
    commuteRequest.note,
  );
  return {
    leading: <Avatar name={commuteRequest.requestor_name} />,
    title: commuteRequest.requestor_name,
    subtitle: `${commuteRequest.pickup_location.name} → ${commuteRequest.dropoff_location.name}\n${details}`,
  };
}

function RequestPicker(pickerProps: PickerProps<CommuteRequest>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listRequests, { scope: "queue", search }, { topics: ["requests"] });
  return (
    <PickerSheet
      {...pickerProps}
      query={query}
      subject="the queue"
      search={{ placeholder: "Search by name or site", value: searchText, onChange: setSearchText }}
      emptyState={{ icon: "checkmark-done", title: "No requests waiting", message: "Every request has a trip." }}
      describeOption={(commuteRequest) => ({
        ...describeRequest(commuteRequest),
        isDisabled: pickerProps.selectedIds.includes(commuteRequest.id),
      })}
    />
  );
}

interface RequestsFieldProps {
  requestIds: string[];
  /** From the latest proposal, which can lag behind `requestIds`. */
  proposedRequests: CommuteRequest[];
  onAdd: (requestId: string) => void;
  onRemove: (requestId: string) => void;
  errorMessage: string | undefined;
}

export function RequestsField({
  requestIds,
  proposedRequests,
  onAdd,
  onRemove,
  errorMessage,
}: RequestsFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const commuteRequests = proposedRequests.filter((commuteRequest) => requestIds.includes(commuteRequest.id));
  return (
    <Section title="Requests">
      <RowGroup tone={errorMessage ? "danger" : undefined}>
        {commuteRequests.map((commuteRequest) => (
          <ListRow
            key={commuteRequest.id}
            {...describeRequest(commuteRequest)}
            action={
              commuteRequests.length > 1 && (
                <IconButton
                  isPlain
                  icon="remove-circle-outline"
                  accessibilityLabel={`Remove ${commuteRequest.requestor_name}`}
                  onPress={() => onRemove(commuteRequest.id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ErrorMessage message={errorMessage} />
      <Button label="Add a request" icon="add" variant="secondary" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <RequestPicker
          title="Add a request"
          selectedIds={requestIds}
          onSelect={(commuteRequest) => onAdd(commuteRequest.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
