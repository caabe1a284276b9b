import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  useGetTripQuery,
  useReassignTripMutation,
  useUpdateTripMutation,
  type Trip,
  type TripPlanRequest,
} from "@/api/generated";

import { TripStops } from "../trips/trip-stops";
import { BuilderPlaceholder } from "./builder-placeholder";
import { toPlannedStop } from "./draft-stops";
import { TripBuilder } from "./trip-builder";

interface TripEditorProps {
  title: string;
  isRouteFixed?: boolean;
  saveTrip(tripId: string, plan: TripPlanRequest): Promise<Trip>;
}

function TripEditor({ title, isRouteFixed, saveTrip }: TripEditorProps): ReactElement {
  const { id: tripId } = useLocalSearchParams<{ id: string }>();
  const query = useGetTripQuery({ tripId });
  const trip = query.currentData;

  if (trip?.status !== "assigned") {
    const lockedMessage = trip?.status === "cancelled" ? "It was cancelled." : "The driver has already started it.";
    return <BuilderPlaceholder title={title} query={query} lockedMessage={lockedMessage} />;
  }
  return (
    <TripBuilder
      title={`${title} ${trip.reference}`}
      tripId={tripId}
      defaultValues={{
        request_ids: trip.passengers.map((passenger) => passenger.request_id),
        stops: trip.stops.map(toPlannedStop),
        vehicle: trip.vehicle,
        driver: trip.driver,
      }}
      fixedRoute={isRouteFixed && <TripStops trip={trip} />}
      saveTrip={(plan) => saveTrip(tripId, plan)}
    />
  );
}

export function EditTripScreen(): ReactElement {
  const [updateTrip] = useUpdateTripMutation();
  return (
    <TripEditor
      title="Edit trip"
      saveTrip={(tripId, tripPlanRequest) => updateTrip({ tripId, tripPlanRequest }).unwrap()}
    />
  );
}

export function ReassignTripScreen(): ReactElement {
  const [reassignTrip] = useReassignTripMutation();
  return (
    <TripEditor
      title="Reassign trip"
      isRouteFixed
      saveTrip={(tripId, { vehicle_id, driver_id }) =>
        reassignTrip({ tripId, tripAssignmentRequest: { vehicle_id, driver_id } }).unwrap()
      }
    />
  );
}
