import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { ownRequests, SUBMITTED_REQUEST } from "../../../../../dev/in-memory-api/commute-requests";
import { buildApiUrl, replyWithError } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

const SAME_LOCATION_MESSAGE = "Pickup and drop-off must be different locations.";

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await advanceTime(0);
}

async function selectLocation(fieldLabel: string, locationName: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await selectOption(new RegExp(locationName));
}

async function renderFilledForm(dropoffName = "Head Office") {
  await renderApp("/rides", { login: "employee" });
  await pressButton("New request");
  await selectLocation("Pickup", "North Camp");
  await selectLocation("Drop-off", dropoffName);
}

test("a request is sent with the entered values", async () => {
  await renderFilledForm();
  await selectOption("Tomorrow");
  await fillField("Note for the planner", " Two bags ");
  await pressButton("Add a seat");

  await pressButton("Request ride");

  await screen.findByText("Ride requested");
  expect(listReceivedRequests("POST", "/requests").map(({ body }) => body)).toEqual([
    {
      id: expect.any(String),
      pickup_location_id: "north-camp",
      dropoff_location_id: "head-office",
      pickup_at: "2027-01-09T03:30:00.000Z",
      passenger_count: 2,
      note: "Two bags",
    },
  ]);
});

test("a saved request appears on the home screen", async () => {
  await renderFilledForm();

  await pressButton("Request ride");

  expect(await screen.findByText("1 of 3 open requests")).toBeVisible();
});

test("the same pickup and drop-off is an error before any submit", async () => {
  await renderFilledForm("North Camp");

  expect(await screen.findByText(SAME_LOCATION_MESSAGE)).toBeVisible();
});

test("changing the pickup clears the same-location error", async () => {
  await renderFilledForm("North Camp");
  await screen.findByText(SAME_LOCATION_MESSAGE);

  await selectLocation("Pickup", "Pipe Yard");

  await waitFor(() => expect(screen.queryByText(SAME_LOCATION_MESSAGE)).toBeNull());
});

test("a form without a route is not sent", async () => {
  await renderApp("/request/new", { login: "employee" });

  await pressButton("Request ride");

  expect(await screen.findByText("Choose where to be picked up.")).toBeVisible();
  expect(listReceivedRequests("POST", "/requests")).toEqual([]);
});

test("a time less than an hour ahead is an error before any submit", async () => {
  await renderApp("/request/new", { login: "employee" });
  await pressButton(/^Pickup time/);

  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date("2027-01-08T08:15:00+05:30"));

  expect(await screen.findByText("Choose a time at least 1 hour from now.")).toBeVisible();
});

test("swap exchanges the pickup and the drop-off", async () => {
  await renderFilledForm();

  await pressButton("Swap pickup and drop-off");

  expect(screen.getByLabelText("Pickup: Head Office")).toBeVisible();
  expect(screen.getByLabelText("Drop-off: North Camp")).toBeVisible();
});

test("a refused save shows the server's message and keeps the values", async () => {
  const message = "North Camp is no longer in use.";
  inMemoryApi.use(
    http.post(buildApiUrl("/requests"), () =>
      replyWithError(422, "inactive", message, { pickup_location_id: [message] }),
    ),
  );
  await renderFilledForm();

  await pressButton("Request ride");

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText("Drop-off: Head Office")).toBeVisible();
});

test("Retry sends the entered values after a timeout", async () => {
  await renderFilledForm();
  setApiFault("timeout");
  await pressButton("Request ride");
  await advanceTime(15_000);

  setApiFault("none");
  await pressButton("Retry");

  await screen.findByText("Ride requested");
  expect(ownRequests.listRows()).toMatchObject([{ dropoff_location: { name: "Head Office" } }]);
});

test("leaving an edited form asks first", async () => {
  await renderFilledForm();

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("the form cannot be sent at the limit of open requests", async () => {
  ownRequests.saveRows(...["a", "b", "c"].map((id) => ({ ...SUBMITTED_REQUEST, id })));

  await renderApp("/request/new", { login: "employee" });

  expect(await screen.findByText("You have 3 open requests")).toBeVisible();
  expect(screen.getByRole("button", { name: "Request ride" })).toBeDisabled();
});

test("Book the return prefills the reversed route at the evening commute", async () => {
  ownRequests.saveRows(SUBMITTED_REQUEST);
  await renderApp("/request/request-1", { login: "employee" });

  await pressButton("Book the return");

  expect(await screen.findByLabelText("Pickup: Head Office")).toBeVisible();
  expect(screen.getByLabelText("Drop-off: North Camp")).toBeVisible();
  expect(screen.getByLabelText("Pickup time: Fri 8 Jan, 17:30")).toBeVisible();
});
