import { use, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing, typography } from "@/theme";
import { navigateBack } from "@/utils/navigation";

import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { IsDetailPaneContext } from "./split-view";
import { Text } from "./text";

interface ScreenHeaderProps {
  title: ReactNode;
  subtitle?: string;
  /** Buttons or a Pill. */
  trailing?: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Controls that stay above the scrolling content, such as a search field and chips. */
  children?: ReactNode;
}

export function BackButton(): ReactElement | null {
  return use(IsDetailPaneContext) ? null : (
    <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} />
  );
}

export function ScreenHeader({ title, subtitle, trailing, isTab, children }: ScreenHeaderProps): ReactElement {
  return (
    <Column style={styles.header}>
      <Row style={isTab ? styles.tabTitleRow : styles.titleRow}>
        {!isTab && <BackButton />}
        <Column gap="none" isFlexible>
          <Text variant={isTab ? "title" : "heading"} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? <Row gap="sm">{trailing}</Row> : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Both rows reserve the subtitle's line, so that the content does not move when a subtitle loads.
  titleRow: { minHeight: typography.heading.lineHeight + typography.caption.lineHeight },
  tabTitleRow: { minHeight: typography.title.lineHeight + typography.caption.lineHeight },
});
