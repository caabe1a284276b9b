import type { OfflineFeature } from "@/offline/offline-feature";

import { openRequestsResource } from "./open-requests";

export const commuteRequestsOfflineFeature: OfflineFeature = { resources: [openRequestsResource], outboxHandlers: [] };
