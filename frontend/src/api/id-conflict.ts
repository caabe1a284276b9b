import { toApiError } from "./api-error";

/** Whether an earlier attempt, whose reply was lost, stored a record with the same id and other values. */
export function isIdConflict(error: unknown): boolean {
  return toApiError(error).code === "id_conflict";
}
