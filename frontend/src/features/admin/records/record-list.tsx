import { router } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import { useGetSetupSummaryQuery } from "@/api/generated";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { IconButton } from "@/components/icon-button";
import { buildCell, buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { SplitView, useDetailSelection } from "@/components/split-view";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";

import { NextStepBanner, SetupGuide } from "../setup/setup-guide";
import { findNextSetupStep } from "../setup/setup-steps";
import { FilterBar } from "./filter-bar";
import { openNewRecord, RECORD_KINDS, type AdminRecord, type RecordKind } from "./record-kinds";
import { RecordRow, type RecordSummary } from "./record-row";
import type { ListCriteria } from "./use-list-criteria";

function buildEmptyState(kind: RecordKind, isHubMissing: boolean): StateMessageProps {
  const { icon, purpose } = RECORD_KINDS[kind];
  const nextKind = isHubMissing ? "hub" : kind;
  return {
    icon,
    title: `No ${kind}s yet`,
    message: nextKind === kind ? purpose : `${purpose} Each belongs to a hub, so add a hub first.`,
    action: { label: `Add a ${nextKind}`, icon: "add", onPress: () => openNewRecord(nextKind) },
  };
}

function HeaderActions({ kind }: { kind: RecordKind }): ReactElement {
  const { importKind } = RECORD_KINDS[kind];
  const isNarrow = useIsNarrowLayout();
  const newButtonProps = {
    icon: "add",
    accessibilityLabel: `New ${kind}`,
    onPress: () => openNewRecord(kind),
  } as const;
  return (
    <>
      {importKind !== undefined && (
        <IconButton
          icon="cloud-upload-outline"
          accessibilityLabel={`Import ${importKind}`}
          onPress={() => router.push(`/import/${importKind}`)}
        />
      )}
      {isNarrow ? <IconButton {...newButtonProps} /> : <Button {...newButtonProps} label="New" isCompact />}
    </>
  );
}

interface RecordListProps<Row, Argument> {
  kind: RecordKind;
  countsText: string | undefined;
  criteria: ListCriteria<Argument>;
  query: QueryState<Row[]>;
  summarizeRecord(record: Row): RecordSummary;
  DetailScreen: ComponentType<{ id: string }>;
}

export function RecordList<Row extends AdminRecord, Argument>({
  kind,
  countsText,
  criteria,
  query,
  summarizeRecord,
  DetailScreen,
}: RecordListProps<Row, Argument>): ReactElement {
  const { listTitle, icon, purpose } = RECORD_KINDS[kind];
  const { selectedId, openDetail } = useDetailSelection((id) => `/${kind}/${id}`);
  const setup = useGetSetupSummaryQuery({}).currentData;
  const noMatchState: StateMessageProps = {
    ...NO_MATCH_STATE,
    action: { label: `Show all ${kind}s`, variant: "secondary", onPress: criteria.clearSelection },
  };

  function buildCells(records: Row[]): ListCell[] {
    const recordCells = buildSection({
      rows: records,
      renderRow: (record) => (
        <RecordRow
          summary={summarizeRecord(record)}
          isSelected={record.id === selectedId}
          onPress={() => openDetail(record.id)}
        />
      ),
    });
    const nextStep = setup && findNextSetupStep(setup);
    if (!nextStep || criteria.isFiltered || records.length === 0) return recordCells;
    // The first administrator lands on Users, which is never empty because it lists them.
    const guide = kind === "user" ? <SetupGuide setup={setup} /> : <NextStepBanner step={nextStep} />;
    return [buildCell("setup", guide), ...recordCells];
  }

  return (
    <SplitView
      detail={selectedId !== null && <DetailScreen key={selectedId} id={selectedId} />}
      placeholder={{ icon, title: `Choose a ${kind}`, message: purpose }}
    >
      <Screen>
        <ScreenHeader isTab title={listTitle} subtitle={countsText} trailing={<HeaderActions kind={kind} />}>
          <FilterBar kind={kind} criteria={criteria} />
        </ScreenHeader>
        <DataList
          query={query}
          subject={`the ${kind}s`}
          emptyState={criteria.isFiltered ? noMatchState : buildEmptyState(kind, setup?.hub_count === 0)}
          buildCells={buildCells}
        />
      </Screen>
    </SplitView>
  );
}
