import type { ReactElement } from "react";

import { useAcknowledgePrivacyNoticeMutation, useGetPrivacyNoticeQuery, type PrivacyNotice } from "@/api/generated";
import { privacyAcceptanceChanged } from "@/api/session-slice";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { toCalendarDate } from "@/utils/company-time";
import { formatDate } from "@/utils/format-time";
import { PrivacyNoticeText } from "@/widgets/privacy-notice-text";

import { signOut } from "./session-thunks";

function describeVersion(notice: PrivacyNotice | undefined): string | undefined {
  return (
    notice && `Version ${notice.version} · updated ${formatDate(toCalendarDate(notice.published_at), "D MMMM YYYY")}`
  );
}

function renderNotice(notice: PrivacyNotice): ReactElement {
  return (
    <ScrollBody>
      <PrivacyNoticeText text={notice.text} />
    </ScrollBody>
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const query = useGetPrivacyNoticeQuery();
  return (
    <Screen>
      <ScreenHeader title="Privacy notice" subtitle={describeVersion(query.currentData)} />
      <QueryView query={query} subject="the notice">
        {renderNotice}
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
      <ScreenHeader
        isTab
        title="Privacy notice"
        subtitle={describeVersion(notice)}
        trailing={<Badge icon="shield-checkmark" tone="accent" size={64} />}
      />
      <QueryView query={query} subject="the notice">
        {renderNotice}
      </QueryView>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        {notice && <Button label="Accept" isLoading={isRunning} onPress={() => acceptVersion(notice.version)} />}
        <Button label="Decline and sign out" variant="secondary" onPress={() => dispatch(signOut())} />
      </ActionBar>
    </Screen>
  );
}
