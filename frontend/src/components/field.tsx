import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { colors, radius, sizes, spacing } from "@/theme";

import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { SectionHeader } from "./section";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  /** Only screen readers get the label. */
  isLabelHidden?: boolean;
  /** A short note at the right of the label, such as "Optional". */
  hint?: string;
  errorMessage?: string;
}

export function ErrorMessage({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="sm" align="flex-start" accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" color="danger" />
      <Text color="danger" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above a control and its error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {!isLabelHidden && <SectionHeader title={label} trailing={hint} />}
      {children}
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

export function getFieldBoxStyle(state: { hasError: boolean; isFocused?: boolean }): StyleProp<ViewStyle> {
  return [styles.box, state.isFocused && styles.focused, state.hasError && styles.invalid];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  errorText: { flex: 1 },
});
