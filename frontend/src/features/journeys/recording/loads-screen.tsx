import { useState, type ReactElement } from "react";

import { useProfile } from "@/api/use-session";
import { ChipOptions, ChipRow } from "@/components/chip";
import { DataList } from "@/components/data-list";
import { buildSection, type ListCell } from "@/components/list-sections";
import { Plate } from "@/components/plate";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import type { StateMessageProps } from "@/components/state-message";
import { getToday } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { InboxButton } from "@/widgets/inbox-button";
import { SyncBanner } from "@/widgets/sync-banner";

import { LoadRow } from "./load-row";
import { filterLoads, listLoads, type Load, type LoadFilter, type LoadPhase } from "./loads";
import { SegmentCard } from "./segment-card";
import { SegmentScreen } from "./segment-screen";
import { useAssignedJourneys } from "./use-assigned-journeys";

const FILTER_OPTIONS: { value: LoadFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "loading", label: "To load" },
  { value: "unloading", label: "To unload" },
  { value: "done", label: "Done" },
];

const EMPTY_STATE_BY_FILTER: Record<LoadFilter, StateMessageProps> = {
  all: {
    icon: "cube-outline",
    title: "No loads expected",
    message: "Cargo to or from your site appears here when a planner sends its journey.",
  },
  loading: { icon: "arrow-up", title: "Nothing to load", message: "No cargo is waiting to leave your site." },
  unloading: { icon: "arrow-down", title: "Nothing to unload", message: "No cargo is on its way to your site." },
  done: {
    icon: "checkmark",
    title: "Nothing done yet",
    message: "Finished loads stay here until a day after their journey ends.",
  },
};

const NO_SITE_STATE: StateMessageProps = {
  icon: "location-outline",
  tone: "warning",
  title: "You have no site yet",
  message: "Ask an administrator to add your site to your account. Its loads then appear here.",
};

export function LoadsScreen(): ReactElement {
  const { locations } = useProfile();
  const query = useAssignedJourneys();
  const [filter, setFilter] = useState<LoadFilter>("all");
  const { selectedId, openDetail } = useDetailSelection((segmentId) => `/segment/${segmentId}`);
  const loads = listLoads(query.currentData ?? []);
  const hasSeveralSites = locations.length > 1;
  const filterOptions = FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: `${label} · ${filterLoads(loads, value).length}`,
  }));

  const renderCard = ({ journey, segment }: Load): ReactElement => (
    <SegmentCard
      segment={segment}
      isCurrent
      trailing={journey.vehicle && <Plate plate={journey.vehicle.plate} />}
      // The detail pane has the button that records, so its card must not show a second one.
      onOpen={segment.id === selectedId ? undefined : () => openDetail(segment.id)}
    />
  );
  const renderRow = (load: Load): ReactElement => (
    <LoadRow
      load={load}
      isSiteNamed={hasSeveralSites}
      isSelected={load.segment.id === selectedId}
      onPress={() => openDetail(load.segment.id)}
    />
  );

  function buildCells(): ListCell[] {
    const listRows = (phase: LoadPhase): Load[] => filterLoads(loads, filter).filter((load) => load.phase === phase);
    return [
      ...buildSection({ key: "active", layout: "cards", rows: listRows("active"), renderRow: renderCard }),
      ...buildSection({ title: "Expected", rows: listRows("expected"), renderRow }),
      ...buildSection({ title: "Done", rows: listRows("done").reverse(), renderRow }),
      ...buildSection({ title: "Cancelled", rows: listRows("cancelled"), renderRow }),
    ];
  }

  return (
    <SplitView
      detail={selectedId && <SegmentScreen key={selectedId} segmentId={selectedId} />}
      placeholder={{ icon: "cube-outline", title: "Choose a load", message: "Record its loading or unloading here." }}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Loads"
          subtitle={joinDetails(
            hasSeveralSites ? formatCount(locations.length, "site") : locations[0]?.name,
            formatDate(getToday(), "dddd D MMMM"),
          )}
          trailing={<InboxButton />}
        >
          <SyncBanner syncedAt={query.syncedAt} />
          {loads.length > 0 && (
            <ChipRow>
              <ChipOptions options={filterOptions} value={filter} onChange={setFilter} />
            </ChipRow>
          )}
        </ScreenHeader>
        <DataList
          query={query}
          subject="your list"
          buildCells={buildCells}
          emptyState={locations.length === 0 ? NO_SITE_STATE : EMPTY_STATE_BY_FILTER[loads.length > 0 ? filter : "all"]}
        />
      </Screen>
    </SplitView>
  );
}
