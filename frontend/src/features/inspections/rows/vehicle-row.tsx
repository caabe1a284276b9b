import { router } from "expo-router";
import type { ReactElement } from "react";

import type { InspectedVehicle } from "@/api/generated";
import { PILL_BY_VEHICLE_STATUS, VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { describeVehicle } from "../descriptions";
import { StatusRow } from "./status-row";

/** Opens the vehicle's page. */
export function VehicleRow({ vehicle }: { vehicle: InspectedVehicle }): ReactElement {
  return (
    <StatusRow
      icon={VEHICLE_TYPES[vehicle.type].icon}
      title={vehicle.plate}
      subtitle={describeVehicle(vehicle)}
      tone={vehicle.is_out_of_service ? "danger" : "violet"}
      pill={vehicle.is_out_of_service ? PILL_BY_VEHICLE_STATUS.out_of_service : undefined}
      onPress={() => router.push(`/vehicle-history/${vehicle.id}`)}
    />
  );
}
