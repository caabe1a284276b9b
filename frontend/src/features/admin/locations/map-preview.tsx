import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { useDeviceServices, type Coordinate } from "@/device/device-services";
import { colors, radius, spacing } from "@/theme";

import { formatCoordinate } from "./coordinates";

const MAP_HEIGHT = 220;

function MapPlaceholder({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" align="center" justify="center" style={[styles.frame, styles.placeholder]}>
      <Icon name="map-outline" size={32} color="tertiary" />
      {children}
    </Column>
  );
}

export function MapPreview({ label, coordinate }: { label: string; coordinate: Coordinate | null }): ReactElement {
  const { MapView } = useDeviceServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (!coordinate) {
    return (
      <MapPlaceholder>
        <Text color="secondary" align="center">
          In a map app, press and hold the site, copy its coordinates and paste them above.
        </Text>
      </MapPlaceholder>
    );
  }
  if (hasFailed) {
    return (
      <MapPlaceholder>
        <Text variant="strong" align="center">
          {formatCoordinate(coordinate)}
        </Text>
        <Text variant="caption">The map did not load.</Text>
        <Button label="Retry map" icon="refresh" variant="secondary" isCompact onPress={() => setHasFailed(false)} />
      </MapPlaceholder>
    );
  }
  // The id changes with the coordinate, so that a map which the user has panned moves to the new marker.
  const stop = { id: formatCoordinate(coordinate), coordinate, label };
  return (
    <View style={[styles.frame, styles.map]}>
      <MapView stops={[stop]} onLoadFailure={() => setHasFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  map: { height: MAP_HEIGHT },
  placeholder: { minHeight: MAP_HEIGHT, padding: spacing.xl },
});
