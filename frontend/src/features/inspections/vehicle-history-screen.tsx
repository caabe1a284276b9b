import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  api,
  useGetVehicleInspectionStatusQuery,
  type InspectionSummary,
  type OpenDefect,
  type VehicleStatus,
  type WorklistVehicle,
} from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { DataList } from "@/components/data-list";
import { Column, Row } from "@/components/layout";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import { QueryPlaceholder } from "@/components/query-view";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StatTile } from "@/components/stat-tile";
import { StateMessage, type StateMessageProps } from "@/components/state-message";
import { Text } from "@/components/text";
import { getToday, toCalendarDate } from "@/utils/company-time";
import { formatNumber } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { PILL_BY_VEHICLE_STATUS, VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { CRITICAL_PILL, describeVehicle, getDuePill } from "./descriptions";
import { InspectActionBar } from "./inspect-action-bar";
import { InspectionRow } from "./rows/inspection-row";
import { StatusRow } from "./rows/status-row";
import { useCachedVehicle } from "./worklist-resource";

const MESSAGE_BY_STATUS: Record<VehicleStatus, string> = {
  available: "It can be assigned to trips and journeys.",
  in_use: "It is on a trip or journey now.",
  out_of_service: "It cannot be used until it passes a new inspection.",
};

const NO_HISTORY_STATE: StateMessageProps = {
  icon: "clipboard-outline",
  tone: "neutral",
  title: "No inspections yet",
  message: "Its history starts with the first inspection.",
};

function VehicleOverview({ vehicle }: { vehicle: WorklistVehicle }): ReactElement {
  const { status, odometer_km: odometerKm, odometer_read_at: readAt } = vehicle;
  const { label, tone } = PILL_BY_VEHICLE_STATUS[status];
  const duePill = getDuePill(vehicle.routine_due_date, getToday());
  return (
    <Column>
      <Card tone={tone}>
        <Row>
          <Badge icon={status === "out_of_service" ? "ban" : VEHICLE_TYPES[vehicle.type].icon} tone={tone} size={56} />
          <Column gap="none" isFlexible>
            <Text variant="title">{label}</Text>
            <Text variant="caption">{MESSAGE_BY_STATUS[status]}</Text>
          </Column>
        </Row>
      </Card>
      <Row gap="sm" align="stretch">
        <StatTile
          tone={duePill ? "warning" : "info"}
          label="Routine due"
          value={formatDate(vehicle.routine_due_date, "D MMM")}
          caption={duePill?.label ?? "Up to date"}
        />
        <StatTile
          tone="violet"
          label="Odometer, km"
          value={odometerKm === null ? "No data" : formatNumber(odometerKm)}
          caption={readAt ? `Read ${formatDate(toCalendarDate(readAt))}` : undefined}
        />
      </Row>
    </Column>
  );
}

function renderOpenDefect(defect: OpenDefect): ReactElement {
  return (
    <StatusRow
      icon="construct"
      title={defect.label}
      subtitle={defect.remark_excerpt}
      tone={defect.is_critical ? "danger" : "warning"}
      pill={defect.is_critical ? CRITICAL_PILL : undefined}
      onPress={() => router.push(`/defect/${defect.id}`)}
    />
  );
}

function buildHistoryCells(query: QueryState<InspectionSummary[]>): ListCell[] {
  if (!query.currentData) return [buildCell("history", <QueryPlaceholder query={query} subject="the history" />)];
  if (query.currentData.length === 0) return [buildCell("history", <StateMessage {...NO_HISTORY_STATE} />)];
  return buildSection({
    title: "History",
    rows: query.currentData,
    renderRow: (inspection) => (
      <InspectionRow
        inspection={inspection}
        isPlateHidden
        onPress={() => router.push(`/inspection/${inspection.id}`)}
      />
    ),
  });
}

export function VehicleHistoryScreen(): ReactElement {
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const statusQuery = useGetVehicleInspectionStatusQuery({ vehicleId });
  const historyQuery = usePagedQuery(api.endpoints.listInspections, { vehicleId }, { topics: ["inspections"] });
  const cachedVehicle = useCachedVehicle(vehicleId);
  const query: QueryState<WorklistVehicle> = {
    currentData: statusQuery.currentData ?? cachedVehicle,
    error: statusQuery.error ?? (historyQuery.currentData && historyQuery.error),
    isFetching: statusQuery.isFetching || historyQuery.isFetching,
    refetch: () => Promise.all([statusQuery.refetch(), historyQuery.refetch()]),
    fetchNextPage: historyQuery.fetchNextPage,
  };

  return (
    <Screen>
      <ScreenHeader
        title={query.currentData?.plate ?? "Vehicle"}
        subtitle={query.currentData && describeVehicle(query.currentData)}
      />
      <DataList
        query={query}
        subject="the vehicle"
        emptyState={NO_HISTORY_STATE}
        buildCells={(vehicle) => [
          buildCell("overview", <VehicleOverview vehicle={vehicle} />),
          ...buildSection({ title: "Open defects", rows: vehicle.open_defects, renderRow: renderOpenDefect }),
          // When both calls fail, the banner above the list reports it once.
          ...(statusQuery.error && !historyQuery.currentData ? [] : buildHistoryCells(historyQuery)),
        ]}
      />
      <InspectActionBar vehicleId={vehicleId} />
    </Screen>
  );
}
