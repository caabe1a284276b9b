import { useState, type ComponentProps, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { useIsOffline } from "@/api/use-session";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorMessage } from "@/components/field";
import { Icon } from "@/components/icon";
import { Row } from "@/components/layout";
import { ActionBar } from "@/components/screen";
import { Text } from "@/components/text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { getNow } from "@/utils/clock";
import { joinDetails } from "@/utils/format-text";

import { describeFailCount, formatLabels } from "../descriptions";
import { isCriticalFail, isFail, type InspectionDraft } from "../inspection-draft";
import type { SignedInspection } from "../inspection-outbox";
import { describeBlockers } from "./blockers";
import { getOdometerWarning, parseOdometerKm } from "./odometer";

type Confirmation = Omit<ComponentProps<typeof ConfirmSheet>, "onConfirm" | "onClose">;

interface PendingSubmission {
  inspection: SignedInspection;
  confirmations: Confirmation[];
}

function listConfirmations({ vehicle, items, odometerKm, inspectedAt }: SignedInspection): Confirmation[] {
  const confirmations: Confirmation[] = [];
  const odometerWarning = getOdometerWarning(odometerKm, inspectedAt, vehicle);
  if (odometerWarning) {
    confirmations.push({
      icon: "speedometer",
      tone: "warning",
      title: "Is the odometer right?",
      message: odometerWarning,
      confirmLabel: "Yes, it is right",
      cancelLabel: "Change the reading",
    });
  }
  const criticalFails = items.filter(isCriticalFail);
  if (criticalFails.length > 0 && vehicle.status !== "out_of_service") {
    confirmations.push({
      icon: "ban",
      tone: "danger",
      title: `Take ${vehicle.plate} out of service?`,
      message: `${formatLabels(criticalFails)} failed as critical. Nobody can use this vehicle until it passes a new inspection.`,
      confirmLabel: "Take out of service",
      cancelLabel: "Review answers",
    });
  }
  return confirmations;
}

/** A banner above the checklist would move the answers under the finger whenever the signal drops or returns. */
function OfflineNotice(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Row gap="xs" justify="center">
      <Icon name="cloud-offline" size={15} color="warning" />
      <Text variant="caption" color="warning">
        Offline · you can still submit
      </Text>
    </Row>
  );
}

interface SubmitBarProps {
  draft: InspectionDraft;
  /** The button stays enabled while the form is incomplete, and then calls this. */
  onBlocked: () => void;
  onSubmit: (inspection: SignedInspection) => Promise<void>;
}

export function SubmitBar({ draft, onBlocked, onSubmit }: SubmitBarProps): ReactElement {
  const [pendingSubmission, setPendingSubmission] = useState<PendingSubmission | null>(null);
  const [confirmation, ...laterConfirmations] = pendingSubmission?.confirmations ?? [];
  const blockerText = describeBlockers(draft);

  async function advanceSubmission(submission: PendingSubmission): Promise<void> {
    if (submission.confirmations.length > 0) return setPendingSubmission(submission);
    await onSubmit(submission.inspection);
    setPendingSubmission(null);
  }

  const {
    runAction: signDraft,
    isRunning,
    errorMessage,
  } = useAsyncAction(() => {
    const odometerKm = parseOdometerKm(draft.odometerText);
    if (blockerText || odometerKm === null) return onBlocked();
    Keyboard.dismiss();
    const inspection = { ...draft, odometerKm, inspectedAt: draft.inspectedAt ?? getNow().toISOString() };
    return advanceSubmission({ inspection, confirmations: listConfirmations(inspection) });
  });

  return (
    <>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <OfflineNotice />
        <Text variant="caption" align="center" aria-live="polite">
          {blockerText ?? joinDetails("Ready to submit", describeFailCount(draft.items.filter(isFail).length))}
        </Text>
        <Button
          label="Sign and submit"
          variant={blockerText ? "secondary" : "primary"}
          isLoading={isRunning}
          onPress={signDraft}
        />
      </ActionBar>
      {pendingSubmission && confirmation && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={() => advanceSubmission({ ...pendingSubmission, confirmations: laterConfirmations })}
          onClose={() => setPendingSubmission(null)}
        />
      )}
    </>
  );
}
