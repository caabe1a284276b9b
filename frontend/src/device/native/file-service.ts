import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "../device-services";

export const fileService: FileService = {
  async pickSpreadsheet() {
    // Android providers report CSV files under many media types, so every file is offered and the server decides.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const part = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? "application/octet-stream" };
    return { name: asset.name, sizeBytes: asset.size ?? null, part };
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
