import type { ReactElement } from "react";

import type { Trip, TripPassenger } from "@/api/generated";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useAppDispatch } from "@/hooks/use-store";

import { buildOutcomeAction } from "../state/trip-actions";
import { recordTripActions } from "../state/trip-thunks";

const CONTENT_BY_OUTCOME = {
  no_show: {
    outcomeName: "a no-show",
    icon: "person-remove",
    tone: "danger",
    message: "They will be told that they missed the ride. You can change this until you close the trip.",
    confirmLabel: "Mark as no-show",
  },
  picked_up: {
    outcomeName: "picked up",
    icon: "person-add",
    tone: "accent",
    message: "This replaces the no-show, and their drop-off is on your route again.",
    confirmLabel: "Mark as picked up",
  },
} as const;

export type PickupOutcome = keyof typeof CONTENT_BY_OUTCOME;

interface OutcomeSheetProps {
  trip: Trip;
  passenger: TripPassenger;
  outcome: PickupOutcome;
  onClose: () => void;
}

export function OutcomeSheet({ trip, passenger, outcome, onClose }: OutcomeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { outcomeName, ...content } = CONTENT_BY_OUTCOME[outcome];
  return (
    <ConfirmSheet
      {...content}
      title={`Mark ${passenger.name} as ${outcomeName}?`}
      onConfirm={() => dispatch(recordTripActions(trip, [buildOutcomeAction(passenger, outcome)])).then(onClose)}
      onClose={onClose}
    />
  );
}
