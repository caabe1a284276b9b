import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTranslucentColor, radius, sizes, spacing, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface SegmentedOption<Value> {
  value: Value;
  label: string;
  selectedTone?: Tone;
  selectedIcon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentedOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.control}>
      {options.map(({ value: optionValue, label, selectedTone = "accent", selectedIcon }, index) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && { backgroundColor: getTranslucentColor(selectedTone, 0.14) }]}
          >
            {isSelected && selectedIcon && <Icon name={selectedIcon} size={16} color={selectedTone} />}
            <Text variant="control" color={isSelected ? selectedTone : "secondary"} align="center" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", padding: 3, borderRadius: radius.field, backgroundColor: colors.raisedSurface },
  segment: {
    flex: 1,
    minHeight: sizes.iconButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field - 3,
  },
  label: { flexShrink: 1 },
});
