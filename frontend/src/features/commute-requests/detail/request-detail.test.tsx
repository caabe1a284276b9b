import { fireEvent, screen } from "@testing-library/react-native";

import type { CommuteRequestDetail } from "@/api/generated";
import { renderApp } from "@/testing/render-app";

import {
  applyStatusChange,
  ASSIGNED_REQUEST,
  ownRequests,
  RUNNING_REQUEST,
  SUBMITTED_REQUEST,
} from "../../../../../dev/in-memory-api/commute-requests";
import { setApiFault } from "../../../../../dev/in-memory-api/server";

async function renderDetail(commuteRequest: CommuteRequestDetail) {
  ownRequests.saveRows(commuteRequest);
  await renderApp(`/request/${commuteRequest.id}`, { login: "employee" });
  await screen.findByText("Requested");
}

async function cancelRide() {
  fireEvent.press(screen.getByRole("button", { name: "Cancel ride" }));
  fireEvent.press(await screen.findByRole("button", { name: "Yes, cancel it" }));
}

test("an assigned request shows its vehicle and driver", async () => {
  await renderDetail(ASSIGNED_REQUEST);

  expect(screen.getByText("KT 117 VN")).toBeVisible();
  expect(screen.getByText("Samuel")).toBeVisible();
});

test("a confirmed cancellation cancels the request", async () => {
  await renderDetail(ASSIGNED_REQUEST);

  await cancelRide();

  expect(await screen.findByText("This ride was cancelled")).toBeVisible();
});

test("a refused cancellation shows the server's message", async () => {
  await renderDetail(ASSIGNED_REQUEST);
  setApiFault("422");

  await cancelRide();

  expect(await screen.findByText("The server refused this change.")).toBeOnTheScreen();
});

test("a request in progress cannot be cancelled", async () => {
  await renderDetail(RUNNING_REQUEST);

  expect(screen.queryByRole("button", { name: "Cancel ride" })).toBeNull();
});

test("a cancelled request shows the reason", async () => {
  await renderDetail(applyStatusChange(SUBMITTED_REQUEST, "cancelled", { reason: "The road is flooded." }));

  expect(screen.getByText("The road is flooded.")).toBeVisible();
});

test("a request that returned to the queue shows the reason", async () => {
  const returnedRequest = applyStatusChange(ASSIGNED_REQUEST, "submitted", { reason: "The trip was cancelled." });

  await renderDetail({ ...returnedRequest, is_returned: true, ride: null, trip_id: null });

  expect(screen.getByText("Your request is back in the queue")).toBeVisible();
  expect(screen.getByText("The trip was cancelled.")).toBeVisible();
});

test("a no-show says where the driver waited", async () => {
  await renderDetail(applyStatusChange(RUNNING_REQUEST, "no_show"));

  expect(screen.getByText(/The driver did not find you at North Camp/)).toBeVisible();
});
