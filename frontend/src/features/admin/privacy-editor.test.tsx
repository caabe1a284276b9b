import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/render-app";

import { listReceivedRequests, setApiFault } from "../../../../dev/in-memory-api/server";

const NOTICE_TEXT = "# Questions\nAsk the privacy office.";

async function previewNotice() {
  await renderApp("/privacy-editor", { login: "admin" });
  fireEvent.changeText(await screen.findByLabelText("Notice"), NOTICE_TEXT);
  fireEvent.press(screen.getByText("Preview and publish"));
  await screen.findByText("Ask the privacy office.");
}

async function publishNotice() {
  fireEvent.press(screen.getByText("Publish version 2"));
  fireEvent.press(await screen.findByText("Publish"));
}

test("a confirmed notice is published as the next version", async () => {
  await previewNotice();

  await publishNotice();
  await screen.findByText("Version 2 is published");

  expect(listReceivedRequests("POST", "/privacy/notices")[0]?.body).toEqual({ version: 2, text: NOTICE_TEXT });
});

test("an unchanged notice is not published", async () => {
  await renderApp("/privacy-editor", { login: "admin" });

  fireEvent.press(await screen.findByText("Preview and publish"));

  expect(await screen.findByText("Version 1 already has this text.")).toBeVisible();
});

test("a refused publication keeps the text", async () => {
  await previewNotice();
  setApiFault("422");

  await publishNotice();
  await screen.findByText("The server refused this change.");
  fireEvent.press(screen.getByText("Write"));

  expect(await screen.findByLabelText("Notice")).toHaveDisplayValue(NOTICE_TEXT);
});
