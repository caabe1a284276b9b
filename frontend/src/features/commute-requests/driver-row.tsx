import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Ride } from "@/api/generated";
import { Avatar, Badge } from "@/components/badge";
import { Column, Row } from "@/components/layout";
import { Plate } from "@/components/plate";
import { Text } from "@/components/text";
import { joinDetails } from "@/utils/format-text";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

/** `ride` is null while the request waits in the planners' queue. */
export function DriverRow({ ride }: { ride: Ride | null }): ReactElement {
  if (!ride) {
    return (
      <Row>
        <Badge icon="time" tone="warning" />
        <Column gap="none" isFlexible>
          <Text variant="strong">Finding you a vehicle</Text>
          <Text variant="caption">We will tell you once it is assigned</Text>
        </Column>
      </Row>
    );
  }
  return (
    <Row>
      <Avatar name={ride.driver_first_name} tone="info" />
      <Row gap="xs" justify="space-between" isFlexible isWrapping>
        <Column gap="none" style={styles.names}>
          <Text variant="strong">{ride.driver_first_name}</Text>
          <Text variant="caption">{joinDetails("Your driver", VEHICLE_TYPES[ride.vehicle.type].label)}</Text>
        </Column>
        <Plate plate={ride.vehicle.plate} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ names: { maxWidth: "100%" } });
