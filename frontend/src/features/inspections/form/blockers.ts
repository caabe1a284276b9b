import { formatList } from "@/utils/format-list";
import { formatCount } from "@/utils/format-text";
import { getAttachedPhoto } from "@/widgets/photos/photo-input";

import type { Answer, InspectionDraft } from "../inspection-draft";
import { parseOdometerKm } from "./odometer";

const ITEM_INPUTS = ["answer", "remark", "photo"] as const;

type ItemInput = (typeof ITEM_INPUTS)[number];
type SignOffInput = "odometer" | "signature";

export function listMissingItemInputs({ result, remark, photo }: Answer): ItemInput[] {
  const inputs: ItemInput[] = [];
  if (result === null) inputs.push("answer");
  if (result === "fail" && remark.trim() === "") inputs.push("remark");
  if (result === "fail" && !getAttachedPhoto(photo)) inputs.push("photo");
  return inputs;
}

export function listMissingSignOffInputs({ odometerText, signatureName }: InspectionDraft): SignOffInput[] {
  const inputs: SignOffInput[] = [];
  if (parseOdometerKm(odometerText) === null) inputs.push("odometer");
  if (signatureName.trim() === "") inputs.push("signature");
  return inputs;
}

/** Returns what blocks submission next, such as "14 answers and 1 photo to go", or null if nothing does. */
export function describeBlockers(draft: InspectionDraft): string | null {
  const missingItemInputs = draft.items.flatMap((item) => listMissingItemInputs(item.answer));
  const phrases = ITEM_INPUTS.flatMap((input) => {
    const missingCount = missingItemInputs.filter((missingInput) => missingInput === input).length;
    return missingCount > 0 ? formatCount(missingCount, input) : [];
  });
  if (phrases.length > 0) return `${formatList(phrases)} to go`;

  const missingSignOffInputs = listMissingSignOffInputs(draft);
  return missingSignOffInputs.length > 0 ? `Only the ${formatList(missingSignOffInputs)} to go` : null;
}
