import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import type { LiveState } from "@/api/generated";
import { Text } from "@/components/text";
import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import {
  applyStatusChange,
  buildLiveState,
  liveStates,
  ownRequests,
  RIDE,
  RIDE_TRIP_ID,
  RUNNING_REQUEST,
} from "../../../../../dev/in-memory-api/commute-requests";
import { buildApiUrl, replyWithRow } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

// Every part of the screen contains a Text, so its calls show which parts have rendered.
jest.mock("@/components/text", () => ({ Text: jest.fn(jest.requireActual("@/components/text").Text) }));

const POLL_INTERVAL_MS = 10_000;
const REPLY_WAIT_MS = 1000;
const NEWER_STATE = buildLiveState({ latitude: 4.88, recorded_at: buildTimestamp("07:42:00") }, "07:46");

async function renderLiveRide(url = "/request/request-1") {
  ownRequests.saveRows(RUNNING_REQUEST);
  liveStates.saveRows(buildLiveState());
  await renderApp(url, { login: "employee" });
  await screen.findByText("6 min");
}

async function emitPosition(live: LiveState, tripId = RIDE_TRIP_ID) {
  await emitSocketEvent({ type: "position", trip_id: tripId, live });
  await advanceTime(0);
}

function getMarkerLatitude() {
  return screen.getByTestId("map").props.vehicles[0]?.coordinate.latitude;
}

function listRenderedTexts() {
  return jest.mocked(Text).mock.calls.map(([props]) => props.children);
}

function countPolls() {
  return listReceivedRequests("GET", `/trips/${RIDE_TRIP_ID}/live`).length;
}

test("a position renders only the marker and the ETA", async () => {
  await renderLiveRide();
  jest.mocked(Text).mockClear();

  await emitPosition(NEWER_STATE);

  expect(getMarkerLatitude()).toBe(4.88);
  expect(listRenderedTexts()).toEqual(["Arrives at North Camp in", "4 min", "Live", "07:46", "08:12"]);
});

test("on the home screen a position renders only the ETA", async () => {
  await renderLiveRide("/rides");
  jest.mocked(Text).mockClear();

  await emitPosition(NEWER_STATE);

  expect(listRenderedTexts()).toEqual(["Arrives at North Camp in", "4 min", "07:46", "08:12"]);
});

test("the poll moves the marker without any socket event", async () => {
  await renderLiveRide();

  liveStates.saveRows(NEWER_STATE);
  await advanceTime(POLL_INTERVAL_MS + REPLY_WAIT_MS);

  expect(getMarkerLatitude()).toBe(4.88);
});

test("the request is not polled during the ride", async () => {
  await renderLiveRide();

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(listReceivedRequests("GET", "/requests/request-1")).toHaveLength(1);
});

describe("the poll of the live state alone shows", () => {
  beforeEach(() => renderLiveRide());

  test("the pickup", async () => {
    ownRequests.saveRows({ ...RUNNING_REQUEST, ride: { ...RIDE, outcome: "picked_up" } });
    liveStates.saveRows({ ...buildLiveState(), target_stop_sequence: 2 });

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText("You reach Head Office in")).toBeVisible();
  });

  test.each([
    ["completed", "Completed"],
    ["no_show", "You missed this ride"],
  ] as const)("the status %s", async (status, expectedText) => {
    ownRequests.saveRows(applyStatusChange(RUNNING_REQUEST, status));
    liveStates.saveRows({ ...buildLiveState(), position: null, target_stop_sequence: null, stops: [] });

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test("the return to the queue, after which it answers 404", async () => {
    ownRequests.saveRows({ ...applyStatusChange(RUNNING_REQUEST, "submitted"), ride: null, trip_id: null });
    inMemoryApi.use(http.get(buildApiUrl("/trips/:id/live"), () => replyWithRow(undefined)));

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText("Finding you a vehicle")).toBeVisible();
  });
});

test("socket events do not postpone the poll", async () => {
  await renderLiveRide();

  await advanceTime(POLL_INTERVAL_MS / 2);
  await emitPosition(NEWER_STATE);
  await advanceTime(POLL_INTERVAL_MS / 2 + REPLY_WAIT_MS);

  expect(countPolls()).toBe(2);
});

test("an older position from the poll does not replace the socket's", async () => {
  await renderLiveRide();
  await emitPosition(NEWER_STATE);

  await advanceTime(POLL_INTERVAL_MS + REPLY_WAIT_MS);

  expect(countPolls()).toBe(2);
  expect(getMarkerLatitude()).toBe(4.88);
});

test("an older position from the socket does not replace the poll's", async () => {
  await renderLiveRide();

  await emitPosition(buildLiveState({ latitude: 4.86, recorded_at: buildTimestamp("07:41:35") }));

  expect(getMarkerLatitude()).toBe(4.87);
});

test("a position of another trip is ignored", async () => {
  await renderLiveRide();

  await emitPosition(NEWER_STATE, "another-trip");

  expect(getMarkerLatitude()).toBe(4.87);
});

test("the marker is removed when the server stops sharing the position", async () => {
  await renderLiveRide();

  liveStates.saveRows({ ...buildLiveState(), status: "closed", position: null, stops: [] });
  await advanceTime(POLL_INTERVAL_MS + REPLY_WAIT_MS);

  expect(getMarkerLatitude()).toBeUndefined();
});

test("Location delayed appears with time alone", async () => {
  await renderLiveRide();

  setApiFault("offline");
  await advanceTime(2 * 60_000);

  expect(screen.getByText("Location delayed")).toBeVisible();
  expect(screen.getByText("Last position 2 min ago, at 07:41")).toBeVisible();
});

test("a new position ends Location delayed", async () => {
  await renderLiveRide();
  await advanceTime(2 * 60_000);
  await screen.findByText("Location delayed");

  await emitPosition(buildLiveState({ recorded_at: buildTimestamp("07:44") }));

  expect(screen.queryByText("Location delayed")).toBeNull();
  expect(screen.getByText("Live")).toBeVisible();
});

test("a started trip without a position is waiting for location", async () => {
  ownRequests.saveRows(RUNNING_REQUEST);
  liveStates.saveRows({ ...buildLiveState(), position: null });

  await renderApp("/request/request-1", { login: "employee" });

  expect(await screen.findByText("Waiting for location")).toBeVisible();
});

test("a map that fails is replaced by the markers and the ETA as text", async () => {
  await renderLiveRide();

  fireEvent(screen.getByTestId("map"), "loadFailure");

  expect(screen.getByText("2.4 km from North Camp")).toBeVisible();
  expect(screen.getByText("6 min")).toBeVisible();
});

test("Retry mounts the map again", async () => {
  await renderLiveRide();
  fireEvent(screen.getByTestId("map"), "loadFailure");

  fireEvent.press(screen.getByRole("button", { name: "Retry the map" }));

  expect(getMarkerLatitude()).toBe(4.87);
});
