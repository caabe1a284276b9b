import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetTripQuery } from "@/api/generated";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { usePollingOptions } from "@/hooks/use-polling-options";

import { PlanningMap } from "../map/planning-map";
import { useLivePositions } from "./live-positions";
import { TripActions } from "./trip-actions";
import { AttentionBanner, TripDetails, TripHeader } from "./trip-details";
import { buildTripMarkers } from "./trip-markers";
import { PILL_BY_TRIP_STATUS } from "./trip-status";

const MAP_HEIGHT = 260;

export function TripScreen(): ReactElement {
  const { id: tripId } = useLocalSearchParams<{ id: string }>();
  const query = useGetTripQuery({ tripId }, usePollingOptions());
  useLivePositions();
  const status = query.currentData?.status;
  const isOpen = status === "assigned" || status === "in_progress";

  return (
    <Screen>
      <TripHeader trip={query.currentData} trailing={status && <Pill {...PILL_BY_TRIP_STATUS[status]} />} />
      <QueryView query={query} subject="the trip">
        {(trip) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <AttentionBanner trip={trip} />
              {isOpen && <PlanningMap markers={buildTripMarkers([], trip)} cardHeight={MAP_HEIGHT} />}
              <TripDetails trip={trip} />
            </ScrollBody>
            {isOpen && (
              <ActionBar>
                <TripActions trip={trip} />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
