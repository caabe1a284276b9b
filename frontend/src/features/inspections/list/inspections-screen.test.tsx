import { fireEvent, screen } from "@testing-library/react-native";

import { answerItem } from "@/testing/inspection-form";
import { renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import {
  buildInspection,
  buildWorklistCampaign,
  buildWorklistVehicle,
  inspections,
  worklistCampaigns,
  worklistVehicles,
} from "../../../../../dev/in-memory-api/inspections";
import { listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

const renderList = () => renderApp("/inspections", { login: "inspector" });

test("the list and a form open from the cache after an offline restart", async () => {
  const { restartApp } = await renderList();
  await screen.findByText("3 days late");
  setApiFault("offline");
  await restartApp();

  await pressButton(/KT 117 VN/);

  expect(await screen.findByText("Service brakes")).toBeVisible();
});

test("search finds a vehicle that is not due, ignoring case and spaces", async () => {
  worklistVehicles.saveRows(buildWorklistVehicle({ id: "car", plate: "KT 308 CR", routine_due_date: "2027-02-01" }));
  await renderList();
  await screen.findByText("KT 117 VN");

  fireEvent.changeText(screen.getByLabelText("Search by plate"), "kt308");

  expect(await screen.findByText("KT 308 CR")).toBeVisible();
  expect(screen.queryByText("KT 117 VN")).toBeNull();
});

test("a long group shows its other vehicles on request", async () => {
  worklistVehicles.saveRows(...["A", "B", "C", "D"].map((id) => buildWorklistVehicle({ id, plate: `KT ${id}` })));
  await renderList();

  await pressButton("Show 2 more");

  expect(await screen.findByText("KT D")).toBeVisible();
});

test("an upcoming campaign shows its start date", async () => {
  worklistCampaigns.saveRows(buildWorklistCampaign({ start_date: "2027-01-11", has_started: false }));

  await renderList();

  expect(await screen.findByText("HSE · starts Mon 11 Jan · 19 vehicles")).toBeVisible();
});

test("a draft's progress appears after leaving its form", async () => {
  await renderList();
  await pressButton(/KT 117 VN/);
  await answerItem("Horn", "Pass");

  await pressButton("Back");

  expect(await screen.findByText("Van · 1 of 2 answered")).toBeVisible();
});

test("Submitted lists the inspector's own inspections", async () => {
  inspections.saveRows(buildInspection({ defect_count: 2 }));
  await renderList();

  fireEvent.press(await screen.findByRole("radio", { name: "Submitted" }));

  expect(await screen.findByText("2 fails")).toBeVisible();
  expect(listReceivedRequests("GET", "/inspections")[0]?.query).toMatchObject({ inspector_id: "inspector" });
});
