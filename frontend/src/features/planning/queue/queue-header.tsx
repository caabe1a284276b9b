import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import type { QueueSummary } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { ScreenHeader } from "@/components/screen-header";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { InboxButton } from "@/widgets/inbox-button";

import { useSuggestionStart } from "../suggestions/use-suggestion-start";
import type { QueueFilter } from "./queue-filter";
import { QueueFilterChips } from "./queue-filter-chips";

const FULL_BUTTON_MIN_WINDOW_WIDTH = 360;

interface QueueHeaderProps {
  filter: QueueFilter;
  summary: QueueSummary | undefined;
  hasRequests: boolean;
  onFilterChange: (filter: QueueFilter) => void;
}

export function QueueHeader({ filter, summary, hasRequests, onFilterChange }: QueueHeaderProps): ReactElement {
  const { hub_name } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_BUTTON_MIN_WINDOW_WIDTH;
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
              label={isNarrow ? "Suggest" : "Suggest trips"}
              accessibilityLabel="Suggest trips"
              icon={isNarrow ? undefined : "git-merge-outline"}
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
