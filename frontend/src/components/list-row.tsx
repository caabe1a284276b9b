import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`, `action` or `selection`. */
  hasChevron?: boolean;
  /** Sets the role and state. Draw the state with a SelectionMark in `leading` or `trailing`. */
  selection?: { role: "checkbox" | "radio"; isSelected: boolean };
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  selection,
  hasChevron = Boolean(onPress) && !trailing && !action && !selection,
  accessibilityLabel,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        {typeof title === "string" ? (
          <Text variant="strong" color={isDisabled ? "tertiary" : "primary"}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === "string" ? subtitle !== "" && <Text variant="caption">{subtitle}</Text> : subtitle}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="tertiary" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          role={selection?.role ?? "button"}
          aria-checked={selection?.isSelected}
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="tertiary" />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
