import type { Trip, TripSummary } from "@/api/generated";
import { joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { buildRouteMarkers, type MapMarkers, type VehicleMarker } from "../map/markers";
import { getTripPill } from "./trip-status";

function buildVehicleMarker(trip: TripSummary, isOtherTripSelected: boolean): VehicleMarker | null {
  if (!trip.position) return null;
  const { next_stop } = trip.route;
  const arrival =
    next_stop?.estimated_arrival_at && `${next_stop.location.name} at ${formatTime(next_stop.estimated_arrival_at)}`;
  const { tone, label } = getTripPill(trip);
  const description = joinDetails(arrival, label);
  return {
    id: trip.id,
    coordinate: { latitude: trip.position.latitude, longitude: trip.position.longitude },
    label: joinDetails(trip.vehicle.plate, description),
    plate: trip.vehicle.plate,
    description,
    icon: VEHICLE_TYPES[trip.vehicle.type].icon,
    tone: isOtherTripSelected && trip.attention_reasons.length === 0 ? "neutral" : tone,
  };
}

/** Marks the vehicles of `boardTrips`, and the vehicle and route of `selectedTrip`. */
export function buildTripMarkers(boardTrips: TripSummary[], selectedTrip?: Trip): MapMarkers {
  const otherVehicles = boardTrips
    .filter((trip) => trip.id !== selectedTrip?.id)
    .map((trip) => buildVehicleMarker(trip, selectedTrip !== undefined))
    .map((vehicle) => vehicle && { ...vehicle, caption: vehicle.plate });
  const selectedVehicle = selectedTrip ? buildVehicleMarker(selectedTrip, false) : null;
  const usedStops = selectedTrip?.stops.filter((stop) => !stop.is_skipped) ?? [];
  return {
    ...buildRouteMarkers(usedStops, (stop) => stop.estimated_arrival_at),
    vehicles: [...otherVehicles, selectedVehicle].filter((vehicle) => vehicle !== null),
  };
}
