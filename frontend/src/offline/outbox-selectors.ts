import type { RootState } from "@/shell/store";

import type { Snapshot } from "./offline-resource";
import type { OutboxEntry, OutboxHandler } from "./outbox-types";

export function selectOutboxEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

export function selectUnsentCount(state: RootState): number {
  return state.outbox.entries.filter((entry) => entry.status !== "sent").length;
}

export function selectRefusedCount(state: RootState): number {
  return state.outbox.entries.filter((entry) => entry.status === "refused").length;
}

export function filterByHandler<Payload>(
  entries: OutboxEntry[],
  handler: OutboxHandler<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry): entry is OutboxEntry<Payload> => entry.kind === handler.kind);
}

/**
 * Whether a screen must apply `entry` on top of `snapshot`: it is unsent, or was acknowledged after the snapshot
 * was requested. The snapshot may contain it already, so applying it must be idempotent.
 */
export function isNewerThanSnapshot(entry: OutboxEntry, snapshot: Snapshot<unknown>): boolean {
  return entry.status === "pending" || (entry.sentAtMs ?? 0) >= snapshot.requestedAtMs;
}
