import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { QueueSummary } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { ScreenHeader } from "@/components/screen-header";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { sizes } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { useSuggestionStart } from "../suggestions/use-suggestion-start";
import type { QueueFilter } from "./queue-filter";
import { QueueFilterChips } from "./queue-filter-chips";

// Below these header widths, the button would make the subtitle wrap.
const BUTTON_ICON_MIN_WIDTH = 390;
const FULL_LABEL_MIN_WIDTH = 370;

interface QueueHeaderProps {
  filter: QueueFilter;
  summary: QueueSummary | undefined;
  hasRequests: boolean;
  onFilterChange: (filter: QueueFilter) => void;
}

export function QueueHeader({ filter, summary, hasRequests, onFilterChange }: QueueHeaderProps): ReactElement {
  const { hub_name } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const headerWidth = (useIsWideLayout() ? sizes.listPaneWidth : width) / fontScale;
  const { runAction, isRunning, errorMessage } = useSuggestionStart(filter, router.push);

  return (
    <ScreenHeader
      isTab
      title="Queue"
      subtitle={joinDetails(hub_name, summary && `${formatNumber(summary.waiting_count)} waiting`)}
      trailing={
        <>
          {hasRequests && (
            <Button
              label={headerWidth < FULL_LABEL_MIN_WIDTH ? "Suggest" : "Suggest trips"}
              accessibilityLabel="Suggest trips"
              icon={headerWidth < BUTTON_ICON_MIN_WIDTH ? undefined : "git-merge-outline"}
              variant="secondary"
              isCompact
              isLoading={isRunning}
              onPress={runAction}
            />
          )}
          <InboxButton />
        </>
      }
    >
      <QueueFilterChips filter={filter} summary={summary} onChange={onFilterChange} />
      <ErrorMessage message={errorMessage} />
    </ScreenHeader>
  );
}
