import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import GoogleMap, { Polyline, PROVIDER_GOOGLE, type MapStyleElement } from "react-native-maps";

import { IconButton } from "@/components/icon-button";
import { colors, spacing } from "@/theme";

import type { MapViewProps } from "../device-services";
import { StopMarker, VehicleMarker } from "./native-markers";

// react-native-maps has no tile error event, so a map that has not loaded by then counts as failed.
const LOAD_TIMEOUT_MS = 12_000;
const EDGE_PADDING = 72;
const MAX_PADDING_FRACTION = 0.4;
const MAX_ZOOM_LEVEL = 17;

const MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
  { elementType: "labels.text.fill", stylers: [{ color: colors.tertiary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "poi", stylers: [{ visibility: "off" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: colors.mapRoad }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: colors.mapHighway }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
];

export function NativeMapView({
  stops,
  vehicles = [],
  route = [],
  topInset = 0,
  onVehiclePress,
  onLoadFailure,
}: MapViewProps): ReactElement | null {
  // The Google Maps SDK crashes without a key.
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  const mapRef = useRef<GoogleMap>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const heightRef = useRef(0);
  const markers = [...stops, ...vehicles];
  const firstCoordinate = markers[0]?.coordinate;

  const reportLoadFailure = useEffectEvent(onLoadFailure);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportLoadFailure(), hasApiKey ? LOAD_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [isLoaded, hasApiKey]);

  const fitMarkers = useEffectEvent(() => {
    // On a short map, such as a card or a phone in landscape, the full padding would leave no area for the markers.
    const maxPadding = Math.floor(heightRef.current * MAX_PADDING_FRACTION);
    const edgePadding = {
      top: Math.min(topInset + EDGE_PADDING, maxPadding),
      bottom: Math.min(EDGE_PADDING, maxPadding),
      left: EDGE_PADDING,
      right: EDGE_PADDING,
    };
    const coordinates = markers.map((marker) => marker.coordinate);
    if (coordinates.length > 0) mapRef.current?.fitToCoordinates(coordinates, { edgePadding });
  });
  // The map follows moving vehicles until the user pans it, and again once it shows other markers.
  const markerIds = markers.map((marker) => marker.id).join();
  const [pannedMarkerIds, setPannedMarkerIds] = useState<string>();
  const isPanned = pannedMarkerIds === markerIds;
  const isFollowing = isLoaded && !isPanned;
  const coordinatesKey = JSON.stringify(markers.map((marker) => marker.coordinate));
  useEffect(() => {
    if (isFollowing) fitMarkers();
  }, [isFollowing, coordinatesKey]);

  if (!hasApiKey) return null;
  // The map forwards onLayout only once it is ready, which is after its first layout.
  return (
    <View onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)} style={styles.map}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        customMapStyle={MAP_STYLE}
        initialRegion={firstCoordinate && { ...firstCoordinate, latitudeDelta: 0.1, longitudeDelta: 0.1 }}
        maxZoomLevel={MAX_ZOOM_LEVEL}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(_region, { isGesture }) => isGesture && setPannedMarkerIds(markerIds)}
        onMapLoaded={() => setIsLoaded(true)}
      >
        {route.length > 1 && <Polyline coordinates={route} strokeColor={colors.accent} strokeWidth={3} />}
        {stops.map((stop) => (
          <StopMarker key={stop.id} stop={stop} />
        ))}
        {vehicles.map((vehicle) => (
          <VehicleMarker key={vehicle.id} vehicle={vehicle} onPress={() => onVehiclePress?.(vehicle.id)} />
        ))}
      </GoogleMap>
      {isPanned && (
        <View style={styles.recenterButton}>
          <IconButton
            icon="locate"
            accessibilityLabel="Recentre the map"
            onPress={() => setPannedMarkerIds(undefined)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  recenterButton: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
});
