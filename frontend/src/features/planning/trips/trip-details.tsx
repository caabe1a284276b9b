import type { ReactElement, ReactNode } from "react";

import type { Trip } from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Banner } from "@/components/banner";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Plate } from "@/components/plate";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { formatCount, joinDetails } from "@/utils/format-text";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { describeSeatUse } from "../trip-text";
import { CancelTripButton } from "./trip-actions";
import { TripPassengers } from "./trip-passengers";
import { TripScore } from "./trip-score";
import { describeAttention, getTripPill } from "./trip-status";
import { TripStops } from "./trip-stops";

function describeSpeed({ position, attention_reasons }: Trip): string | null {
  const speedKmh = position?.speed_kmh ?? null;
  return speedKmh === null || attention_reasons.includes("location_delayed") ? null : `${Math.round(speedKmh)} km/h`;
}

export function TripHeader({ trip, trailing }: { trip: Trip | undefined; trailing: ReactNode }): ReactElement {
  return (
    <ScreenHeader
      title={trip ? `Trip ${trip.reference}` : "Trip"}
      subtitle={trip && joinDetails(trip.driver.name, describeSeatUse(trip), describeSpeed(trip))}
      trailing={trailing}
    />
  );
}

export function AttentionBanner({ trip }: { trip: Trip }): ReactElement | null {
  const [reason] = trip.attention_reasons;
  return reason ? <Banner tone={getTripPill(trip).tone} {...describeAttention(trip, reason)} /> : null;
}

/** The sections that the trip's screen and the tablet's pane share. */
export function TripDetails({ trip }: { trip: Trip }): ReactElement {
  const { driver, vehicle } = trip;
  return (
    <>
      {trip.status === "cancelled" && (
        <Banner tone="neutral" icon="close-circle" title="This trip was cancelled" message={trip.end_reason} />
      )}
      <TripScore trip={trip} />
      <TripStops trip={trip} />
      <TripPassengers trip={trip} />
      <Section title="Driver and vehicle">
        <RowGroup>
          <ListRow
            leading={<Avatar name={driver.name} />}
            title={driver.name}
            subtitle={joinDetails(VEHICLE_TYPES[vehicle.type].label, formatCount(vehicle.seat_count, "seat"))}
            trailing={<Plate plate={vehicle.plate} />}
          />
        </RowGroup>
      </Section>
      {trip.status === "assigned" && <CancelTripButton trip={trip} />}
    </>
  );
}
