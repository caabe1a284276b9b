import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { api, useGetSuggestionRunQuery, type SuggestionRun } from "@/api/generated";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Column } from "@/components/layout";
import { ProgressRing } from "@/components/progress-ring";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatCount } from "@/utils/format-text";

import { formatQueueFilter, type QueueFilter } from "../queue/queue-filter";
import { RunResult } from "./run-result";
import { useSuggestionStart } from "./use-suggestion-start";

const PROGRESS_POLL_INTERVAL_MS = 1000;

function getRunFilter(run: SuggestionRun): QueueFilter {
  return { date: run.date ?? undefined, startHour: run.start_hour, endHour: run.end_hour };
}

function RestartAction({ run, label }: { run: SuggestionRun; label: string }): ReactElement {
  const { runAction, isRunning, errorMessage } = useSuggestionStart(getRunFilter(run), router.replace);
  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label={label} icon="refresh" isLoading={isRunning} onPress={runAction} />
    </>
  );
}

function RunProgress({ run }: { run: SuggestionRun }): ReactElement {
  return (
    <ScrollBody>
      <Column gap="xl" align="center" justify="center" isFlexible>
        <ProgressRing fraction={run.progress_percent / 100} size={148} tone="accent">
          <Text variant="title">{run.progress_percent}%</Text>
        </ProgressRing>
        <Column gap="sm">
          <Text variant="heading" align="center" role="heading">
            Pooling {formatCount(run.request_count, "request")}
          </Text>
          <Text color="secondary" align="center">
            Matching routes with free vehicles and drivers. Nothing is saved until you say so.
          </Text>
        </Column>
      </Column>
    </ScrollBody>
  );
}

function RunFailure({ run }: { run: SuggestionRun }): ReactElement {
  return (
    <>
      <ScrollBody>
        <StateMessage
          tone="danger"
          icon="alert-circle-outline"
          title="Trips could not be suggested"
          message="Nothing was changed. Try again, or build the trips from the queue."
        />
      </ScrollBody>
      <ActionBar>
        <RestartAction run={run} label="Retry" />
      </ActionBar>
    </>
  );
}

export function SuggestionsScreen(): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = api.endpoints.getSuggestionRun.useQueryState({ runId }).currentData;
  const isSolving = run?.status === "queued" || run?.status === "solving";
  const query = useGetSuggestionRunQuery({ runId }, usePollingOptions(isSolving ? PROGRESS_POLL_INTERVAL_MS : 0));

  return (
    <Screen>
      <ScreenHeader title="Suggested trips" subtitle={run && formatQueueFilter(getRunFilter(run))} />
      {run?.status === "completed" ? (
        <RunResult query={query} run={run} restartAction={<RestartAction run={run} label="Suggest again" />} />
      ) : (
        <QueryView query={query} subject="the suggestions">
          {(loadedRun) => (isSolving ? <RunProgress run={loadedRun} /> : <RunFailure run={loadedRun} />)}
        </QueryView>
      )}
    </Screen>
  );
}
