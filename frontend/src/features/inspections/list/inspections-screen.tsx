import { useState, type ReactElement } from "react";

import { ChipOptions, ChipRow } from "@/components/chip";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView } from "@/components/split-view";
import type { StateMessageProps } from "@/components/state-message";
import { SearchField } from "@/components/text-field";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";
import { SyncBanner } from "@/widgets/sync-banner";

import { InspectionFormScreen } from "../form/inspection-form-screen";
import { InspectionScreen } from "../result/inspection-screen";
import type { Agenda } from "./agenda";
import { SubmittedList } from "./submitted-list";
import { TaskList, type TaskFilter } from "./task-list";
import { useAgenda } from "./use-agenda";
import { useListSelection, type ListSelection } from "./use-list-selection";

type Filter = TaskFilter | "submitted";

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: "all", label: "To do" },
  { value: "routine", label: "Routine" },
  { value: "campaigns", label: "Campaigns" },
  { value: "submitted", label: "Submitted" },
];

const DETAIL_PLACEHOLDER: StateMessageProps = {
  icon: "clipboard-outline",
  title: "Choose a vehicle",
  message: "Its checklist opens here, and is saved as you go.",
};

function describeAgenda({ dueTasks, campaigns }: Agenda): string {
  const campaignTaskCount = campaigns.flatMap(({ tasks }) => tasks).length;
  if (dueTasks.length + campaignTaskCount === 0) return "All caught up";
  return joinDetails(`${formatNumber(dueTasks.length)} routine due`, `${formatNumber(campaignTaskCount)} in campaigns`);
}

function renderDetail({ task, inspectionId, openInspection, clearSelection }: ListSelection): ReactElement | null {
  if (inspectionId) return <InspectionScreen key={inspectionId} inspectionId={inspectionId} onClose={clearSelection} />;
  if (!task) return null;
  return (
    <InspectionFormScreen
      key={task.id}
      vehicleId={task.vehicle.id}
      campaignId={task.campaignId}
      onSubmitted={openInspection}
      onClose={clearSelection}
    />
  );
}

export function InspectionsScreen(): ReactElement {
  const [filter, setFilter] = useState<Filter>("all");
  const [searchText, setSearchText] = useState("");
  const { query, syncedAt } = useAgenda();
  const selection = useListSelection();
  const search = searchText.trim();

  return (
    <SplitView detail={renderDetail(selection)} placeholder={DETAIL_PLACEHOLDER}>
      <Screen>
        <ScreenHeader
          isTab
          title="Inspections"
          subtitle={query.currentData ? describeAgenda(query.currentData) : "Routine checks and campaigns"}
          trailing={<InboxButton />}
        >
          <SyncBanner syncedAt={syncedAt} />
          <SearchField placeholder="Search by plate" value={searchText} onChange={setSearchText} />
          <ChipRow>
            <ChipOptions options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
          </ChipRow>
        </ScreenHeader>
        {filter === "submitted" ? (
          <SubmittedList search={search} selection={selection} />
        ) : (
          <TaskList key={filter} query={query} filter={filter} search={search} selection={selection} />
        )}
      </Screen>
    </SplitView>
  );
}
