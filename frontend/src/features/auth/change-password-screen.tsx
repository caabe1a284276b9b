import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { useAppDispatch } from "@/hooks/use-store";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";
import { newPasswordSchema } from "@/utils/password-schema";

import { FormIntroduction, NewPasswordField } from "./password-form-parts";
import { changePassword } from "./password-thunks";

const passwordChangeSchema = z.object({
  current_password: z.string().min(1, "Enter your current password."),
  new_password: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: "", new_password: "" },
  });
  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(form, async (values) => {
    await dispatch(changePassword(values));
    playSuccessHaptic();
    showToast({ title: "Password changed" });
    navigateBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Change password" />
      <ScrollBody>
        <FormIntroduction icon="key">You stay signed in here, and are signed out on any other phone.</FormIntroduction>
        <FormTextField
          control={form.control}
          name="current_password"
          label="Current password"
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("new_password")}
        />
        <NewPasswordField control={form.control} name="new_password" onSubmit={submitForm} />
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button label="Save new password" isLoading={isSubmitting} onPress={submitForm} />
      </ActionBar>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
