import { router } from "expo-router";
import { useState } from "react";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import type { Task } from "./agenda";

export interface ListSelection {
  /** At most one of these two is set, and neither on a phone. */
  task?: Task;
  inspectionId?: string;
  openTask(task: Task): void;
  openInspection(inspectionId: string): void;
  clearSelection(): void;
}

/** Like useDetailSelection, for a list whose rows open either a form or a submitted inspection. */
export function useListSelection(): ListSelection {
  const isWide = useIsWideLayout();
  const [selection, setSelection] = useState<Pick<ListSelection, "task" | "inspectionId">>({});
  const clearSelection = (): void => setSelection({});
  if (isWide) {
    return {
      ...selection,
      openTask: (task) => setSelection({ task }),
      openInspection: (inspectionId) => setSelection({ inspectionId }),
      clearSelection,
    };
  }
  return {
    openTask: ({ vehicle, campaignId }) =>
      router.push(campaignId ? `/inspect/${vehicle.id}?campaignId=${campaignId}` : `/inspect/${vehicle.id}`),
    openInspection: (inspectionId) => router.push(`/inspection/${inspectionId}`),
    clearSelection,
  };
}
