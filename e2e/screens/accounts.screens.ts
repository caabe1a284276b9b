import { pressButton } from "../support/buttons";
import { describeScreen, DETAIL_STATES, LIST_STATES } from "../support/describe-screen";

describeScreen("sign-in", {
  login: null,
  open: (page) => page.getByRole("button", { name: "Sign in" }).waitFor(),
  otherStates: { invalid: { act: (page) => pressButton(page, "Sign in") } },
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
});
