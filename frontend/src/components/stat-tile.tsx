import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getOpaqueTint, getTranslucentColor, radius, spacing, type Tone } from "@/theme";

import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface StatTileProps {
  tone: Tone;
  label: string;
  value: string;
  caption?: ReactNode;
  onPress?: () => void;
}

const MAX_LARGE_VALUE_LENGTH = 8;

/** Put two in a Row with align="stretch". */
export function StatTile({ tone, label, value, caption, onPress }: StatTileProps): ReactElement {
  const style = [
    styles.tile,
    { backgroundColor: getOpaqueTint(tone, 0.09), borderColor: getTranslucentColor(tone, 0.3) },
  ];
  const content = (
    <>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Row gap="xs">
        <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? "heading" : "title"} style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-forward" size={18} color="tertiary" />}
      </Row>
      {typeof caption === "string" ? caption !== "" && <Text variant="caption">{caption}</Text> : caption}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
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
  value: { flex: 1 },
});
