import { randomUUID } from "node:crypto";

import { createApiClient, getSeededAccount } from "../support/api";
import { pressButton, pressButtons } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";
import { fillFields } from "../support/fields";
import { openPath } from "../support/screen-steps";

describeScreen("sign-in", {
  login: null,
  open: (page) => page.getByRole("button", { name: "Sign in" }).waitFor(),
  otherStates: {
    invalid: { act: (page) => pressButton(page, "Sign in") },
    refused: {
      async act(page) {
        await fillFields(page, { "Work email": "nobody@example.com", Password: "wrong-password" });
        await pressButton(page, "Sign in");
        await page.getByRole("alert").waitFor();
      },
    },
  },
});

describeScreen("more", {
  login: "multirole",
  open: (page) => page.goto("/more").then(() => page.getByText("Working as").waitFor()),
  otherStates: {
    "one-role": { login: "driver", open: (page) => page.getByRole("tab", { name: "More" }).click() },
    "sign-out": { act: (page) => pressButton(page, "Sign out") },
  },
});

describeScreen("privacy-notice", {
  login: "employee",
  open: (page) => page.goto("/privacy").then(() => page.getByText("Who sees it").waitFor()),
  dataStates: DETAIL_STATES,
});

describeScreen("inbox", {
  login: "employee",
  open: (page) => page.getByRole("tab", { name: "Inbox" }).click(),
  dataStates: LIST_STATES,
  otherStates: { "campaign-owner": { login: "hse", open: (page) => pressButton(page, /^Inbox/) } },
});

describeScreen("privacy-consent", {
  async login() {
    const administrator = await createApiClient(getSeededAccount("admin"));
    const id = randomUUID();
    const account = { email: `${id}@example.com`, password: randomUUID() };
    await administrator.post("/users", {
      ...account,
      name: "Zara Newcomer",
      employee_number: id,
      roles: ["requestor"],
    });
    return account;
  },
  open: (page) => page.getByRole("button", { name: "Accept" }).waitFor(),
  dataStates: DETAIL_STATES,
});

describeScreen("change-password", {
  login: "employee",
  open: openPath("/change-password", "Save new password"),
  otherStates: { invalid: { act: (page) => pressButton(page, "Save new password") } },
});

describeScreen("reset-password", {
  login: null,
  open: openPath("/reset-password?email=amara.okoye@example.com", "Email me a code"),
  otherStates: {
    code: { act: (page) => pressButton(page, /I have a code/) },
    invalid: { act: (page) => pressButtons(page, /I have a code/, "Save and sign in") },
  },
});

describeScreen("unavailable", { login: "employee", open: openPath("/no-such-screen", "Go to home") });
