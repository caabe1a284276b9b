import type { TextStyle } from "react-native";

export const colors = {
  background: "#07070F",
  surface: "#10111F",
  raisedSurface: "#191B2D",
  highlightedSurface: "#0F1F25",
  sheet: "#0C0D19",
  tabBar: "#060C0C",
  backdrop: "rgba(0, 0, 0, 0.65)",
  border: "rgba(255, 255, 255, 0.09)",
  inputBorder: "#63677F",
  track: "#2A2D44",
  plate: "#F4F5FA",
  primary: "#FFFFFF",
  secondary: "#B4B7C9",
  tertiary: "#8C90A6",
  onAccent: "#03140B",
  accent: "#00FF88",
  warning: "#FFB84A",
  danger: "#FF6B6B",
  info: "#5CC8FF",
  violet: "#B98BFF",
  neutral: "#B4B7C9",
  gradientTeal: "#00FFD0",
  gradientViolet: "#9B00FF",
  mapLand: "#0C0E1A",
  mapRoad: "#1B1E32",
  mapHighway: "#262A45",
  mapWater: "#0A1C29",
} as const;

export type ColorName = keyof typeof colors;

/** A colour with a meaning: good, needs attention, failed, informative, cargo, or inactive. */
export type Tone = "accent" | "warning" | "danger" | "info" | "violet" | "neutral";

export function getTranslucentColor(tone: Tone, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colors[tone] + alpha.toString(16).padStart(2, "0");
}

function parseChannel(hexColor: string, index: number): number {
  return parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16);
}

/** Blends `tone` into the background. A large translucent fill would mix with the backdrop's gradients instead. */
export function getOpaqueTint(tone: Tone, opacity: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(opacity * parseChannel(colors[tone], index) + (1 - opacity) * parseChannel(colors.background, index)),
  );
  return `rgb(${channels.join(", ")})`;
}

export function getToneStyle(tone: Tone): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: getTranslucentColor(tone, 0.14), borderColor: getTranslucentColor(tone, 0.4) };
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  button: 54,
  field: 52,
  iconButton: 44,
  touchTarget: 48,
  thumbnail: 64,
  maxContentWidth: 720,
  sidebarWidth: 220,
  listPaneWidth: 380,
  wideLayoutMinWidth: 900,
  wideLayoutMinHeight: 480,
} as const;

export const fonts = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

/** Headings, and text in a fixed shape such as a pill, follow the system's font size up to this factor. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.3;

export const ANIMATION_DURATION_MS = 220;
