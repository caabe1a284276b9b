import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { BarChart } from "./bar-chart";
import { buildAxisTicks, buildScale, splitAtGaps } from "./chart-geometry";
import { LineChart } from "./line-chart";

function buildPoints(...values: (number | null)[]) {
  return values.map((value, index) => ({ label: `${index + 1} Jan`, value }));
}

async function tapChart(x: number) {
  fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 330 } } });
  // GestureDetector registers the callbacks of a new render asynchronously.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x }));
  act(() => fireGestureHandler(getByGestureTestId("chart-tap"), events));
}

test.each([
  { values: [40, 171], expected: [0, 100, 200] },
  { values: [7], expected: [0, 4, 8] },
  { values: [0], expected: [0, 1, 2] },
  { values: [2.9], expected: [0, 2, 4] },
])("the axis for $values has round ticks from 0", ({ values, expected }) => {
  expect(buildAxisTicks(values)).toEqual(expected);
});

test.each([
  { values: [88, 97], expected: [80, 90, 100] },
  { values: [100], expected: [90, 95, 100] },
  { values: [0, 50], expected: [0, 50, 100] },
])("the axis for $values with maxValue 100 ends at 100", ({ values, expected }) => {
  expect(buildAxisTicks(values, 100)).toEqual(expected);
});

test("null splits a line, and 0 does not", () => {
  const runs = splitAtGaps(buildPoints(5, 0, null, 7));

  expect(runs.map((run) => run.map(({ index }) => index))).toEqual([[0, 1], [3]]);
});

test("a touch outside the plot area selects the nearest end", () => {
  const scale = buildScale({ left: 30, right: 330, top: 0, bottom: 100 }, 3, [0, 1, 2]);

  expect([scale.findNearestIndex(0), scale.findNearestIndex(400)]).toEqual([0, 2]);
});

test("the latest value is selected at first", () => {
  render(<LineChart title="Rate" unit="%" points={buildPoints(90, 95, null)} />);

  expect(screen.getByText("2 Jan · 95%")).toBeVisible();
});

test("a tap shows the value of the nearest point", async () => {
  render(<BarChart title="Requests" points={buildPoints(12, 30, 8)} />);

  await tapChart(150);

  expect(screen.getByText("2 Jan · 30")).toBeVisible();
});

test("a tap on a gap shows No data", async () => {
  render(<LineChart title="Rate" points={buildPoints(90, null, 80)} />);

  await tapChart(180);

  expect(screen.getByText("2 Jan · No data")).toBeVisible();
});

test.each([
  { values: [90, 80, 95, 85], expected: "Rate: lowest 80%, 2 Jan; highest 95%, 3 Jan; latest 85%, 4 Jan" },
  { values: [null, 80], expected: "Rate: 80%, 2 Jan" },
  { values: [null], expected: "Rate: No data" },
  { values: [], expected: "Rate: No data" },
])("screen readers get a summary of $values", async ({ values, expected }) => {
  render(<LineChart title="Rate" unit="%" points={buildPoints(...values)} />);

  expect(await screen.findByRole("img")).toHaveAccessibleName(expected);
});
