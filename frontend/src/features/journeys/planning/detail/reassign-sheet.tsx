import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useReassignJourneyMutation, type Journey } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { ErrorMessage } from "@/components/field";
import { Text } from "@/components/text";
import { useShowToast } from "@/components/toast";
import { playSuccessHaptic } from "@/utils/haptics";
import { FormSheet } from "@/widgets/form-sheet";

import { AssignmentFields } from "../assignment-fields";
import { ASSIGNMENT_FIELD_BY_API_FIELD, assignmentSchema } from "../form-schemas";

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ReassignSheet({ journey, onClose }: { journey: Journey; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const [reassignJourney] = useReassignJourneyMutation();
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: { vehicle: journey.vehicle, driver: journey.driver },
  });
  const [vehicle, driver] = useWatch({ control: form.control, name: ["vehicle", "driver"] });
  const { isDirty, errors } = form.formState;

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (values) => {
      const journeyAssignmentRequest = { vehicle_id: values.vehicle.id, driver_id: values.driver.id };
      await reassignJourney({ journeyId: journey.id, journeyAssignmentRequest }).unwrap();
      playSuccessHaptic();
      showToast({ title: "Journey reassigned", message: `${values.driver.name} has been told.` });
      onClose();
    },
    ASSIGNMENT_FIELD_BY_API_FIELD,
  );

  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button label="Save and notify" isDisabled={!isDirty} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormSheet title="Change driver or vehicle" hasUnsavedChanges={isDirty} footer={footer} onClose={onClose}>
      <Text color="secondary">The segments and everything recorded so far stay as they are.</Text>
      <AssignmentFields
        journeyId={journey.id}
        segments={journey.segments}
        vehicle={vehicle}
        driver={driver}
        errors={errors}
        onVehicleChange={(value) => form.setValue("vehicle", value, CHANGE_OPTIONS)}
        onDriverChange={(value) => form.setValue("driver", value, CHANGE_OPTIONS)}
      />
    </FormSheet>
  );
}
