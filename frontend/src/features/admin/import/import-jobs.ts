import type { ImportJob, ImportOutcome, ImportStatus } from "@/api/generated";
import type { PillProps } from "@/components/pill";
import { formatCount } from "@/utils/format-text";

export const OUTCOMES: ImportOutcome[] = ["refused", "created", "updated", "unchanged"];

export const PILL_BY_OUTCOME: Record<ImportOutcome, PillProps> = {
  refused: { label: "Refused", tone: "danger" },
  created: { label: "New", tone: "accent" },
  updated: { label: "Changed", tone: "info" },
  unchanged: { label: "Unchanged", tone: "neutral" },
};

export const PILL_BY_JOB_STATUS: Record<ImportStatus, PillProps> = {
  checking: { label: "Checking", tone: "info" },
  ready: { label: "Preview", tone: "warning" },
  saving: { label: "Saving", tone: "info" },
  completed: { label: "Saved", tone: "accent" },
  failed: { label: "Failed", tone: "danger" },
};

export function isJobPending(job: ImportJob): boolean {
  return job.status === "checking" || job.status === "saving";
}

/** The number of rows that a confirmation saves. */
export function countChanges(job: ImportJob): number {
  return job.created_count + job.updated_count;
}

export function describeAffectedWork(workCount: number): string {
  return `Affects ${formatCount(workCount, "planned trip or journey", "planned trips or journeys")}`;
}

export function describeConfirmation(job: ImportJob): string {
  const describeRecords = (count: number): string => formatCount(count, "record is", "records are");
  const sentences = [
    job.created_count > 0 && `${describeRecords(job.created_count)} added.`,
    job.updated_count > 0 && `${describeRecords(job.updated_count)} changed.`,
    job.refused_count > 0 && `${formatCount(job.refused_count, "refused row is", "refused rows are")} left out.`,
    job.kind === "users" && job.created_count > 0 && "New users get an invitation by email.",
    job.affected_work_count > 0 && `${describeAffectedWork(job.affected_work_count)}, whose planners are told.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
