import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useDiscardCampaignMutation, usePublishCampaignMutation, type Campaign } from "@/api/generated";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/layout";
import { ActionBar } from "@/components/screen";
import { Text } from "@/components/text";
import { useShowToast } from "@/components/toast";
import { playSuccessHaptic } from "@/utils/haptics";

import { listPublishErrors, toCampaignValues } from "../campaign-values";
import { PublishSheet } from "../publish-sheet";

export function DraftActions({ campaign, onDiscarded }: { campaign: Campaign; onDiscarded: () => void }): ReactElement {
  const [openSheet, setOpenSheet] = useState<"publish" | "discard" | null>(null);
  const [publishCampaign] = usePublishCampaignMutation();
  const [discardCampaign] = useDiscardCampaignMutation();
  const showToast = useShowToast();
  const values = toCampaignValues(campaign);
  const [publishError] = listPublishErrors(values);
  const closeSheet = (): void => setOpenSheet(null);

  async function publishDraft(): Promise<void> {
    await publishCampaign({ campaignId: campaign.id }).unwrap();
    closeSheet();
    playSuccessHaptic();
    showToast({ title: "Campaign published" });
  }

  async function discardDraft(): Promise<void> {
    await discardCampaign({ campaignId: campaign.id }).unwrap();
    closeSheet();
    showToast({ title: "Draft discarded" });
    onDiscarded();
  }

  return (
    <>
      <ActionBar>
        <Text variant="caption" align="center" color={publishError ? "warning" : "secondary"}>
          {publishError ? `Not ready yet. ${publishError.message}` : "Inspectors see this once you publish it."}
        </Text>
        <Row gap="sm">
          <IconButton icon="trash-outline" accessibilityLabel="Discard" onPress={() => setOpenSheet("discard")} />
          <Button
            label="Edit"
            variant={publishError ? "primary" : "secondary"}
            isFlexible
            onPress={() => router.push(`/campaign/${campaign.id}/edit`)}
          />
          <Button
            label="Publish"
            icon="megaphone"
            isFlexible
            isDisabled={Boolean(publishError)}
            onPress={() => setOpenSheet("publish")}
          />
        </Row>
      </ActionBar>
      {openSheet === "publish" && <PublishSheet values={values} onConfirm={publishDraft} onClose={closeSheet} />}
      {openSheet === "discard" && (
        <ConfirmSheet
          icon="trash"
          tone="danger"
          title="Discard this draft?"
          message={`“${campaign.title}” is removed for every campaign owner. Its checklist stays.`}
          confirmLabel="Discard draft"
          cancelLabel="Keep draft"
          onConfirm={discardDraft}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
