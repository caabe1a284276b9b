import { useState, type ReactElement } from "react";

import { api, useGetDefectCountsQuery, type Defect, type DefectCounts } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { DataList } from "@/components/data-list";
import { buildSection } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SegmentedControl, type SegmentedOption } from "@/components/segmented-control";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { SearchField } from "@/components/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { DefectRow } from "../rows/defect-row";
import { DefectScreen } from "./defect-screen";

type DefectStatus = "open" | "closed";

const POLLING_INTERVAL_MS = 30_000;

const EMPTY_STATE_BY_STATUS: Record<DefectStatus, StateMessageProps> = {
  open: {
    icon: "shield-checkmark-outline",
    title: "No open defects",
    message: "Items that fail an inspection appear here.",
  },
  closed: {
    icon: "construct-outline",
    title: "No closed defects",
    message: "A defect closes when its item passes a later inspection.",
  },
};

const DETAIL_PLACEHOLDER: StateMessageProps = {
  icon: "construct-outline",
  title: "Choose a defect",
  message: "Its photo and history open here.",
};

function describeCounts(counts: DefectCounts): string {
  if (counts.out_of_service_count === 0) return "Every vehicle is in service";
  return joinDetails(
    `${formatNumber(counts.open_critical_count)} critical`,
    `${formatCount(counts.out_of_service_count, "vehicle")} out of service`,
  );
}

function buildStatusOptions(counts: DefectCounts | undefined): SegmentedOption<DefectStatus>[] {
  return [
    { value: "open", label: joinDetails("Open", counts && formatNumber(counts.open_count)) },
    { value: "closed", label: joinDetails("Closed", counts && formatNumber(counts.closed_count)) },
  ];
}

export function DefectsScreen(): ReactElement {
  const [status, setStatus] = useState<DefectStatus>("open");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const { data: counts, refetch: refetchCounts } = useGetDefectCountsQuery(undefined, pollingOptions);
  const query = usePagedQuery(
    api.endpoints.listDefects,
    { isOpen: status === "open", search },
    { topics: ["inspections"], ...pollingOptions },
  );
  const { selectedId, openDetail } = useDetailSelection((id) => `/defect/${id}`);

  const renderRow = (defect: Defect): ReactElement => (
    <DefectRow defect={defect} isSelected={defect.id === selectedId} onPress={() => openDetail(defect.id)} />
  );

  return (
    <SplitView
      detail={selectedId !== null && <DefectScreen key={selectedId} defectId={selectedId} />}
      placeholder={DETAIL_PLACEHOLDER}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Defects"
          subtitle={counts ? describeCounts(counts) : "Failed items across the fleet"}
          trailing={<InboxButton />}
        >
          <SearchField placeholder="Search by plate" value={searchText} onChange={setSearchText} />
          <SegmentedControl
            accessibilityLabel="Status"
            options={buildStatusOptions(counts)}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
        <DataList
          key={status}
          query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchCounts()]) }}
          subject="the defects"
          emptyState={search ? NO_MATCH_STATE : EMPTY_STATE_BY_STATUS[status]}
          buildCells={(defects) => [
            ...buildSection({ title: "Critical", rows: defects.filter((defect) => defect.is_critical), renderRow }),
            ...buildSection({
              title: "Not critical",
              rows: defects.filter((defect) => !defect.is_critical),
              renderRow,
            }),
          ]}
        />
      </Screen>
    </SplitView>
  );
}
