import { buildQueuedRequest, buildSuggestion } from "../../../../../dev/in-memory-api/planning-samples";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";
import { buildSuggestionValues } from "./suggestion-values";

const NOW = new Date(buildTimestamp("07:42"));
const CANCELLED_REQUEST = buildQueuedRequest({ id: "cancelled", status: "cancelled" });

test("a current suggestion keeps its stop times", () => {
  const { stops } = buildSuggestionValues(buildSuggestion(), NOW);

  expect(stops.map((stop) => stop.planned_at)).toEqual([buildTimestamp("09:00"), buildTimestamp("09:20")]);
});

test("a suggestion whose start has passed leaves its stops to the server", () => {
  const suggestion = buildSuggestion({ planned_start_at: buildTimestamp("07:41") });

  expect(buildSuggestionValues(suggestion, NOW).stops).toEqual([]);
});

test("a cancelled request is left out together with the stops planned for it", () => {
  const suggestion = buildSuggestion({ requests: [buildQueuedRequest({ id: "waiting" }), CANCELLED_REQUEST] });

  expect(buildSuggestionValues(suggestion, NOW)).toMatchObject({ request_ids: ["waiting"], stops: [] });
});

test("a suggestion without any waiting request keeps its requests", () => {
  const suggestion = buildSuggestion({ requests: [CANCELLED_REQUEST] });

  expect(buildSuggestionValues(suggestion, NOW).request_ids).toEqual(["cancelled"]);
});
