import { use, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useGetScoreSummaryQuery, type Trip } from "@/api/generated";
import { useIsOffline } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { ProgressRing } from "@/components/progress-ring";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Section } from "@/components/section";
import { IsDetailPaneContext } from "@/components/split-view";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { navigateBack } from "@/utils/navigation";
import { ScoreBreakdownRows } from "@/widgets/trip-score/score-breakdown";
import { getScoreTone, MAX_SCORE } from "@/widgets/trip-score/score-text";

import { TripSyncBanner } from "../trip-sync-banner";
import { RouteSection } from "../trip/stop-timeline";

const RING_SIZE = 184;

function PendingScore(): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Column align="center" style={styles.summary}>
      <ProgressRing fraction={0} size={RING_SIZE} tone="warning">
        <Icon name="cloud-upload" size={44} color={isOffline ? "warning" : "accent"} />
        <Text variant="caption">Score pending</Text>
      </ProgressRing>
      <Text color="secondary" align="center">
        {isOffline
          ? "The trip is saved on this phone, and sharing has stopped. Your score appears when you reconnect."
          : "Sending the trip to work out your score."}
      </Text>
    </Column>
  );
}

function TripScore({ trip }: { trip: Trip }): ReactElement {
  const { score, score_breakdown: breakdown } = trip;
  const averageScore = useGetScoreSummaryQuery().data?.average_score ?? null;
  if (score === null || !breakdown) return <PendingScore />;
  return (
    <>
      <Column align="center" style={styles.summary}>
        <ProgressRing fraction={score / MAX_SCORE} size={RING_SIZE} tone={getScoreTone(score)}>
          <Text variant="display">{score}</Text>
          <Text variant="caption">{`out of ${MAX_SCORE}`}</Text>
        </ProgressRing>
        {averageScore !== null && <Text color="secondary">{`Your 30-day average is ${averageScore}`}</Text>}
      </Column>
      <Section title="How it was scored">
        <ScoreBreakdownRows trip={trip} />
      </Section>
      <Row gap="sm" justify="center">
        <Icon name="navigate" size={14} />
        <Text variant="caption" style={styles.note}>
          {`Location shared for ${Math.round(breakdown.tracked_ratio * 100)}% of the trip`}
        </Text>
      </Row>
    </>
  );
}

function CloseReasonBanner({ trip: { end_reason, score_breakdown } }: { trip: Trip }): ReactElement | null {
  if (!end_reason) return null;
  const title = score_breakdown?.is_closed_by_planner
    ? `Closed by your planner, ${score_breakdown.closed_by_name}`
    : "You closed this trip early";
  return <Banner tone="info" icon="flag" title={title} message={end_reason} />;
}

export function ClosedTripView({ trip, onRefresh }: { trip: Trip; onRefresh: () => unknown }): ReactElement {
  const isDetailPane = use(IsDetailPaneContext);
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <TripSyncBanner />
        <CloseReasonBanner trip={trip} />
        <TripScore trip={trip} />
        <RouteSection trip={trip} />
      </ScrollBody>
      {!isDetailPane && (
        <ActionBar>
          <Button label="Done" onPress={navigateBack} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.sm }, note: { flexShrink: 1 } });
