import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, Badge } from "@/components/badge";
import type { IconName } from "@/components/icon";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Text } from "@/components/text";
import { getTranslucentColor, radius, spacing } from "@/theme";

/** How a record appears in its list and at the top of its screen. */
export interface RecordSummary {
  name: string;
  details: string;
  /** Without one, the badge shows the initials of `name`. */
  icon?: IconName;
  pill?: PillProps;
}

export const INACTIVE_PILL: PillProps = { label: "Inactive", tone: "neutral" };

export function RecordBadge({ summary, size }: { summary: RecordSummary; size?: number }): ReactElement {
  const { name, icon, pill } = summary;
  return icon ? (
    <Badge icon={icon} tone={pill?.tone ?? "info"} size={size} />
  ) : (
    <Avatar name={name} tone={pill?.tone} size={size} />
  );
}

interface RecordRowProps {
  summary: RecordSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function RecordRow({ summary, isSelected, onPress }: RecordRowProps): ReactElement {
  const title = (
    <Row gap="xs" justify="space-between" isWrapping style={summary.pill && styles.titleWithPill}>
      <Text variant="strong" style={styles.name}>
        {summary.name}
      </Text>
      {summary.pill && <Pill {...summary.pill} />}
    </Row>
  );
  return (
    <View>
      {isSelected && <View style={styles.highlight} />}
      <ListRow leading={<RecordBadge summary={summary} />} title={title} subtitle={summary.details} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleWithPill: { marginBottom: 2 },
  name: { flexShrink: 1 },
  highlight: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    left: -spacing.md,
    right: -spacing.md,
    borderRadius: radius.field,
    backgroundColor: getTranslucentColor("accent", 0.08),
  },
});
