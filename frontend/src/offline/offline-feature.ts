import type { AppStore } from "@/shell/store";

import type { OfflineResource } from "./offline-resource";
import type { OutboxHandler } from "./outbox-types";

/** What a feature that works offline registers in shell/offline-features.ts. */
export interface OfflineFeature {
  resources: OfflineResource[];
  outboxHandlers: OutboxHandler[];
  /** Runs once, outside React, after the stored session is restored. Returns a function that stops the work. */
  startBackgroundWork?(store: AppStore): () => void;
}
