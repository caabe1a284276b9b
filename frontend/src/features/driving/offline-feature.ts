import type { OfflineFeature } from "@/offline/offline-feature";

import { positionHandler } from "./sharing/position-handler";
import { startPositionSharing } from "./sharing/position-sharing";
import { todayTripsResource } from "./state/today-trips";
import { tripActionHandler } from "./state/trip-action-handler";

export const drivingOfflineFeature: OfflineFeature = {
  resources: [todayTripsResource],
  outboxHandlers: [tripActionHandler, positionHandler],
  startBackgroundWork: startPositionSharing,
};
