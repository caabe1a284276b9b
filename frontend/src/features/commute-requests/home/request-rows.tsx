import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CommuteRequest } from "@/api/generated";
import { Badge } from "@/components/badge";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill } from "@/components/pill";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";
import { REQUEST_STATUSES } from "@/widgets/request-status";

import { openPrefilledRequest } from "../booking/navigation";

interface RequestRowProps {
  commuteRequest: CommuteRequest;
  /** The request is open in the detail pane. */
  isSelected: boolean;
  onPress: () => void;
}

function RequestTitle({ commuteRequest, isSelected }: Omit<RequestRowProps, "onPress">): ReactElement {
  const names = [commuteRequest.pickup_location.name, commuteRequest.dropoff_location.name];
  return <RouteText names={names} color={isSelected ? "accent" : "primary"} />;
}

export function UpcomingRow({ pickupAt, onPress, ...props }: RequestRowProps & { pickupAt: string }): ReactElement {
  const { label, tone, icon } = REQUEST_STATUSES[props.commuteRequest.status];
  return (
    <ListRow
      leading={<Badge icon={icon} tone={tone} />}
      title={<RequestTitle {...props} />}
      subtitle={
        <Row gap="sm" isWrapping style={styles.status}>
          <Pill label={label} tone={tone} />
          <Text variant="caption">{formatDateTime(pickupAt)}</Text>
        </Row>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function PastRow({ canBook, onPress, ...props }: RequestRowProps & { canBook: boolean }): ReactElement {
  const { id, status, pickup_at, pickup_location, dropoff_location } = props.commuteRequest;
  return (
    <ListRow
      title={<RequestTitle {...props} />}
      subtitle={joinDetails(formatDateTime(pickup_at), REQUEST_STATUSES[status].label)}
      action={
        canBook && (
          <IconButton
            icon="repeat"
            accessibilityLabel={`Book again: ${pickup_location.name} to ${dropoff_location.name}`}
            onPress={() => openPrefilledRequest(id, "repeat")}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function ReturnSuggestionRow({ outboundRequest }: { outboundRequest: CommuteRequest }): ReactElement {
  return (
    <ListRow
      leading={<Badge icon="return-down-back" tone="accent" />}
      title="Book the return"
      subtitle={`${outboundRequest.dropoff_location.name} to ${outboundRequest.pickup_location.name}`}
      onPress={() => openPrefilledRequest(outboundRequest.id, "return")}
    />
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.xs } });
