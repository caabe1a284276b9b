import { useState, type ReactElement } from "react";

import { api, type Hub } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Badge } from "@/components/badge";
import { PickerSheet } from "@/components/picker-sheet";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

export type HubChoice = Pick<Hub, "id" | "name">;

const NO_HUB_ID = "none";

interface HubPickerProps {
  selectedId: string | null;
  /** Adds a first option, such as "All hubs", that selects null. */
  noHubLabel?: string;
  onSelect: (hub: HubChoice | null) => void;
  onClose: () => void;
}

export function HubPicker({ selectedId, noHubLabel, onSelect, onClose }: HubPickerProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listHubs, { search, isActive: true }, { topics: ["hubs"] });
  const noHubOptions = noHubLabel && !search ? [{ id: NO_HUB_ID, name: noHubLabel }] : [];
  return (
    <PickerSheet<HubChoice>
      title="Hub"
      selectedIds={[selectedId ?? NO_HUB_ID]}
      onSelect={({ id, name }) => onSelect(id === NO_HUB_ID ? null : { id, name })}
      onClose={onClose}
      query={{ ...query, currentData: query.currentData && [...noHubOptions, ...query.currentData] }}
      subject="the hubs"
      search={{ placeholder: "Search hubs", value: searchText, onChange: setSearchText }}
      emptyState={{
        icon: "business-outline",
        title: "No hubs yet",
        message: "An administrator adds the first one on the Hubs tab.",
      }}
      describeOption={(hub) => ({
        title: hub.name,
        leading: <Badge icon="business" tone={hub.id === NO_HUB_ID ? "neutral" : "info"} />,
      })}
    />
  );
}
