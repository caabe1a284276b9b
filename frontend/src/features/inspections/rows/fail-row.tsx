import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Text } from "@/components/text";
import { spacing } from "@/theme";

const REMARK_PREVIEW_LINE_COUNT = 2;

interface FailRowProps {
  thumbnail: ReactNode;
  label: string;
  remark: string;
  footnote?: ReactNode;
  pill?: PillProps;
  isSelected?: boolean;
  /** Opens the full remark, so a pressable row shows only its start. */
  onPress?: () => void;
}

/** A failed item beside its photo. */
export function FailRow({ thumbnail, label, remark, footnote, pill, isSelected, onPress }: FailRowProps): ReactElement {
  const content = (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="strong" color={isSelected ? "accent" : "primary"} style={styles.label}>
          {label}
        </Text>
        {pill && <Pill {...pill} />}
      </Row>
      <Text variant="caption" numberOfLines={onPress ? REMARK_PREVIEW_LINE_COUNT : undefined}>
        {remark}
      </Text>
      {footnote ? (
        <Text variant="caption" color="tertiary">
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <Row align="flex-start">
      <View style={styles.thumbnail}>{thumbnail}</View>
      <Column isFlexible>
        <ListRow title={content} hasChevron={false} onPress={onPress} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { paddingVertical: spacing.lg }, label: { flexShrink: 1 } });
