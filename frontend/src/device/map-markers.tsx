import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { colors, getTranslucentColor, radius, spacing } from "@/theme";

import type { MapStop, MapVehicle } from "./device-services";

// Each marker has a fixed size and is centred on its coordinate. Its root is not collapsable, because Android sizes
// the marker's bitmap by its first native child.
const STOP_MARKER_SIZE = { width: 190, height: 88 };
const VEHICLE_MARKER_SIZE = { width: 56, height: 56 };
const CAPTIONED_VEHICLE_MARKER_SIZE = { width: 96, height: 84 };

export function StopMarkerView({ stop }: { stop: MapStop }): ReactElement {
  return (
    <View collapsable={false} style={styles.stop}>
      <View style={styles.stopLabel}>
        <Text variant="tab" numberOfLines={1} ellipsizeMode="middle" allowFontScaling={false}>
          {stop.label}
        </Text>
      </View>
      <View style={styles.stopDot} />
    </View>
  );
}

export function VehicleMarkerView({ vehicle: { icon, tone, caption } }: { vehicle: MapVehicle }): ReactElement {
  return (
    <View collapsable={false} style={caption !== undefined && styles.captionedVehicle}>
      <View style={[styles.vehicleHalo, { backgroundColor: getTranslucentColor(tone, 0.18) }]}>
        <View style={[styles.vehicleDot, { backgroundColor: colors[tone] }]}>
          <Icon name={icon} color="onAccent" />
        </View>
      </View>
      {caption !== undefined && (
        <View style={styles.vehicleCaption}>
          <Text variant="tab" color="background" numberOfLines={1} allowFontScaling={false}>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { ...STOP_MARKER_SIZE, alignItems: "center", justifyContent: "center" },
  stopLabel: {
    position: "absolute",
    top: 2,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raisedSurface,
  },
  stopDot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  captionedVehicle: { ...CAPTIONED_VEHICLE_MARKER_SIZE, alignItems: "center", justifyContent: "center" },
  vehicleCaption: {
    position: "absolute",
    bottom: 0,
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.plate,
  },
  vehicleHalo: { ...VEHICLE_MARKER_SIZE, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
  vehicleDot: { width: 38, height: 38, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
