import { isApiError } from "@/api/api-error";
import { api, type InspectionAnswerRequest, type InspectionCreateRequest } from "@/api/generated";
import { isIdConflict } from "@/api/id-conflict";
import { useAppSelector } from "@/hooks/use-store";
import { filterByHandler, selectOutboxEntries } from "@/offline/outbox-selectors";
import { enqueueEntry } from "@/offline/outbox-thunks";
import type { OutboxEntry, OutboxHandler } from "@/offline/outbox-types";
import type { AppDispatch, AppThunk } from "@/shell/store";
import { joinDetails } from "@/utils/format-text";
import { getAttachedPhoto } from "@/widgets/photos/photo-input";

import { describeFailCount } from "./descriptions";
import { isCriticalFail, isFail, listPhotos, type DraftItem, type InspectionDraft } from "./inspection-draft";

export interface SignedInspection extends InspectionDraft {
  inspectedAt: string;
  odometerKm: number;
}

export type InspectionEntry = OutboxEntry<SignedInspection>;

export function isCampaignRefusal(error: unknown): boolean {
  return isApiError(error) && "campaign_id" in error.field_errors;
}

export function buildAnswerRequests(items: DraftItem[]): Required<InspectionAnswerRequest>[] {
  return items.flatMap((item) => {
    const { result, remark, photo } = item.answer;
    if (result === null) return [];
    return {
      code: item.code,
      label: item.label,
      result,
      is_critical: isCriticalFail(item),
      remark: isFail(item) ? remark.trim() : "",
      photo_id: isFail(item) ? (getAttachedPhoto(photo)?.id ?? null) : null,
    };
  });
}

async function postInspection(dispatch: AppDispatch, inspection: SignedInspection): Promise<void> {
  const inspectionCreateRequest: InspectionCreateRequest = {
    id: inspection.id,
    vehicle_id: inspection.vehicle.id,
    template_id: inspection.templateId,
    campaign_id: inspection.campaign?.id ?? null,
    odometer_km: inspection.odometerKm,
    signature_name: inspection.signatureName.trim(),
    inspected_at: inspection.inspectedAt,
    results: buildAnswerRequests(inspection.items),
  };
  await dispatch(api.endpoints.submitInspection.initiate({ inspectionCreateRequest }, { track: false })).unwrap();
}

export const inspectionHandler: OutboxHandler<SignedInspection> = {
  kind: "inspection",
  async sendPayloads([inspection], { dispatch, uploadPhoto }) {
    const failedItems = inspection.items.filter(isFail);
    for (const photo of listPhotos(failedItems)) await uploadPhoto(photo);
    try {
      await postInspection(dispatch, inspection);
    } catch (error) {
      // A conflict means that an earlier attempt stored the inspection without its campaign, and the reply was lost.
      const isCampaignRejected = inspection.campaign !== null && (isCampaignRefusal(error) || isIdConflict(error));
      if (!isCampaignRejected || failedItems.length === 0) throw error;
      await postInspection(dispatch, { ...inspection, campaign: null });
    }
  },
  describePayload: ({ vehicle, campaign, items }) => ({
    title: `Inspection of ${vehicle.plate}`,
    detail: joinDetails(campaign?.title ?? "Routine", describeFailCount(items.filter(isFail).length)),
  }),
  getFixHref: ({ id }) => `/inspection/${id}`,
};

export function enqueueInspection(inspection: SignedInspection): AppThunk<Promise<void>> {
  return enqueueEntry(inspectionHandler, {
    id: inspection.id,
    orderingKey: `inspection:${inspection.vehicle.id}`,
    payload: inspection,
    photos: listPhotos(inspection.items),
  });
}

export function useInspectionEntries(): InspectionEntry[] {
  return filterByHandler(useAppSelector(selectOutboxEntries), inspectionHandler);
}
