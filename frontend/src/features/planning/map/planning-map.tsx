import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Badge } from "@/components/badge";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";
import { useDeviceServices } from "@/device/device-services";
import { colors, radius, spacing } from "@/theme";
import { MapFallback } from "@/widgets/map-fallback";

import type { MapMarkers } from "./markers";

export interface PlanningMapProps {
  markers: MapMarkers;
  onVehiclePress?: (tripId: string) => void;
}

function MarkerList({ markers, onVehiclePress, onRetry }: PlanningMapProps & { onRetry: () => void }): ReactElement {
  return (
    <MapFallback onRetry={onRetry}>
      {markers.vehicles?.map(({ id, icon, tone, plate, description }) => (
        <ListRow
          key={id}
          leading={<Badge icon={icon} tone={tone} size={32} />}
          title={plate}
          subtitle={description}
          onPress={onVehiclePress && (() => onVehiclePress(id))}
        />
      ))}
      {markers.stops.map(({ id, label }) => (
        <ListRow key={id} leading={<Badge icon="location" tone="neutral" size={32} />} title={<Text>{label}</Text>} />
      ))}
    </MapFallback>
  );
}

/** A map that lists its markers as text if it fails to load. Without `cardHeight`, it fills the top of a pane. */
export function PlanningMap({
  markers,
  onVehiclePress,
  cardHeight,
}: PlanningMapProps & { cardHeight?: number }): ReactElement {
  const { MapView } = useDeviceServices();
  const { top } = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    const list = <MarkerList markers={markers} onVehiclePress={onVehiclePress} onRetry={() => setHasFailed(false)} />;
    if (cardHeight) return list;
    return (
      <ScrollView tabIndex={0} style={[styles.pane, { marginTop: top }]} contentContainerStyle={styles.paneList}>
        {list}
      </ScrollView>
    );
  }

  return (
    <View style={cardHeight ? [styles.card, { height: cardHeight }] : styles.pane}>
      <MapView
        {...markers}
        topInset={cardHeight ? 0 : top}
        onVehiclePress={onVehiclePress}
        onLoadFailure={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  pane: { flex: 1 },
  paneList: { padding: spacing.lg },
});
