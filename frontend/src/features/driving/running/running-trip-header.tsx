import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { ProgressBar } from "@/components/progress-bar";
import { ScreenHeader } from "@/components/screen-header";
import { joinDetails } from "@/utils/format-text";
import { listUnfinishedStops } from "@/widgets/trip-progress";

import { SharingPill } from "../sharing/sharing-indicators";

export function RunningTripHeader({ trip }: { trip: Trip }): ReactElement {
  const usedStops = trip.stops.filter((stop) => !stop.is_skipped);
  const unfinishedStops = listUnfinishedStops(trip);
  const [currentStop] = unfinishedStops;
  const reachedCount = usedStops.filter((stop) => stop.arrived_at).length;
  const finishedCount = usedStops.length - unfinishedStops.length;
  // Each stop counts twice: for the arrival, and for its marked passengers.
  const fraction = (reachedCount + finishedCount) / (2 * usedStops.length);
  return (
    <ScreenHeader
      title={currentStop ? `Stop ${usedStops.indexOf(currentStop) + 1} of ${usedStops.length}` : "All stops done"}
      subtitle={joinDetails(trip.reference, trip.vehicle.plate)}
      trailing={<SharingPill />}
    >
      <ProgressBar fraction={fraction} accessibilityLabel="Trip progress" />
    </ScreenHeader>
  );
}
