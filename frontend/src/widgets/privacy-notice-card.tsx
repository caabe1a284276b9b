import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";
import { spacing } from "@/theme";

const HEADING_PREFIX = "# ";

/** Blank lines separate paragraphs, and a line that starts with "# " is a heading. */
export function PrivacyNoticeCard({ text }: { text: string }): ReactElement {
  return (
    <Card style={styles.card}>
      {text.split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {paragraph.split("\n").map((line, lineIndex) =>
            line.startsWith(HEADING_PREFIX) ? (
              <Text key={lineIndex} variant="strong" role="heading">
                {line.slice(HEADING_PREFIX.length)}
              </Text>
            ) : (
              <Text key={lineIndex} color="secondary">
                {line}
              </Text>
            ),
          )}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, paddingVertical: spacing.lg } });
