import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { LIGHT_CANDLE, listCandleLayers } from "../../theme/candle";
import { LIGHT_COLORS } from "../../theme/colors";

/** The brand mark, which has the same colours in both colour schemes. */
export function CandleMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={LIGHT_COLORS.accentMuted} />
        {listCandleLayers(LIGHT_CANDLE).map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
