import accounts from "../../dev/accounts.json";
import { API_URL } from "./environment";

export interface Account {
  email: string;
  password: string;
}

/** Returns the test login whose email address starts with `login`, such as "planner". */
export function getSeededAccount(login: string): Account {
  const account = accounts.find(({ email }) => email.startsWith(`${login}@`));
  if (!account) throw new Error(`dev/accounts.json has no login "${login}"`);
  return account;
}

/** Signs in through the API. `get`, `post` and `patch` return the reply's body and throw on an error status. */
export async function createApiClient({ email, password }: Account) {
  const headers: Record<string, string> = { "Content-Type": "application/json" };
  const sendRequest = (method: string, path: string, body?: unknown) =>
    fetch(`${API_URL}/api/v1${path}`, { method, headers, body: JSON.stringify(body) });

  async function fetchBody(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, path, body);
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  headers.Authorization = `Bearer ${(await fetchBody("POST", "/auth/login", { email, password })).access}`;
  return {
    sendRequest,
    get: (path: string) => fetchBody("GET", path),
    post: (path: string, body: unknown = {}) => fetchBody("POST", path, body),
    patch: (path: string, body: unknown) => fetchBody("PATCH", path, body),
  };
}
