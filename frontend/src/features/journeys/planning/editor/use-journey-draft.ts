import { useState } from "react";

import {
  useCreateJourneyMutation,
  useUpdateJourneyMutation,
  type Journey,
  type JourneyDraftRequest,
} from "@/api/generated";
import { useUpsert } from "@/api/use-upsert";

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
  const { recordId: journeyId, upsertRecord } = useUpsert(openedDraft?.id);
  const [savedJourney, setSavedJourney] = useState(openedDraft);
  const [createJourney] = useCreateJourneyMutation();
  const [updateJourney, { error: updateError }] = useUpdateJourneyMutation();

  async function saveDraft(request: JourneyDraftRequest): Promise<Journey> {
    const journey = await upsertRecord({
      createRecord: () => createJourney({ journeyCreateRequest: { ...request, id: journeyId } }).unwrap(),
      updateRecord: () => updateJourney({ journeyId, journeyDraftRequest: request }).unwrap(),
    });
    setSavedJourney(journey);
    return journey;
  }

  const isAlreadySent =
    updateError?.code === "journey_already_sent" ||
    [openedDraft, savedJourney].some((journey) => journey && journey.status !== "draft");
  return { journeyId, savedJourney, isAlreadySent, saveDraft };
}
