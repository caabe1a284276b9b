import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getToneStyle, MAX_CONSTRAINED_FONT_SCALE, radius, type Tone } from "@/theme";

import { Text } from "./text";

export interface PillProps {
  label: string;
  tone: Tone;
}

/** A status as a word and a colour. Put it in a Row, or it stretches. */
export function Pill({ label, tone }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, getToneStyle(tone)]}>
      <Text
        variant="label"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radius.pill, borderWidth: 1 },
  label: { letterSpacing: 0.3 },
});
