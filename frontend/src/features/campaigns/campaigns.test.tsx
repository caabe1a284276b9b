import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";

import { renderApp } from "@/testing/render-app";

import { buildCampaign, buildTarget, campaigns, campaignTargets } from "../../../../dev/in-memory-api/campaigns";
import { TREAD_ITEM } from "../../../../dev/in-memory-api/checklists";
import { TRUCK, VAN } from "../../../../dev/in-memory-api/company";
import { buildDefect, defects } from "../../../../dev/in-memory-api/inspections";
import { buildApiUrl, replyWithError } from "../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests } from "../../../../dev/in-memory-api/server";

async function openCampaign(overrides = {}) {
  campaigns.saveRows(buildCampaign(overrides));
  await renderApp("/campaigns", { login: "hse" });
  fireEvent.press(await screen.findByText("Rainy season tyres"));
}

test("an empty list says No campaigns", async () => {
  await renderApp("/campaigns", { login: "hse" });

  expect(await screen.findByText("No campaigns")).toBeVisible();
});

test("the Drafts filter lists only drafts", async () => {
  campaigns.saveRows(buildCampaign(), buildCampaign({ id: "campaign-2", title: "Seat belts", status: "draft" }));
  await renderApp("/campaigns", { login: "hse" });

  fireEvent.press(await screen.findByRole("radio", { name: "Drafts" }));

  expect(await screen.findByText("Seat belts")).toBeVisible();
  expect(screen.queryByText("Rainy season tyres")).toBeNull();
});

test("a published campaign shows its coverage and defects", async () => {
  await openCampaign();

  expect(await screen.findByText("75%")).toBeVisible();
  expect(screen.getByText("18 of 24")).toBeVisible();
  expect(screen.getByText("3 still open")).toBeVisible();
});

test("the Defects tile lists the defects of its campaign", async () => {
  defects.saveRows(buildDefect(TREAD_ITEM));
  await openCampaign();

  fireEvent.press(await screen.findByText("3 still open"));

  expect(await screen.findByText("Tread depth")).toBeVisible();
  expect(listReceivedRequests("GET", "/defects")).toMatchObject([{ query: { campaign_id: "campaign-1" } }]);
});

test("the Out of service tile lists the vehicles that its caption omits", async () => {
  await openCampaign({ findings: { defect_count: 2, open_defect_count: 2, out_of_service_vehicles: [TRUCK, VAN] } });

  fireEvent.press(await screen.findByText(`${TRUCK.plate} and 1 more`));

  expect(screen.getByText(VAN.plate)).toBeVisible();
});

test("Inspected replaces the remaining vehicles with the inspected ones and their results", async () => {
  const result = { inspected_at: "2027-01-07T10:00:00+05:30", inspection_id: "inspection-1", defect_count: 2 };
  campaignTargets.saveRows(buildTarget(TRUCK), buildTarget(VAN, result));
  await openCampaign();
  await screen.findByText(TRUCK.plate);

  fireEvent.press(screen.getByRole("radio", { name: "Inspected · 18" }));

  expect(await screen.findByRole("button", { name: VAN.plate })).toHaveTextContent(/2 defects/);
  expect(screen.queryByText(TRUCK.plate)).toBeNull();
});

test("coverage stays on screen when the vehicles do not load", async () => {
  inMemoryApi.use(http.get(buildApiUrl("/campaigns/:id/targets"), () => replyWithError(500, "error", "Try again.")));

  await openCampaign();

  expect(await screen.findByText("The vehicles did not load")).toBeVisible();
  expect(screen.getByText("75%")).toBeVisible();
});

test("an ended campaign labels its uninspected vehicles Missed", async () => {
  await openCampaign({ status: "ended" });

  expect(await screen.findByRole("radio", { name: "Missed · 6" })).toBeVisible();
});

test("an ended campaign offers no edit", async () => {
  await openCampaign({ status: "ended" });

  fireEvent.press(await screen.findByText("Details"));

  expect(screen.getByText("Tread and sidewalls.")).toBeVisible();
  expect(screen.queryByText("Edit campaign")).toBeNull();
});

test("publishing a draft shows its coverage", async () => {
  await openCampaign({ status: "draft", inspected_count: 0 });

  fireEvent.press(await screen.findByRole("button", { name: "Publish" }));
  fireEvent.press(screen.getByRole("button", { name: "Publish campaign" }));

  expect(await screen.findByText("0 of 24")).toBeVisible();
});

test("a draft without inspectors says why it cannot be published", async () => {
  await openCampaign({ status: "draft", inspectors: [] });

  expect(await screen.findByText("Not ready yet. Choose at least one inspector.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();
});

test("a discarded draft leaves the list", async () => {
  await openCampaign({ status: "draft" });

  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));
  fireEvent.press(screen.getByRole("button", { name: "Discard draft" }));

  expect(await screen.findByText("No campaigns")).toBeVisible();
});
