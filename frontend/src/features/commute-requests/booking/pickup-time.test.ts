import { setCompanyTimeZone } from "@/utils/company-time";

import {
  findPickupTimeError,
  listBookableDates,
  suggestPickupAt,
  suggestRepeatPickupAt,
  suggestReturnPickupAt,
} from "./pickup-time";

/** `dayAndTime` is a day of January 2027 and a company time, such as "08T07:42". */
function parseInstant(dayAndTime: string) {
  return new Date(`2027-01-${dayAndTime}+05:30`);
}

const NOW = parseInstant("08T07:42");

beforeAll(() => setCompanyTimeZone("Asia/Kolkata"));

test.each([
  ["08T08:41", "Choose a time at least 1 hour from now."],
  ["08T08:42", undefined],
  ["22T07:42", undefined],
  ["22T07:43", "Choose a time within the next 14 days."],
])("a pickup at %s gives the error %s", (pickupAt, expectedError) => {
  expect(findPickupTimeError(parseInstant(pickupAt), NOW)).toBe(expectedError);
});

test("today is not bookable in its last hour", () => {
  const dates = listBookableDates(parseInstant("08T23:10"));

  expect([dates[0], dates.at(-1)]).toEqual(["2027-01-09", "2027-01-22"]);
});

test.each([
  ["08T07:42", "08T09:00"],
  ["08T08:00", "08T09:15"],
  ["08T21:00", "09T07:30"],
  ["08T02:00", "08T07:30"],
])("at %s the default pickup is %s", (now, expected) => {
  expect(suggestPickupAt(parseInstant(now))).toEqual(parseInstant(expected));
});

test.each([
  ["05T17:30", "08T17:30"],
  ["05T08:00", "09T08:00"],
  ["12T10:00", "12T10:00"],
])("a ride at %s is repeated at %s", (sourceAt, expected) => {
  expect(suggestRepeatPickupAt(parseInstant(sourceAt), NOW)).toEqual(parseInstant(expected));
});

test.each([
  ["11T07:30", "11T17:30"],
  ["11T18:00", "12T07:30"],
  ["05T07:30", "08T09:00"],
])("the return of a ride at %s is at %s", (outboundAt, expected) => {
  expect(suggestReturnPickupAt(parseInstant(outboundAt), NOW)).toEqual(parseInstant(expected));
});
