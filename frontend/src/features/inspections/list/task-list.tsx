import { useState, type ReactElement } from "react";

import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { buildSection, type ListCell } from "@/components/list-sections";
import type { QueryState } from "@/components/query-state";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { formatNumber } from "@/utils/format-text";

import { collapseTasks, matchesPlate, type Agenda, type Task } from "./agenda";
import { CampaignSummary } from "./campaign-summary";
import { TaskRow } from "./task-row";
import type { ListSelection } from "./use-list-selection";
import { useOutboxCells } from "./use-outbox-cells";

export type TaskFilter = "all" | "routine" | "campaigns";

const COLLAPSED_ROW_COUNT_BY_FILTER: Record<TaskFilter, number> = { all: 3, routine: Infinity, campaigns: 10 };
const EARLY_INSPECTION_HINT = "Search by plate to inspect any vehicle early.";

const EMPTY_STATE_BY_FILTER: Record<TaskFilter, StateMessageProps> = {
  all: { icon: "checkmark-done", title: "No inspections due", message: EARLY_INSPECTION_HINT },
  routine: { icon: "checkmark-done", title: "No routine inspections due", message: EARLY_INSPECTION_HINT },
  campaigns: { icon: "megaphone-outline", title: "No campaigns", message: "Campaigns assigned to you appear here." },
};

interface GroupRow {
  id: string;
  content: ReactElement;
}

function buildGroup(key: string, title: string | undefined, rows: GroupRow[]): ListCell[] {
  return buildSection({ key, title, rows, renderRow: (row) => row.content });
}

interface TaskListProps {
  query: QueryState<Agenda>;
  filter: TaskFilter;
  search: string;
  selection: ListSelection;
}

export function TaskList({ query, filter, search, selection }: TaskListProps): ReactElement {
  const outboxCells = useOutboxCells(search, selection);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  /** Long groups start collapsed, so that a large fleet does not push the next group out of reach. */
  function buildTaskRows(groupKey: string, tasks: Task[]): GroupRow[] {
    const isExpanded = search !== "" || expandedKeys.includes(groupKey);
    const matches = tasks.filter((task) => matchesPlate(task.vehicle.plate, search));
    const visibleTasks = isExpanded ? matches : collapseTasks(matches, COLLAPSED_ROW_COUNT_BY_FILTER[filter]);
    const rows = visibleTasks.map((task) => ({ id: task.id, content: <TaskRow task={task} selection={selection} /> }));
    if (rows.length === matches.length) return rows;

    const label = `Show ${formatNumber(matches.length - rows.length)} more`;
    const expandGroup = (): void => setExpandedKeys([...expandedKeys, groupKey]);
    return [
      ...rows,
      { id: "expand", content: <Button label={label} variant="text" isCompact onPress={expandGroup} /> },
    ];
  }

  function buildRoutineCells({ dueTasks, earlyTasks }: Agenda): ListCell[] {
    const isFleetListed = search !== "" || filter === "routine";
    return [
      ...buildGroup("due", "Routine", buildTaskRows("due", dueTasks)),
      ...buildGroup("early", "Not due yet", isFleetListed ? buildTaskRows("early", earlyTasks) : []),
    ];
  }

  function buildCampaignCells({ campaigns }: Agenda): ListCell[] {
    return campaigns
      .map(({ tasks, ...summary }) => ({ summary, taskRows: buildTaskRows(summary.campaign.id, tasks) }))
      .filter(({ taskRows }) => search === "" || taskRows.length > 0)
      .flatMap(({ summary, taskRows }, index) =>
        buildGroup(summary.campaign.id, index === 0 ? "Campaigns" : undefined, [
          { id: "summary", content: <CampaignSummary {...summary} isFocusShown={filter === "campaigns"} /> },
          ...taskRows,
        ]),
      );
  }

  return (
    <DataList
      query={query}
      subject="your inspections"
      emptyState={search ? NO_MATCH_STATE : EMPTY_STATE_BY_FILTER[filter]}
      buildCells={(agenda) => [
        ...outboxCells,
        ...(filter === "campaigns" ? [] : buildRoutineCells(agenda)),
        ...(filter === "routine" ? [] : buildCampaignCells(agenda)),
        ...buildGroup("drafts", "Other drafts", buildTaskRows("drafts", agenda.otherDrafts)),
      ]}
    />
  );
}
