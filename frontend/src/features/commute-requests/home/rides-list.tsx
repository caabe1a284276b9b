import type { ReactElement } from "react";

import { useProfile } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { DataList } from "@/components/data-list";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import type { StateMessageProps } from "@/components/state-message";

import { NOT_ENTITLED_NOTICE, OpenLimitBanner } from "../booking/booking-notices";
import { openNewRequest } from "../booking/navigation";
import { NextRideCard } from "./next-ride-card";
import { PastRow, ReturnSuggestionRow, UpcomingRow } from "./request-rows";
import type { Rides } from "./use-rides-query";

const EMPTY_STATE: StateMessageProps = {
  icon: "bus-outline",
  title: "No requests yet — create one",
  message: "Book a free ride between company sites, from an hour to two weeks ahead.",
  action: { label: "New request", icon: "add", onPress: openNewRequest },
};

interface RidesListProps {
  query: QueryState<Rides>;
  selectedId: string | null;
  onOpen: (requestId: string) => void;
}

export function RidesList({ query, selectedId, onOpen }: RidesListProps): ReactElement {
  const isEntitled = useProfile().is_commute_entitled;

  function buildOpenCells({ nextRequest, openRequests, maxOpenRequestCount }: Rides): ListCell[] {
    if (!nextRequest) return [];
    const laterRequests = openRequests.filter(({ id }) => id !== nextRequest.id);
    const header = { title: "Upcoming", trailing: `${openRequests.length} of ${maxOpenRequestCount} open requests` };
    const upcomingCells =
      laterRequests.length === 0 && isEntitled
        ? buildSection({
            ...header,
            rows: [nextRequest],
            renderRow: (row) => <ReturnSuggestionRow outboundRequest={row} />,
          })
        : buildSection({
            ...header,
            rows: laterRequests,
            renderRow: (row) => (
              <UpcomingRow
                commuteRequest={row}
                pickupAt={row.ride?.pickup_stop.planned_at ?? row.pickup_at}
                isSelected={row.id === selectedId}
                onPress={() => onOpen(row.id)}
              />
            ),
          });
    const nextRideCard = <NextRideCard commuteRequest={nextRequest} onPress={() => onOpen(nextRequest.id)} />;
    return [buildCell("next-ride", nextRideCard), ...upcomingCells];
  }

  function buildPastCells({ pastRequests, isAtOpenLimit }: Rides): ListCell[] {
    return buildSection({
      title: "Past",
      rows: pastRequests,
      renderRow: (row) => (
        <PastRow
          commuteRequest={row}
          canBook={isEntitled && !isAtOpenLimit}
          isSelected={row.id === selectedId}
          onPress={() => onOpen(row.id)}
        />
      ),
    });
  }

  function buildNoticeCells({ isAtOpenLimit, maxOpenRequestCount }: Rides): ListCell[] {
    if (!isEntitled) return [buildCell("notice", <Banner {...NOT_ENTITLED_NOTICE} />)];
    return isAtOpenLimit ? [buildCell("notice", <OpenLimitBanner maxCount={maxOpenRequestCount} />)] : [];
  }

  return (
    <DataList
      query={query}
      subject="your rides"
      emptyState={isEntitled ? EMPTY_STATE : NOT_ENTITLED_NOTICE}
      buildCells={(rides) =>
        rides.isEmpty ? [] : [...buildNoticeCells(rides), ...buildOpenCells(rides), ...buildPastCells(rides)]
      }
    />
  );
}
