import { randomUUID } from "expo-crypto";

import { api } from "@/api/generated";
import type { AppThunk } from "@/shell/store";
import { readStoredValue, writeStoredValue } from "@/utils/storage";

const INSTALLATION_ID_KEY = "siteway:installation-id";

/** Tells the server's PushGateway who uses this installation. After a failure, the next start tries again. */
export function registerInstallation(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const token = (await readStoredValue<string>(INSTALLATION_ID_KEY)) ?? randomUUID();
      await writeStoredValue(INSTALLATION_ID_KEY, token);
      await dispatch(
        api.endpoints.registerPushToken.initiate({ pushRegistrationRequest: { token } }, { track: false }),
      );
    } catch (error) {
      console.warn("Could not store the installation id", error);
    }
  };
}
