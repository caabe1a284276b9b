import type { WorklistCampaign, WorklistVehicle } from "@/api/generated";
import type { CalendarDate } from "@/utils/company-time";

import { getDraftName, type InspectionDraft } from "../inspection-draft";
import type { Worklist } from "../worklist-resource";

/** An inspection that can be started or resumed. `id` is the name of its draft. */
export interface Task {
  id: string;
  vehicle: WorklistVehicle;
  campaignId?: string;
  draft?: InspectionDraft;
}

export interface CampaignTasks {
  campaign: WorklistCampaign;
  hasStarted: boolean;
  inspectedCount: number;
  /** Empty until the campaign starts. */
  tasks: Task[];
}

export interface Agenda {
  /** Vehicles that are out of service, due, or have a draft, most urgent first. */
  dueTasks: Task[];
  /** Every other vehicle, for an early routine inspection. */
  earlyTasks: Task[];
  campaigns: CampaignTasks[];
  /** Drafts that match no other task, such as those of an ended campaign. */
  otherDrafts: Task[];
}

interface AgendaSources {
  worklist: Worklist;
  drafts: InspectionDraft[];
  /** Submitted on this phone, and possibly not yet reflected in `worklist`. */
  localInspections: InspectionDraft[];
  today: CalendarDate;
}

export function isOutOfService({ vehicle }: Task): boolean {
  return vehicle.status === "out_of_service";
}

function compareUrgency(first: Task, second: Task): number {
  return (
    Number(isOutOfService(second)) - Number(isOutOfService(first)) ||
    Date.parse(first.vehicle.routine_due_date) - Date.parse(second.vehicle.routine_due_date)
  );
}

/** Campaign dates are compared with `today`, because a cached `has_started` can be days old. */
export function buildAgenda({ worklist, drafts, localInspections, today }: AgendaSources): Agenda {
  const vehicleById = new Map(worklist.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const draftByName = new Map(drafts.map((draft) => [getDraftName(draft.vehicle.id, draft.campaign?.id), draft]));

  function buildTask(vehicle: WorklistVehicle, campaignId?: string): Task {
    const id = getDraftName(vehicle.id, campaignId);
    return { id, vehicle, campaignId, draft: draftByName.get(id) };
  }

  function isDue(task: Task): boolean {
    if (task.draft || isOutOfService(task)) return true;
    const isInspected = localInspections.some(
      ({ vehicle, templateId }) => vehicle.id === task.vehicle.id && templateId === worklist.routineTemplate.id,
    );
    return task.vehicle.routine_due_date <= today && !isInspected;
  }

  function buildCampaignTasks(campaign: WorklistCampaign): CampaignTasks {
    const campaignInspections = localInspections.filter((inspection) => inspection.campaign?.id === campaign.id);
    const inspectedIds = new Set(campaignInspections.map(({ vehicle }) => vehicle.id));
    const remainingIds = campaign.remaining_vehicle_ids.filter((id) => !inspectedIds.has(id));
    const hasStarted = campaign.start_date <= today;
    const vehicles = hasStarted ? remainingIds.flatMap((id) => vehicleById.get(id) ?? []) : [];
    return {
      campaign,
      hasStarted,
      inspectedCount: campaign.inspected_count + campaign.remaining_vehicle_ids.length - remainingIds.length,
      tasks: vehicles.map((vehicle) => buildTask(vehicle, campaign.id)),
    };
  }

  const routineTasks = worklist.vehicles.map((vehicle) => buildTask(vehicle));
  const campaigns = worklist.campaigns.filter((campaign) => campaign.end_date >= today).map(buildCampaignTasks);
  const listedIds = new Set([...routineTasks, ...campaigns.flatMap(({ tasks }) => tasks)].map((task) => task.id));
  const draftTasks = drafts.map((draft) => buildTask(draft.vehicle, draft.campaign?.id));
  return {
    dueTasks: routineTasks.filter(isDue).sort(compareUrgency),
    earlyTasks: routineTasks.filter((task) => !isDue(task)),
    campaigns,
    otherDrafts: draftTasks.filter((task) => !listedIds.has(task.id)),
  };
}

/** Keeps every draft and every vehicle out of service, and the first `maxOtherCount` other tasks. */
export function collapseTasks(tasks: Task[], maxOtherCount: number): Task[] {
  const hiddenTasks = new Set(tasks.filter((task) => !task.draft && !isOutOfService(task)).slice(maxOtherCount));
  // The button that expands a group takes a row, so hiding one task saves no space.
  return hiddenTasks.size > 1 ? tasks.filter((task) => !hiddenTasks.has(task)) : tasks;
}

function normalizePlate(plate: string): string {
  return plate.replace(/[\s-]/g, "").toUpperCase();
}

/** Ignores case, spaces and hyphens. */
export function matchesPlate(plate: string, search: string): boolean {
  return normalizePlate(plate).includes(normalizePlate(search));
}
