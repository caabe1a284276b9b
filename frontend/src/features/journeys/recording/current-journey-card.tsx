import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Plate } from "@/components/plate";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { toCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatRelativeDate, formatShortDateTime, formatTime } from "@/utils/format-time";

import { JOURNEY_STATUS_PILLS, SEGMENT_STATUS_PILLS } from "../labels";
import type { LocalJourney, LocalSegment } from "./apply-outbox";
import { describeCargo, getRecordLabel } from "./descriptions";
import { findCurrentSegment, findNextEventType } from "./segment-rules";
import { SendStatus } from "./send-status";

const MAX_LISTED_SEGMENT_COUNT = 3;

function buildStep(segment: LocalSegment, isCurrent: boolean): TimelineStep {
  const { status, origin, destination } = segment;
  return {
    state: isCurrent ? "current" : "upcoming",
    title: describeCargo(segment, segment.keptEventByType.load_end?.quantity),
    subtitle: <RouteText variant="caption" names={[origin.name, destination.name]} />,
    trailing: status === "planned" ? formatShortDateTime(segment.planned_start_at) : SEGMENT_STATUS_PILLS[status].label,
  };
}

/** The driver's running or next journey, with the segments that remain. */
export function CurrentJourneyCard({ journey, onOpen }: { journey: LocalJourney; onOpen: () => void }): ReactElement {
  const isRunning = journey.status === "in_progress";
  const currentSegment = findCurrentSegment(journey);
  const nextType = isRunning && currentSegment && !currentSegment.refusedEntry && findNextEventType(currentSegment);
  const remainingSegments = journey.segments.filter(({ status }) => status !== "completed");
  const listedSegments = remainingSegments.slice(0, MAX_LISTED_SEGMENT_COUNT);
  const unlistedCount = remainingSegments.length - listedSegments.length;
  const startDay = formatRelativeDate(toCalendarDate(journey.planned_start_at));

  return (
    <Card tone="accent">
      <Row justify="space-between" gap="sm" isWrapping>
        {isRunning ? (
          <Pill {...JOURNEY_STATUS_PILLS.in_progress} />
        ) : (
          <Pill tone="accent" label={joinDetails("Next", startDay)} />
        )}
        {journey.vehicle && <Plate plate={journey.vehicle.plate} />}
      </Row>
      <Row>
        <Text variant="display">
          {isRunning
            ? `${journey.completed_segment_count} of ${journey.segment_count}`
            : formatTime(journey.planned_start_at)}
        </Text>
        <Column gap="none" isFlexible>
          <Text variant="caption" align="right">
            {isRunning ? "segments delivered" : formatCount(journey.segment_count, "segment")}
          </Text>
          <Text variant="caption" align="right">
            {journey.reference}
          </Text>
        </Column>
      </Row>
      <Timeline steps={listedSegments.map((segment) => buildStep(segment, segment === currentSegment))} />
      {unlistedCount > 0 && <Text variant="caption">{`Then ${formatCount(unlistedCount, "more segment")}`}</Text>}
      <SendStatus segments={journey.segments} />
      {nextType && (
        <Button label={getRecordLabel(nextType)} onPress={() => router.push(`/segment/${currentSegment.id}`)} />
      )}
      <Button
        label="Open journey"
        variant={nextType ? "secondary" : "primary"}
        accessibilityLabel={`Open journey ${journey.reference}`}
        onPress={onOpen}
      />
    </Card>
  );
}
