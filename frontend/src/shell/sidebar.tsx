import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSession } from "@/api/use-session";
import { Avatar } from "@/components/badge";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Logo } from "@/components/logo";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { colors, getTranslucentColor, radius, sizes, spacing } from "@/theme";
import { ROLES } from "@/widgets/roles";

import { useNavigationItems } from "./use-navigation-items";

export function Sidebar(): ReactElement {
  const { profile, activeRole } = useSession();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.sidebar, { marginLeft: left }]}
      contentContainerStyle={[styles.content, { paddingTop: top + spacing.md, paddingBottom: bottom }]}
    >
      <Row style={styles.brand}>
        <Logo size={34} />
        <Text variant="heading">Siteway</Text>
      </Row>
      <Column role="tablist" gap="xs" style={styles.items}>
        {useNavigationItems().map(({ label, icon, isActive, badgeText, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isActive}
            onPress={onPress}
            style={[styles.item, isActive && styles.activeItem]}
          >
            <Icon name={icon} size={22} color={isActive ? "accent" : "secondary"} />
            <Text variant="strong" color={isActive ? "accent" : "secondary"} style={styles.label}>
              {label}
            </Text>
            {badgeText !== null && <Pill label={badgeText} tone="warning" />}
          </Touchable>
        ))}
      </Column>
      <ListRow leading={<Avatar name={profile.name} />} title={profile.name} subtitle={ROLES[activeRole].label} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebarWidth, borderRightWidth: 1, borderColor: colors.border },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  brand: { padding: spacing.md },
  items: { flexGrow: 1 },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  activeItem: { backgroundColor: getTranslucentColor("accent", 0.14) },
  label: { flex: 1 },
});
