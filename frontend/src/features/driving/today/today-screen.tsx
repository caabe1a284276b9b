import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import type { Trip } from "@/api/generated";
import { DataList } from "@/components/data-list";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SegmentedControl } from "@/components/segmented-control";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { StateMessage } from "@/components/state-message";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useNow } from "@/hooks/use-now";
import { toCalendarDate } from "@/utils/company-time";
import { formatDate } from "@/utils/format-time";
import { InboxButton } from "@/widgets/inbox-button";

import { useTodayTrips } from "../state/use-trips";
import { getTripHref } from "../trip-href";
import { AssignedTripRow, ClosedTripRow } from "../trip-rows";
import { TripSyncBanner } from "../trip-sync-banner";
import { DriverTripScreen } from "../trip/driver-trip-screen";
import { CurrentTripCard } from "./current-trip-card";

const NEW_TRIP_MESSAGE = "Trips that are assigned to you appear here.";

interface TodayScreenProps {
  journeyCount: number | undefined;
  /** The content of the Journeys tab, which belongs to another feature. */
  journeyList: ReactNode;
}

function groupTrips(trips: Trip[]): { openTrips: Trip[]; closedTrips: Trip[] } {
  const filterByStatus = (status: Trip["status"]): Trip[] => trips.filter((trip) => trip.status === status);
  return {
    openTrips: [...filterByStatus("in_progress"), ...filterByStatus("assigned")],
    closedTrips: filterByStatus("closed").reverse(),
  };
}

function formatTabLabel(name: string, count: number | undefined): string {
  return count ? `${name} · ${count}` : name;
}

export function TodayScreen({ journeyCount, journeyList }: TodayScreenProps): ReactElement {
  const [selectedTab, setSelectedTab] = useState<"trips" | "journeys" | null>(null);
  const today = toCalendarDate(useNow());
  const isWide = useIsWideLayout();
  const { selectedId, openDetail } = useDetailSelection(getTripHref);
  const query = useTodayTrips();
  const { openTrips, closedTrips } = groupTrips(query.currentData ?? []);
  const [currentTrip, ...laterTrips] = openTrips;
  const hasOnlyJourneys = query.currentData?.length === 0 && Boolean(journeyCount);
  const tab = selectedTab ?? (hasOnlyJourneys ? "journeys" : "trips");

  useEffect(() => {
    if (isWide && selectedId === null && currentTrip) openDetail(currentTrip.id);
  }, [isWide, selectedId, currentTrip, openDetail]);

  function renderTrip(TripItem: typeof CurrentTripCard, trip: Trip): ReactElement {
    return <TripItem trip={trip} isSelected={trip.id === selectedId} onPress={() => openDetail(trip.id)} />;
  }

  function buildCells(trips: Trip[]): ListCell[] {
    if (trips.length === 0) return [];
    return [
      currentTrip
        ? buildCell(currentTrip.id, renderTrip(CurrentTripCard, currentTrip))
        : buildCell(
            "done",
            <StateMessage icon="checkmark-done" title="No more trips today" message={NEW_TRIP_MESSAGE} />,
          ),
      ...buildSection({ title: "Later", rows: laterTrips, renderRow: (trip) => renderTrip(AssignedTripRow, trip) }),
      ...buildSection({ title: "Closed", rows: closedTrips, renderRow: (trip) => renderTrip(ClosedTripRow, trip) }),
    ];
  }

  const listScreen = (
    <Screen>
      <ScreenHeader isTab title="Today" subtitle={formatDate(today, "dddd D MMMM")} trailing={<InboxButton />}>
        <SegmentedControl
          accessibilityLabel="Kind of work"
          value={tab}
          onChange={setSelectedTab}
          options={[
            { value: "trips", label: formatTabLabel("Trips", openTrips.length) },
            { value: "journeys", label: formatTabLabel("Journeys", journeyCount) },
          ]}
        />
        <TripSyncBanner />
      </ScreenHeader>
      {tab === "trips" ? (
        <DataList
          query={query}
          subject="your trips"
          buildCells={buildCells}
          emptyState={{ icon: "bus-outline", title: "No trips today", message: NEW_TRIP_MESSAGE }}
        />
      ) : (
        journeyList
      )}
    </Screen>
  );

  if (tab === "journeys") return listScreen;
  return (
    <SplitView
      detail={selectedId !== null && <DriverTripScreen key={selectedId} tripId={selectedId} />}
      placeholder={{ icon: "bus-outline", title: "No trip selected", message: "Its stops and passengers appear here." }}
    >
      {listScreen}
    </SplitView>
  );
}
