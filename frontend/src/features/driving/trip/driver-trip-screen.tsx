import { useLocalSearchParams } from "expo-router";
import { use, type ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { IsDetailPaneContext } from "@/components/split-view";
import { StateMessage, type StateMessageProps } from "@/components/state-message";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime, formatTime } from "@/utils/format-time";
import { navigateToTab } from "@/utils/navigation";

import { RunningTripHeader } from "../running/running-trip-header";
import { RunningTripView } from "../running/running-trip-view";
import { ClosedTripView } from "../scores/closed-trip-view";
import { useDriverTrip } from "../state/use-trips";
import { AssignedTripView } from "./assigned-trip-view";

function TripHeader({ trip }: { trip: Trip | undefined }): ReactElement {
  if (!trip) return <ScreenHeader title="Trip" />;
  if (trip.status === "in_progress") return <RunningTripHeader trip={trip} />;
  const startAt = trip.started_at ?? trip.planned_start_at;
  const period = `${formatDateTime(startAt)}–${formatTime(trip.closed_at ?? trip.planned_end_at)}`;
  return trip.status === "closed" ? (
    <ScreenHeader title="Trip closed" subtitle={joinDetails(trip.reference, period)} />
  ) : (
    <ScreenHeader title={`Trip ${trip.reference}`} subtitle={period} />
  );
}

function RemovedTripMessage(messageProps: StateMessageProps): ReactElement {
  const action = { label: "See today’s trips", onPress: () => navigateToTab("/today") };
  return (
    <ScrollBody>
      <StateMessage tone="warning" action={use(IsDetailPaneContext) ? undefined : action} {...messageProps} />
    </ScrollBody>
  );
}

function TripBody({ trip, onRefresh }: { trip: Trip; onRefresh: () => unknown }): ReactElement {
  switch (trip.status) {
    case "assigned":
      return <AssignedTripView trip={trip} onRefresh={onRefresh} />;
    case "in_progress":
      return <RunningTripView trip={trip} onRefresh={onRefresh} />;
    case "closed":
      return <ClosedTripView trip={trip} onRefresh={onRefresh} />;
    case "cancelled":
      return (
        <RemovedTripMessage
          icon="close-circle-outline"
          title="This trip was cancelled"
          message={`You do not need to drive it.${trip.end_reason && `\n“${trip.end_reason}”`}`}
        />
      );
  }
}

export function DriverTripScreen({ tripId }: { tripId: string }): ReactElement {
  const query = useDriverTrip(tripId);
  const driverId = useProfile().id;
  // A driver who is also a planner can still read a reassigned trip, and so gets no 404.
  const isReassigned = query.error?.status === 404 || (query.currentData?.driver.id ?? driverId) !== driverId;
  return (
    <Screen>
      <TripHeader trip={isReassigned ? undefined : query.currentData} />
      {isReassigned ? (
        <RemovedTripMessage
          icon="swap-horizontal"
          title="This trip is no longer yours"
          message="Your planner gave it to another driver."
        />
      ) : (
        <QueryView query={query} subject="the trip">
          {(trip) => <TripBody trip={trip} onRefresh={query.refetch} />}
        </QueryView>
      )}
    </Screen>
  );
}

export function DriverTripRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DriverTripScreen key={id} tripId={id} />;
}
