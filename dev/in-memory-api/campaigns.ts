import { http } from "msw";

import type {
  Campaign,
  CampaignCounts,
  CampaignCreateRequest,
  CampaignTarget,
  Inspector,
  PatchedCampaignFieldsRequest,
  Vehicle,
} from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithNoContent, replyWithPage, replyWithRow } from "./replies";

type TargetRow = CampaignTarget & { id: string };

export const INSPECTOR: Inspector = { id: "inspector", name: "Grace Obi", hub_name: "North Hub" };

export function buildCampaign(overrides: Partial<Campaign> = {}): Campaign {
  return {
    id: "campaign-1",
    title: "Rainy season tyres",
    focus: "Tread and sidewalls.",
    owner_department: "hse",
    owner_name: "Martin Osei",
    status: "active",
    start_date: "2027-01-04",
    end_date: "2027-01-15",
    has_started: true,
    remaining_day_count: 7,
    template_id: "tyre-template",
    template_name: "Tyre check",
    inspected_count: 18,
    target_count: 24,
    inspectors: [INSPECTOR],
    vehicle_ids: null,
    findings: { defect_count: 5, open_defect_count: 3, out_of_service_vehicles: [] },
    ...overrides,
  };
}

export function buildTarget(vehicle: Vehicle, overrides: Partial<CampaignTarget> = {}): TargetRow {
  return {
    id: vehicle.id,
    vehicle: { ...vehicle, is_out_of_service: false },
    inspected_at: null,
    inspection_id: null,
    defect_count: null,
    ...overrides,
  };
}

export const campaigns = createCollection<Campaign & { isDiscarded?: boolean }>();
export const campaignTargets = createCollection<TargetRow>();

function listCampaigns(status: string | null): Campaign[] {
  return campaigns.listRows().filter((row) => !row.isDiscarded && (!status || row.status === status));
}

function saveCampaign(id: unknown, changes: Partial<Campaign> & { isDiscarded?: boolean }): Campaign {
  const campaign = buildCampaign({ ...campaigns.findRow(id), ...changes });
  campaigns.saveRows(campaign);
  return campaign;
}

export const campaignHandlers = [
  http.get(buildApiUrl("/campaigns"), ({ request }) =>
    replyWithPage(listCampaigns(new URL(request.url).searchParams.get("status"))),
  ),
  http.get(buildApiUrl("/campaigns/counts"), () =>
    replyWithRow({
      active_count: listCampaigns("active").length,
      draft_count: listCampaigns("draft").length,
      ended_count: listCampaigns("ended").length,
    } satisfies CampaignCounts),
  ),
  http.get(buildApiUrl("/campaigns/:id"), ({ params }) => replyWithRow(campaigns.findRow(params.id))),
  http.get(buildApiUrl("/campaigns/:id/targets"), ({ request }) => {
    const isInspected = new URL(request.url).searchParams.get("is_inspected") === "true";
    return replyWithPage(campaignTargets.listRows().filter((row) => Boolean(row.inspected_at) === isInspected));
  }),
  http.post<never, CampaignCreateRequest>(buildApiUrl("/campaigns"), async ({ request }) => {
    const body = await request.json();
    return replyWithRow(saveCampaign(body.id, { ...body, status: "draft", inspected_count: 0 }));
  }),
  http.patch<{ id: string }, PatchedCampaignFieldsRequest>(buildApiUrl("/campaigns/:id"), async ({ params, request }) =>
    replyWithRow(saveCampaign(params.id, await request.json())),
  ),
  http.post(buildApiUrl("/campaigns/:id/publish"), ({ params }) =>
    replyWithRow(saveCampaign(params.id, { status: "active" })),
  ),
  http.post(buildApiUrl("/campaigns/:id/discard"), ({ params }) => {
    saveCampaign(params.id, { isDiscarded: true });
    return replyWithNoContent();
  }),
  http.get(buildApiUrl("/inspectors"), () => replyWithPage([INSPECTOR])),
];
