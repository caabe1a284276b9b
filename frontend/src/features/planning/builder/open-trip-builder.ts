import { router } from "expo-router";

import type { CommuteRequest } from "@/api/generated";

export function openTripBuilder(commuteRequests: Pick<CommuteRequest, "id">[]): void {
  router.push({ pathname: "/trip/new", params: { requestIds: commuteRequests.map(({ id }) => id).join(",") } });
}
