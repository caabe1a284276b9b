import { useState, type ReactElement } from "react";

import type { ChecklistItem, ChecklistTemplate } from "@/api/generated";
import { PickerSheet } from "@/components/picker-sheet";
import type { QueryState } from "@/components/query-state";
import { NO_MATCH_STATE } from "@/components/state-message";

import { MAX_ITEM_COUNT } from "../limits";
import { findItemByCode, removeItem } from "./template-items";

interface RoutineItemPickerProps {
  routineQuery: QueryState<ChecklistTemplate>;
  items: ChecklistItem[];
  onChange: (items: ChecklistItem[]) => void;
  onClose: () => void;
}

export function RoutineItemPicker({ routineQuery, items, onChange, onClose }: RoutineItemPickerProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const routineItems = routineQuery.currentData?.items;
  const selectedCodes = (routineItems ?? []).map(({ code }) => code).filter((code) => findItemByCode(items, code));
  const options = routineItems
    ?.filter(({ label }) => label.toLowerCase().includes(searchText.trim().toLowerCase()))
    .map((item) => ({ id: item.code, item }));

  return (
    <PickerSheet
      isMultiple
      title="Routine items"
      subject="the routine items"
      query={{ ...routineQuery, currentData: options }}
      selectedIds={selectedCodes}
      search={{ placeholder: "Search items", value: searchText, onChange: setSearchText }}
      emptyState={NO_MATCH_STATE}
      describeOption={({ item }) => ({
        title: item.label,
        subtitle: item.is_critical && "Critical",
        isDisabled: items.length >= MAX_ITEM_COUNT && !selectedCodes.includes(item.code),
      })}
      onSelect={({ item }) =>
        onChange(selectedCodes.includes(item.code) ? removeItem(items, item.code) : [...items, item])
      }
      onClose={onClose}
    />
  );
}
