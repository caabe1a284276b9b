import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { colors, MAX_CONSTRAINED_FONT_SCALE, typography, type ColorName } from "@/theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: "center" | "right";
}

const DEFAULT_COLOR_BY_VARIANT: Partial<Record<keyof typeof typography, ColorName>> = {
  caption: "secondary",
  label: "tertiary",
};

export function Text({ variant = "body", color, align, style, ...props }: TextProps): ReactElement {
  const colorName = color ?? DEFAULT_COLOR_BY_VARIANT[variant] ?? "primary";
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_CONSTRAINED_FONT_SCALE : 2}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
