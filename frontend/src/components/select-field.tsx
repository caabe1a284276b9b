import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Field, getFieldBoxStyle, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder = "Choose",
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = valueText || placeholder;

  function openPicker(): void {
    // The text field that has the focus would otherwise keep its keyboard open above the picker.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={getFieldBoxStyle({ hasError: Boolean(fieldProps.errorMessage) })}
      >
        {icon && <Icon name={icon} />}
        <Text variant={valueText ? "strong" : "body"} color={valueText ? "primary" : "tertiary"} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="tertiary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
