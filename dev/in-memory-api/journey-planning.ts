import { http, type DefaultBodyType, type HttpHandler } from "msw";

import type {
  Journey,
  JourneyAssignmentRequest,
  JourneyCancellationRequest,
  JourneyCounts,
  JourneyCreateRequest,
  JourneyDraftRequest,
  JourneyStatus,
  SegmentCorrectionCreateRequest,
} from "@/api/generated";

import { DRIVER, locations, vehicles } from "./company";
import { buildJourney, buildSegment, buildSegmentEvent, journeys } from "./journey-samples";
import { buildApiUrl, replyWithNoContent, replyWithPage, replyWithRow } from "./replies";

function buildAssignment(request: Omit<JourneyDraftRequest, "segments">): Pick<Journey, "vehicle" | "driver"> {
  return { vehicle: vehicles.findRow(request.vehicle_id) ?? null, driver: request.driver_id ? DRIVER : null };
}

function saveDraft({ id, ...request }: JourneyCreateRequest): Response {
  const segments = request.segments.map(({ origin_id, destination_id, ...plan }, index) =>
    buildSegment({
      ...plan,
      id: `${id}-${index}`,
      sequence: index + 1,
      origin: locations.findRow(origin_id),
      destination: locations.findRow(destination_id),
    }),
  );
  const draft = buildJourney({ ...buildAssignment(request), id, segments, status: "draft", sent_at: null });
  journeys.saveRows(draft);
  return replyWithRow(draft);
}

function buildActionHandler<Body extends DefaultBodyType>(
  action: string,
  buildChanges: (body: Body) => Partial<Journey>,
): HttpHandler {
  return http.post(buildApiUrl(`/journeys/:id/${action}`), async ({ params, request }) => {
    const body: Body = JSON.parse((await request.text()) || "{}");
    const journey = journeys.findRow(params.id);
    if (journey) journeys.saveRows({ ...journey, ...buildChanges(body) });
    return replyWithRow(journeys.findRow(params.id));
  });
}

function countJourneys(status: JourneyStatus): number {
  return journeys.listRows().filter((journey) => journey.status === status).length;
}

export const journeyPlanningHandlers = [
  http.get(buildApiUrl("/journeys"), ({ request }) => {
    const isOpen = new URL(request.url).searchParams.has("is_open");
    return replyWithPage(
      journeys.listRows().filter(({ status }) => !isOpen || status === "dispatched" || status === "in_progress"),
    );
  }),
  http.get(buildApiUrl("/journeys/counts"), () =>
    replyWithRow({
      draft_count: countJourneys("draft"),
      dispatched_count: countJourneys("dispatched"),
      in_progress_count: countJourneys("in_progress"),
      attention_required_count: journeys.listRows().filter((journey) => journey.is_attention_required).length,
    } satisfies JourneyCounts),
  ),
  http.get(buildApiUrl("/journeys/:id"), ({ params }) => replyWithRow(journeys.findRow(params.id))),
  http.post<never, JourneyCreateRequest>(buildApiUrl("/journeys"), async ({ request }) =>
    saveDraft(await request.json()),
  ),
  http.put<{ id: string }, JourneyDraftRequest>(buildApiUrl("/journeys/:id"), async ({ params, request }) =>
    saveDraft({ ...(await request.json()), id: params.id }),
  ),
  http.delete(buildApiUrl("/journeys/:id"), replyWithNoContent),
  buildActionHandler("send", () => ({ status: "dispatched" })),
  buildActionHandler("review", () => ({ is_review_required: false })),
  buildActionHandler<JourneyAssignmentRequest>("reassign", buildAssignment),
  buildActionHandler<JourneyCancellationRequest>("cancel", ({ reason }) => ({
    status: "cancelled",
    cancellation_reason: reason,
  })),
  http.post<never, SegmentCorrectionCreateRequest>(buildApiUrl("/segments/:id/corrections"), async ({ request }) => {
    const { reason, ...values } = await request.json();
    return replyWithRow(buildSegmentEvent({ ...values, remark: reason, author_role: "planner" }));
  }),
];
