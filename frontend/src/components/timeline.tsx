import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, getTranslucentColor, spacing, type ColorName } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

type StepState = "done" | "current" | "upcoming" | "unsent" | "failed" | "skipped";

export interface TimelineStep {
  state: StepState;
  title: string;
  subtitle?: ReactNode;
  /** Usually a time. */
  trailing?: ReactNode;
}

const MARK_BY_STATE: Record<StepState, { icon: IconName; color: ColorName; label: string }> = {
  done: { icon: "checkmark-circle", color: "accent", label: "Done" },
  current: { icon: "radio-button-on", color: "accent", label: "Now" },
  upcoming: { icon: "ellipse-outline", color: "tertiary", label: "Later" },
  unsent: { icon: "cloud-upload", color: "warning", label: "Not sent yet" },
  failed: { icon: "close-circle", color: "danger", label: "Not done" },
  skipped: { icon: "remove-circle-outline", color: "tertiary", label: "Skipped" },
};

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { state, title, subtitle, trailing } = step;
  const mark = MARK_BY_STATE[state];
  return (
    <Row align="stretch">
      <Column gap="none" align="center" accessible role="img" aria-label={mark.label}>
        <Icon name={mark.icon} size={22} color={mark.color} />
        {!isLast && <View style={[styles.connector, state === "done" && styles.doneConnector]} />}
      </Column>
      <Column gap="none" isFlexible style={!isLast && styles.spacedContent}>
        <Row align="flex-start">
          <Text variant="strong" color={mark.color === "tertiary" ? "secondary" : "primary"} style={styles.title}>
            {title}
          </Text>
          {typeof trailing === "string" ? (
            <Text color="secondary" align="right" style={styles.trailing}>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </Row>
        {typeof subtitle === "string" ? subtitle !== "" && <Text variant="caption">{subtitle}</Text> : subtitle}
      </Column>
    </Row>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  doneConnector: { backgroundColor: getTranslucentColor("accent", 0.45) },
  spacedContent: { paddingBottom: spacing.md + 2 },
  title: { flex: 1, fontSize: 15 },
  trailing: { maxWidth: "55%", lineHeight: 22 },
});
