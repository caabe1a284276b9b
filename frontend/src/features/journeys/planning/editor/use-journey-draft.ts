import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { toApiError } from "@/api/api-error";
import {
  useCreateJourneyMutation,
  useUpdateJourneyMutation,
  type Journey,
  type JourneyDraftRequest,
} from "@/api/generated";

interface JourneyDraft {
  journeyId: string;
  /** The journey as it was opened or last saved. */
  savedJourney: Journey | undefined;
  /** Another planner sent it, or this one did and the reply was lost. */
  isAlreadySent: boolean;
  saveDraft(request: JourneyDraftRequest): Promise<Journey>;
}

/** Saves one draft under one id. `saveDraft` can be repeated after any failure, with the same or other values. */
export function useJourneyDraft(openedDraft: Journey | undefined): JourneyDraft {
  const [journeyId] = useState(() => openedDraft?.id ?? randomUUID());
  const [savedJourney, setSavedJourney] = useState(openedDraft);
  const isCreatedRef = useRef(openedDraft !== undefined);
  const [createJourney] = useCreateJourneyMutation();
  const [updateJourney, { error: updateError }] = useUpdateJourneyMutation();

  function updateDraft(request: JourneyDraftRequest): Promise<Journey> {
    return updateJourney({ journeyId, journeyDraftRequest: request }).unwrap();
  }

  async function createDraft(request: JourneyDraftRequest): Promise<Journey> {
    try {
      const journey = await createJourney({ journeyCreateRequest: { ...request, id: journeyId } }).unwrap();
      isCreatedRef.current = true;
      return journey;
    } catch (error) {
      if (toApiError(error).code !== "id_conflict") throw error;
      // An earlier attempt, whose reply was lost, created the draft with other values.
      isCreatedRef.current = true;
      return updateDraft(request);
    }
  }

  async function saveDraft(request: JourneyDraftRequest): Promise<Journey> {
    const journey = await (isCreatedRef.current ? updateDraft(request) : createDraft(request));
    setSavedJourney(journey);
    return journey;
  }

  const isAlreadySent =
    updateError?.code === "journey_already_sent" ||
    [openedDraft, savedJourney].some((journey) => journey && journey.status !== "draft");
  return { journeyId, savedJourney, isAlreadySent, saveDraft };
}
