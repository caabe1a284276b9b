import dayjs from "dayjs";

import type { CommuteRequestDetail, LiveState, Ride } from "@/api/generated";
import { toCalendarDate } from "@/utils/company-time";
import { joinDetails } from "@/utils/format-text";
import { formatDuration, formatRelativeDate, formatShortDateTime, formatTime } from "@/utils/format-time";
import { countMinutesBetween, countRoundedMinutesBetween } from "@/utils/minutes";
import { LATENESS_TOLERANCE_MINUTES } from "@/widgets/trip-score/score-text";

import { getRouteStop, getTargetStopKind, type RouteStop } from "./route-stops";
import { getTrackingStatus } from "./tracking/tracking-status";

/** The one fact that the requestor opens a ride for. */
export interface Headline {
  caption: string;
  value: string;
  detail?: string;
  /** The value no longer holds, or may not. */
  isOutdated?: boolean;
}

function buildTimeHeadline(label: string, instant: string): Headline {
  return { caption: joinDetails(label, formatRelativeDate(toCalendarDate(instant))), value: formatTime(instant) };
}

function buildAssignedHeadline({ pickup_at: requestedAt }: CommuteRequestDetail, ride: Ride, now: Date): Headline {
  const plannedAt = ride.pickup_stop.planned_at;
  const headline = buildTimeHeadline("Pickup", plannedAt);
  if (dayjs(plannedAt).isBefore(now)) return { ...headline, detail: "Your driver has not started the trip yet" };
  if (dayjs(plannedAt).isSame(requestedAt, "minute")) return headline;
  return { ...headline, detail: `You asked for ${formatShortDateTime(requestedAt)}` };
}

function buildCompletedHeadline(ride: Ride): Headline {
  const droppedAt = ride.outcome_at ?? ride.dropoff_stop.planned_at;
  const durationMinutes = countMinutesBetween(ride.picked_up_at ?? droppedAt, droppedAt);
  const detail = durationMinutes >= 1 ? `The ride took ${formatDuration(durationMinutes)}` : undefined;
  return { ...buildTimeHeadline("Dropped off", droppedAt), detail };
}

function describeDeviation(stop: RouteStop, plannedAt: string): string | undefined {
  const delayMinutes = countRoundedMinutesBetween(plannedAt, stop.expectedAt ?? plannedAt);
  if (delayMinutes > LATENESS_TOLERANCE_MINUTES) return `${formatDuration(delayMinutes)} later than planned`;
  const isEarlyForPickup = stop.kind === "pickup" && delayMinutes < -LATENESS_TOLERANCE_MINUTES;
  return isEarlyForPickup ? `It is early. Your pickup stays at ${formatTime(plannedAt)}.` : undefined;
}

function buildRunningHeadline(
  commuteRequest: CommuteRequestDetail,
  ride: Ride,
  liveState: LiveState | undefined,
  now: Date,
): Headline {
  const stop = getRouteStop(commuteRequest, getTargetStopKind(commuteRequest), liveState);
  const { name } = stop.location;
  const isPickup = stop.kind === "pickup";
  const plannedAt = ride[`${stop.kind}_stop`].planned_at;
  const expectedAt = stop.expectedAt ?? plannedAt;
  const detail = describeDeviation(stop, plannedAt);
  if (stop.isReached) {
    const caption = isPickup ? `Your ${ride.vehicle.type} is at ${name}` : `You are at ${name}`;
    return { caption, value: "Arrived", detail };
  }

  switch (getTrackingStatus(commuteRequest, liveState, now)) {
    case "waiting":
      return { caption: `Planned arrival at ${name}`, value: formatTime(plannedAt) };
    case "delayed": {
      const caption = liveState?.position ? `Last estimate for ${name}` : `Planned arrival at ${name}`;
      return { caption, value: formatTime(expectedAt), isOutdated: true };
    }
    case "live": {
      const remainingMinutes = Math.max(1, countMinutesBetween(now, expectedAt));
      const caption = isPickup ? `Arrives at ${name} in` : `You reach ${name} in`;
      return { caption, value: formatDuration(remainingMinutes), detail };
    }
  }
}

export function buildHeadline(
  commuteRequest: CommuteRequestDetail,
  liveState: LiveState | undefined,
  now: Date,
): Headline {
  const { status, ride } = commuteRequest;
  if (ride && status === "assigned") return buildAssignedHeadline(commuteRequest, ride, now);
  if (ride && status === "in_progress") return buildRunningHeadline(commuteRequest, ride, liveState, now);
  if (ride && status === "completed") return buildCompletedHeadline(ride);
  return { ...buildTimeHeadline("Requested pickup", commuteRequest.pickup_at), isOutdated: status !== "submitted" };
}
