import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, fonts, MAX_CONSTRAINED_FONT_SCALE, spacing } from "@/theme";

import { Text } from "./text";

export function Plate({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plate}>
      <Text
        variant="control"
        color="background"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        style={styles.text}
      >
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: 6, backgroundColor: colors.plate },
  text: { fontFamily: fonts.extraBold, letterSpacing: 0.6 },
});
