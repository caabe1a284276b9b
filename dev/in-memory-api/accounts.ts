import { http } from "msw";

import type {
  AccessToken,
  PasswordCodeRedemptionRequest,
  PrivacyNotice,
  PrivacyNoticePublicationRequest,
  Profile,
  RefreshTokenRequest,
  Role,
  SignInRequest,
  TokenPair,
} from "@/api/generated";

import accounts from "../accounts.json";
import { createCollection } from "./collection";
import { locations, NORTH_HUB } from "./company";
import { buildApiUrl, replyWithError, replyWithNoContent, replyWithRow } from "./replies";

const PRIVACY_NOTICE: PrivacyNotice = {
  version: 1,
  text: "# What we record\nYour requests.",
  published_at: "2027-01-04T09:00:00Z",
};

function toProfileId(email: string): string {
  return email.replace(/@.*/, "");
}

/** One profile for each test login. Its id also serves as both of its tokens. */
export const profiles = createCollection<Profile>(
  accounts.map((account, index) => ({
    id: toProfileId(account.email),
    name: account.name,
    email: account.email,
    employee_number: `E-${20401 + index}`,
    roles: account.roles as Role[],
    hub_id: NORTH_HUB.id,
    hub_name: NORTH_HUB.name,
    locations: locations.listRows().filter((location) => account.locations?.includes(location.name)),
    is_commute_entitled: account.is_commute_entitled ?? false,
    has_accepted_privacy_notice: true,
    time_zone: "Asia/Kolkata",
  })),
);

export function findCaller(request: Request): Profile | undefined {
  return profiles.findRow(request.headers.get("Authorization")?.replace("Bearer ", ""));
}

function replyWithTokens(profileId = ""): Response {
  return replyWithRow({ access: profileId, refresh: profileId } satisfies TokenPair);
}

export const accountHandlers = [
  http.post<never, SignInRequest>(buildApiUrl("/auth/login"), async ({ request }) => {
    const { email, password } = await request.json();
    if (!accounts.some((account) => account.email === email && account.password === password)) {
      return replyWithError(401, "invalid_credentials", "The email or password is not right.");
    }
    return replyWithTokens(toProfileId(email));
  }),
  http.post<never, RefreshTokenRequest>(buildApiUrl("/auth/refresh"), async ({ request }) =>
    replyWithRow({ access: (await request.json()).refresh } satisfies AccessToken),
  ),
  http.post(buildApiUrl("/auth/logout"), replyWithNoContent),
  http.get(buildApiUrl("/me"), ({ request }) => {
    const profile = findCaller(request);
    return profile ? replyWithRow(profile) : replyWithError(401, "not_authenticated", "Sign in again.");
  }),
  http.get(buildApiUrl("/privacy/notice"), () => replyWithRow(PRIVACY_NOTICE)),
  http.post(buildApiUrl("/privacy/ack"), ({ request }) => {
    const profile = findCaller(request);
    if (profile) profiles.saveRows({ ...profile, has_accepted_privacy_notice: true });
    return replyWithRow(PRIVACY_NOTICE);
  }),
  http.post<never, PrivacyNoticePublicationRequest>(buildApiUrl("/privacy/notices"), async ({ request }) =>
    replyWithRow({ ...PRIVACY_NOTICE, ...(await request.json()) } satisfies PrivacyNotice),
  ),
  http.post(buildApiUrl("/auth/password-code"), replyWithNoContent),
  http.post<never, PasswordCodeRedemptionRequest>(buildApiUrl("/auth/password"), async ({ request }) =>
    replyWithTokens(toProfileId((await request.json()).email)),
  ),
  http.post(buildApiUrl("/me/password"), ({ request }) => replyWithTokens(findCaller(request)?.id)),
];
