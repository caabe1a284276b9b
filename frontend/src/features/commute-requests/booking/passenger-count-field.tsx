import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";

const MAX_PASSENGER_COUNT = 6;

interface PassengerCountFieldProps {
  value: number;
  onChange: (value: number) => void;
  errorMessage: string | undefined;
}

export function PassengerCountField({ value, onChange, errorMessage }: PassengerCountFieldProps): ReactElement {
  return (
    <Field label="Passengers" errorMessage={errorMessage}>
      <Card>
        <Row gap="xs">
          <Column gap="none" isFlexible>
            <Text variant="strong">Seats needed</Text>
            <Text variant="caption">Including you, up to {MAX_PASSENGER_COUNT}</Text>
          </Column>
          <IconButton
            icon="remove"
            accessibilityLabel="Remove a seat"
            isDisabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" align="center" aria-live="polite" style={styles.count}>
            {value}
          </Text>
          <IconButton
            icon="add"
            accessibilityLabel="Add a seat"
            isDisabled={value >= MAX_PASSENGER_COUNT}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 28 } });
