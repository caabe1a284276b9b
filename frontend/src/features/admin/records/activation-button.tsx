import { useState, type ReactElement } from "react";

import type { PlannedWork } from "@/api/generated";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorMessage } from "@/components/field";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";

import { AffectedWork } from "../planned-work/planned-work-list";
import { RECORD_KINDS, type RecordKind } from "./record-kinds";

interface ActivationButtonProps {
  kind: RecordKind;
  name: string;
  isActive: boolean;
  updateRecord(changes: { is_active: boolean }): Promise<unknown>;
  fetchPlannedWork?(): Promise<PlannedWork>;
}

/** Deactivates a record after a confirmation that lists its planned work, or reactivates it at once. */
export function ActivationButton({
  kind,
  name,
  isActive,
  updateRecord,
  fetchPlannedWork,
}: ActivationButtonProps): ReactElement {
  const showToast = useShowToast();
  const [confirmation, setConfirmation] = useState<{ work?: PlannedWork } | null>(null);

  async function requestConfirmation(): Promise<void> {
    setConfirmation({ work: await fetchPlannedWork?.() });
  }

  async function deactivateRecord(): Promise<void> {
    await updateRecord({ is_active: false });
    setConfirmation(null);
    showToast({ title: `${name} is deactivated` });
  }

  async function reactivateRecord(): Promise<void> {
    await updateRecord({ is_active: true });
    showToast({ title: `${name} is active again` });
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(isActive ? requestConfirmation : reactivateRecord);
  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label={`${isActive ? "Deactivate" : "Reactivate"} ${kind}`}
        icon={isActive ? "ban-outline" : "refresh"}
        variant={isActive ? "danger" : "secondary"}
        isLoading={isRunning}
        onPress={runAction}
      />
      {confirmation && (
        <ConfirmSheet
          icon="ban"
          tone="danger"
          title={`Deactivate ${name}?`}
          message={RECORD_KINDS[kind].deactivationEffect}
          confirmLabel="Deactivate"
          cancelLabel="Keep active"
          onConfirm={deactivateRecord}
          onClose={() => setConfirmation(null)}
        >
          {confirmation.work && <AffectedWork work={confirmation.work} />}
        </ConfirmSheet>
      )}
    </>
  );
}
