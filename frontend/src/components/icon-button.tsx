import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  hasBadge?: boolean;
  /** Without the circle, for use inside a field. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  hasBadge,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.circle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isPlain ? "secondary" : "primary"} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.iconButton, height: sizes.iconButton, alignItems: "center", justifyContent: "center" },
  circle: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: "absolute",
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.raisedSurface,
    backgroundColor: colors.accent,
  },
});
