import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { api, type Inspector } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { RowGroup } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { PickerSheet } from "@/components/picker-sheet";
import { SelectField } from "@/components/select-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatCount } from "@/utils/format-text";

import type { CampaignValues } from "../campaign-values";
import { describeInspector } from "../describe-rows";

export function InspectorsField({ control }: { control: Control<CampaignValues> }): ReactElement {
  const {
    field: { value: inspectors, onChange },
    fieldState,
  } = useController({ control, name: "inspectors" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listInspectors, { search }, { topics: ["users"], skip: !isPickerOpen });
  const selectedIds = inspectors.map(({ id }) => id);

  function toggleInspector(inspector: Inspector): void {
    const isSelected = selectedIds.includes(inspector.id);
    onChange(isSelected ? inspectors.filter(({ id }) => id !== inspector.id) : [...inspectors, inspector]);
  }

  return (
    <Column gap="sm">
      <SelectField
        label="Inspectors"
        icon="people-outline"
        valueText={inspectors.length > 0 ? formatCount(inspectors.length, "inspector") : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {inspectors.length > 0 && (
        <RowGroup>
          {inspectors.map((inspector) => (
            <ListRow
              key={inspector.id}
              {...describeInspector(inspector)}
              action={
                <IconButton
                  isPlain
                  icon="close"
                  accessibilityLabel={`Remove ${inspector.name}`}
                  onPress={() => toggleInspector(inspector)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {isPickerOpen && (
        <PickerSheet
          isMultiple
          title="Inspectors"
          subject="the inspectors"
          query={query}
          selectedIds={selectedIds}
          search={{ placeholder: "Search by name", value: searchText, onChange: setSearchText }}
          emptyState={{
            icon: "people-outline",
            title: "No inspectors yet",
            message: "Ask an administrator to give someone the inspector role.",
          }}
          describeOption={describeInspector}
          onSelect={toggleInspector}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
