import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors, getTranslucentColor, radius, spacing, type Tone } from "@/theme";

import { Divider } from "./layout";
import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  /** Colours the border. "accent" also tints the surface, for the selected or current item. */
  tone?: Tone;
  /** A pressable card must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const cardStyle = [
    styles.surface,
    styles.card,
    tone && { borderColor: getTranslucentColor(tone, 0.5) },
    tone === "accent" && styles.highlighted,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of ListRows with dividers between them. */
export function RowGroup({ children, tone }: { children: ReactNode; tone?: Tone }): ReactElement {
  return (
    <Card tone={tone} style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One slice of a RowGroup, for virtualised lists. */
export function RowGroupSlice({
  children,
  isFirst,
  isLast,
}: {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  return (
    <View style={[styles.surface, styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { paddingHorizontal: spacing.lg, borderColor: colors.border, backgroundColor: colors.surface },
  card: { gap: spacing.md, paddingVertical: 14, borderRadius: radius.card, borderWidth: 1 },
  highlighted: { backgroundColor: colors.highlightedSurface },
  group: { gap: 0, paddingVertical: 0 },
  slice: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSlice: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
