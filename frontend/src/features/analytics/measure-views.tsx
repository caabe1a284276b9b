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
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { buildBucketLabels } from "./date-range";
import { MeasureChange } from "./measure-change";
import { REQUESTS_MEASURE, type Measure } from "./measures";

const WIDE_CHART_HEIGHT = 160;

interface MeasureProps {
  measure: Measure;
  report: AnalyticsReport;
}

function renderTileCaption({ measure, report: { totals, changes } }: MeasureProps): ReactNode {
  if (totals[measure.field] === null) return "in this period";
  // Two periods hold different campaigns, so their completion has no change.
  if (measure.field === "campaign_completion_percent") return `done · ${totals.active_campaign_count} active`;
  return <MeasureChange change={changes[measure.field]} measure={measure} />;
}

export function MeasureTile({ measure, report }: MeasureProps): ReactElement {
  const value = report.totals[measure.field];
  return (
    <StatTile
      tone={value === null ? "neutral" : measure.tone}
      label={measure.shortTitle ?? measure.title}
      value={formatValue(value, measure.unit)}
      caption={renderTileCaption({ measure, report })}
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
  const height = useIsWideLayout() ? WIDE_CHART_HEIGHT : undefined;
  const chartProps = { title, tone, unit, points, header, height };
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
      <MeasureChange change={report.changes.requests_per_day} measure={REQUESTS_MEASURE} />
    </Row>
  );
  return <MeasureCard measure={REQUESTS_MEASURE} report={report} figure={figure} />;
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
