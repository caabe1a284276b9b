/** The part of an RTK Query hook's result that screens render. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: { message?: string; status?: number | null };
  isFetching: boolean;
  refetch(): unknown;
  /** Set while a list has another page. */
  fetchNextPage?(): unknown;
}
