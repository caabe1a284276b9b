import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, type FieldErrors } from "react-hook-form";
import { Keyboard } from "react-native";

import type { Campaign } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Section } from "@/components/section";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { formatList } from "@/utils/format-list";
import { playSuccessHaptic } from "@/utils/haptics";
import { MAX_NOTE_LENGTH } from "@/utils/limits";
import { navigateBack } from "@/utils/navigation";

import {
  buildNewCampaignValues,
  campaignSchema,
  listPublishErrors,
  toCampaignValues,
  type CampaignValues,
} from "../campaign-values";
import { MAX_NAME_LENGTH } from "../limits";
import { PublishSheet } from "../publish-sheet";
import { ScopeSummary } from "../scope-summary";
import { DepartmentField } from "./department-field";
import { InspectorsField } from "./inspectors-field";
import { TemplateField } from "./template-field";
import { useCampaignWrites } from "./use-campaign-writes";
import { VehiclesField } from "./vehicles-field";
import { WindowFields } from "./window-fields";

const FORM_FIELD_BY_API_FIELD = { inspector_ids: "inspectors" } as const;

const LABEL_BY_FIELD: Partial<Record<keyof CampaignValues, string>> = {
  title: "title",
  focus: "focus",
  owner_department: "department",
  start_date: "first day",
  end_date: "last day",
  template_id: "checklist",
  vehicle_ids: "vehicles",
  inspectors: "inspectors",
};

/** The form is taller than a phone's screen, so the action bar names the invalid fields. */
function summarizeErrors(errors: FieldErrors<CampaignValues>): string | undefined {
  const labels = Object.entries(LABEL_BY_FIELD).flatMap(([fieldName, label]) => (fieldName in errors ? [label] : []));
  return labels.length > 0 ? `Check the ${formatList(labels)}.` : undefined;
}

export function CampaignForm({ campaign }: { campaign?: Campaign }): ReactElement {
  const isPublished = campaign !== undefined && campaign.status !== "draft";
  const form = useForm({
    resolver: zodResolver(campaignSchema),
    mode: "onChange",
    defaultValues: campaign ? toCampaignValues(campaign) : buildNewCampaignValues(),
  });
  const { errors } = form.formState;
  const [lastAction, setLastAction] = useState<"save" | "publish">("save");
  const [isConfirming, setIsConfirming] = useState(false);
  const { saveCampaign, saveAndPublishCampaign } = useCampaignWrites(campaign?.id, isPublished);
  const showToast = useShowToast();

  function closeEditor(campaignId: string, toastTitle: string): void {
    playSuccessHaptic();
    showToast({ title: toastTitle });
    if (campaign) navigateBack();
    else router.replace(`/campaign/${campaignId}`);
  }

  async function saveValues(values: CampaignValues): Promise<void> {
    const { id, status } = await saveCampaign(values);
    closeEditor(id, status === "draft" ? "Draft saved" : "Changes saved");
  }

  async function publishValues(values: CampaignValues): Promise<void> {
    const { id } = await saveAndPublishCampaign(values);
    closeEditor(id, "Campaign published");
  }

  const saveAction = useFormSubmit(form, saveValues, FORM_FIELD_BY_API_FIELD);
  const publishAction = useFormSubmit(form, publishValues, FORM_FIELD_BY_API_FIELD);
  const { errorMessage } = lastAction === "save" ? saveAction : publishAction;

  async function submitSave(): Promise<void> {
    setLastAction("save");
    await saveAction.submitForm();
  }

  async function requestConfirmation(): Promise<void> {
    Keyboard.dismiss();
    const isValidDraft = await form.trigger();
    const publishErrors = listPublishErrors(form.getValues());
    publishErrors.forEach(({ fieldName, message }) => form.setError(fieldName, { message }));
    setIsConfirming(isValidDraft && publishErrors.length === 0);
  }

  async function submitPublish(): Promise<void> {
    setIsConfirming(false);
    setLastAction("publish");
    await publishAction.submitForm();
  }

  return (
    <>
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Name the campaign"
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("focus")}
        />
        <FormTextField
          control={form.control}
          name="focus"
          label="Focus"
          placeholder="What should the inspectors look for?"
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        {isPublished ? (
          <Section title="Fixed since publication">
            <ScopeSummary values={toCampaignValues(campaign)} />
          </Section>
        ) : (
          <>
            <DepartmentField control={form.control} />
            <WindowFields control={form.control} />
            <TemplateField control={form.control} />
            <VehiclesField control={form.control} />
          </>
        )}
        <InspectorsField control={form.control} />
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={summarizeErrors(errors) ?? errorMessage} />
        <Row gap="sm">
          <Button
            label={isPublished ? "Save changes" : "Save draft"}
            variant={isPublished ? "primary" : "secondary"}
            isFlexible
            isLoading={saveAction.isSubmitting}
            isDisabled={publishAction.isSubmitting}
            onPress={submitSave}
          />
          {!isPublished && (
            <Button
              label="Publish"
              icon="megaphone"
              isFlexible
              isLoading={publishAction.isSubmitting}
              isDisabled={saveAction.isSubmitting}
              onPress={requestConfirmation}
            />
          )}
        </Row>
      </ActionBar>
      {isConfirming && (
        <PublishSheet values={form.getValues()} onConfirm={submitPublish} onClose={() => setIsConfirming(false)} />
      )}
      <DiscardGuard hasUnsavedChanges={saveAction.hasUnsavedChanges && publishAction.hasUnsavedChanges} />
    </>
  );
}
