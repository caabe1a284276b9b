import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useHasElapsed } from "@/hooks/use-has-elapsed";
import { colors, radius, spacing } from "@/theme";

import { Banner } from "./banner";
import { Button } from "./button";
import { Card } from "./card";
import { Column, Row } from "./layout";
import type { QueryState } from "./query-state";
import { StateMessage } from "./state-message";
import { Text } from "./text";

const SLOW_CALL_DELAY_MS = 1000;
const SKELETON_WIDTHS = ["78%", "62%", "70%", "56%"] as const;

interface QueryProps<Data> {
  query: QueryState<Data>;
  /** What is loading, in the user's words: "your rides" gives "Loading your rides" and "Your rides did not load". */
  subject: string;
}

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <Row gap="sm" justify="center" style={styles.spinner}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

function LoadingState({ subject }: { subject: string }): ReactElement {
  const isSlow = useHasElapsed(SLOW_CALL_DELAY_MS);
  return (
    <Column accessible role="progressbar" aria-label={`Loading ${subject}`}>
      {SKELETON_WIDTHS.map((width) => (
        <Card key={width}>
          <Row>
            <View style={[styles.skeletonShape, styles.skeletonCircle]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.skeletonShape, styles.skeletonTitle, { width }]} />
              <View style={[styles.skeletonShape, styles.skeletonCaption]} />
            </Column>
          </Row>
        </Card>
      ))}
      {isSlow && <Spinner label={`Loading ${subject}`} />}
    </Column>
  );
}

/** The loading or error state of a query that has no data. */
export function QueryPlaceholder({ query, subject }: QueryProps<unknown>): ReactElement {
  if (!query.error) return <LoadingState subject={subject} />;
  return (
    <StateMessage
      tone="danger"
      icon={query.error.status ? "alert-circle-outline" : "cloud-offline-outline"}
      title={`${subject.charAt(0).toUpperCase()}${subject.slice(1)} did not load`}
      message={query.error.message ?? "Try again."}
      action={{ label: "Retry", icon: "refresh", isLoading: query.isFetching, onPress: query.refetch }}
    />
  );
}

/** Shown above data that a failed refresh left on screen. */
export function RefreshErrorBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  if (!query.error || query.currentData === undefined) return null;
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Not up to date"
        message={query.error.status ? query.error.message : "Siteway cannot be reached."}
        action={
          <Button label="Retry" variant="secondary" isCompact isLoading={query.isFetching} onPress={query.refetch} />
        }
      />
    </View>
  );
}

/** Renders `children` with the query's data, or else its loading or error state. Put it directly in a Screen. */
export function QueryView<Data>({
  query,
  subject,
  children,
}: QueryProps<Data> & { children: (data: Data) => ReactNode }): ReactElement {
  if (query.currentData === undefined) {
    return (
      <View style={styles.placeholder}>
        <QueryPlaceholder query={query} subject={subject} />
      </View>
    );
  }
  return (
    <>
      <RefreshErrorBanner query={query} />
      {children(query.currentData)}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: "hidden", paddingHorizontal: spacing.lg },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  spinner: { paddingVertical: spacing.md },
  skeletonShape: { borderRadius: radius.pill, backgroundColor: colors.raisedSurface },
  skeletonCircle: { width: 44, height: 44 },
  skeletonTitle: { height: 14 },
  skeletonCaption: { width: "40%", height: 11 },
});
