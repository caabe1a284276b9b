import { useState, type ReactElement } from "react";

import { useGetLiveBoardQuery, type TripSummary } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { ChipOptions, ChipRow } from "@/components/chip";
import { IconButton } from "@/components/icon-button";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { NO_MATCH_STATE } from "@/components/state-message";
import { SearchField } from "@/components/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { getToday } from "@/utils/company-time";
import { joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { BoardList } from "./board-list";
import { BoardPane } from "./board-pane";
import { listBoardTrips, useLivePositions } from "./live-positions";
import { TripCard } from "./trip-card";
import { TripList } from "./trip-list";
import { EMPTY_STATE_BY_SCOPE, TRIP_SCOPE_OPTIONS, type TripScope } from "./trip-scopes";

export function TripsScreen(): ReactElement {
  const { hub_name } = useProfile();
  const [scope, setScope] = useState<TripScope>("today");
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const { selectedId, openDetail } = useDetailSelection((tripId) => `/trip/${tripId}`);

  const boardQuery = useGetLiveBoardQuery(undefined, usePollingOptions());
  useLivePositions();
  const board = boardQuery.currentData;
  const locatedTrips = board ? listBoardTrips(board).filter((trip) => trip.position) : [];
  const isBoardShown = !search && (scope === "today" || scope === "in_progress");
  const hasPaneContent = selectedId !== null || locatedTrips.length > 0;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setSearchText("");
  }

  const renderTrip = (trip: TripSummary): ReactElement => (
    <TripCard trip={trip} isSelected={trip.id === selectedId} onPress={() => openDetail(trip.id)} />
  );

  return (
    <SplitView
      detail={hasPaneContent && <BoardPane locatedTrips={locatedTrips} selectedId={selectedId} onSelect={openDetail} />}
      placeholder={{ icon: "map-outline", title: "Select a trip", message: "Its route and passengers appear here." }}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Trips"
          subtitle={joinDetails(hub_name, board && `${board.running_count} running`)}
          trailing={
            <>
              <IconButton
                icon={isSearchOpen ? "close" : "search-outline"}
                accessibilityLabel={isSearchOpen ? "Close search" : "Search trips"}
                onPress={toggleSearch}
              />
              <InboxButton />
            </>
          }
        >
          {isSearchOpen && (
            <SearchField
              autoFocus
              placeholder="Trip, plate, driver or site"
              value={searchText}
              onChange={setSearchText}
            />
          )}
          <ChipRow>
            <ChipOptions options={TRIP_SCOPE_OPTIONS} value={scope} onChange={setScope} />
          </ChipRow>
        </ScreenHeader>
        {isBoardShown ? (
          <BoardList
            query={boardQuery}
            isRunningOnly={scope === "in_progress"}
            emptyState={EMPTY_STATE_BY_SCOPE[scope]}
            renderTrip={renderTrip}
            onVehiclePress={openDetail}
            onShowUpcoming={() => setScope("assigned")}
          />
        ) : (
          <TripList
            key={scope}
            filter={scope === "today" ? { date: getToday(), search } : { status: scope, search }}
            emptyState={search ? NO_MATCH_STATE : EMPTY_STATE_BY_SCOPE[scope]}
            renderTrip={renderTrip}
          />
        )}
      </Screen>
    </SplitView>
  );
}
