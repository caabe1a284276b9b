import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TripSummary } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { getToday, toCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDateTime, formatRelativeDate, formatTime } from "@/utils/format-time";
import { getScoreTone, summarizePenalties } from "@/widgets/trip-score/score-text";

interface TripRowProps {
  trip: TripSummary;
  /** The trip is open in the pane beside the list. */
  isSelected: boolean;
  onPress: () => void;
}

function TripRow({
  trip: { route },
  isSelected,
  ...rowProps
}: TripRowProps & { leading: ReactNode; subtitle: ReactNode }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={<RouteText names={[route.origin_name, route.destination_name]} />}
      trailing={isSelected && <Icon name="chevron-forward-circle" size={18} color="accent" />}
    />
  );
}

export function AssignedTripRow(props: TripRowProps): ReactElement {
  const { planned_start_at, passenger_count, route, reassignment_reason } = props.trip;
  const startDate = toCalendarDate(planned_start_at);
  const summary = joinDetails(
    startDate !== getToday() && formatRelativeDate(startDate),
    formatCount(passenger_count, "passenger"),
    formatCount(route.stop_count, "stop"),
  );
  return (
    <TripRow
      {...props}
      leading={
        <Text variant="heading" style={styles.time}>
          {formatTime(planned_start_at)}
        </Text>
      }
      subtitle={
        <Text variant="caption" color={reassignment_reason ? "danger" : "secondary"}>
          {reassignment_reason ?? summary}
        </Text>
      }
    />
  );
}

export function ClosedTripRow(props: TripRowProps): ReactElement {
  const { planned_start_at, score, score_breakdown } = props.trip;
  return (
    <TripRow
      {...props}
      leading={
        score === null ? (
          <Badge icon="cloud-upload" tone="warning" />
        ) : (
          <Badge text={String(score)} tone={getScoreTone(score)} />
        )
      }
      subtitle={joinDetails(
        formatDateTime(planned_start_at),
        score_breakdown ? summarizePenalties(score_breakdown) : "score pending",
      )}
    />
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ["tabular-nums"] } });
