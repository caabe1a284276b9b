import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAcknowledgePrivacyNoticeMutation, useGetPrivacyNoticeQuery, type PrivacyNotice } from "@/api/generated";
import { privacyAcceptanceChanged } from "@/api/session-slice";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Column } from "@/components/layout";
import { QueryPlaceholder, QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { spacing } from "@/theme";
import { toCalendarDate } from "@/utils/company-time";
import { formatDate } from "@/utils/format-time";
import { PrivacyNoticeCard } from "@/widgets/privacy-notice-card";

import { signOut } from "./session-thunks";

function describeVersion(notice: PrivacyNotice | undefined): string | undefined {
  return (
    notice && `Version ${notice.version} · updated ${formatDate(toCalendarDate(notice.published_at), "D MMMM YYYY")}`
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const query = useGetPrivacyNoticeQuery();
  return (
    <Screen>
      <ScreenHeader title="Privacy notice" subtitle={describeVersion(query.currentData)} />
      <QueryView query={query} subject="the notice">
        {(notice) => (
          <ScrollBody>
            <PrivacyNoticeCard text={notice.text} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

/** Replaces the app's routes until the user accepts the current version. */
export function PrivacyConsentScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const query = useGetPrivacyNoticeQuery(undefined, { refetchOnMountOrArgChange: true });
  const notice = query.currentData;
  const [acknowledgeNotice] = useAcknowledgePrivacyNoticeMutation();
  const {
    runAction: acceptVersion,
    isRunning,
    errorMessage,
  } = useAsyncAction(async (version: number) => {
    await acknowledgeNotice({ privacyAcknowledgementRequest: { version } }).unwrap();
    dispatch(privacyAcceptanceChanged(true));
  });

  return (
    <Screen>
      <ScrollBody>
        <Column gap="lg" style={styles.introduction}>
          <Badge icon="shield-checkmark" tone="accent" size={64} />
          <Column gap="none">
            <Text variant="title" role="heading">
              Privacy notice
            </Text>
            <Text variant="caption">{describeVersion(notice) ?? "Accept it to continue"}</Text>
          </Column>
        </Column>
        {notice ? <PrivacyNoticeCard text={notice.text} /> : <QueryPlaceholder query={query} subject="the notice" />}
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        {notice && <Button label="Accept" isLoading={isRunning} onPress={() => acceptVersion(notice.version)} />}
        <Button label="Decline and sign out" variant="secondary" onPress={() => dispatch(signOut())} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: spacing.xl, paddingBottom: spacing.xs } });
