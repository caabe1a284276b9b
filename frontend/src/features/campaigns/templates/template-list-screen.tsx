import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { api, type ChecklistTemplateSummary } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Button } from "@/components/button";
import { DataList } from "@/components/data-list";
import { ListRow } from "@/components/list-row";
import { buildSection, type ListCell } from "@/components/list-sections";
import { ActionBar, Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { NO_MATCH_STATE, type StateMessageProps } from "@/components/state-message";
import { SearchField } from "@/components/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import { describeTemplate } from "../describe-rows";

const EMPTY_STATE: StateMessageProps = {
  icon: "clipboard-outline",
  title: "No checklists",
  message: "Create one with the items that inspectors should check.",
};

function renderRow(template: ChecklistTemplateSummary): ReactElement {
  return <ListRow {...describeTemplate(template)} onPress={() => router.push(`/checklist/${template.id}`)} />;
}

function buildCells(templates: ChecklistTemplateSummary[]): ListCell[] {
  const campaignTemplates = templates.filter((row) => !row.is_routine);
  return [
    ...buildSection({ title: "For routine inspections", rows: templates.filter((row) => row.is_routine), renderRow }),
    ...buildSection({ title: "For campaigns", rows: campaignTemplates.filter((row) => row.is_active), renderRow }),
    ...buildSection({ title: "Not in use", rows: campaignTemplates.filter((row) => !row.is_active), renderRow }),
  ];
}

export function TemplateListScreen(): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText);
  const query = usePagedQuery(api.endpoints.listChecklistTemplates, { search }, { topics: ["checklists"] });
  return (
    <Screen>
      <ScreenHeader title="Checklists" subtitle="What inspectors check on a vehicle">
        <SearchField placeholder="Search checklists" value={searchText} onChange={setSearchText} />
      </ScreenHeader>
      <DataList
        query={query}
        subject="the checklists"
        emptyState={search ? NO_MATCH_STATE : EMPTY_STATE}
        buildCells={buildCells}
      />
      <ActionBar isBehindKeyboard>
        <Button label="New checklist" icon="add" onPress={() => router.push("/checklist/new")} />
      </ActionBar>
    </Screen>
  );
}
