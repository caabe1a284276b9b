import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { ActionBar, Screen } from "@/components/screen";
import { navigateBack } from "@/utils/navigation";

import { useInspectionEntries } from "../inspection-outbox";
import { SentInspection } from "./sent-inspection";
import { RefusalActions, UnsentInspection } from "./unsent-inspection";

interface InspectionScreenProps {
  inspectionId: string;
  /** The inspector has just submitted it. */
  isNew?: boolean;
  onClose: () => void;
}

/** Shows the outbox entry until the server has stored the inspection, and then the server's record. */
export function InspectionScreen({ inspectionId, isNew, onClose }: InspectionScreenProps): ReactElement {
  const entry = useInspectionEntries().find(({ id }) => id === inspectionId);
  const isRefused = entry?.status === "refused";
  return (
    <Screen>
      {entry && entry.status !== "sent" ? (
        <UnsentInspection entry={entry} />
      ) : (
        <SentInspection inspectionId={inspectionId} requestedCampaignTitle={entry?.payload.campaign?.title} />
      )}
      {isRefused && <RefusalActions entry={entry} onDiscarded={onClose} />}
      {isNew && !isRefused && (
        <ActionBar>
          <Button label="Done" onPress={onClose} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function InspectionRoute(): ReactElement {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  return <InspectionScreen inspectionId={id} isNew={isNew === "true"} onClose={navigateBack} />;
}
