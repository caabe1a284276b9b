import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import type { IconName } from "@/components/icon";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { spacing, type Tone } from "@/theme";

export interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function OutcomeCard({ icon, tone, title, message }: Outcome): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <Badge icon={icon} tone={tone} size={64} />
      <Column gap="xs" aria-live="polite">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", paddingVertical: spacing.xl } });
