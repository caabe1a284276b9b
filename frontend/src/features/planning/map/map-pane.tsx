import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/screen";
import { colors, radius, spacing } from "@/theme";

import { PlanningMap, type PlanningMapProps } from "./planning-map";

interface MapPaneProps extends PlanningMapProps {
  header: ReactNode;
  /** Scrolls below `header`. */
  children?: ReactNode;
}

/** A tablet's second pane: a map above a panel. */
export function MapPane({ header, children, ...mapProps }: MapPaneProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen isEdgeToEdge>
      <PlanningMap {...mapProps} />
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        {header}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The panel does not overlap the map, whose bottom edge carries the provider's required logo.
  panel: {
    maxHeight: "48%",
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
