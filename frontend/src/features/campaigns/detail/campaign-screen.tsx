import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { api, useGetCampaignQuery, type Campaign } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { DataList } from "@/components/data-list";
import { buildCell, type ListCell } from "@/components/list-sections";
import { Pill } from "@/components/pill";
import type { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { NO_MATCH_STATE } from "@/components/state-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { navigateBack } from "@/utils/navigation";

import { formatCampaignSubtitle, getStatusPill } from "../labels";
import { CampaignOverview } from "./campaign-overview";
import { CoverageSummary } from "./coverage-summary";
import { DraftActions } from "./draft-actions";
import { buildTargetCells, TargetFilterControls, type TargetFilter } from "./target-list";

interface CampaignDetailProps {
  campaignId: string;
  onDiscarded: () => void;
}

export function CampaignDetail({ campaignId, onDiscarded }: CampaignDetailProps): ReactElement {
  const [filter, setFilter] = useState<TargetFilter>({ isInspected: false, search: "" });
  const appliedFilter = { ...filter, search: useDebouncedValue(filter.search) };
  const pollingOptions = usePollingOptions(30_000);
  const campaignQuery = useGetCampaignQuery({ campaignId }, pollingOptions);
  const targetQuery = usePagedQuery(
    api.endpoints.listCampaignTargets,
    { campaignId, ...appliedFilter },
    { topics: ["campaigns", "vehicles"], ...pollingOptions },
  );
  const campaign = campaignQuery.currentData;
  // The list's data is the campaign, so that its summary stays on screen while another filter's targets load.
  const listQuery: QueryState<Campaign> = {
    currentData: campaign,
    error: campaignQuery.error ?? (targetQuery.currentData && targetQuery.error),
    isFetching: campaignQuery.isFetching || targetQuery.isFetching,
    refetch: () => Promise.all([campaignQuery.refetch(), targetQuery.refetch()]),
    fetchNextPage: targetQuery.fetchNextPage,
  };

  function buildCells(loadedCampaign: Campaign): ListCell[] {
    if (loadedCampaign.status !== "draft") {
      return [
        buildCell("coverage", <CoverageSummary campaign={loadedCampaign} />),
        buildCell("filter", <TargetFilterControls campaign={loadedCampaign} filter={filter} onChange={setFilter} />),
        ...buildTargetCells(targetQuery, appliedFilter),
      ];
    }
    const overviewCell = buildCell("overview", <CampaignOverview campaign={loadedCampaign} />);
    if (!loadedCampaign.vehicle_ids?.length) return [overviewCell];
    return [overviewCell, ...buildTargetCells(targetQuery, appliedFilter, "Vehicles")];
  }

  return (
    <Screen>
      <ScreenHeader
        title={campaign?.title ?? "Campaign"}
        subtitle={campaign && formatCampaignSubtitle(campaign)}
        trailing={campaign && <Pill {...getStatusPill(campaign)} />}
      />
      <DataList query={listQuery} subject="the campaign" emptyState={NO_MATCH_STATE} buildCells={buildCells} />
      {campaign?.status === "draft" && <DraftActions campaign={campaign} onDiscarded={onDiscarded} />}
    </Screen>
  );
}

export function CampaignScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CampaignDetail campaignId={id} onDiscarded={navigateBack} />;
}
