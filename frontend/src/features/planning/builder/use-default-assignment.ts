import { skipToken } from "@reduxjs/toolkit/query";

import { useListDriverOptionsQuery, useListVehicleOptionsQuery, type DriverOption } from "@/api/generated";
import { useProfile } from "@/api/use-session";

import type { TripAssignment } from "./trip-form";

export interface ReservationPeriod {
  startsAt: string;
  endsAt: string;
  /** The trip's own id, whose reservation does not make a vehicle or driver busy. */
  excludedId: string;
}

/** Returns the server's best free choices. Only the planner chooses a truck, or borrows from another hub. */
export function useDefaultAssignment(
  period: ReservationPeriod | undefined,
  passengerCount: number | undefined,
): TripAssignment {
  const { hub_name } = useProfile();
  const vehicles = useListVehicleOptionsQuery(period ? { ...period, passengerCount } : skipToken).data?.results;
  const drivers = useListDriverOptionsQuery(period ?? skipToken).data?.results;
  const isFreeAtHub = (option: Pick<DriverOption, "unavailable_reason" | "hub_name">): boolean =>
    option.unavailable_reason === null && option.hub_name === hub_name;

  return {
    vehicle: vehicles?.find((vehicle) => isFreeAtHub(vehicle) && vehicle.type !== "truck") ?? null,
    driver: drivers?.find(isFreeAtHub) ?? null,
  };
}
