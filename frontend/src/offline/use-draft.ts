import { useCallback, useEffect, useState } from "react";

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

const changeListeners = new Set<() => void>();

interface Draft<Values> {
  /** Mount the form only after this is true, with `storedValues` as its default values. */
  isLoaded: boolean;
  storedValues: Values | undefined;
  saveDraft(values: Values): Promise<void>;
  clearDraft(): Promise<void>;
}

function reportStorageFailure(error: unknown): undefined {
  console.warn("Draft storage failed", error);
}

function notifyChangeListeners(): void {
  changeListeners.forEach((listener) => listener());
}

/** Keeps the signed-in user's form values under `name`, so that they survive a restart. */
export function useDraft<Values>(name: string): Draft<Values> {
  const key = buildStorageKey("draft", useProfile().id, name);
  const [loadedDraft, setLoadedDraft] = useState<{ key: string; values?: Values }>();

  useEffect(() => {
    void readStoredValue<Values>(key)
      .catch(reportStorageFailure)
      .then((values) => setLoadedDraft({ key, values }));
  }, [key]);

  const saveDraft = useCallback(
    (values: Values) => writeStoredValue(key, values).then(notifyChangeListeners, reportStorageFailure),
    [key],
  );
  const clearDraft = useCallback(() => removeStoredValue(key).then(notifyChangeListeners, reportStorageFailure), [key]);
  const isLoaded = loadedDraft?.key === key;
  return { isLoaded, storedValues: isLoaded ? loadedDraft.values : undefined, saveDraft, clearDraft };
}

/** Returns the signed-in user's drafts whose name starts with `namePrefix`, and renders again when they change. */
export function useDraftList<Values>(namePrefix: string): Values[] {
  const keyPrefix = buildStorageKey("draft", useProfile().id, namePrefix);
  const [drafts, setDrafts] = useState<Values[]>([]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const loadDrafts = (): void => void readStoredValues<Values>(keyPrefix).then(setDrafts, reportStorageFailure);
    const scheduleLoad = (): void => {
      clearTimeout(timer);
      timer = setTimeout(loadDrafts, RELOAD_DEBOUNCE_MS);
    };
    loadDrafts();
    changeListeners.add(scheduleLoad);
    return () => {
      clearTimeout(timer);
      changeListeners.delete(scheduleLoad);
    };
  }, [keyPrefix]);

  return drafts;
}
