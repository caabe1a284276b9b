import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { QueryPlaceholder } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { useShowToast } from "@/components/toast";
import { useDeviceServices } from "@/device/device-services";
import { useAppDispatch } from "@/hooks/use-store";
import { useOfflineResource } from "@/offline/offline-resource";
import { useDraft } from "@/offline/use-draft";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { getDraftName, listPhotos, type InspectionDraft } from "../inspection-draft";
import { enqueueInspection, useInspectionEntries, type SignedInspection } from "../inspection-outbox";
import { worklistResource } from "../worklist-resource";
import { buildEmptyDraft, resumeDraft } from "./build-draft";
import { InspectionForm } from "./inspection-form";

type FormParameters = {
  vehicleId: string;
  campaignId?: string;
  /** The outbox entry of a refused inspection to correct. */
  refusedId?: string;
};

interface InspectionFormScreenProps extends FormParameters {
  onSubmitted: (inspectionId: string) => void;
  onClose: () => void;
}

function DraftLoader({
  vehicleId,
  campaignId,
  refusedId,
  onSubmitted,
  onClose,
}: InspectionFormScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { photos } = useDeviceServices();
  const query = useOfflineResource(worklistResource);
  const entries = useInspectionEntries();
  const refusedEntry = entries.find(({ id, status }) => id === refusedId && status === "refused");
  const draftName = refusedId ? `inspection-correction:${refusedId}` : getDraftName(vehicleId, campaignId);
  const { isLoaded, storedValues, saveDraft, clearDraft } = useDraft<InspectionDraft>(draftName);

  function findInitialDraft(): InspectionDraft | undefined {
    if (refusedId) return refusedEntry && (storedValues ?? refusedEntry.payload);
    const emptyDraft = query.currentData && buildEmptyDraft(query.currentData.data, vehicleId, campaignId);
    // A submitted draft is still stored if the app was killed before clearDraft.
    if (!storedValues || entries.some(({ id }) => id === storedValues.id)) return emptyDraft;
    return emptyDraft ? resumeDraft(storedValues, emptyDraft) : storedValues;
  }

  // Kept in state, so that the form stays open if its campaign ends or its vehicle is deactivated meanwhile.
  const [initialDraft, setInitialDraft] = useState<InspectionDraft>();
  if (isLoaded && !initialDraft) {
    const draft = findInitialDraft();
    if (draft) setInitialDraft(draft);
  }

  async function submitInspection(inspection: SignedInspection): Promise<void> {
    await dispatch(enqueueInspection(inspection));
    await clearDraft();
    playSuccessHaptic();
    onSubmitted(inspection.id);
  }

  async function discardDraft({ items }: InspectionDraft): Promise<void> {
    await clearDraft();
    await Promise.allSettled(listPhotos(items).map(({ path }) => photos.deletePhoto(path)));
    showToast({ title: "Draft discarded" });
    onClose();
  }

  if (initialDraft) {
    return (
      <InspectionForm
        initialDraft={initialDraft}
        isResumed={initialDraft.id === storedValues?.id}
        syncedAt={query.currentData?.syncedAt}
        refusalMessage={refusedEntry?.error?.message}
        onChange={saveDraft}
        onSubmit={submitInspection}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Inspection" />
      <ScrollBody>
        {isLoaded && query.currentData ? (
          <StateMessage
            icon="clipboard-outline"
            tone="neutral"
            title="Nothing to inspect here"
            message="The campaign has ended, or the vehicle has left the fleet."
            action={{ label: "Go back", onPress: onClose }}
          />
        ) : (
          <QueryPlaceholder query={query} subject="the checklist" />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function InspectionFormScreen(props: InspectionFormScreenProps): ReactElement {
  // Another screen can edit or submit the same draft, so the form reloads it when the focus returns.
  const isFocused = useIsFocused();
  return <DraftLoader key={`${getDraftName(props.vehicleId, props.campaignId)}:${isFocused}`} {...props} />;
}

function showResult(inspectionId: string): void {
  router.replace(`/inspection/${inspectionId}?isNew=true`);
}

export function InspectionFormRoute(): ReactElement {
  const { vehicleId, campaignId, refusedId } = useLocalSearchParams<FormParameters>();
  return (
    <InspectionFormScreen
      vehicleId={vehicleId}
      campaignId={campaignId}
      refusedId={refusedId}
      // A correction is opened from its result screen.
      onSubmitted={refusedId ? navigateBack : showResult}
      onClose={navigateBack}
    />
  );
}
