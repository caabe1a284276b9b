import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";

import { colors, getToneStyle, radius, sizes, spacing, type ColorName } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  /** The height of an icon button, for headers and rows. */
  isCompact?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

const APPEARANCE_BY_VARIANT: Record<ButtonVariant | "disabled", { color: ColorName; style?: ViewStyle }> = {
  primary: { color: "onAccent", style: { backgroundColor: colors.accent } },
  secondary: { color: "primary", style: { backgroundColor: colors.raisedSurface, borderColor: colors.border } },
  danger: { color: "danger", style: getToneStyle("danger") },
  text: { color: "accent" },
  disabled: { color: "tertiary", style: { backgroundColor: colors.raisedSurface } },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const { color, style } = APPEARANCE_BY_VARIANT[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.button, style, isCompact && styles.compact, isFlexible && styles.flexible]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="button" color={color} align="center" style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  compact: { minHeight: sizes.iconButton, paddingHorizontal: spacing.lg, gap: 6 },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
