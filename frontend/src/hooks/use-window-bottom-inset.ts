import { createContext, use } from "react";

export const WindowBottomInsetContext = createContext(0);

/** Returns the window's own inset. A tab screen's safe-area inset is 0, because the tab bar covers it. */
export function useWindowBottomInset(): number {
  return use(WindowBottomInsetContext);
}
