import { z } from "zod";

import type { Campaign, CampaignCreateRequest, Inspector, OwnerDepartment } from "@/api/generated";
import { addDays, getToday } from "@/utils/company-time";

const DEFAULT_WINDOW_DAY_COUNT = 14;

/** The rules of a draft. listPublishErrors adds those of a published campaign. */
export const campaignSchema = z
  .object({
    title: z.string().trim().min(1, "Give the campaign a title."),
    focus: z.string().trim().min(1, "Say what the inspectors should look for."),
    owner_department: z.custom<OwnerDepartment>(),
    start_date: z.string(),
    end_date: z.string(),
    template_id: z.string().min(1, "Choose a checklist."),
    template_name: z.string(),
    is_for_all_vehicles: z.boolean(),
    vehicle_ids: z.array(z.string()),
    inspectors: z.array(z.custom<Inspector>()),
  })
  .refine((values) => values.end_date >= values.start_date, {
    path: ["end_date"],
    error: "The last day cannot be before the first day.",
  });

export type CampaignValues = z.infer<typeof campaignSchema>;

export function buildNewCampaignValues(): CampaignValues {
  const today = getToday();
  return {
    title: "",
    focus: "",
    owner_department: "workshop",
    start_date: today,
    end_date: addDays(today, DEFAULT_WINDOW_DAY_COUNT - 1),
    template_id: "",
    template_name: "",
    is_for_all_vehicles: true,
    vehicle_ids: [],
    inspectors: [],
  };
}

export function toCampaignValues(campaign: Campaign): CampaignValues {
  return {
    title: campaign.title,
    focus: campaign.focus,
    owner_department: campaign.owner_department,
    start_date: campaign.start_date,
    end_date: campaign.end_date,
    template_id: campaign.template_id,
    template_name: campaign.template_name,
    is_for_all_vehicles: campaign.vehicle_ids === null,
    vehicle_ids: campaign.vehicle_ids ?? [],
    inspectors: campaign.inspectors,
  };
}

export function toCampaignRequest(values: CampaignValues): CampaignCreateRequest {
  return {
    title: values.title,
    focus: values.focus,
    owner_department: values.owner_department,
    start_date: values.start_date,
    end_date: values.end_date,
    template_id: values.template_id,
    vehicle_ids: values.is_for_all_vehicles ? null : values.vehicle_ids,
    inspector_ids: values.inspectors.map((inspector) => inspector.id),
  };
}

interface PublishError {
  fieldName: keyof CampaignValues;
  message: string;
}

export function listPublishErrors(values: CampaignValues): PublishError[] {
  const errors: PublishError[] = [];
  if (!values.is_for_all_vehicles && values.vehicle_ids.length === 0) {
    errors.push({ fieldName: "vehicle_ids", message: "Choose at least one vehicle." });
  }
  if (values.inspectors.length === 0) {
    errors.push({ fieldName: "inspectors", message: "Choose at least one inspector." });
  }
  return errors;
}
