import type { ItemResult, OpenDefect, WorklistCampaign, WorklistVehicle } from "@/api/generated";
import type { LocalPhoto } from "@/offline/outbox-types";
import { getAttachedPhoto, type PhotoValue } from "@/widgets/photos/photo-input";

export const DRAFT_NAME_PREFIX = "inspection:";

/** The remark, photo and flag outlast a change of `result`, so a wrong tap loses nothing. Only a fail sends them. */
export interface Answer {
  result: ItemResult | null;
  remark: string;
  photo: PhotoValue;
  isFlaggedCritical: boolean;
}

export interface DraftItem {
  code: string;
  label: string;
  /** The template or an open critical defect makes every fail of this item critical. */
  isAlwaysCritical: boolean;
  openDefect: OpenDefect | null;
  answer: Answer;
}

/** Stored on the phone. It is self-contained, so it opens after its campaign or vehicle has left the worklist. */
export interface InspectionDraft {
  id: string;
  vehicle: WorklistVehicle;
  campaign: Pick<WorklistCampaign, "id" | "title"> | null;
  templateId: string;
  items: DraftItem[];
  odometerText: string;
  signatureName: string;
  /** Set at the first submission. A correction keeps it, so that its passes cannot close newer defects. */
  inspectedAt?: string;
}

export function getDraftName(vehicleId: string, campaignId: string | undefined): string {
  return `${DRAFT_NAME_PREFIX}${vehicleId}:${campaignId ?? "routine"}`;
}

export function isFail(item: DraftItem): boolean {
  return item.answer.result === "fail";
}

export function isCriticalFail(item: DraftItem): boolean {
  return isFail(item) && (item.isAlwaysCritical || item.answer.isFlaggedCritical);
}

export function countAnswers(items: DraftItem[]): number {
  return items.filter((item) => item.answer.result !== null).length;
}

export function listPhotos(items: DraftItem[]): LocalPhoto[] {
  return items.flatMap((item) => getAttachedPhoto(item.answer.photo) ?? []);
}
