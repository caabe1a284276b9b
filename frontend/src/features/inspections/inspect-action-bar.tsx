import { router } from "expo-router";
import type { ReactElement } from "react";

import { useProfile } from "@/api/use-session";
import { Button } from "@/components/button";
import { ActionBar } from "@/components/screen";

import { useCachedVehicle } from "./worklist-resource";

/** Starts a routine inspection. It renders only for an inspector, and only for a vehicle that is in the fleet. */
export function InspectActionBar({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const isInspector = useProfile().roles.includes("inspector");
  const vehicle = useCachedVehicle(vehicleId);
  if (!isInspector || !vehicle) return null;
  return (
    <ActionBar>
      <Button
        label="Inspect this vehicle"
        icon="clipboard-outline"
        onPress={() => router.push(`/inspect/${vehicleId}`)}
      />
    </ActionBar>
  );
}
