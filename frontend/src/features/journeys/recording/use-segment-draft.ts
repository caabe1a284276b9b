import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual } from "react-redux";

import type { SegmentEventType } from "@/api/generated";
import { useDeviceServices } from "@/device/device-services";
import { useAppSelector } from "@/hooks/use-store";
import { selectOutboxEntries } from "@/offline/outbox-selectors";
import type { OutboxEntry } from "@/offline/outbox-types";
import type { DraftStorage } from "@/offline/use-draft";
import { getAttachedPhoto } from "@/widgets/photos/photo-input";

import type { LocalSegment } from "./apply-outbox";
import type { SegmentDraft } from "./segment-draft";
import { canRecordEvent, findNextEventType, findQuantityOnBoard } from "./segment-rules";

interface SegmentDraftState {
  /** What the form shows, or undefined if the user has nothing to record. */
  draft: SegmentDraft | undefined;
  hasChanges: boolean;
  updateDraft(draft: SegmentDraft): void;
  /** Call it once the outbox holds the draft's event and photo. */
  closeDraft(): void;
  /** Deletes the values and the photo, then opens `selectedType` or else the segment's next step. */
  discardDraft(selectedType?: SegmentEventType): void;
}

function buildEmptyDraft(segment: LocalSegment, type: SegmentEventType, eventId: string): SegmentDraft {
  const replacedEvent = segment.keptEventByType[type];
  const quantity = replacedEvent?.quantity ?? findQuantityOnBoard(segment, type) ?? segment.planned_quantity;
  return { segmentId: segment.id, eventId, type, values: { quantity, remark: "", photo: null } };
}

function isDraftEnqueued({ eventId, values }: SegmentDraft, entries: OutboxEntry[]): boolean {
  const lastEntryId = getAttachedPhoto(values.photo)?.id ?? eventId;
  return entries.some((entry) => entry.id === lastEntryId);
}

/**
 * An untouched form follows the segment's next step. An edited or chosen one is pinned to its step, so that a record
 * from another phone cannot remove it. `storage` must be loaded.
 */
export function useSegmentDraft(segment: LocalSegment, storage: DraftStorage<SegmentDraft>): SegmentDraftState {
  const { photos } = useDeviceServices();
  const entries = useAppSelector(selectOutboxEntries);
  const [pinnedDraft, setPinnedDraft] = useState(() =>
    storage.storedValues && !isDraftEnqueued(storage.storedValues, entries) ? storage.storedValues : undefined,
  );
  const [hasChanges, setHasChanges] = useState(pinnedDraft !== undefined);
  const [nextEventId, setNextEventId] = useState(() => randomUUID());

  const nextType = segment.refusedEntry ? undefined : findNextEventType(segment);
  const nextDraft = nextType && buildEmptyDraft(segment, nextType, nextEventId);
  const draft = pinnedDraft && canRecordEvent(segment, pinnedDraft.type) ? pinnedDraft : nextDraft;

  function updateDraft(updatedDraft: SegmentDraft): void {
    if (!hasChanges && shallowEqual(updatedDraft.values, draft?.values)) return;
    setPinnedDraft(updatedDraft);
    setHasChanges(true);
    void storage.saveDraft(updatedDraft);
  }

  function closeDraft(): void {
    setPinnedDraft(undefined);
    setHasChanges(false);
    setNextEventId(randomUUID());
    void storage.clearDraft();
  }

  function discardDraft(selectedType?: SegmentEventType): void {
    const photo = pinnedDraft && getAttachedPhoto(pinnedDraft.values.photo);
    if (photo) void photos.deletePhoto(photo.path);
    closeDraft();
    if (selectedType) setPinnedDraft(buildEmptyDraft(segment, selectedType, randomUUID()));
  }

  return { draft, hasChanges, updateDraft, closeDraft, discardDraft };
}
