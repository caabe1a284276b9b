import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";

import {
  applyStatusChange,
  ASSIGNED_REQUEST,
  buildLiveState,
  liveStates,
  ownRequests,
  RUNNING_REQUEST,
  SUBMITTED_REQUEST,
} from "../../../../../dev/in-memory-api/commute-requests";
import { setApiFault } from "../../../../../dev/in-memory-api/server";

test("an employee without requests is prompted to create one", async () => {
  await renderApp("/rides", { login: "employee" });

  expect(await screen.findByText("No requests yet — create one")).toBeVisible();
  expect(screen.getByRole("button", { name: "New request" })).toBeEnabled();
});

test.each(["/rides", "/request/new"])("%s explains a missing entitlement instead of offering a ride", async (url) => {
  await renderApp(url, { login: "contractor" });

  expect(await screen.findByText("Your account does not include free rides")).toBeVisible();
  expect(screen.queryByRole("button", { name: /request/i })).toBeNull();
});

test("a ride in progress is featured before an earlier open request", async () => {
  ownRequests.saveRows({ ...SUBMITTED_REQUEST, id: "earlier" }, RUNNING_REQUEST);
  liveStates.saveRows(buildLiveState());

  await renderApp("/rides", { login: "employee" });

  expect(await screen.findByText("6 min")).toBeVisible();
  expect(screen.getByText("2 of 3 open requests")).toBeVisible();
});

test("the limit of open requests disables New request and says why", async () => {
  ownRequests.saveRows(...["a", "b", "c"].map((id) => ({ ...SUBMITTED_REQUEST, id })));

  await renderApp("/rides", { login: "employee" });

  expect(await screen.findByText("You have 3 open requests")).toBeVisible();
  expect(screen.getByRole("button", { name: "New request" })).toBeDisabled();
});

test("the poll alone moves an ended request to Past", async () => {
  ownRequests.saveRows(SUBMITTED_REQUEST);
  await renderApp("/rides", { login: "employee" });
  await screen.findByText("Submitted");

  ownRequests.saveRows(applyStatusChange(SUBMITTED_REQUEST, "cancelled"));
  await advanceTime(10_000);

  expect(await screen.findByText("Today 07:45 · Cancelled")).toBeVisible();
});

test("Book again prefills the route, the note and the same time on the next bookable day", async () => {
  ownRequests.saveRows(applyStatusChange(RUNNING_REQUEST, "completed"));
  await renderApp("/rides", { login: "employee" });

  fireEvent.press(await screen.findByLabelText("Book again: North Camp to Head Office"));

  expect(await screen.findByLabelText("Pickup: North Camp")).toBeVisible();
  expect(screen.getByLabelText("Pickup time: Sat 9 Jan, 07:45")).toBeVisible();
  expect(screen.getByDisplayValue("Gate B")).toBeVisible();
});

test("a ride on the home screen opens without a connection", async () => {
  ownRequests.saveRows(ASSIGNED_REQUEST);
  await renderApp("/rides", { login: "employee" });
  const plate = await screen.findByText("KT 117 VN");

  setApiFault("offline");
  fireEvent.press(plate);

  expect(await screen.findByText("Not up to date")).toBeVisible();
  expect(screen.getByText("Trip T-2318")).toBeVisible();
});

describe("after a restart without a connection", () => {
  beforeEach(async () => {
    ownRequests.saveRows(ASSIGNED_REQUEST);
    const { restartApp } = await renderApp("/rides", { login: "employee" });
    await screen.findByText("KT 117 VN");
    setApiFault("offline");
    await restartApp();
    await screen.findByText("Not up to date");
  });

  test("the next ride still shows its vehicle", () => {
    expect(screen.getByText("KT 117 VN")).toBeVisible();
  });

  test("the next successful poll removes the warning", async () => {
    setApiFault("none");

    await advanceTime(10_000);

    await waitFor(() => expect(screen.queryByText("Not up to date")).toBeNull());
  });
});
