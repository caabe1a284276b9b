import type { ReactElement } from "react";

import type { WorklistVehicle } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { getToday, toCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { PILL_BY_VEHICLE_STATUS, VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { getDuePill } from "../descriptions";
import { countAnswers } from "../inspection-draft";
import { StatusRow } from "../rows/status-row";
import { isOutOfService, type Task } from "./agenda";
import type { ListSelection } from "./use-list-selection";

function describeOpenDefects({ open_defects: defects }: WorklistVehicle): string {
  const [defect] = defects;
  return defect && defects.length === 1 ? defect.label : formatCount(defects.length, "open defect");
}

function describeTask(task: Task): string {
  const { vehicle, draft, campaignId } = task;
  if (draft) return `${countAnswers(draft.items)} of ${draft.items.length} answered`;
  if (isOutOfService(task)) return describeOpenDefects(vehicle);
  if (campaignId) return vehicle.hub_name;
  const lastInspectedAt = vehicle.last_routine_inspection_at;
  return lastInspectedAt ? `last ${formatDate(toCalendarDate(lastInspectedAt), "D MMM")}` : "never inspected";
}

function getTaskPill(task: Task): PillProps | undefined {
  if (isOutOfService(task)) return PILL_BY_VEHICLE_STATUS.out_of_service;
  if (task.draft) return { label: "Draft", tone: "info" };
  return task.campaignId ? undefined : getDuePill(task.vehicle.routine_due_date, getToday());
}

export function TaskRow({ task, selection }: { task: Task; selection: ListSelection }): ReactElement {
  const vehicleType = VEHICLE_TYPES[task.vehicle.type];
  const pill = getTaskPill(task);
  return (
    <StatusRow
      icon={isOutOfService(task) ? "ban" : vehicleType.icon}
      title={task.vehicle.plate}
      subtitle={joinDetails(vehicleType.label, describeTask(task))}
      pill={pill}
      tone={task.campaignId && !pill ? "violet" : undefined}
      isSelected={selection.task?.id === task.id}
      onPress={() => selection.openTask(task)}
    />
  );
}
