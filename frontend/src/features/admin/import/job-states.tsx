import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ImportJob } from "@/api/generated";
import { Button } from "@/components/button";
import { Column } from "@/components/layout";
import { ProgressRing } from "@/components/progress-ring";
import { ActionBar, ScrollBody } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatCount } from "@/utils/format-text";
import { navigateToTab } from "@/utils/navigation";

import { countChanges } from "./import-jobs";
import { OutcomeTiles } from "./outcome-tiles";
import { UploadButton } from "./upload-button";

export function ImportProgress({ job }: { job: ImportJob }): ReactElement {
  const isSaving = job.status === "saving";
  return (
    <ScrollBody>
      <Column gap="xl" align="center" justify="center" style={styles.progress}>
        <ProgressRing fraction={job.progress_percent / 100} size={168} tone={isSaving ? "accent" : "info"}>
          <Text variant="display">{`${job.progress_percent}%`}</Text>
        </ProgressRing>
        <Column gap="sm">
          <Text variant="heading" align="center" role="heading">
            {isSaving ? `Saving the ${job.kind}` : "Checking every row"}
          </Text>
          <Text color="secondary" align="center">
            {isSaving ? "All rows are saved together, or none." : "Nothing is saved yet."} You can leave, and find this
            file again under Recent imports.
          </Text>
        </Column>
      </Column>
    </ScrollBody>
  );
}

export function ImportResult({ job }: { job: ImportJob }): ReactElement {
  const savedText = `${formatCount(countChanges(job), "row was", "rows were")} saved.`;
  const hasInvitations = job.kind === "users" && job.created_count > 0;
  return (
    <>
      <ScrollBody>
        <StateMessage
          icon="checkmark-done"
          title="Import complete"
          message={hasInvitations ? `${savedText} Invitations are on their way to the new users.` : savedText}
        />
        <OutcomeTiles job={job} />
      </ScrollBody>
      <ActionBar>
        <Button label={`View ${job.kind}`} onPress={() => navigateToTab(`/${job.kind}`)} />
      </ActionBar>
    </>
  );
}

export function ImportFailure({ job }: { job: ImportJob }): ReactElement {
  return (
    <>
      <ScrollBody>
        <StateMessage
          icon="document-text-outline"
          tone="danger"
          title="This file was not imported"
          message={job.error_message}
        />
      </ScrollBody>
      <ActionBar>
        <UploadButton kind={job.kind} label="Choose another file" navigation="replace" />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1, padding: spacing.lg } });
