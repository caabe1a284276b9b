import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import type { IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { spacing } from "@/theme";
import { PASSWORD_HINT } from "@/utils/password-schema";

export function FormIntroduction({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <Row gap="lg" style={styles.introduction}>
      <Badge icon={icon} tone="accent" size={56} />
      <Column isFlexible>
        <Text color="secondary">{children}</Text>
      </Column>
    </Row>
  );
}

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
}: NewPasswordFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      control={control}
      name={name}
      label="New password"
      hint={PASSWORD_HINT}
      icon="key-outline"
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: spacing.sm } });
