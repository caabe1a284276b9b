import type { Page } from "@playwright/test";

import { pressButton } from "../support/buttons";
import { fillFields } from "../support/fields";
import { expect, getVisibleText, test as base } from "../support/fixtures";
import type { TestHub } from "../support/hub";
import { dropNextReply } from "../support/lost-replies";

const DAY_MS = 24 * 60 * 60 * 1000;

async function createScenario(hub: TestHub) {
  return {
    title: `Campaign of ${hub.name}`,
    owner: await hub.createUser("campaign_owner"),
    inspector: await hub.createUser("inspector"),
    vehicles: [await hub.createVehicle(), await hub.createVehicle()],
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const test = base.extend<{ scenario: Scenario; ownerPage: Page }>({
  scenario: async ({ hub }, provide) => provide(await createScenario(hub)),
  ownerPage: async ({ scenario, openPhone }, provide) => {
    const page = await openPhone(scenario.owner);
    await pressButton(page, "New campaign");
    await provide(page);
  },
});

async function selectOption(page: Page, text: string) {
  await page.getByRole("dialog").getByRole("textbox").fill(text);
  await page.getByRole("dialog").getByText(text, { exact: true }).click();
}

async function fillCampaign(page: Page, { title, inspector, vehicles }: Scenario, templateName = "Tyre check") {
  await fillFields(page, { Title: title, Focus: "Cables, hooks and brakes." });
  await page.getByRole("radio", { name: "HSE" }).click();
  await pressButton(page, /^Checklist:/);
  await selectOption(page, templateName);
  await page.getByRole("radio", { name: "Chosen vehicles" }).click();
  await pressButton(page, /^Vehicles:/);
  for (const vehicle of vehicles) await selectOption(page, vehicle.plate);
  await pressButton(page, "Done · 2 selected");
  await pressButton(page, /^Inspectors:/);
  await selectOption(page, inspector.name);
  await pressButton(page, "Done · 1 selected");
}

/** The start date defaults to today in the company's time zone. */
async function setWindowToYesterday(page: Page) {
  const dateInput = page.getByLabel("Picked date");
  await pressButton(page, /^First day/);
  const yesterday = new Date(Date.parse(await dateInput.inputValue()) - DAY_MS).toISOString().slice(0, 10);
  await dateInput.fill(yesterday);
  await pressButton(page, "Done");
  await pressButton(page, /^Last day/);
  await dateInput.fill(yesterday);
  await pressButton(page, "Done");
}

async function confirmPublish(page: Page) {
  await pressButton(page, "Publish");
  await pressButton(page, "Publish campaign");
}

async function listStoredCampaigns({ owner, title }: Scenario) {
  return (await owner.api.get(`/campaigns?search=${encodeURIComponent(title)}`)).results;
}

async function submitPassingInspection(scenario: Scenario) {
  const [campaign] = await listStoredCampaigns(scenario);
  const template = await scenario.owner.api.get(`/checklist-templates/${campaign.template_id}`);
  return scenario.inspector.api.sendRequest("POST", "/inspections", {
    vehicle_id: scenario.vehicles[0].id,
    campaign_id: campaign.id,
    template_id: template.id,
    odometer_km: 1200,
    signature_name: scenario.inspector.name,
    results: template.items.map((item: object) => ({ ...item, result: "pass" })),
  });
}

test("coverage of a campaign on a new template rises after an inspection", async ({ scenario, ownerPage, hub }) => {
  const templateName = `Winches of ${hub.name}`;
  await pressButton(ownerPage, "New checklist");
  await fillFields(ownerPage, { Name: templateName });
  await pressButton(ownerPage, "Add item");
  await fillFields(ownerPage, { "What to check": "Winch cable" });
  await pressButton(ownerPage, "Done");
  await pressButton(ownerPage, "Add routine items");
  await selectOption(ownerPage, "Parking brake");
  await pressButton(ownerPage, /^Done/);
  await pressButton(ownerPage, "Save");
  await ownerPage.getByRole("button", { name: `Checklist: ${templateName}` }).waitFor();
  await fillCampaign(ownerPage, scenario, templateName);
  await confirmPublish(ownerPage);
  await expect(getVisibleText(ownerPage, "0 of 2")).toBeVisible();

  await submitPassingInspection(scenario);

  await expect(getVisibleText(ownerPage, "1 of 2")).toBeVisible();
  await expect(getVisibleText(ownerPage, scenario.vehicles[0].plate)).toBeHidden();
  await expect(getVisibleText(ownerPage, scenario.vehicles[1].plate)).toBeVisible();
});

test("a campaign that ended yesterday rejects an inspection as outside the window", async ({ scenario, ownerPage }) => {
  await fillCampaign(ownerPage, scenario);
  await setWindowToYesterday(ownerPage);
  await confirmPublish(ownerPage);
  await expect(getVisibleText(ownerPage, "Ended")).toBeVisible();

  const response = await submitPassingInspection(scenario);

  expect(response.status).toBe(422);
  expect(await response.json()).toMatchObject({ code: "outside_campaign_window" });
});

test("an edit after a lost create reply publishes one campaign with the new values", async ({
  scenario,
  ownerPage,
}) => {
  await fillCampaign(ownerPage, scenario);
  await dropNextReply(ownerPage, /\/api\/v1\/campaigns$/);
  await confirmPublish(ownerPage);
  await expect(getVisibleText(ownerPage, /cannot be reached/)).toBeVisible();

  await fillFields(ownerPage, { Focus: "Cables only." });
  await confirmPublish(ownerPage);

  await expect(getVisibleText(ownerPage, "0 of 2")).toBeVisible();
  expect(await listStoredCampaigns(scenario)).toMatchObject([{ focus: "Cables only.", status: "active" }]);
});

test("a retry after a lost publish reply succeeds although the campaign has ended", async ({ scenario, ownerPage }) => {
  await fillCampaign(ownerPage, scenario);
  await setWindowToYesterday(ownerPage);
  await dropNextReply(ownerPage, /\/publish$/);
  await confirmPublish(ownerPage);
  await expect(getVisibleText(ownerPage, /cannot be reached/)).toBeVisible();

  await confirmPublish(ownerPage);

  await expect(getVisibleText(ownerPage, "0 of 2")).toBeVisible();
  expect(await listStoredCampaigns(scenario)).toMatchObject([{ status: "ended" }]);
});
