import { useState, type ReactElement } from "react";

import { useConfirmImportJobMutation, type ImportJob } from "@/api/generated";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { formatCount } from "@/utils/format-text";
import { navigateToTab } from "@/utils/navigation";

import { countChanges, describeConfirmation } from "./import-jobs";
import { UploadButton } from "./upload-button";

export function PreviewActions({ job }: { job: ImportJob }): ReactElement {
  const [confirmJob] = useConfirmImportJobMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRefusedRows = job.refused_count > 0;
  const hasChanges = countChanges(job) > 0;
  const importLabel = `Import ${formatCount(countChanges(job), "row")}`;

  async function confirmImport(): Promise<void> {
    const importConfirmationRequest = { preview_version: job.preview_version, can_skip_refused_rows: hasRefusedRows };
    await confirmJob({ jobId: job.id, importConfirmationRequest }).unwrap();
    setIsConfirming(false);
  }

  if (!hasChanges && !hasRefusedRows) return <Button label="Done" onPress={() => navigateToTab(`/${job.kind}`)} />;
  return (
    <>
      {hasRefusedRows && <UploadButton kind={job.kind} label="Choose a corrected file" navigation="replace" />}
      {hasChanges && (
        <Button
          label={hasRefusedRows ? "Import without refused rows" : importLabel}
          variant={hasRefusedRows ? "secondary" : "primary"}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          icon="cloud-upload"
          tone={hasRefusedRows || job.affected_work_count > 0 ? "warning" : "accent"}
          title={`${importLabel}?`}
          message={describeConfirmation(job)}
          confirmLabel={hasRefusedRows ? `Skip ${formatCount(job.refused_count, "row")} and import` : "Import"}
          onConfirm={confirmImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
