import type { ReactElement } from "react";
import { Circle, Line, Path } from "react-native-svg";

import { colors } from "@/theme";

import { ChartFrame, type ChartProps } from "./chart-frame";
import { splitAtGaps, type ChartScale, type IndexedValue } from "./chart-geometry";

interface LineChartProps extends ChartProps {
  /** The highest possible value, such as 100 for a score. The axis then ends there and need not start at 0. */
  maxValue?: number;
}

interface ShapeProps {
  scale: ChartScale;
  color: string;
}

function LineRun({ run, scale, color }: ShapeProps & { run: IndexedValue[] }): ReactElement | null {
  const [first] = run;
  if (!first) return null;
  const startX = scale.getX(first.index);
  if (run.length === 1) return <Circle cx={startX} cy={scale.getY(first.value)} r={2.5} fill={color} />;

  const linePath = `M${run.map(({ index, value }) => `${scale.getX(index)} ${scale.getY(value)}`).join("L")}`;
  return (
    <>
      <Path d={`${linePath}V${scale.bottom}H${startX}Z`} fill={color} fillOpacity={0.12} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </>
  );
}

function SelectionMarker({
  index,
  value,
  scale,
  color,
}: ShapeProps & { index: number; value: number | null }): ReactElement {
  const x = scale.getX(index);
  return (
    <>
      <Line x1={x} x2={x} y1={scale.top} y2={scale.bottom} stroke={color} strokeOpacity={0.4} strokeDasharray="3 3" />
      {value !== null && (
        <Circle cx={x} cy={scale.getY(value)} r={5} fill={color} stroke={colors.surface} strokeWidth={2} />
      )}
    </>
  );
}

export function LineChart(props: LineChartProps): ReactElement {
  const { points } = props;
  return (
    <ChartFrame
      {...props}
      renderSeries={({ selectedIndex, ...shapeProps }) => (
        <>
          {splitAtGaps(points).map((run, index) => (
            <LineRun key={index} run={run} {...shapeProps} />
          ))}
          <SelectionMarker index={selectedIndex} value={points[selectedIndex]?.value ?? null} {...shapeProps} />
        </>
      )}
    />
  );
}
