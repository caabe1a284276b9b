import { buildCampaign } from "../../../../dev/in-memory-api/campaigns";
import { describeTiming, getCoveragePercent, getStatusPill } from "./labels";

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
