import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { colors, getToneStyle, radius, spacing } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** The chip opens a picker. Otherwise it is one of a set of radio buttons. */
  isMenu?: boolean;
}

export function Chip({ label, onPress, isSelected = false, icon, isMenu }: ChipProps): ReactElement {
  const color = isSelected ? "accent" : "secondary";
  return (
    <Touchable
      role={isMenu ? "button" : "radio"}
      aria-checked={isMenu ? undefined : isSelected}
      aria-label={label}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && getToneStyle("accent")]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
      {isMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

/** Scrolls horizontally across the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipOptionsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One chip for each option, for use inside a ChipRow. */
export function ChipOptions<Value>({ options, value, onChange }: ChipOptionsProps<Value>): ReactNode {
  return options.map((option, index) => (
    <Chip key={index} label={option.label} isSelected={option.value === value} onPress={() => onChange(option.value)} />
  ));
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    minWidth: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
