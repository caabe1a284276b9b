import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { useFormSubmit } from "@/api/use-form-submit";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Column } from "@/components/layout";
import { Logo } from "@/components/logo";
import { Screen, ScrollBody } from "@/components/screen";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { sizes, spacing } from "@/theme";

import { signIn } from "./session-thunks";
import { WORK_EMAIL_FIELD_PROPS, workEmailSchema } from "./work-email";

const signInSchema = z.object({
  email: workEmailSchema,
  password: z.string().min(1, "Enter your password."),
});

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "", password: "" } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, (values) => dispatch(signIn(values)));

  return (
    <Screen>
      <ScrollBody keyboardMargin={sizes.button + 2 * spacing.xl}>
        <Column gap="xl" justify="center" style={styles.content}>
          <Logo size={68} />
          <Column gap="xs">
            <Text variant="display" role="heading">
              Siteway
            </Text>
            <Text color="secondary" style={styles.tagline}>
              Rides, loads and inspections between your company’s sites.
            </Text>
          </Column>
          <Column>
            {isExpired && (
              <Banner
                tone="warning"
                title="Sign in again"
                message="Your sign-in has ended. Unsent records are kept on this phone."
              />
            )}
            <FormTextField
              {...WORK_EMAIL_FIELD_PROPS}
              control={form.control}
              name="email"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus("password")}
            />
            <FormTextField
              control={form.control}
              name="password"
              label="Password"
              icon="lock-closed-outline"
              isPassword
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => submitForm()}
            />
          </Column>
          <Column gap="sm">
            <ErrorMessage message={errorMessage} />
            <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
            <Button
              label="Forgot password?"
              variant="text"
              onPress={() => router.push({ pathname: "/reset-password", params: { email: form.getValues("email") } })}
            />
          </Column>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  tagline: { maxWidth: 280, fontSize: 17, lineHeight: 24 },
});
