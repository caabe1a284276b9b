import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";

import { TRUCK, VAN } from "../../../../../dev/in-memory-api/company";
import { queuedRequests, suggestionRuns } from "../../../../../dev/in-memory-api/planning";
import {
  buildQueuedRequest,
  buildSuggestion,
  buildSuggestionRun,
} from "../../../../../dev/in-memory-api/planning-samples";
import { buildApiUrl, replyWithRow } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests } from "../../../../../dev/in-memory-api/server";

const VAN_SUGGESTION = buildSuggestion({ id: "van-suggestion" });
const TRUCK_SUGGESTION = buildSuggestion({ id: "truck-suggestion", vehicle: TRUCK });
const RUN = buildSuggestionRun({ suggestions: [VAN_SUGGESTION, TRUCK_SUGGESTION] });
const UNPLACED_RIDE = {
  request: buildQueuedRequest(),
  reason: "no_driver_free",
  message: "No driver is free at 09:00.",
} as const;
const CREATE_PATH = `/suggestion-runs/${RUN.id}/trips`;

beforeEach(() => queuedRequests.saveRows(buildQueuedRequest()));

async function renderRun(run = RUN) {
  suggestionRuns.saveRows(run);
  await renderApp(`/suggestion/${run.id}`, { login: "planner" });
}

test("the poll replaces a run's progress with its result", async () => {
  await renderRun({ ...RUN, status: "solving", progress_percent: 40 });
  await screen.findByText("40%");

  suggestionRuns.saveRows(RUN);

  expect(await screen.findByText("11 of 12")).toBeVisible();
  expect(screen.getByText("−41%")).toBeVisible();
});

test("a suggestion that is left out is not created", async () => {
  await renderRun();

  fireEvent.press(await screen.findByLabelText(/^Include KT 260 TK/));
  fireEvent.press(screen.getByText("Create 1 trip"));
  await screen.findByText("1 trip created");

  expect(listReceivedRequests("POST", CREATE_PATH)[0]?.body).toEqual({ suggestion_ids: [VAN_SUGGESTION.id] });
});

test("120 suggestions are created in batches of 50", async () => {
  const suggestions = Array.from({ length: 120 }, (_, index) => buildSuggestion({ id: `suggestion-${index}` }));
  await renderRun({ ...RUN, suggestions });

  fireEvent.press(await screen.findByText("Create 120 trips"));
  await screen.findByText("120 trips created");

  const batchSizes = listReceivedRequests("POST", CREATE_PATH).map(({ body }) => body.suggestion_ids.length);
  expect(batchSizes).toEqual([50, 50, 20]);
});

test("a stale suggestion stays on screen with its reason while the others are created", async () => {
  const suggestions = [
    { ...VAN_SUGGESTION, trip_reference: "T-2400" },
    { ...TRUCK_SUGGESTION, refusal_message: "Ravi Menon’s request was cancelled." },
  ];
  inMemoryApi.use(
    http.post(buildApiUrl(CREATE_PATH), () => {
      suggestionRuns.saveRows({ ...RUN, suggestions });
      return replyWithRow(suggestionRuns.findRow(RUN.id));
    }),
  );
  await renderRun();

  fireEvent.press(await screen.findByText("Create 2 trips"));

  expect(await screen.findByText("Ravi Menon’s request was cancelled.")).toBeVisible();
  expect(screen.getByText("1 of 2 trips created")).toBeVisible();
});

test("an unplaced request is listed with its reason", async () => {
  await renderRun({ ...RUN, unplaced_requests: [UNPLACED_RIDE] });

  expect(await screen.findByText("1 request stays in the queue")).toBeVisible();
  expect(screen.getByText(UNPLACED_RIDE.message)).toBeVisible();
});

test("an unplaced request opens in the builder", async () => {
  await renderRun({ ...RUN, unplaced_requests: [UNPLACED_RIDE] });

  fireEvent.press(await screen.findByText(UNPLACED_RIDE.message));

  expect(await screen.findByText(/^1 request · 3 passengers/)).toBeVisible();
});

test("an unplaced request that has a trip by now is not listed", async () => {
  const request = buildQueuedRequest({ status: "assigned" });

  await renderRun({ ...RUN, unplaced_requests: [{ ...UNPLACED_RIDE, request }] });

  await screen.findByText("Pooled");
  expect(screen.queryByText(UNPLACED_RIDE.message)).toBeNull();
});

test("a suggestion that is saved in the builder keeps its id", async () => {
  await renderRun();

  fireEvent.press(await screen.findByText(VAN.plate));
  fireEvent.press(await screen.findByText("Save and notify"));
  await screen.findByText("Trip T-2319 saved");

  expect(listReceivedRequests("POST", "/trips")[0]?.body).toHaveProperty("id", VAN_SUGGESTION.id);
});

test("Retry after a failure starts a run for the same window", async () => {
  await renderRun({ ...RUN, status: "failed", start_hour: 6, end_hour: 10 });

  fireEvent.press(await screen.findByText("Retry"));
  await screen.findByText("Pooling 12 requests");

  const [start] = listReceivedRequests("POST", "/suggestion-runs");
  expect(start?.body).toEqual({ date: "2027-01-08", start_hour: 6, end_hour: 10 });
});
