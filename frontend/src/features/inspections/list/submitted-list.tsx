import type { ReactElement } from "react";

import { api } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { useProfile } from "@/api/use-session";
import { DataList } from "@/components/data-list";
import { buildSection } from "@/components/list-sections";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import { InspectionRow } from "../rows/inspection-row";
import type { ListSelection } from "./use-list-selection";
import { useOutboxCells } from "./use-outbox-cells";

const EMPTY_STATE: StateMessageProps = {
  icon: "clipboard-outline",
  title: "Nothing submitted yet",
  message: "The inspections that you sign appear here.",
};

export function SubmittedList({ search, selection }: { search: string; selection: ListSelection }): ReactElement {
  const outboxCells = useOutboxCells(search, selection);
  const query = usePagedQuery(
    api.endpoints.listInspections,
    { inspectorId: useProfile().id, search: useDebouncedValue(search) },
    { topics: ["inspections"] },
  );
  // Unsent inspections are listed even when the sent ones cannot be loaded.
  const fallbackRows = query.error && outboxCells.length > 0 ? [] : undefined;
  return (
    <DataList
      query={{ ...query, currentData: query.currentData ?? fallbackRows }}
      subject="your submitted inspections"
      emptyState={search ? NO_MATCH_STATE : EMPTY_STATE}
      buildCells={(inspections) => [
        ...outboxCells,
        ...buildSection({
          title: "Signed by you",
          rows: inspections,
          renderRow: (inspection) => (
            <InspectionRow
              inspection={inspection}
              isSelected={selection.inspectionId === inspection.id}
              onPress={() => selection.openInspection(inspection.id)}
            />
          ),
        }),
      ]}
    />
  );
}
