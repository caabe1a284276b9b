import type { ReactElement } from "react";

import type { SuggestionRun, UnplacedRide } from "@/api/generated";
import { Banner } from "@/components/banner";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { RouteText } from "@/components/route-text";
import { StatTile } from "@/components/stat-tile";
import { Text } from "@/components/text";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";

import { openTripBuilder } from "../builder/open-trip-builder";

/** "−41%", "+3%" or "Same" */
function formatDistanceChange(percent: number): string {
  if (percent === 0) return "Same";
  return `${percent < 0 ? "−" : "+"}${Math.abs(percent)}%`;
}

export function RunTotals({ run }: { run: SuggestionRun }): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      <StatTile
        tone="accent"
        label="Pooled"
        value={`${formatNumber(run.pooled_request_count)} of ${formatNumber(run.request_count)}`}
        caption={`requests, in ${formatCount(run.suggestions.length, "trip")}`}
      />
      {run.distance_change_percent !== null && (
        <StatTile
          tone="info"
          label="Distance"
          value={formatDistanceChange(run.distance_change_percent)}
          caption="against one trip each"
        />
      )}
    </Row>
  );
}

function UnplacedRow({ request: commuteRequest, message }: UnplacedRide): ReactElement {
  return (
    <ListRow
      title={<RouteText names={[commuteRequest.pickup_location.name, commuteRequest.dropoff_location.name]} />}
      subtitle={
        <>
          <Text variant="caption">
            {joinDetails(commuteRequest.requestor_name, formatCount(commuteRequest.passenger_count, "passenger"))}
          </Text>
          <Text variant="caption" color="warning">
            {message}
          </Text>
        </>
      }
      onPress={() => openTripBuilder([commuteRequest])}
    />
  );
}

export function buildUnplacedCells(unplacedRides: UnplacedRide[]): ListCell[] {
  // A request can be planned by hand or cancelled after the run.
  const rows = unplacedRides
    .filter((ride) => ride.request.status === "submitted")
    .map((ride) => ({ id: ride.request.id, ...ride }));
  if (rows.length === 0) return [];
  const banner = (
    <Banner
      tone="warning"
      icon="information-circle"
      title={`${formatCount(rows.length, "request stays", "requests stay")} in the queue`}
      message="Open one to try another time or vehicle."
    />
  );
  return [
    buildCell("unplaced-banner", banner),
    ...buildSection({ key: "unplaced", rows, renderRow: (ride) => <UnplacedRow {...ride} /> }),
  ];
}
