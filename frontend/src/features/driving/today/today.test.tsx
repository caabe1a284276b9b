import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";

import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import { HEAD_OFFICE, NORTH_CAMP } from "../../../../../dev/in-memory-api/company";
import {
  buildAssignedTrip,
  buildPassenger,
  buildRunningTrip,
  buildStop,
  driverTrips,
} from "../../../../../dev/in-memory-api/driving";
import { buildJourney, journeys } from "../../../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithRow } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const START_PATH = "/trips/driver-trip/start";

async function openTrip(trip = buildAssignedTrip(), url = "/today") {
  driverTrips.saveRows(trip);
  const app = await renderApp(url, { login: "driver" });
  return { ...app, startButton: await screen.findByRole("button", { name: "Start" }) };
}

test("a driver without trips sees the empty state", async () => {
  await renderApp("/today", { login: "driver" });

  expect(await screen.findByText("No trips today")).toBeVisible();
});

test("a driver who has only journeys starts on the Journeys tab", async () => {
  journeys.saveRows(buildJourney());

  await renderApp("/today", { login: "driver" });

  expect(await screen.findByRole("radio", { name: "Journeys · 1", checked: true })).toBeVisible();
});

test("a trip started at 23:40 is on the home screen at 00:10 without a connection", async () => {
  driverTrips.saveRows(
    buildRunningTrip({ planned_start_at: buildTimestamp("23:40"), started_at: buildTimestamp("23:40") }),
  );
  const { restartApp } = await renderApp("/today", { login: "driver" });
  await screen.findByText("In progress");

  setApiFault("offline");
  jest.setSystemTime(new Date("2027-01-09T00:10:00+05:30"));
  await restartApp();

  expect(await screen.findByText("Saturday 9 January")).toBeVisible();
  expect(await screen.findByRole("button", { name: "Continue trip" })).toBeVisible();
});

test("the card of a running trip leads with the time of its current stop", async () => {
  const stops = [buildStop(1, NORTH_CAMP, "07:40", "07:40"), buildStop(2, HEAD_OFFICE, "07:54")];
  driverTrips.saveRows(buildRunningTrip({ stops, passengers: [buildPassenger("Mei", 1, 2, "picked_up")] }));

  await renderApp("/today", { login: "driver" });

  expect(await screen.findAllByText("07:54")).toHaveLength(2);
  expect(screen.queryByText("07:40")).toBeNull();
});

test("Start opens the first stop", async () => {
  const { startButton } = await openTrip();

  fireEvent.press(startButton);

  expect(await screen.findByText("Stop 1 of 3")).toBeVisible();
});

test.each([
  ["denied", "Turn on location to start"],
  ["approximate", "Turn on precise location to start"],
  ["servicesDisabled", "Turn on location services to start"],
])("location access %s offers the settings instead of starting", async (access, expectedTitle) => {
  const { startButton, deviceServices } = await openTrip();
  deviceServices.location.requestAccess.mockResolvedValue(access);

  fireEvent.press(startButton);
  await screen.findByText(expectedTitle);
  fireEvent.press(screen.getByRole("button", { name: "Open settings" }));

  await waitFor(() => expect(screen.queryByText(expectedTitle)).toBeNull());
  expect(deviceServices.openSettings).toHaveBeenCalled();
  expect(listReceivedRequests("POST", START_PATH)).toEqual([]);
});

test("starting more than an hour early asks for confirmation", async () => {
  const { startButton } = await openTrip(buildAssignedTrip({ planned_start_at: buildTimestamp("09:00") }));

  fireEvent.press(startButton);

  expect(await screen.findByText("Start 1 h 18 min early?")).toBeVisible();
  expect(listReceivedRequests("POST", START_PATH)).toEqual([]);
});

test("Start is disabled until the server's start time", async () => {
  const { startButton } = await openTrip(buildAssignedTrip({ start_available_at: buildTimestamp("09:00") }));

  expect(startButton).toBeDisabled();
  expect(screen.getByText("You can start this trip from 09:00.")).toBeVisible();
});

test("a trip that is days ahead shows no countdown", async () => {
  const times = { planned_start_at: "2027-01-11T19:00:00+05:30", start_available_at: "2027-01-11T07:00:00+05:30" };

  await openTrip(buildAssignedTrip(times), "/driver-trip/driver-trip");

  expect(screen.getByText("Assigned")).toBeVisible();
});

test("Start is disabled while another trip is running", async () => {
  driverTrips.saveRows(buildRunningTrip({ id: "other-trip", reference: "T-2304" }));

  const { startButton } = await openTrip(buildAssignedTrip(), "/driver-trip/driver-trip");

  expect(await screen.findByText("Close trip T-2304 before you start this one.")).toBeVisible();
  expect(startButton).toBeDisabled();
});

test("Start is disabled for a vehicle that is out of service", async () => {
  const reassignment_reason = "KT 117 VN is out of service.";

  const { startButton } = await openTrip(buildAssignedTrip({ is_reassignment_required: true, reassignment_reason }));

  expect(startButton).toBeDisabled();
  expect(screen.getByText(reassignment_reason)).toBeVisible();
});

test.each([
  ["422", /The server refused this change/],
  ["offline", /Siteway cannot be reached/],
  ["timeout", /took too long to answer/],
])("fault %s shows its message and leaves the trip unstarted", async (fault, expectedMessage) => {
  const { startButton, deviceServices } = await openTrip();
  setApiFault(fault);

  fireEvent.press(startButton);
  await advanceTime(15_000);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(deviceServices.location.startUpdates).not.toHaveBeenCalled();
});

test("a trip is still running after a restart when the connection dropped right after the reply to Start", async () => {
  const { startButton, restartApp } = await openTrip();
  inMemoryApi.use(
    http.post(
      buildApiUrl(START_PATH),
      () => {
        setApiFault("offline");
        return replyWithRow(buildRunningTrip());
      },
      { once: true },
    ),
  );
  fireEvent.press(startButton);
  await screen.findByText("Stop 1 of 3");

  await restartApp();

  expect(await screen.findByRole("button", { name: "Continue trip" })).toBeVisible();
});

test.each([
  ["This trip was cancelled", { status: "cancelled" }],
  ["This trip is no longer yours", { driver: { id: "other-driver", name: "Nadia Rahman" } }],
])("a planner's change replaces the open trip with “%s”", async (expectedTitle, changes) => {
  await openTrip(buildAssignedTrip(), "/driver-trip/driver-trip");

  driverTrips.saveRows(buildAssignedTrip(changes));
  await emitSocketEvent({ type: "changed", topics: ["trips"] });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});
