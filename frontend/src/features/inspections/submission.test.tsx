import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";

import { answerItem, failItem, findResultOption, listSubmittedBodies, signAndSubmit } from "@/testing/inspection-form";
import { advanceTime, renderApp } from "@/testing/render-app";
import { fillField, pressButton } from "@/testing/user-actions";

import { buildWorklistCampaign, inspections, worklistCampaigns } from "../../../../dev/in-memory-api/inspections";
import { buildApiUrl, replyWithError } from "../../../../dev/in-memory-api/replies";
import { inMemoryApi, listReceivedRequests, setApiFault } from "../../../../dev/in-memory-api/server";

const WINDOW_MESSAGE = "This inspection is outside the window of Rainy season tyres.";
const replyWithWindowError = () =>
  replyWithError(422, "outside_campaign_window", WINDOW_MESSAGE, { campaign_id: [WINDOW_MESSAGE] });

function refuseNextSubmission(buildReply: () => Response) {
  inMemoryApi.use(http.post(buildApiUrl("/inspections"), buildReply, { once: true }));
}

async function renderRoutineFormWithPassedBrakes() {
  const app = await renderApp("/inspect/van", { login: "inspector" });
  await answerItem("Service brakes", "Pass");
  return app;
}

function renderCampaignForm() {
  worklistCampaigns.saveRows(buildWorklistCampaign());
  return renderApp("/inspect/van?campaignId=tyre-campaign", { login: "inspector" });
}

async function submitCriticalHornFail() {
  await failItem("Horn");
  fireEvent(screen.getByLabelText("Flag as critical"), "valueChange", true);
  await signAndSubmit();
  await pressButton("Take out of service");
}

function waitUntilStored() {
  return waitFor(() => expect(inspections.listRows()).toHaveLength(1));
}

test("a flagged fail is sent as critical with its remark and photo", async () => {
  await renderRoutineFormWithPassedBrakes();

  await submitCriticalHornFail();
  await waitUntilStored();

  expect(listReceivedRequests("POST", "/photos")).toHaveLength(1);
  expect(listSubmittedBodies()[0]?.results).toMatchObject([
    { code: "service_brakes", result: "pass", is_critical: false },
    { code: "horn", result: "fail", is_critical: true, remark: "Worn out.", photo_id: expect.any(String) },
  ]);
});

test("a fail that was changed to a pass sends no remark or photo", async () => {
  await renderRoutineFormWithPassedBrakes();
  const passOption = await findResultOption("Horn", "Pass");
  await failItem("Horn");

  fireEvent.press(passOption);
  await signAndSubmit();
  await waitUntilStored();

  expect(listReceivedRequests("POST", "/photos")).toEqual([]);
  expect(listSubmittedBodies()[0]?.results[1]).toMatchObject({ result: "pass", remark: "", photo_id: null });
});

test("an unsent critical fail says that the vehicle is not yet blocked", async () => {
  await renderRoutineFormWithPassedBrakes();
  setApiFault("offline");

  await submitCriticalHornFail();

  expect(await screen.findByText("KT 117 VN is not yet blocked")).toBeVisible();
});

test("an inspection that timed out is sent later with the time of signing", async () => {
  await renderRoutineFormWithPassedBrakes();
  await answerItem("Horn", "Pass");
  setApiFault("timeout");
  await signAndSubmit();
  await advanceTime(90_000);

  setApiFault("none");
  await advanceTime(60_000);

  expect(inspections.listRows()).toMatchObject([{ inspected_at: expect.stringMatching(/^2027-01-08T02:12/) }]);
});

test("a storage failure is shown and keeps the form's values", async () => {
  await renderRoutineFormWithPassedBrakes();
  await answerItem("Horn", "Pass");
  await signAndSubmit("100");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

  await pressButton("Yes, it is right");

  expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
  expect(screen.getByDisplayValue("Grace Obi")).toBeOnTheScreen();
});

test("a fail rejected for the campaign's window is resent without the campaign", async () => {
  refuseNextSubmission(replyWithWindowError);
  const { store } = await renderCampaignForm();
  await failItem("Tread depth");

  await signAndSubmit();

  expect(await screen.findByText("Sent without the campaign")).toBeVisible();
  expect(inspections.listRows()).toMatchObject([{ id: store.getState().outbox.entries[0]?.id, campaign_id: null }]);
});

test("the list reports an inspection that was resent without its campaign", async () => {
  refuseNextSubmission(replyWithWindowError);
  const { restartApp } = await renderCampaignForm();
  await failItem("Tread depth");
  await signAndSubmit();
  await screen.findByText("Sent without the campaign");

  await restartApp("/inspections");

  expect(await screen.findByText("Rainy season tyres · defects still count")).toBeVisible();
});

test("a retry that conflicts with its own resend is repeated without the campaign", async () => {
  refuseNextSubmission(() => replyWithError(409, "id_conflict", "This record exists with other values."));
  await renderCampaignForm();
  await failItem("Tread depth");

  await signAndSubmit();

  expect(await screen.findByText("Sent without the campaign")).toBeVisible();
});

describe("an inspection without a fail that is rejected for the window", () => {
  beforeEach(async () => {
    refuseNextSubmission(replyWithWindowError);
    await renderCampaignForm();
    await answerItem("Tread depth", "Pass");
    await signAndSubmit();
  });

  test("shows the rejection and is not resent", async () => {
    await advanceTime(5000);

    expect(screen.getByText(WINDOW_MESSAGE)).toBeVisible();
    expect(inspections.listRows()).toEqual([]);
  });

  test("can be sent without the campaign", async () => {
    await pressButton("Send without the campaign");
    await waitUntilStored();

    expect(inspections.listRows()).toMatchObject([{ campaign_id: null, template_id: "tyre-template" }]);
  });

  test("can be discarded", async () => {
    await pressButton("Discard inspection");
    await pressButton("Discard");

    expect(await screen.findByText("3 days late")).toBeVisible();
    expect(screen.queryByText("Refused")).toBeNull();
  });
});

test("a refused inspection is corrected and resent with its id and time", async () => {
  const { store, deviceServices } = await renderRoutineFormWithPassedBrakes();
  deviceServices.photos.getUploadPart.mockResolvedValueOnce(null);
  await failItem("Horn");
  await signAndSubmit();
  await advanceTime(120_000);

  await pressButton("Fix and resend");
  await pressButton("Remove photo");
  await pressButton("Choose from gallery");
  await screen.findByText("Photo added");
  await pressButton("Sign and submit");
  await waitUntilStored();

  expect(inspections.listRows()).toMatchObject([
    { id: store.getState().outbox.entries[0]?.id, inspected_at: expect.stringMatching(/^2027-01-08T02:12/) },
  ]);
});

test("the edits to a refused inspection survive leaving its form", async () => {
  refuseNextSubmission(() => replyWithError(422, "invalid_input", "Check the odometer."));
  await renderRoutineFormWithPassedBrakes();
  await answerItem("Horn", "Pass");
  await signAndSubmit();
  await pressButton("Fix and resend");
  await fillField("Odometer, km", "84350");

  await pressButton("Back");
  await pressButton("Fix and resend");

  expect(await screen.findByLabelText("Odometer, km")).toHaveDisplayValue("84350");
});
