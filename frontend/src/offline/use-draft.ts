import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useId, useState } from "react";

import { useProfile } from "@/api/use-session";
import {
  buildStorageKey,
  readStoredValue,
  readStoredValues,
  removeStoredValue,
  writeStoredValue,
} from "@/utils/storage";

// A form saves on every keystroke, so lists of drafts wait for a pause before they read storage.
const RELOAD_DEBOUNCE_MS = 250;

interface DraftChange {
  key: string;
  /** Identifies the useDraft call that made the change. */
  writerId: string;
}

const changeListeners = new Set<(change: DraftChange) => void>();

export interface DraftStorage<Values> {
  /**
   * Mount the form only while this is true, with `storedValues` as its default values. It turns false when another
   * screen changes the same draft, until this screen has the focus again and has reloaded it.
   */
  isLoaded: boolean;
  storedValues: Values | undefined;
  saveDraft(values: Values): Promise<void>;
  clearDraft(): Promise<void>;
}

function reportStorageFailure(error: unknown): undefined {
  console.warn("Draft storage failed", error);
}

function subscribeToChanges(listener: (change: DraftChange) => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

function publishAfterWrite(write: Promise<void>, change: DraftChange): Promise<void> {
  return write.then(() => changeListeners.forEach((listener) => listener(change)), reportStorageFailure);
}

/** Keeps the signed-in user's form values under `name`, so that they survive a restart. */
export function useDraft<Values>(name: string): DraftStorage<Values> {
  const key = buildStorageKey("draft", useProfile().id, name);
  const writerId = useId();
  const isFocused = useIsFocused();
  const [loadedDraft, setLoadedDraft] = useState<{ key: string; values?: Values }>();
  const isLoaded = loadedDraft?.key === key;

  useEffect(() => {
    if (isLoaded || !isFocused) return;
    void readStoredValue<Values>(key)
      .catch(reportStorageFailure)
      .then((values) => setLoadedDraft({ key, values }));
  }, [key, isLoaded, isFocused]);

  useEffect(
    () =>
      subscribeToChanges((change) => {
        if (change.key === key && change.writerId !== writerId) setLoadedDraft(undefined);
      }),
    [key, writerId],
  );

  const saveDraft = useCallback(
    (values: Values) => publishAfterWrite(writeStoredValue(key, values), { key, writerId }),
    [key, writerId],
  );
  const clearDraft = (): Promise<void> => publishAfterWrite(removeStoredValue(key), { key, writerId });
  return { isLoaded, storedValues: isLoaded ? loadedDraft.values : undefined, saveDraft, clearDraft };
}

/** Returns the signed-in user's drafts whose name starts with `namePrefix`, and renders again when they change. */
export function useDraftList<Values>(namePrefix: string): Values[] {
  const keyPrefix = buildStorageKey("draft", useProfile().id, namePrefix);
  const [drafts, setDrafts] = useState<Values[]>([]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const loadDrafts = (): void => void readStoredValues<Values>(keyPrefix).then(setDrafts, reportStorageFailure);
    loadDrafts();
    const unsubscribe = subscribeToChanges(() => {
      clearTimeout(timer);
      timer = setTimeout(loadDrafts, RELOAD_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [keyPrefix]);

  return drafts;
}
