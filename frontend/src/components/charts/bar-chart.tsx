import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { ChartFrame, type ChartProps } from "./chart-frame";
import { listIndexedValues } from "./chart-geometry";

const BAR_WIDTH_FRACTION = 0.66;
const MAX_BAR_WIDTH = 32;
// A value of 0 keeps a visible bar, which distinguishes it from no data.
const MIN_BAR_HEIGHT = 2;

export function BarChart(props: ChartProps): ReactElement {
  return (
    <ChartFrame
      {...props}
      renderSeries={({ scale, color, selectedIndex }) => {
        const width = Math.min(scale.bandWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
        return listIndexedValues(props.points).map(({ index, value }) => {
          const height = Math.max(scale.bottom - scale.getY(value), MIN_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={scale.getX(index) - width / 2}
              y={scale.bottom - height}
              width={width}
              height={height}
              rx={Math.min(3, width / 2, height / 2)}
              fill={color}
              fillOpacity={index === selectedIndex ? 1 : 0.5}
            />
          );
        });
      }}
    />
  );
}
