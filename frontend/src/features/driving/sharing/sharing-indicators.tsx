import { useState, useSyncExternalStore, type ReactElement } from "react";

import { useIsOffline } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Pill, type PillProps } from "@/components/pill";
import { useDeviceServices } from "@/device/device-services";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useNow } from "@/hooks/use-now";
import { useAppDispatch } from "@/hooks/use-store";

import { LOCATION_ACCESS_PROMPTS, type LocationAccessProblem } from "./location-access-prompts";
import { syncLocationUpdates } from "./position-sharing";
import { deriveSharingStatus, getSharingState, subscribeToSharingState, type SharingStatus } from "./sharing-state";

const PILL_BY_STATUS: Record<SharingStatus, PillProps> = {
  sharing: { label: "Sharing", tone: "accent" },
  locating: { label: "Locating", tone: "info" },
  offline: { label: "Offline", tone: "warning" },
  noSignal: { label: "No signal", tone: "warning" },
  failed: { label: "Not sharing", tone: "danger" },
};

const BANNER_BY_STATUS: Partial<Record<SharingStatus, { message: string; buttonLabel: string }>> = {
  noSignal: { message: "No position was sent in the last minute.", buttonLabel: "Retry" },
  failed: { message: "Your passengers cannot follow the vehicle.", buttonLabel: "Turn on" },
};

function useSharingStatus(): SharingStatus {
  const state = useSyncExternalStore(subscribeToSharingState, getSharingState);
  return deriveSharingStatus(state, useIsOffline(), useNow().getTime());
}

export function SharingPill(): ReactElement {
  return <Pill {...PILL_BY_STATUS[useSharingStatus()]} />;
}

/** Shown while the phone is connected but shares nothing. */
export function SharingBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { location, openSettings } = useDeviceServices();
  const status = useSharingStatus();
  const [accessProblem, setAccessProblem] = useState<LocationAccessProblem | null>(null);
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const access = await location.requestAccess();
    if (access === "granted") await dispatch(syncLocationUpdates());
    else setAccessProblem(access);
  });

  const banner = BANNER_BY_STATUS[status];
  if (!banner) return null;
  const closePrompt = (): void => setAccessProblem(null);
  return (
    <>
      <Banner
        tone={PILL_BY_STATUS[status].tone}
        icon="navigate"
        title="Location not shared"
        message={errorMessage ?? banner.message}
        action={
          <Button label={banner.buttonLabel} variant="secondary" isCompact isLoading={isRunning} onPress={runAction} />
        }
      />
      {accessProblem && (
        <ConfirmSheet
          {...LOCATION_ACCESS_PROMPTS[accessProblem]}
          onConfirm={() => openSettings().then(closePrompt)}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
