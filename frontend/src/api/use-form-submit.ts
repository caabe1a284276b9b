import { useState } from "react";
import { get, type FieldPath, type FieldValues, type UseFormReturn } from "react-hook-form";

import { useAsyncAction } from "@/hooks/use-async-action";

import { toApiError } from "./api-error";

interface FormSubmit {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** For DiscardGuard. It is false during and after a save, so that the save can navigate away. */
  hasUnsavedChanges: boolean;
  /** A failure that belongs to no field. Show it beside the submit button, which then serves as Retry. */
  errorMessage: string | undefined;
}

/**
 * Validates `form` and calls `saveValues`. The server's field errors appear under the form's fields of the same
 * name, or of the name that `formFieldByApiField` gives.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  formFieldByApiField: Record<string, FieldPath<Values>> = {},
): FormSubmit {
  const [isSaved, setIsSaved] = useState(false);

  async function saveAndReportErrors(values: Output): Promise<void> {
    try {
      await saveValues(values);
      setIsSaved(true);
    } catch (cause) {
      const error = toApiError(cause);
      const fieldErrors = Object.entries(error.field_errors);
      const unmatchedMessages = fieldErrors.length === 0 ? [error.message] : [];
      for (const [apiField, messages] of fieldErrors) {
        const name = formFieldByApiField[apiField] ?? (apiField as FieldPath<Values>);
        if (get(form.getValues(), name) === undefined) unmatchedMessages.push(...messages);
        else form.setError(name, { message: messages.join(" ") }, { shouldFocus: true });
      }
      if (unmatchedMessages.length > 0) throw { ...error, message: unmatchedMessages.join(" ") };
    }
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(() => form.handleSubmit(saveAndReportErrors)());
  const hasUnsavedChanges = form.formState.isDirty && !isRunning && !isSaved;
  return { submitForm: runAction, isSubmitting: isRunning, hasUnsavedChanges, errorMessage };
}
