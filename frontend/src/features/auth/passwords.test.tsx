import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";

import { api } from "@/api/generated";
import { renderApp } from "@/testing/render-app";

import { profiles } from "../../../../dev/in-memory-api/accounts";
import { buildApiUrl, replyWithError, replyWithRow } from "../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests } from "../../../../dev/in-memory-api/server";

const NEW_PASSWORD = "copper-kettle-42";

function refuseField(path: string, field: string, message: string) {
  inMemoryApi.use(http.post(buildApiUrl(path), () => replyWithError(422, "refused", message, { [field]: [message] })));
}

describe("choosing a password with a code", () => {
  async function openCodeStep(actionLabel: string) {
    await renderApp("/reset-password?email=employee@example.com");
    fireEvent.press(await screen.findByText(actionLabel));
    return screen.findByLabelText("Code");
  }

  async function submitCode() {
    fireEvent.changeText(await openCodeStep("I have a code"), "1234 5678");
    fireEvent.changeText(screen.getByLabelText("New password"), NEW_PASSWORD);
    fireEvent.press(screen.getByText("Save and sign in"));
  }

  test("requests a code for the address from the sign-in screen", async () => {
    await openCodeStep("Email me a code");

    expect(listReceivedRequests("POST", "/auth/password-code")[0]?.body).toEqual({ email: "employee@example.com" });
  });

  test("keeps an existing code valid by requesting none", async () => {
    await openCodeStep("I have a code");

    expect(listReceivedRequests("POST", "/auth/password-code")).toEqual([]);
  });

  test("signs the user in", async () => {
    await submitCode();

    expect(await screen.findByRole("tab", { name: "Rides" })).toBeVisible();
  });

  test("keeps the password when the code is refused", async () => {
    refuseField("/auth/password", "code", "This code is not right.");

    await submitCode();

    expect(await screen.findByText("This code is not right.")).toBeVisible();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue(NEW_PASSWORD);
  });

  test("says that the password is saved when only the sign-in fails", async () => {
    inMemoryApi.use(http.get(buildApiUrl("/me"), () => Response.error()));

    await submitCode();

    expect(await screen.findByText("Your password is saved")).toBeVisible();
  });
});

describe("changing the password", () => {
  const REPLY_DELAY_MS = 5000;

  async function submitChange() {
    const app = await renderApp("/change-password", { login: "employee" });
    fireEvent.changeText(await screen.findByLabelText("Current password"), "siteway-dev-1");
    fireEvent.changeText(screen.getByLabelText("New password"), NEW_PASSWORD);
    fireEvent.press(screen.getByText("Save new password"));
    return app;
  }

  /** The old tokens stop working at once, and the reply with the new pair is slow. */
  function revokeTokensOnChange() {
    const onRevoked = jest.fn();
    const rejectToken = jest.fn(() => replyWithError(401, "not_authenticated", "Sign in again."));
    inMemoryApi.use(
      http.post(buildApiUrl("/me/password"), async () => {
        inMemoryApi.use(
          http.post(buildApiUrl("/auth/refresh"), rejectToken),
          http.get(buildApiUrl("/me"), ({ request }) =>
            request.headers.get("Authorization") === "Bearer new"
              ? replyWithRow(profiles.findRow("employee"))
              : rejectToken(),
          ),
        );
        onRevoked();
        await new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS));
        return replyWithRow({ access: "new", refresh: "new" });
      }),
    );
    return { onRevoked, rejectToken };
  }

  test("keeps the user signed in when a poll is rejected before the reply arrives", async () => {
    const { onRevoked, rejectToken } = revokeTokensOnChange();
    const { store } = await submitChange();
    await waitFor(() => expect(onRevoked).toHaveBeenCalled());

    act(() => void store.dispatch(api.util.invalidateTags(["profile"])));
    await screen.findByText("Password changed");

    expect(rejectToken).toHaveBeenCalled();
    expect(store.getState().session.current).not.toBeNull();
  });

  test("keeps the user signed in after a restart", async () => {
    revokeTokensOnChange();
    const { restartApp } = await submitChange();
    await screen.findByText("Password changed");

    const store = await restartApp("/more");

    await waitFor(() => expect(api.endpoints.getProfile.select()(store.getState()).isSuccess).toBe(true));
  });

  test("shows a wrong current password and keeps the new one", async () => {
    refuseField("/me/password", "current_password", "This is not your current password.");

    await submitChange();

    expect(await screen.findByText("This is not your current password.")).toBeVisible();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue(NEW_PASSWORD);
  });
});
