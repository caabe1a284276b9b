import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, type Tone } from "@/theme";

import { Badge } from "./badge";
import { Button, type ButtonProps } from "./button";
import type { IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

export interface StateMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty, no-match, error or success state that fills the available space. */
export function StateMessage({ icon, title, message, tone = "accent", action }: StateMessageProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Badge icon={icon} tone={tone} size={88} />
      <Column gap="sm" style={styles.texts}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export const NO_MATCH_STATE: StateMessageProps = {
  icon: "search-outline",
  tone: "neutral",
  title: "Nothing matches",
  message: "Check the spelling, or try another search or filter.",
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  texts: { width: "100%", maxWidth: 360, paddingBottom: spacing.xs },
  message: { width: "100%", maxWidth: 290, alignSelf: "center" },
});
