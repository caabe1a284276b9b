import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { api, type ImportJob, type ImportOutcome, type ImportRow } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Banner } from "@/components/banner";
import { ChipOptions, ChipRow } from "@/components/chip";
import { DataList } from "@/components/data-list";
import { Column } from "@/components/layout";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import { ActionBar } from "@/components/screen";
import { NO_MATCH_STATE } from "@/components/state-message";
import { spacing } from "@/theme";
import { formatCount, formatNumber } from "@/utils/format-text";

import { countChanges, describeAffectedWork, OUTCOMES, PILL_BY_OUTCOME } from "./import-jobs";
import { OutcomeTiles } from "./outcome-tiles";
import { PreviewActions } from "./preview-actions";
import { PreviewRow } from "./preview-row";

function StatusBanner({ job }: { job: ImportJob }): ReactElement {
  if (job.preview_version > 1) {
    return (
      <Banner
        tone="warning"
        icon="sync"
        title="Some records changed meanwhile"
        message="Nothing was saved. Check this new preview and confirm again."
      />
    );
  }
  if (job.refused_count > 0) {
    const title = `${formatCount(job.refused_count, "row")} cannot be imported`;
    return <Banner tone="danger" title={title} message="Nothing is saved yet. Correct the file and choose it again." />;
  }
  if (countChanges(job) === 0) {
    return (
      <Banner
        tone="accent"
        icon="checkmark-circle"
        title="Nothing to change"
        message="Every row is already in Siteway."
      />
    );
  }
  return <Banner tone="info" icon="eye" title="This is a preview" message="Nothing is saved until you confirm." />;
}

function PreviewNotices({ job }: { job: ImportJob }): ReactElement {
  return (
    <Column gap="sm">
      <StatusBanner job={job} />
      {job.affected_work_count > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          title={describeAffectedWork(job.affected_work_count)}
          message="The planners are told when you import."
        />
      )}
      {job.ignored_columns.length > 0 && (
        <Banner
          tone="neutral"
          icon="eye-off"
          title={`${formatCount(job.ignored_columns.length, "column is", "columns are")} ignored`}
          message={job.ignored_columns.join(", ")}
        />
      )}
    </Column>
  );
}

export function ImportPreview({ job }: { job: ImportJob }): ReactElement {
  const [outcome, setOutcome] = useState<ImportOutcome | undefined>(job.refused_count > 0 ? "refused" : undefined);
  const query = usePagedQuery(api.endpoints.listImportRows, { jobId: job.id, outcome }, { topics: ["imports"] });
  const outcomeOptions = OUTCOMES.filter((value) => job[`${value}_count`] > 0).map((value) => ({
    value,
    label: `${PILL_BY_OUTCOME[value].label} · ${formatNumber(job[`${value}_count`])}`,
  }));

  function buildCells(rows: ImportRow[]): ListCell[] {
    return [
      buildCell("notices", <PreviewNotices job={job} />),
      ...(outcome ? [] : [buildCell("counts", <OutcomeTiles job={job} />)]),
      ...buildSection({
        rows: rows.map((row) => ({ ...row, id: String(row.row_number) })),
        renderRow: (row) => <PreviewRow row={row} />,
      }),
    ];
  }

  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          <ChipOptions
            options={[{ value: undefined, label: "All" }, ...outcomeOptions]}
            value={outcome}
            onChange={setOutcome}
          />
        </ChipRow>
      </View>
      <DataList query={query} subject="the preview" emptyState={NO_MATCH_STATE} buildCells={buildCells} />
      <ActionBar>
        <PreviewActions job={job} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
