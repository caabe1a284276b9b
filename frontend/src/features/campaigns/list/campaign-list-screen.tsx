import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  api,
  useGetCampaignCountsQuery,
  type CampaignCounts,
  type CampaignStatus,
  type CampaignSummary,
} from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Button } from "@/components/button";
import { ChipOptions, ChipRow } from "@/components/chip";
import { DataList } from "@/components/data-list";
import { Row } from "@/components/layout";
import { buildSection } from "@/components/list-sections";
import { ActionBar, Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { SearchField } from "@/components/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { formatCount, joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { CampaignDetail } from "../detail/campaign-screen";
import { CampaignCard } from "./campaign-card";

const STATUS_OPTIONS: { value: CampaignStatus | null; label: string }[] = [
  { value: null, label: "All" },
  { value: "active", label: "Active" },
  { value: "draft", label: "Drafts" },
  { value: "ended", label: "Ended" },
];

const EMPTY_STATE: StateMessageProps = {
  icon: "megaphone-outline",
  title: "No campaigns",
  message: "Create one to have the fleet checked for one thing, such as tyres or seat belts, by a set date.",
};

function describeCounts({ active_count: activeCount, draft_count: draftCount }: CampaignCounts): string {
  return joinDetails(activeCount > 0 && `${activeCount} active`, draftCount > 0 && formatCount(draftCount, "draft"));
}

export function CampaignListScreen(): ReactElement {
  const [status, setStatus] = useState<CampaignStatus | null>(null);
  const [searchText, setSearchText] = useState("");
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  const search = useDebouncedValue(searchText);
  const pollingOptions = usePollingOptions(30_000);
  const query = usePagedQuery(
    api.endpoints.listCampaigns,
    { search, status: status ?? undefined },
    { topics: ["campaigns"], ...pollingOptions },
  );
  const counts = useGetCampaignCountsQuery(undefined, pollingOptions).data;
  const { selectedId, openDetail } = useDetailSelection((id) => `/campaign/${id}`);

  function clearFilters(): void {
    setSearchText("");
    setStatus(null);
  }

  const noMatchState: StateMessageProps = {
    ...NO_MATCH_STATE,
    action: { label: "Show all campaigns", variant: "secondary", onPress: clearFilters },
  };

  const renderRow = (campaign: CampaignSummary): ReactElement => (
    <CampaignCard campaign={campaign} isSelected={campaign.id === selectedId} onPress={() => openDetail(campaign.id)} />
  );

  return (
    <SplitView
      detail={
        selectedId !== null &&
        selectedId !== discardedId && (
          <CampaignDetail key={selectedId} campaignId={selectedId} onDiscarded={() => setDiscardedId(selectedId)} />
        )
      }
      placeholder={{
        icon: "megaphone-outline",
        title: "Choose a campaign",
        message: "Its coverage and remaining vehicles appear here.",
      }}
    >
      <Screen>
        <ScreenHeader
          isTab
          title="Campaigns"
          subtitle={(counts && describeCounts(counts)) || "Focused checks of the fleet"}
          trailing={<InboxButton />}
        >
          <SearchField placeholder="Search campaigns" value={searchText} onChange={setSearchText} />
          <ChipRow>
            <ChipOptions options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </ChipRow>
        </ScreenHeader>
        <DataList
          query={query}
          subject="the campaigns"
          emptyState={search || status ? noMatchState : EMPTY_STATE}
          buildCells={(campaigns) => buildSection({ rows: campaigns, renderRow, layout: "cards" })}
        />
        <ActionBar isBehindKeyboard>
          <Row gap="sm" isWrapping>
            <Button label="Checklists" variant="secondary" isFlexible onPress={() => router.push("/checklist")} />
            <Button label="New campaign" isFlexible onPress={() => router.push("/campaign/new")} />
          </Row>
        </ActionBar>
      </Screen>
    </SplitView>
  );
}
