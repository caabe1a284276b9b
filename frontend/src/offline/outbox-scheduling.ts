import type { ApiError } from "@/api/api-error";

import type { OutboxEntry, OutboxHandler } from "./outbox-types";

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

export type OutboxBatch = [OutboxEntry, ...OutboxEntry[]];

/** Whether the server rejected the entry itself, so that sending it unchanged cannot succeed. */
export function isRefusal({ status, code }: ApiError): boolean {
  if (status === null || status >= 500) return false;
  return status !== 401 && status !== 429 && code !== "privacy_notice_required";
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** Returns the oldest entries that can be sent now. `entries` is ordered by sequence. */
export function findNextBatch(
  entries: OutboxEntry[],
  busyKeys: Iterable<string>,
  getHandler: (kind: string) => OutboxHandler,
): OutboxBatch | null {
  const unsentEntries = entries.filter((entry) => entry.status !== "sent");
  const unsentIds = new Set(unsentEntries.map((entry) => entry.id));
  const blockedKeys = new Set(busyKeys);

  for (const entry of unsentEntries) {
    if (blockedKeys.has(entry.orderingKey)) continue;
    const handler = getHandler(entry.kind);
    if (entry.status === "refused") {
      if (handler.isBlockingWhenRefused) blockedKeys.add(entry.orderingKey);
    } else if (entry.dependencyId && unsentIds.has(entry.dependencyId)) {
      blockedKeys.add(entry.orderingKey);
    } else {
      return extendBatch(entry, unsentEntries, handler.maxBatchSize ?? 1);
    }
  }
  return null;
}

function extendBatch(firstEntry: OutboxEntry, entries: OutboxEntry[], maxBatchSize: number): OutboxBatch {
  const batch: OutboxBatch = [firstEntry];
  for (const entry of entries.slice(entries.indexOf(firstEntry) + 1)) {
    if (entry.orderingKey !== firstEntry.orderingKey) continue;
    if (batch.length === maxBatchSize || entry.kind !== firstEntry.kind || entry.status !== "pending") break;
    batch.push(entry);
  }
  return batch;
}

/** Returns the ids of the refused entries, and of the entries that cannot be sent before one of them. */
export function findBlockedIds(entries: OutboxEntry[], getHandler: (kind: string) => OutboxHandler): Set<string> {
  const blockedIds = new Set<string>();
  const blockedKeys = new Set<string>();
  for (const { id, kind, status, orderingKey, dependencyId } of entries) {
    if (status === "refused" && getHandler(kind).isBlockingWhenRefused) blockedKeys.add(orderingKey);
    const isDependencyBlocked = dependencyId !== undefined && blockedIds.has(dependencyId);
    if (status === "refused" || blockedKeys.has(orderingKey) || isDependencyBlocked) blockedIds.add(id);
  }
  return blockedIds;
}
