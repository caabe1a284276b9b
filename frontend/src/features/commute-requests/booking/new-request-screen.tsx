import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetRequestQuery } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { QueryView } from "@/components/query-view";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";

import { NOT_ENTITLED_NOTICE } from "./booking-notices";
import type { PrefillMode } from "./navigation";
import { MAX_LEAD_DAY_COUNT } from "./pickup-time";
import { RequestForm } from "./request-form";
import { buildBlankValues, buildPrefilledValues } from "./request-schema";

function PrefilledForm({ sourceId, mode }: { sourceId: string; mode: PrefillMode }): ReactElement {
  return (
    <QueryView query={useGetRequestQuery({ requestId: sourceId })} subject="your ride">
      {(source) => <RequestForm initialValues={buildPrefilledValues(source, mode)} />}
    </QueryView>
  );
}

function NewRequestContent(): ReactElement {
  const { sourceId, mode = "repeat" } = useLocalSearchParams<{ sourceId?: string; mode?: PrefillMode }>();
  const profile = useProfile();
  if (!profile.is_commute_entitled) return <StateMessage {...NOT_ENTITLED_NOTICE} />;
  if (sourceId) return <PrefilledForm sourceId={sourceId} mode={mode} />;
  return <RequestForm initialValues={buildBlankValues()} />;
}

export function NewRequestScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="New request" subtitle={`From 1 hour to ${MAX_LEAD_DAY_COUNT} days ahead`} />
      <NewRequestContent />
    </Screen>
  );
}
