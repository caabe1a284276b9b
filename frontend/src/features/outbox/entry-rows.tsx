import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import type { IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Text } from "@/components/text";
import type { OutboxEntry, OutboxHandler } from "@/offline/outbox-types";
import type { Tone } from "@/theme";
import { toServerTime } from "@/utils/clock";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

export interface ListedEntry extends OutboxEntry {
  handler: OutboxHandler;
}

const BADGE_BY_STATUS: Record<OutboxEntry["status"], { icon: IconName; tone: Tone }> = {
  refused: { icon: "alert", tone: "danger" },
  pending: { icon: "cloud-upload", tone: "warning" },
  sent: { icon: "checkmark", tone: "accent" },
};

export function EntryRow({ entry }: { entry: ListedEntry }): ReactElement {
  const { title, detail } = entry.handler.describePayload(entry.payload);
  const sentTime = entry.sentAtMs !== undefined && `sent ${formatShortDateTime(toServerTime(entry.sentAtMs))}`;
  return (
    <ListRow
      leading={<Badge {...BADGE_BY_STATUS[entry.status]} />}
      title={title}
      subtitle={joinDetails(`Recorded ${formatShortDateTime(entry.createdAt)}`, sentTime || detail)}
    />
  );
}

interface RefusedEntryCardProps {
  entry: ListedEntry;
  onResend: () => void;
  onDiscard: () => void;
}

export function RefusedEntryCard({ entry, onResend, onDiscard }: RefusedEntryCardProps): ReactElement {
  const fixHref = entry.handler.getFixHref?.(entry);
  return (
    <Card tone="danger" style={styles.card}>
      <EntryRow entry={entry} />
      <Column>
        <Text color="danger">{entry.error?.message}</Text>
        <Row gap="sm">
          <Button label="Discard" variant="secondary" isCompact isFlexible onPress={onDiscard} />
          <Button
            label={fixHref ? "Fix and resend" : "Resend"}
            isCompact
            isFlexible
            onPress={fixHref ? () => router.push(fixHref) : onResend}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 2 } });
