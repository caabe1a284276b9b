import { buildRoutineTemplate } from "../../../../../dev/in-memory-api/checklists";
import { buildWorklistCampaign, buildWorklistVehicle } from "../../../../../dev/in-memory-api/inspections";
import { buildEmptyDraft } from "../form/build-draft";
import { buildAgenda } from "./agenda";

const WORKLIST = {
  vehicles: [buildWorklistVehicle()],
  campaigns: [buildWorklistCampaign()],
  routineTemplate: buildRoutineTemplate(),
};
const SOURCES = { worklist: WORKLIST, drafts: [], localInspections: [], today: "2027-01-08" };
const ROUTINE_DRAFT = buildEmptyDraft(WORKLIST, "van")!;
const CAMPAIGN_DRAFT = buildEmptyDraft(WORKLIST, "van", "tyre-campaign")!;

test("vehicles out of service come first, then due ones by date", () => {
  const vehicles = [
    buildWorklistVehicle({ id: "not-due", routine_due_date: "2027-01-09" }),
    buildWorklistVehicle({ id: "due-today", routine_due_date: "2027-01-08" }),
    buildWorklistVehicle({ id: "late", routine_due_date: "2027-01-02" }),
    buildWorklistVehicle({ id: "out-of-service", routine_due_date: "2027-02-01", status: "out_of_service" }),
  ];

  const { dueTasks } = buildAgenda({ ...SOURCES, worklist: { ...WORKLIST, vehicles } });

  expect(dueTasks.map((task) => task.vehicle.id)).toEqual(["out-of-service", "late", "due-today"]);
});

test("a vehicle with a draft is listed before it is due", () => {
  const { dueTasks } = buildAgenda({ ...SOURCES, drafts: [ROUTINE_DRAFT], today: "2027-01-01" });

  expect(dueTasks).toMatchObject([{ draft: ROUTINE_DRAFT }]);
});

test("an unsent routine inspection removes its vehicle from the due list", () => {
  expect(buildAgenda({ ...SOURCES, localInspections: [ROUTINE_DRAFT] }).dueTasks).toEqual([]);
});

test("an unsent inspection on another template leaves its vehicle due", () => {
  expect(buildAgenda({ ...SOURCES, localInspections: [CAMPAIGN_DRAFT] }).dueTasks).toHaveLength(1);
});

test("two unsent inspections of one vehicle count once towards coverage", () => {
  const { campaigns } = buildAgenda({ ...SOURCES, localInspections: [CAMPAIGN_DRAFT, CAMPAIGN_DRAFT] });

  expect(campaigns).toMatchObject([{ inspectedCount: 19, tasks: [] }]);
});

test.each([
  ["2027-01-03", 0],
  ["2027-01-04", 1],
  ["2027-01-15", 1],
  ["2027-01-16", 0],
])("on %s, a cached campaign of 4–15 January has %d tasks", (today, expectedCount) => {
  const { campaigns } = buildAgenda({ ...SOURCES, today });

  expect(campaigns.flatMap(({ tasks }) => tasks)).toHaveLength(expectedCount);
});

test("the draft of an ended campaign stays listed", () => {
  const { otherDrafts } = buildAgenda({ ...SOURCES, drafts: [CAMPAIGN_DRAFT], today: "2027-01-16" });

  expect(otherDrafts).toMatchObject([{ draft: CAMPAIGN_DRAFT }]);
});
