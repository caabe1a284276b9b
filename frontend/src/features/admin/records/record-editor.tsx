import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import type { PlannedWork } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { useUpsert } from "@/api/use-upsert";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import type { QueryState } from "@/components/query-state";
import { QueryPlaceholder } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { formatCount } from "@/utils/format-text";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { AffectedWork } from "../planned-work/planned-work-list";
import { pickChanges } from "./pick-changes";
import { RECORD_KINDS, type RecordKind } from "./record-kinds";

/** A consequence that the administrator confirms before the save. */
export interface SaveWarning {
  title: string;
  message: string;
  work?: PlannedWork;
}

interface RecordEditorProps<Values extends FieldValues, Fields> {
  kind: RecordKind;
  subtitle: string | undefined;
  /** Its schema outputs the API's fields. */
  form: UseFormReturn<Values, unknown, Fields>;
  formFieldByApiField?: Record<string, FieldPath<Values>>;
  /** Undefined for a new record. */
  record: (NoInfer<Fields> & { id: string }) | undefined;
  createRecord(fields: Fields & { id: string }): Promise<unknown>;
  updateRecord(id: string, changes: Partial<Fields>): Promise<unknown>;
  findWarning?(fields: Fields): Promise<SaveWarning | undefined>;
  /** Leaves the editor. */
  onSaved?: (fields: Fields) => void;
  children: ReactNode;
}

export function RecordEditor<Values extends FieldValues, Fields extends object>({
  kind,
  subtitle,
  form,
  formFieldByApiField,
  record,
  createRecord,
  updateRecord,
  findWarning,
  onSaved = navigateBack,
  children,
}: RecordEditorProps<Values, Fields>): ReactElement {
  const showToast = useShowToast();
  const { recordId, upsertRecord } = useUpsert(record?.id);
  const [original] = useState(record);
  const [warning, setWarning] = useState<SaveWarning>();

  async function saveRecord(fields: Fields): Promise<void> {
    await upsertRecord({
      createRecord: () => createRecord({ ...fields, id: recordId }),
      updateRecord: () => updateRecord(recordId, original ? pickChanges<Fields>(original, fields) : fields),
    });
    playSuccessHaptic();
    showToast({ title: original ? "Changes saved" : `${RECORD_KINDS[kind].title} added` });
    onSaved(fields);
  }

  const submission = useFormSubmit(form, saveRecord, formFieldByApiField);

  async function warnOrSubmit(fields: Fields): Promise<void> {
    const foundWarning = await findWarning?.(fields);
    if (foundWarning) setWarning(foundWarning);
    else await submission.submitForm();
  }

  const review = useAsyncAction(() => form.handleSubmit(warnOrSubmit)());
  // A picker cannot take the focus, so its error may be outside the viewport.
  const invalidFieldCount = Object.keys(form.formState.errors).length;
  const errorMessage =
    invalidFieldCount > 0
      ? `Check ${formatCount(invalidFieldCount, "field")} above.`
      : (review.errorMessage ?? submission.errorMessage);

  return (
    <Screen>
      <ScreenHeader title={`${original ? "Edit" : "New"} ${kind}`} subtitle={subtitle} />
      <ScrollBody>{children}</ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button
          label={original ? "Save changes" : `Add ${kind}`}
          isLoading={review.isRunning || submission.isSubmitting}
          onPress={review.runAction}
        />
      </ActionBar>
      {warning && (
        <ConfirmSheet
          icon="alert-circle"
          tone="warning"
          title={warning.title}
          message={warning.message}
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          onClose={() => setWarning(undefined)}
          onConfirm={() => {
            setWarning(undefined);
            void submission.submitForm();
          }}
        >
          {warning.work && <AffectedWork work={warning.work} />}
        </ConfirmSheet>
      )}
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}

/** The loading or error state of the record to edit. */
export function EditorPlaceholder({ kind, query }: { kind: RecordKind; query: QueryState<unknown> }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={`Edit ${kind}`} />
      <ScrollBody>
        <QueryPlaceholder query={query} subject={`the ${kind}`} />
      </ScrollBody>
    </Screen>
  );
}
