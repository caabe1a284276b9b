import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetJourneyQuery } from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Card, RowGroup } from "@/components/card";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill } from "@/components/pill";
import { Plate } from "@/components/plate";
import { ProgressBar } from "@/components/progress-bar";
import { QueryPlaceholder, QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { formatDateTime } from "@/utils/format-time";
import { SyncBanner } from "@/widgets/sync-banner";

import { formatPeriodAndWeight } from "../format-period";
import { JOURNEY_STATUS_PILLS } from "../labels";
import { applyOutbox, type LocalJourney } from "./apply-outbox";
import { JourneyBanner, MissingJourneyMessage } from "./journey-notices";
import { SegmentCard } from "./segment-card";
import { findCurrentSegment } from "./segment-rules";
import { useAssignedJourneys } from "./use-assigned-journeys";

function JourneyDetails({ journey, isReadOnly }: { journey: LocalJourney; isReadOnly: boolean }): ReactElement {
  const { driver, vehicle, planner_name: plannerName } = journey;
  const currentSegment = isReadOnly ? undefined : findCurrentSegment(journey);
  return (
    <>
      <JourneyBanner journey={journey} />
      <Card>
        <Row justify="space-between" gap="sm" isWrapping>
          <Text variant="strong">{`${journey.completed_segment_count} of ${journey.segment_count} delivered`}</Text>
          {vehicle && <Plate plate={vehicle.plate} />}
        </Row>
        <ProgressBar
          fraction={journey.completed_segment_count / journey.segment_count}
          accessibilityLabel="Segments delivered"
        />
      </Card>
      <Section title="Segments">
        {journey.segments.map((segment) => (
          <SegmentCard
            key={segment.id}
            segment={segment}
            isCurrent={segment === currentSegment}
            trailing={<Text variant="caption">{formatPeriodAndWeight(segment)}</Text>}
            onOpen={isReadOnly ? undefined : () => router.push(`/segment/${segment.id}`)}
          />
        ))}
      </Section>
      <Section title="People">
        <RowGroup>
          {driver && <ListRow leading={<Avatar name={driver.name} />} title={driver.name} subtitle="Driver" />}
          <ListRow leading={<Avatar name={plannerName} />} title={plannerName} subtitle="Planner" />
        </RowGroup>
      </Section>
    </>
  );
}

export function AssignedJourneyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAssignedJourneys();
  const cachedJourney = query.currentData?.find((candidate) => candidate.id === id);
  // A notification can name a journey that has left the snapshot, or has not reached it yet.
  const serverQuery = useGetJourneyQuery(
    { journeyId: id },
    { skip: !query.currentData || cachedJourney !== undefined },
  );
  const serverJourneys = serverQuery.currentData && !serverQuery.error ? [serverQuery.currentData] : [];
  const journey = cachedJourney ?? applyOutbox(serverJourneys, [], "")[0];

  return (
    <Screen>
      <ScreenHeader
        title={journey?.reference ?? "Journey"}
        subtitle={journey && formatDateTime(journey.planned_start_at)}
        trailing={journey && <Pill {...JOURNEY_STATUS_PILLS[journey.status]} />}
      >
        <SyncBanner syncedAt={query.syncedAt} />
      </ScreenHeader>
      <QueryView query={query} subject="this journey">
        {() =>
          journey || serverQuery.isLoading ? (
            <ScrollBody onRefresh={query.refetch}>
              {journey ? (
                <JourneyDetails journey={journey} isReadOnly={!cachedJourney} />
              ) : (
                <QueryPlaceholder query={serverQuery} subject="this journey" />
              )}
            </ScrollBody>
          ) : (
            <MissingJourneyMessage query={serverQuery} />
          )
        }
      </QueryView>
    </Screen>
  );
}
