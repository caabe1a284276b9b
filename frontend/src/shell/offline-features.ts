import { commuteRequestsOfflineFeature } from "@/features/commute-requests/offline-feature";
import { drivingOfflineFeature } from "@/features/driving/offline-feature";
import { inspectionsOfflineFeature } from "@/features/inspections/offline-feature";
import { journeysOfflineFeature } from "@/features/journeys/offline-feature";
import type { OfflineFeature } from "@/offline/offline-feature";

export const OFFLINE_FEATURES: OfflineFeature[] = [
  commuteRequestsOfflineFeature,
  drivingOfflineFeature,
  journeysOfflineFeature,
  inspectionsOfflineFeature,
];
