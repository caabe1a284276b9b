import { delay, http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { getFaultReply, type ApiFault } from "../api-faults";
import { accountHandlers } from "./accounts";
import { adminHandlers } from "./admin";
import { analyticsHandlers } from "./analytics";
import { campaignHandlers } from "./campaigns";
import { checklistHandlers } from "./checklists";
import { resetCollections } from "./collection";
import { commuteRequestHandlers } from "./commute-requests";
import { companyHandlers } from "./company";
import { drivingHandlers } from "./driving";
import { importHandlers } from "./imports";
import { inspectionHandlers } from "./inspections";
import { journeyPlanningHandlers } from "./journey-planning";
import { notificationHandlers } from "./notifications";
import { planningHandlers } from "./planning";
import { buildApiUrl } from "./replies";
import { segmentHandlers } from "./segments";

interface ReceivedRequest {
  method: string;
  /** Without the /api/v1 prefix. */
  path: string;
  query: Record<string, string>;
  body: unknown;
}

let apiFault: ApiFault = "none";
let receivedRequests: ReceivedRequest[] = [];

const faultHandler = http.all(buildApiUrl("/*"), async ({ request }) => {
  if (apiFault === "offline") return HttpResponse.error();
  if (apiFault === "timeout") await delay("infinite");
  const reply = getFaultReply(apiFault, request.method);
  return reply ? HttpResponse.json(reply.body, { status: reply.status }) : undefined;
});

const recordingHandler = http.all(buildApiUrl("/*"), async ({ request }) => {
  const { pathname, searchParams } = new URL(request.url);
  const body: unknown = await request
    .clone()
    .json()
    .catch(() => undefined);
  receivedRequests.push({
    method: request.method,
    path: pathname.replace("/api/v1", ""),
    query: Object.fromEntries(searchParams),
    body,
  });
});

/** An API that stores and returns records. It repeats none of the server's rules. */
export const inMemoryApi = setupServer(
  faultHandler,
  recordingHandler,
  ...planningHandlers,
  ...drivingHandlers,
  ...commuteRequestHandlers,
  ...segmentHandlers,
  ...journeyPlanningHandlers,
  ...inspectionHandlers,
  ...campaignHandlers,
  ...checklistHandlers,
  ...analyticsHandlers,
  ...adminHandlers,
  ...importHandlers,
  ...notificationHandlers,
  ...accountHandlers,
  ...companyHandlers,
);

export function setApiFault(fault: ApiFault): void {
  apiFault = fault;
}

export function listReceivedRequests(method: string, path: string): ReceivedRequest[] {
  return receivedRequests.filter((request) => request.method === method && request.path === path);
}

export function resetInMemoryApi(): void {
  apiFault = "none";
  receivedRequests = [];
  resetCollections();
  inMemoryApi.resetHandlers();
}
