import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Button } from "./button";
import { DataList } from "./data-list";
import { ListRow, SelectionMark, type ListRowProps } from "./list-row";
import { buildSection } from "./list-sections";
import type { QueryState } from "./query-state";
import { Sheet } from "./sheet";
import { NO_MATCH_STATE, type StateMessageProps } from "./state-message";
import { SearchField } from "./text-field";

export interface PickerProps<Option> {
  title: string;
  selectedIds: readonly string[];
  /** With `isMultiple`, this toggles the option. Otherwise the sheet closes after it. */
  onSelect: (option: Option) => void;
  onClose: () => void;
  isMultiple?: boolean;
}

interface PickerSheetProps<Option> extends PickerProps<Option> {
  query: QueryState<Option[]>;
  subject: string;
  search: { placeholder: string; value: string; onChange: (value: string) => void };
  emptyState: StateMessageProps;
  describeOption(option: Option): Pick<ListRowProps, "title" | "subtitle" | "leading" | "isDisabled">;
}

/** A searchable list of server records to choose from. */
export function PickerSheet<Option extends { id: string }>({
  title,
  selectedIds,
  onSelect,
  onClose,
  isMultiple,
  query,
  subject,
  search,
  emptyState,
  describeOption,
}: PickerSheetProps<Option>): ReactElement {
  function renderOption(option: Option): ReactNode {
    const isSelected = selectedIds.includes(option.id);
    return (
      <ListRow
        {...describeOption(option)}
        selection={{ role: isMultiple ? "checkbox" : "radio", isSelected }}
        trailing={(isMultiple || isSelected) && <SelectionMark isSelected={isSelected} />}
        onPress={() => {
          onSelect(option);
          if (!isMultiple) onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      title={title}
      isTall
      onClose={onClose}
      footer={isMultiple && <Button label={`Done · ${selectedIds.length} selected`} onPress={onClose} />}
    >
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <DataList
        query={query}
        subject={subject}
        emptyState={search.value ? NO_MATCH_STATE : emptyState}
        buildCells={(options) => buildSection({ rows: options, renderRow: renderOption })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
