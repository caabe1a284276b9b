import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CommuteRequest } from "@/api/generated";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { ListRow, SelectionMark } from "@/components/list-row";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";

interface RequestCardProps {
  commuteRequest: CommuteRequest;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function RequestCard({ commuteRequest, isSelected, onToggle, onOpen }: RequestCardProps): ReactElement {
  const locationNames = [commuteRequest.pickup_location.name, commuteRequest.dropoff_location.name];
  const pickupTime = formatTime(commuteRequest.pickup_at);
  return (
    <Card tone={isSelected ? "accent" : undefined} style={styles.card}>
      <ListRow
        accessibilityLabel={joinDetails(
          commuteRequest.requestor_name,
          locationNames.join(" to "),
          pickupTime,
          formatCount(commuteRequest.passenger_count, "passenger"),
        )}
        selection={{ role: "checkbox", isSelected }}
        onPress={onToggle}
        leading={<SelectionMark isSelected={isSelected} />}
        title={<RouteText names={locationNames} />}
        subtitle={
          <>
            <Text variant="caption" numberOfLines={1}>
              {joinDetails(commuteRequest.requestor_name, commuteRequest.note)}
            </Text>
            {commuteRequest.is_returned && (
              <Text variant="caption" color="warning">
                Back in the queue
              </Text>
            )}
          </>
        }
        trailing={
          <Column gap="none" align="flex-end">
            <Text variant="strong" color={commuteRequest.is_urgent ? "warning" : "primary"}>
              {pickupTime}
            </Text>
            <Row gap="xs">
              <Icon name="person" size={13} />
              <Text variant="caption">{commuteRequest.passenger_count}</Text>
            </Row>
          </Column>
        }
        action={
          <View style={styles.detailsButton}>
            <IconButton
              isPlain
              icon="ellipsis-vertical"
              accessibilityLabel={`Details of ${commuteRequest.requestor_name}’s request`}
              onPress={onOpen}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingLeft: 14, paddingRight: 0 },
  detailsButton: { marginLeft: -spacing.lg, marginRight: -spacing.xs },
});
