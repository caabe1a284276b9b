import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getTranslucentColor, radius, type Tone } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type BadgeProps = { tone: Tone; size?: number } & ({ icon: IconName } | { text: string });

/** A tinted circle with an icon or a few characters. */
export function Badge({ tone, size = 44, ...content }: BadgeProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: getTranslucentColor(tone, 0.14) }]}>
      {"icon" in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.46)} color={tone} />
      ) : (
        <Text variant="button" color={tone} allowFontScaling={false} style={{ fontSize: Math.max(14, size / 3) }}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const AVATAR_TONES: Tone[] = ["accent", "info", "violet"];

export function Avatar({ name, tone, size }: { name: string; tone?: Tone; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  const text = (initials.length > 2 ? [initials[0], initials.at(-1)] : initials).join("").toUpperCase();
  const nameTone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? "accent";
  return (
    <View aria-hidden>
      <Badge text={text} tone={tone ?? nameTone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
