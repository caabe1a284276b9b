import { useState, type ReactElement } from "react";

import { useIsOffline } from "@/api/use-session";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DataList } from "@/components/data-list";
import { buildSection, type ListCell } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectOutboxEntries } from "@/offline/outbox-selectors";
import { discardEntry, enqueueEntry, getOutboxHandler } from "@/offline/outbox-thunks";
import type { OutboxEntry } from "@/offline/outbox-types";
import { formatShortDateTime } from "@/utils/format-time";
import { getUserMessage } from "@/utils/user-message";

import { EntryRow, RefusedEntryCard, type ListedEntry } from "./entry-rows";
import { useSync } from "./use-sync";

function DiscardSheet({ entry, onClose }: { entry: ListedEntry; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { title } = entry.handler.describePayload(entry.payload);
  const hasPhotos = useAppSelector(selectOutboxEntries).some(
    ({ id, dependencyId, photos }) => (id === entry.id || dependencyId === entry.id) && photos?.length,
  );
  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title="Discard this record?"
      message={`“${title}” is only on this phone. Discarding deletes it for good${hasPhotos ? ", with any photo" : ""}.`}
      confirmLabel="Discard record"
      cancelLabel="Keep it"
      onClose={onClose}
      onConfirm={() => dispatch(discardEntry(entry.id)).then(onClose)}
    />
  );
}

function renderRow(entry: ListedEntry): ReactElement {
  return <EntryRow entry={entry} />;
}

export function OutboxScreen({ isTab }: { isTab?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const entries = useAppSelector(selectOutboxEntries);
  const { syncedAt, syncNow } = useSync();
  const [entryToDiscard, setEntryToDiscard] = useState<ListedEntry | null>(null);

  const showFailure = (error: unknown): void =>
    showToast({ tone: "danger", title: "Not synced", message: getUserMessage(error) });
  const { runAction: sendNow, isRunning } = useAsyncAction(() => syncNow().catch(showFailure));

  function resendEntry({ handler, id, orderingKey, payload, photos, dependencyId }: ListedEntry): void {
    dispatch(enqueueEntry(handler, { id, orderingKey, payload, photos, dependencyId })).catch(showFailure);
  }

  function listRows(status: OutboxEntry["status"]): ListedEntry[] {
    return entries
      .filter((entry) => entry.status === status)
      .map((entry) => ({ ...entry, handler: dispatch(getOutboxHandler(entry.kind)) }));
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
      key: "pending",
      title: isOffline ? "Waiting for a connection" : "Waiting to be sent",
      trailing: "Oldest first",
      rows: listRows("pending"),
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
            icon="refresh"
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
