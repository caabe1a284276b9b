import { router } from "expo-router";
import type { ReactElement } from "react";

import { useProfile } from "@/api/use-session";
import { Badge } from "@/components/badge";
import { DataList } from "@/components/data-list";
import { ListRow } from "@/components/list-row";
import { buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { isJourneyOpen } from "../journey-status";
import type { LocalJourney } from "./apply-outbox";
import { CurrentJourneyCard } from "./current-journey-card";
import { SendStatus } from "./send-status";
import { useAssignedJourneys } from "./use-assigned-journeys";

/** The snapshot of a driver who is also a clerk holds other drivers' journeys too. */
function useDriverJourneys(): QueryState<LocalJourney[]> {
  const { id } = useProfile();
  const query = useAssignedJourneys();
  return { ...query, currentData: query.currentData?.filter((journey) => journey.driver?.id === id) };
}

/** Returns the number of the driver's open journeys, or undefined until they have loaded. */
export function useDriverJourneyCount(): number | undefined {
  return useDriverJourneys().currentData?.filter(isJourneyOpen).length;
}

function openJourney({ id }: LocalJourney): void {
  router.push(`/assigned-journey/${id}`);
}

function JourneyBadge({ journey: { status } }: { journey: LocalJourney }): ReactElement {
  if (status === "cancelled") return <Badge icon="close" tone="danger" />;
  return status === "completed" ? <Badge icon="checkmark" tone="accent" /> : <Badge icon="cube" tone="violet" />;
}

function renderRow(journey: LocalJourney): ReactElement {
  return (
    <ListRow
      leading={<JourneyBadge journey={journey} />}
      title={<RouteText names={journey.route_names} numberOfLines={2} />}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(formatDateTime(journey.planned_start_at), journey.reference, journey.cargo_names.join(", "))}
          </Text>
          <SendStatus segments={journey.segments} />
        </>
      }
      onPress={() => openJourney(journey)}
    />
  );
}

function buildCells(journeys: LocalJourney[]): ListCell[] {
  const listRows = (status: LocalJourney["status"]): LocalJourney[] => journeys.filter((row) => row.status === status);
  const runningJourneys = listRows("in_progress");
  const currentJourneys = runningJourneys.length > 0 ? runningJourneys : listRows("dispatched").slice(0, 1);
  const laterJourneys = listRows("dispatched").filter((journey) => !currentJourneys.includes(journey));
  return [
    ...buildSection({
      key: "current",
      layout: "cards",
      rows: currentJourneys,
      renderRow: (journey) => <CurrentJourneyCard journey={journey} onOpen={() => openJourney(journey)} />,
    }),
    ...buildSection({ title: "Later", rows: laterJourneys, renderRow }),
    ...buildSection({ title: "Completed", rows: listRows("completed").reverse(), renderRow }),
    ...buildSection({ title: "Cancelled", rows: listRows("cancelled"), renderRow }),
  ];
}

/** Put it in a Screen, under a header that has the SyncBanner. */
export function DriverJourneyList(): ReactElement {
  return (
    <DataList
      query={useDriverJourneys()}
      subject="your journeys"
      buildCells={buildCells}
      emptyState={{
        icon: "cube-outline",
        title: "No journeys",
        message: "When a planner sends you one, it appears here and works without a signal.",
      }}
    />
  );
}
