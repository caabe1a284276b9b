import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { api, useGetCampaignQuery, type Defect } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { DataList } from "@/components/data-list";
import { buildSection } from "@/components/list-sections";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import type { StateMessageProps } from "@/components/state-message";

import { DefectRow } from "../rows/defect-row";

const EMPTY_STATE: StateMessageProps = {
  icon: "shield-checkmark-outline",
  title: "No defects found",
  message: "Items that fail an inspection in this campaign appear here.",
};

function renderRow(defect: Defect): ReactElement {
  return <DefectRow defect={defect} onPress={() => router.push(`/defect/${defect.id}`)} />;
}

export function CampaignDefectsScreen(): ReactElement {
  const { id: campaignId } = useLocalSearchParams<{ id: string }>();
  const { currentData: campaign } = useGetCampaignQuery({ campaignId });
  const query = usePagedQuery(api.endpoints.listDefects, { campaignId }, { topics: ["inspections"] });
  return (
    <Screen>
      <ScreenHeader title="Defects found" subtitle={campaign?.title} />
      <DataList
        query={query}
        subject="the defects"
        emptyState={EMPTY_STATE}
        buildCells={(defects) => buildSection({ rows: defects, renderRow })}
      />
    </Screen>
  );
}
