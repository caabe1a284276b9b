import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Column, Row } from "./layout";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  /** A note or a control at the right. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="label" role="heading" style={styles.text}>
        {title}
      </Text>
      {typeof trailing === "string" ? (
        <Text variant="caption" align="right" style={styles.text}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs }, text: { flexShrink: 1 } });
