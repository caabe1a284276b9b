import { useState } from "react";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { HubChoice } from "@/widgets/hub-picker";

export interface ListFilter<Argument> {
  label: string;
  /** The query parameters that the filter adds. */
  value: Argument;
}

export const ACTIVITY_FILTERS: ListFilter<{ isActive: boolean }>[] = [
  { label: "Active", value: { isActive: true } },
  { label: "Inactive", value: { isActive: false } },
];

interface Selection<Argument> {
  searchText: string;
  hub: HubChoice | null;
  filterValue: Argument | null;
}

const EMPTY_SELECTION = { searchText: "", hub: null, filterValue: null };

export interface ListCriteria<Argument> {
  filters: ListFilter<Argument>[];
  selection: Selection<Argument>;
  updateSelection(changes: Partial<Selection<Argument>>): void;
  clearSelection(): void;
  isFiltered: boolean;
  /** For the list endpoint. */
  argument: Partial<Argument> & { search: string; hubId?: string };
}

export function useListCriteria<Argument extends object>(filters: ListFilter<Argument>[]): ListCriteria<Argument> {
  const [selection, setSelection] = useState<Selection<Argument>>(EMPTY_SELECTION);
  const search = useDebouncedValue(selection.searchText.trim());
  const filterArgument: Partial<Argument> = selection.filterValue ?? {};
  return {
    filters,
    selection,
    updateSelection: (changes) => setSelection({ ...selection, ...changes }),
    clearSelection: () => setSelection(EMPTY_SELECTION),
    isFiltered: search !== "" || selection.hub !== null || selection.filterValue !== null,
    argument: { ...filterArgument, search, hubId: selection.hub?.id },
  };
}
