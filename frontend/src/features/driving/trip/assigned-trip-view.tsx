import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { Card } from "@/components/card";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Section } from "@/components/section";
import { listPickups } from "@/widgets/trip-progress";

import { PassengerList } from "../running/passenger-list";
import { TripSyncBanner } from "../trip-sync-banner";
import { ReassignmentBanner } from "./reassignment-banner";
import { StartTripButton } from "./start-trip-button";
import { StopTimeline } from "./stop-timeline";
import { TripOverview } from "./trip-overview";

export function AssignedTripView({ trip, onRefresh }: { trip: Trip; onRefresh: () => unknown }): ReactElement {
  const pickupStops = trip.stops.filter((stop) => listPickups(trip, stop).length > 0);
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <TripSyncBanner />
        <ReassignmentBanner trip={trip} />
        <Card>
          <TripOverview trip={trip} />
          <StopTimeline trip={trip} />
        </Card>
        {pickupStops.map((stop) => (
          <Section key={stop.sequence} title={`Pick up at ${stop.location.name}`}>
            <PassengerList trip={trip} passengers={listPickups(trip, stop)} />
          </Section>
        ))}
      </ScrollBody>
      <ActionBar>
        <StartTripButton trip={trip} />
      </ActionBar>
    </>
  );
}
