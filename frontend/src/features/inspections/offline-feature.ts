import type { OfflineFeature } from "@/offline/offline-feature";

import { inspectionHandler } from "./inspection-outbox";
import { worklistResource } from "./worklist-resource";

export const inspectionsOfflineFeature: OfflineFeature = {
  resources: [worklistResource],
  outboxHandlers: [inspectionHandler],
};
