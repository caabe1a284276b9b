import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { CommuteRequestDetail } from "@/api/generated";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import type { QueryState } from "@/components/query-state";
import { RefreshErrorBanner } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { BackButton } from "@/components/screen-header";
import { colors, radius, spacing } from "@/theme";

import { DriverRow } from "../driver-row";
import { RideHeadline } from "../ride-headline";
import { RideMap } from "../tracking/ride-map";
import { LivePill, TrackingBanner } from "../tracking/tracking-indicators";
import { BookingSection, ProgressCard } from "./request-sections";

interface LiveMapScreenProps {
  commuteRequest: CommuteRequestDetail;
  query: QueryState<CommuteRequestDetail>;
  onMapFailure: () => void;
}

export function LiveMapScreen({ commuteRequest, query, onMapFailure }: LiveMapScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Screen isEdgeToEdge>
      <View style={[styles.backButton, { top: top + spacing.md }]}>
        <BackButton />
      </View>
      <View style={styles.map}>
        <RideMap commuteRequest={commuteRequest} topInset={top + spacing.xxl} onLoadFailure={onMapFailure} />
      </View>
      <View style={styles.panel}>
        <RefreshErrorBanner query={query} />
        <ScrollBody>
          <TrackingBanner commuteRequest={commuteRequest} />
          <Row align="flex-start">
            <Column isFlexible>
              <RideHeadline commuteRequest={commuteRequest} />
            </Column>
            <LivePill commuteRequest={commuteRequest} />
          </Row>
          <Card>
            <DriverRow ride={commuteRequest.ride} />
          </Card>
          <ProgressCard commuteRequest={commuteRequest} />
          <BookingSection commuteRequest={commuteRequest} />
        </ScrollBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { position: "absolute", left: spacing.lg, zIndex: 1 },
  map: { flex: 1 },
  // The panel does not overlap the map, whose bottom edge carries the provider's required logo.
  panel: {
    flex: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
});
