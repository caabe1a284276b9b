import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { RowGroupSlice } from "./card";
import { SectionHeader } from "./section";

export interface ListCell {
  key: string;
  renderCell(): ReactElement;
}

interface SectionOptions<Row> {
  /** Unique within the list. Defaults to `title`. */
  key?: string;
  title?: string;
  trailing?: ReactNode;
  rows: readonly Row[];
  renderRow(row: Row): ReactNode;
  /** "group" joins ListRows into one card. "cards" spaces rows that are cards themselves. */
  layout?: "group" | "cards";
}

/** Returns the cells of one section of a DataList, or none if it has no rows. */
export function buildSection<Row extends { id: string }>({
  title,
  key = title ?? "rows",
  trailing,
  rows,
  renderRow,
  layout = "group",
}: SectionOptions<Row>): ListCell[] {
  const rowCells = rows.map((row, index): ListCell => {
    const isLast = index === rows.length - 1;
    return {
      key: `${key}:${row.id}`,
      renderCell: () => (
        <View style={(isLast || layout === "cards") && styles.spacedCell}>
          {layout === "cards" ? (
            renderRow(row)
          ) : (
            <RowGroupSlice isFirst={index === 0} isLast={isLast}>
              {renderRow(row)}
            </RowGroupSlice>
          )}
        </View>
      ),
    };
  });
  if (!title || rows.length === 0) return rowCells;

  const renderHeader = (): ReactElement => (
    <View style={styles.header}>
      <SectionHeader title={title} trailing={trailing} />
    </View>
  );
  return [{ key, renderCell: renderHeader }, ...rowCells];
}

/** Returns a cell for a single element, such as a banner or a summary card. */
export function buildCell(key: string, content: ReactNode): ListCell {
  return { key, renderCell: () => <View style={styles.spacedCell}>{content}</View> };
}

const styles = StyleSheet.create({ spacedCell: { paddingBottom: spacing.md }, header: { paddingBottom: spacing.sm } });
