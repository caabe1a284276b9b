import dayjs from "dayjs";
import type { ReactElement } from "react";

import type { CommuteRequestDetail, TripPosition } from "@/api/generated";
import { Banner } from "@/components/banner";
import { Pill } from "@/components/pill";
import { formatDuration, formatTime } from "@/utils/format-time";

import { useTracking } from "./use-live-state";

function describePositionAge(position: TripPosition | null, now: Date): string {
  if (!position) return "No position since the trip started";
  const ageMinutes = dayjs(now).diff(position.recorded_at, "minute");
  return `Last position ${formatDuration(ageMinutes)} ago, at ${formatTime(position.recorded_at)}`;
}

export function TrackingBanner({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement | null {
  const { liveState, trackingStatus, now } = useTracking(commuteRequest);
  if (!liveState?.stops.length || trackingStatus === "live") return null;
  return trackingStatus === "waiting" ? (
    <Banner tone="info" icon="locate" title="Waiting for location" message="Your driver has just started the trip" />
  ) : (
    <Banner tone="warning" title="Location delayed" message={describePositionAge(liveState.position, now)} />
  );
}

export function LivePill({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement | null {
  return useTracking(commuteRequest).trackingStatus === "live" ? <Pill label="Live" tone="accent" /> : null;
}
