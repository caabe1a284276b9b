import type { ReactElement } from "react";

import type { LiveBoard, TripSummary } from "@/api/generated";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import type { StateMessageProps } from "@/components/state-message";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { PlanningMap } from "../map/planning-map";
import { listBoardTrips } from "./live-positions";
import { buildTripMarkers } from "./trip-markers";
import { isTripRunning } from "./trip-status";

const TODAY_MAP_HEIGHT = 220;
const RUNNING_MAP_HEIGHT = 320;

interface BoardListProps {
  query: QueryState<LiveBoard>;
  isRunningOnly: boolean;
  emptyState: StateMessageProps;
  renderTrip(trip: TripSummary): ReactElement;
  onVehiclePress: (tripId: string) => void;
  onShowUpcoming: () => void;
}

/** The live board. A phone shows the map above the trips, and a tablet in its second pane. */
export function BoardList({
  query,
  isRunningOnly,
  emptyState,
  renderTrip,
  onVehiclePress,
  onShowUpcoming,
}: BoardListProps): ReactElement {
  const isWide = useIsWideLayout();

  function buildTripSection(title: string, trips: TripSummary[]): ListCell[] {
    const rows = isRunningOnly ? trips.filter(isTripRunning) : trips;
    return buildSection({ title, rows, renderRow: renderTrip, layout: "cards" });
  }

  function buildCells(board: LiveBoard): ListCell[] {
    const cells = [
      ...buildTripSection("Needs attention", board.attention_trips),
      ...buildTripSection("Running", board.running_trips),
      ...buildTripSection("Later today", board.upcoming_trips),
    ];
    const markers = buildTripMarkers(listBoardTrips(board));
    if (!isWide && markers.vehicles?.length) {
      const cardHeight = isRunningOnly ? RUNNING_MAP_HEIGHT : TODAY_MAP_HEIGHT;
      const map = <PlanningMap markers={markers} cardHeight={cardHeight} onVehiclePress={onVehiclePress} />;
      cells.unshift(buildCell("map", map));
    }
    const omittedCount = board.upcoming_count - board.upcoming_trips.length;
    if (!isRunningOnly && omittedCount > 0) {
      const button = <Button label={`Show ${omittedCount} more`} variant="secondary" onPress={onShowUpcoming} />;
      cells.push(buildCell("show-upcoming", button));
    }
    return cells;
  }

  return <DataList query={query} subject="the trips" buildCells={buildCells} emptyState={emptyState} />;
}
