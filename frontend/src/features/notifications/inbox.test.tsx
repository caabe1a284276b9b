import { fireEvent, screen } from "@testing-library/react-native";

import { emitSocketEvent } from "@/testing/fake-socket";
import { renderApp } from "@/testing/render-app";

import { ASSIGNED_REQUEST, ownRequests } from "../../../../dev/in-memory-api/commute-requests";
import { notifications } from "../../../../dev/in-memory-api/notifications";
import { setApiFault } from "../../../../dev/in-memory-api/server";

const NOTIFICATION = {
  id: "notification-1",
  title: "Vehicle assigned",
  body: "Samuel picks you up at 07:50.",
  target: "requestor_request",
  target_id: "request-1",
  is_read: false,
  created_at: "2027-01-08T06:10:00+05:30",
} as const;

test("Mark all read moves notifications out of the New section", async () => {
  notifications.saveRows(NOTIFICATION);
  await renderApp("/inbox", { login: "employee" });

  fireEvent.press(await screen.findByRole("button", { name: "Mark all read" }));

  expect(await screen.findByText("Earlier")).toBeVisible();
  expect(screen.queryByText("New")).toBeNull();
});

test("a notification for another of the user's roles opens its record", async () => {
  ownRequests.saveRows(ASSIGNED_REQUEST);
  notifications.saveRows(NOTIFICATION);
  await renderApp("/notifications", { login: "multirole" });

  fireEvent.press(await screen.findByText(NOTIFICATION.body));

  expect(await screen.findByText("Trip T-2318")).toBeVisible();
});

test("Retry loads the inbox after the server refused it", async () => {
  const { restartApp } = await renderApp("/more", { login: "employee" });
  setApiFault("403");
  await restartApp("/inbox");
  await screen.findByText("Your role does not allow this.");

  setApiFault("none");
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("No notifications yet")).toBeVisible();
});

test("a socket notification appears as a banner on any screen", async () => {
  await renderApp("/more", { login: "employee" });
  await screen.findByText("Amara Okoye");

  await emitSocketEvent({ type: "notification", notification: NOTIFICATION });

  expect(await screen.findByText("Samuel picks you up at 07:50.")).toBeVisible();
});
