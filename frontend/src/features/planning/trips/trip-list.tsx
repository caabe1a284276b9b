import type { ReactElement } from "react";

import { api, type ListTripsApiArg, type TripSummary } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { DataList } from "@/components/data-list";
import { buildSection } from "@/components/list-sections";
import type { StateMessageProps } from "@/components/state-message";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { toCalendarDate, type CalendarDate } from "@/utils/company-time";
import { formatRelativeDate } from "@/utils/format-time";

function groupTripsByDate(trips: TripSummary[]): [CalendarDate, TripSummary[]][] {
  const tripsByDate = new Map<CalendarDate, TripSummary[]>();
  for (const trip of trips) {
    const date = toCalendarDate(trip.planned_start_at);
    tripsByDate.set(date, [...(tripsByDate.get(date) ?? []), trip]);
  }
  return [...tripsByDate];
}

interface TripListProps {
  filter: ListTripsApiArg;
  emptyState: StateMessageProps;
  renderTrip(trip: TripSummary): ReactElement;
}

export function TripList({ filter, emptyState, renderTrip }: TripListProps): ReactElement {
  const query = usePagedQuery(api.endpoints.listTrips, filter, { topics: ["trips"], ...usePollingOptions() });
  return (
    <DataList
      query={query}
      subject="the trips"
      emptyState={emptyState}
      buildCells={(trips) =>
        groupTripsByDate(trips).flatMap(([date, rows]) =>
          buildSection({ title: formatRelativeDate(date), rows, renderRow: renderTrip, layout: "cards" }),
        )
      }
    />
  );
}
