import { http } from "msw";

import type {
  Campaign,
  CampaignCounts,
  CampaignCreateRequest,
  CampaignTarget,
  ChecklistTemplate,
  Inspector,
  PatchedCampaignFieldsRequest,
  Vehicle,
} from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithNoContent, replyWithPage, replyWithRow } from "./replies";

type TargetRow = CampaignTarget & { id: string };

export const INSPECTOR: Inspector = { id: "inspector", name: "Grace Obi", hub_name: "North Hub" };

export function buildTemplate(overrides: Partial<ChecklistTemplate> = {}): ChecklistTemplate {
  const items = overrides.items ?? [
    { code: "tread_depth", label: "Tread depth", is_critical: true },
    { code: "spare_tyre", label: "Spare tyre and jack", is_critical: false },
  ];
  return {
    id: "tyre-template",
    name: "Tyre check",
    is_routine: false,
    is_active: true,
    ...overrides,
    items,
    item_count: items.length,
    critical_item_count: items.filter((item) => item.is_critical).length,
  };
}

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

const ROUTINE_TEMPLATE = buildTemplate({
  id: "routine",
  name: "Routine inspection",
  is_routine: true,
  items: [
    { code: "service_brakes", label: "Brakes", is_critical: true },
    { code: "horn", label: "Horn", is_critical: false },
  ],
});

export const campaigns = createCollection<Campaign & { isDiscarded?: boolean }>();
export const campaignTargets = createCollection<TargetRow>();
export const templates = createCollection([ROUTINE_TEMPLATE, buildTemplate()]);

function listCampaigns(status: string | null): Campaign[] {
  return campaigns.listRows().filter((row) => !row.isDiscarded && (!status || row.status === status));
}

function saveCampaign(id: unknown, changes: Partial<Campaign> & { isDiscarded?: boolean }): Campaign {
  const campaign = buildCampaign({ ...campaigns.findRow(id), ...changes });
  campaigns.saveRows(campaign);
  return campaign;
}

function saveTemplate(id: unknown, changes: Partial<ChecklistTemplate>): ChecklistTemplate {
  const template = buildTemplate({ ...templates.findRow(id), ...changes });
  templates.saveRows(template);
  return template;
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
  http.get(buildApiUrl("/checklist-templates"), () => replyWithPage(templates.listRows())),
  http.get(buildApiUrl("/checklist-templates/:id"), ({ params }) => replyWithRow(templates.findRow(params.id))),
  http.post<never, Partial<ChecklistTemplate>>(buildApiUrl("/checklist-templates"), async ({ request }) => {
    const body = await request.json();
    return replyWithRow(saveTemplate(body.id, body));
  }),
  http.put<{ id: string }, Partial<ChecklistTemplate>>(
    buildApiUrl("/checklist-templates/:id"),
    async ({ params, request }) => replyWithRow(saveTemplate(params.id, await request.json())),
  ),
];
