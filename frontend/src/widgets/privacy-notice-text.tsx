import type { ReactElement } from "react";

import { Column } from "@/components/layout";
import { Text } from "@/components/text";

const HEADING_PREFIX = "# ";

/** Blank lines separate paragraphs, and a line that starts with "# " is a heading. */
export function PrivacyNoticeText({ text }: { text: string }): ReactElement {
  return (
    <Column gap="lg">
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
    </Column>
  );
}
