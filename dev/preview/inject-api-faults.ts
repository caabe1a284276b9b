import axios, { AxiosError, getAdapter } from "axios";

import { getFaultReply } from "../api-faults";
import { getPreviewSettings } from "./preview-settings";

/** Makes every axios instance that is created afterwards obey the `apiFault` switch. */
export function injectApiFaults(): void {
  const sendWithXhr = getAdapter("xhr");
  axios.defaults.adapter = async (config) => {
    const { apiFault } = getPreviewSettings();
    if (apiFault === "offline") throw new AxiosError("Forced network error", AxiosError.ERR_NETWORK, config);
    if (apiFault === "timeout") {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError("Forced timeout", AxiosError.ECONNABORTED, config);
    }
    const reply = getFaultReply(apiFault, config.method ?? "GET");
    if (!reply) return sendWithXhr(config);
    const response = { status: reply.status, statusText: "", data: reply.body, headers: {}, config };
    throw new AxiosError(`Forced status ${reply.status}`, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
  };
}
