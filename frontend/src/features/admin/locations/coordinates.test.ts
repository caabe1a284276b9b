import { formatCoordinate, parseCoordinate } from "./coordinates";

test.each([
  "4.8156, -7.0498",
  "4.8156,-7.0498",
  " 4.8156  -7.0498\n",
  "4.8156\t-7.0498",
  "(4.8156, −7.0498)",
  "4,8156, -7,0498",
  "4,8156; -7,0498",
  "4.8156° N, 7.0498° W",
  "4.8156n 7.0498w",
])("parseCoordinate reads %j", (text) => {
  expect(parseCoordinate(text)).toEqual({ latitude: 4.8156, longitude: -7.0498 });
});

test.each([
  ["an empty text", ""],
  ["a single number", "4.8156"],
  ["a missing longitude", "4.8156,"],
  ["ambiguous commas", "4,8,7"],
  ["a latitude above 90", "90.1, 7"],
  ["a longitude below -180", "4, -180.1"],
  ["swapped hemispheres", "7.04 E, 4.81 N"],
  ["a sign together with a hemisphere", "-4.81 S, 7.04 E"],
  ["degrees and minutes", "4°48'56\"N 7°02'59\"E"],
  ["degrees and minutes without their mark", "4°8 7°2"],
])("parseCoordinate rejects %s", (_description, text) => {
  expect(parseCoordinate(text)).toBeNull();
});

test("formatCoordinate names the hemispheres", () => {
  expect(formatCoordinate({ latitude: -33.9036, longitude: 18.4207 })).toBe("33.90360° S, 18.42070° E");
});
