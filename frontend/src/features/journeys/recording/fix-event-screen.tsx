import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { useFormSubmit } from "@/api/use-form-submit";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { useShowToast } from "@/components/toast";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { filterByHandler, selectOutboxEntries } from "@/offline/outbox-selectors";
import type { OutboxEntry } from "@/offline/outbox-types";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";
import { navigateBack } from "@/utils/navigation";

import { EVENT_TYPE_LABELS } from "../labels";
import { EventFields } from "./event-fields";
import { buildEventFormSchema } from "./event-form-schema";
import { enqueueSegmentEvent, segmentEventHandler, type SegmentEventPayload } from "./outbox-handlers";

/** The event keeps its id, its time and its photo. */
function FixEventForm({ entry: { payload, error } }: { entry: OutboxEntry<SegmentEventPayload> }): ReactElement {
  const { event, plannedQuantity, quantityUnit } = payload;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(buildEventFormSchema(event.type, plannedQuantity)),
    defaultValues: { quantity: event.quantity ?? "", remark: event.remark, photo: null },
  });
  const isAccessLost = error?.status === 403 || error?.status === 404;
  // The order is broken only if the user discarded the preceding event.
  const isPrecedingEventMissing = error?.code === "event_out_of_order";
  const canSkipLoading = isPrecedingEventMissing && event.type === "unload_start";

  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(
    form,
    async ({ quantity, remark }) => {
      const isLoadingUnconfirmed = event.is_loading_unconfirmed || canSkipLoading;
      const fixedEvent = { ...event, quantity, remark, is_loading_unconfirmed: isLoadingUnconfirmed };
      await dispatch(enqueueSegmentEvent({ ...payload, event: fixedEvent }));
      showToast({ title: "Saved to send again" });
      navigateBack();
    },
  );

  return (
    <>
      <ScreenHeader
        title={`Fix ${EVENT_TYPE_LABELS[event.type].toLowerCase()}`}
        subtitle={joinDetails(
          payload.cargo,
          payload.journeyReference,
          `recorded ${formatShortDateTime(event.occurred_at)}`,
        )}
      />
      <ScrollBody>
        <Banner tone="danger" title="This record was refused" message={error?.message} />
        {isAccessLost && (
          <Banner
            tone="info"
            icon="information-circle"
            title="Your access has changed"
            message="Ask an administrator to restore it, then resend. Or ask the planner to add this record, and discard it in the outbox."
          />
        )}
        {isPrecedingEventMissing && !canSkipLoading && (
          <Banner
            tone="info"
            icon="information-circle"
            title="The step before it is missing"
            message="Ask the planner to add it, then resend. Or discard this record in the outbox and record both again."
          />
        )}
        <EventFields control={form.control} type={event.type} plannedQuantity={plannedQuantity} unit={quantityUnit} />
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button
          label={canSkipLoading ? "Resend without loading" : "Resend"}
          icon="paper-plane"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}

export function FixEventScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entries = filterByHandler(useAppSelector(selectOutboxEntries), segmentEventHandler);
  // Resending changes the entry's status while this screen is still closing.
  const [entry] = useState(() => entries.find((candidate) => candidate.id === id && candidate.status === "refused"));

  return (
    <Screen>
      {entry ? (
        <FixEventForm entry={entry} />
      ) : (
        <>
          <ScreenHeader title="Fix a record" />
          <StateMessage
            icon="checkmark"
            title="Nothing to fix"
            message="This record was already resent or discarded."
          />
        </>
      )}
    </Screen>
  );
}
