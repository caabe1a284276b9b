import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Journey } from "@/api/generated";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/layout";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/utils/format-text";

import { formatPlannedPeriod } from "../../format-period";
import { AssignmentFields } from "../assignment-fields";
import { getOverallPeriod } from "../schedule";
import { DiscardDraftSheet } from "./discard-draft-sheet";
import type { JourneyPlan } from "./journey-form";
import { SegmentList } from "./segment-list";
import { useJourneyEditor } from "./use-journey-editor";

interface JourneyEditorProps {
  initialPlan: JourneyPlan;
  /** The stored draft that is being edited. Without it, the first save creates one. */
  openedDraft?: Journey;
}

export function JourneyEditor({ initialPlan, openedDraft }: JourneyEditorProps): ReactElement {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const editor = useJourneyEditor(initialPlan, openedDraft);
  const { journeyId, savedJourney, plan, hasUnsavedChanges, isAlreadySent, runningAction, errors, updatePlan } = editor;
  const hasSegments = plan.segments.length > 0;
  const now = useNow();
  const isOverdue = plan.segments.some((segment) => Date.parse(segment.planned_start_at) < now.getTime());
  const isStoredDraft = savedJourney !== undefined && !isAlreadySent;

  return (
    <Screen>
      <ScreenHeader
        title={savedJourney ? `Journey ${savedJourney.reference}` : "New journey"}
        subtitle={joinDetails(
          hasUnsavedChanges ? "Not saved" : isStoredDraft && "Draft saved",
          hasSegments && formatPlannedPeriod(getOverallPeriod(plan.segments)),
        )}
        trailing={
          isStoredDraft && (
            <IconButton
              icon="trash-outline"
              accessibilityLabel="Discard draft"
              onPress={() => setIsDiscardOpen(true)}
            />
          )
        }
      />
      <ScrollBody>
        {isOverdue && !isAlreadySent && (
          <Banner
            tone="warning"
            icon="time"
            title="The start time has passed"
            message="Check the times before you send."
          />
        )}
        <SegmentList
          segments={plan.segments}
          getErrorMessage={(index) => errors.segments?.[index]?.message}
          onChange={(segments) => updatePlan({ segments })}
        />
        {hasSegments && (
          <AssignmentFields
            {...plan}
            journeyId={journeyId}
            errors={errors}
            onVehicleChange={(vehicle) => updatePlan({ vehicle })}
            onDriverChange={(driver) => updatePlan({ driver })}
          />
        )}
      </ScrollBody>
      {isAlreadySent && (
        <ActionBar>
          <Banner
            tone="warning"
            title="This journey was already sent"
            message={
              hasUnsavedChanges ? "Your latest changes are not part of it." : "Its segments can no longer change."
            }
          />
          <Button label="Open the sent journey" onPress={() => router.replace(`/journey/${journeyId}`)} />
        </ActionBar>
      )}
      {!isAlreadySent && hasSegments && (
        <ActionBar>
          <ErrorMessage message={editor.errorMessage} />
          <Row gap="sm">
            <Button
              label="Save draft"
              variant="secondary"
              isFlexible
              isLoading={runningAction === "save"}
              onPress={() => editor.submitPlan("save")}
            />
            <Button
              label="Send to driver"
              icon="paper-plane"
              isFlexible
              isLoading={runningAction === "send"}
              onPress={() => editor.submitPlan("send")}
            />
          </Row>
        </ActionBar>
      )}
      {isDiscardOpen && <DiscardDraftSheet journeyId={journeyId} onClose={() => setIsDiscardOpen(false)} />}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges && !runningAction && !isDiscardOpen && !isAlreadySent} />
    </Screen>
  );
}
