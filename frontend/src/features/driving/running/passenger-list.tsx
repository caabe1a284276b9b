import { useState, type ReactElement } from "react";

import type { PassengerOutcome, Trip, TripPassenger } from "@/api/generated";
import { Avatar, Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import type { IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { useShowToast } from "@/components/toast";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import type { Tone } from "@/theme";
import { getNow } from "@/utils/clock";
import { joinDetails } from "@/utils/format-text";
import { formatTime } from "@/utils/format-time";
import { getPlannedPickupTime } from "@/widgets/trip-progress";

import { LABEL_BY_OUTCOME } from "../state/trip-actions";
import { describeBooking } from "../trip-text";
import { OutcomeSheet, type PickupOutcome } from "./outcome-sheet";

interface PassengerRowProps {
  trip: Trip;
  passenger: TripPassenger;
}

const BADGE_BY_OUTCOME: Record<Exclude<PassengerOutcome, "pending">, { icon: IconName; tone: Tone; label: string }> = {
  picked_up: { icon: "checkmark", tone: "accent", label: LABEL_BY_OUTCOME.picked_up },
  dropped: { icon: "checkmark-done", tone: "accent", label: LABEL_BY_OUTCOME.dropped },
  no_show: { icon: "person-remove", tone: "danger", label: LABEL_BY_OUTCOME.no_show },
  cancelled: { icon: "close", tone: "neutral", label: "Cancelled" },
};

/** Switches a passenger between picked up and no-show. */
function ChangeButton({ trip, passenger }: PassengerRowProps): ReactElement {
  const showToast = useShowToast();
  const [newOutcome, setNewOutcome] = useState<PickupOutcome | null>(null);

  function proposeChange(): void {
    const plannedPickupTime = getPlannedPickupTime(trip, passenger);
    if (passenger.outcome === "no_show") setNewOutcome("picked_up");
    else if (getNow() >= plannedPickupTime) setNewOutcome("no_show");
    else showToast({ tone: "info", icon: "time", title: `No-show is available from ${formatTime(plannedPickupTime)}` });
  }

  return (
    <>
      <Button
        label="Change"
        accessibilityLabel={`Change, ${passenger.name}`}
        variant="secondary"
        isCompact
        onPress={proposeChange}
      />
      {newOutcome && (
        <OutcomeSheet trip={trip} passenger={passenger} outcome={newOutcome} onClose={() => setNewOutcome(null)} />
      )}
    </>
  );
}

function PassengerRow({ trip, passenger }: PassengerRowProps): ReactElement {
  const { name, outcome, outcome_at, passenger_count } = passenger;
  const isNarrow = useIsNarrowLayout();
  if (outcome === "pending" || outcome_at === null) {
    return <ListRow leading={<Avatar name={name} />} title={name} subtitle={describeBooking(passenger)} />;
  }
  const { icon, tone, label } = BADGE_BY_OUTCOME[outcome];
  return (
    <ListRow
      leading={!isNarrow && <Badge icon={icon} tone={tone} />}
      title={name}
      subtitle={joinDetails(`${label} ${formatTime(outcome_at)}`, passenger_count > 1 && `${passenger_count} people`)}
      action={(outcome === "picked_up" || outcome === "no_show") && <ChangeButton trip={trip} passenger={passenger} />}
    />
  );
}

/** Lists passengers who are marked already, or whose stop is still ahead. */
export function PassengerList({ trip, passengers }: { trip: Trip; passengers: TripPassenger[] }): ReactElement | null {
  if (passengers.length === 0) return null;
  return (
    <RowGroup>
      {passengers.map((passenger) => (
        <PassengerRow key={passenger.request_id} trip={trip} passenger={passenger} />
      ))}
    </RowGroup>
  );
}
