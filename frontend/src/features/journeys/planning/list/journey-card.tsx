import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { JourneySummary } from "@/api/generated";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Plate } from "@/components/plate";
import { ProgressBar } from "@/components/progress-bar";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { spacing, type Tone } from "@/theme";
import { joinDetails } from "@/utils/format-text";

import { formatPlannedPeriod } from "../../format-period";
import { FLAG_LABELS } from "../flag-descriptions";
import { getPlannerPill } from "../planner-pill";

interface JourneyAlert {
  tone: Tone;
  icon: IconName;
  text: string;
}

function findAlert(journey: JourneySummary): JourneyAlert | undefined {
  if (journey.is_reassignment_required) {
    return { tone: "danger", icon: "alert-circle", text: "Needs another driver or vehicle" };
  }
  if (journey.flags.length === 0) return undefined;
  const text = joinDetails(...journey.flags.map((flag) => FLAG_LABELS[flag]));
  return journey.is_review_required
    ? { tone: "warning", icon: "flag", text }
    : { tone: "neutral", icon: "flag-outline", text: `Reviewed: ${text}` };
}

interface JourneyCardProps {
  journey: JourneySummary;
  isSelected: boolean;
  onPress: () => void;
}

export function JourneyCard({ journey, isSelected, onPress }: JourneyCardProps): ReactElement {
  const alert = findAlert(journey);
  const attentionTone = journey.is_attention_required ? alert?.tone : undefined;
  return (
    <Card tone={isSelected ? "accent" : attentionTone} onPress={onPress} style={styles.card}>
      <Row gap="sm" isWrapping>
        <Pill {...getPlannerPill(journey)} />
        <Text variant="control" color="secondary" style={styles.reference}>
          {journey.reference}
        </Text>
        {journey.vehicle && <Plate plate={journey.vehicle.plate} />}
      </Row>
      <Column gap="none">
        <RouteText names={journey.route_names} numberOfLines={3} />
        <Text numberOfLines={2}>{journey.cargo_names.join(", ")}</Text>
        <Text variant="caption">
          {joinDetails(formatPlannedPeriod(journey), journey.driver?.name ?? "No driver yet")}
        </Text>
      </Column>
      {journey.status === "in_progress" && journey.segment_count > 1 && (
        <Row>
          <Column isFlexible aria-hidden>
            <ProgressBar
              accessibilityLabel="Delivered"
              fraction={journey.completed_segment_count / journey.segment_count}
            />
          </Column>
          <Text variant="caption">{`${journey.completed_segment_count} of ${journey.segment_count} delivered`}</Text>
        </Row>
      )}
      {alert && (
        <Row gap="sm" align="flex-start">
          <Icon name={alert.icon} size={17} color={alert.tone} />
          <Text variant="control" color={alert.tone} style={styles.alertText}>
            {alert.text}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, reference: { flexGrow: 1 }, alertText: { flex: 1 } });
