import type { ReactElement } from "react";

import { useCancelJourneyMutation, type Journey } from "@/api/generated";
import { ReasonSheet } from "@/components/confirm-sheet";
import { useShowToast } from "@/components/toast";

export function CancelSheet({ journey, onClose }: { journey: Journey; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const [cancelJourney] = useCancelJourneyMutation();

  async function submitCancellation(reason: string): Promise<void> {
    await cancelJourney({ journeyId: journey.id, journeyCancellationRequest: { reason } }).unwrap();
    showToast({ title: `${journey.reference} cancelled` });
    onClose();
  }

  return (
    <ReasonSheet
      icon="close-circle"
      tone="danger"
      title={`Cancel ${journey.reference}?`}
      message="The driver is told why, and the vehicle becomes free. Records made so far are kept."
      placeholder="For example, the cargo is not ready"
      confirmLabel="Cancel and notify"
      cancelLabel="Keep journey"
      onConfirm={submitCancellation}
      onClose={onClose}
    />
  );
}
