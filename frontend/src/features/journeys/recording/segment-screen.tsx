import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryView } from "@/components/query-view";
import { RouteText } from "@/components/route-text";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useDraft, type DraftStorage } from "@/offline/use-draft";
import { joinDetails } from "@/utils/format-text";
import { SyncBanner } from "@/widgets/sync-banner";

import { EventForm } from "./event-form";
import { JourneyBanner, MissingJourneyMessage } from "./journey-notices";
import { buildDraftName, type SegmentDraft } from "./segment-draft";
import { SegmentOptions } from "./segment-options";
import { findJourneySegment, type JourneySegment } from "./segment-rules";
import { SegmentSummary } from "./segment-summary";
import { useAssignedJourneys } from "./use-assigned-journeys";
import { useSegmentDraft } from "./use-segment-draft";

// Each step's button replaces the previous one, so it is locked until a tap meant for that one has passed.
const STEP_CHANGE_LOCK_MS = 1000;

interface SegmentProps extends JourneySegment {
  syncedAt: string | undefined;
}

function SegmentBody({
  journey,
  segment,
  syncedAt,
  storage,
}: SegmentProps & { storage: DraftStorage<SegmentDraft> }): ReactElement {
  const { draft, hasChanges, updateDraft, closeDraft, discardDraft } = useSegmentDraft(segment, storage);
  const formKey = draft && `${draft.type}:${draft.eventId}`;
  const isLocked = useDebouncedValue(formKey, STEP_CHANGE_LOCK_MS) !== formKey;
  // These scroll with the form. In the header, they would leave a small phone no space above the keyboard.
  const banners = (
    <>
      <SyncBanner syncedAt={syncedAt} />
      <JourneyBanner journey={journey} />
    </>
  );
  const footer = (
    <SegmentOptions
      journey={journey}
      segment={segment}
      currentType={draft?.type}
      hasUnsavedChanges={hasChanges}
      onSelectType={discardDraft}
    />
  );
  const commonProps = { journey, segment, isLocked, banners, footer };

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

function DraftLoader(props: SegmentProps): ReactElement | null {
  const storage = useDraft<SegmentDraft>(buildDraftName(props.segment.id));
  return storage.isLoaded ? <SegmentBody {...props} storage={storage} /> : null;
}

/** Give it `segmentId` as its key. */
export function SegmentScreen({ segmentId }: { segmentId: string }): ReactElement {
  const query = useAssignedJourneys();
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
        />
      ) : (
        <ScreenHeader title="Segment" />
      )}
      <QueryView query={query} subject="this journey">
        {() => (match ? <DraftLoader {...match} syncedAt={query.syncedAt} /> : <MissingJourneyMessage query={query} />)}
      </QueryView>
    </Screen>
  );
}

export function SegmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SegmentScreen key={id} segmentId={id} />;
}
