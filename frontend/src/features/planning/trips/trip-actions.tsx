import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useCancelTripMutation, useCloseTripMutation, type Trip } from "@/api/generated";
import { Button } from "@/components/button";
import { ReasonSheet } from "@/components/confirm-sheet";
import { Row } from "@/components/layout";
import { useShowToast } from "@/components/toast";

interface TripActionsProps {
  trip: Trip;
  isCompact?: boolean;
}

export function CancelTripButton({ trip }: { trip: Trip }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [cancelTrip] = useCancelTripMutation();
  const showToast = useShowToast();

  async function submitCancellation(reason: string): Promise<void> {
    await cancelTrip({ tripId: trip.id, reasonRequest: { reason } }).unwrap();
    showToast({ title: `Trip ${trip.reference} cancelled`, message: "Its requests are back in the queue." });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button label="Cancel trip" variant="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          icon="close-circle"
          tone="danger"
          title={`Cancel trip ${trip.reference}?`}
          message={`Its requests return to the queue. ${trip.driver.name} and the passengers are told.`}
          placeholder="For example, the road is closed"
          confirmLabel="Cancel and notify"
          cancelLabel="Keep trip"
          onConfirm={submitCancellation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function CloseTripButton({ trip, isCompact }: TripActionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [closeTrip] = useCloseTripMutation();
  const showToast = useShowToast();

  async function submitClosure(reason: string): Promise<void> {
    await closeTrip({ tripId: trip.id, tripCloseRequest: { reason } }).unwrap();
    showToast({ title: `Trip ${trip.reference} closed` });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button label="Close trip" variant="secondary" isCompact={isCompact} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          icon="flag"
          tone="danger"
          title={`Close trip ${trip.reference}?`}
          message="Tracking stops and the trip is scored. Anyone not yet dropped off returns to the queue."
          placeholder="For example, the vehicle broke down"
          confirmLabel="Close and notify"
          cancelLabel="Keep it running"
          onConfirm={submitClosure}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function TripActions({ trip, isCompact }: TripActionsProps): ReactElement | null {
  if (trip.status === "in_progress") return <CloseTripButton trip={trip} isCompact={isCompact} />;
  if (trip.status !== "assigned") return null;
  const sizeProps = { isCompact, isFlexible: !isCompact };
  return (
    <Row gap="sm">
      <Button
        {...sizeProps}
        label="Reassign"
        variant={trip.is_reassignment_required ? "primary" : "secondary"}
        onPress={() => router.push(`/trip/${trip.id}/reassign`)}
      />
      <Button
        {...sizeProps}
        label="Edit trip"
        variant={trip.is_reassignment_required ? "secondary" : "primary"}
        onPress={() => router.push(`/trip/${trip.id}/edit`)}
      />
    </Row>
  );
}
