import type { CommuteRequestDetail, LiveState, LocationSummary } from "@/api/generated";
import type { IconName } from "@/components/icon";
import type { Tone } from "@/theme";

export type StopKind = "pickup" | "dropoff";

export const STOP_KINDS: Record<StopKind, { label: string; icon: IconName; tone: Tone }> = {
  pickup: { label: "Pickup", icon: "radio-button-on", tone: "accent" },
  dropoff: { label: "Drop-off", icon: "location", tone: "info" },
};

export interface RouteStop {
  kind: StopKind;
  location: LocationSummary;
  /** The most reliable time known: actual, estimated, planned or requested. Null for an unplanned drop-off. */
  expectedAt: string | null;
  isReached: boolean;
}

export function getRouteStop(commuteRequest: CommuteRequestDetail, kind: StopKind, liveState?: LiveState): RouteStop {
  const { ride } = commuteRequest;
  const location = commuteRequest[`${kind}_location`];
  if (!ride) {
    return { kind, location, expectedAt: kind === "pickup" ? commuteRequest.pickup_at : null, isReached: false };
  }

  const rideStop = ride[`${kind}_stop`];
  const liveStop = liveState?.stops.find((stop) => stop.sequence === rideStop.sequence);
  const arrivedAt = rideStop.arrived_at ?? liveStop?.arrived_at;
  const droppedAt = ride.outcome === "dropped" ? ride.outcome_at : null;
  const servedAt = kind === "pickup" ? ride.picked_up_at : droppedAt;
  const expectedAt = servedAt ?? arrivedAt ?? liveStop?.estimated_arrival_at ?? rideStop.planned_at;
  return { kind, location, expectedAt, isReached: Boolean(arrivedAt) };
}

export function getTargetStopKind({ ride }: CommuteRequestDetail): StopKind {
  return ride?.outcome === "picked_up" ? "dropoff" : "pickup";
}

/** The pickup leaves the map once the passenger is on board. */
export function listMapStops(commuteRequest: CommuteRequestDetail, liveState?: LiveState): RouteStop[] {
  const kinds: StopKind[] = getTargetStopKind(commuteRequest) === "pickup" ? ["pickup", "dropoff"] : ["dropoff"];
  return kinds.map((kind) => getRouteStop(commuteRequest, kind, liveState));
}
