import { useState, type ReactElement } from "react";

import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";

interface DiscardButtonProps {
  subject: "draft" | "inspection";
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ subject, onDiscard }: DiscardButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label={`Discard ${subject}`} variant="danger" icon="trash-outline" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          icon="trash"
          tone="danger"
          title={`Discard this ${subject}?`}
          message="Its answers, remarks and photos are deleted from this phone. This cannot be undone."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={onDiscard}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
