import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, type Tone } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, accessibilityLabel, tone = "accent" }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: "100%", borderRadius: radius.pill },
});
