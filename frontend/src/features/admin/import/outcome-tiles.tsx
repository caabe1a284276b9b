import type { ReactElement } from "react";

import type { ImportJob, ImportOutcome } from "@/api/generated";
import { Column, Row } from "@/components/layout";
import { StatTile } from "@/components/stat-tile";
import { formatNumber } from "@/utils/format-text";

import { PILL_BY_OUTCOME } from "./import-jobs";

export function OutcomeTiles({ job }: { job: ImportJob }): ReactElement {
  function renderTile(outcome: ImportOutcome): ReactElement {
    const { label, tone } = PILL_BY_OUTCOME[outcome];
    const rowCount = job[`${outcome}_count`];
    return <StatTile label={label} tone={rowCount > 0 ? tone : "neutral"} value={formatNumber(rowCount)} />;
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        {renderTile("created")}
        {renderTile("updated")}
      </Row>
      <Row gap="sm" align="stretch">
        {renderTile("unchanged")}
        {renderTile("refused")}
      </Row>
    </Column>
  );
}
