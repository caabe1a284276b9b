import type { ReactElement } from "react";

import type { Trip } from "@/api/generated";
import { Banner } from "@/components/banner";

export function ReassignmentBanner({ trip }: { trip: Trip }): ReactElement | null {
  if (!trip.reassignment_reason) return null;
  const message =
    trip.status === "assigned"
      ? "You can start once your planner has assigned another vehicle."
      : "Stop somewhere safe and call your planner.";
  return <Banner tone="danger" icon="construct" title={trip.reassignment_reason} message={message} />;
}
