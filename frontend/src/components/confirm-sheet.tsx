import { useState, type ReactElement, type ReactNode } from "react";

import { useAsyncAction } from "@/hooks/use-async-action";
import type { Tone } from "@/theme";
import { MAX_NOTE_LENGTH } from "@/utils/limits";

import { Badge } from "./badge";
import { Button } from "./button";
import { ErrorMessage } from "./field";
import type { IconName } from "./icon";
import { Column } from "./layout";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { TextField } from "./text-field";

interface ConfirmSheetProps {
  icon: IconName;
  /** "danger" also makes the confirm button red. */
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet on success. If the returned promise rejects, the sheet shows the error. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { runAction, isRunning, errorMessage } = useAsyncAction(onConfirm);
  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={tone === "danger" ? "danger" : "primary"}
        isLoading={isRunning}
        onPress={runAction}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isRunning} onPress={onClose} />
    </>
  );

  function closeUnlessRunning(): void {
    // Closing would not cancel the call, and would hide its error.
    if (!isRunning) onClose();
  }

  return (
    <Sheet title={title} isTitleHidden onClose={closeUnlessRunning} footer={footer}>
      <Column align="center">
        <Badge icon={icon} tone={tone} size={72} />
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Sheet>
  );
}

interface ReasonSheetProps extends Omit<ConfirmSheetProps, "onConfirm"> {
  placeholder: string;
  onConfirm: (reason: string) => unknown;
}

/** A ConfirmSheet that requires a reason. */
export function ReasonSheet({ placeholder, onConfirm, children, ...sheetProps }: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedReason = reason.trim();

  function submitReason(): unknown {
    setIsSubmitted(true);
    return trimmedReason ? onConfirm(trimmedReason) : undefined;
  }

  return (
    <ConfirmSheet {...sheetProps} onConfirm={submitReason}>
      {children}
      <TextField
        label="Reason"
        placeholder={placeholder}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={reason}
        onChangeText={setReason}
        errorMessage={isSubmitted && !trimmedReason ? "Give a reason." : undefined}
      />
    </ConfirmSheet>
  );
}
