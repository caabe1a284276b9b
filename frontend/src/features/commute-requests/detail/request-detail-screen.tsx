import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CommuteRequestDetail } from "@/api/generated";
import { Card } from "@/components/card";
import { Divider } from "@/components/layout";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { RouteText } from "@/components/route-text";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { colors, radius } from "@/theme";
import { toCalendarDate } from "@/utils/company-time";
import { formatCount, joinDetails } from "@/utils/format-text";
import { formatRelativeDate } from "@/utils/format-time";
import { REQUEST_STATUSES } from "@/widgets/request-status";

import { DriverRow } from "../driver-row";
import { RideHeadline } from "../ride-headline";
import { StatusBanner } from "../status-banner";
import { MarkerList } from "../tracking/marker-list";
import { RideMap } from "../tracking/ride-map";
import { TrackingBanner } from "../tracking/tracking-indicators";
import { useLiveSubscription } from "../tracking/use-live-state";
import { LiveMapScreen } from "./live-map-screen";
import { RequestActions } from "./request-actions";
import { BookingSection, ProgressCard } from "./request-sections";
import { useRequestQuery } from "./use-request-query";

function formatSubtitle({ pickup_at, passenger_count }: CommuteRequestDetail): string {
  return joinDetails(formatRelativeDate(toCalendarDate(pickup_at)), formatCount(passenger_count, "passenger"));
}

function SummaryCard({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  const { status, ride, pickup_location, dropoff_location } = commuteRequest;
  return (
    <Card>
      <RideHeadline commuteRequest={commuteRequest} />
      {status !== "in_progress" && <RouteText names={[pickup_location.name, dropoff_location.name]} />}
      {status !== "cancelled" && (
        <>
          <Divider />
          <DriverRow ride={ride} />
        </>
      )}
    </Card>
  );
}

export function RequestDetailScreen({ requestId }: { requestId: string }): ReactElement {
  const query = useRequestQuery(requestId);
  const { currentData } = query;
  const [hasMapFailed, setHasMapFailed] = useState(false);
  useLiveSubscription(currentData);

  if (currentData?.status === "in_progress" && !hasMapFailed) {
    return <LiveMapScreen commuteRequest={currentData} query={query} onMapFailure={() => setHasMapFailed(true)} />;
  }

  function renderMap(commuteRequest: CommuteRequestDetail): ReactElement | null {
    if (commuteRequest.status === "cancelled" || commuteRequest.status === "no_show") return null;
    if (hasMapFailed) return <MarkerList commuteRequest={commuteRequest} onRetry={() => setHasMapFailed(false)} />;
    return (
      <View style={styles.mapPreview}>
        <RideMap commuteRequest={commuteRequest} onLoadFailure={() => setHasMapFailed(true)} />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Your ride"
        subtitle={currentData && formatSubtitle(currentData)}
        trailing={currentData && <Pill {...REQUEST_STATUSES[currentData.status]} />}
      />
      <QueryView query={query} subject="your ride">
        {(commuteRequest) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <StatusBanner commuteRequest={commuteRequest} />
              <TrackingBanner commuteRequest={commuteRequest} />
              <SummaryCard commuteRequest={commuteRequest} />
              {renderMap(commuteRequest)}
              <Section title="Progress">
                <ProgressCard commuteRequest={commuteRequest} />
              </Section>
              <BookingSection commuteRequest={commuteRequest} />
            </ScrollBody>
            <RequestActions commuteRequest={commuteRequest} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function RequestDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestDetailScreen key={id} requestId={id} />;
}

const styles = StyleSheet.create({
  mapPreview: {
    height: 200,
    overflow: "hidden",
    // A map that handled touches would capture the page's scrolling.
    pointerEvents: "none",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
