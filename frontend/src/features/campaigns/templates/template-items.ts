import type { ChecklistItem } from "@/api/generated";

import { MAX_ITEM_CODE_LENGTH } from "../limits";

const HASH_LENGTH = 8;

function computeHash(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (Math.imul(hash, 65599) + text.charCodeAt(index)) >>> 0;
  return hash.toString(16).padStart(HASH_LENGTH, "0");
}

/** Ignores only case and spacing, so labels in any script keep distinct codes: "Seat belts" gives "seat_belts". */
export function deriveItemCode(label: string): string {
  const code = label.normalize("NFKC").trim().toLowerCase().replace(/\s+/g, "_");
  const characters = [...code];
  if (characters.length <= MAX_ITEM_CODE_LENGTH) return code;
  return characters.slice(0, MAX_ITEM_CODE_LENGTH - HASH_LENGTH).join("") + computeHash(code);
}

function findItemByLabel(items: ChecklistItem[], label: string): ChecklistItem | undefined {
  const labelCode = deriveItemCode(label);
  return items.find((item) => deriveItemCode(item.label) === labelCode);
}

export function findItemByCode(items: ChecklistItem[], code: string | undefined): ChecklistItem | undefined {
  return items.find((item) => item.code === code);
}

/**
 * A pass closes the open defect with the same code, whichever template opened it. So a stored item keeps its code
 * when it is renamed, and an item with the label of a stored one takes that one's code.
 */
export function resolveItemCode(label: string, storedItems: ChecklistItem[], currentCode?: string): string {
  const storedItem = findItemByCode(storedItems, currentCode) ?? findItemByLabel(storedItems, label);
  return storedItem?.code ?? deriveItemCode(label);
}

export function findDuplicateItem(otherItems: ChecklistItem[], item: ChecklistItem): ChecklistItem | undefined {
  return findItemByCode(otherItems, item.code) ?? findItemByLabel(otherItems, item.label);
}

export function removeItem(items: ChecklistItem[], code: string | undefined): ChecklistItem[] {
  return items.filter((item) => item.code !== code);
}

export function insertItem(items: ChecklistItem[], item: ChecklistItem, index: number): ChecklistItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
