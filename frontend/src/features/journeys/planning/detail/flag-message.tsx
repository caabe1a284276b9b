import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/icon";
import { Column, Row } from "@/components/layout";
import { Text } from "@/components/text";

interface FlagMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FlagMessage({ icon, title, message }: FlagMessageProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={22} color="warning" />
      <Column gap="none" isFlexible>
        <Text variant="strong" color="warning">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </Column>
    </Row>
  );
}
