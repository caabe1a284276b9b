import type { ReactElement } from "react";

import type { CommuteRequestDetail, LiveState } from "@/api/generated";
import { Badge } from "@/components/badge";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";
import { formatTime } from "@/utils/format-time";
import { MapFallback } from "@/widgets/map-fallback";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { listMapStops, STOP_KINDS } from "../route-stops";
import { useTracking } from "./use-live-state";

interface MarkerListProps {
  commuteRequest: CommuteRequestDetail;
  onRetry: () => void;
}

function describeDistance(commuteRequest: CommuteRequestDetail, liveState: LiveState | undefined): string {
  if (!liveState || liveState.distance_km === null) return "No position yet";
  const isTargetPickup = liveState.target_stop_sequence === commuteRequest.ride?.pickup_stop.sequence;
  const { name } = isTargetPickup ? commuteRequest.pickup_location : commuteRequest.dropoff_location;
  return liveState.distance_km < 0.1 ? `At ${name}` : `${liveState.distance_km.toFixed(1)} km from ${name}`;
}

/** The map's markers as text, for when the map does not load. */
export function MarkerList({ commuteRequest, onRetry }: MarkerListProps): ReactElement {
  const { liveState, trackingStatus } = useTracking(commuteRequest);
  const vehicle = commuteRequest.ride?.vehicle;
  return (
    <MapFallback onRetry={onRetry}>
      {vehicle && (
        <ListRow
          leading={
            <Badge icon={VEHICLE_TYPES[vehicle.type].icon} tone={trackingStatus === "live" ? "accent" : "warning"} />
          }
          title={`Your ${vehicle.type}`}
          subtitle={describeDistance(commuteRequest, liveState)}
        />
      )}
      {listMapStops(commuteRequest, liveState).map(({ kind, location, expectedAt }) => (
        <ListRow
          key={kind}
          leading={<Badge icon={STOP_KINDS[kind].icon} tone={STOP_KINDS[kind].tone} />}
          title={location.name}
          subtitle={`Your ${STOP_KINDS[kind].label.toLowerCase()}`}
          trailing={expectedAt ? <Text variant="strong">{formatTime(expectedAt)}</Text> : null}
        />
      ))}
    </MapFallback>
  );
}
