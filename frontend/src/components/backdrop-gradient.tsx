import { memo, useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors } from "@/theme";

const GRADIENTS = [
  { cx: "100%", cy: "0%", color: colors.gradientTeal, opacity: 0.13 },
  { cx: "0%", cy: "100%", color: colors.gradientViolet, opacity: 0.1 },
];

export const BackdropGradient = memo(function BackdropGradient(): ReactElement {
  const idPrefix = useId();
  return (
    <View style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          {GRADIENTS.map(({ cx, cy, color, opacity }, index) => (
            <RadialGradient key={index} id={idPrefix + index} cx={cx} cy={cy} r="70%">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map((_, index) => (
          <Rect key={index} width="100%" height="100%" fill={`url(#${idPrefix + index})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none", backgroundColor: colors.background },
});
