import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";

import { useGetTripQuery, type TripSummary } from "@/api/generated";
import { QueryPlaceholder } from "@/components/query-view";
import { ScreenHeader } from "@/components/screen-header";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatCount } from "@/utils/format-text";

import { MapPane } from "../map/map-pane";
import { TripActions } from "./trip-actions";
import { AttentionBanner, TripDetails, TripHeader } from "./trip-details";
import { buildTripMarkers } from "./trip-markers";

interface BoardPaneProps {
  /** The running trips that have a position. */
  locatedTrips: TripSummary[];
  selectedId: string | null;
  onSelect: (tripId: string) => void;
}

/** The tablet's second pane: every running vehicle on one map, above the selected trip. */
export function BoardPane({ locatedTrips, selectedId, onSelect }: BoardPaneProps): ReactElement {
  const query = useGetTripQuery(selectedId === null ? skipToken : { tripId: selectedId }, usePollingOptions());
  const trip = query.currentData;
  const mapProps = { markers: buildTripMarkers(locatedTrips, trip), onVehiclePress: onSelect };

  if (selectedId === null) {
    const title = `${formatCount(locatedTrips.length, "vehicle")} on the road`;
    const header = <ScreenHeader title={title} subtitle="Select a trip or a vehicle to follow it." />;
    return <MapPane {...mapProps} header={header} />;
  }

  const actions = trip && <TripActions key={trip.id} trip={trip} isCompact />;
  return (
    <MapPane {...mapProps} header={<TripHeader trip={trip} trailing={actions} />}>
      {trip ? (
        <>
          <AttentionBanner trip={trip} />
          <TripDetails key={trip.id} trip={trip} />
        </>
      ) : (
        <QueryPlaceholder query={query} subject="the trip" />
      )}
    </MapPane>
  );
}
