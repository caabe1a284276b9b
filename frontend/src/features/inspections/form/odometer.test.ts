import { getOdometerWarning, parseOdometerKm } from "./odometer";

const VEHICLE = { odometer_km: 10_000, odometer_read_at: "2027-01-05T09:00:00+01:00" };
const ONE_HOUR_LATER = "2027-01-05T09:00:00Z";
const THREE_DAYS_LATER = "2027-01-08T08:00:00Z";

test.each(["84210", "84,210", "84.210", " 84 210 "])("parses %p as whole kilometres", (text) => {
  expect(parseOdometerKm(text)).toBe(84_210);
});

test.each(["", "-5", "84210.5", "84,21", "12345678", "1e5"])("rejects the reading %p", (text) => {
  expect(parseOdometerKm(text)).toBeNull();
});

test.each([
  [10_000, ONE_HOUR_LATER],
  [12_000, ONE_HOUR_LATER],
  [16_000, THREE_DAYS_LATER],
])("%d km at %s needs no confirmation", (odometerKm, readAt) => {
  expect(getOdometerWarning(odometerKm, readAt, VEHICLE)).toBeNull();
});

test("a reading below the last one needs confirmation", () => {
  expect(getOdometerWarning(9999, THREE_DAYS_LATER, VEHICLE)).toBe(
    "9,999 km is 1 km below the last reading of 10,000 km.",
  );
});

test("more than 2,000 km a day needs confirmation", () => {
  expect(getOdometerWarning(16_001, THREE_DAYS_LATER, VEHICLE)).toContain("6,001 km above");
});

test("a vehicle's first reading needs no confirmation", () => {
  expect(getOdometerWarning(900_000, ONE_HOUR_LATER, { odometer_km: null, odometer_read_at: null })).toBeNull();
});
