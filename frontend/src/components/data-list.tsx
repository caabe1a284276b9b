import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme";

import type { ListCell } from "./list-sections";
import type { QueryState } from "./query-state";
import { QueryPlaceholder, RefreshErrorBanner, Spinner } from "./query-view";
import { ScrollBody } from "./screen";
import { StateMessage, type StateMessageProps } from "./state-message";
import { useRefreshControl } from "./use-refresh-control";

interface DataListProps<Data> {
  query: QueryState<Data>;
  /** See QueryView. */
  subject: string;
  /** Build the cells with buildSection and buildCell. */
  buildCells(data: Data): ListCell[];
  /** Shown when there are no cells. */
  emptyState: StateMessageProps;
}

/** A virtualised, paged list with pull to refresh and its loading, error and empty states. */
export function DataList<Data>({ query, subject, buildCells, emptyState }: DataListProps<Data>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const cells = query.currentData === undefined ? undefined : buildCells(query.currentData);

  return (
    <>
      <RefreshErrorBanner query={query} />
      {cells?.length ? (
        <FlatList
          data={cells}
          keyExtractor={(cell) => cell.key}
          renderItem={({ item: cell }) => cell.renderCell()}
          initialNumToRender={18}
          windowSize={5}
          onEndReached={() => query.fetchNextPage?.()}
          onEndReachedThreshold={1}
          ListFooterComponent={query.fetchNextPage && query.isFetching ? <Spinner label="Loading more" /> : null}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          tabIndex={0}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.md }}
        />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          {cells ? <StateMessage {...emptyState} /> : <QueryPlaceholder query={query} subject={subject} />}
        </ScrollBody>
      )}
    </>
  );
}
