import { createSelector } from "@reduxjs/toolkit";

import { api, type Trip } from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { selectSnapshot, type OfflineResource, type Snapshot } from "@/offline/offline-resource";
import { filterByHandler, isNewerThanSnapshot, selectOutboxEntries } from "@/offline/outbox-selectors";
import type { RootState } from "@/shell/store";

import { applyTripActions } from "./apply-trip-actions";
import { tripActionHandler } from "./trip-action-handler";

export const todayTripsResource: OfflineResource<Trip[]> = {
  name: "today-trips",
  roles: ["driver"],
  topics: ["trips"],
  fetchData: async (dispatch) => (await fetchQuery(dispatch, api.endpoints.listTodayTrips, undefined)).trips,
};

export function selectTripsSnapshot(state: RootState): Snapshot<Trip[]> | undefined {
  return selectSnapshot(state, todayTripsResource);
}

/** The cached trips with the driver's newer actions applied. */
export const selectTodayTrips: (state: RootState) => Trip[] = createSelector(
  [selectTripsSnapshot, selectOutboxEntries],
  (snapshot, entries) => {
    if (!snapshot) return [];
    const payloads = filterByHandler(entries, tripActionHandler)
      .filter((entry) => isNewerThanSnapshot(entry, snapshot))
      .map((entry) => entry.payload);
    return applyTripActions(snapshot.data, payloads);
  },
);

export function selectRunningTrip(state: RootState): Trip | undefined {
  // The snapshot outlives the session for a moment, and is no longer refreshed once the user loses the role.
  if (!state.session.current?.profile.roles.includes("driver")) return undefined;
  return selectTodayTrips(state).find((trip) => trip.status === "in_progress");
}
