import type { ReactElement, RefObject } from "react";
import type { TextInput } from "react-native";

import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { formatNumber } from "@/utils/format-text";

import type { InspectionDraft } from "../inspection-draft";
import { listMissingSignOffInputs } from "./blockers";

const MAX_SIGNATURE_LENGTH = 120;

interface SignOffFieldsProps {
  draft: InspectionDraft;
  isValidationShown: boolean;
  odometerRef: RefObject<TextInput | null>;
  signatureRef: RefObject<TextInput | null>;
  onChange: (change: Partial<InspectionDraft>) => void;
}

export function SignOffFields({
  draft,
  isValidationShown,
  odometerRef,
  signatureRef,
  onChange,
}: SignOffFieldsProps): ReactElement {
  const invalidInputs = isValidationShown ? listMissingSignOffInputs(draft) : [];
  const lastKm = draft.vehicle.odometer_km;
  const odometerError =
    draft.odometerText.trim() === "" ? "Enter the reading." : "Enter whole kilometres, up to 7 digits.";
  return (
    <Card>
      <TextField
        ref={odometerRef}
        label="Odometer, km"
        hint={lastKm === null ? "First reading" : `Last ${formatNumber(lastKm)}`}
        icon="speedometer-outline"
        placeholder="Reading now"
        inputMode="numeric"
        value={draft.odometerText}
        onChangeText={(odometerText) => onChange({ odometerText })}
        errorMessage={invalidInputs.includes("odometer") ? odometerError : undefined}
      />
      <TextField
        ref={signatureRef}
        label="Signature"
        icon="create-outline"
        placeholder="Your full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_SIGNATURE_LENGTH}
        value={draft.signatureName}
        onChangeText={(signatureName) => onChange({ signatureName })}
        errorMessage={invalidInputs.includes("signature") ? "Type your name to sign." : undefined}
      />
      <Text variant="caption">By typing your name, you confirm that you inspected this vehicle yourself.</Text>
    </Card>
  );
}
