import { useRef } from "react";

import {
  useCreateCampaignMutation,
  usePublishCampaignMutation,
  useUpdateCampaignMutation,
  type Campaign,
} from "@/api/generated";
import { useUpsert } from "@/api/use-upsert";

import { toCampaignRequest, type CampaignValues } from "../campaign-values";

interface CampaignWrites {
  saveCampaign(values: CampaignValues): Promise<Campaign>;
  saveAndPublishCampaign(values: CampaignValues): Promise<Campaign>;
}

export function useCampaignWrites(existingId: string | undefined, isPublished: boolean): CampaignWrites {
  const { recordId: campaignId, upsertRecord } = useUpsert(existingId);
  const [createCampaign] = useCreateCampaignMutation();
  const [updateCampaign] = useUpdateCampaignMutation();
  const [publishCampaign] = usePublishCampaignMutation();
  const savedValuesJsonRef = useRef<string | null>(null);

  async function saveCampaign(values: CampaignValues): Promise<Campaign> {
    const request = toCampaignRequest(values);
    const { title, focus, inspector_ids } = request;
    const changes = isPublished ? { title, focus, inspector_ids } : request;
    // A call that fails may still commit, so the stored values are unknown until it succeeds.
    savedValuesJsonRef.current = null;
    const campaign = await upsertRecord({
      createRecord: () => createCampaign({ campaignCreateRequest: { ...request, id: campaignId } }).unwrap(),
      updateRecord: () => updateCampaign({ campaignId, patchedCampaignFieldsRequest: changes }).unwrap(),
    });
    savedValuesJsonRef.current = JSON.stringify(values);
    return campaign;
  }

  async function saveAndPublishCampaign(values: CampaignValues): Promise<Campaign> {
    // After a lost reply the campaign may be published already. Publishing again succeeds, but an update may not.
    if (savedValuesJsonRef.current !== JSON.stringify(values)) await saveCampaign(values);
    return publishCampaign({ campaignId }).unwrap();
  }

  return { saveCampaign, saveAndPublishCampaign };
}
