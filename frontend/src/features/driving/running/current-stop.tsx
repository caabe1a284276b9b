import { Fragment, type ReactElement, type ReactNode } from "react";

import type { Trip, TripPassenger, TripStop } from "@/api/generated";
import { Column } from "@/components/layout";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { formatCount } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { countPassengers } from "@/utils/passenger-count";
import { filterByOutcome, listBoardedDropoffs, listPickups } from "@/widgets/trip-progress";

import { buildDropoffActions } from "../state/trip-actions";
import { describePunctuality, describeTimeUntil } from "../trip-text";
import { DropoffCard, PickupCard } from "./passenger-cards";
import { PassengerList } from "./passenger-list";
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

function describeMarkedCount(stop: TripStop, passengers: TripPassenger[], unmarkedCount: number): string {
  const bookedPassengers = passengers.filter((passenger) => passenger.outcome !== "cancelled");
  if (!stop.arrived_at) return formatCount(countPassengers(bookedPassengers), "passenger");
  return `${bookedPassengers.length - unmarkedCount} of ${bookedPassengers.length} marked`;
}

interface StopPassengersProps extends StopProps {
  passengers: TripPassenger[];
  /** Returns null for a passenger who is already marked. */
  renderCard(passenger: TripPassenger): ReactElement | null;
}

/** A marked passenger keeps their index, so that a double tap does not reach the next passenger's button. */
function StopPassengers({ trip, stop, passengers, renderCard }: StopPassengersProps): ReactNode {
  if (!stop.arrived_at) return <PassengerList trip={trip} passengers={passengers} />;
  return passengers.map((passenger) => (
    <Fragment key={passenger.request_id}>
      {renderCard(passenger) ?? <PassengerList trip={trip} passengers={[passenger]} />}
    </Fragment>
  ));
}

function DropoffSection({ trip, stop }: StopProps): ReactElement | null {
  const passengers = listBoardedDropoffs(trip, stop);
  if (passengers.length === 0) return null;
  const unmarkedPassengers = filterByOutcome(passengers, "picked_up");
  const hasBulkAction = stop.arrived_at !== null && passengers.length > 1;
  return (
    <Section title="Drop off here" trailing={describeMarkedCount(stop, passengers, unmarkedPassengers.length)}>
      {hasBulkAction && (
        <RecordButton
          trip={trip}
          actions={buildDropoffActions(trip, unmarkedPassengers)}
          label="Everyone dropped off"
          icon="checkmark-done"
          isDisabled={unmarkedPassengers.length === 0}
        />
      )}
      <StopPassengers
        trip={trip}
        stop={stop}
        passengers={passengers}
        renderCard={(passenger) =>
          unmarkedPassengers.includes(passenger) ? (
            <DropoffCard trip={trip} passenger={passenger} isSecondary={hasBulkAction} />
          ) : null
        }
      />
    </Section>
  );
}

function PickupSection({ trip, stop }: StopProps): ReactElement | null {
  const isEarly = useNow() < new Date(stop.planned_at);
  const passengers = listPickups(trip, stop);
  if (passengers.length === 0) return null;
  const unmarkedPassengers = filterByOutcome(passengers, "pending");
  return (
    <Section title="Pick up here" trailing={describeMarkedCount(stop, passengers, unmarkedPassengers.length)}>
      <StopPassengers
        trip={trip}
        stop={stop}
        passengers={passengers}
        renderCard={(passenger) =>
          unmarkedPassengers.includes(passenger) ? (
            <PickupCard trip={trip} passenger={passenger} canMarkNoShow={!isEarly} />
          ) : null
        }
      />
      {isEarly && stop.arrived_at !== null && (
        <Text variant="caption" align="center">
          {`No-show is available from ${formatTime(stop.planned_at)}`}
        </Text>
      )}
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
