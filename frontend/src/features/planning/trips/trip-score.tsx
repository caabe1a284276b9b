import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { ProgressRing } from "@/components/progress-ring";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { ScoreBreakdownRows } from "@/widgets/trip-score/score-breakdown";
import { getScoreTone, MAX_SCORE } from "@/widgets/trip-score/score-text";

export function TripScore({ trip }: { trip: Trip }): ReactElement | null {
  const { score, score_breakdown: breakdown, end_reason } = trip;
  if (score === null || !breakdown) return null;
  return (
    <Section title="Score" trailing={`${Math.round(breakdown.tracked_ratio * 100)}% of the trip tracked`}>
      <RowGroup>
        <ListRow
          leading={
            <ProgressRing fraction={score / MAX_SCORE} size={92} tone={getScoreTone(score)}>
              <Text variant="title">{score}</Text>
            </ProgressRing>
          }
          title={`Closed by ${breakdown.closed_by_name}`}
          subtitle={end_reason ? `“${end_reason}”` : undefined}
        />
      </RowGroup>
      <ScoreBreakdownRows trip={trip} />
    </Section>
  );
}
