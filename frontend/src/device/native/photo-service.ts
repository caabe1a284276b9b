import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoService } from "../device-services";

const PHOTO_DIRECTORY = "photos";
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

/** The picker writes to the cache directory, which the system may clear before the photo is sent. */
async function storePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const path = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
  new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
  await new File(jpeg.uri).move(getPhotoFile(path));
  return path;
}

export const photoService: PhotoService = {
  async capturePhoto(source) {
    // The system's gallery picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const launchPicker = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
    return asset ? { status: "captured", path: await storePhoto(asset) } : { status: "cancelled" };
  },

  async recoverInterruptedCapture() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && "assets" in result ? result.assets?.[0] : undefined;
    return asset ? storePhoto(asset) : null;
  },

  getUri: (path) => getPhotoFile(path).uri,

  async getUploadPart(path) {
    const file = getPhotoFile(path);
    return file.exists ? { uri: file.uri, name: file.name, type: "image/jpeg" } : null;
  },

  async deletePhoto(path) {
    const file = getPhotoFile(path);
    if (file.exists) file.delete();
  },
};
