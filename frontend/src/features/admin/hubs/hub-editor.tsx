import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useCreateHubMutation, useGetHubQuery, useUpdateHubMutation, type Hub } from "@/api/generated";
import { Banner } from "@/components/banner";
import { FormTextField } from "@/components/text-field";

import { MAX_NAME_LENGTH, nameSchema } from "../records/field-schemas";
import { EditorPlaceholder, RecordEditor } from "../records/record-editor";
import { useRouteId } from "../records/use-route-id";

const hubSchema = z.object({ name: nameSchema });

export function HubEditor({ hub }: { hub?: Hub }): ReactElement {
  const [createHub] = useCreateHubMutation();
  const [updateHub] = useUpdateHubMutation();
  const form = useForm({ resolver: zodResolver(hubSchema), defaultValues: { name: hub?.name ?? "" } });
  return (
    <RecordEditor
      kind="hub"
      subtitle={hub?.name}
      form={form}
      record={hub}
      createRecord={(fields) => createHub({ hubCreateRequest: fields }).unwrap()}
      updateRecord={(hubId, changes) => updateHub({ hubId, patchedHubUpdateRequest: changes }).unwrap()}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="business-outline"
        placeholder="Such as North Hub"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <Banner
        tone="info"
        icon="information-circle"
        title="One hub for each planning office"
        message="Its planners see the ride requests that start at its locations."
      />
    </RecordEditor>
  );
}

export function EditHubRoute(): ReactElement {
  const query = useGetHubQuery({ hubId: useRouteId() });
  const hub = query.currentData;
  return hub ? <HubEditor key={hub.id} hub={hub} /> : <EditorPlaceholder kind="hub" query={query} />;
}
