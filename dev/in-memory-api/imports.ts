import { http } from "msw";

import type { ImportGuide, ImportJob, ImportRow } from "@/api/generated";

import { createCollection } from "./collection";
import { buildApiUrl, replyWithPage, replyWithRow } from "./replies";

export function buildImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: "job",
    kind: "users",
    file_name: "staff.csv",
    created_at: "2027-01-08T07:00:00+05:30",
    status: "ready",
    progress_percent: 0,
    error_message: "",
    preview_version: 1,
    ignored_columns: [],
    created_count: 1,
    updated_count: 0,
    unchanged_count: 0,
    refused_count: 0,
    affected_work_count: 0,
    ...overrides,
  };
}

export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow & { id: string } {
  const row: ImportRow = {
    row_number: 2,
    outcome: "created",
    label: "Ravi Menon",
    summary: "",
    cell_changes: [],
    cell_errors: [],
    affected_work_count: 0,
    ...overrides,
  };
  return { ...row, id: String(row.row_number) };
}

export const IMPORT_GUIDE: ImportGuide = {
  columns: [{ header: "Employee number", is_required: true, example: "00123", description: "Matches a user." }],
  max_file_bytes: 10 * 1024 * 1024,
  max_row_count: 50_000,
};

export const importJobs = createCollection([buildImportJob()]);
export const importRows = createCollection([buildImportRow()]);

export const importHandlers = [
  http.get(buildApiUrl("/imports"), () => replyWithPage(importJobs.listRows())),
  http.post(buildApiUrl("/imports"), () => replyWithRow(buildImportJob())),
  http.get(buildApiUrl("/imports/guide"), () => replyWithRow(IMPORT_GUIDE)),
  http.get(buildApiUrl("/imports/:id"), ({ params }) => replyWithRow(importJobs.findRow(params.id))),
  http.get(buildApiUrl("/imports/:id/rows"), () => replyWithPage(importRows.listRows())),
  http.post(buildApiUrl("/imports/:id/confirm"), ({ params }) => {
    const job = buildImportJob({ ...importJobs.findRow(params.id), status: "saving" });
    importJobs.saveRows(job);
    return replyWithRow(job);
  }),
];
