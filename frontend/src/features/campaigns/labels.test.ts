import { buildCampaign } from "../../../../dev/in-memory-api/campaigns";
import { describeTiming, formatWindow, getCoveragePercent, getStatusPill } from "./labels";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T07:42:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-04", "2027-01-15", "4–15 January"],
  ["2027-01-04", "2027-01-04", "4 January"],
  ["2027-01-28", "2027-02-03", "28 Jan – 3 Feb"],
  ["2026-03-01", "2026-03-09", "1–9 March 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"],
])("formatWindow formats %s to %s as %s", (start_date, end_date, expected) => {
  expect(formatWindow({ start_date, end_date })).toBe(expected);
});

test.each([
  [0, 0, 0],
  [1, 1200, 1],
  [18, 24, 75],
  [1199, 1200, 99],
  [24, 24, 100],
])("coverage of %d in %d is %d percent", (inspected_count, target_count, expected) => {
  expect(getCoveragePercent(buildCampaign({ inspected_count, target_count }))).toBe(expected);
});

test.each([
  [{ remaining_day_count: 1 }, "1 day left in the window"],
  [{ remaining_day_count: 0 }, "Last day of the window"],
  [{ has_started: false }, "Starts on Mon 4 Jan"],
  [{ status: "ended", remaining_day_count: 0 }, "Ended on Fri 15 Jan"],
])("describeTiming describes %j as %s", (overrides, expected) => {
  const { value, caption } = describeTiming(buildCampaign(overrides));

  expect(`${value} ${caption}`).toBe(expected);
});

test("a published campaign is labelled Scheduled before its start date", () => {
  expect(getStatusPill(buildCampaign({ has_started: false })).label).toBe("Scheduled");
});
