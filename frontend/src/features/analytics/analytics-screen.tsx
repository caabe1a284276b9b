import { useState, type ReactElement } from "react";

import { useGetAnalyticsQuery } from "@/api/generated";
import { QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { usePollingOptions } from "@/hooks/use-polling-options";

import { AnalyticsFilterBar, DEFAULT_FILTER, getFilterRange } from "./analytics-filter-bar";
import { CustomDatesButton } from "./custom-dates-button";
import { formatDateRange } from "./date-range";
import { ReportView } from "./report-view";
import { ShareButton } from "./share-button";

const POLLING_INTERVAL_MS = 60_000;

export function AnalyticsScreen(): ReactElement {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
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
        subtitle={formatDateRange(range)}
        trailing={
          <>
            <CustomDatesButton range={range} onSelect={(customRange) => setFilter({ ...filter, customRange })} />
            <ShareButton hub={filter.hub} range={range} />
          </>
        }
      >
        <AnalyticsFilterBar filter={filter} onChange={setFilter} />
      </ScreenHeader>
      <QueryView query={query} subject="the figures">
        {(report) => (
          <ScrollBody onRefresh={query.refetch}>
            <ReportView report={report} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
