import type { OfflineFeature } from "@/offline/offline-feature";

export const inspectionsOfflineFeature: OfflineFeature = { resources: [], outboxHandlers: [] };
