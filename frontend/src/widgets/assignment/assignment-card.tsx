import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { ProgressBar } from "@/components/progress-bar";
import { Section } from "@/components/section";
import { spacing } from "@/theme";

interface AssignmentCardProps {
  label: string;
  hint: string | undefined;
  leading: ReactNode;
  title: string;
  subtitle: string | null | undefined;
  loadFraction?: number;
  isUnavailable: boolean;
  errorMessage: string | undefined;
  onPress: () => void;
}

export function AssignmentCard({
  label,
  hint,
  loadFraction,
  isUnavailable,
  errorMessage,
  ...rowProps
}: AssignmentCardProps): ReactElement {
  return (
    <Section title={label} trailing={hint}>
      <Card tone={isUnavailable || errorMessage ? "danger" : undefined} style={styles.card}>
        <ListRow {...rowProps} />
        {(loadFraction !== undefined || Boolean(errorMessage)) && (
          <Column style={styles.details}>
            {loadFraction !== undefined && (
              <ProgressBar
                accessibilityLabel="Capacity used"
                fraction={loadFraction}
                tone={isUnavailable || loadFraction > 1 ? "danger" : "accent"}
              />
            )}
            <ErrorMessage message={errorMessage} />
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 }, details: { paddingBottom: spacing.md } });
