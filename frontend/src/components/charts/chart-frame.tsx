import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import { colors, radius, spacing, typography, type Tone } from "@/theme";

import { Icon } from "../icon";
import { Column, Row } from "../layout";
import { Text } from "../text";
import { ChartAxes, getPlotArea } from "./chart-axes";
import { buildAxisTicks, buildScale, listIndexedValues, type ChartPoint, type ChartScale } from "./chart-geometry";
import { describePoint, NO_DATA_TEXT, summarizeChart } from "./chart-text";

const DEFAULT_HEIGHT = 132;

export interface ChartProps {
  /** Starts the summary for screen readers. It is not drawn. */
  title: string;
  /** Oldest first, at equal intervals. */
  points: readonly ChartPoint[];
  /** Drawn above the chart, to the left of the selected value. */
  header?: ReactNode;
  tone?: Tone;
  /** Appended to each value, such as "%" or " points". */
  unit?: string;
  height?: number;
}

interface ChartFrameProps extends ChartProps {
  maxValue?: number;
  renderSeries(series: { scale: ChartScale; color: string; selectedIndex: number }): ReactNode;
}

/** Draws the axes and the selected value. The latest value is selected until the user touches another. */
export function ChartFrame({
  title,
  points,
  header,
  tone = "accent",
  unit,
  height = DEFAULT_HEIGHT,
  maxValue,
  renderSeries,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  // A label, unlike an index, still identifies the same point after `points` changes.
  const [touchedLabel, setTouchedLabel] = useState<string>();

  const values = listIndexedValues(points);
  const ticks = buildAxisTicks(
    values.map(({ value }) => value),
    maxValue,
  );
  const scale = buildScale(getPlotArea(width, height, ticks), points.length, ticks);
  const touchedIndex = points.findIndex((point) => point.label === touchedLabel);
  const selectedIndex = touchedIndex === -1 ? (values.at(-1)?.index ?? -1) : touchedIndex;
  const selectedPoint = values.length > 0 ? points[selectedIndex] : undefined;

  const selectPoint = ({ x }: { x: number }): void => setTouchedLabel(points[scale.findNearestIndex(x)]?.label);
  const gesture = Gesture.Race(
    // A vertical drag fails the gesture, so that the screen scrolls.
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.sm, spacing.sm])
      .failOffsetY([-spacing.sm, spacing.sm])
      .onUpdate(selectPoint),
    Gesture.Tap().runOnJS(true).withTestId("chart-tap").onStart(selectPoint),
  );

  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-end" isWrapping>
        {header}
        {selectedPoint && (
          <Text variant="caption" color={tone} style={styles.selectedValue}>
            {describePoint(selectedPoint, unit)}
          </Text>
        )}
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summarizeChart(title, points, unit)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          {values.length === 0 && (
            <Column gap="xs" align="center" justify="center" isFlexible style={styles.emptyPlot}>
              <Icon name="analytics-outline" size={28} color="tertiary" />
              <Text variant="caption">{`${NO_DATA_TEXT} in this period`}</Text>
            </Column>
          )}
          {values.length > 0 && width > 0 && (
            <Svg width={width} height={height} style={styles.drawing}>
              <ChartAxes points={points} ticks={ticks} scale={scale} />
              {renderSeries({ scale, color: colors[tone], selectedIndex })}
            </Svg>
          )}
        </View>
      </GestureDetector>
    </Column>
  );
}

const styles = StyleSheet.create({
  selectedValue: { marginLeft: "auto", lineHeight: typography.strong.lineHeight },
  emptyPlot: { borderRadius: radius.field, backgroundColor: colors.raisedSurface },
  // Out of the layout flow, so that the measured width can shrink when the device rotates.
  drawing: { position: "absolute" },
});
