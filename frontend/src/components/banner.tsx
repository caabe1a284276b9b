import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getOpaqueTint, radius, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { ListRow } from "./list-row";
import { Text } from "./text";

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
  action?: ReactNode;
}

export function Banner({ tone, title, message, icon = "alert-circle", onPress, action }: BannerProps): ReactElement {
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: getOpaqueTint(tone, 0.16) }]}>
      <ListRow
        leading={<Icon name={icon} size={22} color={tone} />}
        title={
          <Text variant="strong" color={tone} style={styles.title}>
            {title}
          </Text>
        }
        subtitle={message}
        onPress={onPress}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.field },
  title: { fontSize: 15, lineHeight: 20 },
});
