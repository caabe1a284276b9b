import { useState, type ReactElement } from "react";

import { Chip, ChipOptions, ChipRow } from "@/components/chip";
import { SearchField } from "@/components/text-field";
import { HubPicker } from "@/widgets/hub-picker";

import { RECORD_KINDS, type RecordKind } from "./record-kinds";
import type { ListCriteria } from "./use-list-criteria";

interface FilterBarProps<Argument> {
  kind: RecordKind;
  criteria: ListCriteria<Argument>;
}

export function FilterBar<Argument>({ kind, criteria }: FilterBarProps<Argument>): ReactElement {
  const { filters, selection, updateSelection } = criteria;
  const [isPickingHub, setIsPickingHub] = useState(false);
  return (
    <>
      <SearchField
        placeholder={RECORD_KINDS[kind].searchPlaceholder}
        value={selection.searchText}
        onChange={(searchText) => updateSelection({ searchText })}
      />
      <ChipRow>
        {kind !== "hub" && (
          <Chip
            isMenu
            label={selection.hub?.name ?? "Hub"}
            isSelected={selection.hub !== null}
            onPress={() => setIsPickingHub(true)}
          />
        )}
        <ChipOptions<Argument | null>
          options={[{ label: "All", value: null }, ...filters]}
          value={selection.filterValue}
          onChange={(filterValue) => updateSelection({ filterValue })}
        />
      </ChipRow>
      {isPickingHub && (
        <HubPicker
          selectedId={selection.hub?.id ?? null}
          noHubLabel="All hubs"
          onSelect={(hub) => updateSelection({ hub })}
          onClose={() => setIsPickingHub(false)}
        />
      )}
    </>
  );
}
