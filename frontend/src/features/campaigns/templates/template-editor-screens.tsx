import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetChecklistTemplateQuery } from "@/api/generated";
import { IconButton } from "@/components/icon-button";
import { QueryView } from "@/components/query-view";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { navigateBack } from "@/utils/navigation";

import { TemplateForm } from "./template-form";

function TemplateCopyForm({ sourceId }: { sourceId: string }): ReactElement {
  const query = useGetChecklistTemplateQuery({ templateId: sourceId });
  return (
    <QueryView query={query} subject="the checklist">
      {({ name, items }) => <TemplateForm initialValues={{ name: `Copy of ${name}`, items, is_active: true }} />}
    </QueryView>
  );
}

type NewTemplateParameters = {
  /** The template to copy. */
  sourceId?: string;
  /** The path of the campaign editor that opened this screen, and that selects the new template. */
  editorPath?: string;
};

export function NewTemplateScreen(): ReactElement {
  const { sourceId, editorPath } = useLocalSearchParams<NewTemplateParameters>();

  function closeScreen(templateId: string): void {
    if (editorPath?.startsWith("/campaign/")) router.dismissTo(`${editorPath}?newTemplateId=${templateId}`);
    else navigateBack();
  }

  return (
    <Screen>
      <ScreenHeader title="New checklist" subtitle="For campaigns" />
      {sourceId ? (
        <TemplateCopyForm sourceId={sourceId} />
      ) : (
        <TemplateForm initialValues={{ name: "", items: [], is_active: true }} onSaved={closeScreen} />
      )}
    </Screen>
  );
}

export function EditTemplateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetChecklistTemplateQuery({ templateId: id });
  return (
    <Screen>
      <ScreenHeader
        title="Edit checklist"
        subtitle="Past inspections do not change"
        trailing={
          query.currentData && (
            <IconButton
              icon="copy-outline"
              accessibilityLabel="Duplicate checklist"
              onPress={() => router.replace({ pathname: "/checklist/new", params: { sourceId: id } })}
            />
          )
        }
      />
      <QueryView query={query} subject="the checklist">
        {({ name, items, is_active, is_routine }) => (
          <TemplateForm existingId={id} canDeactivate={!is_routine} initialValues={{ name, items, is_active }} />
        )}
      </QueryView>
    </Screen>
  );
}
