import { useState, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/button";
import { Row } from "@/components/layout";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";

interface FooterConfirmationProps {
  question: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms in the sheet's own footer, so that the form stays visible. */
export function FooterConfirmation({
  question,
  confirmLabel,
  onConfirm,
  onCancel,
}: FooterConfirmationProps): ReactElement {
  return (
    <>
      <Text variant="strong" align="center" role="alert">
        {question}
      </Text>
      <Row gap="sm">
        <Button label="Keep editing" variant="secondary" isFlexible onPress={onCancel} />
        <Button label={confirmLabel} variant="danger" isFlexible onPress={onConfirm} />
      </Row>
    </>
  );
}

interface FormSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A Sheet that asks before it closes with unsaved changes. */
export function FormSheet({ title, hasUnsavedChanges, footer, onClose, children }: FormSheetProps): ReactElement {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const confirmation = (
    <FooterConfirmation
      question="Discard your changes?"
      confirmLabel="Discard"
      onConfirm={onClose}
      onCancel={() => setIsConfirmingClose(false)}
    />
  );
  return (
    <Sheet
      title={title}
      footer={isConfirmingClose ? confirmation : footer}
      onClose={hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
