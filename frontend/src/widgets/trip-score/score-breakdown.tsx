import type { ReactElement } from "react";

import type { TripSummary } from "@/api/generated";
import { Badge } from "@/components/badge";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";

import { getPenaltyTone, listScoreComponents } from "./score-text";

export function ScoreBreakdownRows({ trip }: { trip: TripSummary }): ReactElement | null {
  if (trip.score === null || !trip.score_breakdown) return null;
  const components = listScoreComponents(trip.score, trip.score_breakdown, trip.passenger_count);
  return (
    <RowGroup>
      {components.map(({ icon, title, detail, penalty }) => (
        <ListRow
          key={title}
          leading={<Badge icon={icon} tone={getPenaltyTone(penalty)} />}
          title={title}
          subtitle={detail}
          trailing={
            <Text variant="heading" color={getPenaltyTone(penalty)}>
              {penalty > 0 ? `−${penalty}` : "0"}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
