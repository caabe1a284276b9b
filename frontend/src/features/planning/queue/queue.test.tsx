import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import { queuedRequests } from "../../../../../dev/in-memory-api/planning";
import { buildQueuedRequest } from "../../../../../dev/in-memory-api/planning-samples";
import { listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";

const ROW_SIZE = { width: 390, height: 80 };
const LIST_SIZE = { width: 390, height: 640 };
const RAVI_REQUEST = buildQueuedRequest();
const GRACE_REQUEST = buildQueuedRequest({ id: "grace", requestor_name: "Grace Obi", passenger_count: 2 });
const TOMORROW_REQUEST = buildQueuedRequest({ pickup_at: "2027-01-09T06:30:00+05:30" });

async function renderQueue(commuteRequests = [RAVI_REQUEST, GRACE_REQUEST]) {
  queuedRequests.saveRows(...commuteRequests);
  await renderApp("/queue", { login: "planner" });
}

async function enterCancellationReason(reason: string) {
  fireEvent.press(await screen.findByLabelText("Details of Ravi Menon’s request"));
  fireEvent.press(await screen.findByText("Cancel request"));
  fireEvent.changeText(screen.getByLabelText("Reason"), reason);
}

/** Reports the layouts that a device would measure, and scrolls the row at `rowIndex` to the top. */
async function scrollToRow(rowIndex: number, rowCount: number) {
  const rows = screen.getAllByRole("checkbox");
  rows.forEach((row, index) => {
    fireEvent(row, "layout", { nativeEvent: { layout: { ...ROW_SIZE, x: 0, y: index * ROW_SIZE.height } } });
  });
  const contentSize = { width: ROW_SIZE.width, height: rowCount * ROW_SIZE.height };
  const contentOffset = { x: 0, y: rowIndex * ROW_SIZE.height };
  fireEvent(rows[0], "contentSizeChange", contentSize.width, contentSize.height);
  fireEvent.scroll(rows[0], {
    timeStamp: Date.now(),
    nativeEvent: { contentSize, contentOffset, layoutMeasurement: LIST_SIZE },
  });
  await advanceTime(500);
}

test("a scrolled queue of 1,000 requests mounts only the rows near the viewport", async () => {
  await renderQueue(
    Array.from({ length: 1000 }, (_, index) =>
      buildQueuedRequest({ id: `request-${index}`, requestor_name: `Employee ${index}` }),
    ),
  );
  await screen.findByText("Employee 0");

  await scrollToRow(500, 1000);

  expect(screen.getByText("Employee 502")).toBeVisible();
  expect(screen.getAllByText(/^Employee \d+$/).length).toBeLessThan(70);
});

test("a time window chip requests that window of the queue", async () => {
  await renderQueue();

  fireEvent.press(await screen.findByText("06–10"));
  await screen.findByText("Ravi Menon");

  expect(listReceivedRequests("GET", "/requests").at(-1)?.query).toEqual({
    scope: "queue",
    date: "2027-01-08",
    start_hour: "6",
    end_hour: "10",
  });
});

test.each([
  [{ is_urgent: true, pickup_at: buildTimestamp("08:00") }, "1 pickup is due in 18 minutes"],
  [{ is_urgent: true, pickup_at: buildTimestamp("07:30") }, "1 pickup is 12 minutes overdue"],
  [{ is_returned: true }, "1 request is back in the queue"],
])("a request with %j shows the banner %j", async (overrides, expectedTitle) => {
  await renderQueue([buildQueuedRequest(overrides)]);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test("an empty day leads to the next day that has requests", async () => {
  await renderQueue([TOMORROW_REQUEST]);

  fireEvent.press(await screen.findByText("Show Sat 9 Jan"));

  expect(await screen.findByText("Ravi Menon")).toBeVisible();
});

test("the date sheet counts the requests of each day", async () => {
  await renderQueue([TOMORROW_REQUEST]);

  fireEvent.press(await screen.findByText("Today"));

  expect(await screen.findByRole("radio", { name: /Tomorrow/ })).toHaveTextContent(/1 request$/);
});

test("a selected request that leaves the queue is deselected", async () => {
  await renderQueue();
  fireEvent.press(await screen.findByText("Ravi Menon"));
  fireEvent.press(screen.getByText("Grace Obi"));
  await screen.findByText("2 selected");

  queuedRequests.saveRows({ ...RAVI_REQUEST, status: "assigned" });
  await emitSocketEvent({ type: "changed", topics: ["requests"] });

  expect(await screen.findByText("1 selected")).toBeVisible();
});

test("the selection is cleared in one tap", async () => {
  await renderQueue();
  fireEvent.press(await screen.findByText("Ravi Menon"));
  fireEvent.press(screen.getByText("Grace Obi"));

  fireEvent.press(screen.getByLabelText("Clear the selection"));

  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
});

test("the back button of Android clears the selection", async () => {
  await renderQueue();
  const row = await screen.findByText("Ravi Menon");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const replacedPlatform = jest.replaceProperty(Platform, "OS", "android");
  fireEvent.press(row);
  replacedPlatform.restore();

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(2);
});

test("Create trip opens the builder with only the selected requests", async () => {
  await renderQueue();

  fireEvent.press(await screen.findByText("Grace Obi"));
  fireEvent.press(screen.getByText("Create trip"));

  expect(await screen.findByText("1 request · 2 passengers · 09:00–09:10")).toBeVisible();
});

test("cancelling a request sends the reason", async () => {
  await renderQueue();
  await enterCancellationReason("The site is closed");

  fireEvent.press(screen.getByText("Cancel and notify"));
  await screen.findByText("Request cancelled");

  const [cancellation] = listReceivedRequests("POST", `/requests/${RAVI_REQUEST.id}/cancel`);
  expect(cancellation?.body).toEqual({ reason: "The site is closed" });
});

test("a refused cancellation keeps the reason", async () => {
  await renderQueue();
  await enterCancellationReason("The site is closed");

  setApiFault("422");
  fireEvent.press(screen.getByText("Cancel and notify"));

  expect(await screen.findByText("The server refused this change.")).toBeVisible();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("The site is closed");
});
