import type { ReactElement } from "react";
import { Switch } from "react-native";

import { colors, getTranslucentColor } from "@/theme";

import { ListRow } from "./list-row";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_COLORS = { false: colors.inputBorder, true: getTranslucentColor("accent", 0.7) };

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      action={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.primary}
        />
      }
    />
  );
}
