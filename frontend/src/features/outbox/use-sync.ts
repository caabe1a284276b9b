import { useMemo } from "react";

import type { Role } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { refreshResource, selectSnapshot, type OfflineResource } from "@/offline/offline-resource";
import { sendOutboxNow } from "@/offline/outbox-thunks";
import type { AppThunk } from "@/shell/store";

interface Sync {
  /** The time of the user's oldest snapshot. */
  syncedAt: string | undefined;
  /** Sends the outbox and refreshes the snapshots. It rejects with an ApiError if the server is unreachable. */
  syncNow(): Promise<unknown>;
}

function listResources(roles: Role[]): AppThunk<OfflineResource[]> {
  return (_dispatch, _getState, { offlineResources }) =>
    offlineResources.filter((resource) => resource.roles.some((role) => roles.includes(role)));
}

export function useSync(): Sync {
  const dispatch = useAppDispatch();
  const { roles } = useProfile();
  const resources = useMemo(() => dispatch(listResources(roles)), [dispatch, roles]);
  const syncedAt = useAppSelector((state) => {
    const timestamps = resources.flatMap((resource) => selectSnapshot(state, resource)?.syncedAt ?? []);
    return timestamps.sort((first, second) => Date.parse(first) - Date.parse(second))[0];
  });

  function syncNow(): Promise<unknown> {
    dispatch(sendOutboxNow());
    return Promise.all(resources.map((resource) => dispatch(refreshResource(resource))));
  }

  return { syncedAt, syncNow };
}
