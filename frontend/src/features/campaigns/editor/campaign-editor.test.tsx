import { fireEvent, screen } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { buildCampaign, campaigns, INSPECTOR } from "../../../../../dev/in-memory-api/campaigns";
import { TRUCK, VAN } from "../../../../../dev/in-memory-api/company";
import { buildApiUrl, replyWithError, replyWithPage } from "../../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

async function selectOption(name, role) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date(`${date}T12:00:00+05:30`));
  await advanceTime(0);
}

async function fillDraft() {
  await renderApp("/campaign/new", { login: "hse" });
  await fillField("Title", "Brake week");
  await fillField("Focus", "Pads and discs.");
  await pressButton("Checklist: Choose");
  await selectOption(/Tyre check/, "radio");
}

async function fillPublishableDraft() {
  await fillDraft();
  await pressButton("Inspectors: Choose");
  await selectOption(/Grace Obi/, "checkbox");
  await pressButton(/^Done/);
}

async function confirmPublish() {
  await pressButton("Publish");
  await pressButton("Publish campaign");
}

function overrideNextPost(path, buildReply) {
  inMemoryApi.use(http.post(buildApiUrl(path), buildReply, { once: true }));
}

test("Save draft stores a campaign without inspectors and does not publish it", async () => {
  await fillDraft();

  await pressButton("Save draft");

  expect(await screen.findByText("Draft saved")).toBeVisible();
  expect(campaigns.listRows()).toMatchObject([
    { title: "Brake week", status: "draft", start_date: "2027-01-08", vehicle_ids: null, inspector_ids: [] },
  ]);
});

test("Publish names every field that blocks it", async () => {
  await renderApp("/campaign/new", { login: "hse" });
  await selectOption("Chosen vehicles", "radio");

  await pressButton("Publish");

  expect(await screen.findByText("Check the title, focus, checklist, vehicles and inspectors.")).toBeVisible();
  expect(screen.queryByText("Publish this campaign?")).toBeNull();
});

test("an end date before the start date shows an error", async () => {
  await renderApp("/campaign/new", { login: "hse" });

  await pickDate(/^Last day/, "2027-01-07");

  expect(await screen.findByText("The last day cannot be before the first day.")).toBeVisible();
});

test("a start date after the end date moves the whole window", async () => {
  await renderApp("/campaign/new", { login: "hse" });

  await pickDate(/^First day/, "2027-02-01");

  expect(await screen.findByLabelText("Last day: Sun 14 Feb")).toBeVisible();
});

test("a type shortcut adds its vehicles to those already chosen", async () => {
  await fillDraft();
  await selectOption("Chosen vehicles", "radio");
  await pressButton("Vehicles: Choose");
  await selectOption(/KT 117 VN/, "checkbox");
  await pressButton(/^Done/);
  inMemoryApi.use(http.get(buildApiUrl("/vehicles"), () => replyWithPage([TRUCK])));

  await pressButton("Add all trucks");
  await screen.findByText("2 vehicles");
  await pressButton("Save draft");

  await screen.findByText("Draft saved");
  expect(campaigns.listRows()).toMatchObject([{ vehicle_ids: [VAN.id, TRUCK.id] }]);
});

test.each(["/campaign/new", "/campaign/campaign-1/edit"])(
  "a template created from %s is selected in the same form",
  async (url) => {
    campaigns.saveRows(buildCampaign({ status: "draft" }));
    await renderApp(url, { login: "hse" });
    await fillField("Title", "Winch week");
    await pressButton("New checklist");
    await fillField("Name", "Winches");
    await pressButton("Add item");
    await fillField("What to check", "Winch cable");
    await pressButton("Done");

    await pressButton("Save");

    expect(await screen.findByLabelText("Checklist: Winches")).toBeVisible();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Winch week");
  },
);

test("an edit after a refused publish updates the same campaign", async () => {
  await fillPublishableDraft();
  overrideNextPost("/campaigns/:id/publish", () =>
    replyWithError(422, "inspectors_required", "Refused.", { inspector_ids: ["Choose an active inspector."] }),
  );
  await confirmPublish();
  await screen.findByText("Check the inspectors.");

  await fillField("Title", "Brake month");
  await confirmPublish();

  await screen.findByText("Campaign published");
  expect(listReceivedRequests("POST", "/campaigns")).toHaveLength(1);
  expect(campaigns.listRows()).toMatchObject([{ title: "Brake month", status: "active" }]);
});

test("a retry after a lost publish reply repeats only the publish call", async () => {
  await fillPublishableDraft();
  overrideNextPost("/campaigns/:id/publish", () => HttpResponse.error());
  await confirmPublish();
  await screen.findByText(/cannot be reached/);

  await confirmPublish();

  await screen.findByText("Campaign published");
  expect(listReceivedRequests("POST", "/campaigns")).toHaveLength(1);
  expect(listReceivedRequests("PATCH", `/campaigns/${campaigns.listRows()[0].id}`)).toEqual([]);
});

test("a create that conflicts with its own earlier attempt becomes an update", async () => {
  await fillDraft();
  overrideNextPost("/campaigns", async ({ request }) => {
    campaigns.saveRows(buildCampaign({ id: (await request.json()).id, status: "draft" }));
    return replyWithError(409, "id_conflict", "This was already saved with other values.");
  });

  await pressButton("Save draft");

  await screen.findByText("Draft saved");
  expect(campaigns.listRows()).toMatchObject([{ title: "Brake week" }]);
});

test.each([
  ["422", "The server refused this change."],
  ["timeout", /took too long/],
])("a save that fails with %s keeps the values", async (fault, message) => {
  await fillDraft();
  setApiFault(fault);

  await pressButton("Save draft");
  await advanceTime(15_000);

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Brake week");
});

test("a published campaign sends only its title, focus and inspectors", async () => {
  campaigns.saveRows(buildCampaign());
  await renderApp("/campaign/campaign-1/edit", { login: "hse" });

  await fillField("Title", "Wet season tyres");
  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  expect(listReceivedRequests("PATCH", "/campaigns/campaign-1")[0].body).toEqual({
    title: "Wet season tyres",
    focus: "Tread and sidewalls.",
    inspector_ids: [INSPECTOR.id],
  });
});

test("leaving an edited campaign asks first", async () => {
  await renderApp("/campaigns", { login: "hse" });
  await pressButton("New campaign");
  await fillField("Title", "Brake week");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("a saved edit returns to the updated campaign without asking", async () => {
  campaigns.saveRows(buildCampaign({ status: "draft" }));
  await renderApp("/campaign/campaign-1", { login: "hse" });
  await pressButton("Edit");
  await fillField("Title", "Wet season tyres");

  await pressButton("Save draft");

  expect(await screen.findByRole("heading", { name: "Wet season tyres" })).toBeVisible();
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});
