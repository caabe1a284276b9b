import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";
import { buildEvents, openLoadingEnd, openSegment, saveSegment } from "@/testing/segment-actions";
import { fillField, pressButton } from "@/testing/user-actions";

import {
  buildJourney,
  buildSegment,
  buildSegmentEvent,
  journeys,
} from "../../../../../dev/in-memory-api/journey-samples";
import { recordedEvents } from "../../../../../dev/in-memory-api/segments";

function expectRecordedEvents(...expectedEvents: object[]) {
  return waitFor(() => expect(recordedEvents.listRows()).toMatchObject(expectedEvents));
}

test("one tap records a start", async () => {
  await openSegment();

  await pressButton("Record loading start");

  await expectRecordedEvents({ type: "load_start", quantity: null, author_name: "Ines Duarte" });
  expect(await screen.findByText("07:42 · sent")).toBeVisible();
});

test("one tap records an end at the planned quantity", async () => {
  await openLoadingEnd();

  await pressButton("Record loading end");

  await expectRecordedEvents({ type: "load_end", quantity: "40" });
});

test("a double tap does not record the next step", async () => {
  await openSegment();

  await pressButton("Record loading start");
  fireEvent.press(screen.getByRole("button", { name: "Record loading end" }));
  await advanceTime(5000);

  await expectRecordedEvents({ type: "load_start" });
  expect(screen.getByRole("button", { name: "Record loading end" })).toBeEnabled();
});

test("a stepped quantity within 5% needs no remark", async () => {
  await openLoadingEnd();

  await pressButton("Decrease quantity");
  await pressButton("Decrease quantity");
  await pressButton("Record loading end");

  await expectRecordedEvents({ quantity: "38", remark: "" });
});

test("a decimal comma is sent as a point", async () => {
  await openSegment({ planned_quantity: "12", events: buildEvents("load_start") });

  await fillField("Quantity loaded", "12,5");
  await pressButton("Record loading end");

  await expectRecordedEvents({ quantity: "12.5" });
});

test.each([
  ["", "Enter the quantity."],
  ["1,200", "Do you mean 1200 or 1.2?"],
  ["36", "Say why the quantity differs from the plan by more than 5%."],
])("the quantity %j is not saved and shows a field error", async (text, expectedMessage) => {
  const { store } = await openLoadingEnd();

  await fillField("Quantity loaded", text);
  await pressButton("Record loading end");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(store.getState().outbox.entries).toEqual([]);
});

test("the remark error clears when the quantity returns to the plan", async () => {
  await openLoadingEnd();
  await fillField("Quantity loaded", "4");
  await pressButton("Record loading end");
  await screen.findByText(/^Say why/);

  await fillField("Quantity loaded", "40");

  await waitFor(() => expect(screen.queryByText(/^Say why/)).toBeNull());
});

test("an ambiguous quantity is resolved by choosing a value", async () => {
  await openLoadingEnd();

  await fillField("Quantity loaded", "40,125");
  await pressButton("40.125 pieces");
  await pressButton("Record loading end");

  await expectRecordedEvents({ quantity: "40.125" });
});

test("the unloaded quantity starts at the loaded one", async () => {
  const loadEnd = buildSegmentEvent({ type: "load_end", quantity: "39" });

  await openSegment({ events: [loadEnd, ...buildEvents("load_start", "unload_start")] });

  expect(screen.getByLabelText("Quantity unloaded")).toHaveDisplayValue("39");
});

test("recording again adds an event that replaces the earlier one on screen", async () => {
  await openSegment({ can_record_unloading: false, events: buildEvents("load_start", "load_end") });

  await pressButton(/Record a step again/);
  await pressButton(/Record loading end again/);
  await fillField("Quantity loaded", "39");
  await pressButton("Record loading end");

  await expectRecordedEvents({ type: "load_end", quantity: "39" });
  expect(await screen.findByText("39 pieces · Ines Duarte")).toBeVisible();
});

test("unloading without a loading record is saved only after a confirmation", async () => {
  const { store } = await openSegment({ can_record_loading: false });
  await pressButton("Record unloading start");
  expect(store.getState().outbox.entries).toEqual([]);

  await pressButton("Start unloading");

  await expectRecordedEvents({ type: "unload_start", is_loading_unconfirmed: true });
});

test("a record from another phone does not remove an edited form", async () => {
  await openLoadingEnd();
  await fillField("Quantity loaded", "39");

  saveSegment({ events: buildEvents("load_start", "load_end") });
  await emitSocketEvent({ type: "changed", topics: ["journeys"] });

  expect(await screen.findByText("Replaces the 06:30 record")).toBeVisible();
  expect(screen.getByLabelText("Quantity loaded")).toHaveDisplayValue("39");
});

test("a draft that was recorded on a second copy of the screen is gone from the first", async () => {
  await openLoadingEnd();
  await fillField("Quantity loaded", "39");
  await pressButton(/Journey J-1042/);
  await pressButton("Record loading end");
  await screen.findByDisplayValue("39");
  await pressButton("Record loading end");

  await pressButton("Back");
  await pressButton("Back");
  await pressButton("Record unloading start");

  await expectRecordedEvents({ type: "load_end", quantity: "39" }, { type: "unload_start" });
});

test("a cancelled journey shows its reason and offers no step", async () => {
  const segments = [buildSegment({ can_record_loading: false, can_record_unloading: false })];
  journeys.saveRows(buildJourney({ status: "cancelled", cancellation_reason: "The road is flooded", segments }));

  await renderApp("/segment/segment-1", { login: "driver" });
  await screen.findByRole("button", { name: "Done" });

  expect(screen.getByText("The road is flooded")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Record/ })).toBeNull();
});

test("a driver continues from a delivered segment to the next one", async () => {
  const deliveredSegment = buildSegment({ events: buildEvents("unload_start", "unload_end") });
  journeys.saveRows(buildJourney({ segments: [deliveredSegment, buildSegment({ id: "segment-2", sequence: 2 })] }));
  await renderApp("/segment/segment-1", { login: "driver" });

  await pressButton("Next segment");

  expect(await screen.findByText("Drill pipe · J-1042 · segment 2 of 2")).toBeVisible();
});
