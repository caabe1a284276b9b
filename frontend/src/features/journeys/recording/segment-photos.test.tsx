import { screen, waitFor } from "@testing-library/react-native";
import { delay, http } from "msw";

import { interceptNextEntryWrite, openLoadingEnd, openSegment } from "@/testing/segment-actions";
import { fillField, pressButton } from "@/testing/user-actions";

import { buildApiUrl } from "../../../../../dev/in-memory-api/replies";
import { recordedEvents } from "../../../../../dev/in-memory-api/segments";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

function expectOneEventWithPhoto() {
  const countAttachments = ({ id }: { id: string }) =>
    listReceivedRequests("PUT", `/segment-events/${id}/photo`).length;
  return waitFor(() => expect(recordedEvents.listRows().map(countAttachments)).toEqual([1]));
}

test("a queued photo is uploaded from its stored path after a restart, and deleted only then", async () => {
  const { deviceServices, restartApp } = await openLoadingEnd();
  setApiFault("offline");
  await pressButton("Take a photo");
  await pressButton("Record loading end");
  expect(deviceServices.photos.deletePhoto).not.toHaveBeenCalled();

  setApiFault("none");
  await restartApp();

  await expectOneEventWithPhoto();
  expect(deviceServices.photos.getUploadPart).toHaveBeenCalledWith("photos/1.jpg");
  await waitFor(() => expect(deviceServices.photos.deletePhoto).toHaveBeenCalledWith("photos/1.jpg"));
});

test("a slow upload does not delay the next event", async () => {
  inMemoryApi.use(http.post(buildApiUrl("/photos"), () => delay("infinite")));
  await openSegment();
  await pressButton("Take a photo");

  await pressButton("Record loading start");
  await pressButton("Record loading end");

  await waitFor(() => expect(recordedEvents.listRows()).toHaveLength(2));
  expect(screen.getByText("Photo not sent")).toBeVisible();
});

test("a kill while the camera is open reopens the form with its values and the photo", async () => {
  const { deviceServices, restartApp } = await openLoadingEnd();
  deviceServices.photos.capturePhoto.mockReturnValue(new Promise(() => undefined));
  deviceServices.photos.recoverInterruptedCapture.mockResolvedValue("photos/recovered.jpg");
  await fillField("Quantity loaded", "36");
  await fillField("Remark", "Damaged threads");
  await pressButton("Take a photo");

  await restartApp("/");

  expect(await screen.findByLabelText("Quantity loaded")).toHaveDisplayValue("36");
  expect(screen.getByLabelText("Remark")).toHaveDisplayValue("Damaged threads");
  expect(await screen.findByRole("button", { name: "Remove photo" })).toBeVisible();
});

test("a kill between saving the event and its photo loses neither", async () => {
  const { restartApp } = await openLoadingEnd();
  await pressButton("Take a photo");
  interceptNextEntryWrite("segment_photo", () => new Promise(() => undefined));
  await pressButton("Record loading end");

  await restartApp("/loads");

  await expectOneEventWithPhoto();
});

test("a photo that storage refused is saved on retry without a second event", async () => {
  await openLoadingEnd();
  await pressButton("Take a photo");
  interceptNextEntryWrite("segment_photo", () => Promise.reject(new Error("Disk full")));
  await pressButton("Record loading end");

  await pressButton("Save photo");

  await expectOneEventWithPhoto();
});

test("the gallery supplies the photo when the camera is denied", async () => {
  const { deviceServices } = await openLoadingEnd();
  deviceServices.photos.capturePhoto.mockResolvedValueOnce({ status: "denied" });
  await pressButton("Take a photo");
  await screen.findByText("Camera access is off");

  await pressButton("Choose from gallery");
  await pressButton("Record loading end");

  await expectOneEventWithPhoto();
});

test("choosing another step deletes the abandoned photo", async () => {
  const { deviceServices } = await openLoadingEnd();
  await pressButton("Take a photo");

  await pressButton(/Record another step/);
  await pressButton(/Record loading start again/);

  expect(deviceServices.photos.deletePhoto).toHaveBeenCalledWith("photos/1.jpg");
});
