import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { ProgressRing } from "@/components/progress-ring";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { formatCount } from "@/utils/format-text";
import { formatDuration } from "@/utils/format-time";

function PenaltyRow({ penalty, ...texts }: { title: string; subtitle: string; penalty: number }): ReactElement {
  const points = (
    <Text variant="strong" color={penalty > 0 ? "warning" : "tertiary"}>
      {penalty > 0 ? `−${Number(penalty.toFixed(1))}` : "0"}
    </Text>
  );
  return <ListRow {...texts} trailing={points} />;
}

export function TripScore({ trip }: { trip: Trip }): ReactElement | null {
  const { score, score_breakdown: breakdown, end_reason } = trip;
  if (score === null || !breakdown) return null;
  return (
    <Section title="Score" trailing={`${Math.round(breakdown.tracked_ratio * 100)}% of the trip tracked`}>
      <RowGroup>
        <ListRow
          leading={
            <ProgressRing fraction={score / 100} size={92} tone="accent">
              <Text variant="title">{score}</Text>
            </ProgressRing>
          }
          title={`Closed by ${breakdown.closed_by_name}`}
          subtitle={end_reason && `“${end_reason}”`}
        />
        <PenaltyRow
          title="Punctuality"
          subtitle={`${formatDuration(breakdown.mean_lateness_minutes)} late on average`}
          penalty={breakdown.lateness_penalty}
        />
        <PenaltyRow
          title="Speed"
          subtitle={`${formatCount(breakdown.overspeed_sample_count, "reading")} over the limit`}
          penalty={breakdown.overspeed_penalty}
        />
        <PenaltyRow
          title="Passengers"
          subtitle={`${breakdown.unmarked_passenger_count} left unmarked`}
          penalty={breakdown.unmarked_penalty}
        />
      </RowGroup>
    </Section>
  );
}
