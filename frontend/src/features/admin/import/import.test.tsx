import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";

import { buildUser, users } from "../../../../../dev/in-memory-api/admin";
import {
  buildImportJob,
  buildImportRow,
  IMPORT_GUIDE,
  importJobs,
  importRows,
} from "../../../../../dev/in-memory-api/imports";
import { listReceivedRequests } from "../../../../../dev/in-memory-api/server";

async function chooseFile(sizeBytes: number) {
  const { deviceServices } = await renderApp("/users", { login: "admin" });
  deviceServices.files.pickSpreadsheet.mockResolvedValue({ name: "staff.csv", sizeBytes, part: new Blob(["csv"]) });
  fireEvent.press(await screen.findByLabelText("Import users"));
  fireEvent.press(await screen.findByText("Choose a file"));
  await advanceTime(0);
}

async function renderJob(overrides: Parameters<typeof buildImportJob>[0] = {}) {
  importJobs.saveRows(buildImportJob(overrides));
  await renderApp("/import/job/job", { login: "admin" });
}

async function confirmImport(actionLabel = "Import 1 row", confirmLabel = "Import") {
  fireEvent.press(await screen.findByText(actionLabel));
  fireEvent.press(await screen.findByText(confirmLabel));
  await screen.findByText("Saving the users");
  return listReceivedRequests("POST", "/imports/job/confirm").at(-1)?.body;
}

test("a chosen file opens its preview and confirms nothing", async () => {
  await chooseFile(100);

  expect(await screen.findByText("Ravi Menon")).toBeVisible();
  expect(listReceivedRequests("POST", "/imports/job/confirm")).toEqual([]);
});

test("a file above the size limit is not uploaded", async () => {
  await chooseFile(IMPORT_GUIDE.max_file_bytes + 1);

  expect(await screen.findByText(/staff.csv is larger than 10 MB/)).toBeVisible();
  expect(listReceivedRequests("POST", "/imports")).toEqual([]);
});

test("the progress of a pending job is polled", async () => {
  await renderJob({ status: "checking", progress_percent: 15 });
  await screen.findByText("15%");

  importJobs.saveRows(buildImportJob({ status: "checking", progress_percent: 60 }));

  expect(await screen.findByText("60%")).toBeVisible();
});

test("a refusal names its row, column and value", async () => {
  const cellError = { column: "Hub", value: "Nort Hub", message: "No hub has this name." };
  importRows.saveRows(buildImportRow({ row_number: 7, outcome: "refused", cell_errors: [cellError] }));

  await renderJob({ refused_count: 1 });

  expect(await screen.findByText("Row 7")).toBeVisible();
  expect(screen.getByText("Hub: “Nort Hub”")).toBeVisible();
});

test("a clean preview is confirmed without permission to skip rows", async () => {
  await renderJob();

  expect(await confirmImport()).toEqual({ preview_version: 1, can_skip_refused_rows: false });
});

test("refused rows are skipped only by the action that says so", async () => {
  await renderJob({ refused_count: 2 });

  const body = await confirmImport("Import without refused rows", "Skip 2 rows and import");

  expect(body).toEqual({ preview_version: 1, can_skip_refused_rows: true });
});

test("a job that returns to its preview explains why and shows the new rows", async () => {
  await renderJob();
  await screen.findByText("Ravi Menon");
  await confirmImport();

  importRows.saveRows(buildImportRow({ outcome: "updated", label: "Ravi K. Menon" }));
  importJobs.saveRows(buildImportJob({ preview_version: 2 }));

  expect(await screen.findByText("Ravi K. Menon")).toBeVisible();
  expect(screen.getByText("Some records changed meanwhile")).toBeVisible();
});

test("a completed import refreshes the list", async () => {
  await chooseFile(100);
  await confirmImport();

  users.saveRows(buildUser({ id: "imported", name: "Ravi Menon" }));
  importJobs.saveRows(buildImportJob({ status: "completed" }));
  fireEvent.press(await screen.findByText("View users"));

  expect(await screen.findByText("Ravi Menon")).toBeVisible();
});

test("a failed job shows the server's cause", async () => {
  await renderJob({ status: "failed", error_message: "The file has two Email columns." });

  expect(await screen.findByText("The file has two Email columns.")).toBeVisible();
});
