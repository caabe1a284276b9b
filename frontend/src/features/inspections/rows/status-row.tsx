import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import type { IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill, type PillProps } from "@/components/pill";
import { Text } from "@/components/text";
import type { Tone } from "@/theme";

const MIN_TEXT_WIDTH = 116;

interface StatusRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  pill?: PillProps;
  /** Of the icon. Defaults to the pill's tone. */
  tone?: Tone;
  /** Its record is open in the detail pane. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A row whose pill moves below the text where both do not fit side by side. */
export function StatusRow({ icon, title, subtitle, pill, tone, isSelected, onPress }: StatusRowProps): ReactElement {
  return (
    <ListRow
      leading={<Badge icon={icon} tone={tone ?? pill?.tone ?? "neutral"} />}
      title={
        <Row gap="xs" isWrapping>
          <Column gap="none" style={styles.text}>
            <Text variant="strong" color={isSelected ? "accent" : "primary"}>
              {title}
            </Text>
            <Text variant="caption">{subtitle}</Text>
          </Column>
          {pill && <Pill {...pill} />}
        </Row>
      }
      hasChevron={!pill}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH } });
