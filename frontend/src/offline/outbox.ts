import { toApiError } from "@/api/api-error";
import { getNow } from "@/utils/clock";
import { buildStorageKey, readStoredValues, removeStoredValue, writeStoredValue } from "@/utils/storage";

import { findNextBatch, getRetryDelayMs, isRefusal, type OutboxBatch } from "./outbox-scheduling";
import type { NewOutboxEntry, OutboxEntry, OutboxHandler } from "./outbox-types";

// Phones open at most 4 or 5 connections to one host, and screens need one of them.
const MAX_CONCURRENT_SEND_COUNT = 3;
const SENT_ENTRY_RETENTION_MS = 48 * 60 * 60 * 1000;

interface OutboxOptions {
  userId: string;
  getHandler(kind: string): OutboxHandler;
  sendBatch(batch: OutboxBatch): Promise<unknown>;
  deletePhoto(path: string): Promise<void>;
  onChange(entries: OutboxEntry[]): void;
}

/** One user's durable queue of writes. Every change reaches storage before it reaches `onChange`. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private nextSequence = 0;
  private isClosed = false;
  private readonly activeBatchByKey = new Map<string, OutboxBatch>();
  /** Keys whose last send failed. They wait for the retry timer. */
  private readonly failedKeys = new Set<string>();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: OutboxOptions) {}

  async open(): Promise<void> {
    const entries = await readStoredValues<OutboxEntry>(buildStorageKey("outbox", this.options.userId));
    this.setEntries(entries);
    this.nextSequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the entry is in storage. */
  async addEntry(kind: string, newEntry: NewOutboxEntry): Promise<void> {
    const replacedEntry = this.entries.find((entry) => entry.id === newEntry.id);
    if (replacedEntry && replacedEntry.status !== "refused") return;
    await this.saveEntry({
      ...newEntry,
      kind,
      userId: this.options.userId,
      sequence: replacedEntry?.sequence ?? this.nextSequence++,
      createdAt: replacedEntry?.createdAt ?? getNow().toISOString(),
      status: "pending",
    });
    this.failedKeys.delete(newEntry.orderingKey);
    this.startSends();
  }

  async discardEntry(entryId: string): Promise<void> {
    const dependents = this.entries.filter((entry) => entry.dependencyId === entryId);
    for (const entry of [...dependents, ...this.entries.filter(({ id }) => id === entryId)]) {
      await this.removeEntries([entry]);
      await this.deletePhotos(entry);
    }
    this.startSends();
  }

  /** Retries every waiting entry without waiting for the timer. */
  sendNow(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.failedKeys.clear();
    this.startSends();
  }

  private startSends(): void {
    while (!this.isClosed && this.activeBatchByKey.size < MAX_CONCURRENT_SEND_COUNT) {
      const batch = findNextBatch(this.entries, this.listBusyKeys(), this.options.getHandler);
      if (!batch) return;
      this.activeBatchByKey.set(batch[0].orderingKey, batch);
      void this.processBatch(batch);
    }
  }

  /** Photos upload one entry at a time, so slow uploads cannot occupy every connection. */
  private listBusyKeys(): string[] {
    const hasUnsentPhotos = (entry: OutboxEntry): boolean =>
      entry.status === "pending" && Boolean(entry.photos?.length);
    const isUploading = [...this.activeBatchByKey.values()].some(([entry]) => hasUnsentPhotos(entry));
    const uploadKeys = isUploading ? this.entries.filter(hasUnsentPhotos).map((entry) => entry.orderingKey) : [];
    return [...this.activeBatchByKey.keys(), ...this.failedKeys, ...uploadKeys];
  }

  private async processBatch(batch: OutboxBatch): Promise<void> {
    const { orderingKey } = batch[0];
    try {
      const outcome = await this.sendBatch(batch);
      // A later Outbox may own the storage by now. It repeats the send, which is idempotent.
      if (!this.isClosed) await this.saveOutcome(batch, outcome);
      this.failureCount = 0;
    } catch {
      this.failedKeys.add(orderingKey);
      this.scheduleRetry();
    }
    this.activeBatchByKey.delete(orderingKey);
    this.startSends();
  }

  /** Rejects if the batch should be retried. */
  private async sendBatch(batch: OutboxBatch): Promise<Partial<OutboxEntry>> {
    try {
      await this.options.sendBatch(batch);
      return { status: "sent", sentAtMs: Date.now() };
    } catch (cause) {
      const error = toApiError(cause);
      if (!isRefusal(error)) throw cause;
      return { status: "refused", error };
    }
  }

  private async saveOutcome(batch: OutboxBatch, outcome: Partial<OutboxEntry>): Promise<void> {
    if (this.options.getHandler(batch[0].kind).isTransient) return this.removeEntries(batch);
    for (const entry of batch) {
      await this.saveEntry({ ...entry, ...outcome });
      if (outcome.status === "sent") await this.deletePhotos(entry);
    }
    const cutoffMs = Date.now() - SENT_ENTRY_RETENTION_MS;
    await this.removeEntries(this.entries.filter(({ sentAtMs }) => sentAtMs !== undefined && sentAtMs < cutoffMs));
  }

  private scheduleRetry(): void {
    if (this.isClosed || this.retryTimer) return;
    this.retryTimer = setTimeout(() => this.sendNow(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private async saveEntry(savedEntry: OutboxEntry): Promise<void> {
    await writeStoredValue(buildStorageKey("outbox", savedEntry.userId, savedEntry.id), savedEntry);
    this.setEntries([...this.entries.filter((entry) => entry.id !== savedEntry.id), savedEntry]);
  }

  private async removeEntries(removedEntries: OutboxEntry[]): Promise<void> {
    if (removedEntries.length === 0) return;
    await Promise.all(removedEntries.map(({ userId, id }) => removeStoredValue(buildStorageKey("outbox", userId, id))));
    const removedIds = new Set(removedEntries.map((entry) => entry.id));
    this.setEntries(this.entries.filter((entry) => !removedIds.has(entry.id)));
  }

  private async deletePhotos({ photos = [] }: OutboxEntry): Promise<void> {
    await Promise.allSettled(photos.map((photo) => this.options.deletePhoto(photo.path)));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
    if (!this.isClosed) this.options.onChange(this.entries);
  }
}
