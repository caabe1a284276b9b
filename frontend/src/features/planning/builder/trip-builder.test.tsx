import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import {
  DRIVER,
  HEAD_OFFICE,
  MAIN_STORE,
  NORTH_CAMP,
  TRUCK,
  VAN,
  vehicles,
} from "../../../../../dev/in-memory-api/company";
import { hubTrips, queuedRequests } from "../../../../../dev/in-memory-api/planning";
import {
  buildHubTrip,
  buildQueuedRequest,
  buildRunningHubTrip,
} from "../../../../../dev/in-memory-api/planning-samples";
import { buildApiUrl, replyWithError } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const RAVI_REQUEST = buildQueuedRequest();
const GRACE_REQUEST = buildQueuedRequest({ id: "grace", requestor_name: "Grace Obi", pickup_location: MAIN_STORE });
const TRIP = buildHubTrip();

beforeEach(() => {
  queuedRequests.saveRows(RAVI_REQUEST, GRACE_REQUEST);
  hubTrips.saveRows(TRIP);
});

async function renderBuilder(url = `/trip/new?requestIds=${RAVI_REQUEST.id},${GRACE_REQUEST.id}`) {
  await renderApp(url, { login: "planner" });
  await screen.findByText(VAN.plate);
  await screen.findByText(DRIVER.name);
}

async function chooseTruck() {
  fireEvent.press(screen.getByText(VAN.plate));
  fireEvent.press(await screen.findByText(TRUCK.plate));
}

/** Returns the body of the save. */
async function saveTrip(method = "POST", path = "/trips") {
  fireEvent.press(screen.getByText("Save and notify"));
  await screen.findByText("Trip T-2319 saved");
  return listReceivedRequests(method, path).at(-1)?.body;
}

test("a new trip is saved with the proposed stops and the first free vehicle and driver", async () => {
  await renderBuilder();

  const body = await saveTrip();

  expect(body).toEqual({
    id: expect.any(String),
    request_ids: [RAVI_REQUEST.id, GRACE_REQUEST.id],
    vehicle_id: VAN.id,
    driver_id: DRIVER.id,
    stops: [
      { location_id: NORTH_CAMP.id, planned_at: buildTimestamp("09:00") },
      { location_id: MAIN_STORE.id, planned_at: buildTimestamp("09:10") },
      { location_id: HEAD_OFFICE.id, planned_at: buildTimestamp("09:20") },
    ],
  });
});

test("neither a truck nor another hub's vehicle is preselected", async () => {
  vehicles.saveRows({ ...VAN, hub_name: "Harbour Hub" });
  await renderApp(`/trip/new?requestIds=${RAVI_REQUEST.id}`, { login: "planner" });
  await screen.findByText("2 available");

  fireEvent.press(screen.getByText("Save and notify"));

  expect(await screen.findByText("The trip needs a vehicle.")).toBeVisible();
});

test("the driver is shown with their average score", async () => {
  await renderBuilder();

  expect(await screen.findByText("Free · score 97")).toBeVisible();
});

test.each([
  [VAN.plate, "Search by plate"],
  [DRIVER.name, "Search drivers"],
])("the picker behind %s opens again without its last search", async (cardTitle, searchLabel) => {
  await renderBuilder();
  fireEvent.press(screen.getByText(cardTitle));
  await fillField(searchLabel, "zzz");
  await pressButton("Close");

  fireEvent.press(screen.getByText(cardTitle));

  expect(await screen.findByLabelText(searchLabel)).toHaveDisplayValue("");
});

test("saving an edited trip leaves the builder without asking to discard", async () => {
  await renderBuilder();
  await chooseTruck();

  await saveTrip();

  expect(await screen.findByRole("heading", { name: "Queue" })).toBeVisible();
});

test("a moved stop is saved in its new order", async () => {
  await renderBuilder();

  fireEvent.press(screen.getByLabelText("Move Main Store"));
  fireEvent.press(screen.getByText("Move up"));
  await screen.findByLabelText("Time at Main Store: 09:00");

  expect(await saveTrip()).toHaveProperty("stops.0.location_id", MAIN_STORE.id);
});

