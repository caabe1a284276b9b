import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TripSuggestion } from "@/api/generated";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { SelectionMark } from "@/components/list-row";
import { Pill } from "@/components/pill";
import { Plate } from "@/components/plate";
import { ProgressBar } from "@/components/progress-bar";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format-text";

import { describeSeatUse, formatStopPeriod } from "../trip-text";

interface SuggestionCardProps {
  suggestion: TripSuggestion;
  onOpen: () => void;
  /** Omitted for a suggestion that was created or refused. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

export function SuggestionCard({ suggestion, onOpen, selection }: SuggestionCardProps): ReactElement {
  const { vehicle, driver, stops, trip_reference, refusal_message } = suggestion;
  const period = formatStopPeriod(stops);
  return (
    <View>
      <Card tone={refusal_message ? "danger" : undefined} onPress={onOpen} style={styles.card}>
        <Row gap="sm" style={selection && styles.indentedTitle}>
          <Row gap="xs" justify="space-between" isFlexible isWrapping>
            <Text variant="strong">{period}</Text>
            {trip_reference ? <Pill label={trip_reference} tone="accent" /> : <Plate plate={vehicle.plate} />}
          </Row>
          <Icon name="chevron-forward" size={18} color="tertiary" />
        </Row>
        <Column gap="none">
          <RouteText variant="body" names={stops.map((stop) => stop.location.name)} />
          <Text variant="caption">{joinDetails(driver.name, describeSeatUse(suggestion))}</Text>
        </Column>
        {selection && (
          <ProgressBar
            accessibilityLabel="Seats used"
            fraction={suggestion.passenger_count / vehicle.seat_count}
            tone={selection.isSelected ? "accent" : "neutral"}
          />
        )}
        <ErrorMessage message={refusal_message ?? undefined} />
      </Card>
      {selection && (
        // The checkbox overlays the card, because a pressable card must not contain another control.
        <Touchable
          role="checkbox"
          aria-checked={selection.isSelected}
          aria-label={`Include ${vehicle.plate}, ${period}`}
          onPress={selection.onToggle}
          style={styles.checkbox}
        >
          <SelectionMark isSelected={selection.isSelected} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  indentedTitle: { paddingLeft: spacing.xxl },
  checkbox: { position: "absolute", top: 0, left: 0, padding: 14 },
});
