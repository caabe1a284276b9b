import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { buildApiError } from "@/api/api-error";
import { api, useGetImportGuideQuery, type ImportJob, type ImportKind } from "@/api/generated";
import { uploadFile } from "@/api/send-request";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { useDeviceServices } from "@/device/device-services";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { formatNumber } from "@/utils/format-text";

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface UploadButtonProps {
  kind: ImportKind;
  label: string;
  /** How the new job's screen opens. */
  navigation: "push" | "replace";
}

/** Picks a spreadsheet, uploads it and opens its preview. */
export function UploadButton({ kind, label, navigation }: UploadButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { files } = useDeviceServices();
  const maxFileBytes = useGetImportGuideQuery({ kind }).currentData?.max_file_bytes ?? Infinity;
  const [isUploading, setIsUploading] = useState(false);

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const file = await files.pickSpreadsheet();
    if (!file) return;
    if (file.sizeBytes !== null && file.sizeBytes > maxFileBytes) {
      const maxSize = `${formatNumber(maxFileBytes / BYTES_PER_MEGABYTE)} MB`;
      throw buildApiError(
        413,
        "file_too_large",
        `${file.name} is larger than ${maxSize}. Split it into smaller files.`,
      );
    }
    setIsUploading(true);
    const upload = dispatch(uploadFile<ImportJob>("/api/v1/imports", file.part, { id: randomUUID(), kind }));
    const job = await upload.finally(() => setIsUploading(false));
    dispatch(api.util.invalidateTags(["imports"]));
    router[navigation](`/import/job/${job.id}`);
  });

  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label={isUploading ? "Uploading" : label}
        icon="document-attach-outline"
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
