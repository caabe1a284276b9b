import { setCompanyTimeZone } from "@/utils/company-time";

import { buildTimestamp } from "../../../../../dev/in-memory-api/timestamps";
import { ALL_DAY, formatTimeWindow, listTimeWindows, type QueueFilter } from "./queue-filter";

function listLabelsAt(time: string, filter: QueueFilter) {
  return listTimeWindows(filter, new Date(buildTimestamp(time))).map(formatTimeWindow);
}

beforeEach(() => setCompanyTimeZone("Asia/Kolkata"));

test("today omits the windows that have ended", () => {
  expect(listLabelsAt("14:00", { date: "2027-01-08", ...ALL_DAY })).toEqual(["All day", "14–18", "18–24"]);
});

test("a selected window stays after it has ended", () => {
  expect(listLabelsAt("14:00", { date: "2027-01-08", startHour: 10, endHour: 14 })).toContain("10–14");
});

test("another date has the early windows", () => {
  expect(listLabelsAt("14:00", { date: "2027-01-09", ...ALL_DAY })).toContain("00–06");
});
