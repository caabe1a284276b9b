import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";

import { buildJourney, buildSegment, journeys } from "../../../../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithError } from "../../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../../dev/in-memory-api/server";

const CEMENT_SEGMENT = buildSegment({
  id: "segment-2",
  sequence: 2,
  cargo: "Cement",
  planned_start_at: "2027-01-08T11:00:00+05:30",
  planned_end_at: "2027-01-08T12:00:00+05:30",
});

async function openDraft(overrides = {}) {
  journeys.saveRows(buildJourney({ status: "draft", segments: [buildSegment(), CEMENT_SEGMENT], ...overrides }));
  await renderApp("/journey/draft/journey-1", { login: "planner" });
  await screen.findByText("Send to driver");
}

async function pressTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
    await advanceTime(0);
  }
}

async function editCargo(cargo: string) {
  await pressTexts("Cement · 40 pieces");
  fireEvent.changeText(screen.getByLabelText("Cargo"), cargo);
  await advanceTime(0);
}

test("Save draft stores the segments in their new order", async () => {
  await openDraft();

  fireEvent.press(screen.getByLabelText("Move Cement"));
  await pressTexts("Move up", "Save draft");

  await screen.findByText("Draft saved");
  expect(journeys.findRow("journey-1")?.cargo_names).toEqual(["Cement", "Drill pipe"]);
});

test("Send asks for a missing driver and sends nothing", async () => {
  await openDraft({ driver: null });

  await pressTexts("Send to driver");

  expect(await screen.findByText("The journey needs a driver.")).toBeVisible();
  expect(listReceivedRequests("POST", "/journeys/journey-1/send")).toEqual([]);
});

test("the server's error for a segment marks the segments", async () => {
  const message = "Pipe Yard is no longer in use.";
  const reply = replyWithError(422, "location_inactive", message, { "segments.1.origin_id": [message] });
  inMemoryApi.use(http.post(buildApiUrl("/journeys/:id/send"), () => reply));
  await openDraft();

  await pressTexts("Send to driver");

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByText("Check the segments.")).toBeVisible();
});

test.each([
  ["422", /The server refused this change/],
  ["timeout", /took too long to answer/],
] as const)("a Send that fails with %s keeps the edits", async (fault, expectedMessage) => {
  await openDraft();
  await editCargo("Barite");
  await pressTexts("Save segment");
  setApiFault(fault);

  await pressTexts("Send to driver");
  await advanceTime(16_000);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByText("Barite · 40 pieces")).toBeVisible();
});

test("edits to a journey that was sent meanwhile are reported as not included", async () => {
  inMemoryApi.use(http.put(buildApiUrl("/journeys/:id"), () => replyWithError(422, "journey_already_sent", "Sent.")));
  await openDraft();
  await editCargo("Barite");

  await pressTexts("Save segment", "Send to driver");

  expect(await screen.findByText("Your latest changes are not part of it.")).toBeVisible();
});

test("closing an edited segment asks first", async () => {
  await openDraft();
  await editCargo("Barite");

  fireEvent.press(screen.getByLabelText("Close"));

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

test("a segment is removed after a confirmation", async () => {
  await openDraft();

  await pressTexts("Cement · 40 pieces", "Remove", "Remove");

  expect(screen.queryByText("Cement · 40 pieces")).toBeNull();
});

test("a draft is discarded after a confirmation", async () => {
  await openDraft();

  fireEvent.press(screen.getByLabelText("Discard draft"));
  await pressTexts("Discard");

  await screen.findByText("Draft discarded");
  expect(listReceivedRequests("DELETE", "/journeys/journey-1")).toHaveLength(1);
});

test("a copy is saved as a new draft beside the original", async () => {
  journeys.saveRows(buildJourney({ status: "completed" }));
  await renderApp("/journey/copy/journey-1", { login: "planner" });

  await pressTexts("Save draft");

  await screen.findByText("Draft saved");
  expect(journeys.listRows().map((journey) => journey.status)).toEqual(["completed", "draft"]);
});
