import { router } from "expo-router";
import type { ReactElement } from "react";

import type { WorklistVehicle } from "@/api/generated";
import { useIsOffline } from "@/api/use-session";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { ActionBar, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useDeviceServices } from "@/device/device-services";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { discardEntry } from "@/offline/outbox-thunks";
import { PhotoThumbnail } from "@/widgets/photos/photo-thumbnail";

import { DiscardButton } from "../discard-button";
import { isCriticalFail, listPhotos } from "../inspection-draft";
import { buildAnswerRequests, enqueueInspection, isCampaignRefusal, type InspectionEntry } from "../inspection-outbox";
import { OutcomeCard } from "./outcome-card";
import { FailedResults, OtherResults, SignOffDetails } from "./result-sections";
import { describeUnsentStatus } from "./unsent-status";

function UnsentCriticalFailBanner({ vehicle }: { vehicle: WorklistVehicle }): ReactElement {
  return vehicle.status === "out_of_service" ? (
    <Banner
      tone="danger"
      icon="warning"
      title="Nobody else sees this critical fail yet"
      message={`Until it is sent, another inspection could return ${vehicle.plate} to service.`}
    />
  ) : (
    <Banner
      tone="danger"
      icon="warning"
      title={`${vehicle.plate} is not yet blocked`}
      message="It can still be assigned and driven until this inspection is sent. Tell its planner and driver now."
    />
  );
}

export function UnsentInspection({ entry }: { entry: InspectionEntry }): ReactElement {
  const { photos } = useDeviceServices();
  const isOffline = useIsOffline();
  const { vehicle, campaign, items, signatureName, inspectedAt, odometerKm } = entry.payload;
  const results = buildAnswerRequests(items);
  return (
    <>
      <ScreenHeader title={vehicle.plate} subtitle={campaign?.title ?? "Routine inspection"} />
      <ScrollBody>
        <OutcomeCard {...describeUnsentStatus(entry, isOffline)} />
        {items.some(isCriticalFail) && <UnsentCriticalFailBanner vehicle={vehicle} />}
        <FailedResults
          results={results}
          renderThumbnail={({ photo_id, label }) => {
            const photo = listPhotos(items).find(({ id }) => id === photo_id);
            return photo && <PhotoThumbnail uri={photos.getUri(photo.path)} caption={label} />;
          }}
        />
        <SignOffDetails signatureName={signatureName} inspectedAt={inspectedAt} odometerKm={odometerKm} />
        <OtherResults results={results} />
      </ScrollBody>
    </>
  );
}

export function RefusalActions({
  entry,
  onDiscarded,
}: {
  entry: InspectionEntry;
  onDiscarded: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const resend = useAsyncAction(() => dispatch(enqueueInspection({ ...entry.payload, campaign: null })));
  return (
    <ActionBar>
      <ErrorMessage message={resend.errorMessage} />
      {isCampaignRefusal(entry.error) ? (
        <Button label="Send without the campaign" isLoading={resend.isRunning} onPress={resend.runAction} />
      ) : (
        <Button
          label="Fix and resend"
          onPress={() => router.push(`/inspect/${entry.payload.vehicle.id}?refusedId=${entry.id}`)}
        />
      )}
      <DiscardButton subject="inspection" onDiscard={() => dispatch(discardEntry(entry.id)).then(onDiscarded)} />
    </ActionBar>
  );
}
