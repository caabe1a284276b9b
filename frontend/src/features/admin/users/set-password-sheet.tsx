import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useUpdateUserMutation, type User } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { newPasswordSchema } from "@/utils/password-schema";

import { PASSWORD_FIELD_PROPS } from "./user-form";

const passwordFormSchema = z.object({ password: newPasswordSchema });

export function SetPasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({ resolver: zodResolver(passwordFormSchema), defaultValues: { password: "" } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (changes) => {
    await updateUser({ userId: user.id, patchedUserUpdateRequest: changes }).unwrap();
    showToast({ title: "Password set", message: `Give it to ${user.name} in person.` });
    onClose();
  });
  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label="Set password" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Sheet title="Set a password" footer={footer} onClose={onClose}>
      <Text color="secondary">
        {user.name} is signed out on every phone, and then signs in with {user.email} and this password.
      </Text>
      <FormTextField
        {...PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
