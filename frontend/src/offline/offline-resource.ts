import { isApiError } from "@/api/api-error";
import { runQueryThunk } from "@/api/base-api";
import { api, type Role } from "@/api/generated";
import type { Topic } from "@/api/topics";
import type { QueryState } from "@/components/query-state";
import type { PollingOptions } from "@/hooks/use-polling-options";
import type { AppDispatch, AppThunk, RootState } from "@/shell/store";
import { getNow } from "@/utils/clock";
import { buildStorageKey, readStoredValue, writeStoredValue } from "@/utils/storage";

/** Server data that the app keeps on the phone for users with one of `roles`, whether or not a screen shows it. */
export interface OfflineResource<Data = unknown> {
  name: string;
  roles: Role[];
  topics: Topic[];
  /** 0 leaves the sync to socket events, reconnection and the screens' own polls. */
  syncIntervalMs?: number;
  fetchData(dispatch: AppDispatch): Promise<Data>;
}

export interface Snapshot<Data> {
  data: Data;
  syncedAt: string;
  /** On the phone's clock. */
  requestedAtMs: number;
}

function fetchSnapshot(name: string): AppThunk<Promise<Snapshot<unknown>>> {
  return async (dispatch, _getState, { apiClient, offlineResources }) => {
    const resource = offlineResources.find((candidate) => candidate.name === name);
    if (!resource) throw new Error(`No offline resource is registered with name "${name}"`);
    const userId = apiClient.getCredentials()?.userId;
    const requestedAtMs = Date.now();
    const snapshot = { data: await resource.fetchData(dispatch), syncedAt: getNow().toISOString(), requestedAtMs };
    if (userId && userId === apiClient.getCredentials()?.userId) {
      await writeStoredValue(buildStorageKey("cache", userId, name), snapshot).catch((error: unknown) =>
        console.warn(`Could not cache offline resource "${name}"`, error),
      );
    }
    return snapshot;
  };
}

type SnapshotArgument = Pick<OfflineResource, "name" | "topics">;

const snapshotApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSnapshot: build.query<Snapshot<unknown>, SnapshotArgument>({
      queryFn: ({ name }, { dispatch }) => runQueryThunk(dispatch, fetchSnapshot(name)),
      providesTags: (_result, _error, { topics }) => topics,
      // Position sharing reads snapshots while no screen is mounted.
      keepUnusedDataFor: Infinity,
    }),
  }),
});

function toArgument({ name, topics }: OfflineResource): SnapshotArgument {
  return { name, topics };
}

/** Android rejects the read of a value over 2 MB. The server can replace a snapshot, so that must not block sign-in. */
async function readStoredSnapshot(userId: string, name: string): Promise<Snapshot<unknown> | undefined> {
  try {
    return await readStoredValue<Snapshot<unknown>>(buildStorageKey("cache", userId, name));
  } catch (error) {
    console.warn(`Could not read offline resource "${name}"`, error);
    return undefined;
  }
}

export function loadStoredSnapshots(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { offlineResources }) => {
    // Every read finishes first, because a refocus between two reads would drop the entries that have no subscriber yet.
    const snapshots = await Promise.all(offlineResources.map(({ name }) => readStoredSnapshot(userId, name)));
    const entries = offlineResources.flatMap((resource, index) => {
      const value = snapshots[index];
      return value ? [{ endpointName: "getSnapshot" as const, arg: toArgument(resource), value }] : [];
    });
    dispatch(snapshotApi.util.upsertQueryEntries(entries));
  };
}

const DEFAULT_SYNC_INTERVAL_MS = 60_000;

/** Keeps `resource` current until the returned function is called. */
export function startResourceSync(resource: OfflineResource): AppThunk<() => void> {
  return (dispatch) => {
    const pollingInterval = resource.syncIntervalMs ?? DEFAULT_SYNC_INTERVAL_MS;
    const options = { forceRefetch: true, subscriptionOptions: { pollingInterval } };
    return dispatch(snapshotApi.endpoints.getSnapshot.initiate(toArgument(resource), options)).unsubscribe;
  };
}

/** Fetches a snapshot that was requested after this call, such as after a write that bypassed the outbox. */
export function refreshResource(resource: OfflineResource): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const argument = toArgument(resource);
    await dispatch(snapshotApi.util.getRunningQueryThunk("getSnapshot", argument));
    await dispatch(
      snapshotApi.endpoints.getSnapshot.initiate(argument, { subscribe: false, forceRefetch: true }),
    ).unwrap();
  };
}

export function selectSnapshot<Data>(state: RootState, resource: OfflineResource<Data>): Snapshot<Data> | undefined {
  return snapshotApi.endpoints.getSnapshot.select(toArgument(resource))(state).data as Snapshot<Data> | undefined;
}

export function useOfflineResource<Data>(
  resource: OfflineResource<Data>,
  options?: PollingOptions,
): QueryState<Snapshot<Data>> {
  const { currentData, error, isFetching, refetch } = snapshotApi.useGetSnapshotQuery(toArgument(resource), options);
  // With a snapshot to show, the offline banner reports a missing connection.
  const isOfflineWithSnapshot = currentData && isApiError(error) && error.status === null;
  // Screens mount only after the notice is accepted, so this error is from before that, and a refetch is running.
  const isErrorOutdated = isApiError(error) && error.code === "privacy_notice_required";
  return {
    currentData: currentData as Snapshot<Data> | undefined,
    error: isOfflineWithSnapshot || isErrorOutdated ? undefined : error,
    isFetching,
    refetch,
  };
}
