import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getTranslucentColor, radius, spacing, type Tone } from "@/theme";

import { Text } from "./text";

interface StatTileProps {
  tone: Tone;
  label: string;
  value: string;
  caption?: string;
}

const MAX_LARGE_VALUE_LENGTH = 8;

/** Put two in a Row with align="stretch". */
export function StatTile({ tone, label, value, caption }: StatTileProps): ReactElement {
  const toneStyle = { backgroundColor: getTranslucentColor(tone, 0.08), borderColor: getTranslucentColor(tone, 0.3) };
  return (
    <View accessible style={[styles.tile, toneStyle]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? "heading" : "title"}>{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
