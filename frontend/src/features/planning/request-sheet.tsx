import { useState, type ReactElement } from "react";

import {
  useCancelRequestMutation,
  useGetRequestQuery,
  type CommuteRequestDetail,
  type RequestStatus,
} from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ReasonSheet } from "@/components/confirm-sheet";
import { Column, Divider, Row } from "@/components/layout";
import { QueryPlaceholder } from "@/components/query-view";
import { RouteText } from "@/components/route-text";
import { Section } from "@/components/section";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { useShowToast } from "@/components/toast";
import { formatCount } from "@/utils/format-text";
import { formatDateTime, formatShortDateTime } from "@/utils/format-time";
import { isRequestOpen } from "@/widgets/request-status";

const STEP_BY_STATUS: Record<RequestStatus, TimelineStep> = {
  submitted: { state: "done", title: "Joined the queue" },
  assigned: { state: "done", title: "Added to a trip" },
  in_progress: { state: "done", title: "Trip started" },
  completed: { state: "done", title: "Dropped off" },
  cancelled: { state: "failed", title: "Cancelled" },
  no_show: { state: "failed", title: "No-show" },
};

function RequestDetails({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  const steps = commuteRequest.status_changes.map((change) => ({
    ...STEP_BY_STATUS[change.status],
    subtitle: change.reason,
    trailing: formatShortDateTime(change.occurred_at),
  }));
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="title">{formatDateTime(commuteRequest.pickup_at)}</Text>
          <RouteText names={[commuteRequest.pickup_location.name, commuteRequest.dropoff_location.name]} />
        </Column>
        <Divider />
        <Row>
          <Avatar name={commuteRequest.requestor_name} />
          <Column gap="none" isFlexible>
            <Text variant="strong">{commuteRequest.requestor_name}</Text>
            <Text variant="caption">{formatCount(commuteRequest.passenger_count, "passenger")}</Text>
          </Column>
        </Row>
        {commuteRequest.note !== "" && <Text color="secondary">“{commuteRequest.note}”</Text>}
      </Card>
      <Section title="History">
        <Card>
          <Timeline steps={steps} />
        </Card>
      </Section>
    </>
  );
}

export function RequestSheet({ requestId, onClose }: { requestId: string; onClose: () => void }): ReactElement {
  const query = useGetRequestQuery({ requestId });
  const commuteRequest = query.currentData;
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const [cancelRequest] = useCancelRequestMutation();
  const showToast = useShowToast();

  async function submitCancellation(reason: string): Promise<void> {
    const { requestor_name } = await cancelRequest({ requestId, reasonRequest: { reason } }).unwrap();
    showToast({ title: "Request cancelled", message: `${requestor_name} has been told.` });
    onClose();
  }

  const cancelButton = commuteRequest && isRequestOpen(commuteRequest) && (
    <Button label="Cancel request" variant="danger" onPress={() => setIsCancelSheetOpen(true)} />
  );

  return (
    <Sheet title="Request" onClose={onClose} footer={cancelButton}>
      {commuteRequest ? (
        <RequestDetails commuteRequest={commuteRequest} />
      ) : (
        <QueryPlaceholder query={query} subject="the request" />
      )}
      {commuteRequest && isCancelSheetOpen && (
        <ReasonSheet
          icon="close-circle"
          tone="danger"
          title="Cancel this request?"
          message={`${commuteRequest.requestor_name} loses the ride and sees your reason.`}
          placeholder="For example, the site is closed"
          confirmLabel="Cancel and notify"
          cancelLabel="Keep request"
          onConfirm={submitCancellation}
          onClose={() => setIsCancelSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
