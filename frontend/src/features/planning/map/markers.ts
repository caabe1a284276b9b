import type { LocationSummary } from "@/api/generated";
import type { MapStop, MapVehicle, MapViewProps } from "@/device/device-services";
import { joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";

/** `plate` and `description` are shown if the map fails to load. */
export interface VehicleMarker extends MapVehicle {
  plate: string;
  description: string;
}

export interface MapMarkers extends Pick<MapViewProps, "stops" | "route"> {
  vehicles?: VehicleMarker[];
}

/** A location that is several stops gets one marker, with the first time that `getLabelTime` returns for them. */
export function buildRouteMarkers<Stop extends { location: LocationSummary }>(
  stops: Stop[],
  getLabelTime: (stop: Stop) => string | null,
): MapMarkers {
  const route = stops.map((stop) => stop.location);
  const locationById = new Map(route.map((location) => [location.id, location]));
  const markers = [...locationById.values()].map((location): MapStop => {
    const labelTime = stops
      .filter((stop) => stop.location.id === location.id)
      .map(getLabelTime)
      .find(Boolean);
    const label = joinDetails(location.name, labelTime && formatTime(labelTime));
    return { id: location.id, coordinate: location, label };
  });
  return { stops: markers, route };
}
