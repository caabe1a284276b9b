import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useCorrectSegmentMutation, type SegmentCorrectionCreateRequest } from "@/api/generated";
import { isIdConflict } from "@/api/id-conflict";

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
      if (!isIdConflict(error)) throw error;
      // Corrections are append-only, so a new one replaces the stored attempt.
      const nextId = randomUUID();
      setCorrectionId(nextId);
      await postCorrection(nextId);
    }
  };
}
