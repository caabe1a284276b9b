import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ImportCellChange, ImportCellError, ImportRow } from "@/api/generated";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Text } from "@/components/text";
import { colors, spacing } from "@/theme";

import { describeAffectedWork, PILL_BY_OUTCOME } from "./import-jobs";

function CellError({ error }: { error: ImportCellError }): ReactElement {
  return (
    <Column gap="none" style={[styles.cell, styles.refusedCell]}>
      {error.column !== null && (
        <Text variant="control" color="danger">
          {error.value === "" ? error.column : `${error.column}: “${error.value}”`}
        </Text>
      )}
      <Text variant="caption">{error.message}</Text>
    </Column>
  );
}

function CellChange({ change }: { change: ImportCellChange }): ReactElement {
  return (
    <Column gap="none" style={styles.cell}>
      <Text variant="control">{`${change.column}: ${change.new_value || "none"}`}</Text>
      <Text variant="caption">{`Was ${change.old_value || "empty"}`}</Text>
    </Column>
  );
}

export function PreviewRow({ row }: { row: ImportRow }): ReactElement {
  return (
    <Column gap="sm" accessible style={styles.row}>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="label">{`Row ${row.row_number}`}</Text>
          <Pill {...PILL_BY_OUTCOME[row.outcome]} />
        </Row>
        {row.label !== "" && <Text variant="strong">{row.label}</Text>}
        {row.summary !== "" && <Text variant="caption">{row.summary}</Text>}
      </Column>
      {row.cell_errors.map((error, index) => (
        <CellError key={index} error={error} />
      ))}
      {row.cell_changes.map((change) => (
        <CellChange key={change.column} change={change} />
      ))}
      {row.affected_work_count > 0 && (
        <Text variant="control" color="warning">
          {describeAffectedWork(row.affected_work_count)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  cell: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.info },
  refusedCell: { borderColor: colors.danger },
});
