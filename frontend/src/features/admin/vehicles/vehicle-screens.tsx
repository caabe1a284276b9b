import type { ReactElement } from "react";

import {
  api,
  useGetSetupSummaryQuery,
  useGetVehiclePlannedWorkQuery,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  type ListVehiclesApiArg,
  type SetupSummary,
  type Vehicle,
} from "@/api/generated";
import { fetchQuery, usePagedQuery } from "@/api/paging";
import { Banner } from "@/components/banner";
import { RowGroup } from "@/components/card";
import { Row } from "@/components/layout";
import { StatTile } from "@/components/stat-tile";
import { useAppDispatch } from "@/hooks/use-store";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";
import { PILL_BY_VEHICLE_STATUS, VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { PlannedWorkSection } from "../planned-work/planned-work-list";
import { ActivationButton } from "../records/activation-button";
import { PropertyRow, RecordDetail } from "../records/record-detail";
import { RecordList } from "../records/record-list";
import { INACTIVE_PILL, type RecordSummary } from "../records/record-row";
import { useListCriteria, type ListFilter } from "../records/use-list-criteria";
import { useRouteId } from "../records/use-route-id";

const VEHICLE_FILTERS: ListFilter<ListVehiclesApiArg>[] = [
  { label: "Buses", value: { type: "bus" } },
  { label: "Vans", value: { type: "van" } },
  { label: "Cars", value: { type: "car" } },
  { label: "Trucks", value: { type: "truck" } },
  { label: "Out of service", value: { status: "out_of_service", isActive: true } },
  { label: "Inactive", value: { isActive: false } },
];

function summarizeVehicle(vehicle: Vehicle): RecordSummary {
  const { label, icon } = VEHICLE_TYPES[vehicle.type];
  const capacity =
    vehicle.type === "truck" ? `${formatNumber(vehicle.payload_kg)} kg` : formatCount(vehicle.seat_count, "seat");
  const statusPill = vehicle.status === "available" ? undefined : PILL_BY_VEHICLE_STATUS[vehicle.status];
  return {
    name: vehicle.plate,
    details: joinDetails(label, capacity, vehicle.hub_name),
    icon,
    pill: vehicle.is_active ? statusPill : INACTIVE_PILL,
  };
}

function describeCounts(counts: SetupSummary): string {
  return joinDetails(
    `${formatNumber(counts.vehicle_count)} active`,
    counts.out_of_service_count > 0 && `${formatNumber(counts.out_of_service_count)} out of service`,
  );
}

function VehicleProperties({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { last_routine_inspection_at: inspectedAt, odometer_km: odometerKm } = vehicle;
  return (
    <>
      {vehicle.status === "out_of_service" && (
        <Banner
          tone="danger"
          icon="construct"
          title="It failed a critical check"
          message="It returns to service when it passes an inspection."
        />
      )}
      <Row align="stretch">
        <StatTile tone="info" label="Seats" value={formatNumber(vehicle.seat_count)} caption="for passengers" />
        <StatTile tone="violet" label="Payload" value={formatNumber(vehicle.payload_kg)} caption="kilograms" />
      </Row>
      <RowGroup>
        <PropertyRow
          icon="clipboard-outline"
          label="Last routine inspection"
          value={inspectedAt ? formatDateTime(inspectedAt) : "None yet"}
        />
        {odometerKm !== null && (
          <PropertyRow icon="speedometer-outline" label="Odometer" value={`${formatNumber(odometerKm)} km`} />
        )}
      </RowGroup>
    </>
  );
}

function VehicleDetailScreen({ id: vehicleId }: { id: string }): ReactElement {
  const dispatch = useAppDispatch();
  const query = useGetVehicleQuery({ vehicleId });
  const plannedWork = useGetVehiclePlannedWorkQuery({ vehicleId }).currentData;
  const [updateVehicle] = useUpdateVehicleMutation();
  return (
    <RecordDetail<Vehicle> kind="vehicle" query={query} summarizeRecord={summarizeVehicle}>
      {(vehicle) => (
        <>
          <VehicleProperties vehicle={vehicle} />
          <PlannedWorkSection work={plannedWork} />
          <ActivationButton
            kind="vehicle"
            name={vehicle.plate}
            isActive={vehicle.is_active}
            updateRecord={(changes) => updateVehicle({ vehicleId, patchedVehicleUpdateRequest: changes }).unwrap()}
            fetchPlannedWork={() => fetchQuery(dispatch, api.endpoints.getVehiclePlannedWork, { vehicleId })}
          />
        </>
      )}
    </RecordDetail>
  );
}

export function VehicleDetailRoute(): ReactElement {
  return <VehicleDetailScreen id={useRouteId()} />;
}

export function VehicleListScreen(): ReactElement {
  const criteria = useListCriteria(VEHICLE_FILTERS);
  const query = usePagedQuery(api.endpoints.listVehicles, criteria.argument, { topics: ["vehicles"] });
  const counts = useGetSetupSummaryQuery({ hubId: criteria.argument.hubId }).data;
  return (
    <RecordList
      kind="vehicle"
      countsText={counts && describeCounts(counts)}
      criteria={criteria}
      query={query}
      summarizeRecord={summarizeVehicle}
      DetailScreen={VehicleDetailScreen}
    />
  );
}
