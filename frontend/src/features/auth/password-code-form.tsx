import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useRequestPasswordCodeMutation } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { navigateBack } from "@/utils/navigation";
import { newPasswordSchema } from "@/utils/password-schema";

import { FormIntroduction, NewPasswordField } from "./password-form-parts";
import { redeemPasswordCode } from "./password-thunks";
import { signInWithTokens } from "./session-thunks";

const CODE_LENGTH = 8;

const codeFormSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/\D/g, ""))
    .pipe(z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`)),
  password: newPasswordSchema,
});

export interface CodeRecipient {
  email: string;
  /** False if the user already had a code. */
  isCodeRequested: boolean;
}

interface PasswordCodeFormProps extends CodeRecipient {
  onChangeEmail: () => void;
}

export function PasswordCodeForm({ email, isCodeRequested, onChangeEmail }: PasswordCodeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [requestCode] = useRequestPasswordCodeMutation();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "", password: "" } });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const tokens = await dispatch(redeemPasswordCode({ ...values, email }));
    try {
      await dispatch(signInWithTokens(tokens));
    } catch {
      // The code is used up, so submitting this form again could not succeed.
      showToast({ title: "Your password is saved", message: "Sign in with it to continue." });
      navigateBack();
    }
  });
  const resend = useAsyncAction(async () => {
    await requestCode({ passwordCodeRecipientRequest: { email } }).unwrap();
    form.resetField("code");
    showToast({ icon: "mail", title: "Check your email", message: "Only the newest code works." });
  });

  return (
    <>
      <ScrollBody>
        <FormIntroduction icon="mail-open">
          {isCodeRequested ? "If " : "Enter the code that was sent to "}
          <Text>{email}</Text>
          {isCodeRequested ? " has an account, a code is on its way there." : "."}
        </FormIntroduction>
        <FormTextField
          control={form.control}
          name="code"
          label="Code"
          hint={`${CODE_LENGTH} digits`}
          icon="keypad-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField control={form.control} name="password" onSubmit={submitForm} />
        <ErrorMessage message={resend.errorMessage} />
        <Row gap="none" justify="center" isWrapping>
          <Button
            label="Send a new code"
            variant="text"
            isCompact
            isLoading={resend.isRunning}
            onPress={resend.runAction}
          />
          <Button label="Change email" variant="text" isCompact onPress={onChangeEmail} />
        </Row>
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
