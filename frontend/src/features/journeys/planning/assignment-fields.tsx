import type { ReactElement } from "react";

import type { DriverSummary, Segment, VehicleSummary } from "@/api/generated";
import { DriverField } from "@/widgets/assignment/driver-field";
import { VehicleField } from "@/widgets/assignment/vehicle-field";

import type { PlannedPeriod } from "../format-period";
import { getOverallPeriod } from "./schedule";

interface AssignmentFieldsProps {
  journeyId: string;
  /** At least one. */
  segments: (PlannedPeriod & Pick<Segment, "weight_kg">)[];
  vehicle: VehicleSummary | null;
  driver: DriverSummary | null;
  errors: Partial<Record<"vehicle" | "driver", { message?: string }>>;
  onVehicleChange: (vehicle: VehicleSummary) => void;
  onDriverChange: (driver: DriverSummary) => void;
}

/** Offers the vehicles and drivers that are free during `segments`. */
export function AssignmentFields({
  journeyId,
  segments,
  vehicle,
  driver,
  errors,
  onVehicleChange,
  onDriverChange,
}: AssignmentFieldsProps): ReactElement {
  const { planned_start_at: startsAt, planned_end_at: endsAt } = getOverallPeriod(segments);
  const period = { startsAt, endsAt, excludedId: journeyId };
  const weightKg = Math.max(...segments.map((segment) => segment.weight_kg ?? 0));
  return (
    <>
      <VehicleField
        requirements={{ ...period, weightKg }}
        value={vehicle}
        onChange={onVehicleChange}
        errorMessage={errors.vehicle?.message}
      />
      <DriverField period={period} value={driver} onChange={onDriverChange} errorMessage={errors.driver?.message} />
    </>
  );
}
