import type { OfflineFeature } from "@/offline/offline-feature";

import { startSaveRecovery } from "./recording/draft-recovery";
import { segmentEventHandler, segmentPhotoHandler } from "./recording/outbox-handlers";
import { assignedJourneysResource } from "./recording/use-assigned-journeys";

export const journeysOfflineFeature: OfflineFeature = {
  resources: [assignedJourneysResource],
  outboxHandlers: [segmentEventHandler, segmentPhotoHandler],
  startBackgroundWork: startSaveRecovery,
};
