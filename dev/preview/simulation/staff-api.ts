import type { ErrorBody, TokenPair } from "@/api/generated";

import accounts from "../../accounts.json";
import { getApiUrl } from "../preview-settings";

// The seed gives all staff the password of the first test login.
const STAFF_PASSWORD = accounts[0]?.password;

const accessTokenByEmail = new Map<string, string>();
// Repeated failures would lock the account.
const rejectedEmails = new Set<string>();

/** Uses fetch, because the panel's fault switches apply to axios and stand for this tab's phone only. */
function sendRequest(path: string, body?: object, accessToken?: string): Promise<Response> {
  return fetch(`${getApiUrl()}/api/v1${path}`, {
    method: body ? "POST" : "GET",
    headers: { "Content-Type": "application/json", ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    body: JSON.stringify(body),
  });
}

async function parseResponse<Data>(response: Response): Promise<Data> {
  if (!response.ok) throw new Error(((await response.json()) as ErrorBody).message);
  return (await response.json()) as Data;
}

async function signIn(email: string): Promise<string> {
  if (rejectedEmails.has(email)) throw new Error(`${email} does not have the test logins' password.`);
  const response = await sendRequest("/auth/login", { email, password: STAFF_PASSWORD });
  if (response.status === 401) rejectedEmails.add(email);
  const { access } = await parseResponse<TokenPair>(response);
  accessTokenByEmail.set(email, access);
  return access;
}

/** Calls the API as the seeded user with `email`: a POST if `body` is given, and otherwise a GET. */
export async function callApiAs<Data>(email: string, path: string, body?: object): Promise<Data> {
  const response = await sendRequest(path, body, accessTokenByEmail.get(email) ?? (await signIn(email)));
  return parseResponse<Data>(response.status === 401 ? await sendRequest(path, body, await signIn(email)) : response);
}
