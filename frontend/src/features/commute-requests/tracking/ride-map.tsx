import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import {
  useDeviceServices,
  type Coordinate,
  type MapStop,
  type MapVehicle,
  type MapViewProps,
} from "@/device/device-services";
import { joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { listMapStops, type RouteStop } from "../route-stops";
import { useTracking } from "./use-live-state";

interface RideMapProps extends Pick<MapViewProps, "topInset" | "onLoadFailure"> {
  commuteRequest: CommuteRequestDetail;
}

function toCoordinate({ latitude, longitude }: Coordinate): Coordinate {
  return { latitude, longitude };
}

function toMapStop({ kind, location, expectedAt }: RouteStop): MapStop {
  const label = joinDetails(location.name, expectedAt && formatTime(expectedAt));
  return { id: kind, coordinate: toCoordinate(location), label };
}

export function RideMap({ commuteRequest, ...mapProps }: RideMapProps): ReactElement {
  const { MapView } = useDeviceServices();
  const { liveState, trackingStatus } = useTracking(commuteRequest);
  const stops = listMapStops(commuteRequest, liveState).map(toMapStop);
  const vehicle = commuteRequest.ride?.vehicle;
  const vehicles: MapVehicle[] = [];
  if (vehicle && liveState?.position) {
    vehicles.push({
      id: vehicle.id,
      coordinate: toCoordinate(liveState.position),
      label: `Your ${vehicle.type}, ${vehicle.plate}`,
      icon: VEHICLE_TYPES[vehicle.type].icon,
      tone: trackingStatus === "delayed" ? "warning" : "accent",
    });
  }
  const route = [...vehicles, ...stops].map((marker) => marker.coordinate);
  return <MapView {...mapProps} stops={stops} vehicles={vehicles} route={route} />;
}
