import { useState, type ReactElement } from "react";

import type { Trip, TripStop } from "@/api/generated";
import { Button } from "@/components/button";
import { Column } from "@/components/layout";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { listBoardedDropoffs, listPickups, listUnfinishedStops } from "@/widgets/trip-progress";

import { SharingBanner } from "../sharing/sharing-indicators";
import { buildArrivalAction } from "../state/trip-actions";
import { TripSyncBanner } from "../trip-sync-banner";
import { ReassignmentBanner } from "../trip/reassignment-banner";
import { RouteSection } from "../trip/stop-timeline";
import { CloseTripSheet } from "./close-trip-sheet";
import { CurrentStop } from "./current-stop";
import { PassengerList } from "./passenger-list";
import { RecordButton } from "./record-button";

/** Keeps the outcomes of other stops within reach, because they can be corrected until the trip closes. */
function MarkedPassengers({ trip, currentStop }: { trip: Trip; currentStop?: TripStop }): ReactElement | null {
  const shownPassengers = currentStop
    ? [...listPickups(trip, currentStop), ...listBoardedDropoffs(trip, currentStop)]
    : [];
  const passengers = trip.passengers.filter(
    (passenger) => passenger.outcome !== "pending" && !shownPassengers.includes(passenger),
  );
  if (passengers.length === 0) return null;
  return (
    <Section title="Already marked">
      <PassengerList trip={trip} passengers={passengers} />
    </Section>
  );
}

export function RunningTripView({ trip, onRefresh }: { trip: Trip; onRefresh: () => unknown }): ReactElement {
  // The sheet keeps the trip as it was when opened, so its content does not change while its actions are stored.
  const [closingTrip, setClosingTrip] = useState<Trip | null>(null);
  const [currentStop, followingStop] = listUnfinishedStops(trip);
  const hasUnreachedStop = currentStop?.arrived_at === null || followingStop !== undefined;

  function renderPrimaryAction(): ReactElement {
    if (!currentStop) {
      return <RecordButton trip={trip} actions={[{ type: "close", reason: "" }]} label="Close trip" icon="flag" />;
    }
    if (!hasUnreachedStop) {
      return <Button label="Close trip" icon="flag" variant="secondary" onPress={() => setClosingTrip(trip)} />;
    }
    const isAtStop = currentStop.arrived_at !== null;
    return (
      <>
        {isAtStop && (
          <Text variant="caption" align="center">
            Mark everyone here to continue
          </Text>
        )}
        <RecordButton
          trip={trip}
          actions={[buildArrivalAction(currentStop)]}
          label="Arrived at stop"
          isDisabled={isAtStop}
        />
      </>
    );
  }

  return (
    <>
      {/* The key scrolls back to the top for each new stop. */}
      <ScrollBody key={currentStop?.sequence} onRefresh={onRefresh}>
        <TripSyncBanner />
        <SharingBanner />
        <ReassignmentBanner trip={trip} />
        {currentStop ? (
          <CurrentStop trip={trip} stop={currentStop} />
        ) : (
          <Column gap="none">
            <Text variant="title" role="heading">
              Ready to close
            </Text>
            <Text color="secondary">Close the trip to stop sharing your location and see your score.</Text>
          </Column>
        )}
        <RouteSection trip={trip} />
        <MarkedPassengers trip={trip} currentStop={currentStop} />
        {hasUnreachedStop && (
          <Button label="Close trip early" variant="secondary" onPress={() => setClosingTrip(trip)} />
        )}
      </ScrollBody>
      <ActionBar>{renderPrimaryAction()}</ActionBar>
      {closingTrip && <CloseTripSheet trip={closingTrip} onClose={() => setClosingTrip(null)} />}
    </>
  );
}
