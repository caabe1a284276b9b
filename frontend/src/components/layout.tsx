import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { colors, spacing } from "@/theme";

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap = "md",
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: FlexProps): ReactElement {
  const flexStyle = { gap: gap === "none" ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, isFlexible && styles.flexible, isWrapping && styles.wrapping, style]} {...props} />;
}

export function Row({ align = "center", style, ...props }: FlexProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: "wrap" },
  divider: { height: 1, backgroundColor: colors.border },
});
