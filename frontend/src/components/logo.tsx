import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { colors } from "@/theme";

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.accent} />
      <Path
        d="M43 18H27a7 7 0 0 0 0 14h10a7 7 0 0 1 0 14H21"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Circle cx={45} cy={18} r={5.5} fill={colors.onAccent} />
      <Circle cx={19} cy={46} r={4} fill={colors.accent} stroke={colors.onAccent} strokeWidth={3.5} />
    </Svg>
  );
}
