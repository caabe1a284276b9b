import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";
import { buildEvents, saveSegment } from "@/testing/segment-actions";
import { pressButton } from "@/testing/user-actions";

import { profiles } from "../../../../../dev/in-memory-api/accounts";
import {
  buildJourney,
  buildSegment,
  buildSegmentEvent,
  journeys,
} from "../../../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithPage } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, setApiFault } from "../../../../../dev/in-memory-api/server";

const SEGMENTS = [
  buildSegment({ id: "outgoing", cargo: "Scaffolding", is_clerk_at_origin: true }),
  buildSegment({ id: "incoming", cargo: "Valves", is_clerk_at_destination: true }),
  buildSegment({ id: "loaded", cargo: "Cement", is_clerk_at_origin: true, events: buildEvents("load_end") }),
  buildSegment({ id: "elsewhere", cargo: "Gravel" }),
];

test.each([
  ["All · 3", ["Scaffolding", "Valves", "Cement"]],
  ["To load · 1", ["Scaffolding"]],
  ["To unload · 1", ["Valves"]],
  ["Done · 1", ["Cement"]],
])("the filter %j lists the matching loads at the clerk's site", async (name, expectedCargoNames) => {
  journeys.saveRows(buildJourney({ segments: SEGMENTS }));
  await renderApp("/loads", { login: "clerk" });

  fireEvent.press(await screen.findByRole("radio", { name }));

  const listedSegments = SEGMENTS.filter(({ cargo }) => screen.queryByText(`${cargo} · 40 pieces`));
  expect(listedSegments.map(({ cargo }) => cargo)).toEqual(expectedCargoNames);
});

test("an expected unloading shows the quantity that was loaded", async () => {
  const events = [buildSegmentEvent({ type: "load_end", quantity: "36" })];
  saveSegment({ is_clerk_at_origin: false, is_clerk_at_destination: true, events });

  await renderApp("/loads", { login: "clerk" });

  expect(await screen.findByText("Drill pipe · 36 pieces")).toBeVisible();
});

test("the list shows an offline record after going back to it", async () => {
  saveSegment();
  await renderApp("/loads", { login: "clerk" });
  await pressButton(/Drill pipe/);
  setApiFault("offline");

  await pressButton("Record loading start");
  await pressButton("Back");

  expect(await screen.findByText(/started 07:42/)).toBeVisible();
  expect(screen.getByText("Not sent yet")).toBeVisible();
});

test("a cancelled journey's load is no longer expected", async () => {
  const segments = [buildSegment({ is_clerk_at_origin: true })];
  journeys.saveRows(buildJourney({ status: "cancelled", cancellation_reason: "No crane today", segments }));

  await renderApp("/loads", { login: "clerk" });

  expect(await screen.findByText("J-1042 · No crane today")).toBeVisible();
  expect(screen.getByRole("radio", { name: "To load · 0" })).toBeVisible();
});

test("a clerk with no site gets an explanation", async () => {
  profiles.saveRows({ ...profiles.findRow("clerk")!, locations: [] });

  await renderApp("/loads", { login: "clerk" });

  expect(await screen.findByText("You have no site yet")).toBeVisible();
});

test("the driver's list leaves out the journeys that the user sees only as a clerk", async () => {
  const otherDriver = { id: "other", name: "Musa Danjuma" };
  journeys.saveRows(buildJourney({ id: "journey-2", reference: "J-2000", driver: otherDriver }), buildJourney());
  await renderApp("/today", { login: "driver" });

  fireEvent.press(await screen.findByText("Journeys · 1"));

  expect(await screen.findByRole("button", { name: "Open journey J-1042" })).toBeVisible();
  expect(screen.queryByText(/J-2000/)).toBeNull();
});

test("the card of a running journey opens its next step", async () => {
  saveSegment({ events: buildEvents("load_start") });
  await renderApp("/today", { login: "driver" });
  fireEvent.press(await screen.findByText("Journeys · 1"));

  await pressButton("Record loading end");

  expect(await screen.findByLabelText("Quantity loaded")).toBeVisible();
});

test("a link opens a journey that ended too long ago to be cached", async () => {
  journeys.saveRows(buildJourney({ status: "cancelled", cancellation_reason: "No crane today" }));
  inMemoryApi.use(http.get(buildApiUrl("/journeys/assigned"), () => replyWithPage([])));

  await renderApp("/assigned-journey/journey-1", { login: "driver" });

  expect(await screen.findByText("No crane today")).toBeVisible();
});

test("a link to a reassigned journey explains why it is missing", async () => {
  await renderApp("/assigned-journey/journey-1", { login: "driver" });

  expect(await screen.findByText("This journey is not on your list")).toBeVisible();
});
