import { useEffect, useEffectEvent, useId, useState, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { Coordinate, MapStop, MapViewProps } from "@/device/device-services";
import { StopMarkerView, VehicleMarkerView } from "@/device/map-markers";
import { useAnimatedCoordinate } from "@/device/use-animated-coordinate";
import { colors } from "@/theme";

import { getPreviewSettings } from "../preview-settings";

const HORIZONTAL_PADDING = 96;
const VERTICAL_PADDING = 56;
const MIN_SPAN_DEGREES = 0.01;

type Projection = (coordinate: Coordinate) => { left: number; top: number };

function createProjection(
  coordinates: Coordinate[],
  size: { width: number; height: number },
  topInset: number,
): Projection {
  const measureAxis = (axis: keyof Coordinate): { center: number; span: number } => {
    const values = coordinates.map((coordinate) => coordinate[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
  };
  const [latitudes, longitudes] = [measureAxis("latitude"), measureAxis("longitude")];
  const scale = Math.min(
    (size.width - 2 * HORIZONTAL_PADDING) / longitudes.span,
    (size.height - topInset - 2 * VERTICAL_PADDING) / latitudes.span,
  );
  return ({ latitude, longitude }) => ({
    left: size.width / 2 + (longitude - longitudes.center) * scale,
    top: (size.height + topInset) / 2 - (latitude - latitudes.center) * scale,
  });
}

/** Includes the first coordinates of `markers`. On a fixed grid, a vehicle that the viewport followed would look parked. */
function useViewportCoordinates(markers: MapStop[]): Coordinate[] {
  const markerIds = markers.map((marker) => marker.id).join();
  const coordinates = markers.map((marker) => marker.coordinate);
  const [initialViewport, setInitialViewport] = useState({ markerIds, coordinates });
  if (initialViewport.markerIds !== markerIds) setInitialViewport({ markerIds, coordinates });
  return [...initialViewport.coordinates, ...coordinates];
}

function Marker({
  coordinate,
  projectCoordinate,
  children,
}: {
  coordinate: Coordinate;
  projectCoordinate: Projection;
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.marker, projectCoordinate(useAnimatedCoordinate(coordinate))]}>{children}</View>;
}

/** Places the markers by their coordinates on an invented street grid. */
export function DrawnMapView({
  stops,
  vehicles = [],
  route = [],
  topInset = 0,
  onVehiclePress,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const patternId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projectCoordinate = createProjection(useViewportCoordinates([...stops, ...vehicles]), size, topInset);

  const reportLoadFailure = useEffectEvent(onLoadFailure);
  useEffect(() => {
    if (getPreviewSettings().isMapFailing) reportLoadFailure();
  }, []);

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.map}>
      <svg aria-hidden width="100%" height="100%" style={{ position: "absolute" }}>
        <pattern id={patternId} width={150} height={150} patternUnits="userSpaceOnUse" patternTransform="rotate(-17)">
          <path
            d="M45 0v150M95 0v150M125 0v150M0 40h150M0 85h150M0 118h150"
            stroke={colors.mapRoad}
            strokeWidth={1.5}
          />
          <path d="M3 0v150M0 3h150" stroke={colors.mapHighway} strokeWidth={5} />
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <svg viewBox="0 0 100 100" preserveAspectRatio="none">
          <path d="M100 52C78 62 82 86 60 100H100Z" fill={colors.mapWater} />
        </svg>
        <polyline
          points={route
            .map(projectCoordinate)
            .map(({ left, top }) => `${left},${top}`)
            .join(" ")}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
      </svg>
      {stops.map((stop) => (
        <Marker key={stop.id} coordinate={stop.coordinate} projectCoordinate={projectCoordinate}>
          <StopMarkerView stop={stop} />
        </Marker>
      ))}
      {vehicles.map((vehicle) => (
        <Marker key={vehicle.id} coordinate={vehicle.coordinate} projectCoordinate={projectCoordinate}>
          <Pressable
            testID="vehicle-marker"
            role="button"
            aria-label={vehicle.label}
            onPress={() => onVehiclePress?.(vehicle.id)}
          >
            <VehicleMarkerView vehicle={vehicle} />
          </Pressable>
        </Marker>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.mapLand },
  marker: { position: "absolute", width: 0, height: 0, alignItems: "center", justifyContent: "center" },
});
