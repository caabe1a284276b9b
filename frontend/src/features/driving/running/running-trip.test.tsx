import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { HEAD_OFFICE, MAIN_STORE, NORTH_CAMP } from "../../../../../dev/in-memory-api/company";
import { buildPassenger, buildRunningTrip, buildStop, driverTrips } from "../../../../../dev/in-memory-api/driving";
import { setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const REACHED_FIRST_STOP = buildStop(1, NORTH_CAMP, "07:40", "07:40");
const AT_FIRST_STOP = {
  stops: [REACHED_FIRST_STOP, buildStop(2, HEAD_OFFICE, "07:54"), buildStop(3, MAIN_STORE, "08:14")],
};
const BEFORE_LAST_STOP = {
  stops: [REACHED_FIRST_STOP, buildStop(2, HEAD_OFFICE, "07:54")],
  passengers: [buildPassenger("Mei", 1, 2, "picked_up"), buildPassenger("Ravi", 1, 2, "picked_up")],
};

async function openRunningTrip(overrides = {}) {
  driverTrips.saveRows(buildRunningTrip(overrides));
  const app = await renderApp("/driver-trip/driver-trip", { login: "driver" });
  await screen.findByText("Route");
  await advanceTime(100);
  return app;
}

async function pressButtons(...labels) {
  for (const label of labels) await pressButton(label);
}

const getServerTrip = () => driverTrips.findRow("driver-trip");
const listServerOutcomes = () => getServerTrip().passengers.map((passenger) => passenger.outcome);

test("passengers cannot be marked before the arrival", async () => {
  await openRunningTrip();

  expect(screen.getByText("Mei")).toBeVisible();
  expect(screen.queryByLabelText("Picked up, Mei")).toBeNull();
});

test("the next arrival waits until everyone at the stop is marked", async () => {
  await openRunningTrip();

  await pressButtons("Arrived at stop", "Picked up, Mei");

  expect(screen.getByText("1 of 2 marked")).toBeVisible();
  expect(screen.getByLabelText("Arrived at stop")).toBeDisabled();
});

test("a marked passenger keeps their index in the list", async () => {
  await openRunningTrip(AT_FIRST_STOP);

  await pressButtons("Picked up, Mei");

  expect(screen.getAllByText(/^(Mei|Ravi)$/).map((name) => name.props.children)).toEqual(["Mei", "Ravi"]);
});

test("No-show becomes available at the stop's planned time", async () => {
  await openRunningTrip({ stops: [buildStop(1, NORTH_CAMP, "07:43", "07:40"), ...AT_FIRST_STOP.stops.slice(1)] });
  expect(screen.getByLabelText("No-show, Mei")).toBeDisabled();

  await advanceTime(70_000);

  expect(screen.getByLabelText("No-show, Mei")).toBeEnabled();
});

test("an unsent no-show skips the passenger's drop-off stop", async () => {
  await openRunningTrip(AT_FIRST_STOP);
  setApiFault("offline");

  await pressButtons("No-show, Mei", "Mark as no-show", "Picked up, Ravi");

  expect(screen.getByRole("heading", { name: "Main Store" })).toBeVisible();
  expect(screen.getByText(/^Skipped/)).toBeVisible();
});

test("a no-show can be corrected after its stop is finished", async () => {
  const passengers = [buildPassenger("Mei", 1, 2, "no_show"), buildPassenger("Ravi", 1, 2, "picked_up")];
  await openRunningTrip({ ...BEFORE_LAST_STOP, passengers });

  await pressButtons("Change, Mei", "Mark as picked up");

  await waitFor(() => expect(listServerOutcomes()).toEqual(["picked_up", "picked_up"]));
});

test.each([
  ["Dropped off, Ravi", ["picked_up", "dropped"]],
  ["Everyone dropped off", ["dropped", "dropped"]],
])("“%s” records the outcomes %j", async (label, expectedOutcomes) => {
  await openRunningTrip(BEFORE_LAST_STOP);

  await pressButtons("Arrived at stop", label);

  await waitFor(() => expect(listServerOutcomes()).toEqual(expectedOutcomes));
});

test("Close needs no reason when one request is cancelled and the other is dropped off", async () => {
  const passengers = [buildPassenger("Mei", 1, 2, "cancelled"), buildPassenger("Ravi", 1, 2, "picked_up")];
  await openRunningTrip({ ...BEFORE_LAST_STOP, passengers });

  await pressButtons("Arrived at stop", "Dropped off, Ravi", "Close trip");

  expect(await screen.findByText("100")).toBeVisible();
});

test("Close offers to drop off those on board, with the arrival at their stop", async () => {
  await openRunningTrip(BEFORE_LAST_STOP);

  await pressButtons("Close trip early", "Drop off and close");

  await screen.findByText("How it was scored");
  expect(getServerTrip().stops[1].arrived_at).not.toBeNull();
  expect(listServerOutcomes()).toEqual(["dropped", "dropped"]);
});

test("declining the drop-off closes with a reason and delivers nobody", async () => {
  await openRunningTrip(BEFORE_LAST_STOP);
  await pressButtons("Close trip early", "Close without dropping off");

  fireEvent.changeText(screen.getByLabelText("Reason"), "Flat tyre");
  await pressButtons("Close with this reason");

  await waitFor(() => expect(getServerTrip().end_reason).toBe("Flat tyre"));
  expect(listServerOutcomes()).toEqual(["picked_up", "picked_up"]);
});

test("Close needs a reason for a passenger who is unmarked after the drop-off", async () => {
  const passengers = [buildPassenger("Mei", 1, 2, "picked_up"), buildPassenger("Ravi", 1, 3)];
  await openRunningTrip({ ...AT_FIRST_STOP, passengers });

  await pressButtons("Close trip early", "Drop off and continue", "Close with this reason");

  expect(screen.getByText("Give a reason.")).toBeVisible();
  expect(listServerOutcomes()).toEqual(["picked_up", "pending"]);
});

test("a trip closed without a connection is still closed after a restart, with its score pending", async () => {
  const { restartApp } = await openRunningTrip(BEFORE_LAST_STOP);
  setApiFault("offline");
  await pressButtons("Arrived at stop", "Everyone dropped off", "Close trip");

  await restartApp();

  expect(await screen.findByText("Score pending")).toBeVisible();
});

test("an arrival that timed out is sent later with its original time", async () => {
  await openRunningTrip();
  setApiFault("timeout");
  await pressButtons("Arrived at stop");
  await advanceTime(60_000);

  setApiFault("none");
  await advanceTime(45_000);

  await waitFor(() =>
    expect(Date.parse(getServerTrip().stops[0].arrived_at)).toBeLessThan(Date.parse(buildTimestamp("07:43"))),
  );
});

test("a refused action is reported and offered again", async () => {
  await openRunningTrip(AT_FIRST_STOP);
  setApiFault("422");

  await pressButtons("Picked up, Mei");

  expect(await screen.findByText("1 record needs your attention")).toBeVisible();
  expect(screen.getByLabelText("Picked up, Mei")).toBeEnabled();
});

test("marking a passenger again replaces the refused record", async () => {
  await openRunningTrip(AT_FIRST_STOP);
  setApiFault("422");
  await pressButtons("Picked up, Mei");
  await screen.findByText("1 record needs your attention");

  setApiFault("none");
  await pressButtons("Picked up, Mei");

  expect(screen.queryByText("1 record needs your attention")).toBeNull();
});

test("an action that the phone cannot store is not shown as saved", async () => {
  await openRunningTrip(AT_FIRST_STOP);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

  await pressButtons("Picked up, Mei");

  expect(screen.getByText("Not saved")).toBeVisible();
  expect(screen.getByText("0 of 2 marked")).toBeVisible();
});
