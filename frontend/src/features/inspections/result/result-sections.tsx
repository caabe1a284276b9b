import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { InspectionResult } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Card, RowGroup } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import type { Tone } from "@/theme";
import { formatNumber } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { CRITICAL_PILL } from "../descriptions";
import { FailRow } from "../rows/fail-row";

/** An unsent result has no defect yet. */
type Result = Omit<InspectionResult, "defect_id"> & Partial<Pick<InspectionResult, "defect_id">>;

interface FailedResultsProps {
  results: Result[];
  renderThumbnail: (result: Result) => ReactNode;
}

export function FailedResults({ results, renderThumbnail }: FailedResultsProps): ReactElement | null {
  const fails = results.filter(({ result }) => result === "fail");
  if (fails.length === 0) return null;
  return (
    <Section title="Failed" trailing={`${fails.length} of ${results.length}`}>
      <RowGroup>
        {fails.map((fail) => (
          <FailRow
            key={fail.code}
            thumbnail={renderThumbnail(fail)}
            label={fail.label}
            remark={fail.remark}
            pill={fail.is_critical ? CRITICAL_PILL : undefined}
            onPress={fail.defect_id ? () => router.push(`/defect/${fail.defect_id}`) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const OTHER_RESULT_GROUPS: { value: Result["result"]; title: string; icon: IconName; tone: Tone }[] = [
  { value: "pass", title: "Passed items", icon: "checkmark-circle", tone: "accent" },
  { value: "na", title: "Not applicable", icon: "remove-circle", tone: "neutral" },
];

export function OtherResults({ results }: { results: Result[] }): ReactNode {
  return OTHER_RESULT_GROUPS.map(({ value, title, icon, tone }) => {
    const groupResults = results.filter(({ result }) => result === value);
    if (groupResults.length === 0) return null;
    return (
      <Section key={value} title={title} trailing={`${groupResults.length} of ${results.length}`}>
        <Card>
          {groupResults.map(({ code, label }) => (
            <Row key={code} align="flex-start">
              <Icon name={icon} color={tone} />
              <Text style={styles.label}>{label}</Text>
            </Row>
          ))}
        </Card>
      </Section>
    );
  });
}

interface SignOffDetailsProps {
  signatureName: string;
  inspectedAt: string;
  odometerKm: number;
  /** Further rows. */
  children?: ReactNode;
}

export function SignOffDetails({
  signatureName,
  inspectedAt,
  odometerKm,
  children,
}: SignOffDetailsProps): ReactElement {
  return (
    <Section title="Details">
      <RowGroup>
        {children}
        <ListRow
          leading={<Badge icon="create" tone="neutral" />}
          title={`Signed by ${signatureName}`}
          subtitle={formatDateTime(inspectedAt)}
        />
        <ListRow
          leading={<Badge icon="speedometer" tone="neutral" />}
          title={`${formatNumber(odometerKm)} km`}
          subtitle="Odometer"
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
