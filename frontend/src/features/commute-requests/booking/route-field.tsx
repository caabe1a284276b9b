import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Column, Divider, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";
import { LocationPicker } from "@/widgets/location-picker";

import { STOP_KINDS, type StopKind } from "../route-stops";
import type { RequestFormValues } from "./request-schema";

export type RouteValue = Pick<RequestFormValues, StopKind>;

interface RouteFieldProps {
  value: RouteValue;
  onChange: (value: RouteValue) => void;
  errorMessage: string | undefined;
}

export function RouteField({ value, onChange, errorMessage }: RouteFieldProps): ReactElement {
  const [editedKind, setEditedKind] = useState<StopKind | null>(null);
  const editedLocation = editedKind && value[editedKind];

  function renderStop(kind: StopKind): ReactElement {
    const { label, icon, tone } = STOP_KINDS[kind];
    const text = value[kind]?.name ?? "Choose a location";
    return (
      <ListRow
        accessibilityLabel={`${label}: ${text}`}
        leading={<Icon name={icon} size={22} color={tone} />}
        title={<Text variant="caption">{label}</Text>}
        subtitle={
          <Text variant="strong" color={value[kind] ? "primary" : "tertiary"}>
            {text}
          </Text>
        }
        hasChevron={false}
        onPress={() => setEditedKind(kind)}
      />
    );
  }

  return (
    <>
      <Field label="Route" errorMessage={errorMessage}>
        <Card tone={errorMessage ? "danger" : undefined} style={styles.card}>
          <Row>
            <Column gap="none" isFlexible>
              {renderStop("pickup")}
              <Divider />
              {renderStop("dropoff")}
            </Column>
            <IconButton
              icon="swap-vertical"
              accessibilityLabel="Swap pickup and drop-off"
              isDisabled={!value.pickup && !value.dropoff}
              onPress={() => onChange({ pickup: value.dropoff, dropoff: value.pickup })}
            />
          </Row>
        </Card>
      </Field>
      {editedKind && (
        <LocationPicker
          title={STOP_KINDS[editedKind].label}
          selectedIds={editedLocation ? [editedLocation.id] : []}
          onSelect={(location) => onChange({ ...value, [editedKind]: location })}
          onClose={() => setEditedKind(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
