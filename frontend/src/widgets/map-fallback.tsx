import type { ReactElement, ReactNode } from "react";

import { RowGroup } from "@/components/card";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/theme";

interface MapFallbackProps {
  /** One ListRow for each marker. */
  children: ReactNode;
  onRetry: () => void;
}

/** Replaces a map that failed to load. */
export function MapFallback({ children, onRetry }: MapFallbackProps): ReactElement {
  const retryButton = (
    <Touchable aria-label="Retry the map" hitSlop={spacing.lg} onPress={onRetry}>
      <Text variant="control" color="accent">
        Retry
      </Text>
    </Touchable>
  );
  return (
    <Section title="Map unavailable" trailing={retryButton}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
