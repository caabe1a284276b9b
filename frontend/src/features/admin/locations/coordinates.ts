import type { Coordinate } from "@/device/device-services";

const SEPARATOR_PATTERN = /\s*;\s*|\s*,\s+|\s+,?/;
const DEGREES_PATTERN = /^([+-]?)(\d+(?:\.\d+)?)([A-Z]?)$/;

const AXES = {
  latitude: { maxDegrees: 90, positiveHemisphere: "N", negativeHemisphere: "S" },
  longitude: { maxDegrees: 180, positiveHemisphere: "E", negativeHemisphere: "W" },
};

function parseDegrees(text: string, axis: keyof Coordinate): number | null {
  const { maxDegrees, positiveHemisphere, negativeHemisphere } = AXES[axis];
  const [, sign = "", digits, hemisphere = ""] = DEGREES_PATTERN.exec(text.replace(",", ".")) ?? [];
  const degrees = Number(digits);
  if (!digits || degrees > maxDegrees) return null;
  const direction = sign + hemisphere;
  if (["", "+", positiveHemisphere].includes(direction)) return degrees;
  return ["-", negativeHemisphere].includes(direction) ? -degrees : null;
}

/** Parses decimal degrees as map apps copy them: "4.81, -7.04", "(4,81, -7,04)" or "4.81° N, 7.04° W". */
export function parseCoordinate(text: string): Coordinate | null {
  const normalizedText = text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[()]|°(?!\d)/g, "")
    .replace(/\s+([NSEW])/g, "$1")
    .trim();
  // A comma without a space separates the numbers only if nothing else does.
  const parts = normalizedText.split(SEPARATOR_PATTERN.test(normalizedText) ? SEPARATOR_PATTERN : ",");
  const [latitudeText = "", longitudeText = ""] = parts;
  const latitude = parseDegrees(latitudeText, "latitude");
  const longitude = parseDegrees(longitudeText, "longitude");
  return parts.length === 2 && latitude !== null && longitude !== null ? { latitude, longitude } : null;
}

function formatDegrees(degrees: number, axis: keyof Coordinate): string {
  const { positiveHemisphere, negativeHemisphere } = AXES[axis];
  return `${Math.abs(degrees).toFixed(5)}° ${degrees < 0 ? negativeHemisphere : positiveHemisphere}`;
}

/** "4.81560° N, 7.04980° W" */
export function formatCoordinate({ latitude, longitude }: Coordinate): string {
  return `${formatDegrees(latitude, "latitude")}, ${formatDegrees(longitude, "longitude")}`;
}
