import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import { Banner } from "@/components/banner";
import { REQUEST_STATUSES } from "@/widgets/request-status";

/** Explains a request that did not follow the usual course. */
export function StatusBanner({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement | null {
  const { status, pickup_location, is_returned, is_urgent } = commuteRequest;
  const { tone, icon } = REQUEST_STATUSES[status];
  const reason = commuteRequest.status_changes.at(-1)?.reason;

  if (status === "cancelled")
    return <Banner tone={tone} icon={icon} title="This ride was cancelled" message={reason} />;
  if (status === "no_show") {
    const message = `The driver did not find you at ${pickup_location.name}. If that is wrong, tell the driver or your planner.`;
    return <Banner tone={tone} icon={icon} title="You missed this ride" message={message} />;
  }
  if (status !== "submitted") return null;
  if (is_returned)
    return <Banner tone={tone} icon="arrow-undo" title="Your request is back in the queue" message={reason} />;
  if (is_urgent)
    return <Banner tone={tone} title="No vehicle yet" message="Your request is now on top of the planners’ queue." />;
  return null;
}
