import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { buildJourney, journeys } from "../../../../../../dev/in-memory-api/journey-samples";
import { listReceivedRequests } from "../../../../../../dev/in-memory-api/server";

const FLAGGED_JOURNEY = buildJourney({
  flags: ["quantity_difference"],
  is_review_required: true,
  is_attention_required: true,
});

function getLastQuery() {
  return listReceivedRequests("GET", "/journeys").at(-1)?.query;
}

test("a flagged journey names its flag", async () => {
  journeys.saveRows(FLAGGED_JOURNEY);

  await renderApp("/journeys", { login: "planner" });

  expect(await screen.findByText("Quantities differ")).toBeVisible();
});

test("a journey that lost its vehicle shows Reassign", async () => {
  journeys.saveRows(buildJourney({ is_reassignment_required: true, is_attention_required: true }));

  await renderApp("/journeys", { login: "planner" });

  expect(await screen.findByText("Reassign")).toBeVisible();
});

test("a banner leads to a completed journey that needs a review", async () => {
  journeys.saveRows({ ...FLAGGED_JOURNEY, status: "completed" });
  await renderApp("/journeys", { login: "planner" });

  fireEvent.press(await screen.findByText("1 journey needs your attention"));

  expect(await screen.findByText("J-1042")).toBeVisible();
  expect(getLastQuery()).toMatchObject({ is_attention_required: "true" });
});

test("a search with no match can be extended to all journeys", async () => {
  await renderApp("/journeys", { login: "planner" });
  fireEvent.changeText(await screen.findByLabelText("Search journeys"), "cement");

  fireEvent.press(await screen.findByText("Search all journeys"));

  await waitFor(() => expect(getLastQuery()).toEqual({ search: "cement" }));
});
