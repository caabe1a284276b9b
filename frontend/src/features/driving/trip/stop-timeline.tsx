import type { ReactElement } from "react";

import type { Trip, TripStop } from "@/api/generated";
import { Card } from "@/components/card";
import { Section } from "@/components/section";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { formatTime } from "@/utils/format-time";
import { describeStopOutcomes } from "@/widgets/stop-outcomes";
import { listUnfinishedStops } from "@/widgets/trip-progress";

export function StopTimeline({ trip, stops = trip.stops }: { trip: Trip; stops?: TripStop[] }): ReactElement {
  const [currentStop] = listUnfinishedStops(trip);

  function getStepState(stop: TripStop): TimelineStep["state"] {
    if (stop.is_skipped) return "skipped";
    if (trip.status === "closed") return stop.arrived_at ? "done" : "failed";
    if (stop === currentStop) return "current";
    return stop.arrived_at ? "done" : "upcoming";
  }

  return (
    <Timeline
      steps={stops.map((stop) => ({
        state: getStepState(stop),
        title: stop.location.name,
        subtitle: describeStopOutcomes(trip, stop),
        trailing: stop.is_skipped ? undefined : formatTime(stop.arrived_at ?? stop.planned_at),
      }))}
    />
  );
}

export function RouteSection({ trip }: { trip: Trip }): ReactElement {
  return (
    <Section title="Route">
      <Card>
        <StopTimeline trip={trip} />
      </Card>
    </Section>
  );
}