test("a stop is saved with the time that the planner picked", async () => {
  const pickedAt = new Date(buildTimestamp("09:05"));
  await renderBuilder();

  fireEvent.press(screen.getByLabelText("Time at North Camp: 09:00"));
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", pickedAt);
  await screen.findByLabelText("Time at North Camp: 09:05");

  expect(await saveTrip()).toHaveProperty("stops.0.planned_at", pickedAt.toISOString());
});

test("a stop that is planned in the past shows a warning", async () => {
  await renderBuilder();

  fireEvent.press(screen.getByLabelText("Time at North Camp: 09:00"));
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date(buildTimestamp("07:00")));

  expect(await screen.findByText("This time has passed")).toBeVisible();
});

test("a removed request is left out of the trip", async () => {
  await renderBuilder();

  fireEvent.press(screen.getByLabelText("Remove Grace Obi"));
  await screen.findByText(/^1 request/);

  expect(await saveTrip()).toHaveProperty("request_ids", [RAVI_REQUEST.id]);
});

test("a trip cannot be saved while the stops for its changed requests have not loaded", async () => {
  await renderBuilder();

  setApiFault("offline");
  fireEvent.press(screen.getByLabelText("Remove Grace Obi"));
  await screen.findByText("Not up to date");

  expect(screen.getByLabelText("Save and notify")).toBeDisabled();
});

test("the server's refusal of a vehicle is cleared when another is chosen", async () => {
  const message = "KT 117 VN is already booked.";
  const replyWithRefusal = () => replyWithError(422, "vehicle_busy", message, { vehicle_id: [message] });
  inMemoryApi.use(http.post(buildApiUrl("/trips"), replyWithRefusal));
  await renderBuilder();
  fireEvent.press(screen.getByText("Save and notify"));
  await screen.findByText(message);

  await chooseTruck();
  await advanceTime(0);

  expect(screen.queryByText(message)).toBeNull();
});

test.each([
  ["422", "The server refused this change."],
  ["timeout", "The server took too long to answer. Check your connection and try again."],
] as const)("a save that fails with %s can be repeated with the same choices", async (fault, expectedMessage) => {
  await renderBuilder();
  await chooseTruck();
  setApiFault(fault);
  fireEvent.press(screen.getByText("Save and notify"));
  await screen.findByText(expectedMessage, {}, { timeout: 20_000, interval: 1000 });

  setApiFault("none");

  expect(await saveTrip()).toHaveProperty("vehicle_id", TRUCK.id);
});

test("editing a trip starts from its own stop times", async () => {
  await renderBuilder(`/trip/${TRIP.id}/edit`);

  expect(screen.getByLabelText("Time at Head Office: 09:20")).toBeVisible();
});

test("a request from the queue can be added to an assigned trip", async () => {
  await renderBuilder(`/trip/${TRIP.id}/edit`);

  fireEvent.press(screen.getByText("Add a request"));
  fireEvent.press(await screen.findByText("Grace Obi"));
  await screen.findByText(/^2 requests/);

  expect(await saveTrip("PUT", `/trips/${TRIP.id}`)).toHaveProperty("request_ids", [RAVI_REQUEST.id, GRACE_REQUEST.id]);
});

test("reassigning sends only the vehicle and the driver", async () => {
  await renderBuilder(`/trip/${TRIP.id}/reassign`);

  await chooseTruck();

  expect(await saveTrip("POST", `/trips/${TRIP.id}/reassign`)).toEqual({ vehicle_id: TRUCK.id, driver_id: DRIVER.id });
});

test("a running trip cannot be edited", async () => {
  hubTrips.saveRows(buildRunningHubTrip());

  await renderApp(`/trip/${TRIP.id}/edit`, { login: "planner" });

  expect(await screen.findByText("The driver has already started it.")).toBeVisible();
});
