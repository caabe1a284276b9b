import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useGetJourneyQuery, type Journey } from "@/api/generated";
import { Button } from "@/components/button";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { joinDetails } from "@/utils/format-text";

import { isJourneyOpen } from "../../journey-status";
import { getPlannerPill } from "../planner-pill";
import { CancelSheet } from "./cancel-sheet";
import { JourneyAlerts } from "./journey-alerts";
import { JourneyOverview } from "./journey-overview";
import { ReassignSheet } from "./reassign-sheet";
import { SegmentSection } from "./segment-section";

function JourneyDetail({ journey, onRefresh }: { journey: Journey; onRefresh: () => unknown }): ReactElement {
  const [openSheet, setOpenSheet] = useState<"reassign" | "cancel" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isDraft = journey.status === "draft";
  const isOpen = isJourneyOpen(journey);

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <JourneyAlerts journey={journey} />
        {journey.segments.map((segment) => (
          <SegmentSection key={segment.id} segment={segment} canCorrect={!isDraft} />
        ))}
        <JourneyOverview journey={journey} />
        <Button
          label="Copy as new journey"
          icon="copy-outline"
          variant="secondary"
          onPress={() => router.push(`/journey/copy/${journey.id}`)}
        />
        {isOpen && <Button label="Cancel journey" variant="danger" onPress={() => setOpenSheet("cancel")} />}
      </ScrollBody>
      {isOpen && (
        <ActionBar>
          <Button
            label="Change driver or vehicle"
            variant={journey.is_reassignment_required ? "primary" : "secondary"}
            onPress={() => setOpenSheet("reassign")}
          />
        </ActionBar>
      )}
      {isDraft && (
        <ActionBar>
          <Button label="Edit draft" onPress={() => router.replace(`/journey/draft/${journey.id}`)} />
        </ActionBar>
      )}
      {openSheet === "reassign" && <ReassignSheet journey={journey} onClose={closeSheet} />}
      {openSheet === "cancel" && <CancelSheet journey={journey} onClose={closeSheet} />}
    </>
  );
}

export function JourneyDetailScreen({ journeyId }: { journeyId: string }): ReactElement {
  const query = useGetJourneyQuery({ journeyId }, usePollingOptions());
  const journey = query.currentData;
  // In a narrow layout, "Journey J-1042" would wrap at its hyphen beside the status pill.
  const titlePrefix = useIsNarrowLayout() ? "" : "Journey ";
  return (
    <Screen>
      <ScreenHeader
        title={journey ? titlePrefix + journey.reference : "Journey"}
        subtitle={joinDetails(journey?.driver?.name, journey?.vehicle?.plate)}
        trailing={journey && <Pill {...getPlannerPill(journey)} />}
      />
      <QueryView query={query} subject="the journey">
        {(loadedJourney) => <JourneyDetail journey={loadedJourney} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

export function JourneyDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JourneyDetailScreen key={id} journeyId={id} />;
}
