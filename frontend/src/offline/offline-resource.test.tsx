import { screen } from "@testing-library/react-native";
import { delay, http } from "msw";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { findCaller, profiles } from "../../../dev/in-memory-api/accounts";
import { buildApiUrl, replyWithError } from "../../../dev/in-memory-api/replies";
import { inMemoryApi } from "../../../dev/in-memory-api/server";

test("a sync that the pending privacy notice refused shows no error after acceptance", async () => {
  profiles.saveRows({ ...profiles.findRow("clerk")!, has_accepted_privacy_notice: false });
  inMemoryApi.use(
    http.get(buildApiUrl("/journeys/assigned"), ({ request }) =>
      findCaller(request)?.has_accepted_privacy_notice
        ? delay("infinite")
        : replyWithError(403, "privacy_notice_required", "Accept the privacy notice to continue."),
    ),
  );
  await renderApp("/", { login: "clerk" });
  await screen.findByText("Accept");
  await advanceTime(1000);

  await pressButton("Accept");

  expect(await screen.findByLabelText("Loading your list")).toBeVisible();
});
