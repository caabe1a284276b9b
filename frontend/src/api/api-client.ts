import {
  create as createAxios,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from "axios";

import type { SecureStorage } from "@/device/device-services";

import { NETWORK_ERROR, rethrowWithParsedBody } from "./api-error";
import type { AccessToken, TokenPair } from "./generated";

const REQUEST_TIMEOUT_MS = 15_000;
const CREDENTIALS_KEY = "siteway.credentials";

export interface Credentials extends TokenPair {
  userId: string;
}

/** Holds the signed-in user's tokens, and refreshes the access token when the server rejects it. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private credentials: Credentials | null = null;
  private readonly refreshByCredentials = new WeakMap<Credentials, Promise<void>>();

  constructor(
    readonly baseUrl: string,
    private readonly secureStorage: SecureStorage,
  ) {
    this.http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });
    this.http.interceptors.response.use(null, rethrowWithParsedBody);
  }

  getCredentials(): Credentials | null {
    return this.credentials;
  }

  async loadCredentials(): Promise<Credentials | null> {
    const text = await this.secureStorage.getItem(CREDENTIALS_KEY);
    this.credentials = text ? (JSON.parse(text) as Credentials) : null;
    return this.credentials;
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    this.credentials = { ...credentials };
    await this.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  async clearCredentials(): Promise<void> {
    this.credentials = null;
    await this.secureStorage.removeItem(CREDENTIALS_KEY);
  }

  /** The retry after a 401 uses the same `credentials`, so a call never continues as the next user. */
  async sendRequest<Data>(config: AxiosRequestConfig, credentials: Credentials | null): Promise<AxiosResponse<Data>> {
    const accessToken = credentials?.access;
    try {
      return await this.sendWithToken<Data>(config, accessToken);
    } catch (error) {
      if (!credentials || !isAxiosError(error) || error.response?.status !== 401) throw error;
      if (credentials.access === accessToken) await this.refreshAccessToken(credentials);
      return this.sendWithToken<Data>(config, credentials.access);
    }
  }

  async sendWithToken<Data>(config: AxiosRequestConfig, accessToken?: string): Promise<AxiosResponse<Data>> {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    const response = await this.http.request<Data>({ ...config, headers: { ...config.headers, ...authorization } });
    // A Wi-Fi portal can answer 200 with its own page, which must not count as an acknowledgement.
    if (String(response.headers["content-type"]).startsWith("text/html")) throw NETWORK_ERROR;
    return response;
  }

  /** Sends a call that revokes the current tokens, and stores the pair in its reply. */
  async replaceTokens(config: AxiosRequestConfig): Promise<void> {
    const credentials = this.credentials;
    if (!credentials) throw new Error("replaceTokens was called while no user is signed in");
    await this.refreshAccessToken(credentials);
    const replacement = this.sendWithToken<TokenPair>(config, credentials.access)
      .then(({ data }) => void Object.assign(credentials, data))
      .finally(() => this.refreshByCredentials.delete(credentials));
    // A call that gets 401 meanwhile waits for the new pair, because refreshing the revoked one would end the session.
    const settledReplacement = replacement.catch(() => undefined);
    this.refreshByCredentials.set(credentials, settledReplacement);
    await replacement;
    if (this.credentials === credentials) await this.saveCredentials(credentials);
  }

  /** Concurrent callers share one refresh. */
  private refreshAccessToken(credentials: Credentials): Promise<void> {
    const refresh =
      this.refreshByCredentials.get(credentials) ??
      this.fetchAccessToken(credentials).finally(() => this.refreshByCredentials.delete(credentials));
    this.refreshByCredentials.set(credentials, refresh);
    return refresh;
  }

  private async fetchAccessToken(credentials: Credentials): Promise<void> {
    const config = { method: "POST", url: "/api/v1/auth/refresh", data: { refresh: credentials.refresh } };
    credentials.access = (await this.sendWithToken<AccessToken>(config)).data.access;
  }
}
