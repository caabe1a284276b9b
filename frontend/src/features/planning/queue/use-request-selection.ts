import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import type { CommuteRequest } from "@/api/generated";

import { toggleId } from "../toggle-id";

interface RequestSelection {
  selectedRequests: CommuteRequest[];
  toggleRequest(requestId: string): void;
  clearSelection(): void;
}

/** A request that leaves `listedRequests` is deselected, and stays so if it returns. Android's back button clears. */
export function useRequestSelection(listedRequests: CommuteRequest[] | undefined): RequestSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRequests = listedRequests?.filter((commuteRequest) => selectedIds.includes(commuteRequest.id)) ?? [];
  if (listedRequests && selectedRequests.length < selectedIds.length) {
    setSelectedIds(selectedRequests.map((commuteRequest) => commuteRequest.id));
  }

  const isSelectionShown = useIsFocused() && selectedRequests.length > 0;
  useEffect(() => {
    if (Platform.OS !== "android" || !isSelectionShown) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds([]);
      return true;
    });
    return () => subscription.remove();
  }, [isSelectionShown]);

  return {
    selectedRequests,
    toggleRequest: (requestId) => setSelectedIds((ids) => toggleId(ids, requestId)),
    clearSelection: () => setSelectedIds([]),
  };
}
