import type { ReactElement } from "react";

import { useDiscardJourneyMutation } from "@/api/generated";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useShowToast } from "@/components/toast";
import { navigateToTab } from "@/utils/navigation";

export function DiscardDraftSheet({ journeyId, onClose }: { journeyId: string; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const [discardJourney] = useDiscardJourneyMutation();

  async function discardDraft(): Promise<void> {
    await discardJourney({ journeyId }).unwrap();
    showToast({ title: "Draft discarded" });
    navigateToTab("/journeys");
  }

  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title="Discard this draft?"
      message="It is removed for every planner at your hub. The driver has not seen it."
      confirmLabel="Discard"
      cancelLabel="Keep draft"
      onConfirm={discardDraft}
      onClose={onClose}
    />
  );
}
