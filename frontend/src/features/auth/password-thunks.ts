import { toApiError } from "@/api/api-error";
import { api, type PasswordChangeRequest, type PasswordCodeRedemptionRequest, type TokenPair } from "@/api/generated";
import type { AppThunk } from "@/shell/store";

/** Sets the password that the emailed code allows. Rejects with an ApiError. */
export function redeemPasswordCode(
  passwordCodeRedemptionRequest: PasswordCodeRedemptionRequest,
): AppThunk<Promise<TokenPair>> {
  // An untracked call leaves no tokens in the store.
  return (dispatch) =>
    dispatch(api.endpoints.setPasswordWithCode.initiate({ passwordCodeRedemptionRequest }, { track: false })).unwrap();
}

/** Signs the user out on every other phone. Rejects with an ApiError. */
export function changePassword(request: PasswordChangeRequest): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient }) => {
    try {
      await apiClient.replaceTokens({ method: "POST", url: "/api/v1/me/password", data: request });
    } catch (error) {
      throw toApiError(error);
    }
  };
}
