import type { ReactElement } from "react";

import type { SetupSummary } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";

import { openNewRecord } from "../records/record-kinds";
import { findNextSetupStep, SETUP_STEPS, type SetupStep } from "./setup-steps";

const STEP_BADGE_SIZE = 36;

export function SetupGuide({ setup }: { setup: SetupSummary }): ReactElement {
  const nextStep = findNextSetupStep(setup);
  const doneCount = SETUP_STEPS.filter((step) => step.isDone(setup)).length;

  function renderStep(step: SetupStep, index: number): ReactElement {
    const isDone = step.isDone(setup);
    const isAvailable = step === nextStep || setup.hub_count > 0;
    const badge = isDone ? (
      <Badge icon="checkmark" tone="accent" size={STEP_BADGE_SIZE} />
    ) : (
      <Badge text={String(index + 1)} tone={step === nextStep ? "accent" : "neutral"} size={STEP_BADGE_SIZE} />
    );
    return (
      <ListRow
        key={step.kind}
        leading={badge}
        title={
          <Text variant="strong" color={step === nextStep ? "accent" : "primary"}>
            {step.title}
          </Text>
        }
        subtitle={isDone ? "Done" : step.description}
        onPress={isAvailable ? () => openNewRecord(step.kind) : undefined}
      />
    );
  }

  return (
    <Card tone="accent">
      <Column gap="none">
        <Text variant="heading" role="heading">
          Set up your company
        </Text>
        <Text variant="caption">{`${doneCount} of ${SETUP_STEPS.length} steps to the first ride`}</Text>
      </Column>
      <ProgressBar fraction={doneCount / SETUP_STEPS.length} accessibilityLabel="Setup progress" />
      <Column gap="none">{SETUP_STEPS.map(renderStep)}</Column>
    </Card>
  );
}

export function NextStepBanner({ step }: { step: SetupStep }): ReactElement {
  return (
    <Banner
      tone="accent"
      icon="arrow-forward-circle"
      title={`Next: ${step.title.toLowerCase()}`}
      message={step.description}
      onPress={() => openNewRecord(step.kind)}
    />
  );
}
