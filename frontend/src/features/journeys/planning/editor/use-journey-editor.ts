import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, useWatch, type FieldErrors } from "react-hook-form";

import { useSendJourneyMutation, type Journey } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { useShowToast } from "@/components/toast";
import { playSuccessHaptic } from "@/utils/haptics";

import { MISSING_ASSIGNMENT_MESSAGES } from "../form-schemas";
import {
  arePlansEqual,
  buildDraftRequest,
  draftSchema,
  mapApiFields,
  summarizeErrors,
  type JourneyPlan,
} from "./journey-form";
import { useJourneyDraft } from "./use-journey-draft";

type SubmitAction = "save" | "send";

interface JourneyEditorState {
  journeyId: string;
  savedJourney: Journey | undefined;
  plan: JourneyPlan;
  hasUnsavedChanges: boolean;
  isAlreadySent: boolean;
  runningAction: SubmitAction | null;
  errors: FieldErrors<JourneyPlan>;
  errorMessage: string | undefined;
  updatePlan(changes: Partial<JourneyPlan>): void;
  submitPlan(action: SubmitAction): void;
}

export function useJourneyEditor(initialPlan: JourneyPlan, openedDraft: Journey | undefined): JourneyEditorState {
  const showToast = useShowToast();
  const { journeyId, savedJourney, isAlreadySent, saveDraft } = useJourneyDraft(openedDraft);
  const [sendJourney] = useSendJourneyMutation();
  const [lastAction, setLastAction] = useState<SubmitAction>("save");
  const form = useForm({ resolver: zodResolver(draftSchema), defaultValues: initialPlan });
  const [segments, vehicle, driver] = useWatch({ control: form.control, name: ["segments", "vehicle", "driver"] });
  const plan = { segments, vehicle, driver };
  const { errors } = form.formState;

  async function savePlan(values: JourneyPlan): Promise<void> {
    const { status } = await saveDraft(buildDraftRequest(values));
    if (status === "draft") showToast({ title: "Draft saved", message: "The driver sees it once you send it." });
  }

  async function sendPlan(values: JourneyPlan): Promise<void> {
    if (!values.vehicle) form.setError("vehicle", { message: MISSING_ASSIGNMENT_MESSAGES.vehicle });
    if (!values.driver) form.setError("driver", { message: MISSING_ASSIGNMENT_MESSAGES.driver });
    if (!values.vehicle || !values.driver) return;

    await saveDraft(buildDraftRequest(values));
    const { reference } = await sendJourney({ journeyId }).unwrap();
    playSuccessHaptic();
    showToast({ title: `${reference} sent to ${values.driver.name}` });
    router.replace(`/journey/${journeyId}`);
  }

  const formFieldByApiField = mapApiFields(plan);
  const submitByAction = {
    save: useFormSubmit(form, savePlan, formFieldByApiField),
    send: useFormSubmit(form, sendPlan, formFieldByApiField),
  };
  const { isSubmitting, errorMessage } = submitByAction[lastAction];

  return {
    journeyId,
    savedJourney,
    plan,
    hasUnsavedChanges: !arePlansEqual(plan, savedJourney ?? initialPlan),
    isAlreadySent: isAlreadySent && !isSubmitting,
    runningAction: isSubmitting ? lastAction : null,
    errors,
    errorMessage: errorMessage ?? summarizeErrors(errors),
    // This also clears the errors, because one change can resolve an error on another field.
    updatePlan: (changes) => form.reset({ ...plan, ...changes }),
    submitPlan(action) {
      if (isSubmitting) return;
      setLastAction(action);
      void submitByAction[action].submitForm();
    },
  };
}
