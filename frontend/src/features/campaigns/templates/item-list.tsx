import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";

import type { ChecklistItem } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroupSlice } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { SectionHeader } from "@/components/section";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatCount } from "@/utils/format-text";

import { insertItem, removeItem } from "./template-items";

interface ItemListProps {
  items: ChecklistItem[];
  header: ReactNode;
  footer: ReactNode;
  onChange: (items: ChecklistItem[]) => void;
  onOpenItem: (item: ChecklistItem) => void;
}

/** Reorders with buttons, because ReorderableList mounts every row and a template can have hundreds. */
export function ItemList({ items, header, footer, onChange, onOpenItem }: ItemListProps): ReactElement {
  const [isReordering, setIsReordering] = useState(false);
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const previousItemCountRef = useRef(items.length);

  useEffect(() => {
    if (items.length > previousItemCountRef.current) listRef.current?.scrollToEnd();
    previousItemCountRef.current = items.length;
  }, [items.length]);

  function renderItem({ item, index }: ListRenderItemInfo<ChecklistItem>): ReactElement {
    const isFirst = index === 0;
    const isLast = index === items.length - 1;
    const moveItem = (toIndex: number): void => onChange(insertItem(removeItem(items, item.code), item, toIndex));
    return (
      <RowGroupSlice isFirst={isFirst} isLast={isLast}>
        <ListRow
          leading={<Badge text={String(index + 1)} tone={item.is_critical ? "danger" : "neutral"} size={36} />}
          title={item.label}
          subtitle={
            item.is_critical && (
              <Text variant="caption" color="danger">
                Critical
              </Text>
            )
          }
          onPress={() => onOpenItem(item)}
          action={
            isReordering && (
              <Row gap="xs">
                <IconButton
                  icon="arrow-up"
                  accessibilityLabel={`Move ${item.label} up`}
                  isDisabled={isFirst}
                  onPress={() => moveItem(index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  accessibilityLabel={`Move ${item.label} down`}
                  isDisabled={isLast}
                  onPress={() => moveItem(index + 1)}
                />
              </Row>
            )
          }
        />
      </RowGroupSlice>
    );
  }

  const reorderButton = (
    <Button
      label={isReordering ? "Done" : "Reorder"}
      icon={isReordering ? "checkmark" : "swap-vertical"}
      variant="text"
      isCompact
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.code}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <Column>{header}</Column>
          {items.length > 0 && <SectionHeader title={formatCount(items.length, "item")} trailing={reorderButton} />}
        </>
      }
      ListEmptyComponent={
        <StateMessage
          icon="list-outline"
          title="No items yet"
          message="Write your own, or start with items from the routine checklist."
        />
      }
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      initialNumToRender={18}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.sm },
});
