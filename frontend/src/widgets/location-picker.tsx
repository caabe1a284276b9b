import { useState, type ReactElement } from "react";

import { api, type Location } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Badge } from "@/components/badge";
import { PickerSheet, type PickerProps } from "@/components/picker-sheet";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

export function LocationPicker(props: PickerProps<Location>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listLocations, { search, isActive: true }, { topics: ["locations"] });
  return (
    <PickerSheet
      {...props}
      query={query}
      subject="the locations"
      search={{ placeholder: "Search locations", value: searchText, onChange: setSearchText }}
      emptyState={{
        icon: "location-outline",
        title: "No locations yet",
        message: "An administrator adds the company’s sites.",
      }}
      describeOption={(location) => ({
        title: location.name,
        subtitle: location.hub_name,
        leading: <Badge icon="location" tone="info" />,
      })}
    />
  );
}
