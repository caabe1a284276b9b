import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/badge";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { QueryView } from "@/components/query-view";
import { RouteText } from "@/components/route-text";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useDraft } from "@/offline/use-draft";
import { joinDetails } from "@/utils/format-text";
import { SyncBanner } from "@/widgets/sync-banner";

import { EventForm } from "./event-form";
import { JourneyBanner, MissingJourneyMessage } from "./journey-notices";
import { buildDraftName, type SegmentDraft } from "./segment-draft";
import { findJourneySegment, type JourneySegment } from "./segment-rules";
import { SegmentSummary } from "./segment-summary";
import { SegmentTimeline } from "./segment-timeline";
import { StepPicker } from "./step-picker";
import { useAssignedJourneys } from "./use-assigned-journeys";
import { useSegmentDraft, type DraftStorage } from "./use-segment-draft";

// Each step's button replaces the previous one, so it is locked until a tap meant for that one has passed.
const STEP_CHANGE_LOCK_MS = 1000;

function SegmentBody({ journey, segment, storage }: JourneySegment & { storage: DraftStorage }): ReactElement {
  const { draft, hasChanges, updateDraft, closeDraft, discardDraft } = useSegmentDraft(segment, storage);
  const formKey = draft && `${draft.type}:${draft.eventId}`;
  const isLocked = useDebouncedValue(formKey, STEP_CHANGE_LOCK_MS) !== formKey;

  const header = <SegmentTimeline segment={segment} currentType={draft?.type} />;
  const footer = (
    <>
      <StepPicker segment={segment} currentType={draft?.type} hasUnsavedChanges={hasChanges} onSelect={discardDraft} />
      <RowGroup>
        <ListRow
          leading={<Badge icon="cube" tone="violet" />}
          title={`Journey ${journey.reference}`}
          subtitle={joinDetails(journey.vehicle?.plate, journey.driver?.name)}
          onPress={() => router.push(`/assigned-journey/${journey.id}`)}
        />
      </RowGroup>
    </>
  );
  const commonProps = { journey, segment, isLocked, header, footer };

  if (!draft) return <SegmentSummary {...commonProps} />;
  return (
    <EventForm
      key={formKey}
      {...commonProps}
      draft={draft}
      onChange={updateDraft}
      onSaved={closeDraft}
      onCancel={discardDraft}
    />
  );
}

/** Give it `segmentId` as its key. */
export function SegmentScreen({ segmentId }: { segmentId: string }): ReactElement {
  const query = useAssignedJourneys();
  const storage = useDraft<SegmentDraft>(buildDraftName(segmentId));
  const match = findJourneySegment(query.currentData, segmentId);

  return (
    <Screen>
      {match ? (
        <ScreenHeader
          title={<RouteText variant="heading" names={[match.segment.origin.name, match.segment.destination.name]} />}
          subtitle={joinDetails(
            match.segment.cargo,
            match.journey.reference,
            `segment ${match.segment.sequence} of ${match.journey.segment_count}`,
          )}
        >
          <SyncBanner syncedAt={query.syncedAt} />
          <JourneyBanner journey={match.journey} />
        </ScreenHeader>
      ) : (
        <ScreenHeader title="Segment" />
      )}
      <QueryView query={query} subject="this segment">
        {() =>
          match ? (
            storage.isLoaded && <SegmentBody {...match} storage={storage} />
          ) : (
            <MissingJourneyMessage query={query} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function SegmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SegmentScreen key={id} segmentId={id} />;
}
