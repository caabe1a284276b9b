import { useEffect, useRef } from "react";

import { api, type LiveBoard, type LiveState, type LiveStop, type TripSummary } from "@/api/generated";
import { useSocketEvent } from "@/api/use-socket-event";
import { useAppDispatch } from "@/hooks/use-store";
import type { AppThunk } from "@/shell/store";

// A large hub sends many positions a second, and each cache write renders the board and its map.
const FLUSH_INTERVAL_MS = 1000;

export function listBoardTrips(board: LiveBoard): TripSummary[] {
  return [...board.attention_trips, ...board.running_trips, ...board.upcoming_trips];
}

/** Mutates the drafts `trip` and `stops`, unless a poll has already brought a later state than `live`. */
function applyLiveState(live: LiveState | undefined, trip: TripSummary, stops: LiveStop[] = []): void {
  if (!live?.position || trip.status !== "in_progress") return;
  if (trip.position && Date.parse(trip.position.recorded_at) >= Date.parse(live.position.recorded_at)) return;

  trip.position = live.position;
  for (const stop of [trip.route.next_stop, ...stops]) {
    const liveStop = live.stops.find(({ sequence }) => sequence === stop?.sequence);
    if (stop && liveStop) stop.estimated_arrival_at = liveStop.estimated_arrival_at;
  }
}

function writeLiveStates(liveByTripId: Map<string, LiveState>): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.updateQueryData("getLiveBoard", undefined, (board) => {
        listBoardTrips(board).forEach((trip) => applyLiveState(liveByTripId.get(trip.id), trip));
      }),
    );
    for (const [tripId, live] of liveByTripId) {
      dispatch(api.util.updateQueryData("getTrip", { tripId }, (trip) => applyLiveState(live, trip, trip.stops)));
    }
  };
}

/** Writes the socket's positions into the cached board and trips, so that markers move without another call. */
export function useLivePositions(): void {
  const dispatch = useAppDispatch();
  const pendingStatesRef = useRef(new Map<string, LiveState>());

  useSocketEvent((event) => {
    if (event.type === "position") pendingStatesRef.current.set(event.trip_id, event.live);
  });

  useEffect(() => {
    const timer = setInterval(() => {
      if (pendingStatesRef.current.size === 0) return;
      dispatch(writeLiveStates(pendingStatesRef.current));
      pendingStatesRef.current.clear();
    }, FLUSH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);
}
