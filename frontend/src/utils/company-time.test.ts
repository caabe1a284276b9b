import { fromWallClock, setCompanyTimeZone, toCalendarDate } from "./company-time";
import { formatTime } from "./format-time";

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
