import { http, HttpResponse } from "msw";

import type {
  CampaignWorklist,
  ChecklistItem,
  DefectCounts,
  DefectDetail,
  InspectedVehicle,
  Inspection,
  InspectionCreateRequest,
  OpenDefect,
  VehicleWorklist,
  WorklistCampaign,
  WorklistVehicle,
} from "@/api/generated";

import { TREAD_ITEM } from "./checklists";
import { createCollection } from "./collection";
import { VAN } from "./company";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";

const YESTERDAY_MORNING = "2027-01-07T09:00:00+05:30";
const INSPECTED_VAN: InspectedVehicle = { ...VAN, is_out_of_service: false };

export function buildWorklistVehicle(overrides: Partial<WorklistVehicle> = {}): WorklistVehicle {
  return {
    ...VAN,
    routine_due_date: "2027-01-05",
    last_routine_inspection_at: "2026-12-06T09:00:00+05:30",
    odometer_km: 84_210,
    odometer_read_at: "2026-12-06T09:00:00+05:30",
    open_defects: [],
    ...overrides,
  };
}

export function buildWorklistCampaign(overrides: Partial<WorklistCampaign> = {}): WorklistCampaign {
  return {
    id: "tyre-campaign",
    title: "Rainy season tyres",
    focus: "Tread on every vehicle.",
    owner_department: "hse",
    status: "active",
    start_date: "2027-01-04",
    end_date: "2027-01-15",
    template_id: "tyre-template",
    template_name: "Tyre check",
    inspected_count: 18,
    target_count: 19,
    has_started: true,
    remaining_day_count: 7,
    items: [TREAD_ITEM],
    remaining_vehicle_ids: [VAN.id],
    ...overrides,
  };
}

export function buildOpenDefect(item: ChecklistItem): OpenDefect {
  return { ...item, id: `${item.code}-defect`, remark_excerpt: "Worn out.", opened_at: YESTERDAY_MORNING };
}

export function buildDefect(item: ChecklistItem, overrides: Partial<DefectDetail> = {}): DefectDetail {
  const report = {
    inspection_id: "inspection-1",
    inspector_name: "Grace Obi",
    remark: "Worn out.",
    photo_id: "photo-1",
  };
  return {
    ...buildOpenDefect(item),
    ...report,
    vehicle: INSPECTED_VAN,
    is_open: true,
    closed_at: null,
    reports: [{ ...report, inspected_at: YESTERDAY_MORNING, is_critical: item.is_critical }],
    closing_inspection_id: null,
    closing_inspector_name: null,
    ...overrides,
  };
}

export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  return {
    id: "inspection-1",
    vehicle: INSPECTED_VAN,
    kind: "routine",
    template_id: "routine",
    template_name: "Routine inspection",
    campaign_id: null,
    campaign_title: null,
    inspector_id: "inspector",
    inspector_name: "Grace Obi",
    inspected_at: YESTERDAY_MORNING,
    submitted_at: YESTERDAY_MORNING,
    odometer_km: 84_210,
    defect_count: 0,
    critical_defect_count: 0,
    vehicle_effect: "kept_in_service",
    is_effect_superseded: false,
    signature_name: "Grace Obi",
    results: [],
    closed_defects: [],
    open_defects: [],
    ...overrides,
  };
}

export const worklistVehicles = createCollection([buildWorklistVehicle()]);
export const worklistCampaigns = createCollection<WorklistCampaign>();
export const inspections = createCollection<Inspection>();
export const defects = createCollection<DefectDetail>();

function countDefects(): DefectCounts {
  const openDefects = defects.listRows().filter((defect) => defect.is_open);
  return {
    open_count: openDefects.length,
    open_critical_count: openDefects.filter((defect) => defect.is_critical).length,
    closed_count: defects.listRows().length - openDefects.length,
    out_of_service_count: worklistVehicles.listRows().filter(({ status }) => status === "out_of_service").length,
  };
}

export const inspectionHandlers = [
  http.get(buildApiUrl("/inspection-worklist/vehicles"), () =>
    replyWithRow({ vehicles: worklistVehicles.listRows() } satisfies VehicleWorklist),
  ),
  http.get(buildApiUrl("/inspection-worklist/campaigns"), () =>
    replyWithRow({ campaigns: worklistCampaigns.listRows() } satisfies CampaignWorklist),
  ),
  http.get(buildApiUrl("/vehicles/:id/inspection-status"), ({ params }) =>
    replyWithRow(worklistVehicles.findRow(params.id)),
  ),
  http.get(buildApiUrl("/inspections"), () => replyWithPage(inspections.listRows())),
  http.post<never, InspectionCreateRequest>(buildApiUrl("/inspections"), async ({ request }) => {
    const body = await request.json();
    const results = body.results.map((answer) => ({
      is_critical: false,
      remark: "",
      photo_id: null,
      defect_id: null,
      ...answer,
    }));
    const inspection = buildInspection({ ...body, results });
    inspections.saveRows(inspection);
    return replyWithRow(inspection);
  }),
  http.get(buildApiUrl("/inspections/:id"), ({ params }) => replyWithRow(inspections.findRow(params.id))),
  http.get(
    buildApiUrl("/inspections/:id/photos/:photoId"),
    () => new HttpResponse("jpeg", { headers: { "Content-Type": "image/jpeg" } }),
  ),
  http.get(buildApiUrl("/defects"), ({ request }) => {
    const isOpen = new URL(request.url).searchParams.get("is_open");
    return replyWithPage(defects.listRows().filter((defect) => isOpen === null || String(defect.is_open) === isOpen));
  }),
  http.get(buildApiUrl("/defects/counts"), () => replyWithRow(countDefects())),
  http.get(buildApiUrl("/defects/:id"), ({ params }) => replyWithRow(defects.findRow(params.id))),
];
