import type { OfflineFeature } from "@/offline/offline-feature";

export const journeysOfflineFeature: OfflineFeature = { resources: [], outboxHandlers: [] };
