import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import {
  useCreateChecklistTemplateMutation,
  useGetRoutineTemplateQuery,
  useUpdateChecklistTemplateMutation,
  type ChecklistItem,
} from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { useUpsert } from "@/api/use-upsert";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { ActionBar } from "@/components/screen";
import { SwitchRow } from "@/components/switch-row";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { MAX_ITEM_COUNT, MAX_NAME_LENGTH } from "../limits";
import { ItemList } from "./item-list";
import { ItemSheet } from "./item-sheet";
import { RoutineItemPicker } from "./routine-item-picker";

const ITEM_LIMIT_MESSAGE = `A checklist can have at most ${MAX_ITEM_COUNT} items.`;

const templateSchema = z.object({
  name: z.string().trim().min(1, "Give the checklist a name.").max(MAX_NAME_LENGTH, "Choose a shorter name."),
  items: z.array(z.custom<ChecklistItem>()).min(1, "Add at least one item.").max(MAX_ITEM_COUNT, ITEM_LIMIT_MESSAGE),
  is_active: z.boolean(),
});

type TemplateValues = z.infer<typeof templateSchema>;

type OpenSheet = { type: "item"; item?: ChecklistItem } | { type: "routine" };

interface TemplateFormProps {
  initialValues: TemplateValues;
  existingId?: string;
  canDeactivate?: boolean;
  onSaved?: (templateId: string) => void;
}

export function TemplateForm({
  initialValues,
  existingId,
  canDeactivate,
  onSaved = navigateBack,
}: TemplateFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(templateSchema), defaultValues: initialValues });
  const { errors } = form.formState;
  const {
    field: { value: items, onChange: setItems },
  } = useController({ control: form.control, name: "items" });
  const { field: isActiveField } = useController({ control: form.control, name: "is_active" });
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const routineQuery = useGetRoutineTemplateQuery();
  const { recordId: templateId, upsertRecord } = useUpsert(existingId);
  const [createTemplate] = useCreateChecklistTemplateMutation();
  const [updateTemplate] = useUpdateChecklistTemplateMutation();
  const showToast = useShowToast();
  const isFull = items.length >= MAX_ITEM_COUNT;
  const closeSheet = (): void => setOpenSheet(null);

  async function saveValues(values: TemplateValues): Promise<void> {
    const createRequest = { id: templateId, name: values.name, items: values.items };
    await upsertRecord({
      createRecord: () => createTemplate({ checklistTemplateCreateRequest: createRequest }).unwrap(),
      updateRecord: () => updateTemplate({ templateId, checklistTemplateUpdateRequest: values }).unwrap(),
    });
    playSuccessHaptic();
    showToast({ title: "Checklist saved" });
    onSaved(templateId);
  }

  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(form, saveValues);

  const header = (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Name the checklist"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      {canDeactivate && (
        <RowGroup>
          <SwitchRow
            title="In use"
            subtitle={
              isActiveField.value ? "New campaigns can choose it." : "Only published campaigns keep this checklist."
            }
            isOn={isActiveField.value}
            onChange={isActiveField.onChange}
          />
        </RowGroup>
      )}
    </>
  );
  const footer = routineQuery.currentData?.id !== templateId && (
    <Button label="Add routine items" icon="repeat" variant="text" onPress={() => setOpenSheet({ type: "routine" })} />
  );

  return (
    <>
      <ItemList
        items={items}
        header={header}
        footer={footer}
        onChange={setItems}
        onOpenItem={(item) => setOpenSheet({ type: "item", item })}
      />
      <ActionBar>
        <ErrorMessage message={errors.items?.message ?? (errors.name ? "Check the name." : errorMessage)} />
        {isFull && (
          <Text variant="caption" align="center">
            {ITEM_LIMIT_MESSAGE}
          </Text>
        )}
        <Row gap="sm">
          <Button
            label="Add item"
            icon="add"
            variant="secondary"
            isFlexible
            isDisabled={isFull}
            onPress={() => setOpenSheet({ type: "item" })}
          />
          <Button label="Save" icon="checkmark" isFlexible isLoading={isSubmitting} onPress={submitForm} />
        </Row>
      </ActionBar>
      {openSheet?.type === "item" && (
        <ItemSheet
          editedItem={openSheet.item}
          items={items}
          storedItems={[...initialValues.items, ...(routineQuery.currentData?.items ?? [])]}
          onChange={setItems}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === "routine" && (
        <RoutineItemPicker routineQuery={routineQuery} items={items} onChange={setItems} onClose={closeSheet} />
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
