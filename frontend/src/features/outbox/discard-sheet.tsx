import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectOutboxEntries } from "@/offline/outbox-selectors";
import { discardEntry } from "@/offline/outbox-thunks";

import type { ListedEntry } from "./entry-rows";

export function DiscardSheet({ entry, onClose }: { entry: ListedEntry; onClose: () => void }): ReactElement {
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
