import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, getTranslucentColor, MAX_CONSTRAINED_FONT_SCALE, radius, spacing } from "@/theme";

import { useNavigationItems } from "./use-navigation-items";

export function TabBar(): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      {useNavigationItems().map(({ label, icon, isActive, badgeText, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={badgeText ? `${label}, ${badgeText}` : label}
          aria-selected={isActive}
          onPress={onPress}
          style={styles.tab}
        >
          <View>
            <Icon name={icon} size={24} color={isActive ? "accent" : "tertiary"} />
            {badgeText !== null && (
              <View style={styles.badge}>
                <Text
                  variant="tab"
                  color="onAccent"
                  allowFontScaling={false}
                  style={{ width: badgeText.length * 9 }}
                  align="center"
                >
                  {badgeText}
                </Text>
              </View>
            )}
          </View>
          <Text
            variant="tab"
            color={isActive ? "accent" : "tertiary"}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: getTranslucentColor("accent", 0.18),
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: 2, paddingVertical: spacing.sm },
  badge: {
    position: "absolute",
    top: -3,
    left: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
});
