import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/testing/render-app";
import { pressButton } from "@/testing/user-actions";

import { BRAKES_ITEM, buildTemplate, templates } from "../../../../../dev/in-memory-api/checklists";
import { setApiFault } from "../../../../../dev/in-memory-api/server";

async function openEditor(url = "/checklist/tyre-template") {
  await renderApp(url, { login: "hse" });
  await screen.findByLabelText("Name");
}

async function submitItemLabel(label, buttonName = "Done") {
  fireEvent.changeText(screen.getByLabelText("What to check"), label);
  await pressButton(buttonName);
}

/** Returns the newest template, as the API stored it. */
async function saveTemplate() {
  await pressButton("Save");
  await screen.findByText("Checklist saved");
  return templates.listRows().at(-1);
}

function storeFullTemplate() {
  const buildItem = (_, index) => ({ code: `part_${index}`, label: `Part ${index}`, is_critical: false });
  templates.saveRows(buildTemplate({ items: Array.from({ length: 200 }, buildItem) }));
}

test("a new template stores consecutive items with codes derived from their labels", async () => {
  await openEditor("/checklist/new");
  fireEvent.changeText(screen.getByLabelText("Name"), "Cranes");

  await pressButton("Add item");
  fireEvent(screen.getByLabelText("Critical"), "valueChange", true);
  await submitItemLabel("Lifting hook", "Add another");
  await submitItemLabel("Трос");

  expect((await saveTemplate()).items).toEqual([
    { code: "lifting_hook", label: "Lifting hook", is_critical: true },
    { code: "трос", label: "Трос", is_critical: false },
  ]);
});

test("Done closes the sheet without an item when no label is entered", async () => {
  await openEditor();
  await pressButton("Add item");

  await pressButton("Done");

  expect(screen.queryByLabelText("What to check")).toBeNull();
  expect(screen.getByText("2 items")).toBeVisible();
});

test("closing the sheet with a typed label asks first", async () => {
  await openEditor();
  await pressButton("Add item");

  await submitItemLabel("Valve caps", "Close");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

test("a template without items is not saved", async () => {
  await openEditor("/checklist/new");

  await pressButton("Save");

  expect(await screen.findByText("Add at least one item.")).toBeVisible();
});

test("an added routine item keeps the routine template's code", async () => {
  await openEditor();

  await pressButton("Add routine items");
  fireEvent.press(await screen.findByRole("checkbox", { name: /Service brakes/ }));
  await pressButton(/^Done/);

  expect((await saveTemplate()).items.at(-1)).toEqual(BRAKES_ITEM);
});

test("a renamed item keeps its code", async () => {
  await openEditor();

  await pressButton(/Tread depth/);
  await submitItemLabel("Tread of 3 mm");

  expect((await saveTemplate()).items[0]).toMatchObject({ code: "tread_depth", label: "Tread of 3 mm" });
});

test("a duplicate item is refused with the existing item's label", async () => {
  await openEditor();

  await pressButton("Add item");
  await submitItemLabel("spare tyre");

  expect(await screen.findByText("This is already on the checklist as “Spare tyre and jack”.")).toBeVisible();
});

test("Reorder moves an item with its code", async () => {
  await openEditor();

  await pressButton("Reorder");
  await pressButton("Move Tread depth down");

  expect((await saveTemplate()).items).toMatchObject([{ code: "spare_tyre" }, { code: "tread_depth" }]);
});

test("Remove deletes the item", async () => {
  await openEditor();

  await pressButton(/Tread depth/);
  await pressButton("Remove");

  expect((await saveTemplate()).items).toMatchObject([{ code: "spare_tyre" }]);
});

test("the position field moves an item across a 200-item template", async () => {
  storeFullTemplate();
  await openEditor();

  await pressButton(/Part 0/);
  fireEvent.changeText(screen.getByLabelText("Position"), "150");
  await pressButton("Done");

  expect((await saveTemplate()).items[149].code).toBe("part_0");
});

test("a 200-item template mounts only the rows near the viewport", async () => {
  storeFullTemplate();

  await openEditor();

  expect((await screen.findAllByText(/^Part \d+$/)).length).toBeLessThan(40);
});

test("Add item is disabled at 200 items", async () => {
  storeFullTemplate();

  await openEditor();

  expect(screen.getByRole("button", { name: "Add item" })).toBeDisabled();
});

test("a deactivated template is listed under Not in use", async () => {
  await renderApp("/checklist", { login: "hse" });
  await pressButton(/Tyre check/);

  fireEvent(await screen.findByLabelText("In use"), "valueChange", false);
  await saveTemplate();

  expect(await screen.findByText("Not in use")).toBeVisible();
});

test("the routine template cannot be deactivated", async () => {
  await openEditor("/checklist/routine");

  expect(screen.queryByLabelText("In use")).toBeNull();
});

test("Duplicate creates a second template with the same items", async () => {
  await openEditor();

  await pressButton("Duplicate checklist");
  await screen.findByDisplayValue("Copy of Tyre check");

  expect(await saveTemplate()).toMatchObject({ name: "Copy of Tyre check", items: buildTemplate().items });
  expect(templates.findRow("tyre-template")).toEqual(buildTemplate());
});

test.each([
  ["422", "The server refused this change."],
  ["timeout", /took too long/],
])("a save that fails with %s keeps the items", async (fault, message) => {
  await openEditor();
  await pressButton("Add item");
  await submitItemLabel("Valve caps");
  setApiFault(fault);

  await pressButton("Save");
  await advanceTime(15_000);

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByText("Valve caps")).toBeVisible();
});
