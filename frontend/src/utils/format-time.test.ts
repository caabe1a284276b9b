import { setCompanyTimeZone } from "./company-time";
import { formatDateRange, formatDateTime, formatDuration } from "./format-time";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T23:00:00+05:30") });
  setCompanyTimeZone("Asia/Kolkata");
});
afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-08T23:59:00+05:30", "Today 23:59"],
  ["2027-01-09T00:01:00.123456+05:30", "Tomorrow 00:01"],
  ["2027-01-11T07:30:00+05:30", "Mon 11 Jan 07:30"],
  ["2026-01-11T07:30:00+05:30", "11 Jan 2026 07:30"],
])("%s is shown as %s", (instant, expectedText) => {
  expect(formatDateTime(instant)).toBe(expectedText);
});

test.each([
  [34, "34 min"],
  [59.7, "1 h"],
  [75, "1 h 15 min"],
])("%d minutes are shown as %s", (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});

test.each([
  ["2026-12-26", "2027-01-08", "26 Dec – 8 Jan"],
  ["2027-01-02", "2027-01-08", "2–8 Jan"],
  ["2027-01-08", "2027-01-08", "8 Jan"],
  ["2026-01-09", "2027-01-08", "9 Jan 2026 – 8 Jan 2027"],
])("the range from %s to %s is formatted as %s", (start_date, end_date, expected) => {
  expect(formatDateRange({ start_date, end_date })).toBe(expected);
});
