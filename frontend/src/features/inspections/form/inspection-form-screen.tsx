import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";

import { QueryPlaceholder } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { useShowToast } from "@/components/toast";
import { useDeviceServices } from "@/device/device-services";
import { useAppDispatch } from "@/hooks/use-store";
import { useOfflineResource } from "@/offline/offline-resource";
import { useDraft, type DraftStorage } from "@/offline/use-draft";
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

function PlaceholderScreen({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Inspection" />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** `storage` must be loaded. */
function DraftEditor({
  vehicleId,
  campaignId,
  refusedId,
  storage: { storedValues, saveDraft, clearDraft },
  onSubmitted,
  onClose,
}: InspectionFormScreenProps & { storage: DraftStorage<InspectionDraft> }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { photos } = useDeviceServices();
  const query = useOfflineResource(worklistResource);
  const entries = useInspectionEntries();
  const refusedEntry = entries.find(({ id, status }) => id === refusedId && status === "refused");
  const emptyDraft = query.currentData && buildEmptyDraft(query.currentData.data, vehicleId, campaignId);

  function findInitialDraft(): InspectionDraft | undefined {
    if (refusedId) return refusedEntry && (storedValues ?? refusedEntry.payload);
    // A submitted draft is still stored if the app was killed before clearDraft.
    if (!storedValues || entries.some(({ id }) => id === storedValues.id)) return emptyDraft;
    return emptyDraft ? resumeDraft(storedValues, emptyDraft) : storedValues;
  }

  // Kept in state, so that the form stays open if its campaign ends or its vehicle is deactivated meanwhile.
  const [initialDraft, setInitialDraft] = useState<InspectionDraft>();
  if (!initialDraft) {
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
        emptyDraft={refusedId ? undefined : emptyDraft}
        isResumed={initialDraft.id === storedValues?.id}
        refusalMessage={refusedEntry?.error?.message}
        onChange={saveDraft}
        onSubmit={submitInspection}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <PlaceholderScreen>
      {query.currentData ? (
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
    </PlaceholderScreen>
  );
}

/** Give it a key that changes with the vehicle and the campaign. */
export function InspectionFormScreen(props: InspectionFormScreenProps): ReactElement {
  const { vehicleId, campaignId, refusedId } = props;
  const draftName = refusedId ? `inspection-correction:${refusedId}` : getDraftName(vehicleId, campaignId);
  const storage = useDraft<InspectionDraft>(draftName);
  return storage.isLoaded ? <DraftEditor {...props} storage={storage} /> : <PlaceholderScreen />;
}

function showResult(inspectionId: string): void {
  router.replace(`/inspection/${inspectionId}?isNew=true`);
}

export function InspectionFormRoute(): ReactElement {
  const { vehicleId, campaignId, refusedId } = useLocalSearchParams<FormParameters>();
  return (
    <InspectionFormScreen
      key={getDraftName(vehicleId, campaignId)}
      vehicleId={vehicleId}
      campaignId={campaignId}
      refusedId={refusedId}
      // A correction is opened from its result screen.
      onSubmitted={refusedId ? navigateBack : showResult}
      onClose={navigateBack}
    />
  );
}
