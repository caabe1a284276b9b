import type { ReactElement } from "react";

import type { CommuteRequest, ProposedStop } from "@/api/generated";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { ScreenHeader } from "@/components/screen-header";
import { Timeline, type TimelineStep } from "@/components/timeline";
import type { MapStop } from "@/device/device-services";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { countPassengers } from "@/utils/passenger-count";

import { useGetTripProposalQuery } from "../builder/proposal-api";
import { buildRouteMarkers } from "../map/markers";
import { MapPane } from "../map/map-pane";
import { describeStopCounts, formatStopPeriod } from "../trip-text";

/** One marker for each pickup location, with the number of people who wait there. */
function buildPickupMarkers(commuteRequests: CommuteRequest[]): MapStop[] {
  const locationById = new Map(commuteRequests.map(({ pickup_location }) => [pickup_location.id, pickup_location]));
  return [...locationById.values()].map((location) => {
    const passengerCount = countPassengers(
      commuteRequests.filter(({ pickup_location }) => pickup_location.id === location.id),
    );
    return { id: location.id, coordinate: location, label: joinDetails(location.name, `${passengerCount} waiting`) };
  });
}

function buildStopStep(stop: ProposedStop): TimelineStep {
  return {
    state: "upcoming",
    title: stop.location.name,
    subtitle: describeStopCounts(stop),
    trailing: formatTime(stop.planned_at),
  };
}

interface QueuePaneProps {
  commuteRequests: CommuteRequest[];
  selectedRequests: CommuteRequest[];
}

/** The tablet's second pane: where people wait, or the route that the selected requests would take. */
export function QueuePane({ commuteRequests, selectedRequests }: QueuePaneProps): ReactElement {
  const hasSelection = selectedRequests.length > 0;
  const { data: proposal, error } = useGetTripProposalQuery(
    { request_ids: selectedRequests.map(({ id }) => id), stops: [] },
    { skip: !hasSelection },
  );

  if (!hasSelection || !proposal || error) {
    return (
      <MapPane
        markers={{ stops: buildPickupMarkers(commuteRequests) }}
        header={<ScreenHeader title="Where people are waiting" subtitle="Select requests to preview their route." />}
      >
        <ErrorMessage message={error?.message} />
      </MapPane>
    );
  }

  const subtitle = joinDetails(formatCount(proposal.stops.length, "stop"), formatStopPeriod(proposal.stops));
  return (
    <MapPane
      markers={buildRouteMarkers(proposal.stops, (stop) => stop.planned_at)}
      header={<ScreenHeader title="Proposed route" subtitle={subtitle} />}
    >
      <Card>
        <Timeline steps={proposal.stops.map(buildStopStep)} />
      </Card>
    </MapPane>
  );
}
