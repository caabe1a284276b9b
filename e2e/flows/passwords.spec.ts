import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createApiClient, getSeededAccount } from "../support/api";
import { fillFields } from "../support/fields";
import { expect, getVisibleText, test } from "../support/fixtures";

const MAIL_DIRECTORY = path.join(__dirname, "../../backend/var/e2e/mail");
const NEW_PASSWORD = "copper-kettle-42";

function findEmailedCode(email: string) {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  // Django ends each message of a file with a line of hyphens.
  const messages = fileNames.flatMap((name) => readFileSync(path.join(MAIL_DIRECTORY, name), "utf8").split(/^-+$/m));
  return messages.find((message) => message.includes(`To: ${email}`))?.match(/^\d{8}$/m)?.[0] ?? "";
}

test("a new user chooses a password with the code from their invitation", async ({ hub, openPhone }) => {
  const email = `${hub.id}@example.com`;
  const administratorPage = await openPhone(getSeededAccount("admin"));
  await administratorPage.getByRole("button", { name: "New user" }).click();
  await fillFields(administratorPage, {
    "Full name": "Zainab Starter",
    "Work email": email,
    "Employee number": hub.id,
  });
  await administratorPage.getByRole("button", { name: "Roles: Choose" }).click();
  await administratorPage.getByRole("checkbox", { name: "Employee" }).click();
  await administratorPage.getByRole("button", { name: "Done" }).click();
  await administratorPage.getByRole("button", { name: "Add user" }).click();
  await expect.poll(() => findEmailedCode(email)).not.toBe("");

  const page = await openPhone(null);
  await fillFields(page, { "Work email": email.toUpperCase() });
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "I have a code" }).click();
  await fillFields(page, { Code: findEmailedCode(email), "New password": NEW_PASSWORD });
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await page.getByRole("button", { name: "Accept" }).click();

  await expect(page.getByRole("tab", { name: "Rides" })).toBeVisible();
});

test("a user who changes their password is still signed in after a restart", async ({ hub, openPhone }) => {
  const user = await hub.createUser("requestor");
  const page = await openPhone(user);
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Change password" }).click();

  await fillFields(page, { "Current password": user.password, "New password": NEW_PASSWORD });
  await page.getByRole("button", { name: "Save new password" }).click();
  await expect(getVisibleText(page, "Password changed")).toBeVisible();
  await page.goto("/privacy");

  await expect(getVisibleText(page, "Who sees it")).toBeVisible();
  const api = await createApiClient({ email: user.email, password: NEW_PASSWORD });
  expect(await api.get("/me")).toMatchObject({ id: user.id });
});
