import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photoService } from "./photo-service";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const resizeImage = jest.fn();

function buildPickerResult(width = 4000, height = 3000) {
  return { canceled: false, assets: [{ uri: "file:///picked.heic", width, height }] };
}

beforeEach(() => {
  resizeImage.mockClear();
  const jpegFile = new File(Paths.cache, "manipulated.jpg");
  jpegFile.create({ overwrite: true });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: resizeImage,
    renderAsync: async () => ({ saveAsync: async () => ({ uri: jpegFile.uri }) }),
  });
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(buildPickerResult());
});

test("a denied camera is reported", async () => {
  expect(await photoService.capturePhoto("camera")).toEqual({ status: "denied" });
});

test("a photo can be uploaded after the cache directory is cleared", async () => {
  const { path } = await photoService.capturePhoto("gallery");

  Paths.cache.list().forEach((entry) => entry.delete());

  expect((await photoService.getUploadPart(path)).uri).toContain(Paths.document.uri);
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])("a %i×%i photo is resized with %j", async (width, height, expectedCalls) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(buildPickerResult(width, height));

  await photoService.capturePhoto("gallery");

  expect(resizeImage.mock.calls).toEqual(expectedCalls);
});

test("a deleted photo has no upload part", async () => {
  const { path } = await photoService.capturePhoto("gallery");

  await photoService.deletePhoto(path);

  expect(await photoService.getUploadPart(path)).toBeNull();
});

test("a capture that Android interrupted is recovered", async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(buildPickerResult());

  const path = await photoService.recoverInterruptedCapture();

  expect(await photoService.getUploadPart(path)).toMatchObject({ type: "image/jpeg" });
});
