import type { ReactElement } from "react";

import { useProfile } from "@/api/use-session";
import { Button } from "@/components/button";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { getNow } from "@/utils/clock";
import { toWallClock } from "@/utils/company-time";

import { openNewRequest } from "../booking/navigation";
import { RequestDetailScreen } from "../detail/request-detail-screen";
import { useLiveSubscription } from "../tracking/use-live-state";
import { RidesList } from "./rides-list";
import { useRidesQuery } from "./use-rides-query";

function formatGreeting(fullName: string): string {
  const [firstName] = fullName.split(" ");
  const hour = toWallClock(getNow()).hour();
  if (hour < 12) return `Good morning, ${firstName}`;
  return hour < 18 ? `Good afternoon, ${firstName}` : `Good evening, ${firstName}`;
}

export function RidesScreen(): ReactElement {
  const profile = useProfile();
  const isNarrow = useIsNarrowLayout();
  const query = useRidesQuery();
  const rides = query.currentData;
  const { selectedId, openDetail } = useDetailSelection((id) => `/request/${id}`);
  const detailId = selectedId ?? rides?.nextRequest?.id;
  useLiveSubscription(rides?.nextRequest);

  // The empty state and the error state each have their own primary button.
  const hasStateMessage = rides ? rides.isEmpty : query.error !== undefined;
  const newRequestButton = profile.is_commute_entitled && !hasStateMessage && (
    <Button
      label="New request"
      icon={isNarrow ? undefined : "add"}
      isCompact
      isDisabled={rides?.isAtOpenLimit}
      onPress={openNewRequest}
    />
  );
  return (
    <SplitView
      detail={detailId ? <RequestDetailScreen key={detailId} requestId={detailId} /> : null}
      placeholder={{
        icon: "bus-outline",
        title: "No ride selected",
        message: "A ride’s progress, vehicle and map appear here.",
      }}
    >
      <Screen>
        <ScreenHeader isTab title="Rides" subtitle={formatGreeting(profile.name)} trailing={newRequestButton} />
        <RidesList query={query} selectedId={selectedId} onOpen={openDetail} />
      </Screen>
    </SplitView>
  );
}
