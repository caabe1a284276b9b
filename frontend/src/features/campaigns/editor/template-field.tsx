import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { api, useGetChecklistTemplateQuery, type ChecklistTemplateSummary } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Button } from "@/components/button";
import { Column, Row } from "@/components/layout";
import { PickerSheet } from "@/components/picker-sheet";
import { Section } from "@/components/section";
import { SelectField } from "@/components/select-field";
import { NO_MATCH_STATE } from "@/components/state-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

import type { CampaignValues } from "../campaign-values";
import { describeTemplate } from "../describe-rows";

/** Calls `onCreated` once for each template that NewTemplateScreen passes back to this route. */
function useCreatedTemplate(onCreated: (template: ChecklistTemplateSummary) => void): void {
  const { newTemplateId: templateId } = useLocalSearchParams<{ newTemplateId?: string }>();
  const { currentData: template } = useGetChecklistTemplateQuery(templateId ? { templateId } : skipToken);
  const reportTemplate = useEffectEvent(() => {
    if (template) onCreated(template);
  });
  useEffect(() => reportTemplate(), [template?.id]);
}

export function TemplateField({ control }: { control: Control<CampaignValues> }): ReactElement {
  const { field: idField, fieldState } = useController({ control, name: "template_id" });
  const { field: nameField } = useController({ control, name: "template_name" });
  const editorPath = usePathname();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const query = usePagedQuery(
    api.endpoints.listChecklistTemplates,
    { search: useDebouncedValue(searchText), isActive: true },
    { topics: ["checklists"], skip: !isPickerOpen },
  );

  function selectTemplate({ id, name }: ChecklistTemplateSummary): void {
    nameField.onChange(name);
    idField.onChange(id);
  }

  useCreatedTemplate(selectTemplate);

  return (
    <Section title="Checklist">
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <SelectField
            label="Checklist"
            isLabelHidden
            icon="clipboard-outline"
            valueText={nameField.value}
            errorMessage={fieldState.error?.message}
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
        <Button
          label="New"
          accessibilityLabel="New checklist"
          variant="secondary"
          onPress={() => router.push({ pathname: "/checklist/new", params: { editorPath } })}
        />
      </Row>
      {isPickerOpen && (
        <PickerSheet
          title="Checklist"
          subject="the checklists"
          query={query}
          selectedIds={[idField.value]}
          search={{ placeholder: "Search checklists", value: searchText, onChange: setSearchText }}
          emptyState={NO_MATCH_STATE}
          describeOption={describeTemplate}
          onSelect={selectTemplate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
