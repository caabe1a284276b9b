import { buildSegment } from "../../../../../../dev/in-memory-api/journey-samples";
import { buildNewSegmentValues, buildSegmentValues, segmentSchema } from "./segment-form";

const SEGMENT = buildSegment();

test("a new segment starts where and when the previous one ends", () => {
  const values = buildNewSegmentValues(SEGMENT);

  expect(values.origin).toBe(SEGMENT.destination);
  expect(Date.parse(values.planned_start_at)).toBe(Date.parse(SEGMENT.planned_end_at));
});

test("typed text is converted to the API's values", () => {
  const values = { ...buildSegmentValues(SEGMENT), planned_quantity: "12,5", weight_kg: "" };

  expect(segmentSchema.parse(values)).toMatchObject({ planned_quantity: "12.5", weight_kg: null });
});

test.each([
  ["origin", null],
  ["destination", SEGMENT.origin],
  ["cargo", " "],
  ["planned_quantity", "0"],
  ["quantity_unit", ""],
  ["weight_kg", "1.5"],
  ["planned_end_at", SEGMENT.planned_start_at],
])("an invalid %s gets an error on that field alone", (name, value) => {
  const result = segmentSchema.safeParse({ ...buildSegmentValues(SEGMENT), [name]: value });

  expect(result.error?.issues.map((issue) => issue.path)).toEqual([[name]]);
});
