import { useMemo } from "react";

import type { QueryState } from "@/components/query-state";
import type { PollingOptions } from "@/hooks/use-polling-options";
import { useAppDispatch } from "@/hooks/use-store";
import type { AppDispatch, AppThunk } from "@/shell/store";

import { runQueryThunk } from "./base-api";
import { api } from "./generated";
import type { Topic } from "./topics";

const MAX_PAGE_SIZE = 200;

interface Page<Row> {
  next?: string | null;
  results: Row[];
}

interface PageArgument {
  cursor?: string;
  pageSize?: number;
}

/** A generated GET endpoint, such as `api.endpoints.listLocations`. */
interface QueryEndpoint<Argument, Data> {
  name: string;
  initiate(
    argument: Argument,
    options: { forceRefetch: true },
  ): AppThunk<{ unwrap(): Promise<Data>; unsubscribe(): void }>;
}

/** Calls `endpoint` once, bypassing the cache. */
export async function fetchQuery<Argument, Data>(
  dispatch: AppDispatch,
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument>,
): Promise<Data> {
  // RTK Query aborts a running call when it removes the cache entry, and keeps only entries that have a subscriber.
  const subscription = dispatch(endpoint.initiate(argument, { forceRefetch: true }));
  try {
    return await subscription.unwrap();
  } finally {
    subscription.unsubscribe();
  }
}

function getNextCursor(page: Page<unknown>): string | undefined {
  return page.next ? (new URL(page.next).searchParams.get("cursor") ?? undefined) : undefined;
}

export async function fetchAllPages<Argument extends PageArgument, Row>(
  dispatch: AppDispatch,
  endpoint: QueryEndpoint<Argument, Page<Row>>,
  argument: NoInfer<Argument>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchQuery(dispatch, endpoint, { ...argument, cursor, pageSize: MAX_PAGE_SIZE });
    rows.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return rows;
}

// The generator emits no infinite queries, so this one pages any generated list endpoint by its name.
const pagingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<unknown>, { endpointName: string; argument: object; topics: Topic[] }, string>({
      infiniteQueryOptions: { initialPageParam: "", getNextPageParam: getNextCursor },
      queryFn({ queryArg: { endpointName, argument }, pageParam }, { dispatch }) {
        const endpoint: QueryEndpoint<PageArgument, Page<unknown>> = Reflect.get(api.endpoints, endpointName);
        return runQueryThunk(dispatch, () =>
          fetchQuery(dispatch, endpoint, { ...argument, cursor: pageParam || undefined }),
        );
      },
      providesTags: (_result, _error, { topics }) => topics,
    }),
  }),
});

interface PagedQueryOptions extends Partial<PollingOptions> {
  /** The topics whose changes refetch the list. */
  topics: Topic[];
  skip?: boolean;
}

/** Returns the loaded rows of a list endpoint, in the form that DataList takes. */
export function usePagedQuery<Argument extends PageArgument, Row>(
  endpoint: QueryEndpoint<Argument, Page<Row>>,
  argument: NoInfer<Argument>,
  { topics, ...options }: PagedQueryOptions,
): QueryState<Row[]> {
  const dispatch = useAppDispatch();
  const queryArgument = { endpointName: endpoint.name, argument, topics };
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = pagingApi.useListPagesInfiniteQuery(
    queryArgument,
    options,
  );
  const rows = useMemo(() => currentData?.pages.flatMap((page) => page.results as Row[]), [currentData]);

  async function fetchNextPageWhenIdle(): Promise<void> {
    // RTK Query ignores fetchNextPage while a refetch of the list is running.
    await dispatch(pagingApi.util.getRunningQueryThunk("listPages", queryArgument));
    await fetchNextPage();
  }

  return {
    currentData: rows,
    error,
    isFetching,
    refetch,
    fetchNextPage: hasNextPage ? fetchNextPageWhenIdle : undefined,
  };
}
