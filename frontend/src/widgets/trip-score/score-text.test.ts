import { PERFECT_BREAKDOWN } from "../../../../dev/in-memory-api/driving";
import { listScoreComponents } from "./score-text";

test("the shown penalties add up to a score that was rounded half up", () => {
  const components = listScoreComponents(98, { ...PERFECT_BREAKDOWN, lateness_penalty: 2.5 }, 2);

  expect(components.map((component) => component.penalty)).toEqual([2, 0, 0]);
});
