import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import type { ChecklistItem } from "@/api/generated";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { Row } from "@/components/layout";
import { SwitchRow } from "@/components/switch-row";
import { Text } from "@/components/text";
import { FormTextField } from "@/components/text-field";
import { FormSheet } from "@/widgets/form-sheet";

import { MAX_ITEM_COUNT, MAX_ITEM_LABEL_LENGTH } from "../limits";
import { findDuplicateItem, findItemByCode, insertItem, removeItem, resolveItemCode } from "./template-items";

const itemSchema = z.object({
  label: z.string().trim().min(1, "Say what to check."),
  is_critical: z.boolean(),
  position: z.string().regex(/^[1-9]\d*$/, "Enter a whole number, 1 or higher."),
});

interface ItemSheetProps {
  /** Absent when the sheet adds items. */
  editedItem: ChecklistItem | undefined;
  items: ChecklistItem[];
  /** See resolveItemCode. */
  storedItems: ChecklistItem[];
  onChange: (items: ChecklistItem[]) => void;
  onClose: () => void;
}

export function ItemSheet({ editedItem, items, storedItems, onChange, onClose }: ItemSheetProps): ReactElement {
  const otherItems = removeItem(items, editedItem?.code);
  const itemIndex = editedItem ? items.findIndex((item) => item.code === editedItem.code) : items.length;
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: {
      label: editedItem?.label ?? "",
      is_critical: editedItem?.is_critical ?? false,
      position: String(itemIndex + 1),
    },
  });
  const { field: isCriticalField } = useController({ control: form.control, name: "is_critical" });

  function submitItem(onApplied: () => void): Promise<void> {
    return form.handleSubmit(({ label, is_critical, position }) => {
      const item = { code: resolveItemCode(label, storedItems, editedItem?.code), label, is_critical };
      const duplicateItem = findDuplicateItem(otherItems, item);
      if (duplicateItem) {
        form.setError("label", { message: `This is already on the checklist as “${duplicateItem.label}”.` });
        return;
      }
      onChange(insertItem(otherItems, item, editedItem ? Number(position) - 1 : items.length));
      onApplied();
    })();
  }

  async function submitAndClose(): Promise<void> {
    if (editedItem || form.getValues("label")) await submitItem(onClose);
    else onClose();
  }

  function removeEditedItem(): void {
    onChange(otherItems);
    onClose();
  }

  const footer = (
    <Row gap="sm">
      {editedItem ? (
        <Button label="Remove" icon="trash-outline" variant="danger" isFlexible onPress={removeEditedItem} />
      ) : (
        <Button
          label="Add another"
          variant="secondary"
          isFlexible
          isDisabled={items.length + 1 >= MAX_ITEM_COUNT}
          onPress={() => submitItem(() => form.reset())}
        />
      )}
      <Button label="Done" icon="checkmark" isFlexible onPress={submitAndClose} />
    </Row>
  );

  return (
    <FormSheet
      title={`Item ${itemIndex + 1}`}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <FormTextField
        control={form.control}
        name="label"
        label="What to check"
        placeholder="A part, or its expected condition"
        maxLength={MAX_ITEM_LABEL_LENGTH}
        autoFocus={!editedItem}
        enterKeyHint="done"
        onSubmitEditing={submitAndClose}
      />
      {findItemByCode(storedItems, editedItem?.code) && (
        <Text variant="caption">
          A reworded item is still the same part, so passing it closes that part’s defects. For a different part, add a
          new item.
        </Text>
      )}
      <RowGroup>
        <SwitchRow
          title="Critical"
          subtitle="A fail takes the vehicle out of service."
          isOn={isCriticalField.value}
          onChange={isCriticalField.onChange}
        />
      </RowGroup>
      {editedItem && (
        <FormTextField
          control={form.control}
          name="position"
          label="Position"
          hint={`1 to ${items.length}`}
          inputMode="numeric"
          maxLength={String(MAX_ITEM_COUNT).length}
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
