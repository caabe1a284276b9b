import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ItemResult, OpenDefect } from "@/api/generated";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { SegmentedControl, type SegmentedOption } from "@/components/segmented-control";
import { SwitchRow } from "@/components/switch-row";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { formatDateTime } from "@/utils/format-time";
import { MAX_NOTE_LENGTH } from "@/utils/limits";
import { PhotoInput } from "@/widgets/photos/photo-input";

import { CRITICAL_PILL } from "../descriptions";
import { isCriticalFail, isFail, type Answer, type DraftItem } from "../inspection-draft";
import { listMissingItemInputs } from "./blockers";

const RESULT_OPTIONS: SegmentedOption<ItemResult>[] = [
  { value: "pass", label: "Pass", selectedIcon: "checkmark" },
  { value: "fail", label: "Fail", selectedIcon: "close", selectedTone: "danger" },
  { value: "na", label: "N/A", selectedIcon: "remove", selectedTone: "info" },
];

function OpenDefectBanner({ defect }: { defect: OpenDefect }): ReactElement {
  return (
    <Banner
      tone={defect.is_critical ? "danger" : "warning"}
      icon="construct"
      title={defect.is_critical ? "Open critical defect" : "Open defect"}
      message={`${defect.remark_excerpt}\n${formatDateTime(defect.opened_at)} · only a pass closes it`}
    />
  );
}

interface FailFieldsProps {
  item: DraftItem;
  isValidationShown: boolean;
  onChange: (change: Partial<Answer>) => void;
}

function FailFields({ item, isValidationShown, onChange }: FailFieldsProps): ReactElement {
  const missingInputs = listMissingItemInputs(item.answer);
  return (
    <>
      <TextField
        label={`Remark on ${item.label}`}
        isLabelHidden
        placeholder="What is wrong, and where?"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={item.answer.remark}
        onChangeText={(remark) => onChange({ remark })}
        errorMessage={isValidationShown && missingInputs.includes("remark") ? "Say what is wrong." : undefined}
      />
      <PhotoInput caption={item.label} value={item.answer.photo} onChange={(photo) => onChange({ photo })}>
        <Text variant="strong" color="danger">
          Add a photo
        </Text>
        <Text variant="caption">Every fail needs one.</Text>
      </PhotoInput>
      {item.isAlwaysCritical ? (
        <Text variant="caption">A critical fail takes this vehicle out of service.</Text>
      ) : (
        <SwitchRow
          title="Flag as critical"
          subtitle="Takes this vehicle out of service."
          isOn={item.answer.isFlaggedCritical}
          onChange={(isFlaggedCritical) => onChange({ isFlaggedCritical })}
        />
      )}
    </>
  );
}

interface ChecklistItemCardProps {
  item: DraftItem;
  isValidationShown: boolean;
  /** Both callbacks must be stable, so that an answer renders only its own card. */
  onChange: (code: string, change: Partial<Answer>) => void;
  registerView: (code: string, view: View | null) => void;
}

export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  isValidationShown,
  onChange,
  registerView,
}: ChecklistItemCardProps): ReactElement {
  const changeAnswer = (change: Partial<Answer>): void => onChange(item.code, change);
  const failTone = isCriticalFail(item) ? "danger" : "warning";
  return (
    <View ref={(view) => registerView(item.code, view)} collapsable={false}>
      <Card tone={isFail(item) ? failTone : undefined}>
        <Row style={styles.titleRow}>
          <Text variant="strong" style={styles.label}>
            {item.label}
          </Text>
          {isCriticalFail(item) && <Pill {...CRITICAL_PILL} />}
        </Row>
        {item.openDefect && <OpenDefectBanner defect={item.openDefect} />}
        <SegmentedControl
          accessibilityLabel={item.label}
          options={RESULT_OPTIONS}
          value={item.answer.result}
          onChange={(result) => changeAnswer({ result })}
        />
        {isValidationShown && item.answer.result === null && <ErrorMessage message="Choose Pass, Fail or N/A." />}
        {isFail(item) && <FailFields item={item} isValidationShown={isValidationShown} onChange={changeAnswer} />}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  // As high as the pill, so that the control does not move under the finger when the pill appears.
  titleRow: { minHeight: 24 },
  label: { flex: 1 },
});
