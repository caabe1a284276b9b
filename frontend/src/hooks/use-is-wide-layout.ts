import { useWindowDimensions } from "react-native";

import { sizes } from "@/theme";

/** A large phone in landscape is as wide as a tablet, but too short for the sidebar and two panes. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideLayoutMinWidth && height >= sizes.wideLayoutMinHeight;
}
