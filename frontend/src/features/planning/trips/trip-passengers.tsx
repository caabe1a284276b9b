import { useState, type ReactElement } from "react";

import type { PassengerOutcome, Trip, TripPassenger } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Section } from "@/components/section";
import { formatCount } from "@/utils/format-text";

import { RequestSheet } from "../request-sheet";

const PILL_BY_OUTCOME: Record<PassengerOutcome, PillProps> = {
  pending: { label: "Waiting", tone: "neutral" },
  picked_up: { label: "On board", tone: "info" },
  dropped: { label: "Dropped off", tone: "accent" },
  no_show: { label: "No-show", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

function getPassengerPill({ status }: Trip, { outcome }: TripPassenger): PillProps {
  const hasTripEnded = status === "closed" || status === "cancelled";
  const isUndelivered = outcome === "pending" || outcome === "picked_up";
  return hasTripEnded && isUndelivered ? { label: "Back in queue", tone: "warning" } : PILL_BY_OUTCOME[outcome];
}

function describeRide({ stops }: Trip, passenger: TripPassenger): string {
  const route = [passenger.pickup_stop_sequence, passenger.dropoff_stop_sequence]
    .map((sequence) => stops.find((stop) => stop.sequence === sequence)?.location.name)
    .join(" → ");
  return passenger.note ? `${route}\n“${passenger.note}”` : route;
}

export function TripPassengers({ trip }: { trip: Trip }): ReactElement | null {
  const [openRequestId, setOpenRequestId] = useState<string | null>(null);
  if (trip.passengers.length === 0) return null;
  return (
    <Section title="Passengers" trailing={formatCount(trip.passenger_count, "person", "people")}>
      <RowGroup>
        {trip.passengers.map((passenger) => (
          <ListRow
            key={passenger.request_id}
            title={
              passenger.passenger_count > 1 ? `${passenger.name} +${passenger.passenger_count - 1}` : passenger.name
            }
            subtitle={describeRide(trip, passenger)}
            trailing={trip.status !== "assigned" && <Pill {...getPassengerPill(trip, passenger)} />}
            onPress={() => setOpenRequestId(passenger.request_id)}
          />
        ))}
      </RowGroup>
      {openRequestId !== null && <RequestSheet requestId={openRequestId} onClose={() => setOpenRequestId(null)} />}
    </Section>
  );
}
