import { fromWallClock, setCompanyTimeZone, toCalendarDate } from "./company-time";
import { formatDateTime, formatDuration, formatTime } from "./format-time";

afterEach(() => jest.useRealTimers());

test("an instant just after company midnight belongs to the next date", () => {
  setCompanyTimeZone("Asia/Kolkata");

  expect(toCalendarDate("2027-02-16T18:30:00Z")).toBe("2027-02-17");
  expect(formatTime("2027-02-16T18:30:00Z")).toBe("00:00");
});

test.each([
  ["2027-03-14", "01:30", "2027-03-14T06:30:00.000Z"],
  ["2027-03-14", "03:30", "2027-03-14T07:30:00.000Z"],
  ["2027-11-07", "03:00", "2027-11-07T08:00:00.000Z"],
])("%s %s beside a daylight-saving change is %s", (date, time, expectedInstant) => {
  setCompanyTimeZone("America/New_York");

  expect(fromWallClock(date, time).toISOString()).toBe(expectedInstant);
});

test.each([
  ["2027-01-08T23:59:00+05:30", "Today 23:59"],
  ["2027-01-09T00:01:00.123456+05:30", "Tomorrow 00:01"],
  ["2027-01-11T07:30:00+05:30", "Mon 11 Jan 07:30"],
  ["2026-01-11T07:30:00+05:30", "11 Jan 2026 07:30"],
])("%s is shown as %s", (instant, expectedText) => {
  jest.useFakeTimers({ now: new Date("2027-01-08T23:00:00+05:30") });
  setCompanyTimeZone("Asia/Kolkata");

  expect(formatDateTime(instant)).toBe(expectedText);
});

test.each([
  [34, "34 min"],
  [59.7, "1 h"],
  [75, "1 h 15 min"],
])("%d minutes are shown as %s", (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});
