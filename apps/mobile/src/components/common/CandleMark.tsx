import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { LIGHT_COLORS } from "../../theme/colors";

// The brand mark has the same colours in both colour schemes.
const { accentMuted, todayStart, todayMiddle, todayEnd, todaySurface, onToday } = LIGHT_COLORS;

export function CandleMark({ size = 132 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={accentMuted} />
        <Circle cx={50} cy={33} r={22} fill={todayStart} />
        <Path d="M50 15c6 7 10 12.5 10 19a10 10 0 0 1-20 0c0-6.5 4-12 10-19z" fill={todayEnd} />
        <Path
          d="M50 28c2.7 3.4 4.5 6 4.5 9a4.5 4.5 0 0 1-9 0c0-3 1.8-5.6 4.5-9z"
          fill={todaySurface}
        />
        <Rect x={49} y={43} width={2} height={8} rx={1} fill={onToday} />
        <Rect x={41} y={49} width={18} height={37} rx={4} fill={onToday} />
        <Path d="M41 62l18-7v5l-18 7zM41 75l18-7v5l-18 7z" fill={todayMiddle} />
      </Svg>
    </View>
  );
}
