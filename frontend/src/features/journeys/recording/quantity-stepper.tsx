import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Field, type FieldProps } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";
import { colors, sizes, typography } from "@/theme";

import {
  describePlanDeviation,
  formatQuantity,
  isOffPlan,
  listAmbiguousValues,
  parseQuantity,
  stepQuantity,
} from "../quantity";

const MAX_TEXT_LENGTH = 13;
const MAX_LARGE_TEXT_LENGTH = 5;

interface QuantityStepperProps extends FieldProps {
  value: string;
  onChange: (text: string) => void;
  plannedQuantity: string;
  unit: string;
  ref?: Ref<TextInput>;
}

/** A quantity that is typed or stepped, with its deviation from the plan. */
export function QuantityStepper({
  value,
  onChange,
  plannedQuantity,
  unit,
  ref,
  ...fieldProps
}: QuantityStepperProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { quantity } = parseQuantity(value);
  const ambiguousValues = listAmbiguousValues(value);
  const addSteps = (stepCount: number): void =>
    onChange(stepQuantity(quantity ?? plannedQuantity, stepCount, plannedQuantity));
  const focusTone = isFocused ? "accent" : undefined;

  return (
    <Field {...fieldProps}>
      <Card tone={fieldProps.errorMessage ? "danger" : focusTone}>
        <Row gap="sm">
          <IconButton
            icon="remove"
            accessibilityLabel="Decrease quantity"
            isDisabled={quantity === "0"}
            onPress={() => addSteps(-1)}
          />
          <Column gap="none" isFlexible>
            <TextInput
              ref={ref}
              aria-label={fieldProps.label}
              value={value}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              inputMode="decimal"
              selectTextOnFocus
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={1.1}
              cursorColor={colors.accent}
              keyboardAppearance="dark"
              style={[styles.input, value.length > MAX_LARGE_TEXT_LENGTH && styles.longInput]}
            />
            <Text
              variant="caption"
              align="center"
              aria-live="polite"
              color={quantity && isOffPlan(quantity, plannedQuantity) ? "warning" : "secondary"}
            >
              {quantity ? describePlanDeviation(quantity, plannedQuantity) : unit}
            </Text>
          </Column>
          <IconButton icon="add" accessibilityLabel="Increase quantity" onPress={() => addSteps(1)} />
        </Row>
        {ambiguousValues.length > 0 && (
          // A decimal keypad has one separator, so the user may be unable to type the point.
          <Row gap="sm">
            {ambiguousValues.map((candidate) => (
              <Button
                key={candidate}
                label={formatQuantity(candidate, unit)}
                variant="secondary"
                isCompact
                isFlexible
                onPress={() => onChange(candidate)}
              />
            ))}
          </Row>
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    width: "100%",
    minHeight: sizes.field,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.primary,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: "center",
  },
  longInput: { fontSize: typography.title.fontSize },
});
