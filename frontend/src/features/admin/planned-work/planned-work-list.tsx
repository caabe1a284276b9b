import { useState, type ReactElement } from "react";

import type { PlannedWork } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { countWork, describeWorkCounts } from "./work-counts";

const COLLAPSED_ITEM_COUNT = 3;

function WorkRows({ work }: { work: PlannedWork }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = isExpanded ? work.items : work.items.slice(0, COLLAPSED_ITEM_COUNT);
  const unlistedCount = countWork(work) - items.length;
  return (
    <RowGroup>
      {items.map((item) => (
        <ListRow
          key={item.id}
          leading={item.kind === "trip" ? <Badge icon="bus" tone="info" /> : <Badge icon="cube" tone="violet" />}
          title={joinDetails(item.reference, item.is_running ? "Under way" : formatDateTime(item.starts_at))}
          subtitle={joinDetails(item.driver_name, item.vehicle_plate, item.hub_name)}
        />
      ))}
      {unlistedCount > 0 && (
        <ListRow
          title={<Text color="secondary">and {formatNumber(unlistedCount)} more</Text>}
          onPress={isExpanded ? undefined : () => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

export function PlannedWorkSection({ work }: { work: PlannedWork | undefined }): ReactElement | null {
  if (!work || countWork(work) === 0) return null;
  return (
    <Section title="Planned work" trailing={describeWorkCounts(work)}>
      <WorkRows work={work} />
    </Section>
  );
}

/** The part of a confirmation that lists the trips and journeys which the change affects. */
export function AffectedWork({ work }: { work: PlannedWork }): ReactElement | null {
  if (countWork(work) === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="flag"
        title={`This affects ${describeWorkCounts(work)}`}
        message="The planners are told straight away."
      />
      <WorkRows work={work} />
    </>
  );
}
