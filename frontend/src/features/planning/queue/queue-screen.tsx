import { useMemo, useState, type ReactElement } from "react";

import { api, useGetQueueSummaryQuery, type CommuteRequest } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { ActionBar, Screen } from "@/components/screen";
import { SplitView } from "@/components/split-view";
import { Text } from "@/components/text";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useNow } from "@/hooks/use-now";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { getToday } from "@/utils/company-time";
import { formatCount } from "@/utils/format-text";
import { countPassengers } from "@/utils/passenger-count";

import { openTripBuilder } from "../builder/open-trip-builder";
import { RequestSheet } from "../request-sheet";
import { groupRequestsByHour } from "./hour-groups";
import { ALL_DAY, type QueueFilter } from "./queue-filter";
import { QueueHeader } from "./queue-header";
import { buildEmptyQueueState, describePriorityRequests } from "./queue-messages";
import { QueuePane } from "./queue-pane";
import { RequestCard } from "./request-card";
import { useRequestSelection } from "./use-request-selection";

interface SelectionBarProps {
  commuteRequests: CommuteRequest[];
  onClear: () => void;
}

function SelectionBar({ commuteRequests, onClear }: SelectionBarProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ActionBar>
      <Row gap="sm">
        <IconButton icon="close" accessibilityLabel="Clear the selection" onPress={onClear} />
        <Column gap="none" isFlexible aria-live="polite">
          <Text variant="strong">{commuteRequests.length} selected</Text>
          <Text variant="caption">{formatCount(countPassengers(commuteRequests), "passenger")}</Text>
        </Column>
        <Button label="Create trip" isCompact={isNarrow} onPress={() => openTripBuilder(commuteRequests)} />
      </Row>
    </ActionBar>
  );
}

export function QueueScreen(): ReactElement {
  const now = useNow();
  const today = getToday();
  const [filter, setFilter] = useState<QueueFilter>({ date: today, ...ALL_DAY });
  // The tab stays mounted across midnight.
  if (filter.date && filter.date < today) setFilter({ ...filter, date: today });

  const pollingOptions = usePollingOptions();
  const query = usePagedQuery(
    api.endpoints.listRequests,
    { scope: "queue", ...filter },
    { topics: ["requests"], ...pollingOptions },
  );
  const { data: summary, refetch: refetchSummary } = useGetQueueSummaryQuery(filter, pollingOptions);
  const commuteRequests = query.currentData;
  const hourGroups = useMemo(
    () => groupRequestsByHour(commuteRequests ?? [], summary?.hours ?? [], filter.date),
    [commuteRequests, summary, filter.date],
  );
  const { selectedRequests, toggleRequest, clearSelection } = useRequestSelection(commuteRequests);
  const [openRequestId, setOpenRequestId] = useState<string | null>(null);

  const renderRequest = (commuteRequest: CommuteRequest): ReactElement => (
    <RequestCard
      commuteRequest={commuteRequest}
      isSelected={selectedRequests.includes(commuteRequest)}
      onToggle={() => toggleRequest(commuteRequest.id)}
      onOpen={() => setOpenRequestId(commuteRequest.id)}
    />
  );

  function buildCells([firstRequest]: CommuteRequest[]): ListCell[] {
    const hourCells = hourGroups.flatMap(({ title, commuteRequests: rows, passengerCount }) => {
      const trailing = passengerCount === undefined ? undefined : formatCount(passengerCount, "passenger");
      return buildSection({ title, trailing, rows, renderRow: renderRequest, layout: "cards" });
    });
    const bannerTexts = summary && describePriorityRequests(summary, now);
    if (!bannerTexts || !firstRequest) return hourCells;
    const banner = <Banner tone="warning" {...bannerTexts} onPress={() => openTripBuilder([firstRequest])} />;
    return [buildCell("priority-banner", banner), ...hourCells];
  }

  return (
    <SplitView
      detail={
        commuteRequests?.length ? (
          <QueuePane commuteRequests={commuteRequests} selectedRequests={selectedRequests} />
        ) : null
      }
      placeholder={{
        icon: "map-outline",
        title: "No pickups to show",
        message: "Waiting requests appear on a map here.",
      }}
    >
      <Screen>
        <QueueHeader
          filter={filter}
          summary={summary}
          hasRequests={Boolean(commuteRequests?.length)}
          onFilterChange={setFilter}
        />
        <DataList
          query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchSummary()]) }}
          subject="the queue"
          buildCells={buildCells}
          emptyState={buildEmptyQueueState(filter, summary?.days ?? [], setFilter)}
        />
        {selectedRequests.length > 0 && <SelectionBar commuteRequests={selectedRequests} onClear={clearSelection} />}
        {openRequestId !== null && <RequestSheet requestId={openRequestId} onClose={() => setOpenRequestId(null)} />}
      </Screen>
    </SplitView>
  );
}
