import type { ChecklistItem, ItemResult } from "@/api/generated";

import { BRAKES_ITEM, buildRoutineTemplate, HORN_ITEM, TREAD_ITEM } from "../../../../../dev/in-memory-api/checklists";
import { buildOpenDefect, buildWorklistVehicle } from "../../../../../dev/in-memory-api/inspections";
import type { InspectionDraft } from "../inspection-draft";
import { buildEmptyDraft, resumeDraft } from "./build-draft";

function buildDraft(templateItems: ChecklistItem[], defectItems: ChecklistItem[] = []) {
  const vehicle = buildWorklistVehicle({ open_defects: defectItems.map(buildOpenDefect) });
  const worklist = { vehicles: [vehicle], campaigns: [], routineTemplate: buildRoutineTemplate(templateItems) };
  return buildEmptyDraft(worklist, vehicle.id)!;
}

function answerAllItems(draft: InspectionDraft, result: ItemResult) {
  return { ...draft, items: draft.items.map((item) => ({ ...item, answer: { ...item.answer, result } })) };
}

function getResultByCode({ items }: InspectionDraft) {
  return Object.fromEntries(items.map((item) => [item.code, item.answer.result]));
}

test("open defects with other codes follow the template's items", () => {
  const draft = buildDraft([BRAKES_ITEM, HORN_ITEM], [TREAD_ITEM, BRAKES_ITEM]);

  expect(draft.items.map((item) => item.code)).toEqual(["service_brakes", "horn", "tread_depth"]);
});

test("an open critical defect makes its item critical", () => {
  const draft = buildDraft([HORN_ITEM], [{ ...HORN_ITEM, is_critical: true }]);

  expect(draft.items).toMatchObject([{ isAlwaysCritical: true }]);
});

test("a resumed draft gains the items that were added to the template", () => {
  const storedDraft = answerAllItems(buildDraft([HORN_ITEM]), "pass");

  const draft = resumeDraft(storedDraft, buildDraft([BRAKES_ITEM, HORN_ITEM]));

  expect(getResultByCode(draft)).toEqual({ service_brakes: null, horn: "pass" });
});

test("a resumed draft keeps a fail whose item was removed from the template", () => {
  const storedDraft = answerAllItems(buildDraft([HORN_ITEM]), "fail");

  const draft = resumeDraft(storedDraft, buildDraft([BRAKES_ITEM]));

  expect(getResultByCode(draft)).toEqual({ service_brakes: null, horn: "fail" });
});

test("a resumed draft drops a pass that precedes a newly reported defect", () => {
  const storedDraft = answerAllItems(buildDraft([BRAKES_ITEM, HORN_ITEM], [HORN_ITEM]), "pass");

  const draft = resumeDraft(storedDraft, buildDraft([BRAKES_ITEM, HORN_ITEM], [BRAKES_ITEM, HORN_ITEM]));

  expect(getResultByCode(draft)).toEqual({ service_brakes: null, horn: "pass" });
});

test("a resumed draft drops a pass whose defect has since become critical", () => {
  const storedDraft = answerAllItems(buildDraft([HORN_ITEM], [HORN_ITEM]), "pass");

  const draft = resumeDraft(storedDraft, buildDraft([HORN_ITEM], [{ ...HORN_ITEM, is_critical: true }]));

  expect(getResultByCode(draft)).toEqual({ horn: null });
});
