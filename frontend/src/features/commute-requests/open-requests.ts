import { NETWORK_ERROR } from "@/api/api-error";
import { api, type CommuteRequestDetail, type OpenRequests } from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { useIsOffline } from "@/api/use-session";
import type { QueryState } from "@/components/query-state";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { selectSnapshot, useOfflineResource, type OfflineResource } from "@/offline/offline-resource";
import type { RootState } from "@/shell/store";

/** Kept on the phone, because a pickup location can have no signal. */
export const openRequestsResource: OfflineResource<OpenRequests> = {
  name: "open-requests",
  roles: ["requestor"],
  topics: ["requests"],
  // Every passenger would otherwise add this call to the live poll.
  syncIntervalMs: 0,
  fetchData: (dispatch) => fetchQuery(dispatch, api.endpoints.listOpenRequests, undefined),
};

export function selectOpenRequest(state: RootState, requestId: string): CommuteRequestDetail | undefined {
  return selectSnapshot(state, openRequestsResource)?.data.requests.find(({ id }) => id === requestId);
}

/** A requestor's screens have no SyncBanner, so a missing connection is reported as a failed refresh. */
export function useOpenRequests(): QueryState<OpenRequests> {
  const { currentData, error, ...query } = useOfflineResource(openRequestsResource, usePollingOptions());
  const networkError = useIsOffline() && currentData ? NETWORK_ERROR : undefined;
  return { ...query, currentData: currentData?.data, error: error ?? networkError };
}
