import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AnalyticsReport } from "@/api/generated";
import { Card } from "@/components/card";
import { BarChart } from "@/components/charts/bar-chart";
import { formatValue } from "@/components/charts/chart-text";
import { LineChart } from "@/components/charts/line-chart";
import { Column, Row } from "@/components/layout";
import { StatTile } from "@/components/stat-tile";
import { Text } from "@/components/text";

import { buildBucketLabels } from "./date-range";
import { describeChange, REQUESTS_MEASURE, type Measure } from "./measures";

interface MeasureProps {
  measure: Measure;
  report: AnalyticsReport;
}

function describeTileValue({ measure, report: { totals, changes } }: MeasureProps): string {
  if (totals[measure.field] === null) return "in this period";
  // Two periods hold different campaigns, so their completion has no change.
  if (measure.field === "campaign_completion_percent") return `complete, ${totals.active_campaign_count} active`;
  return describeChange(changes[measure.field], measure);
}

export function MeasureTile({ measure, report }: MeasureProps): ReactElement {
  const value = report.totals[measure.field];
  return (
    <StatTile
      tone={value === null ? "neutral" : measure.tone}
      label={measure.shortTitle ?? measure.title}
      value={formatValue(value, measure.unit)}
      caption={describeTileValue({ measure, report })}
    />
  );
}

export function MeasureCard({ measure, report, figure }: MeasureProps & { figure?: ReactNode }): ReactElement {
  const { field, title, tone, unit, maxValue } = measure;
  const points = report.series.map((bucket) => ({
    ...buildBucketLabels(bucket, report.bucket_size),
    value: bucket[field],
  }));
  const header = (
    <Column gap="none">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {figure}
    </Column>
  );
  const chartProps = { title, tone, unit, points, header };
  return (
    <Card style={styles.card}>
      {maxValue === undefined ? <BarChart {...chartProps} /> : <LineChart {...chartProps} maxValue={maxValue} />}
      <Text variant="caption">{measure.describeTotals(report.totals)}</Text>
    </Card>
  );
}

export function RequestsCard({ report }: { report: AnalyticsReport }): ReactElement {
  const figure = (
    <Row gap="sm" align="baseline" accessible>
      <Text variant="title">{formatValue(report.totals.requests_per_day)}</Text>
      <Text variant="caption">{describeChange(report.changes.requests_per_day, REQUESTS_MEASURE)}</Text>
    </Row>
  );
  return <MeasureCard measure={REQUESTS_MEASURE} report={report} figure={figure} />;
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
