import { useWindowDimensions } from "react-native";

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** A large font size leaves a row as little space for text as a small phone does. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH;
}
