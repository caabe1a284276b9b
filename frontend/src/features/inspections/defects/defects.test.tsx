import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { BRAKES_ITEM, HORN_ITEM } from "../../../../../dev/in-memory-api/checklists";
import { buildDefect, buildInspection, defects, inspections } from "../../../../../dev/in-memory-api/inspections";
import { listReceivedRequests, setApiFault } from "../../../../../dev/in-memory-api/server";

test("the defect list downloads thumbnails, and the full size only for an opened photo", async () => {
  defects.saveRows(buildDefect(HORN_ITEM));
  await renderApp("/defects", { login: "inspector" });

  await pressButton("View photo: Horn");
  await advanceTime(1000);

  const queries = listReceivedRequests("GET", "/inspections/inspection-1/photos/photo-1").map(({ query }) => query);
  expect(queries).toEqual([{ is_thumbnail: "true" }, {}]);
});

test("the photo viewer offers a retry when the full size does not load", async () => {
  defects.saveRows(buildDefect(HORN_ITEM));
  await renderApp("/defects", { login: "inspector" });
  const thumbnail = await screen.findByLabelText("View photo: Horn");
  setApiFault("offline");

  fireEvent.press(thumbnail);

  expect(await screen.findByRole("button", { name: "Retry full size" })).toBeEnabled();
});

test("Closed lists only the closed defects", async () => {
  defects.saveRows(buildDefect(BRAKES_ITEM), buildDefect(HORN_ITEM, { is_open: false }));
  await renderApp("/defects", { login: "inspector" });

  fireEvent.press(await screen.findByRole("radio", { name: "Closed · 1" }));

  expect(await screen.findByText("Horn")).toBeVisible();
  expect(screen.queryByText("Service brakes")).toBeNull();
});

test("a defect links to the inspection that reported it", async () => {
  defects.saveRows(buildDefect(BRAKES_ITEM));
  inspections.saveRows(buildInspection());
  await renderApp("/defects", { login: "hse" });

  await pressButton(/Worn out/);
  await pressButton(/Failed as critical/);

  expect(await screen.findByText("Signed by Grace Obi")).toBeVisible();
});
