import type { ReactElement } from "react";

import type { Trip, TripStop } from "@/api/generated";
import { Card } from "@/components/card";
import { Row } from "@/components/layout";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { toCalendarDate } from "@/utils/company-time";
import { formatRelativeDate, formatTime } from "@/utils/format-time";
import { describeStopOutcomes } from "@/widgets/stop-outcomes";

function getStopState(trip: Trip, stop: TripStop): TimelineStep["state"] {
  if (stop.arrived_at) return "done";
  if (stop.is_skipped || trip.status === "cancelled") return "skipped";
  if (trip.status === "closed") return "failed";
  return stop.sequence === trip.route.next_stop?.sequence ? "current" : "upcoming";
}

function buildStopStep(trip: Trip, stop: TripStop): TimelineStep {
  const plannedTime = formatTime(stop.planned_at);
  const arrivalTime = formatTime(stop.arrived_at ?? stop.estimated_arrival_at ?? stop.planned_at);
  return {
    state: getStopState(trip, stop),
    title: stop.location.name,
    trailing: arrivalTime,
    subtitle: (
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="caption">{describeStopOutcomes(trip, stop) || "No longer needed"}</Text>
        {arrivalTime !== plannedTime && (
          <Text variant="caption" color="tertiary">
            planned {plannedTime}
          </Text>
        )}
      </Row>
    ),
  };
}

export function TripStops({ trip }: { trip: Trip }): ReactElement {
  return (
    <Section title="Stops" trailing={formatRelativeDate(toCalendarDate(trip.planned_start_at))}>
      <Card>
        <Timeline steps={trip.stops.map((stop) => buildStopStep(trip, stop))} />
      </Card>
    </Section>
  );
}
