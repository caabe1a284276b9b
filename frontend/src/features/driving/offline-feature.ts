import type { OfflineFeature } from "@/offline/offline-feature";

export const drivingOfflineFeature: OfflineFeature = { resources: [], outboxHandlers: [] };
