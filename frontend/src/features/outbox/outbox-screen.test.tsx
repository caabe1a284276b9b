import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";
import { openLoadingEnd, openSegment, refuseNextEvent } from "@/testing/segment-actions";
import { fillField, pressButton } from "@/testing/user-actions";

import { buildJourney, buildSegment, journeys } from "../../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithError } from "../../../../dev/in-memory-api/replies";
import { recordedEvents } from "../../../../dev/in-memory-api/segments";
import { inMemoryApi, setApiFault } from "../../../../dev/in-memory-api/server";

async function openOutboxWithRefusedEvent() {
  const app = await openLoadingEnd();
  refuseNextEvent("segment-1", "remark_required", "Add a remark.");
  await pressButton("Take a photo");
  await pressButton("Record loading end");
  await pressButton(/1 record needs your attention/);
  return app;
}

test("an empty outbox says that nothing is waiting", async () => {
  await renderApp("/outbox", { login: "clerk" });

  expect(await screen.findByText("Nothing waiting")).toBeVisible();
});

test("a refusal for one segment stays visible and does not stop the others", async () => {
  journeys.saveRows(buildJourney({ segments: ["a", "b", "c"].map((id) => buildSegment({ id })) }));
  await renderApp("/outbox", { login: "clerk" });
  await screen.findByText("Last synced 07:42");
  setApiFault("offline");
  for (const segmentId of ["a", "b", "c"]) {
    act(() => router.push(`/segment/${segmentId}`));
    await pressButton("Record loading start");
    await pressButton("Back");
  }

  refuseNextEvent("b", "forced_refusal", "The server refused this.");
  setApiFault("none");
  await pressButton("Send now");

  expect(await screen.findByText("The server refused this.")).toBeVisible();
  await waitFor(() =>
    expect(
      recordedEvents
        .listRows()
        .map((event) => event.segment_id)
        .sort(),
    ).toEqual(["a", "c"]),
  );
});

test("Send now reports an unreachable server and keeps the record", async () => {
  await openSegment();
  setApiFault("offline");
  await pressButton("Record loading start");
  await pressButton(/Offline/);

  await pressButton("Send now");

  expect(await screen.findByText(/Siteway cannot be reached/)).toBeVisible();
  expect(screen.getByText("Loading start · J-1042")).toBeVisible();
});

test("Fix and resend sends the new remark with the original time", async () => {
  await openOutboxWithRefusedEvent();
  jest.setSystemTime(new Date("2027-01-08T09:00:00+05:30"));

  await pressButton("Fix and resend");
  await fillField("Remark", "Counted twice");
  await pressButton("Resend");

  const expectedEvent = { remark: "Counted twice", occurred_at: expect.stringMatching(/^2027-01-08T02:12/) };
  await waitFor(() => expect(recordedEvents.listRows()).toMatchObject([expectedEvent]));
});

test("leaving an edited fix asks first and keeps the text", async () => {
  await openOutboxWithRefusedEvent();
  await pressButton("Fix and resend");
  await fillField("Remark", "Counted twice");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Remark")).toHaveDisplayValue("Counted twice");
});

test("the photo of a refused event is listed as waiting for the fix", async () => {
  await openOutboxWithRefusedEvent();

  expect(await screen.findByText("Waiting for your fix")).toBeVisible();
  expect(screen.queryByText("Waiting to be sent")).toBeNull();
});

test("a refusal that no edit can fix says whom to ask", async () => {
  const refuseEvent = () => replyWithError(403, "location_not_assigned", "Pipe Yard is not one of your sites.");
  inMemoryApi.use(http.post(buildApiUrl("/segments/:id/events"), refuseEvent));
  await openSegment();
  await pressButton("Record loading start");

  await pressButton("Fix and resend");

  expect(await screen.findByText(/Ask an administrator/)).toBeVisible();
});

test("the photo of a refused event is sent after the event is fixed", async () => {
  await openOutboxWithRefusedEvent();

  await pressButton("Fix and resend");
  await pressButton("Resend");

  await waitFor(() => expect(screen.getAllByText("Recorded 07:42 · sent 07:42")).toHaveLength(2));
});

test("an unloading start can be resent after the loading end before it was discarded", async () => {
  await openLoadingEnd();
  setApiFault("offline");
  await pressButton("Record loading end");
  await pressButton("Record unloading start");
  await pressButton(/Offline/);
  setApiFault("422");
  await pressButton("Discard");
  setApiFault("none");
  refuseNextEvent("segment-1", "event_out_of_order", "Record loading end first.");
  await pressButton("Discard record");

  await pressButton("Fix and resend");
  await pressButton("Resend without loading");

  await waitFor(() =>
    expect(recordedEvents.listRows()).toMatchObject([{ type: "unload_start", is_loading_unconfirmed: true }]),
  );
});

test("declining the discard keeps the record", async () => {
  await openOutboxWithRefusedEvent();

  await pressButton("Discard");
  await pressButton("Keep it");

  expect(screen.getByText("Loading end · J-1042")).toBeVisible();
});

test("a confirmed discard removes the record and its photo", async () => {
  const { deviceServices } = await openOutboxWithRefusedEvent();

  await pressButton("Discard");
  await pressButton("Discard record");

  expect(await screen.findByText("Nothing waiting")).toBeVisible();
  expect(deviceServices.photos.deletePhoto).toHaveBeenCalledWith("photos/1.jpg");
});

test("an entry with no fix screen is resent unchanged", async () => {
  const refuseUpload = () => replyWithError(403, "role_required", "Your role does not allow this.");
  inMemoryApi.use(http.post(buildApiUrl("/photos"), refuseUpload, { once: true }));
  await openSegment();
  await pressButton("Take a photo");
  await pressButton("Record loading start");
  await pressButton(/1 record needs your attention/);

  await pressButton("Resend");

  await waitFor(() => expect(screen.getAllByText("Recorded 07:42 · sent 07:42")).toHaveLength(2));
});
