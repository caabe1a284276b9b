import type { ReactElement } from "react";

import type { Trip, TripPassenger, TripStop } from "@/api/generated";
import { Column } from "@/components/layout";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { formatCount } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { countPassengers } from "@/utils/passenger-count";

import { buildDropoffActions } from "../state/trip-actions";
import { filterByOutcome, listBoardedDropoffs, listPickups } from "../state/trip-progress";
import { describePunctuality, describeTimeUntil } from "../trip-text";
import { DropoffCard, PassengerList, PickupCard } from "./passenger-cards";
import { RecordButton } from "./record-button";

interface StopProps {
  trip: Trip;
  stop: TripStop;
}

function StopHeading({ stop }: { stop: TripStop }): ReactElement {
  const now = useNow();
  const { label, tone } = stop.arrived_at
    ? describePunctuality(stop, stop.arrived_at)
    : describeTimeUntil(stop.planned_at, now);
  return (
    <Column gap="none">
      {!stop.arrived_at && <Text variant="label">Drive to</Text>}
      <Text variant="title" role="heading">
        {stop.location.name}
      </Text>
      <Text color="secondary">
        {stop.arrived_at ? `Arrived ${formatTime(stop.arrived_at)} · ` : `Planned ${formatTime(stop.planned_at)} · `}
        <Text color={tone}>{label.toLowerCase()}</Text>
      </Text>
    </Column>
  );
}

function describeMarking(stop: TripStop, passengers: TripPassenger[], duePassengers: TripPassenger[]): string {
  const bookedPassengers = passengers.filter((passenger) => passenger.outcome !== "cancelled");
  if (!stop.arrived_at) return formatCount(countPassengers(bookedPassengers), "passenger");
  return `${bookedPassengers.length - duePassengers.length} of ${bookedPassengers.length} marked`;
}

function DropoffSection({ trip, stop }: StopProps): ReactElement | null {
  const passengers = listBoardedDropoffs(trip, stop);
  if (passengers.length === 0) return null;
  const duePassengers = stop.arrived_at ? filterByOutcome(passengers, "picked_up") : [];
  const hasSeveral = duePassengers.length > 1;
  return (
    <Section title="Drop off here" trailing={describeMarking(stop, passengers, duePassengers)}>
      {hasSeveral && (
        <RecordButton
          trip={trip}
          actions={buildDropoffActions(trip, duePassengers)}
          label={`All ${countPassengers(duePassengers)} dropped off`}
          icon="checkmark-done"
        />
      )}
      {duePassengers.map((passenger) => (
        <DropoffCard key={passenger.request_id} trip={trip} passenger={passenger} isSecondary={hasSeveral} />
      ))}
      <PassengerList trip={trip} passengers={passengers.filter((passenger) => !duePassengers.includes(passenger))} />
    </Section>
  );
}

function PickupSection({ trip, stop }: StopProps): ReactElement | null {
  const passengers = listPickups(trip, stop);
  if (passengers.length === 0) return null;
  const duePassengers = stop.arrived_at ? filterByOutcome(passengers, "pending") : [];
  return (
    <Section title="Pick up here" trailing={describeMarking(stop, passengers, duePassengers)}>
      {duePassengers.map((passenger) => (
        <PickupCard key={passenger.request_id} trip={trip} passenger={passenger} />
      ))}
      <PassengerList trip={trip} passengers={passengers.filter((passenger) => !duePassengers.includes(passenger))} />
    </Section>
  );
}

/** The stop that the driver is driving to or serving. Its passengers can be marked after the arrival. */
export function CurrentStop({ trip, stop }: StopProps): ReactElement {
  return (
    <>
      <StopHeading stop={stop} />
      <DropoffSection trip={trip} stop={stop} />
      <PickupSection trip={trip} stop={stop} />
    </>
  );
}
