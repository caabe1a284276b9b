import { useState, type ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { ConfirmSheet, ReasonSheet } from "@/components/confirm-sheet";
import { ListRow } from "@/components/list-row";
import { useAppDispatch } from "@/hooks/use-store";
import { formatCount } from "@/utils/format-text";
import { countPassengers } from "@/utils/passenger-count";
import { filterByOutcome, getStop } from "@/widgets/trip-progress";

import { buildDropoffActions, type TripAction } from "../state/trip-actions";
import { recordTripActions } from "../state/trip-thunks";

/** Closes a trip with undelivered passengers: offers to drop off those on board, and asks a reason for the rest. */
export function CloseTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  // Null until the driver has answered the offer. Nothing is recorded before the last confirmation.
  const [chosenDropoffActions, setChosenDropoffActions] = useState<TripAction[] | null>(null);
  const onBoardPassengers = filterByOutcome(trip.passengers, "picked_up");
  const hasPendingPassengers = filterByOutcome(trip.passengers, "pending").length > 0;

  function closeTrip(dropoffActions: TripAction[], reason: string): Promise<void> {
    return dispatch(recordTripActions(trip, [...dropoffActions, { type: "close", reason }]));
  }

  function acceptDropoffs(): unknown {
    const dropoffActions = buildDropoffActions(trip, onBoardPassengers);
    return hasPendingPassengers ? setChosenDropoffActions(dropoffActions) : closeTrip(dropoffActions, "");
  }

  function renderReasonSheet(dropoffActions: TripAction[], onDismiss: () => void): ReactElement {
    const scoreNote = hasPendingPassengers ? " Unmarked passengers lower your score." : "";
    return (
      <ReasonSheet
        icon="flag"
        tone="danger"
        title="Close the trip early?"
        message={`Passengers who were not dropped off go back to the planner for another ride.${scoreNote}`}
        placeholder="For example, the road is flooded"
        confirmLabel="Close with this reason"
        onConfirm={(reason) => closeTrip(dropoffActions, reason)}
        onClose={onDismiss}
      />
    );
  }

  if (onBoardPassengers.length === 0) return renderReasonSheet([], onClose);
  return (
    <ConfirmSheet
      icon="people"
      tone="warning"
      title={`${formatCount(countPassengers(onBoardPassengers), "passenger is", "passengers are")} still on board`}
      message="If you took them to their stop, drop them off before the trip closes."
      confirmLabel={hasPendingPassengers ? "Drop off and continue" : "Drop off and close"}
      onConfirm={acceptDropoffs}
      onClose={onClose}
    >
      <RowGroup>
        {onBoardPassengers.map((passenger) => (
          <ListRow
            key={passenger.request_id}
            leading={<Avatar name={passenger.name} />}
            title={passenger.name}
            subtitle={`${formatCount(passenger.passenger_count, "passenger")} to ${getStop(trip, passenger.dropoff_stop_sequence).location.name}`}
          />
        ))}
      </RowGroup>
      <Button label="Close without dropping off" variant="text" isCompact onPress={() => setChosenDropoffActions([])} />
      {chosenDropoffActions && renderReasonSheet(chosenDropoffActions, () => setChosenDropoffActions(null))}
    </ConfirmSheet>
  );
}
