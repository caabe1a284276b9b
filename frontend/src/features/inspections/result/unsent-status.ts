import type { PillProps } from "@/components/pill";

import type { InspectionEntry } from "../inspection-outbox";
import type { Outcome } from "./outcome-card";

export function getEntryPill({ status }: InspectionEntry): PillProps {
  return status === "refused" ? { label: "Refused", tone: "danger" } : { label: "Waiting", tone: "warning" };
}

export function describeUnsentStatus({ error }: InspectionEntry, isOffline: boolean): Outcome {
  if (error) return { icon: "alert-circle", tone: "danger", title: "Not accepted", message: error.message };
  if (isOffline) {
    return {
      icon: "cloud-offline",
      tone: "warning",
      title: "Saved on this phone",
      message: "It is sent as soon as you reconnect.",
    };
  }
  return {
    icon: "cloud-upload",
    tone: "info",
    title: "Sending",
    message: "It is saved on this phone, so you can move on to the next vehicle.",
  };
}
