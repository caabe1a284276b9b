import accounts from "../../dev/accounts.json";
import { createApiClient, getSeededAccount } from "../support/api";
import { expect, getVisibleText, test } from "../support/fixtures";

// A later run can reuse this server, and expects the test logins to open their home screens.
test.afterAll(async () => {
  for (const account of accounts) {
    const api = await createApiClient(account);
    await api.post("/privacy/ack", { version: (await api.get("/privacy/notice")).version });
  }
});

test("a new privacy version appears before the home screen, and declining signs out", async ({ hub, openPhone }) => {
  const employee = await hub.createUser("requestor");
  const addedParagraph = `Send your questions to ${hub.name}.`;
  const administratorPage = await openPhone(getSeededAccount("admin"));
  await administratorPage.getByRole("tab", { name: "More" }).click();
  await administratorPage.getByRole("button", { name: "Publish a new notice" }).click();
  const noticeField = administratorPage.getByRole("textbox", { name: "Notice" });
  await noticeField.fill(`${await noticeField.inputValue()}\n\n${addedParagraph}`);
  await administratorPage.getByRole("button", { name: "Preview and publish" }).click();
  await administratorPage.getByRole("button", { name: "Publish version" }).click();
  await administratorPage.getByRole("button", { name: "Publish", exact: true }).click();
  await expect(getVisibleText(administratorPage, /is published$/)).toBeVisible();

  const page = await openPhone(employee);
  await expect(getVisibleText(page, addedParagraph)).toBeVisible();
  await expect(page.getByRole("tab", { name: "Rides" })).toBeHidden();
  await page.getByRole("button", { name: "Decline and sign out" }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
