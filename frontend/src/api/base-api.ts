import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";

import type { AppDispatch, AppThunk } from "@/shell/store";

import { toApiError, type ApiError } from "./api-error";
import { sendRequest } from "./send-request";

interface QueryArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

/** Dispatches `thunk`, and returns its outcome as RTK Query expects it from a base query or a queryFn. */
export async function runQueryThunk<Data>(
  dispatch: AppDispatch,
  thunk: AppThunk<Promise<Data>>,
): Promise<{ data: NoInfer<Data> } | { error: ApiError }> {
  try {
    return { data: await dispatch(thunk) };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

const baseQuery: BaseQueryFn<QueryArguments, unknown, ApiError> = ({ body, ...config }, { dispatch }) =>
  runQueryThunk(dispatch, sendRequest({ ...config, data: body }));

/** generated.ts adds the endpoints. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 5,
});
