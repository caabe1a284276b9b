import { skipToken, type SkipToken } from "@reduxjs/toolkit/query/react";

import { api, type CommuteRequestDetail, type GetTripLiveApiArg, type LiveState } from "@/api/generated";
import { useSocketEvent } from "@/api/use-socket-event";
import { useNow } from "@/hooks/use-now";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { useAppDispatch } from "@/hooks/use-store";

import { getTargetStopKind } from "../route-stops";
import { getTrackingStatus, selectLatestState, type TrackingStatus } from "./tracking-status";

const CLOCK_INTERVAL_MS = 5000;

const { getTripLive } = api.enhanceEndpoints({ endpoints: { getTripLive: { merge: selectLatestState } } }).endpoints;

function getQueryArgument(commuteRequest: CommuteRequestDetail | undefined): GetTripLiveApiArg | SkipToken {
  const tripId = commuteRequest?.status === "in_progress" ? commuteRequest.trip_id : null;
  return tripId ? { tripId } : skipToken;
}

/** Writes the poll's replies and the socket's positions to the cache. Neither renders the calling component. */
export function useLiveSubscription(commuteRequest: CommuteRequestDetail | undefined): void {
  const dispatch = useAppDispatch();
  const argument = getQueryArgument(commuteRequest);
  getTripLive.useQuerySubscription(argument, usePollingOptions());
  useSocketEvent((event) => {
    if (argument === skipToken || event.type !== "position" || event.trip_id !== argument.tripId) return;
    dispatch(api.util.updateQueryData("getTripLive", argument, (cached) => selectLatestState(cached, event.live)));
  });
}

/** Reads what an ancestor's useLiveSubscription cached. Every position renders the caller, so keep it a leaf. */
export function useLiveState(commuteRequest: CommuteRequestDetail): LiveState | undefined {
  return getTripLive.useQueryState(getQueryArgument(commuteRequest), {
    selectFromResult: ({ currentData }) => ({ currentData }),
  }).currentData;
}

/** Whether the live state fails to load, or targets another stop than the request in progress implies. */
export function useIsRequestOutdated(commuteRequest: CommuteRequestDetail | undefined): boolean {
  const expectedSequence = commuteRequest?.ride?.[`${getTargetStopKind(commuteRequest)}_stop`].sequence;
  return getTripLive.useQueryState(getQueryArgument(commuteRequest), {
    selectFromResult: ({ currentData, error }) => ({
      isOutdated: Boolean(error ?? (currentData && currentData.target_stop_sequence !== expectedSequence)),
    }),
  }).isOutdated;
}

interface Tracking {
  liveState: LiveState | undefined;
  trackingStatus: TrackingStatus;
  now: Date;
}

/** Adds a clock to useLiveState, because a position becomes delayed without any new data. */
export function useTracking(commuteRequest: CommuteRequestDetail): Tracking {
  const liveState = useLiveState(commuteRequest);
  const now = useNow(CLOCK_INTERVAL_MS);
  return { liveState, trackingStatus: getTrackingStatus(commuteRequest, liveState, now), now };
}
