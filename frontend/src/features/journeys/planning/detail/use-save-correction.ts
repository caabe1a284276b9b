import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { toApiError } from "@/api/api-error";
import { useCorrectSegmentMutation, type SegmentCorrectionCreateRequest } from "@/api/generated";

/** Returns a function that saves a correction. A retry reuses the id, so that a lost reply causes no duplicate. */
export function useSaveCorrection(segmentId: string): (request: SegmentCorrectionCreateRequest) => Promise<void> {
  const [correctionId, setCorrectionId] = useState(randomUUID);
  const [correctSegment] = useCorrectSegmentMutation();

  return async (request) => {
    const postCorrection = (id: string): Promise<unknown> =>
      correctSegment({ segmentId, segmentCorrectionCreateRequest: { ...request, id } }).unwrap();
    try {
      await postCorrection(correctionId);
    } catch (error) {
      if (toApiError(error).code !== "id_conflict") throw error;
      // An earlier attempt was stored with other values. A new correction outranks it.
      const nextId = randomUUID();
      setCorrectionId(nextId);
      await postCorrection(nextId);
    }
  };
}
