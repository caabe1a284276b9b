export interface ChartPoint {
  /** Names the point beside its value, such as "Thu 7 Jan". */
  label: string;
  /** A shorter name for the axis, such as "7 Jan". Defaults to `label`. */
  axisLabel?: string;
  /** Null means no data, and leaves a gap. */
  value: number | null;
}

/** The bottom, middle and top of the value axis. */
export type AxisTicks = [number, number, number];

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Converts indexes and values to coordinates. Each point is centred in a band of equal width. */
export interface ChartScale extends PlotArea {
  bandWidth: number;
  getX(index: number): number;
  getY(value: number): number;
  findNearestIndex(x: number): number;
}

export interface IndexedValue {
  index: number;
  value: number;
}

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MIN_CAPPED_STEP = 5;

/** Returns the smallest round integer that is at least `minStep`. */
function roundStepUp(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= minStep) ?? 10 * magnitude;
}

/** The axis starts at 0. With `maxValue`, it ends there instead and starts just below the lowest value. */
export function buildAxisTicks(values: number[], maxValue?: number): AxisTicks {
  if (maxValue === undefined) {
    const step = roundStepUp(Math.max(0, ...values) / 2);
    return [0, step, 2 * step];
  }
  const valueRange = maxValue - Math.min(maxValue, ...values);
  const step = Math.min(roundStepUp(Math.ceil(valueRange / 2 / MIN_CAPPED_STEP) || 1) * MIN_CAPPED_STEP, maxValue / 2);
  return [maxValue - 2 * step, maxValue - step, maxValue];
}

export function buildScale(area: PlotArea, pointCount: number, [minValue, , maxValue]: AxisTicks): ChartScale {
  const bandWidth = (area.right - area.left) / pointCount;
  return {
    ...area,
    bandWidth,
    getX: (index) => area.left + (index + 0.5) * bandWidth,
    getY: (value) => area.bottom - ((value - minValue) / (maxValue - minValue)) * (area.bottom - area.top),
    findNearestIndex: (x) => Math.min(Math.max(Math.floor((x - area.left) / bandWidth), 0), pointCount - 1),
  };
}

export function listIndexedValues(points: readonly ChartPoint[]): IndexedValue[] {
  return points.flatMap(({ value }, index) => (value === null ? [] : [{ index, value }]));
}

/** Returns the runs of consecutive points that have a value. */
export function splitAtGaps(points: readonly ChartPoint[]): IndexedValue[][] {
  const runs: IndexedValue[][] = [];
  for (const indexedValue of listIndexedValues(points)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1)?.index === indexedValue.index - 1) lastRun.push(indexedValue);
    else runs.push([indexedValue]);
  }
  return runs;
}
