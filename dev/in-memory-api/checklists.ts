import { http } from "msw";

import type { ChecklistItem, ChecklistTemplate } from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";

export const BRAKES_ITEM: ChecklistItem = { code: "service_brakes", label: "Service brakes", is_critical: true };
export const HORN_ITEM: ChecklistItem = { code: "horn", label: "Horn", is_critical: false };
export const TREAD_ITEM: ChecklistItem = { code: "tread_depth", label: "Tread depth", is_critical: false };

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

/** Its id makes the detail handler serve it at /checklist-templates/routine. */
export function buildRoutineTemplate(items = [BRAKES_ITEM, HORN_ITEM]): ChecklistTemplate {
  return buildTemplate({ id: "routine", name: "Routine inspection", is_routine: true, items });
}

export const templates = createCollection([buildRoutineTemplate(), buildTemplate()]);

function saveTemplate(id: unknown, changes: Partial<ChecklistTemplate>): ChecklistTemplate {
  const template = buildTemplate({ ...templates.findRow(id), ...changes });
  templates.saveRows(template);
  return template;
}

export const checklistHandlers = [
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
