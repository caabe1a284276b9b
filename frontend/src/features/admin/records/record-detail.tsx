import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill } from "@/components/pill";
import type { QueryState } from "@/components/query-state";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { spacing } from "@/theme";

import { RECORD_KINDS, type AdminRecord, type RecordKind } from "./record-kinds";
import { RecordBadge, type RecordSummary } from "./record-row";

export function PropertyRow({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  return (
    <ListRow
      leading={<Icon name={icon} size={22} />}
      title={<Text variant="caption">{label}</Text>}
      subtitle={
        <Text variant="strong" selectable>
          {value}
        </Text>
      }
    />
  );
}

function SummaryCard({ summary }: { summary: RecordSummary }): ReactElement {
  return (
    <Card style={styles.summaryCard}>
      <Row gap="lg">
        <RecordBadge summary={summary} size={60} />
        <Column gap="xs" isFlexible>
          <Text variant="heading" role="heading">
            {summary.name}
          </Text>
          <Text color="secondary">{summary.details}</Text>
        </Column>
      </Row>
    </Card>
  );
}

interface RecordDetailProps<Data> {
  kind: RecordKind;
  query: QueryState<Data>;
  summarizeRecord(record: Data): RecordSummary;
  children(record: Data): ReactNode;
}

export function RecordDetail<Data extends AdminRecord>({
  kind,
  query,
  summarizeRecord,
  children,
}: RecordDetailProps<Data>): ReactElement {
  const pill = query.currentData && summarizeRecord(query.currentData).pill;
  return (
    <Screen>
      <ScreenHeader title={RECORD_KINDS[kind].title} trailing={pill && <Pill {...pill} />} />
      <QueryView query={query} subject={`the ${kind}`}>
        {(record) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <SummaryCard summary={summarizeRecord(record)} />
              {children(record)}
            </ScrollBody>
            <ActionBar>
              <Button
                label={`Edit ${kind}`}
                icon="create-outline"
                onPress={() => router.push(`/${kind}/edit/${record.id}`)}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ summaryCard: { paddingVertical: spacing.lg } });
