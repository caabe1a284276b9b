import { useGetTripQuery, type Trip } from "@/api/generated";
import type { QueryState } from "@/components/query-state";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { useAppSelector } from "@/hooks/use-store";
import { useOfflineResource } from "@/offline/offline-resource";

import { selectTodayTrips, todayTripsResource } from "./today-trips";

export function useTodayTrips(): QueryState<Trip[]> {
  const snapshotQuery = useOfflineResource(todayTripsResource, usePollingOptions());
  const trips = useAppSelector(selectTodayTrips);
  return { ...snapshotQuery, currentData: snapshotQuery.currentData && trips };
}

/** Reads one of today's trips from the phone, and any other trip from the server. */
export function useDriverTrip(tripId: string): QueryState<Trip> {
  const todayQuery = useTodayTrips();
  const todayTrip = todayQuery.currentData?.find((trip) => trip.id === tripId);
  const serverQuery = useGetTripQuery({ tripId }, { skip: todayTrip !== undefined, ...usePollingOptions() });
  return todayTrip ? { ...todayQuery, currentData: todayTrip } : serverQuery;
}
