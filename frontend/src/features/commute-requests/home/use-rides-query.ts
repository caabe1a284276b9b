import { useEffect, useEffectEvent, useRef } from "react";

import { api, type CommuteRequest, type CommuteRequestDetail } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import type { QueryState } from "@/components/query-state";

import { useOpenRequests } from "../open-requests";

export interface Rides {
  /** The request that is in progress, or else the earliest open one. */
  nextRequest: CommuteRequestDetail | undefined;
  openRequests: CommuteRequestDetail[];
  maxOpenRequestCount: number;
  isAtOpenLimit: boolean;
  pastRequests: CommuteRequest[];
  isEmpty: boolean;
}

/** Polls only the open requests. The past ones can be many pages, and change only when the open ones do. */
export function useRidesQuery(): QueryState<Rides> {
  const openQuery = useOpenRequests();
  const pastQuery = usePagedQuery(api.endpoints.listRequests, { scope: "past" }, { topics: ["requests"] });
  const openRequests = openQuery.currentData?.requests;

  const openIds = openRequests?.map(({ id }) => id).join();
  const previousOpenIdsRef = useRef(openIds);
  const refetchPastRequests = useEffectEvent(() => {
    const isFirstLoad = previousOpenIdsRef.current === undefined;
    if (!isFirstLoad || pastQuery.error) pastQuery.refetch();
  });
  useEffect(() => {
    if (openIds !== undefined && openIds !== previousOpenIdsRef.current) refetchPastRequests();
    previousOpenIdsRef.current = openIds;
  }, [openIds]);

  function buildRides(): Rides | undefined {
    if (!openQuery.currentData) return undefined;
    const { requests, max_open_request_count } = openQuery.currentData;
    // With no open request, only the past ones can tell whether the list is empty.
    if (requests.length === 0 && !pastQuery.currentData) return undefined;
    return {
      nextRequest: requests.find(({ status }) => status === "in_progress") ?? requests[0],
      openRequests: requests,
      maxOpenRequestCount: max_open_request_count,
      isAtOpenLimit: requests.length >= max_open_request_count,
      pastRequests: pastQuery.currentData ?? [],
      isEmpty: requests.length === 0 && pastQuery.currentData?.length === 0,
    };
  }

  return {
    currentData: buildRides(),
    error: pastQuery.error ?? openQuery.error,
    isFetching: pastQuery.isFetching,
    refetch: () => Promise.all([openQuery.refetch(), pastQuery.refetch()]),
    fetchNextPage: pastQuery.fetchNextPage,
  };
}
