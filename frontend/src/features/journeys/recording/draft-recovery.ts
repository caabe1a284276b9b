import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useProfile } from "@/api/use-session";
import { useAppDispatch } from "@/hooks/use-store";
import { selectSnapshot } from "@/offline/offline-resource";
import { filterByHandler, selectOutboxEntries } from "@/offline/outbox-selectors";
import type { AppStore, AppThunk } from "@/shell/store";
import { observeStore } from "@/utils/observe-store";
import { buildStorageKey, readStoredValues, removeStoredValue } from "@/utils/storage";
import { getAttachedPhoto } from "@/widgets/photos/photo-input";

import { applyOutbox } from "./apply-outbox";
import { enqueueSegmentPhoto, segmentEventHandler } from "./outbox-handlers";
import { buildDraftName, type SegmentDraft } from "./segment-draft";
import { canRecordEvent, findJourneySegment } from "./segment-rules";
import { assignedJourneysResource } from "./use-assigned-journeys";

function readDrafts(userId: string): Promise<SegmentDraft[]> {
  return readStoredValues(buildStorageKey("draft", userId, buildDraftName()));
}

function reportRecoveryFailure(error: unknown): void {
  console.warn("Could not recover the segment drafts", error);
}

/** A save writes the event, writes the photo and removes the draft. This repeats the last two after a kill. */
function completeInterruptedSaves(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const draft of await readDrafts(userId)) {
      const eventEntries = filterByHandler(selectOutboxEntries(getState()), segmentEventHandler);
      const eventEntry = eventEntries.find((entry) => entry.id === draft.eventId);
      if (!eventEntry) continue;
      const photo = getAttachedPhoto(draft.values.photo);
      if (photo) await dispatch(enqueueSegmentPhoto(eventEntry.payload, photo));
      await removeStoredValue(buildStorageKey("draft", userId, buildDraftName(draft.segmentId)));
    }
  };
}

export function startSaveRecovery(store: AppStore): () => void {
  return observeStore(
    store,
    (state) => state.session.current?.profile.id,
    (userId) => {
      if (userId) store.dispatch(completeInterruptedSaves(userId)).catch(reportRecoveryFailure);
    },
  );
}

/** Returns the draft that had the camera open, provided that its form can still be shown. */
function findInterruptedDraft(userId: string): AppThunk<Promise<SegmentDraft | undefined>> {
  return async (_dispatch, getState) => {
    const drafts = await readDrafts(userId);
    const snapshot = selectSnapshot(getState(), assignedJourneysResource);
    const journeys = applyOutbox(snapshot?.data ?? [], selectOutboxEntries(getState()), "");
    return drafts.find(({ segmentId, type, values }) => {
      const match = findJourneySegment(journeys, segmentId);
      return values.photo === "capturing" && match && canRecordEvent(match.segment, type);
    });
  };
}

/** Android may kill the app while the camera is open. This returns the user to that form at the next start. */
export function useInterruptedSegmentForm(): void {
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const pathname = usePathname();

  const reopenForm = useEffectEvent((draft: SegmentDraft | undefined) => {
    if (draft && !pathname.startsWith("/segment/")) router.push(`/segment/${draft.segmentId}`);
  });
  useEffect(() => {
    dispatch(findInterruptedDraft(userId)).then((draft) => reopenForm(draft), reportRecoveryFailure);
  }, [dispatch, userId]);
}
