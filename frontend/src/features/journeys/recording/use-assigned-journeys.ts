import { useMemo } from "react";

import { api, type Journey } from "@/api/generated";
import { fetchAllPages } from "@/api/paging";
import { useProfile } from "@/api/use-session";
import type { QueryState } from "@/components/query-state";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { useAppSelector } from "@/hooks/use-store";
import { useOfflineResource, type OfflineResource } from "@/offline/offline-resource";
import { selectOutboxEntries } from "@/offline/outbox-selectors";

import { applyOutbox, type LocalJourney } from "./apply-outbox";

export const assignedJourneysResource: OfflineResource<Journey[]> = {
  name: "assigned-journeys",
  roles: ["driver", "clerk"],
  topics: ["journeys"],
  fetchData: (dispatch) => fetchAllPages(dispatch, api.endpoints.listAssignedJourneys, {}),
};

/** Returns the user's cached journeys, as a driver or a clerk, with the outbox applied. */
export function useAssignedJourneys(): QueryState<LocalJourney[]> & { syncedAt: string | undefined } {
  const { currentData: snapshot, ...query } = useOfflineResource(assignedJourneysResource, usePollingOptions());
  const entries = useAppSelector(selectOutboxEntries);
  const { name } = useProfile();
  const journeys = useMemo(() => snapshot && applyOutbox(snapshot.data, entries, name), [snapshot, entries, name]);
  return { ...query, currentData: journeys, syncedAt: snapshot?.syncedAt };
}
