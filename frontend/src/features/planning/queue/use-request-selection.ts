import { useState } from "react";

import type { CommuteRequest } from "@/api/generated";

import { toggleId } from "../toggle-id";

interface RequestSelection {
  selectedRequests: CommuteRequest[];
  toggleRequest(requestId: string): void;
}

/** A request that leaves `listedRequests` is deselected, and stays so if it returns. */
export function useRequestSelection(listedRequests: CommuteRequest[] | undefined): RequestSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRequests = listedRequests?.filter((commuteRequest) => selectedIds.includes(commuteRequest.id)) ?? [];
  if (listedRequests && selectedRequests.length < selectedIds.length) {
    setSelectedIds(selectedRequests.map((commuteRequest) => commuteRequest.id));
  }
  return { selectedRequests, toggleRequest: (requestId) => setSelectedIds((ids) => toggleId(ids, requestId)) };
}
