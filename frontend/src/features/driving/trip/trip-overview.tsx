import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { Column, Row } from "@/components/layout";
import { Pill, type PillProps } from "@/components/pill";
import { Plate } from "@/components/plate";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { toCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDuration, formatRelativeDate, formatTime } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";
import { listUnfinishedStops } from "@/widgets/trip-progress";

import { describeTimeUntil } from "../trip-text";

function getStatusPill(trip: Trip, now: Date, isNext: boolean): PillProps {
  if (trip.status === "in_progress") return { label: "In progress", tone: "accent" };
  if (now < new Date(trip.start_available_at)) return { label: isNext ? "Next" : "Assigned", tone: "info" };
  const { label, tone } = describeTimeUntil(trip.planned_start_at, now);
  return { label: joinDetails(isNext && "Next", label), tone };
}

/** Returns the planned time of the start, and after that of the current stop. */
function getDueAt(trip: Trip): string {
  if (trip.status === "assigned") return trip.planned_start_at;
  return listUnfinishedStops(trip)[0]?.planned_at ?? trip.planned_end_at;
}

/** The status, vehicle, time and size of an open trip, for the top of a Card. */
export function TripOverview({ trip, isNext = false }: { trip: Trip; isNext?: boolean }): ReactElement {
  const now = useNow();
  const dueAt = getDueAt(trip);
  const dueDate = toCalendarDate(dueAt);
  const durationMinutes = countMinutesBetween(trip.planned_start_at, trip.planned_end_at);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Pill {...getStatusPill(trip, now, isNext)} />
        <Plate plate={trip.vehicle.plate} />
      </Row>
      {dueDate !== toCalendarDate(now) && <Text variant="label">{formatRelativeDate(dueDate)}</Text>}
      <Row gap="sm">
        <Text variant="display">{formatTime(dueAt)}</Text>
        <Column gap="none" isFlexible>
          <Text variant="caption" align="right">
            {formatCount(trip.passenger_count, "passenger")}
          </Text>
          <Text variant="caption" align="right">
            {joinDetails(formatCount(trip.route.stop_count, "stop"), formatDuration(durationMinutes))}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}
