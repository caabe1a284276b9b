import type { CommuteRequestDetail, LiveState } from "@/api/generated";

const MAX_POSITION_AGE_MS = 2 * 60_000;

export type TrackingStatus = "waiting" | "live" | "delayed";

/** For a request that is in progress. Until the first position, the age counts from its latest status change. */
export function getTrackingStatus(
  commuteRequest: CommuteRequestDetail,
  liveState: LiveState | undefined,
  now: Date,
): TrackingStatus {
  const lastSeenAt = liveState?.position?.recorded_at ?? commuteRequest.status_changes.at(-1)?.occurred_at;
  if (!liveState || !lastSeenAt) return "waiting";
  if (now.getTime() - Date.parse(lastSeenAt) > MAX_POSITION_AGE_MS) return "delayed";
  return liveState.position ? "live" : "waiting";
}

function getPositionTimeMs({ position }: LiveState): number {
  return position ? Date.parse(position.recorded_at) : 0;
}

/** A poll's reply and a socket event can arrive in either order. A state with no stops ends the tracking. */
export function selectLatestState(cachedState: LiveState, receivedState: LiveState): LiveState {
  const hasEnded = receivedState.stops.length === 0;
  return hasEnded || getPositionTimeMs(receivedState) >= getPositionTimeMs(cachedState) ? receivedState : cachedState;
}
