import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, type HttpResponseResolver } from "msw";

import { emitSocketEvent } from "@/testing/fake-socket";
import { advanceTime, renderApp } from "@/testing/render-app";

import {
  buildJourney,
  buildSegment,
  buildSegmentEvent,
  journeys,
} from "../../../../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithError } from "../../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../../dev/in-memory-api/server";

const CORRECTIONS_PATH = "/segments/segment-1/corrections";
const FLAGGED_SEGMENT = buildSegment({
  status: "completed",
  loaded_quantity: "40",
  unloaded_quantity: "32",
  quantity_difference: "-8",
  flags: ["quantity_difference", "conflict"],
  events: [
    buildSegmentEvent({ id: "kept", type: "unload_end", quantity: "32", remark: "Bent", author_role: "clerk" }),
    buildSegmentEvent({ id: "replaced", type: "unload_end", is_kept: false }),
  ],
  conflicts: [{ type: "unload_end", kept_event_id: "kept", replaced_event_ids: ["replaced"] }],
});

async function openJourney() {
  journeys.saveRows(buildJourney({ segments: [FLAGGED_SEGMENT], is_review_required: true }));
  await renderApp("/journey/journey-1", { login: "planner" });
  await screen.findByText("Journey J-1042");
}

async function submitCorrection(quantity: string, reason: string) {
  fireEvent.press(screen.getByText("Correct a record"));
  fireEvent.changeText(screen.getByLabelText("Quantity"), quantity);
  fireEvent.changeText(screen.getByLabelText("Reason"), reason);
  fireEvent.press(screen.getByText("Save correction"));
  await advanceTime(0);
}

test("a shortage is stated with its remark", async () => {
  await openJourney();

  expect(screen.getByText("8 pieces short")).toBeVisible();
  expect(screen.getByText("“Bent”")).toBeVisible();
});

test("the conflict log marks the kept and the replaced record", async () => {
  await openJourney();

  const texts = screen.getAllByText(/pieces at|^Kept$|^Replaced$/).map((element) => element.props.children);
  expect(texts).toEqual(["32 pieces at 07:35", "Kept", "40 pieces at 07:35", "Replaced"]);
});

test("a socket event updates the detail", async () => {
  await openJourney();

  journeys.saveRows(buildJourney({ status: "completed" }));
  await emitSocketEvent({ type: "changed", topics: ["journeys"] });

  expect(await screen.findByText("Completed")).toBeVisible();
});

test("Mark as reviewed removes the prompt and keeps the flags", async () => {
  await openJourney();

  fireEvent.press(screen.getByText("Mark as reviewed"));

  await waitFor(() => expect(screen.queryAllByText("Needs your review").length).toBe(0));
  expect(screen.getByText("8 pieces short")).toBeVisible();
});

test("a correction keeps the recorded time unless it is changed", async () => {
  await openJourney();

  await submitCorrection("38,5", "Counted again");

  await screen.findByText("Correction saved");
  expect(listReceivedRequests("POST", CORRECTIONS_PATH)).toMatchObject([
    {
      body: { type: "unload_end", quantity: "38.5", reason: "Counted again", occurred_at: "2027-01-08T07:35:00+05:30" },
    },
  ]);
});

test("a correction needs a quantity and a reason", async () => {
  await openJourney();

  await submitCorrection("", " ");

  expect(await screen.findByText("Enter the quantity.")).toBeVisible();
  expect(screen.getByText("Give a reason.")).toBeVisible();
});

test("a refused correction keeps its values", async () => {
  await openJourney();
  setApiFault("422");

  await submitCorrection("38", "Counted again");

  await screen.findByText("The server refused this change.");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Counted again");
});

test("a correction whose id was stored with other values is sent under a new id", async () => {
  let conflictingId: string | undefined;
  const replyWithConflict: HttpResponseResolver<never, { id: string }> = async ({ request }) => {
    const { id } = await request.clone().json();
    conflictingId ??= id;
    return id === conflictingId ? replyWithError(409, "id_conflict", "Already saved.") : undefined;
  };
  inMemoryApi.use(http.post(buildApiUrl(CORRECTIONS_PATH), replyWithConflict));
  await openJourney();

  await submitCorrection("38", "Counted again");

  expect(await screen.findByText("Correction saved")).toBeVisible();
});

test("another vehicle can be assigned", async () => {
  await openJourney();
  fireEvent.press(screen.getByText("Change driver or vehicle"));

  fireEvent.press(await screen.findByRole("button", { name: /KT 260 TK/ }));
  fireEvent.press(await screen.findByText("KT 117 VN"));
  await advanceTime(0);
  fireEvent.press(screen.getByText("Save and notify"));

  expect(await screen.findByText("Samuel Adeyemi · KT 117 VN")).toBeVisible();
});

test("a cancelled journey shows the reason", async () => {
  await openJourney();
  fireEvent.press(screen.getByText("Cancel journey"));

  fireEvent.changeText(screen.getByLabelText("Reason"), "The crane is broken");
  fireEvent.press(screen.getByText("Cancel and notify"));

  expect(await screen.findByText("The crane is broken")).toBeVisible();
});
