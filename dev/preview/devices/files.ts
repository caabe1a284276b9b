import type { FileService, PhotoService } from "@/device/device-services";

import { getPreviewSettings } from "../preview-settings";

// Photos are kept in localStorage, which holds about 5 MB.
const PHOTO_WIDTH_PX = 800;

function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function resizeToDataUri(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH_PX });
  const canvas = Object.assign(document.createElement("canvas"), { width: bitmap.width, height: bitmap.height });
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL("image/jpeg", 0.7);
}

export const photoService: PhotoService = {
  async capturePhoto(source) {
    if (source === "camera" && getPreviewSettings().isCameraDenied) return { status: "denied" };
    const file = await pickFile("image/*");
    if (!file) return { status: "cancelled" };
    const path = `photos/${crypto.randomUUID()}.jpg`;
    localStorage.setItem(path, await resizeToDataUri(file));
    return { status: "captured", path };
  },
  recoverInterruptedCapture: async () => null,
  getUri: (path) => localStorage.getItem(path) ?? "",
  async getUploadPart(path) {
    const dataUri = localStorage.getItem(path);
    return dataUri ? (await fetch(dataUri)).blob() : null;
  },
  deletePhoto: async (path) => localStorage.removeItem(path),
};

export const fileService: FileService = {
  async pickSpreadsheet() {
    const file = await pickFile(".csv,.xlsx");
    return file && { name: file.name, sizeBytes: file.size, part: file };
  },
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
};
