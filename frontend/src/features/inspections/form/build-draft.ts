import { randomUUID } from "expo-crypto";
import { shallowEqual } from "react-redux";

import type { ChecklistItem, OpenDefect } from "@/api/generated";

import { isFail, type Answer, type DraftItem, type InspectionDraft } from "../inspection-draft";
import type { Worklist } from "../worklist-resource";

const EMPTY_ANSWER: Answer = { result: null, remark: "", photo: null, isFlaggedCritical: false };

function excludeCodes<Item extends { code: string }>(items: Item[], excludedItems: { code: string }[]): Item[] {
  const excludedCodes = new Set(excludedItems.map((item) => item.code));
  return items.filter((item) => !excludedCodes.has(item.code));
}

function buildItems(templateItems: ChecklistItem[], openDefects: OpenDefect[]): DraftItem[] {
  return [...templateItems, ...excludeCodes(openDefects, templateItems)].map(({ code, label, is_critical }) => {
    const openDefect = openDefects.find((defect) => defect.code === code) ?? null;
    const isAlwaysCritical = is_critical || Boolean(openDefect?.is_critical);
    return { code, label, isAlwaysCritical, openDefect, answer: EMPTY_ANSWER };
  });
}

/** Returns undefined if `worklist` lacks the vehicle or the campaign. */
export function buildEmptyDraft(
  worklist: Worklist,
  vehicleId: string,
  campaignId?: string,
): InspectionDraft | undefined {
  const vehicle = worklist.vehicles.find(({ id }) => id === vehicleId);
  const campaign = worklist.campaigns.find(({ id }) => id === campaignId);
  if (!vehicle || (campaignId && !campaign)) return undefined;
  return {
    id: randomUUID(),
    vehicle,
    campaign: campaign ? { id: campaign.id, title: campaign.title } : null,
    templateId: campaign?.template_id ?? worklist.routineTemplate.id,
    items: buildItems((campaign ?? worklist.routineTemplate).items, vehicle.open_defects),
    odometerText: "",
    signatureName: "",
  };
}

/** A stored pass must not close a defect that was reported, or reported again, after the inspector answered. */
function isOutdatedPass(storedItem: DraftItem, openDefect: OpenDefect | null): boolean {
  return storedItem.answer.result === "pass" && openDefect !== null && !shallowEqual(openDefect, storedItem.openDefect);
}

/** Applies the stored answers to the current checklist. A fail is kept even if its item has left the checklist. */
export function resumeDraft(storedDraft: InspectionDraft, emptyDraft: InspectionDraft): InspectionDraft {
  const items = emptyDraft.items.map((item) => {
    const storedItem = storedDraft.items.find(({ code }) => code === item.code);
    return storedItem && !isOutdatedPass(storedItem, item.openDefect) ? { ...item, answer: storedItem.answer } : item;
  });
  const removedFails = excludeCodes(storedDraft.items, items).filter(isFail);
  return {
    ...storedDraft,
    vehicle: emptyDraft.vehicle,
    templateId: emptyDraft.templateId,
    items: [...items, ...removedFails],
  };
}
