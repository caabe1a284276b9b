import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { useGetPrivacyNoticeQuery, usePublishPrivacyNoticeMutation, type PrivacyNotice } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SegmentedControl } from "@/components/segmented-control";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { navigateBack } from "@/utils/navigation";
import { PrivacyNoticeCard } from "@/widgets/privacy-notice-card";

const MODE_OPTIONS = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
] as const;

function NoticeForm({ currentNotice }: { currentNotice: PrivacyNotice }): ReactElement {
  const showToast = useShowToast();
  const [publishNotice] = usePublishPrivacyNoticeMutation();
  const [initialVersion] = useState(currentNotice.version);
  const [selectedMode, setSelectedMode] = useState<"write" | "preview">("write");
  const [isConfirming, setIsConfirming] = useState(false);
  const version = currentNotice.version + 1;

  const textSchema = z
    .string()
    .trim()
    .min(1, "Write the notice.")
    // This also keeps a retry from publishing twice when the reply to the first attempt was lost.
    .refine((text) => text !== currentNotice.text, `Version ${currentNotice.version} already has this text.`);
  const form = useForm({
    resolver: zodResolver(z.object({ text: textSchema })),
    defaultValues: { text: currentNotice.text },
  });
  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(form, async ({ text }) => {
    await publishNotice({ privacyNoticePublicationRequest: { version, text } }).unwrap();
    showToast({ title: `Version ${version} is published` });
    navigateBack();
  });
  const isPreview = selectedMode === "preview";
  // The field is taller than the screen, so its error is shown beside the button.
  const { field: textField, fieldState } = useController({ control: form.control, name: "text" });

  return (
    <>
      <ScrollBody>
        {currentNotice.version > initialVersion && hasUnsavedChanges && (
          <Banner
            tone="warning"
            title={`Version ${currentNotice.version} was just published`}
            message="Read it before you replace it."
            onPress={() => router.push("/privacy")}
          />
        )}
        <SegmentedControl
          accessibilityLabel="View"
          options={MODE_OPTIONS}
          value={selectedMode}
          onChange={setSelectedMode}
        />
        {isPreview ? (
          <PrivacyNoticeCard text={textField.value.trim()} />
        ) : (
          <>
            <Text variant="caption">Start a heading with # and a space. Leave an empty line between paragraphs.</Text>
            <TextField
              value={textField.value}
              onChangeText={textField.onChange}
              label="Notice"
              isLabelHidden
              multiline
              scrollEnabled={false}
              style={styles.input}
            />
          </>
        )}
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={fieldState.error?.message ?? errorMessage} />
        <Button
          label={isPreview ? `Publish version ${version}` : "Preview and publish"}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(() => (isPreview ? setIsConfirming(true) : setSelectedMode("preview")))}
        />
      </ActionBar>
      {isConfirming && (
        <ConfirmSheet
          icon="shield-checkmark"
          tone="warning"
          title={`Publish version ${version}?`}
          message="Everyone must accept it before they can go on using Siteway, even drivers on a trip. It cannot be withdrawn."
          confirmLabel="Publish"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            void submitForm();
          }}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}

export function PrivacyEditorScreen(): ReactElement {
  const query = useGetPrivacyNoticeQuery();
  const subtitle = query.currentData && `Replaces version ${query.currentData.version}`;
  return (
    <Screen>
      <ScreenHeader title="New privacy notice" subtitle={subtitle} />
      <QueryView<PrivacyNotice> query={query} subject="the notice">
        {(notice) => <NoticeForm currentNotice={notice} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 540, lineHeight: 22 } });
