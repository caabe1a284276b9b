import { router } from "expo-router";
import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View, type TextInput } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ProgressBar } from "@/components/progress-bar";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/format-text";

import { DiscardButton } from "../discard-button";
import { countAnswers, type Answer, type InspectionDraft } from "../inspection-draft";
import type { SignedInspection } from "../inspection-outbox";
import { listMissingItemInputs, listMissingSignOffInputs } from "./blockers";
import { resumeDraft } from "./build-draft";
import { ChecklistItemCard } from "./checklist-item-card";
import { SignOffFields } from "./sign-off-fields";
import { SubmitBar } from "./submit-bar";

const INITIAL_RENDERED_ITEM_COUNT = 20;

interface InspectionFormProps {
  /** Read once, at mount. */
  initialDraft: InspectionDraft;
  /** The checklist as last synced. A defect that is reported while the form is open reaches the form through it. */
  emptyDraft: InspectionDraft | undefined;
  isResumed: boolean;
  /** Set while the form corrects a refused inspection. */
  refusalMessage: string | undefined;
  onChange: (draft: InspectionDraft) => unknown;
  onSubmit: (inspection: SignedInspection) => Promise<void>;
  onDiscard: (draft: InspectionDraft) => Promise<void>;
}

export function InspectionForm({
  initialDraft,
  emptyDraft,
  isResumed,
  refusalMessage,
  onChange,
  onSubmit,
  onDiscard,
}: InspectionFormProps): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const [isEdited, setIsEdited] = useState(false);
  const [isValidationShown, setIsValidationShown] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const itemViewsRef = useRef(new Map<string, View | null>());
  const odometerRef = useRef<TextInput>(null);
  const signatureRef = useRef<TextInput>(null);
  const { vehicle, campaign, items } = draft;
  const answerCount = countAnswers(items);
  // showFirstBlocker measures any card, so all are mounted. Those outside the viewport follow in a background render.
  const renderedItemCount = useDeferredValue(items.length, INITIAL_RENDERED_ITEM_COUNT);

  if (emptyDraft && emptyDraft.vehicle !== vehicle) setDraft(resumeDraft(draft, emptyDraft));

  useEffect(() => {
    if (isEdited) onChange(draft);
  }, [draft, isEdited, onChange]);

  const changeAnswer = useCallback((code: string, change: Partial<Answer>) => {
    setIsEdited(true);
    setDraft((current) => ({
      ...current,
      items: current.items.map((item) =>
        item.code === code ? { ...item, answer: { ...item.answer, ...change } } : item,
      ),
    }));
  }, []);

  function changeSignOff(change: Partial<InspectionDraft>): void {
    setIsEdited(true);
    setDraft((current) => ({ ...current, ...change }));
  }

  const registerItemView = useCallback((code: string, view: View | null) => {
    itemViewsRef.current.set(code, view);
  }, []);

  async function showFirstBlocker(): Promise<void> {
    setIsValidationShown(true);
    const incompleteItem = items.find((item) => listMissingItemInputs(item.answer).length > 0);
    if (incompleteItem && contentRef.current) {
      Keyboard.dismiss();
      const isScrollAnimated = !(await AccessibilityInfo.isReduceMotionEnabled());
      itemViewsRef.current
        .get(incompleteItem.code)
        ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y, animated: isScrollAnimated }));
    } else {
      // ScrollBody scrolls to the focused field.
      (listMissingSignOffInputs(draft).includes("odometer") ? odometerRef : signatureRef).current?.focus();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={vehicle.plate}
        subtitle={joinDetails(
          campaign?.title ?? "Routine",
          vehicle.odometer_km !== null && `${formatNumber(vehicle.odometer_km)} km`,
        )}
        trailing={<Text variant="button">{`${answerCount} / ${items.length}`}</Text>}
      >
        <ProgressBar fraction={answerCount / items.length} accessibilityLabel="Items answered" />
      </ScreenHeader>
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {refusalMessage !== undefined && <Banner tone="danger" title="Not accepted" message={refusalMessage} />}
          {vehicle.status === "out_of_service" && (
            <Banner
              tone="danger"
              icon="ban"
              title="Out of service"
              message="It returns to service when nothing fails and every critical defect passes."
            />
          )}
          {items.slice(0, renderedItemCount).map((item) => (
            <ChecklistItemCard
              key={item.code}
              item={item}
              isValidationShown={isValidationShown}
              onChange={changeAnswer}
              registerView={registerItemView}
            />
          ))}
        </View>
        <SignOffFields
          draft={draft}
          isValidationShown={isValidationShown}
          odometerRef={odometerRef}
          signatureRef={signatureRef}
          onChange={changeSignOff}
        />
        <Button
          label="Vehicle history"
          variant="secondary"
          icon="time-outline"
          onPress={() => router.push(`/vehicle-history/${vehicle.id}`)}
        />
        {(isResumed || isEdited) && !refusalMessage && (
          <DiscardButton subject="draft" onDiscard={() => onDiscard(draft)} />
        )}
      </ScrollBody>
      <SubmitBar draft={draft} onBlocked={showFirstBlocker} onSubmit={onSubmit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
