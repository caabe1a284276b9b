import { useWindowDimensions } from "react-native";

import { sizes } from "@/theme";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
