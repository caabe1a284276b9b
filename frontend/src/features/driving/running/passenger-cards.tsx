import { useState, type ReactElement, type ReactNode } from "react";

import type { Trip, TripPassenger } from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";

import { buildOutcomeAction, LABEL_BY_OUTCOME } from "../state/trip-actions";
import { describeBooking } from "../trip-text";
import { OutcomeSheet } from "./outcome-sheet";
import { RecordButton } from "./record-button";

interface PassengerProps {
  trip: Trip;
  passenger: TripPassenger;
}

function PassengerCard({ passenger, children }: { passenger: TripPassenger; children: ReactNode }): ReactElement {
  return (
    <Card tone="accent">
      <Row>
        <Avatar name={passenger.name} />
        <Column gap="none" isFlexible>
          <Text variant="strong">{passenger.name}</Text>
          <Text variant="caption">{describeBooking(passenger)}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

function OutcomeButton({
  trip,
  passenger,
  outcome,
  isSecondary,
}: PassengerProps & { outcome: "picked_up" | "dropped"; isSecondary?: boolean }): ReactElement {
  return (
    <RecordButton
      trip={trip}
      actions={[buildOutcomeAction(passenger, outcome)]}
      label={LABEL_BY_OUTCOME[outcome]}
      accessibilityLabel={`${LABEL_BY_OUTCOME[outcome]}, ${passenger.name}`}
      icon="checkmark"
      variant={isSecondary ? "secondary" : "primary"}
      isFlexible
    />
  );
}

export function PickupCard({
  trip,
  passenger,
  canMarkNoShow,
}: PassengerProps & { canMarkNoShow: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <PassengerCard passenger={passenger}>
      <Row gap="sm" align="stretch">
        <Button
          label="No-show"
          accessibilityLabel={`No-show, ${passenger.name}`}
          variant="secondary"
          isFlexible
          isDisabled={!canMarkNoShow}
          onPress={() => setIsConfirming(true)}
        />
        <OutcomeButton trip={trip} passenger={passenger} outcome="picked_up" />
      </Row>
      {isConfirming && (
        <OutcomeSheet trip={trip} passenger={passenger} outcome="no_show" onClose={() => setIsConfirming(false)} />
      )}
    </PassengerCard>
  );
}

export function DropoffCard({ trip, passenger, isSecondary }: PassengerProps & { isSecondary: boolean }): ReactElement {
  return (
    <PassengerCard passenger={passenger}>
      <OutcomeButton trip={trip} passenger={passenger} outcome="dropped" isSecondary={isSecondary} />
    </PassengerCard>
  );
}
