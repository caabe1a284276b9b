import { Fragment, type ReactElement } from "react";
import { Line, Text as SvgText } from "react-native-svg";

import { colors, fonts, spacing } from "@/theme";
import { formatNumber } from "@/utils/format-text";

import type { AxisTicks, ChartPoint, ChartScale, PlotArea } from "./chart-geometry";

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 7.5;
const LABEL_STYLE = { fill: colors.tertiary, fontFamily: fonts.regular, fontSize: FONT_SIZE };

/** Returns the part of the drawing that the axis labels leave for the data. */
export function getPlotArea(width: number, height: number, [, , maxTick]: AxisTicks): PlotArea {
  const left = formatNumber(maxTick).length * CHARACTER_WIDTH + spacing.sm;
  return { left, right: width - spacing.xs, top: spacing.sm, bottom: height - spacing.xl };
}

interface ChartAxesProps {
  points: readonly ChartPoint[];
  ticks: AxisTicks;
  scale: ChartScale;
}

export function ChartAxes({ points, ticks, scale }: ChartAxesProps): ReactElement {
  const lastIndex = points.length - 1;
  const labelledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];

  function renderPointLabel({ label, axisLabel = label }: ChartPoint, index: number): ReactElement {
    const halfWidth = (axisLabel.length * CHARACTER_WIDTH) / 2;
    const x = Math.min(Math.max(scale.getX(index), scale.left + halfWidth), scale.right - halfWidth + spacing.xs);
    return (
      <SvgText key={index} {...LABEL_STYLE} x={x} y={scale.bottom + FONT_SIZE + spacing.sm} textAnchor="middle">
        {axisLabel}
      </SvgText>
    );
  }

  return (
    <>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line x1={scale.left} x2={scale.right} y1={scale.getY(tick)} y2={scale.getY(tick)} stroke={colors.border} />
          <SvgText {...LABEL_STYLE} x={scale.left - spacing.sm} y={scale.getY(tick) + FONT_SIZE / 3} textAnchor="end">
            {formatNumber(tick)}
          </SvgText>
        </Fragment>
      ))}
      {points.map((point, index) => labelledIndexes.includes(index) && renderPointLabel(point, index))}
    </>
  );
}
