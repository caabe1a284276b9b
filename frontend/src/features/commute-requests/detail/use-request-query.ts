import { useEffect } from "react";

import { api, type CommuteRequestDetail } from "@/api/generated";
import type { QueryState } from "@/components/query-state";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { useAppSelector } from "@/hooks/use-store";

import { selectOpenRequest } from "../open-requests";
import { useIsRequestOutdated } from "../tracking/use-live-state";

const { getRequest } = api.endpoints;

/** Falls back on the stored snapshot, so that an open request appears at once, even without a connection. */
export function useRequestQuery(requestId: string): QueryState<CommuteRequestDetail> {
  const { currentData, error, isFetching } = getRequest.useQueryState({ requestId });
  const storedRequest = useAppSelector((state) => selectOpenRequest(state, requestId));
  const commuteRequest = currentData ?? storedRequest;

  // During the ride, the poll of the live state is cheaper and reveals each change of the request.
  const isOutdated = useIsRequestOutdated(commuteRequest);
  const isPollPaused = commuteRequest?.status === "in_progress" && !isOutdated && !error;
  const { refetch } = getRequest.useQuerySubscription({ requestId }, usePollingOptions(isPollPaused ? 0 : undefined));
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return { currentData: commuteRequest, error, isFetching, refetch };
}
