import type { ReactElement } from "react";

import { api, useGetScoreSummaryQuery, type ScoreSummary, type TripSummary } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Card } from "@/components/card";
import { LineChart } from "@/components/charts/line-chart";
import { DataList } from "@/components/data-list";
import { Column, Row } from "@/components/layout";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { Pill } from "@/components/pill";
import type { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { Text } from "@/components/text";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { addDays, countDaysBetween } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { InboxButton } from "@/widgets/inbox-button";
import { describeScoreChange, MAX_SCORE } from "@/widgets/trip-score/score-text";

import { getTripHref } from "../trip-href";
import { ClosedTripRow } from "../trip-rows";
import { DriverTripScreen } from "../trip/driver-trip-screen";

interface Scores {
  summary: ScoreSummary;
  trips: TripSummary[];
}

function useScores(): QueryState<Scores> {
  const pollingOptions = usePollingOptions(60_000);
  const summaryQuery = useGetScoreSummaryQuery(undefined, pollingOptions);
  const tripsQuery = usePagedQuery(api.endpoints.listScoredTrips, {}, { topics: ["trips"], ...pollingOptions });
  const [summary, trips] = [summaryQuery.currentData, tripsQuery.currentData];
  return {
    ...tripsQuery,
    currentData: summary && trips && { summary, trips },
    error: tripsQuery.error ?? summaryQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), tripsQuery.refetch()]),
  };
}

function AverageCard({ summary }: { summary: ScoreSummary }): ReactElement {
  const { start_date, end_date, series, average_score, average_score_change } = summary;
  const points = Array.from({ length: countDaysBetween(start_date, end_date) + 1 }, (_, dayIndex) => {
    const date = addDays(start_date, dayIndex);
    const value = series.find((day) => day.date === date)?.average_score ?? null;
    return { label: formatDate(date), axisLabel: formatDate(date, "D MMM"), value };
  });
  const header = (
    <Column gap="none">
      <Text variant="caption">30-day average</Text>
      <Row>
        <Text variant={average_score === null ? "title" : "display"}>{average_score ?? "No data"}</Text>
        {average_score_change !== null && <Pill {...describeScoreChange(average_score_change)} />}
      </Row>
    </Column>
  );
  return (
    <Card>
      <LineChart title="Daily average score" points={points} maxValue={MAX_SCORE} header={header} />
    </Card>
  );
}

export function ScoresScreen(): ReactElement {
  const query = useScores();
  const { selectedId, openDetail } = useDetailSelection(getTripHref);
  const detailId = useIsWideLayout() ? (selectedId ?? query.currentData?.trips[0]?.id) : undefined;

  function buildCells({ summary, trips }: Scores): ListCell[] {
    if (trips.length === 0) return [];
    return [
      buildCell("average", <AverageCard summary={summary} />),
      ...buildSection({
        title: "Closed trips",
        rows: trips,
        renderRow: (trip) => (
          <ClosedTripRow trip={trip} isSelected={trip.id === detailId} onPress={() => openDetail(trip.id)} />
        ),
      }),
    ];
  }

  return (
    <SplitView
      detail={detailId !== undefined && <DriverTripScreen key={detailId} tripId={detailId} />}
      placeholder={{ icon: "speedometer-outline", title: "No trip selected", message: "Its score appears here." }}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Trip scores"
          subtitle={joinDetails(
            "Last 30 days",
            query.currentData && formatCount(query.currentData.summary.trip_count, "trip"),
          )}
          trailing={<InboxButton />}
        />
        <DataList
          query={query}
          subject="your scores"
          buildCells={buildCells}
          emptyState={{
            icon: "speedometer-outline",
            title: "No scores yet",
            message: "Each trip that you close is scored on punctuality, speed and marked passengers.",
          }}
        />
      </Screen>
    </SplitView>
  );
}
