import type { Page } from "@playwright/test";
import path from "node:path";

import { pressButton } from "./buttons";

const PHOTO_PATH = path.join(__dirname, "../../frontend/assets/icon.png");

export async function takePhoto(page: Page) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Take a photo");
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
}
