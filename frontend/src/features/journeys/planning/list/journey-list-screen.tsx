import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { api, useGetJourneyCountsQuery, type JourneySummary } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { useProfile } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatCount } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { JourneyDetailScreen } from "../detail/journey-detail-screen";
import { JourneyCard } from "./journey-card";
import { JourneyFilterBar, type JourneyCriteria } from "./journey-filter-bar";
import { ACTIVE_FILTER, ALL_FILTER, ATTENTION_FILTER } from "./journey-filters";

const DETAIL_PLACEHOLDER: StateMessageProps = {
  icon: "cube-outline",
  title: "Choose a journey",
  message: "Its loading and unloading records appear here as they arrive.",
};

function openNewJourney(): void {
  router.push("/journey/new");
}

export function JourneyListScreen(): ReactElement {
  const { hub_name: hubName } = useProfile();
  const isNarrow = useIsNarrowLayout();
  const { selectedId, openDetail } = useDetailSelection((id) => `/journey/${id}`);
  const [criteria, setCriteria] = useState<JourneyCriteria>({ filter: ACTIVE_FILTER, searchText: "" });
  const { filter, date } = criteria;
  const search = useDebouncedValue(criteria.searchText.trim());
  const pollingOptions = usePollingOptions();
  const counts = useGetJourneyCountsQuery(undefined, pollingOptions).currentData;
  const query = usePagedQuery(
    api.endpoints.listJourneys,
    { ...filter.query, search, startDate: date, endDate: date },
    { topics: ["journeys"], ...pollingOptions },
  );
  const isSearching = search !== "" || date !== undefined;

  function getEmptyState(): StateMessageProps {
    if (!isSearching) {
      return { ...filter.emptyState, action: { label: "Plan a journey", icon: "add", onPress: openNewJourney } };
    }
    if (filter === ALL_FILTER) return NO_MATCH_STATE;
    const searchAll = (): void => setCriteria({ ...criteria, filter: ALL_FILTER });
    return { ...NO_MATCH_STATE, action: { label: "Search all journeys", variant: "secondary", onPress: searchAll } };
  }

  function buildCells(journeys: JourneySummary[]): ListCell[] {
    const journeyCells = buildSection({
      rows: journeys,
      layout: "cards",
      renderRow: (journey) => (
        <JourneyCard
          journey={journey}
          isSelected={journey.id === selectedId}
          onPress={() =>
            journey.status === "draft" ? router.push(`/journey/draft/${journey.id}`) : openDetail(journey.id)
          }
        />
      ),
    });
    // A shortage is often recorded by the event that completes a journey and removes it from the default filter.
    const attentionCount = counts?.attention_required_count ?? 0;
    const listedAttentionCount = journeys.filter((journey) => journey.is_attention_required).length;
    if (filter !== ACTIVE_FILTER || isSearching || attentionCount <= listedAttentionCount) return journeyCells;

    const banner = (
      <Banner
        tone="warning"
        icon="flag"
        title={`${formatCount(attentionCount, "journey needs", "journeys need")} your attention`}
        onPress={() => setCriteria({ ...criteria, filter: ATTENTION_FILTER })}
      />
    );
    return [buildCell("attention", banner), ...journeyCells];
  }

  return (
    <SplitView
      detail={selectedId !== null && <JourneyDetailScreen key={selectedId} journeyId={selectedId} />}
      placeholder={DETAIL_PLACEHOLDER}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Journeys"
          subtitle={hubName ?? undefined}
          trailing={
            <>
              <Button
                label="New"
                accessibilityLabel="New journey"
                icon={isNarrow ? undefined : "add"}
                isCompact
                onPress={openNewJourney}
              />
              <InboxButton />
            </>
          }
        >
          <JourneyFilterBar criteria={criteria} counts={counts} onChange={setCriteria} />
        </ScreenHeader>
        <DataList query={query} subject="the journeys" emptyState={getEmptyState()} buildCells={buildCells} />
      </Screen>
    </SplitView>
  );
}
