import { useState, type ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { useIsOffline } from "@/api/use-session";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { ErrorMessage } from "@/components/field";
import { Text } from "@/components/text";
import { useDeviceServices } from "@/device/device-services";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useNow } from "@/hooks/use-now";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { formatDuration, formatShortDateTime } from "@/utils/format-time";
import { countMinutesBetween } from "@/utils/minutes";

import { LOCATION_ACCESS_PROMPTS, type LocationAccessProblem } from "../sharing/location-access-prompts";
import { selectRunningTrip } from "../state/today-trips";
import { startTrip } from "../state/trip-thunks";

const EARLY_START_THRESHOLD_MINUTES = 60;
const OFFLINE_HINT = "Starting needs a connection. The rest works offline.";

function findDisabledReason(trip: Trip, runningTrip: Trip | undefined, now: Date): string | null {
  if (runningTrip) return `Close trip ${runningTrip.reference} before you start this one.`;
  if (now >= new Date(trip.start_available_at)) return null;
  return `You can start this trip from ${formatShortDateTime(trip.start_available_at)}.`;
}

export function StartTripButton({ trip, onStarted }: { trip: Trip; onStarted?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { location, openSettings } = useDeviceServices();
  const isOffline = useIsOffline();
  const now = useNow();
  const disabledReason = findDisabledReason(trip, useAppSelector(selectRunningTrip), now);
  const [prompt, setPrompt] = useState<LocationAccessProblem | "earlyStart" | null>(null);
  const closePrompt = (): void => setPrompt(null);

  async function startWithLocation(): Promise<void> {
    const access = await location.requestAccess();
    if (access !== "granted") return setPrompt(access);
    await dispatch(startTrip(trip.id));
    onStarted?.();
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(startWithLocation);
  const remainingMinutes = countMinutesBetween(now, trip.planned_start_at);
  const hint = disabledReason ?? (isOffline && !errorMessage ? OFFLINE_HINT : null);

  // Both branches fill one position in the tree, so the sheet stays open when one prompt follows the other.
  function renderPrompt(): ReactElement | null {
    if (prompt === null) return null;
    return prompt === "earlyStart" ? (
      <ConfirmSheet
        icon="time"
        tone="warning"
        title={`Start ${formatDuration(remainingMinutes)} early?`}
        message={`The first stop is at ${formatShortDateTime(trip.planned_start_at)}. Your passengers will be told, and can no longer cancel.`}
        confirmLabel="Start now"
        onConfirm={startWithLocation}
        onClose={closePrompt}
      />
    ) : (
      <ConfirmSheet
        {...LOCATION_ACCESS_PROMPTS[prompt]}
        title={`${LOCATION_ACCESS_PROMPTS[prompt].title} to start`}
        onConfirm={() => openSettings().then(closePrompt)}
        onClose={closePrompt}
      />
    );
  }

  return (
    <>
      <ErrorMessage message={errorMessage} />
      {hint !== null && (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      )}
      <Button
        label="Start"
        icon="play"
        isLoading={isRunning}
        isDisabled={trip.is_reassignment_required || disabledReason !== null}
        onPress={remainingMinutes > EARLY_START_THRESHOLD_MINUTES ? () => setPrompt("earlyStart") : runAction}
      />
      {renderPrompt()}
    </>
  );
}
