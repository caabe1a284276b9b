import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetJourneyQuery, type Journey } from "@/api/generated";
import { QueryPlaceholder } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { getNow } from "@/utils/clock";

import { scheduleNextOccurrence } from "../schedule";
import { JourneyEditor } from "./journey-editor";

interface JourneyLoaderProps {
  title: string;
  children: (journey: Journey) => ReactElement;
}

/** Loads the journey that the route names. */
function JourneyLoader({ title, children }: JourneyLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetJourneyQuery({ journeyId: id });
  if (query.currentData) return children(query.currentData);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>
        <QueryPlaceholder query={query} subject="the journey" />
      </ScrollBody>
    </Screen>
  );
}

export function NewJourneyScreen(): ReactElement {
  return <JourneyEditor initialPlan={{ segments: [], vehicle: null, driver: null }} />;
}

export function DraftJourneyScreen(): ReactElement {
  return (
    <JourneyLoader title="Draft journey">
      {(draft) => <JourneyEditor key={draft.id} initialPlan={draft} openedDraft={draft} />}
    </JourneyLoader>
  );
}

export function CopyJourneyScreen(): ReactElement {
  return (
    <JourneyLoader title="New journey">
      {({ id, vehicle, driver, segments }) => (
        <JourneyEditor
          key={id}
          initialPlan={{ vehicle, driver, segments: scheduleNextOccurrence(segments, getNow()) }}
        />
      )}
    </JourneyLoader>
  );
}
