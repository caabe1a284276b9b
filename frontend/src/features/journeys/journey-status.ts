import type { Journey } from "@/api/generated";

export function isJourneyOpen({ status }: Journey): boolean {
  return status === "dispatched" || status === "in_progress";
}
