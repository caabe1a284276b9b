import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import { Card } from "@/components/card";
import { Divider, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { useNow } from "@/hooks/use-now";
import { formatCount } from "@/utils/format-text";
import { formatDuration, formatTime } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";
import { REQUEST_STATUSES } from "@/widgets/request-status";

import { DriverRow } from "../driver-row";
import { RideHeadline } from "../ride-headline";
import { getTargetStopKind, type StopKind } from "../route-stops";
import { StatusBanner } from "../status-banner";
import { StopTime } from "../tracking/stop-time";
import { TrackingBanner } from "../tracking/tracking-indicators";

const MAX_COUNTDOWN_MINUTES = 12 * 60;

function describePickup({ status, ride, pickup_at, passenger_count }: CommuteRequestDetail, now: Date): string {
  const pickupAt = ride?.pickup_stop.planned_at ?? pickup_at;
  if (ride?.outcome === "picked_up") return "On board";
  if (status === "in_progress") return `Pickup ${formatTime(pickupAt)}`;
  const remainingMinutes = countMinutesBetween(now, pickupAt);
  const hasCountdown = remainingMinutes >= 1 && remainingMinutes <= MAX_COUNTDOWN_MINUTES;
  return hasCountdown ? `In ${formatDuration(remainingMinutes)}` : formatCount(passenger_count, "passenger");
}

function PickupCaption({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  return <Text variant="caption">{describePickup(commuteRequest, useNow())}</Text>;
}

interface NextRideCardProps {
  commuteRequest: CommuteRequestDetail;
  onPress: () => void;
}

export function NextRideCard({ commuteRequest, onPress }: NextRideCardProps): ReactElement {
  const isOnBoard = getTargetStopKind(commuteRequest) === "dropoff";
  const buildStep = (kind: StopKind, state: TimelineStep["state"]): TimelineStep => ({
    state,
    title: commuteRequest[`${kind}_location`].name,
    trailing: <StopTime commuteRequest={commuteRequest} kind={kind} />,
  });
  const steps = isOnBoard
    ? [buildStep("pickup", "done"), buildStep("dropoff", "current")]
    : [buildStep("pickup", "current"), buildStep("dropoff", "upcoming")];

  return (
    <Card tone="accent" onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Pill {...REQUEST_STATUSES[commuteRequest.status]} />
        <PickupCaption commuteRequest={commuteRequest} />
      </Row>
      <StatusBanner commuteRequest={commuteRequest} />
      <TrackingBanner commuteRequest={commuteRequest} />
      <RideHeadline commuteRequest={commuteRequest} />
      <Timeline steps={steps} />
      <Divider />
      <DriverRow ride={commuteRequest.ride} />
    </Card>
  );
}
