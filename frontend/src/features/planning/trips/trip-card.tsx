import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TripSummary } from "@/api/generated";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Plate } from "@/components/plate";
import { ProgressBar } from "@/components/progress-bar";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime, formatTime } from "@/utils/format-time";
import { getScoreTone } from "@/widgets/trip-score/score-text";

import { describeSeatUse } from "../trip-text";
import { describeProgress, getTripPill, isTripRunning } from "./trip-status";

function describeTrip(trip: TripSummary, now: Date): string {
  if (trip.reassignment_reason) return trip.reassignment_reason;
  if (isTripRunning(trip)) return joinDetails(trip.driver.name, describeProgress(trip, now));
  return joinDetails(trip.reference, trip.driver.name, describeSeatUse(trip));
}

interface TripCardProps {
  trip: TripSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function TripCard({ trip, isSelected, onPress }: TripCardProps): ReactElement {
  const now = useNow();
  const { route, score } = trip;
  const pill = getTripPill(trip);
  const borderTone = pill.tone === "danger" ? "danger" : undefined;
  // A trip that needs attention is on today's board whatever its date.
  const formatStart = trip.attention_reasons.length > 0 ? formatShortDateTime : formatTime;
  return (
    <Card tone={isSelected ? "accent" : borderTone} onPress={onPress} style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Plate plate={trip.vehicle.plate} />
        {score === null ? <Pill {...pill} /> : <Pill label={`Score ${score}`} tone={getScoreTone(score)} />}
      </Row>
      <Column gap="none">
        <RouteText names={[`${formatStart(trip.planned_start_at)} ${route.origin_name}`, route.destination_name]} />
        <Text variant="caption">{describeTrip(trip, now)}</Text>
      </Column>
      {isTripRunning(trip) && (
        <ProgressBar
          accessibilityLabel="Stops reached"
          fraction={route.reached_stop_count / route.stop_count}
          tone={pill.tone}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
