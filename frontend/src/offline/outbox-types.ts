import type { Href } from "expo-router";

import type { ApiError } from "@/api/api-error";
import type { AppDispatch } from "@/shell/store";

/** A photo in the document directory. `id` becomes its id on the server. */
export interface LocalPhoto {
  id: string;
  path: string;
}

export interface NewOutboxEntry<Payload = unknown> {
  /** Enqueueing the id of a refused entry replaces that entry and keeps its position. */
  id: string;
  /** Entries with one key are sent one at a time, oldest first, and never delay another key. */
  orderingKey: string;
  payload: Payload;
  /** Deleted from the phone once the entry is sent or discarded. */
  photos?: LocalPhoto[];
  /** An entry with another key that must be sent first. Discarding that entry discards this one. */
  dependencyId?: string;
}

/** A write stored on the phone until the server acknowledges it. */
export interface OutboxEntry<Payload = unknown> extends NewOutboxEntry<Payload> {
  kind: string;
  userId: string;
  sequence: number;
  createdAt: string;
  status: "pending" | "refused" | "sent";
  error?: ApiError;
  /** On the phone's clock. */
  sentAtMs?: number;
}

export interface SendContext {
  /** Throws once the entry's author is no longer the signed-in user. */
  dispatch: AppDispatch;
  uploadPhoto(photo: LocalPhoto): Promise<void>;
}

/** How one kind of write is sent and shown. `kind` and the payload's shape are stored data. */
export interface OutboxHandler<Payload = unknown> {
  kind: string;
  /** Must be idempotent. It receives one payload unless `maxBatchSize` is set. */
  sendPayloads(payloads: [Payload, ...Payload[]], context: SendContext): Promise<unknown>;
  describePayload(payload: Payload): { title: string; detail?: string };
  /** The screen on which the user corrects a refused entry. */
  getFixHref?(entry: OutboxEntry<Payload>): Href;
  /** Consecutive entries of this kind under one key are sent together. */
  maxBatchSize?: number;
  /** Not listed for the user, and deleted as soon as it is sent or refused. */
  isTransient?: boolean;
  /** While an entry of this kind is refused, later entries under its key wait. */
  isBlockingWhenRefused?: boolean;
}
