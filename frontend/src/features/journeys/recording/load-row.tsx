import type { ReactElement } from "react";

import { Badge } from "@/components/badge";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { getToday, toCalendarDate } from "@/utils/company-time";
import { joinDetails } from "@/utils/format-text";
import { formatRelativeDate, formatShortDateTime, formatTime } from "@/utils/format-time";

import { describeDifference } from "../quantity";
import { describeCargo } from "./descriptions";
import type { Load } from "./loads";
import { SendStatus } from "./send-status";

function LoadBadge({ load: { phase, direction, endEvent } }: { load: Load }): ReactElement {
  if (phase === "cancelled") return <Badge icon="close" tone="danger" />;
  if (phase === "done")
    return endEvent ? <Badge icon="checkmark" tone="accent" /> : <Badge icon="help" tone="warning" />;
  return direction === "loading" ? <Badge icon="arrow-up" tone="violet" /> : <Badge icon="arrow-down" tone="info" />;
}

function describeTask({ segment: { origin, destination }, direction }: Load, isSiteNamed: boolean): string {
  return direction === "loading"
    ? joinDetails(isSiteNamed ? `Load at ${origin.name}` : "Load", `to ${destination.name}`)
    : joinDetails(isSiteNamed ? `Unload at ${destination.name}` : "Unload", `from ${origin.name}`);
}

function describeOutcome({ journey, segment, phase, direction, endEvent }: Load): string {
  if (phase === "cancelled") return joinDetails(journey.reference, journey.cancellation_reason);
  if (!endEvent) return "Left with no loading record";
  return joinDetails(
    `${direction === "loading" ? "Loaded" : "Unloaded"} ${formatShortDateTime(endEvent.occurred_at)}`,
    endEvent.quantity && describeDifference(endEvent.quantity, segment.planned_quantity),
  );
}

function PlannedTime({ load }: { load: Load }): ReactElement {
  const date = toCalendarDate(load.plannedAt);
  return (
    <Column gap="none" align="flex-end">
      <Text variant="button">{formatTime(load.plannedAt)}</Text>
      <Text variant="caption">{date === getToday() ? load.journey.vehicle?.plate : formatRelativeDate(date)}</Text>
    </Column>
  );
}

interface LoadRowProps {
  load: Load;
  /** For a clerk who works at several sites. */
  isSiteNamed: boolean;
  /** Its segment is open in the detail pane. */
  isSelected: boolean;
  onPress: () => void;
}

export function LoadRow({ load, isSiteNamed, isSelected, onPress }: LoadRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isExpected = load.phase === "expected";
  const latestEndEvent = load.endEvent ?? load.segment.keptEventByType.load_end;
  return (
    <ListRow
      leading={!isNarrow && <LoadBadge load={load} />}
      title={
        <Text variant="strong" color={isSelected ? "accent" : "primary"}>
          {describeCargo(load.segment, latestEndEvent?.quantity)}
        </Text>
      }
      subtitle={
        <>
          <Text variant="caption" numberOfLines={3}>
            {isExpected ? describeTask(load, isSiteNamed) : describeOutcome(load)}
          </Text>
          <SendStatus segments={[load.segment]} />
        </>
      }
      trailing={isExpected && <PlannedTime load={load} />}
      onPress={onPress}
    />
  );
}
