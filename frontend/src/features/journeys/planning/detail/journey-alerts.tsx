import type { ReactElement } from "react";

import { useReviewJourneyMutation, type Journey } from "@/api/generated";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { describeSegmentFlag } from "../flag-descriptions";
import { FlagMessage } from "./flag-message";

function ReviewCard({ journey }: { journey: Journey }): ReactElement {
  const showToast = useShowToast();
  const [reviewJourney] = useReviewJourneyMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await reviewJourney({ journeyId: journey.id }).unwrap();
    showToast({ title: "Marked as reviewed" });
  });
  const summaryLines = journey.segments
    .filter((segment) => segment.flags.length > 0)
    .map((segment) => {
      const descriptions = segment.flags.map((flag) => describeSegmentFlag(flag, segment));
      return `Segment ${segment.sequence}: ${joinDetails(...descriptions)}`;
    });

  return (
    <Card tone="warning">
      <FlagMessage icon="flag" title="Needs your review" message={summaryLines.join("\n")} />
      <ErrorMessage message={errorMessage} />
      <Button
        label="Mark as reviewed"
        icon="checkmark"
        variant="secondary"
        isCompact
        isLoading={isRunning}
        onPress={runAction}
      />
    </Card>
  );
}

/** What the planner must know or act on before reading the segments. */
export function JourneyAlerts({ journey }: { journey: Journey }): ReactElement {
  return (
    <>
      {journey.reassignment_reason !== null && (
        <Banner tone="danger" title="Needs another driver or vehicle" message={journey.reassignment_reason} />
      )}
      {journey.status === "cancelled" && (
        <Banner
          tone="danger"
          icon="close-circle"
          title={joinDetails("Cancelled", journey.closed_at && formatDateTime(journey.closed_at))}
          message={journey.cancellation_reason}
        />
      )}
      {journey.is_review_required && <ReviewCard journey={journey} />}
    </>
  );
}
