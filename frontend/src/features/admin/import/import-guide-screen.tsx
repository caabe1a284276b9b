import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { shareSpreadsheet, type SpreadsheetFormat } from "@/api/downloads";
import {
  useGetImportGuideQuery,
  useListImportJobsQuery,
  type ImportColumn,
  type ImportGuide,
  type ImportKind,
} from "@/api/generated";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card, RowGroup } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useAppDispatch } from "@/hooks/use-store";
import { formatCount } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { PILL_BY_JOB_STATUS } from "./import-jobs";
import { UploadButton } from "./upload-button";

const RECENT_JOB_COUNT = 3;

const kindSchema = z.enum(["users", "locations", "vehicles"]).catch("users");

function TemplateCard({ kind }: { kind: ImportKind }): ReactElement {
  const dispatch = useAppDispatch();

  function shareTemplate(format: SpreadsheetFormat): Promise<void> {
    const params = { kind, file_format: format };
    return dispatch(shareSpreadsheet(`siteway-${kind}.${format}`, format, "/api/v1/imports/template", params));
  }

  const xlsxDownload = useAsyncAction(() => shareTemplate("xlsx"));
  const csvDownload = useAsyncAction(() => shareTemplate("csv"));
  return (
    <Card>
      <Row align="flex-start">
        <Badge icon="grid" tone="accent" />
        <Column gap="xs" isFlexible>
          <Text variant="strong">Start from a template</Text>
          <Text color="secondary">
            Or use your own file with the columns below. You see every change before anything is saved.
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        {Object.entries({ Excel: xlsxDownload, CSV: csvDownload }).map(([label, download]) => (
          <Column key={label} isFlexible>
            <Button
              label={label}
              accessibilityLabel={`${label} template`}
              icon="download-outline"
              variant="secondary"
              isCompact
              isLoading={download.isRunning}
              onPress={download.runAction}
            />
          </Column>
        ))}
      </Row>
      <ErrorMessage message={xlsxDownload.errorMessage ?? csvDownload.errorMessage} />
    </Card>
  );
}

function RecentImports({ kind }: { kind: ImportKind }): ReactElement | null {
  const jobs = useListImportJobsQuery({ kind, pageSize: RECENT_JOB_COUNT }).currentData?.results;
  if (!jobs?.length) return null;
  return (
    <Section title="Recent imports">
      <RowGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.file_name}
            subtitle={formatDateTime(job.created_at)}
            trailing={<Pill {...PILL_BY_JOB_STATUS[job.status]} />}
            hasChevron
            onPress={() => router.push(`/import/job/${job.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ColumnRow({ column }: { column: ImportColumn }): ReactElement {
  const title = (
    <Row justify="space-between" gap="xs" isWrapping>
      <Text variant="strong">{column.header}</Text>
      <Text variant="caption" color={column.is_required ? "accent" : "tertiary"}>
        {column.is_required ? "Required" : "Optional"}
      </Text>
    </Row>
  );
  const subtitle = (
    <>
      <Text variant="caption">{column.description}</Text>
      {column.example !== "" && (
        <Text variant="caption" color="tertiary">
          Example: {column.example}
        </Text>
      )}
    </>
  );
  return <ListRow title={title} subtitle={subtitle} />;
}

export function ImportGuideScreen(): ReactElement {
  const kind = kindSchema.parse(useLocalSearchParams().kind);
  const query = useGetImportGuideQuery({ kind });
  const subtitle = query.currentData && `Excel or CSV, up to ${formatCount(query.currentData.max_row_count, "row")}`;
  return (
    <Screen>
      <ScreenHeader title={`Import ${kind}`} subtitle={subtitle} />
      <QueryView<ImportGuide> query={query} subject="the import guide">
        {({ columns }) => (
          <>
            <ScrollBody>
              <TemplateCard kind={kind} />
              <RecentImports kind={kind} />
              <Section title="Columns">
                <RowGroup>
                  {columns.map((column) => (
                    <ColumnRow key={column.header} column={column} />
                  ))}
                </RowGroup>
              </Section>
            </ScrollBody>
            <ActionBar>
              <UploadButton kind={kind} label="Choose a file" navigation="push" />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
