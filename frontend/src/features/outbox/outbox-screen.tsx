import { useState, type ReactElement } from "react";

import { useIsOffline } from "@/api/use-session";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { buildSection, type ListCell } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { findBlockedIds } from "@/offline/outbox-scheduling";
import { selectOutboxEntries } from "@/offline/outbox-selectors";
import { enqueueEntry, getOutboxHandler } from "@/offline/outbox-thunks";
import type { OutboxEntry, OutboxHandler } from "@/offline/outbox-types";
import { formatShortDateTime } from "@/utils/format-time";
import { getUserMessage } from "@/utils/user-message";

import { DiscardSheet } from "./discard-sheet";
import { EntryRow, RefusedEntryCard, type ListedEntry } from "./entry-rows";
import { useSync } from "./use-sync";

function renderRow(entry: ListedEntry): ReactElement {
  return <EntryRow entry={entry} />;
}

export function OutboxScreen({ isTab }: { isTab?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowLayout();
  const entries = useAppSelector(selectOutboxEntries);
  const { syncedAt, syncNow } = useSync();
  const [entryToDiscard, setEntryToDiscard] = useState<ListedEntry | null>(null);

  const showFailure = (error: unknown): void =>
    showToast({ tone: "danger", title: "Not synced", message: getUserMessage(error) });
  const { runAction: sendNow, isRunning } = useAsyncAction(() => syncNow().catch(showFailure));

  function resendEntry({ handler, id, orderingKey, payload, photos, dependencyId }: ListedEntry): void {
    dispatch(enqueueEntry(handler, { id, orderingKey, payload, photos, dependencyId })).catch(showFailure);
  }

  const getHandler = (kind: string): OutboxHandler => dispatch(getOutboxHandler(kind));
  const blockedIds = findBlockedIds(entries, getHandler);

  function listRows(status: OutboxEntry["status"]): ListedEntry[] {
    return entries
      .filter((entry) => entry.status === status)
      .map((entry) => ({ ...entry, handler: getHandler(entry.kind) }));
  }

  const buildCells = (): ListCell[] => [
    ...buildSection({
      title: "Needs your attention",
      layout: "cards",
      rows: listRows("refused"),
      renderRow: (entry) => (
        <RefusedEntryCard
          entry={entry}
          onResend={() => resendEntry(entry)}
          onDiscard={() => setEntryToDiscard(entry)}
        />
      ),
    }),
    ...buildSection({
      title: "Waiting for your fix",
      rows: listRows("pending").filter(({ id }) => blockedIds.has(id)),
      renderRow,
    }),
    ...buildSection({
      key: "pending",
      title: isOffline ? "Waiting for a connection" : "Waiting to be sent",
      trailing: "Oldest first",
      rows: listRows("pending").filter(({ id }) => !blockedIds.has(id)),
      renderRow,
    }),
    ...buildSection({ title: "Recently sent", rows: listRows("sent").reverse(), renderRow }),
  ];

  return (
    <Screen>
      <ScreenHeader
        isTab={isTab}
        title="Outbox"
        subtitle={syncedAt ? `Last synced ${formatShortDateTime(syncedAt)}` : "Not synced yet"}
        trailing={
          <Button
            label="Send now"
            icon={isNarrow ? undefined : "refresh"}
            variant="secondary"
            isCompact
            isLoading={isRunning}
            onPress={sendNow}
          />
        }
      />
      <DataList
        query={{ currentData: entries, isFetching: isRunning, refetch: sendNow }}
        subject="your records"
        buildCells={buildCells}
        emptyState={{
          icon: "cloud-done-outline",
          title: "Nothing waiting",
          message: "What you record without a signal is kept here, and sent by itself when you reconnect.",
        }}
      />
      {entryToDiscard && <DiscardSheet entry={entryToDiscard} onClose={() => setEntryToDiscard(null)} />}
    </Screen>
  );
}

export function OutboxTab(): ReactElement {
  return <OutboxScreen isTab />;
}
