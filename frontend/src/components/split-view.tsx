import { router, type Href } from "expo-router";
import { createContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { colors, sizes } from "@/theme";

import { Screen } from "./screen";
import { StateMessage, type StateMessageProps } from "./state-message";

export const IsDetailPaneContext = createContext(false);

interface DetailSelection {
  /** Always null on a phone. */
  selectedId: string | null;
  openDetail(id: string): void;
}

/** Opens a record beside the list on a wide screen, and at its own route on a phone. */
export function useDetailSelection(getHref: (id: string) => Href): DetailSelection {
  const isWide = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return isWide
    ? { selectedId, openDetail: setSelectedId }
    : { selectedId: null, openDetail: (id) => router.push(getHref(id)) };
}

interface SplitViewProps {
  /** The list Screen. */
  children: ReactNode;
  /** The detail Screen. Give it the record's id as its key. */
  detail: ReactNode;
  /** Shown while there is no `detail`. */
  placeholder: StateMessageProps;
}

export function SplitView({ children, detail, placeholder }: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.flexiblePane}>{children}</View>
      {isWide && (
        <View style={styles.flexiblePane}>
          <IsDetailPaneContext value={true}>
            {detail || (
              <Screen>
                <StateMessage tone="neutral" {...placeholder} />
              </Screen>
            )}
          </IsDetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: sizes.listPaneWidth, maxWidth: "50%", borderRightWidth: 1, borderColor: colors.border },
  flexiblePane: { flex: 1, minWidth: 0 },
});
