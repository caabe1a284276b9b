import { useState, type ReactElement } from "react";

import { useGetAnalyticsQuery } from "@/api/generated";
import { IconButton } from "@/components/icon-button";
import { QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { joinDetails } from "@/utils/format-text";
import { formatDateRange } from "@/utils/format-time";

import { AnalyticsFilterBar, DEFAULT_FILTER, getFilterRange } from "./analytics-filter-bar";
import { DateRangeSheet } from "./date-range-sheet";
import { ReportView } from "./report-view";
import { ShareButton } from "./share-button";

const POLLING_INTERVAL_MS = 60_000;

export function AnalyticsScreen(): ReactElement {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const openDatePicker = (): void => setIsPickingDates(true);
  const range = getFilterRange(filter);
  const query = useGetAnalyticsQuery(
    { hubId: filter.hub?.id, startDate: range.start_date, endDate: range.end_date },
    usePollingOptions(POLLING_INTERVAL_MS),
  );

  return (
    <Screen isFullWidth>
      <ScreenHeader
        isTab
        title="Analytics"
        subtitle={joinDetails(filter.hub?.name, formatDateRange(range))}
        trailing={
          <>
            <IconButton icon="calendar-outline" accessibilityLabel="Custom dates" onPress={openDatePicker} />
            <ShareButton hub={filter.hub} range={range} />
          </>
        }
      >
        <AnalyticsFilterBar filter={filter} onChange={setFilter} onEditDates={openDatePicker} />
      </ScreenHeader>
      <QueryView query={query} subject="the figures">
        {(report) => (
          <ScrollBody onRefresh={query.refetch}>
            <ReportView report={report} />
          </ScrollBody>
        )}
      </QueryView>
      {isPickingDates && (
        <DateRangeSheet
          initialRange={range}
          onSelect={(customRange) => setFilter({ ...filter, customRange })}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </Screen>
  );
}
