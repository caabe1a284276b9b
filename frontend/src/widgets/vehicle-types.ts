import type { VehicleStatus, VehicleType } from "@/api/generated";
import type { IconName } from "@/components/icon";
import type { PillProps } from "@/components/pill";

export const VEHICLE_TYPES: Record<VehicleType, { label: string; icon: IconName }> = {
  bus: { label: "Bus", icon: "bus" },
  van: { label: "Van", icon: "bus" },
  car: { label: "Car", icon: "car" },
  truck: { label: "Truck", icon: "cube" },
};

export const PILL_BY_VEHICLE_STATUS: Record<VehicleStatus, PillProps> = {
  available: { label: "Available", tone: "accent" },
  in_use: { label: "In use", tone: "info" },
  out_of_service: { label: "Out of service", tone: "danger" },
};
