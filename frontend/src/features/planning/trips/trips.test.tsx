import { fireEvent, screen } from "@testing-library/react-native";

import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import { TRUCK, VAN } from "../../../../../dev/in-memory-api/company";
import { PERFECT_BREAKDOWN } from "../../../../../dev/in-memory-api/driving";
import { hubTrips } from "../../../../../dev/in-memory-api/planning";
import { buildHubTrip, buildRunningHubTrip } from "../../../../../dev/in-memory-api/planning-samples";
import { listReceivedRequests } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const RUNNING_TRIP = buildRunningHubTrip();
const TRIP_URL = `/trip/${RUNNING_TRIP.id}`;
const FLAGGED_TRIP = buildHubTrip({ id: "flagged", vehicle: TRUCK, attention_reasons: ["reassign"] });

async function renderWithMap(url = "/trips") {
  hubTrips.saveRows(RUNNING_TRIP, FLAGGED_TRIP);
  await renderApp(url, { login: "planner" });
  await screen.findByTestId("map");
}

async function emitPosition({ latitude = 4.88, recordedTime = "07:42", arrivalTime = "07:48" }) {
  const estimated_arrival_at = buildTimestamp(arrivalTime);
  await emitSocketEvent({
    type: "position",
    trip_id: RUNNING_TRIP.id,
    live: {
      status: "in_progress",
      position: { latitude, longitude: 7.03, speed_kmh: 40, recorded_at: buildTimestamp(recordedTime) },
      target_stop_sequence: 1,
      estimated_arrival_at,
      distance_km: 1,
      stops: [{ sequence: 1, estimated_arrival_at, arrived_at: null }],
    },
  });
  await advanceTime(1100);
}

function getMarkerLatitude() {
  return screen.getByTestId("map").props.vehicles[0].coordinate.latitude;
}

test("the board lists the trips that need attention first", async () => {
  await renderWithMap();

  const plates = screen.getAllByText(/^KT /).map((plate) => plate.props.children);

  expect(plates).toEqual([TRUCK.plate, VAN.plate]);
});

test("a vehicle on the map of the board is captioned with its plate", async () => {
  await renderWithMap();

  expect(screen.getByTestId("map").props.vehicles).toMatchObject([{ caption: VAN.plate }]);
});

test("a stop reports the outcomes that the driver recorded", async () => {
  const passengers = RUNNING_TRIP.passengers.map((passenger) => ({ ...passenger, outcome: "no_show" as const }));
  hubTrips.saveRows({ ...RUNNING_TRIP, passengers });

  await renderApp(TRIP_URL, { login: "planner" });

  expect(await screen.findByText("3 no-shows")).toBeVisible();
});

test("a trip on another date that needs attention names its day on the board", async () => {
  hubTrips.saveRows({ ...FLAGGED_TRIP, planned_start_at: "2027-01-10T09:00:00+05:30" });

  await renderApp("/trips", { login: "planner" });

  expect(await screen.findByText("Sun 09:00 North Camp → Head Office")).toBeVisible();
});

test("Running leaves out an unstarted trip that needs attention", async () => {
  await renderWithMap();

  fireEvent.press(screen.getByLabelText("Running"));

  expect(await screen.findByText(VAN.plate)).toBeVisible();
  expect(screen.queryByText(TRUCK.plate)).toBeNull();
});

test.each([
  ["/trips", "/trips/board"],
  [TRIP_URL, `/trips/${RUNNING_TRIP.id}`],
])("a position event moves the marker on %s without another call", async (url, apiPath) => {
  await renderWithMap(url);

  await emitPosition({ latitude: 4.885 });

  expect(getMarkerLatitude()).toBe(4.885);
  expect(listReceivedRequests("GET", apiPath)).toHaveLength(1);
});

test("a position event updates the time to the next stop", async () => {
  await renderWithMap();

  await emitPosition({ arrivalTime: "07:45" });

  expect(screen.getByText("Samuel Adeyemi · next stop in 3 min")).toBeVisible();
});

test("a position event older than the cached position is ignored", async () => {
  await renderWithMap();

  await emitPosition({ latitude: 4.8, recordedTime: "07:40" });

  expect(getMarkerLatitude()).toBe(RUNNING_TRIP.position?.latitude);
});

test("a map that fails to load is replaced by its vehicles and arrival times", async () => {
  await renderWithMap();

  fireEvent(screen.getByTestId("map"), "loadFailure");

  expect(await screen.findByText("North Camp at 07:48 · On time")).toBeVisible();
});

test("a search is sent with the selected status", async () => {
  await renderWithMap();
  fireEvent.press(screen.getByLabelText("Closed"));
  fireEvent.press(screen.getByLabelText("Search trips"));

  fireEvent.changeText(screen.getByLabelText("Trip, plate, driver or site"), "Nadia");
  await screen.findByText("Nothing matches");

  expect(listReceivedRequests("GET", "/trips").at(-1)?.query).toEqual({ status: "closed", search: "Nadia" });
});

test("closing a trip sends the reason", async () => {
  await renderWithMap(TRIP_URL);
  fireEvent.press(screen.getByText("Close trip"));

  fireEvent.changeText(screen.getByLabelText("Reason"), "Flat tyre");
  fireEvent.press(screen.getByText("Close and notify"));
  await screen.findByText("Closed");

  expect(listReceivedRequests("POST", `/trips/${RUNNING_TRIP.id}/close`)[0]?.body).toEqual({ reason: "Flat tyre" });
});

test("a closed trip shows its score and its penalties", async () => {
  const score_breakdown = { ...PERFECT_BREAKDOWN, mean_lateness_minutes: 8, lateness_penalty: 6 };
  hubTrips.saveRows(buildHubTrip({ status: "closed", score: 94, score_breakdown }));

  await renderApp(TRIP_URL, { login: "planner" });

  expect(await screen.findByText("94")).toBeVisible();
  expect(screen.getByText("−6")).toBeVisible();
});
