import {
  describeDifference,
  describePlanDeviation,
  formatQuantity,
  isOffPlan,
  parseQuantity,
  stepQuantity,
} from "./quantity";

test.each([
  ["12,5", "12.5"],
  ["12.5", "12.5"],
  [" 040 ", "40"],
  [",5", "0.5"],
  ["12.", "12"],
  ["0", "0"],
  ["0,125", "0.125"],
  ["1.125", "1.125"],
  ["1200,125", "1200.125"],
  ["999999999.999", "999999999.999"],
])("parseQuantity reads %j as %s", (text, expected) => {
  expect(parseQuantity(text)).toEqual({ quantity: expected });
});

test.each([
  ["", "Enter the quantity."],
  ["1,200", "Do you mean 1200 or 1.2?"],
  ["1.2345", "Use at most 3 decimal places."],
  ["1000000000", "This quantity is too large."],
  ...["-1", "1e3", ".", "1,200.5", "1 200", "ten"].map((text) => [text, "Enter a number such as 1200 or 12.5."]),
])("parseQuantity rejects %j", (text, expected) => {
  expect(parseQuantity(text)).toEqual({ errorMessage: expected });
});

test.each([
  ["2.1", "2", false],
  ["1.9", "2", false],
  ["2.101", "2", true],
  ["95", "100", false],
  ["94.9", "100", true],
  ["0", "0.001", true],
])("isOffPlan(%s, planned %s) is %s", (quantity, plannedQuantity, expected) => {
  expect(isOffPlan(quantity, plannedQuantity)).toBe(expected);
});

test.each([
  ["40", "40", "As planned"],
  ["36", "40", "10% below plan"],
  ["2.1", "2", "5% above plan"],
  ["105.001", "100", "5.1% above plan"],
])("%s of a planned %s reads %j", (quantity, plannedQuantity, expected) => {
  expect(describePlanDeviation(quantity, plannedQuantity)).toBe(expected);
});

test.each([
  ["0.1", "0.3", "0.2 short"],
  ["122", "120", "2 over"],
  ["2.50", "2.5", null],
])("describeDifference(%s, expected %s) is %j", (quantity, expectedQuantity, expected) => {
  expect(describeDifference(quantity, expectedQuantity)).toBe(expected);
});

test.each([
  ["40", -1, "40", "39"],
  ["0.2", 1, "2.5", "0.3"],
  ["0.5", -1, "40", "0"],
])("stepQuantity(%s, %i, planned %s) is %s", (quantity, stepCount, plannedQuantity, expected) => {
  expect(stepQuantity(quantity, stepCount, plannedQuantity)).toBe(expected);
});

test("formatQuantity writes no thousands separator or trailing zero", () => {
  expect(formatQuantity("1200.500", "kg")).toBe("1200.5 kg");
});
