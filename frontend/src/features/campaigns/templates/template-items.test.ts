import { deriveItemCode, findDuplicateItem, resolveItemCode } from "./template-items";

const BRAKES = { code: "service_brakes", label: "Brakes", is_critical: true };

test.each([
  ["  Seat   BELTS ", "seat_belts"],
  ["Стояночный тормоз", "стояночный_тормоз"],
  ["सीट बेल्ट", "सीट_बेल्ट"],
  ["刹车", "刹车"],
  ["E\u0301clairage", "\u00e9clairage"],
])("the code of %j is %j", (label, expected) => {
  expect(deriveItemCode(label)).toBe(expected);
});

test("long labels that differ only at the end get distinct codes", () => {
  const prefix = "Tread depth ".repeat(10);

  expect(deriveItemCode(`${prefix}left`)).not.toBe(deriveItemCode(`${prefix}right`));
});

test("a long label gets a code of 64 whole characters", () => {
  expect(deriveItemCode(`a${"𠮷".repeat(99)}`)).toMatch(/^a𠮷{55}[0-9a-f]{8}$/u);
});

test("a renamed stored item keeps its code", () => {
  expect(resolveItemCode("Foot brake", [BRAKES], BRAKES.code)).toBe("service_brakes");
});

test("a new item with a stored item's label takes its code", () => {
  expect(resolveItemCode("brakes", [BRAKES])).toBe("service_brakes");
});

test("an item renamed before its first save gets the code of its new label", () => {
  expect(resolveItemCode("Winch", [BRAKES], "wnich")).toBe("winch");
});

test.each([
  ["code", { ...BRAKES, label: "Service brakes" }],
  ["label", { ...BRAKES, code: "horn", label: "BRAKES" }],
])("an item with the same %s is a duplicate", (_property, item) => {
  expect(findDuplicateItem([BRAKES], item)).toBe(BRAKES);
});
