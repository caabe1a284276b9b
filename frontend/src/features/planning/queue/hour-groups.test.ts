import { setCompanyTimeZone } from "@/utils/company-time";

import { buildQueuedRequest } from "../../../../../dev/in-memory-api/planning-samples";
import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";
import { groupRequestsByHour } from "./hour-groups";

const DATE = "2027-01-08";

function buildRequestAt(time: string, overrides = {}) {
  return buildQueuedRequest({ pickup_at: buildTimestamp(time), ...overrides });
}

beforeEach(() => setCompanyTimeZone("Asia/Kolkata"));

test("requests are grouped by the hour of the company's clock", () => {
  const commuteRequests = [buildRequestAt("09:05"), buildRequestAt("09:55"), buildRequestAt("10:00")];

  const groups = groupRequestsByHour(commuteRequests, [], DATE);

  expect(groups.map((group) => [group.title, group.commuteRequests.length])).toEqual([
    ["09:00", 2],
    ["10:00", 1],
  ]);
});

test("a returned request is not grouped with the other requests of its hour", () => {
  const commuteRequests = [
    buildRequestAt("09:30", { is_returned: true }),
    buildRequestAt("08:00"),
    buildRequestAt("09:00"),
  ];

  const groups = groupRequestsByHour(commuteRequests, [], DATE);

  expect(groups.map((group) => group.title)).toEqual(["Priority · 09:00", "08:00", "09:00"]);
});

test("an hour's total includes the rows that are not loaded", () => {
  const hour = { is_priority: false, starts_at: buildTimestamp("09:00"), request_count: 80, passenger_count: 120 };

  const [group] = groupRequestsByHour([buildRequestAt("09:05")], [hour], DATE);

  expect(group?.passengerCount).toBe(120);
});
