import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useFormSubmit } from "@/api/use-form-submit";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorMessage, Field } from "@/components/field";
import { ActionBar, ScrollBody } from "@/components/screen";
import { Text } from "@/components/text";
import { useShowToast } from "@/components/toast";
import { useAppDispatch } from "@/hooks/use-store";
import { getNow } from "@/utils/clock";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";
import { playSuccessHaptic } from "@/utils/haptics";
import { getAttachedPhoto, PhotoInput } from "@/widgets/photos/photo-input";

import { isEndEventType, isLoadingEventType } from "../event-types";
import { EVENT_TYPE_LABELS } from "../labels";
import { getRecordLabel } from "./descriptions";
import { EventFields } from "./event-fields";
import { buildEventFormSchema, type EventFormOutput, type EventFormValues } from "./event-form-schema";
import { enqueueSegmentEvent, enqueueSegmentPhoto, type SegmentEventPayload } from "./outbox-handlers";
import { PlanTiles } from "./plan-tiles";
import type { SegmentDraft } from "./segment-draft";
import { findQuantityOnBoard, getEventTimestamp, isLoadingUnconfirmed, type JourneySegment } from "./segment-rules";
import { RecordedEvents, SegmentTimeline } from "./segment-timeline";

interface EventFormProps extends JourneySegment {
  draft: SegmentDraft;
  isLocked: boolean;
  banners: ReactNode;
  footer: ReactNode;
  onChange: (draft: SegmentDraft) => void;
  onSaved: () => void;
  onCancel: () => void;
}

function buildPayload(
  { journey, segment }: JourneySegment,
  { eventId, type }: SegmentDraft,
  { quantity, remark }: EventFormOutput,
): SegmentEventPayload {
  return {
    segmentId: segment.id,
    journeyReference: journey.reference,
    cargo: segment.cargo,
    plannedQuantity: segment.planned_quantity,
    quantityUnit: segment.quantity_unit,
    event: {
      id: eventId,
      type,
      occurred_at: getEventTimestamp(segment, type, getNow()),
      quantity,
      remark,
      is_loading_unconfirmed: isLoadingUnconfirmed(segment, type),
    },
  };
}

/** Records one event. Give it a key that changes with the draft's type and eventId. */
export function EventForm(props: EventFormProps): ReactElement {
  const { segment, draft, isLocked, banners, footer, onChange, onSaved, onCancel } = props;
  const { type } = draft;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(buildEventFormSchema(type, segment.planned_quantity)),
    defaultValues: draft.values,
  });
  const { field: photoField } = useController({ control: form.control, name: "photo" });

  const reportChange = useEffectEvent((values: EventFormValues) => onChange({ ...draft, values }));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => reportChange({ ...values }) }),
    [form],
  );

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const payload = buildPayload(props, draft, values);
    const photo = getAttachedPhoto(values.photo);
    await dispatch(enqueueSegmentEvent(payload));
    if (photo) await dispatch(enqueueSegmentPhoto(payload, photo));
    playSuccessHaptic();
    showToast({ title: `${EVENT_TYPE_LABELS[type]} recorded` });
    onSaved();
  });

  const keptEvent = segment.keptEventByType[type];
  // Storage accepted the event but not its photo, so the event's values can no longer change.
  const isOnlyPhotoUnsaved = keptEvent?.id === draft.eventId && !isSubmitting;

  return (
    <>
      <ScrollBody>
        {banners}
        {keptEvent && keptEvent.id !== draft.eventId && (
          <Banner
            tone="info"
            icon="refresh"
            title={`Replaces the ${formatShortDateTime(keptEvent.occurred_at)} record`}
            message="The new one gets the current time. The planner sees both."
            action={<Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />}
          />
        )}
        <SegmentTimeline segment={segment} currentType={type} />
        {!isEndEventType(type) && <PlanTiles segment={segment} isAtOrigin={isLoadingEventType(type)} />}
        {!isOnlyPhotoUnsaved && (
          <EventFields
            control={form.control}
            type={type}
            plannedQuantity={segment.planned_quantity}
            loadedQuantity={findQuantityOnBoard(segment, type)}
            unit={segment.quantity_unit}
          />
        )}
        <Field label="Photo" hint="Optional">
          <PhotoInput
            caption={joinDetails(EVENT_TYPE_LABELS[type], segment.cargo)}
            value={photoField.value}
            onChange={photoField.onChange}
          >
            <Text variant="caption">Show the cargo, or any damage.</Text>
          </PhotoInput>
        </Field>
        <RecordedEvents segment={segment} />
        {footer}
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button
          label={isOnlyPhotoUnsaved ? "Save photo" : getRecordLabel(type)}
          isLoading={isSubmitting}
          isDisabled={isLocked || photoField.value === "capturing"}
          onPress={isLoadingUnconfirmed(segment, type) && !keptEvent ? () => setIsConfirming(true) : submitForm}
        />
      </ActionBar>
      {isConfirming && (
        <ConfirmSheet
          icon="help"
          tone="warning"
          title="Loading is not recorded"
          message={`The record from ${segment.origin.name} may still be on a phone with no signal. Continue if the cargo is here. The planner sees that loading is missing until it arrives.`}
          confirmLabel="Start unloading"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => submitForm().then(() => setIsConfirming(false))}
        />
      )}
    </>
  );
}
