import type { ReactElement } from "react";
import { Marker, type MapMarkerProps } from "react-native-maps";

import { useHasElapsed } from "@/hooks/use-has-elapsed";

import type { MapStop, MapVehicle } from "../device-services";
import { StopMarkerView, VehicleMarkerView } from "../map-markers";
import { useAnimatedCoordinate } from "../use-animated-coordinate";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 1000;

/**
 * Google Maps draws `children` into a bitmap. While it tracks view changes, iOS redraws on every frame and Android
 * still misses a change of colour or text. So tracking ends, and a marker whose content changes needs a new key.
 */
function BitmapMarker(props: MapMarkerProps): ReactElement {
  const isDrawn = useHasElapsed(VIEW_TRACKING_DURATION_MS);
  return <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={!isDrawn} />;
}

export function StopMarker({ stop }: { stop: MapStop }): ReactElement {
  return (
    <BitmapMarker key={stop.label} coordinate={stop.coordinate} accessibilityLabel={stop.label}>
      <StopMarkerView stop={stop} />
    </BitmapMarker>
  );
}

export function VehicleMarker({ vehicle, onPress }: { vehicle: MapVehicle; onPress: () => void }): ReactElement {
  const coordinate = useAnimatedCoordinate(vehicle.coordinate);
  return (
    <BitmapMarker
      key={`${vehicle.icon}:${vehicle.tone}:${vehicle.caption}`}
      coordinate={coordinate}
      zIndex={1}
      accessibilityLabel={vehicle.label}
      onPress={onPress}
    >
      <VehicleMarkerView vehicle={vehicle} />
    </BitmapMarker>
  );
}
