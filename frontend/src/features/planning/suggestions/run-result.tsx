import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";

import type { SuggestionRun, TripSuggestion } from "@/api/generated";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { ErrorMessage } from "@/components/field";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import { ActionBar } from "@/components/screen";
import { formatCount } from "@/utils/format-text";
import { navigateBack } from "@/utils/navigation";

import { toggleId } from "../toggle-id";
import { buildUnplacedCells, RunTotals } from "./run-summary";
import { SuggestionCard } from "./suggestion-card";
import { useTripCreation } from "./use-trip-creation";

const isCreated = (suggestion: TripSuggestion): boolean => suggestion.trip_reference !== null;
const isRefused = (suggestion: TripSuggestion): boolean => suggestion.refusal_message !== null;
const isPending = (suggestion: TripSuggestion): boolean => !isCreated(suggestion) && !isRefused(suggestion);

interface RunResultProps {
  query: QueryState<SuggestionRun>;
  run: SuggestionRun;
  /** The action that remains when only refused suggestions are left. */
  restartAction: ReactNode;
}

export function RunResult({ query, run, restartAction }: RunResultProps): ReactElement {
  const { suggestions } = run;
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const pendingIds = suggestions.filter(isPending).map(({ id }) => id);
  const selectedIds = pendingIds.filter((id) => !excludedIds.includes(id));
  const refusedSuggestions = suggestions.filter(isRefused);
  const isCreateButtonShown = selectedIds.length > 0 || (pendingIds.length > 0 && suggestions.every(isPending));
  const creation = useTripCreation(run.id);

  function renderRow(suggestion: TripSuggestion): ReactElement {
    const { id } = suggestion;
    const selection = {
      isSelected: selectedIds.includes(id),
      onToggle: () => setExcludedIds(toggleId(excludedIds, id)),
    };
    return (
      <SuggestionCard
        suggestion={suggestion}
        selection={isPending(suggestion) ? selection : undefined}
        onOpen={() => router.push(isCreated(suggestion) ? `/trip/${id}` : `/suggestion/${run.id}/${id}`)}
      />
    );
  }

  function buildCells(): ListCell[] {
    if (run.request_count === 0) return [];
    const cardOptions = { renderRow, layout: "cards" } as const;
    return [
      buildCell("totals", <RunTotals run={run} />),
      ...buildSection({ ...cardOptions, rows: suggestions.filter(isPending) }),
      ...buildSection({
        ...cardOptions,
        title: "Not created",
        trailing: "Open one to fix it",
        rows: refusedSuggestions,
      }),
      ...buildSection({ ...cardOptions, title: "Created", rows: suggestions.filter(isCreated) }),
      ...buildUnplacedCells(run.unplaced_requests),
    ];
  }

  function renderAction(): ReactNode {
    if (isCreateButtonShown) {
      return (
        <Button
          label={
            selectedIds.length > 0 ? `Create ${formatCount(selectedIds.length, "trip")}` : "Select a trip to create"
          }
          isDisabled={selectedIds.length === 0}
          isLoading={creation.isRunning}
          onPress={() => creation.runAction(selectedIds)}
        />
      );
    }
    return refusedSuggestions.length > 0 ? restartAction : <Button label="Back to the queue" onPress={navigateBack} />;
  }

  return (
    <>
      <DataList
        // A new refusal remounts the list, which scrolls it back to the top.
        key={refusedSuggestions.length}
        query={query}
        subject="the suggestions"
        buildCells={buildCells}
        emptyState={{
          icon: "checkmark-done",
          title: "Nothing to pool",
          message: "No request is waiting in this period.",
        }}
      />
      <ActionBar>
        {isCreateButtonShown && <ErrorMessage message={creation.errorMessage} />}
        {renderAction()}
      </ActionBar>
    </>
  );
}
