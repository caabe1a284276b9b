import { useState, type ReactElement } from "react";

import { useCancelRequestMutation, type CommuteRequestDetail } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Row } from "@/components/layout";
import { ActionBar } from "@/components/screen";
import { formatDateTime } from "@/utils/format-time";
import { playSuccessHaptic } from "@/utils/haptics";
import { isRequestOpen } from "@/widgets/request-status";

import { openPrefilledRequest } from "../booking/navigation";

interface CancelSheetProps {
  commuteRequest: CommuteRequestDetail;
  onClose: () => void;
}

function CancelSheet({ commuteRequest, onClose }: CancelSheetProps): ReactElement {
  const { id, pickup_location, dropoff_location, pickup_at, ride } = commuteRequest;
  const [cancelRequest] = useCancelRequestMutation();
  const pickupText = formatDateTime(ride?.pickup_stop.planned_at ?? pickup_at);
  const consequence = ride ? `${ride.driver_first_name} will not pick you up.` : "No vehicle will be sent.";

  async function confirmCancellation(): Promise<void> {
    await cancelRequest({ requestId: id, reasonRequest: {} }).unwrap();
    playSuccessHaptic();
    onClose();
  }

  return (
    <ConfirmSheet
      icon="close-circle"
      tone="danger"
      title="Cancel this ride?"
      message={`${pickupText}, ${pickup_location.name} to ${dropoff_location.name}. ${consequence}`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep the ride"
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}

export function RequestActions({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement | null {
  const { id, can_requestor_cancel: canCancel } = commuteRequest;
  const canBook = useProfile().is_commute_entitled && commuteRequest.status !== "in_progress";
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  if (!canBook && !canCancel) return null;

  return (
    <ActionBar>
      <Row gap="sm">
        {canCancel && (
          <Button label="Cancel ride" variant="danger" isFlexible onPress={() => setIsCancelSheetOpen(true)} />
        )}
        {canBook && (
          <Button
            label="Book the return"
            variant="secondary"
            isFlexible
            onPress={() => openPrefilledRequest(id, "return")}
          />
        )}
        {canBook && !isRequestOpen(commuteRequest) && (
          <Button label="Book again" isFlexible onPress={() => openPrefilledRequest(id, "repeat")} />
        )}
      </Row>
      {isCancelSheetOpen && <CancelSheet commuteRequest={commuteRequest} onClose={() => setIsCancelSheetOpen(false)} />}
    </ActionBar>
  );
}
