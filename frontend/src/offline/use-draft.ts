import { useCallback, useEffect, useState } from "react";

import { useProfile } from "@/api/use-session";
import { buildStorageKey, readStoredValue, removeStoredValue, writeStoredValue } from "@/utils/storage";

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

/** Keeps the signed-in user's form values under `name`, so that they survive a restart. */
export function useDraft<Values>(name: string): Draft<Values> {
  const key = buildStorageKey("draft", useProfile().id, name);
  const [loadedDraft, setLoadedDraft] = useState<{ key: string; values?: Values }>();

  useEffect(() => {
    void readStoredValue<Values>(key)
      .catch(reportStorageFailure)
      .then((values) => setLoadedDraft({ key, values }));
  }, [key]);

  const saveDraft = useCallback((values: Values) => writeStoredValue(key, values).catch(reportStorageFailure), [key]);
  const clearDraft = useCallback(() => removeStoredValue(key).catch(reportStorageFailure), [key]);
  const isLoaded = loadedDraft?.key === key;
  return { isLoaded, storedValues: isLoaded ? loadedDraft.values : undefined, saveDraft, clearDraft };
}
