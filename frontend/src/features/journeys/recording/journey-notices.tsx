import type { ReactElement } from "react";

import type { Journey } from "@/api/generated";
import { useIsOffline } from "@/api/use-session";
import { Banner } from "@/components/banner";
import type { QueryState } from "@/components/query-state";
import { ScrollBody } from "@/components/screen";
import { StateMessage } from "@/components/state-message";

/** Reports a cancellation, or a vehicle or driver that can no longer run the journey. */
export function JourneyBanner({ journey }: { journey: Journey }): ReactElement | null {
  if (journey.status === "cancelled") {
    return (
      <Banner
        tone="danger"
        icon="close-circle"
        title="This journey is cancelled"
        message={journey.cancellation_reason}
      />
    );
  }
  if (!journey.reassignment_reason) return null;
  return <Banner tone="warning" title={`Check with ${journey.planner_name}`} message={journey.reassignment_reason} />;
}

/** Shown when a link names a journey or a segment that the snapshot lacks. */
export function MissingJourneyMessage({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <ScrollBody>
      <StateMessage
        tone="neutral"
        icon={isOffline ? "cloud-offline-outline" : "cube-outline"}
        title="This journey is not on your list"
        message={
          isOffline
            ? "It may have been sent since your last sync. Reconnect and check again."
            : "It was reassigned, or it ended more than a day ago. Anything you recorded is kept."
        }
        action={{ label: "Check again", variant: "secondary", isLoading: query.isFetching, onPress: query.refetch }}
      />
    </ScrollBody>
  );
}
