import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Trip } from "@/api/generated";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/theme";
import { formatCount } from "@/utils/format-text";
import { listUnfinishedStops } from "@/widgets/trip-progress";

import { ReassignmentBanner } from "../trip/reassignment-banner";
import { StartTripButton } from "../trip/start-trip-button";
import { StopTimeline } from "../trip/stop-timeline";
import { TripOverview } from "../trip/trip-overview";

// More stops would push the button off the screen.
const MAX_LISTED_STOP_COUNT = 4;

interface CurrentTripCardProps {
  trip: Trip;
  /** The pane beside the list shows the trip, and holds its action. */
  isSelected: boolean;
  onPress: () => void;
}

/** The running trip, or else the next one to start. */
export function CurrentTripCard({ trip, isSelected, onPress }: CurrentTripCardProps): ReactElement {
  const stops = listUnfinishedStops(trip);
  const hiddenStopCount = stops.length - MAX_LISTED_STOP_COUNT;
  const action =
    trip.status === "assigned" ? (
      <StartTripButton trip={trip} onStarted={onPress} />
    ) : (
      <Button label="Continue trip" icon="navigate" onPress={onPress} />
    );
  return (
    <Card tone={trip.is_reassignment_required ? "danger" : "accent"}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <TripOverview trip={trip} isNext />
        <StopTimeline trip={trip} stops={stops.slice(0, MAX_LISTED_STOP_COUNT)} />
        {hiddenStopCount > 0 && <Text variant="caption">{`and ${formatCount(hiddenStopCount, "more stop")}`}</Text>}
        {stops.length === 0 && <Text color="secondary">All stops are done. Close the trip to stop sharing.</Text>}
      </Touchable>
      <ReassignmentBanner trip={trip} />
      {!isSelected && action}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
