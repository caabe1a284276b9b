import { formatNumber, joinDetails } from "@/utils/format-text";

import { listIndexedValues, type ChartPoint, type IndexedValue } from "./chart-geometry";

export const NO_DATA_TEXT = "No data";

/** "94.5%", or "No data" for null. */
export function formatValue(value: number | null, unit = ""): string {
  return value === null ? NO_DATA_TEXT : formatNumber(value) + unit;
}

/** "Thu 7 Jan · 171" */
export function describePoint({ label, value }: ChartPoint, unit?: string): string {
  return joinDetails(label, formatValue(value, unit));
}

/** Returns what a screen reader says in place of the drawing. */
export function summarizeChart(title: string, points: readonly ChartPoint[], unit?: string): string {
  const values = listIndexedValues(points);
  const latest = values.at(-1);
  if (!latest) return `${title}: ${NO_DATA_TEXT}`;

  const describeValue = ({ index, value }: IndexedValue): string =>
    `${formatValue(value, unit)}, ${points[index]?.label}`;
  if (values.length === 1) return `${title}: ${describeValue(latest)}`;

  const minimum = values.reduce((first, second) => (second.value < first.value ? second : first));
  const maximum = values.reduce((first, second) => (second.value > first.value ? second : first));
  return `${title}: lowest ${describeValue(minimum)}; highest ${describeValue(maximum)}; latest ${describeValue(latest)}`;
}
