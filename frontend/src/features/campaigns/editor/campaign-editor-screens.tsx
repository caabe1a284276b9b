import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetCampaignQuery } from "@/api/generated";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";

import { getStatusPill } from "../labels";
import { CampaignForm } from "./campaign-form";

export function NewCampaignScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="New campaign" subtitle="A focused check within set dates" />
      <CampaignForm />
    </Screen>
  );
}

export function EditCampaignScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetCampaignQuery({ campaignId: id });
  return (
    <Screen>
      <ScreenHeader
        title="Edit campaign"
        trailing={query.currentData && <Pill {...getStatusPill(query.currentData)} />}
      />
      <QueryView query={query} subject="the campaign">
        {(campaign) => <CampaignForm campaign={campaign} />}
      </QueryView>
    </Screen>
  );
}
