import type { InspectedVehicle, OpenDefect } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { countDaysBetween, type CalendarDate } from "@/utils/company-time";
import { formatList } from "@/utils/format-list";
import { formatCount, joinDetails } from "@/utils/format-text";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

export const CRITICAL_PILL: PillProps = { label: "Critical", tone: "danger" };

/** "Truck · North Hub" */
export function describeVehicle(vehicle: Pick<InspectedVehicle, "type" | "hub_name">): string {
  return joinDetails(VEHICLE_TYPES[vehicle.type].label, vehicle.hub_name);
}

export function describeFailCount(failCount: number): string {
  return failCount === 0 ? "No fails" : formatCount(failCount, "fail");
}

export function formatLabels(items: Pick<OpenDefect, "label">[]): string {
  return formatList(items.map((item) => item.label));
}

/** Returns undefined while `dueDate` is after `today`. */
export function getDuePill(dueDate: CalendarDate, today: CalendarDate): PillProps | undefined {
  if (dueDate > today) return undefined;
  if (dueDate === today) return { label: "Due today", tone: "warning" };
  return { label: `${formatCount(countDaysBetween(dueDate, today), "day")} late`, tone: "warning" };
}
