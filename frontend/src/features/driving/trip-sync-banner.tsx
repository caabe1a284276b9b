import type { ReactElement } from "react";

import { useAppSelector } from "@/hooks/use-store";
import { SyncBanner } from "@/widgets/sync-banner";

import { selectTripsSnapshot } from "./state/today-trips";

export function TripSyncBanner(): ReactElement {
  return <SyncBanner syncedAt={useAppSelector(selectTripsSnapshot)?.syncedAt} />;
}
