import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useRequestPasswordCodeMutation } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { FormTextField } from "@/components/text-field";

import { PasswordCodeForm, type CodeRecipient } from "./password-code-form";
import { FormIntroduction } from "./password-form-parts";
import { WORK_EMAIL_FIELD_PROPS, workEmailSchema } from "./work-email";

const emailFormSchema = z.object({ email: workEmailSchema });

interface EmailFormProps {
  initialEmail: string;
  onContinue: (recipient: CodeRecipient) => void;
}

function EmailForm({ initialEmail, onContinue }: EmailFormProps): ReactElement {
  const [requestCode] = useRequestPasswordCodeMutation();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ email }) => {
    await requestCode({ passwordCodeRecipientRequest: { email } }).unwrap();
    onContinue({ email, isCodeRequested: true });
  });
  // A new code would replace the one in an invitation, so this path requests none.
  const continueWithCode = form.handleSubmit(({ email }) => onContinue({ email, isCodeRequested: false }));

  return (
    <>
      <ScrollBody>
        <FormIntroduction icon="key">
          Forgot your password, or new to Siteway? A code from your email lets you choose one.
        </FormIntroduction>
        <FormTextField {...WORK_EMAIL_FIELD_PROPS} control={form.control} name="email" enterKeyHint="done" />
        <RowGroup>
          <ListRow
            leading={<Icon name="keypad-outline" size={22} color="accent" />}
            title="I have a code"
            subtitle="From an invitation or an earlier email"
            onPress={continueWithCode}
          />
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button label="Email me a code" isLoading={isSubmitting} onPress={submitForm} />
      </ActionBar>
    </>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<CodeRecipient>({ email, isCodeRequested: false });
  const [step, setStep] = useState<"email" | "code">("email");

  function openCodeStep(nextRecipient: CodeRecipient): void {
    setRecipient(nextRecipient);
    setStep("code");
  }

  return (
    <Screen>
      <ScreenHeader title="Choose a password" subtitle={step === "email" ? "Step 1 of 2" : "Step 2 of 2"} />
      {step === "email" ? (
        <EmailForm initialEmail={recipient.email} onContinue={openCodeStep} />
      ) : (
        <PasswordCodeForm {...recipient} onChangeEmail={() => setStep("email")} />
      )}
    </Screen>
  );
}
