import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { colors, MAX_CONSTRAINED_FONT_SCALE, type Tone } from "@/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 11;
const FILL_DURATION_MS = 700;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** The diameter at the default font size. It grows with the text inside. */
  size: number;
  tone: Tone;
  /** The text in the centre, which also states the value for screen readers. */
  children: ReactNode;
}

export function ProgressRing({ fraction, size: baseSize, tone, children }: ProgressRingProps): ReactElement {
  const size = baseSize * Math.min(useWindowDimensions().fontScale, MAX_CONSTRAINED_FONT_SCALE);
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: "none" };
  const circumference = 2 * Math.PI * circle.r;
  const drawnFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - drawnFraction.get()) }));

  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [drawnFraction, fraction]);

  return (
    <View accessible style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
